import { z } from "zod";

import { countSchema } from "../codec.ts";
import { MAX_PAGE_CALLS } from "./gateway.ts";
import { addressSchema, quantitySchema } from "./values.ts";

/** Uniswap's Permit2 has this address on every chain. */
export const PERMIT2_ADDRESS = "0x000000000022d473030f116ddee9f6b43ac78ba3";
export const MAX_ALLOWANCES_PER_CALL = 100;

/** Names one allowance of an owner. */
export const allowanceKeySchema = z.object({
    /** It is kept by an ERC-20 token, by Permit2 for a token, or by an NFT collection for all its NFTs. */
    kind: z.enum(["collection", "permit2", "token"]),
    asset: addressSchema,
    spender: addressSchema,
});
export type AllowanceKey = z.infer<typeof allowanceKeySchema>;

export function allowanceIdOf({ asset, kind, spender }: AllowanceKey): string {
    return `${kind} ${asset} ${spender}`;
}

export const approvalsQuerySchema = z.object({
    address: addressSchema,
    firstBlock: countSchema,
    lastBlock: countSchema,
    maxCalls: countSchema.max(MAX_PAGE_CALLS),
});
export type ApprovalsQuery = z.infer<typeof approvalsQuerySchema>;

/** A search runs from its last block backwards, for a bounded amount of work. */
export const approvalsPageSchema = z.object({
    /** What the logs name, each with its newest block. Any contract can log anything. */
    logged: z
        .array(allowanceKeySchema.extend({ block: countSchema }))
        .max(MAX_ALLOWANCES_PER_CALL),
    /** Set if blocks are left: the lowest one that this page covers. */
    reached: z
        .object({
            block: countSchema,
            time: countSchema,
            /** The node has no older logs. */
            isHorizon: z.boolean(),
        })
        .nullable(),
    /** One block had more approvals than a page holds. */
    isFlooded: z.boolean(),
});
export type ApprovalsPage = z.infer<typeof approvalsPageSchema>;

export const allowancesQuerySchema = z.object({
    address: addressSchema,
    keys: z.array(allowanceKeySchema).max(MAX_ALLOWANCES_PER_CALL),
});
export type AllowancesQuery = z.infer<typeof allowancesQuerySchema>;

export const allowanceLimitSchema = z.object({
    /** For a collection, 1 or 0. An expired allowance is 0. */
    amount: quantitySchema,
    /** Permit2's, in seconds since 1970. */
    expiration: countSchema.optional(),
});
export type AllowanceLimit = z.infer<typeof allowanceLimitSchema>;
