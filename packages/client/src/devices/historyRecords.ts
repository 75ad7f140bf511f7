import { z } from "zod";

import { bytesUpTo, countSchema } from "@ecmw/wire";
import { MAX_BLOB_BYTES } from "@ecmw/wire/blobs";

import type { Collection } from "../core/database/index.ts";

import { upgrade, versionOf } from "../core/database/index.ts";
import { NewerFormatError } from "../core/errors.ts";

/** A record as its collection stored it, so that a later release can migrate it. */
const versionedSchema = z.object({
    version: countSchema.min(1),
    item: z.unknown(),
});
type Versioned = z.infer<typeof versionedSchema>;

export function versioned<Item>(
    collection: Collection<Item>,
    item: Item,
): Versioned {
    return { version: versionOf(collection), item };
}

export function fromVersioned<Item>(
    collection: Collection<Item>,
    { item, version }: Versioned,
): Item {
    if (version > versionOf(collection)) throw new NewerFormatError();
    return upgrade(collection, version, item);
}

/** History as it leaves a device. A conversation comes before its messages, and a message before its file's parts. */
export const historyRecordSchema = z.discriminatedUnion("type", [
    z.object({
        type: z.literal("conversation"),
        conversation: versionedSchema,
        /** The other person's, since that of someone who is not a contact does not sync. */
        profile: versionedSchema.nullable(),
    }),
    z.object({
        type: z.literal("message"),
        message: versionedSchema,
        read: z.boolean(),
        /** Its edit, reaction or deletion that has not reached the others. */
        changes: z.array(versionedSchema).optional(),
    }),
    z.object({
        type: z.literal("part"),
        conversationId: z.string(),
        id: z.string(),
        senderKey: z.string(),
        index: countSchema,
        blob: bytesUpTo(MAX_BLOB_BYTES),
    }),
]);
export type HistoryRecord = z.infer<typeof historyRecordSchema>;

/** Where an export has got to. It stays good while the history changes, and across restarts. */
export const exportCursorSchema = z.object({
    stage: z.enum(["messages", "files"]),
    conversationId: z.string(),
    last: z
        .object({ clock: z.int(), id: z.string(), senderKey: z.string() })
        .nullable(),
    /** Among messages, how many unread ones are still to come. Among files, the next part of `last`. */
    index: countSchema,
    /** Messages and parts so far. */
    count: countSchema,
});
export type ExportCursor = z.infer<typeof exportCursorSchema>;
