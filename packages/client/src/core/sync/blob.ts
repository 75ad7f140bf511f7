import { z } from "zod";

import {
    concatBytes,
    derive,
    equalBytes,
    labelled,
    openBox,
    pad,
    type Primitives,
    sealBox,
    unpad,
} from "@ecmw/crypto";
import { decode, encode, encodedItems, tryDecode } from "@ecmw/wire";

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

/** What stands before the entries' bytes. A zero takes one byte. */
function headOf(entryCount: number): Uint8Array {
    const entries = new Array<number>(entryCount).fill(0);
    const content = encode({ format: FORMAT, entries });
    return content.subarray(0, content.length - entryCount);
}

/** The entries are packed one by one, since all at once they would hold a phone's thread. */
export async function sealBlob(
    primitives: Primitives,
    accountSecret: Uint8Array,
    entries: SyncEntry[],
    yieldToUi: () => Promise<void>,
): Promise<Uint8Array> {
    const key = keyOf(primitives, accountSecret);
    const pieces = [headOf(entries.length)];
    for (const entry of entries) {
        pieces.push(encode(entry));
        await yieldToUi();
    }
    const padded = pad(concatBytes(...pieces), SMALLEST_BLOB);
    return sealBox(primitives, key, padded, CONTEXT);
}

/** Null unless the bytes are laid out as `sealBlob` does it. */
async function readEntries(
    bytes: Uint8Array,
    yieldToUi: () => Promise<void>,
): Promise<null | SyncEntry[]> {
    const start = headOf(0).slice(0, -1);
    if (!equalBytes(bytes.subarray(0, start.length), start)) return null;
    const entries: SyncEntry[] = [];
    try {
        for (const item of encodedItems(bytes, start.length)) {
            entries.push(decode(syncEntrySchema, item));
            await yieldToUi();
        }
    } catch {
        return null;
    }
    return entries;
}

/**
 * A blob that this account did not seal holds nothing, and the devices' own copies replace it.
 * One in a newer format must be left alone.
 */
export async function openBlob(
    primitives: Primitives,
    accountSecret: Uint8Array,
    blob: Uint8Array,
    yieldToUi: () => Promise<void>,
): Promise<"newer" | SyncEntry[]> {
    const key = keyOf(primitives, accountSecret);
    const padded = openBox(primitives, key, blob, CONTEXT);
    const bytes = padded && unpad(padded);
    if (!bytes) return [];
    const entries =
        (await readEntries(bytes, yieldToUi)) ??
        tryDecode(contentSchema, bytes)?.entries;
    if (entries) return entries;
    return (tryDecode(headerSchema, bytes)?.format ?? 0) > FORMAT
        ? "newer"
        : [];
}
