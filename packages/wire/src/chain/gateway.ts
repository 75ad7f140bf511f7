import { z } from "zod";

import { countSchema } from "../codec.ts";
import { callSchema, minedSchema, transferSchema } from "./transactions.ts";
import {
    addressSchema,
    assetIdSchema,
    hashSchema,
    hexDataSchema,
    NATIVE_ASSET,
    quantitySchema,
} from "./values.ts";

export const MAX_TOKENS = 100;
export const MAX_LOOKUPS = 50;

const tokenListSchema = z.array(addressSchema).max(MAX_TOKENS);

export const balancesQuerySchema = z.object({
    address: addressSchema,
    tokens: tokenListSchema,
});
export type BalancesQuery = z.infer<typeof balancesQuerySchema>;

/** Everything here is as of one block. */
export const balancesSchema = z.object({
    chainId: countSchema,
    block: countSchema,
    /** How many of the address's transactions are in blocks. */
    nonce: countSchema,
    /** By asset. A token whose contract does not reply is left out. */
    amounts: z.record(assetIdSchema, quantitySchema),
});
export type Balances = z.infer<typeof balancesSchema>;

export const pricesSchema = z.object({
    /** US dollars for one whole unit, by asset. Stale prices are left out. */
    usd: z.record(assetIdSchema, z.number().positive()),
    /** Units of each currency for one US dollar. */
    rates: z.record(z.string().regex(/^[A-Z]{3}$/), z.number().positive()),
});
export type Prices = z.infer<typeof pricesSchema>;

export const feeSchema = z.object({
    /** Per gas, for the next block. */
    baseFee: quantitySchema,
    tip: quantitySchema,
    /** The highest gas limit that a transaction can have, if the Amsterdam fork has lifted EIP-7825's. */
    maxGas: quantitySchema.optional(),
    /** That fork raises gas costs, and is due so soon that a transaction signed now may be mined after it. */
    isForkNear: z.boolean().optional(),
});
export type Fee = z.infer<typeof feeSchema>;

export const simulationQuerySchema = callSchema.extend({
    from: addressSchema,
    /** The address that the call pays, which for a token is not `to`. */
    recipient: addressSchema.nullable(),
    /** Without these the call runs at a gas price of 0, which a contract can see. */
    terms: z
        .object({
            gasLimit: quantitySchema,
            maxFeePerGas: quantitySchema,
            maxPriorityFeePerGas: quantitySchema,
        })
        .optional(),
});
export type SimulationQuery = z.infer<typeof simulationQuerySchema>;

/** A right to take the sender's tokens. For one NFT the amount is its number, and for a whole collection 2^256 − 1. */
const grantSchema = z.object({
    asset: addressSchema,
    spender: addressSchema,
    amount: quantitySchema,
});
export type Grant = z.infer<typeof grantSchema>;

/** A move of an ERC-721 or ERC-1155 token. The asset is its collection, and the amount counts copies. */
const nftTransferSchema = transferSchema.extend({ id: quantitySchema });
export type NftTransfer = z.infer<typeof nftTransferSchema>;

export const simulationSchema = z.object({
    /** The sender's next nonce, counting what waits in the node's pool. */
    nextNonce: countSchema,
    recipientKind: z.enum(["account", "contract", "token"]),
    outcome: z.discriminatedUnion("succeeds", [
        z.object({
            succeeds: z.literal(true),
            gas: quantitySchema,
            /** The call runs no code, so its gas cannot vary. */
            isFixedGas: z.boolean().optional(),
            returned: hexDataSchema,
            /** Null if the node cannot tell. */
            transfers: z.array(transferSchema).nullable(),
            nfts: z.array(nftTransferSchema).optional(),
            /** The allowances that the call makes or raises. */
            grants: z.array(grantSchema).optional(),
        }),
        z.object({ succeeds: z.literal(false), reason: z.string().max(200) }),
    ]),
});
export type Simulation = z.infer<typeof simulationSchema>;

export const rejectionSchema = z.enum([
    "nonce-used",
    "fee-too-low",
    "insufficient-funds",
    "one-at-a-time",
    "order-closed",
    "other",
]);
export type Rejection = z.infer<typeof rejectionSchema>;

export const lookupQuerySchema = z.object({
    address: addressSchema,
    hashes: z.array(hashSchema).max(MAX_LOOKUPS),
});
export type LookupQuery = z.infer<typeof lookupQuerySchema>;

export const historySearchSchema = z.object({
    /** A search for ETH also finds every transaction that the address sent. */
    assets: z.union([z.literal(NATIVE_ASSET), tokenListSchema.min(1)]),
    firstBlock: countSchema,
    lastBlock: countSchema,
});
export type HistorySearch = z.infer<typeof historySearchSchema>;

/** The node calls that the newest page may take, over all its searches, and that an older page may take. */
export const FIRST_PAGE_CALLS = 20;
export const MAX_PAGE_CALLS = 120;
export const HISTORY_PAGE_SIZE = 25;

export const historyQuerySchema = historySearchSchema.extend({
    address: addressSchema,
    maxCalls: countSchema.max(MAX_PAGE_CALLS).optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

/** What a node could not see in blocks that were searched. */
export const blindSpotSchema = z.enum([
    "eth-from-contracts",
    "oversized-blocks",
    "unlogged-sends",
]);
export type BlindSpot = z.infer<typeof blindSpotSchema>;

/** A search runs from its last block backwards, for a bounded amount of work. */
export const historyPageSchema = z.object({
    transactions: z.array(minedSchema),
    /** The lowest block that this page covers. */
    reachedBlock: countSchema,
    /** That block's time, unless the search is over. */
    reachedTime: countSchema.optional(),
    /** Set if the node has no older history: the time at which its history begins. */
    horizon: countSchema.nullable(),
    /** The page stopped short of transactions that are known to be there. */
    isCut: z.boolean().optional(),
    blindSpots: z.array(blindSpotSchema).optional(),
    /** The node calls that it took. */
    calls: countSchema.optional(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

/** The JSON-RPC methods that a site may use through the wallet. All are read-only, and none installs a filter. */
export const READ_METHODS = [
    "eth_blockNumber",
    "eth_call",
    "eth_estimateGas",
    "eth_feeHistory",
    "eth_gasPrice",
    "eth_getBalance",
    "eth_getBlockByHash",
    "eth_getBlockByNumber",
    "eth_getCode",
    "eth_getLogs",
    "eth_getStorageAt",
    "eth_getTransactionByHash",
    "eth_getTransactionCount",
    "eth_getTransactionReceipt",
    "eth_maxPriorityFeePerGas",
] as const;

export const readQuerySchema = z.object({
    method: z.enum(READ_METHODS),
    params: z.array(z.json()).max(4),
});
export type ReadQuery = z.infer<typeof readQuerySchema>;

export const readReplySchema = z.union([
    z.object({
        error: z.object({
            code: z.int(),
            message: z.string(),
            data: z.string().optional(),
        }),
    }),
    z.object({ result: z.json() }),
]);
export type ReadReply = z.infer<typeof readReplySchema>;
