import { z } from "zod";

import { bytesUpTo, countSchema } from "@ecmw/wire";
import { MAX_SYNC_BYTES } from "@ecmw/wire/sync";

const fieldSchema = z.tuple([
    z.string(),
    countSchema,
    bytesUpTo(MAX_SYNC_BYTES),
]);
/** A field's name, its logical clock and its encoded value. */
export type SyncField = z.infer<typeof fieldSchema>;

/** One record as devices share it. It can be merged without knowing its collection. */
export const syncEntrySchema = z.object({
    collection: z.string(),
    key: z.string(),
    /** How often the record was created or deleted: an odd count means that it exists, and an even one that it is deleted. */
    life: countSchema,
    /** The collection's version, which says how to read the fields. */
    version: countSchema,
    /** Sorted by name. */
    fields: z.array(fieldSchema),
});
export type SyncEntry = z.infer<typeof syncEntrySchema>;

export function entryId({
    collection,
    key,
}: Pick<SyncEntry, "collection" | "key">): string {
    return `${collection} ${key}`;
}

export function isAlive({ life }: SyncEntry): boolean {
    return life % 2 === 1;
}

function compareFields(
    [, aClock, a]: SyncField,
    [, bClock, b]: SyncField,
): number {
    if (aClock !== bClock) return aClock - bClock;
    if (a.length !== b.length) return a.length - b.length;
    const at = a.findIndex((byte, index) => byte !== b[index]);
    return (a[at] ?? 0) - (b[at] ?? 0);
}

/**
 * Merging gives the same result in any order and however often it is repeated, so an old copy can undo nothing.
 * Returns `own` itself when `other` adds nothing to it.
 */
export function mergeEntries(own: SyncEntry, other: SyncEntry): SyncEntry {
    const lead = other.life - own.life || other.version - own.version;
    if (lead !== 0) return lead > 0 ? other : own;
    const fields = new Map(own.fields.map((field) => [field[0], field]));
    const newer = other.fields.filter((field) => {
        const held = fields.get(field[0]);
        return !held || compareFields(field, held) > 0;
    });
    if (newer.length === 0) return own;
    for (const field of newer) fields.set(field[0], field);
    return {
        ...own,
        fields: [...fields.values()].sort(([a], [b]) => (a < b ? -1 : 1)),
    };
}
