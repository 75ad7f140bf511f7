import { base64 } from "@scure/base";
import { z } from "zod";

import { orNull } from "@ecmw/crypto";
import { bytesOf, bytesUpTo, encode, hexOf, tryDecode } from "@ecmw/wire";

import { NewerFormatError } from "../errors.ts";

export const VAULT_FORMAT = 2;
const box = bytesUpTo(1024);

const recordSchema = z.object({
    /** Format 1 becomes 2 at the next passcode entry. */
    format: z.literal([1, VAULT_FORMAT]),
    account: hexOf(32),
    /** The database names it too, which shows that the two belong together. */
    deviceId: hexOf(16),
    cost: z.object({ N: z.int(), p: z.int(), r: z.int() }),
    salt: bytesOf(16),
    /** Mixed with the passcode's key. Six digits alone could be guessed by trying them all. */
    pepper: bytesOf(32),
    seed: box,
    /** Null on a device that was removed from its account. */
    databaseKey: box.nullable(),
    biometricDatabaseKey: box.nullable(),
    /** The database key under a key from the phrase. */
    recoveryDatabaseKey: box.nullable().default(null),
    /** The account's deletion has "started" here, is "finished" but for erasing this device, or is over with the seed kept, as when done "elsewhere". */
    deletion: z.enum(["started", "finished", "elsewhere"]).optional(),
});
export type VaultRecord = z.infer<typeof recordSchema>;

export function formatRecord(record: VaultRecord): string {
    return base64.encode(encode(record));
}

/** Null when the text is no vault record. */
export function parseRecord(text: string): null | VaultRecord {
    const bytes = orNull(() => base64.decode(text));
    if (!bytes) return null;
    if (
        (tryDecode(z.object({ format: z.int() }), bytes)?.format ?? 0) >
        VAULT_FORMAT
    )
        throw new NewerFormatError();
    return tryDecode(recordSchema, bytes);
}
