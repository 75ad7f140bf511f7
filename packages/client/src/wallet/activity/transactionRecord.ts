import { z } from "zod";

import { countSchema } from "@ecmw/wire";
import {
    callSchema,
    hashSchema,
    hexDataSchema,
    minedSchema,
    orderIdSchema,
    quantitySchema,
    rejectionSchema,
} from "@ecmw/wire/chain";

/** A transaction that this device signed. */
const ownSchema = z.object({
    signed: hexDataSchema,
    call: callSchema,
    nonce: countSchema,
    maxFeePerGas: quantitySchema,
    expectedFee: quantitySchema,
    mostFee: quantitySchema,
    /** The sale that it pays for. */
    orderId: orderIdSchema.nullable(),
    /** Why the node last turned it down. */
    rejection: rejectionSchema.nullable(),
});
export type Own = z.infer<typeof ownSchema>;

/** All that the wallet knows of one transaction. Its status is worked out from this, and never stored. */
export const entrySchema = z.object({
    hash: hashSchema,
    createdAt: countSchema,
    own: ownSchema.nullable(),
    place: z.enum(["block", "waiting", "unknown"]),
    /** Where it was last seen. It stays after a reorganisation, when `place` is no longer "block". */
    mined: minedSchema.nullable(),
    /** The block since which it has had no way into the chain. */
    lostSince: countSchema.nullable(),
    /** Twelve blocks have passed over its outcome, and it is no longer followed. */
    final: z.boolean(),
});
export type Entry = z.infer<typeof entrySchema>;
export type OwnEntry = Entry & { own: Own };

export function isOwn(entry: Entry): entry is OwnEntry {
    return entry.own !== null;
}

/** "Nonce too low" is also what a node says of a transaction that it has just mined. */
export function isDropped({ own, place }: Entry): boolean {
    return (
        place === "unknown" &&
        (own === null ||
            (own.rejection !== null && own.rejection !== "nonce-used"))
    );
}

/** Signed here, and either on its way into a block or too freshly in one to rely on. */
export function isLive(entry: Entry): entry is OwnEntry {
    return isOwn(entry) && !entry.final && !isDropped(entry);
}

/** The live transaction that offers most for a nonce, which is the one that a node keeps. */
export function frontRunner(
    entries: Entry[],
    nonce: number,
): OwnEntry | undefined {
    return entries
        .filter(isLive)
        .filter(({ own }) => own.nonce === nonce)
        .sort((a, b) =>
            Number(BigInt(b.own.maxFeePerGas) - BigInt(a.own.maxFeePerGas)),
        )[0];
}

/** The transaction that the chain holds for a sender's nonce. */
export function minedAt(
    entries: Entry[],
    from: string,
    nonce: number,
): Entry | undefined {
    return entries.find(
        ({ mined, place }) =>
            place === "block" && mined?.from === from && mined.nonce === nonce,
    );
}

/** The node's count, moved past the nonces of sends that the node may not have heard of. */
export function nextNonce(entries: Entry[], nodeNonce: number): number {
    let nonce = nodeNonce;
    while (frontRunner(entries, nonce)) nonce += 1;
    return nonce;
}
