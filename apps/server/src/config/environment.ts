import { readFileSync } from "node:fs";
import { z } from "zod";

import { SetupError } from "../setupError.ts";

/** Their values can hold a password, so no message repeats them. */
const SECRET = /_(TOKEN|URL)$/;

export function wholeNumber(
    least: number,
    most: number,
): z.ZodType<number, string> {
    const advice = `Give a whole number from ${least} to ${most}.`;
    return z
        .string()
        .regex(/^\d+$/, advice)
        .transform(Number)
        .pipe(z.number(advice).min(least, advice).max(most, advice));
}

/** The path of a JSON file, read and checked. */
export function jsonFile<Value>(
    content: z.ZodType<Value>,
): z.ZodType<Value, string> {
    return z
        .string()
        .transform((file, context): unknown => {
            try {
                // TextDecoder drops the byte order mark that some editors add.
                return JSON.parse(new TextDecoder().decode(readFileSync(file)));
            } catch (error) {
                context.addIssue(
                    `It cannot be read as JSON: ${(error as Error).message}`,
                );
                return z.NEVER;
            }
        })
        .pipe(content);
}

/** A blank variable counts as unset. The error names every variable that is wrong. */
export function readEnvironment<Value>(
    schema: z.ZodType<Value>,
    env: NodeJS.ProcessEnv,
): Value {
    const given = Object.fromEntries(
        Object.entries(env).map(([name, value]) => [
            name,
            value?.trim() || undefined,
        ]),
    );
    const parsed = schema.safeParse(given);
    if (parsed.success) return parsed.data;
    const lines = parsed.error.issues.map(({ message, path }) => {
        const [name, ...inside] = path.map(String);
        if (name === undefined) return message;
        const value = SECRET.test(name) ? "not valid" : `"${given[name]}"`;
        const place = inside.length > 0 ? `At ${inside.join(".")}: ` : "";
        return `${name} is ${value}. ${place}${message}`;
    });
    throw new SetupError(lines.join("\n"));
}
