import { toQuantity } from "ethers";
import { z } from "zod";

import { type BlindSpot, hashSchema } from "@ecmw/wire/chain";

import type { Findings, Hit, Search } from "./search.ts";

import { type RpcCall, unlessTooLarge } from "../rpc.ts";
import { readBlock } from "./accountState.ts";

/** Reth's limit, which is the lowest. */
const TRACE_RANGE = 100;
const CALLS_PER_HIT = 4;

/** A block reward has a trace but no transaction. */
const tracesSchema = z.array(
    z.array(
        z.object({
            blockNumber: z.int(),
            transactionHash: hashSchema.nullish(),
        }),
    ),
);

/** The transactions with a call from or to the address. Null if the node does not trace those blocks. */
export async function readTraces(
    { address, node, rpc }: Search,
    sides: ("fromAddress" | "toAddress")[],
    from: number,
    to: number,
): Promise<Hit[] | null> {
    if (!node.hasTraces) return null;
    const range = { fromBlock: toQuantity(from), toBlock: toQuantity(to) };
    const responses = await rpc
        .batch(
            sides.map((side): RpcCall => [
                "trace_filter",
                { ...range, [side]: [address] },
            ]),
        )
        .catch(unlessTooLarge);
    const traces = tracesSchema.safeParse(responses).data?.flat();
    return (
        traces?.flatMap(({ blockNumber, transactionHash }) =>
            transactionHash
                ? { hash: transactionHash, block: blockNumber }
                : [],
        ) ?? null
    );
}

/** For a node that stores traces for longer than state. Null if it has none for the newest of these blocks. */
export async function byTraces(search: Search): Promise<Findings | null> {
    const { firstBlock, lastBlock, rpc } = search;
    const hits: Hit[] = [];
    let reachedBlock = lastBlock + 1;
    while (
        reachedBlock > firstBlock &&
        rpc.canAfford(CALLS_PER_HIT * hits.length + 2)
    ) {
        const from = Math.max(firstBlock, reachedBlock - TRACE_RANGE);
        const found = await readTraces(
            search,
            ["fromAddress", "toAddress"],
            from,
            reachedBlock - 1,
        );
        if (!found) break;
        hits.push(...found);
        reachedBlock = from;
    }
    return reachedBlock > lastBlock ? null : { hits, reachedBlock };
}

/** Whole blocks are heavy to read, so this goes no lower than `floor`. */
export async function byBlockScan(
    search: Search,
    floor: number,
): Promise<Findings> {
    const hits: Hit[] = [];
    const blindSpots: BlindSpot[] = [];
    let reachedBlock = search.lastBlock + 1;
    while (
        reachedBlock > Math.max(search.firstBlock, floor) &&
        search.rpc.canAfford(CALLS_PER_HIT * hits.length + 1)
    ) {
        const found = await readBlock(search, --reachedBlock);
        hits.push(...(found ?? []));
        blindSpots.push(found ? "eth-from-contracts" : "oversized-blocks");
    }
    return {
        hits,
        reachedBlock,
        blindSpots,
        atHorizon: reachedBlock <= floor && floor > search.firstBlock,
    };
}
