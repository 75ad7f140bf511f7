import { toQuantity } from "ethers";
import { z } from "zod";

import type { Rpc, RpcCall } from "./rpc.ts";

import {
    hexBigint,
    hexNumber,
    NodeUnavailable,
    resultOf,
    RpcError,
} from "./rpc.ts";

/** A node this far behind is syncing or cut off, and its balances would mislead. */
const MAX_HEAD_AGE_MS = 10 * 60_000;

export const headerSchema = z
    .object({
        number: hexNumber,
        timestamp: hexNumber,
        baseFeePerGas: hexBigint.default(0n),
        blockAccessListHash: z.string().nullish(),
    })
    .transform(({ baseFeePerGas, blockAccessListHash, number, timestamp }) => ({
        number,
        time: timestamp * 1000,
        baseFee: baseFeePerGas,
        /** The field came with the same fork as the logs of ETH. */
        logsEth: Boolean(blockAccessListHash),
    }));
export type BlockHeader = z.infer<typeof headerSchema>;

export async function readHead(rpc: Rpc): Promise<BlockHeader> {
    const head = await rpc.one(
        headerSchema,
        "eth_getBlockByNumber",
        "latest",
        false,
    );
    if (rpc.clock.now() - head.time > MAX_HEAD_AGE_MS)
        throw new NodeUnavailable("The node is behind the chain.");
    return head;
}

export function headerCall(block: number): RpcCall {
    return ["eth_getBlockByNumber", toQuantity(block), false];
}

/** Null if the node no longer keeps the block. */
export async function readHeader(
    rpc: Rpc,
    block: number,
): Promise<BlockHeader | null> {
    const [response] = await rpc.batch([headerCall(block)]);
    return response instanceof RpcError && response.isPruned
        ? null
        : resultOf(headerSchema.nullable(), response);
}

/** The first block that passes `test`, given that `high` and all after the first do. */
export async function firstBlockWhere(
    low: number,
    high: number,
    test: (block: number) => Promise<boolean>,
): Promise<number> {
    if (low >= high) return high;
    const middle = Math.floor((low + high) / 2);
    return (await test(middle))
        ? firstBlockWhere(low, middle, test)
        : firstBlockWhere(middle + 1, high, test);
}
