import { toQuantity } from "ethers";
import { z } from "zod";

import type { Rpc } from "./rpc.ts";

import { hexBigint, hexNumber, NodeUnavailable } from "./rpc.ts";

/** A node this far behind is syncing or cut off, and its balances would mislead. */
const MAX_HEAD_AGE_MS = 10 * 60_000;

export const headerSchema = z
    .object({
        number: hexNumber,
        timestamp: hexNumber,
        baseFeePerGas: hexBigint.default(0n),
    })
    .transform(({ baseFeePerGas, number, timestamp }) => ({
        number,
        time: timestamp * 1000,
        baseFee: baseFeePerGas,
    }));
type BlockHeader = z.infer<typeof headerSchema>;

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

export function readHeader(rpc: Rpc, block: number): Promise<BlockHeader> {
    return rpc.one(
        headerSchema,
        "eth_getBlockByNumber",
        toQuantity(block),
        false,
    );
}
