import { id, toQuantity } from "ethers";
import { z } from "zod";

import { type BlindSpot, HISTORY_PAGE_SIZE } from "@ecmw/wire/chain";

import type { Findings, Hit, Search } from "./search.ts";

import { NodeTooSlow, ReplyTooLarge, RpcError } from "../rpc.ts";
import {
    minedLogSchema,
    TRANSFER_TOPIC,
    transferLogCalls,
    transfersInLogs,
} from "../transfers.ts";

const APPROVAL_TOPIC = id("Approval(address,address,uint256)");
/** A quarter of a page's calls go to windows, at two each. The rest are for what they find. */
const CALLS_PER_WINDOW = 8;

async function readWindow(
    { address, rpc }: Search,
    contracts: string[],
    from: number,
    to: number,
): Promise<Hit[]> {
    const filter = {
        address: contracts,
        fromBlock: toQuantity(from),
        toBlock: toQuantity(to),
    };
    const logs = await rpc.all(
        z.array(minedLogSchema),
        transferLogCalls(address, filter, [TRANSFER_TOPIC, APPROVAL_TOPIC]),
    );
    return logs
        .flat()
        .filter(
            (log) =>
                log.topics[0] === APPROVAL_TOPIC ||
                transfersInLogs([log]).some(({ amount }) => amount !== "0"),
        )
        .map(({ blockNumber, blockTimestamp, transactionHash }) => ({
            hash: transactionHash,
            block: blockNumber,
            time: blockTimestamp ? blockTimestamp * 1000 : undefined,
        }));
}

/**
 * Reads logs backwards, a window at a time. Nodes limit a query's range and results
 * with errors of their own, so any error narrows the window.
 */
export async function readWindows<Found>(
    search: Search,
    maxWindows: number,
    read: (from: number, to: number) => Promise<Found[]>,
): Promise<Omit<Findings, "hits"> & { hits: Found[] }> {
    const { node, rpc } = search;
    const floor = Math.max(search.firstBlock, node.oldestIndexed);
    const hits: Found[] = [];
    const blindSpots: BlindSpot[] = [];
    let reachedBlock = search.lastBlock + 1;
    let width = node.logRange;
    let windows = Math.max(1, maxWindows);
    let wasSlow = false;
    while (
        windows > 0 &&
        reachedBlock > floor &&
        hits.length < HISTORY_PAGE_SIZE
    ) {
        const from = Math.max(floor, reachedBlock - width);
        try {
            hits.push(...(await read(from, reachedBlock - 1)));
            reachedBlock = from;
            windows -= 1;
        } catch (error) {
            const refused = reachedBlock - from;
            // Beyond its log index, geth does not refuse a wide range: it reads every block of it.
            if (error instanceof NodeTooSlow && !wasSlow) {
                [wasSlow, width, windows] = [true, Math.ceil(refused / 100), 1];
                continue;
            }
            const isRefusal = error instanceof RpcError && !error.isUnsupported;
            if (!isRefusal && !(error instanceof ReplyTooLarge)) throw error;
            if (refused > 1) width = Math.ceil(refused / 10);
            else if (!isRefusal) {
                blindSpots.push("oversized-blocks");
                reachedBlock = from;
            } else if (error.isPruned)
                return { hits, reachedBlock, blindSpots, atHorizon: true };
            else throw error;
        }
        if (!rpc.canAfford(2)) break;
    }
    return {
        hits,
        reachedBlock,
        blindSpots,
        atHorizon: reachedBlock <= floor && floor > search.firstBlock,
        isCut: reachedBlock > search.lastBlock,
    };
}

export function byLogs(search: Search, contracts: string[]): Promise<Findings> {
    return readWindows(
        search,
        Math.floor(search.rpc.callsLeft / CALLS_PER_WINDOW),
        (from, to) => readWindow(search, contracts, from, to),
    );
}
