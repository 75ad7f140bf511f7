import { z } from "zod";

import { bytesOf, bytesUpTo, countSchema, hexOf } from "../codec.ts";
import { REMEMBERED_REMOVALS } from "../identity/index.ts";
import { defineRoute } from "../route.ts";

export const ROWS_SHOWN = 25;
export const BYTES_SHOWN = 32;
export const DELETION_NOTICE_DAYS = 365;

const words = z.string().max(1000);

const cellSchema = z.union([
    z.null(),
    z.number(),
    words,
    z.object({ length: countSchema, start: bytesUpTo(BYTES_SHOWN) }),
]);
export type StoredCell = z.infer<typeof cellSchema>;

/** How a column's value is put into words. A day or a time counts steps since 1970. */
const readingSchema = z.discriminatedUnion("type", [
    z.object({ type: z.literal("count"), unit: words }),
    z.object({ type: z.literal(["day", "time"]), stepMs: z.number() }),
    z.object({ type: z.literal("numbered"), label: words }),
    z.object({ type: z.literal("size") }),
    z.object({ type: z.literal("words"), words: z.record(words, words) }),
]);
export type Reading = z.infer<typeof readingSchema>;

const columnSchema = z.object({
    name: words,
    why: words,
    reading: readingSchema.optional(),
});

const storedTableSchema = z.object({
    name: words,
    holds: words,
    deleted: words,
    /** Whose rows they are, as far as the server can tell. */
    tiedTo: z.enum(["account", "member", "nobody"]),
    columns: z.array(columnSchema).max(50),
    /** The caller's rows: how many there are, and the first of them. */
    count: countSchema,
    rows: z.array(z.array(cellSchema).max(50)).max(ROWS_SHOWN),
});
export type StoredTable = z.infer<typeof storedTableSchema>;

const tablesSchema = z.object({ tables: z.array(storedTableSchema).max(100) });

/** Every table that the server has, with the rows that name this identity or one of its mailboxes. */
export const readOwnRows = defineRoute({
    auth: "identity",
    carrier: "account",
    method: "GET",
    path: "/privacy/account",
    perMinute: 30,
    reply: tablesSchema,
});

/** The rows that name the proven community key. */
export const readMemberRows = defineRoute({
    auth: "member",
    carrier: "anonymous",
    method: "GET",
    path: "/privacy/member",
    reply: tablesSchema,
});

export const deleteIdentity = defineRoute({
    auth: "identity",
    carrier: "account",
    method: "DELETE",
    path: "/identity",
    perMinute: 10,
    body: z.object({
        /** One for each device, which would otherwise register the account again. */
        notices: z.array(bytesOf(32)).max(2 * REMEMBERED_REMOVALS),
    }),
});

/** Asked by the notice's hash, so that a server cannot make up an answer. */
export const readDeletionNotice = defineRoute({
    auth: "none",
    carrier: "account",
    method: "GET",
    path: "/privacy/notices/:name",
    params: z.object({ name: hexOf(32) }),
    reply: z.object({ notice: bytesOf(32).nullable() }),
});
