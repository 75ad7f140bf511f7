import * as fc from "fast-check";
import { z } from "zod";

import { ODD_BYTES, ODD_NUMBERS, ODD_TEXTS } from "./oddities.ts";

const ODD_LEAVES = [...ODD_NUMBERS, ...ODD_TEXTS, ...ODD_BYTES, true, false];
const EVERY_LENGTH = Array.from({ length: 2400 }, (_, length) =>
    new Uint8Array(length).fill(1),
);

function leaf(
    schema: z.core.$ZodType,
    known: unknown[],
): fc.Arbitrary<unknown> {
    const fits = (value: unknown): boolean =>
        z.safeParse(schema, value).success;
    const choices = [known, ODD_LEAVES]
        .map((values) => values.filter(fits))
        .filter((values) => values.length > 0)
        .map((values) => fc.constantFrom(...values));
    return choices.length > 0
        ? fc.oneof(...choices)
        : fc.constant([null, ...EVERY_LENGTH].find(fits));
}

/**
 * Values of a schema's shape, made of extremes and of the `known` ids and keys. They get past the
 * parser, and so try the code behind it.
 */
export function fitting(
    schema: z.core.$ZodType,
    known: unknown[] = [],
): fc.Arbitrary<unknown> {
    const of = (inner: z.core.$ZodType): fc.Arbitrary<unknown> =>
        fitting(inner, known);
    if (schema instanceof z.ZodObject) {
        const fields = Object.entries<z.core.$ZodType>(schema.shape);
        return fc.record(
            Object.fromEntries(fields.map(([name, type]) => [name, of(type)])),
            { noNullPrototype: true },
        );
    }
    if (schema instanceof z.ZodArray)
        return fc.array(of(schema.element), { maxLength: 3 });
    if (schema instanceof z.ZodTuple)
        return fc.tuple(...schema.def.items.map(of));
    if (schema instanceof z.ZodUnion)
        return fc.oneof(...schema.options.map(of));
    if (schema instanceof z.ZodOptional)
        return fc.option(of(schema.unwrap()), { nil: undefined });
    if (schema instanceof z.ZodNullable) return fc.option(of(schema.unwrap()));
    if (schema instanceof z.ZodLiteral)
        return fc.constantFrom(...schema.values);
    if (schema instanceof z.ZodEnum) return fc.constantFrom(...schema.options);
    return leaf(schema, known);
}
