import { z } from "zod";

import { countSchema } from "@ecmw/wire";
import {
    type Call,
    callSchema,
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    hashSchema,
    hexDataSchema,
    minedSchema,
    orderIdSchema,
    quantitySchema,
    rejectionSchema,
} from "@ecmw/wire/chain";

/** A transaction that this device signed. */
const signedHereSchema = z.object({
    signed: hexDataSchema,
    call: callSchema,
    nonce: countSchema,
    maxFeePerGas: quantitySchema,
    expectedFee: quantitySchema,
    mostFee: quantitySchema,
    /** The sale that it pays for. */
    orderId: orderIdSchema.nullable(),
    /** Why the node last rejected it. */
    rejection: rejectionSchema.nullable(),
    /** It sends all the ETH that its fee left, so a higher fee has to come out of the amount. */
    isMax: z.boolean().optional(),
});
export type SignedHere = z.infer<typeof signedHereSchema>;

/** All that the wallet knows of one transaction. Its status is worked out from this, and never stored. */
export const transactionRecordSchema = z.object({
    hash: hashSchema,
    createdAt: countSchema,
    own: signedHereSchema.nullable(),
    place: z.enum(["block", "waiting", "unknown"]),
    /** The block in which it was last seen. It stays after a reorganisation, when `place` is no longer "block". */
    mined: minedSchema.nullable(),
    /** The block at which the node lost it and no rebroadcast could help. */
    lostSince: countSchema.nullable(),
    /** Its outcome is twelve blocks old, so it is no longer polled. */
    final: z.boolean(),
});
export type TransactionRecord = z.infer<typeof transactionRecordSchema>;
export type OwnRecord = TransactionRecord & { own: SignedHere };

export function isOwn(record: TransactionRecord): record is OwnRecord {
    return record.own !== null;
}

/** The call of a transaction that the wallet's address sent, from any device. */
export function sentCallOf({ mined, own }: TransactionRecord): Call | null {
    return (
        own?.call ?? (mined?.input ? { to: mined.to, ...mined.input } : null)
    );
}

/** Its block may have been replaced since it was last looked up, so only a look-up gives the last confirmation. */
export function confirmationsAt(
    { final, mined }: TransactionRecord,
    block: number,
): number {
    if (!mined) return 0;
    return final
        ? CONFIRMATIONS_NEEDED
        : Math.min(confirmationsOf(mined, block), CONFIRMATIONS_NEEDED - 1);
}

/** "Nonce too low" is also what a node says of a transaction that it has just mined. */
export function isRefused({ rejection }: SignedHere): boolean {
    return rejection !== null && rejection !== "nonce-used";
}

export function isDropped({ own, place }: TransactionRecord): boolean {
    return place === "unknown" && (own === null || isRefused(own));
}

/** Signed on this device, and either pending or under twelve confirmations. */
export function isInFlight(record: TransactionRecord): record is OwnRecord {
    return isOwn(record) && !record.final && !isDropped(record);
}

/** The in-flight transaction with the highest fee for a nonce, which is the one that a node keeps. */
export function highestBidAt(
    records: TransactionRecord[],
    nonce: number,
): OwnRecord | undefined {
    return records
        .filter(isInFlight)
        .filter(({ own }) => own.nonce === nonce)
        .sort((a, b) =>
            Number(BigInt(b.own.maxFeePerGas) - BigInt(a.own.maxFeePerGas)),
        )[0];
}

/** The mined transaction with this sender and nonce. */
export function minedAt(
    records: TransactionRecord[],
    from: string,
    nonce: number,
): TransactionRecord | undefined {
    return records.find(
        ({ mined, place }) =>
            place === "block" && mined?.from === from && mined.nonce === nonce,
    );
}

/** The node's next nonce, skipping those of in-flight transactions that the node may not know yet. */
export function nextNonce(
    records: TransactionRecord[],
    nodeNonce: number,
): number {
    let nonce = nodeNonce;
    while (highestBidAt(records, nonce)) nonce += 1;
    return nonce;
}
