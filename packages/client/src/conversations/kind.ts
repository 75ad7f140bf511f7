import type { z } from "zod";

import { orNull } from "@ecmw/crypto";
import { registerOnce } from "@ecmw/wire";

import type { Content } from "./content.ts";

export interface Kind<Data> {
    name: string;
    /** Null for another kind, and for fields that do not fit. */
    read(content: Pick<Content, "data" | "kind">): Data | null;
    write(data: Data): Pick<Content, "data" | "kind">;
}

const defined = new Map<string, z.ZodType>();

/** Declares a kind of message or control message, whose fields are JSON. */
export function defineKind<Data>(
    name: string,
    schema: z.ZodType<Data>,
): Kind<Data> {
    registerOnce<string, z.ZodType>(defined, name, schema);
    return {
        name,
        read: (content) =>
            content.kind === name ? readData(schema, content) : null,
        write: (data) => ({ kind: name, data: JSON.stringify(data) }),
    };
}

/** Reads some of a message's JSON fields, whatever its kind. Null if they do not fit. */
export function readData<Data>(
    schema: z.ZodType<Data>,
    { data }: Pick<Content, "data">,
): Data | null {
    return data === null ? null : orNull(() => schema.parse(JSON.parse(data)));
}

/** Adds JSON fields beside those of a message's kind. */
export function addData(data: null | string, fields: object): string {
    return JSON.stringify({
        ...(JSON.parse(data ?? "{}") as object),
        ...fields,
    });
}
