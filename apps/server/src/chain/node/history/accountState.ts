import { toQuantity } from "ethers";
import { z } from "zod";

import type { Hit, Search } from "./search.ts";

import { transactionSchema } from "../lookup.ts";
import {
    hexBigint,
    hexNumber,
    NodeUnavailable,
    resultOf,
    RpcError,
    unlessTooLarge,
} from "../rpc.ts";

/** Geth and Nethermind keep the state of about 128 blocks, a pruned reth of 10,064, and Erigon of 100,000 or more. */
const STATE_DEPTHS = [64, 120, 10_000, 100_000, Infinity];

const pricedSchema = transactionSchema.extend({
    gas: hexBigint,
    gasPrice: hexBigint.default(0n),
});
export type BlockHit = Hit & z.infer<typeof pricedSchema>;

const blockSchema = z.object({
    timestamp: hexNumber,
    transactions: z.array(pricedSchema),
});

/** Reads one value of the account as of a block, each block once. Null if the node no longer has that state. */
export function stateReader(
    { address, rpc }: Search,
    method: "eth_getBalance" | "eth_getTransactionCount",
): (block: number) => Promise<bigint | null> {
    const known = new Map<number, bigint | null>();
    return async (block) => {
        if (!known.has(block)) {
            const [response] = await rpc.batch([
                [method, address, toQuantity(block)],
            ]);
            known.set(
                block,
                response instanceof RpcError
                    ? null
                    : resultOf(hexBigint, response),
            );
        }
        return known.get(block) ?? null;
    };
}

/** For a block between two whose state was read. A guess here would hide a transaction for good. */
export function required(value: bigint | null): bigint {
    if (value === null)
        throw new NodeUnavailable("The node lost a block's state.");
    return value;
}

/** The blocks to compare the account with, newest first, down to the one before `firstBlock`. */
export function checkpoints({ firstBlock, head, lastBlock }: Search): number[] {
    const blocks = STATE_DEPTHS.map((depth) =>
        Math.max(head - depth, firstBlock - 1, 0),
    );
    return [...new Set(blocks)].filter((block) => block < lastBlock);
}

/** How many probes find one block among so many. */
export function probesFor(blocks: number): number {
    return Math.ceil(Math.log2(blocks));
}

/** The block's transactions from or to the address. Null if the block is too large to read. */
export async function readBlock(
    { address, rpc }: Search,
    block: number,
): Promise<BlockHit[] | null> {
    const read = await rpc
        .one(blockSchema, "eth_getBlockByNumber", toQuantity(block), true)
        .catch(unlessTooLarge);
    return (
        read?.transactions
            .filter(({ from, to }) => from === address || to === address)
            .map((found) => ({
                ...found,
                block,
                time: read.timestamp * 1000,
            })) ?? null
    );
}
