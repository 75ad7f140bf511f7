import { z } from "zod";

import {
    derive,
    labelled,
    openBox,
    pad,
    type Primitives,
    sealBox,
    unpad,
} from "@ecmw/crypto";
import { encode, tryDecode } from "@ecmw/wire";

import { type SyncEntry, syncEntrySchema } from "./entry.ts";

const FORMAT = 1;
const CONTEXT = labelled("sync blob");
/** Room for about a dozen contacts, so that new accounts all look alike. */
const SMALLEST_BLOB = 8 * 1024;

const headerSchema = z.object({ format: z.int() });
const contentSchema = z.object({
    format: z.literal(FORMAT),
    entries: z.array(syncEntrySchema),
});

function keyOf(primitives: Primitives, accountSecret: Uint8Array): Uint8Array {
    return derive(primitives, accountSecret, "sync");
}

export function sealBlob(
    primitives: Primitives,
    accountSecret: Uint8Array,
    entries: SyncEntry[],
): Uint8Array {
    return sealBox(
        primitives,
        keyOf(primitives, accountSecret),
        pad(encode({ format: FORMAT, entries }), SMALLEST_BLOB),
        CONTEXT,
    );
}

/**
 * A blob that this account did not seal holds nothing, and the devices' own copies replace it.
 * One in a newer format must be left alone.
 */
export function openBlob(
    primitives: Primitives,
    accountSecret: Uint8Array,
    blob: Uint8Array,
): "newer" | SyncEntry[] {
    const key = keyOf(primitives, accountSecret);
    const padded = openBox(primitives, key, blob, CONTEXT);
    const bytes = padded && unpad(padded);
    if (!bytes) return [];
    const content = tryDecode(contentSchema, bytes);
    if (content) return content.entries;
    return (tryDecode(headerSchema, bytes)?.format ?? 0) > FORMAT
        ? "newer"
        : [];
}
