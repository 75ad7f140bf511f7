import { z } from "zod";

import { countSchema } from "../codec.ts";
import {
    addressSchema,
    assetIdSchema,
    hashSchema,
    hexDataSchema,
    NATIVE_ASSET,
    quantitySchema,
} from "./values.ts";

export const CONFIRMATIONS_NEEDED = 12;

export const transferSchema = z.object({
    asset: assetIdSchema,
    from: addressSchema,
    to: addressSchema,
    amount: quantitySchema,
});
export type Transfer = z.infer<typeof transferSchema>;

/** A transaction in a block, seen from one address. */
export const minedSchema = z.object({
    hash: hashSchema,
    from: addressSchema,
    to: addressSchema.nullable(),
    nonce: countSchema,
    block: countSchema,
    /** Milliseconds since 1970. */
    time: countSchema,
    succeeded: z.boolean(),
    fee: quantitySchema,
    /** What moved to or from that address. Nothing with an amount of zero. */
    transfers: z.array(transferSchema),
    /** Only if that address sent it. Long data is cut short. */
    input: z.object({ value: quantitySchema, data: hexDataSchema }).optional(),
    /** The contract that it deployed. */
    created: addressSchema.optional(),
});
export type Mined = z.infer<typeof minedSchema>;

export const lookupResultSchema = z.union([
    minedSchema,
    z.enum(["waiting", "unknown"]),
]);
/** In a block, waiting in the node's pool, or unknown to the node. */
export type LookupResult = z.infer<typeof lookupResultSchema>;

export const callSchema = z.object({
    /** Null creates a contract. */
    to: addressSchema.nullable(),
    value: quantitySchema,
    data: hexDataSchema,
});
export type Call = z.infer<typeof callSchema>;

export function confirmationsOf(mined: Mined, head: number): number {
    return Math.min(CONFIRMATIONS_NEEDED, Math.max(1, head - mined.block + 1));
}

export function totalOf(transfers: Transfer[]): bigint {
    return transfers.reduce((sum, { amount }) => sum + BigInt(amount), 0n);
}

const TRANSFER_SELECTOR = "0xa9059cbb";

/** The call that moves an asset: a plain payment for ETH, `transfer(to, amount)` for a token. */
export function transferCall(asset: string, to: string, amount: bigint): Call {
    if (asset === NATIVE_ASSET)
        return { to, value: String(amount), data: "0x" };
    const words = [BigInt(to), amount].map((word) =>
        word.toString(16).padStart(64, "0"),
    );
    return { to: asset, value: "0", data: TRANSFER_SELECTOR + words.join("") };
}
