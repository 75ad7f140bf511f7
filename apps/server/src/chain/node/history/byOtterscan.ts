import { z } from "zod";

import { hashSchema, HISTORY_PAGE_SIZE } from "@ecmw/wire/chain";

import type { Findings, Search } from "./search.ts";

import { hexNumber, RpcError, unlessTooLarge } from "../rpc.ts";

const pageSchema = z.object({
    txs: z.array(z.object({ hash: hashSchema, blockNumber: hexNumber })),
    receipts: z
        .array(z.object({ timestamp: z.union([z.int(), hexNumber]) }))
        .catch([]),
    lastPage: z.boolean(),
});

/** Erigon's index of addresses. Its pages never split a block. Null if it gives no page, as when one reaches pruned blocks. */
export async function byOtterscan({
    address,
    firstBlock,
    lastBlock,
    node,
    rpc,
}: Search): Promise<Findings | null> {
    const page = await rpc
        .one(
            pageSchema,
            "ots_searchTransactionsBefore",
            address,
            lastBlock + 1,
            HISTORY_PAGE_SIZE,
        )
        .catch((error: unknown) =>
            error instanceof RpcError ? null : unlessTooLarge(error),
        );
    if (!page) return null;
    const all = page.txs.map(({ blockNumber, hash }, index) => {
        const seconds = page.receipts[index]?.timestamp;
        return { hash, block: blockNumber, time: seconds && seconds * 1000 };
    });
    const lowest =
        page.lastPage || all.length === 0
            ? 0
            : Math.min(...all.map(({ block }) => block));
    const hits = all.filter(({ block }) => block >= firstBlock);
    const lacksAmounts =
        !node.hasTraces && hits.some(({ block }) => block < node.forkBlock);
    return {
        hits,
        reachedBlock: Math.max(firstBlock, lowest),
        isCut: lowest > firstBlock,
        blindSpots: lacksAmounts ? ["eth-from-contracts"] : [],
    };
}
