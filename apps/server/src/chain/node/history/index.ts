import type {
    ApprovalsPage,
    ApprovalsQuery,
    HistoryPage,
    HistoryQuery,
    Mined,
} from "@ecmw/wire/chain";

import { SECOND } from "@ecmw/wire";
import {
    HISTORY_PAGE_SIZE,
    MAX_LOOKUPS,
    MAX_PAGE_CALLS,
    NATIVE_ASSET,
} from "@ecmw/wire/chain";

import { type BlockHeader, readHead, readHeader } from "../blocks.ts";
import { lookUp } from "../lookup.ts";
import { type Lane, NodeUnavailable, Rpc } from "../rpc.ts";
import { ETH_LOG_ADDRESS } from "../transfers.ts";
import { searchApprovals } from "./approvals.ts";
import { byBalance } from "./byBalance.ts";
import { byLogs } from "./byLogs.ts";
import { byNonce, NONCE_CHECK_CALLS } from "./byNonce.ts";
import { byOtterscan } from "./byOtterscan.ts";
import { createProfileCache } from "./profile.ts";
import {
    type Findings,
    type Hit,
    lookupCost,
    needsTrace,
    PageRpc,
    type Search,
} from "./search.ts";

/** Within this depth, a transaction that has gone was reorganised away. */
const UNSETTLED_BLOCKS = 64;
const HEAD_LIFETIME = 5 * SECOND;

interface Page extends Omit<Findings, "hits"> {
    transactions: Mined[];
}

/** Keeps the newest hits that the page can afford to look up, and at least one block. */
function newestOf(search: Search, found: Findings, reserved: number): Findings {
    const hits = [
        ...new Map(found.hits.map((hit) => [hit.hash, hit])).values(),
    ].sort((a, b) => b.block - a.block);
    let callsLeft = search.rpc.callsLeft - reserved;
    const firstLeftOut = hits.find(
        (hit, index) =>
            (callsLeft -= lookupCost(search, hit)) < 0 ||
            index >= HISTORY_PAGE_SIZE,
    );
    const [newest] = hits;
    if (!firstLeftOut || !newest) return { ...found, hits };
    const reachedBlock = Math.min(firstLeftOut.block + 1, newest.block);
    const kept = hits.filter(({ block }) => block >= reachedBlock);
    return {
        ...found,
        ...(kept.length < hits.length && {
            reachedBlock,
            atHorizon: false,
            isCut: true,
        }),
        ...(kept.length > MAX_LOOKUPS && {
            blindSpots: [...(found.blindSpots ?? []), "oversized-blocks"],
        }),
        hits: kept.slice(0, MAX_LOOKUPS),
    };
}

async function toPage(
    search: Search,
    found: Findings,
    reserved = 0,
): Promise<Page> {
    const { address, head, node, rpc, wrappedEth } = search;
    const { hits, ...progress } = newestOf(search, found, reserved);
    const blindSpots = [...(progress.blindSpots ?? [])];
    const results = await lookUp(
        rpc,
        { address, hashes: hits.map(({ hash }) => hash) },
        {
            wrappedEth,
            needsTrace: (block) => needsTrace(node, block),
            onMissingTrace: () => void blindSpots.push("eth-from-contracts"),
            times: new Map(
                hits.flatMap(({ block, time }: Hit) =>
                    time ? [[block, time]] : [],
                ),
            ),
        },
    );
    const transactions = results.filter((result) => typeof result !== "string");
    // Geth forgets where a transaction is after about a year, and history then ends there.
    const forgotten = hits.find((_, index) => results[index] === "unknown");
    if (
        results.includes("waiting") ||
        (forgotten && head - forgotten.block < UNSETTLED_BLOCKS)
    )
        throw new NodeUnavailable(
            "The node has not indexed its newest blocks yet.",
        );
    return {
        ...progress,
        blindSpots,
        transactions,
        ...(forgotten && {
            atHorizon: true,
            reachedBlock: forgotten.block + 1,
        }),
    };
}

/** A page ends at the fork's block, so no block is searched in both ways. */
async function searchEthLogs(whole: Search): Promise<Page> {
    const search = {
        ...whole,
        firstBlock: Math.max(whole.firstBlock, whole.node.forkBlock),
    };
    const logged = await toPage(
        search,
        await byLogs(search, [ETH_LOG_ADDRESS]),
        NONCE_CHECK_CALLS,
    );
    if (logged.reachedBlock > search.lastBlock) return logged;
    const rest = { ...search, firstBlock: logged.reachedBlock };
    const unlogged = await toPage(
        rest,
        await byNonce(rest, logged.transactions),
    );
    return {
        ...(unlogged.reachedBlock > logged.reachedBlock ? unlogged : logged),
        transactions: [...logged.transactions, ...unlogged.transactions],
        blindSpots: [
            ...(logged.blindSpots ?? []),
            ...(unlogged.blindSpots ?? []),
        ],
    };
}

async function searchEth(search: Search, scanDepth: number): Promise<Page> {
    const indexed = search.node.hasOtterscan && (await byOtterscan(search));
    if (indexed) return toPage(search, indexed);
    if (search.lastBlock >= search.node.forkBlock) return searchEthLogs(search);
    return toPage(search, await byBalance(search, scanDepth));
}

/** If the node has pruned that block, the oldest transaction found is the earliest time that is sure. */
async function timeReached(
    { head, rpc }: Search,
    { reachedBlock, transactions }: Page,
): Promise<number> {
    const lowest = transactions.find(({ block }) => block === reachedBlock);
    if (lowest) return lowest.time;
    const header = await readHeader(rpc, Math.min(reachedBlock, head));
    return (
        header?.time ??
        Math.min(rpc.clock.now(), ...transactions.map(({ time }) => time))
    );
}

interface History {
    search: (query: HistoryQuery) => Promise<HistoryPage>;
    searchApprovals: (query: ApprovalsQuery) => Promise<ApprovalsPage>;
    /** Learns how the node can be searched, so that the first wallet does not wait for it. */
    prepare: () => Promise<unknown>;
}

export function createHistory(
    lane: Lane,
    scanDepth: number,
    wrappedEth: string | undefined,
): History {
    const profileAt = createProfileCache(new Rpc(lane));
    let last: undefined | { head: BlockHeader; readAt: number };
    /** A wallet's searches come one after the other, and can share a head. */
    async function headFor(rpc: Rpc, block: number): Promise<BlockHeader> {
        const now = lane.clock.monotonic();
        if (
            !last ||
            last.head.number < block ||
            now - last.readAt > HEAD_LIFETIME
        )
            last = { head: await readHead(rpc), readAt: now };
        return last.head;
    }
    async function begin({
        maxCalls,
        ...range
    }: ApprovalsQuery): Promise<Search> {
        const rpc = new PageRpc(lane, maxCalls);
        const head = await headFor(rpc, range.lastBlock);
        // Some nodes count down through every block number that they are given, mined or not.
        if (range.lastBlock > head.number)
            throw new NodeUnavailable(
                "The node has not reached that block yet.",
            );
        return {
            ...range,
            head: head.number,
            node: await profileAt(head),
            rpc,
            wrappedEth,
        };
    }
    return {
        prepare: () => profileAt(),
        searchApprovals: async (query) => searchApprovals(await begin(query)),
        async search({ assets, maxCalls = MAX_PAGE_CALLS, ...range }) {
            const search = await begin({ ...range, maxCalls });
            const page =
                assets === NATIVE_ASSET
                    ? await searchEth(search, scanDepth)
                    : await toPage(search, await byLogs(search, assets));
            const {
                atHorizon,
                blindSpots,
                isCut = false,
                reachedBlock,
                transactions,
            } = page;
            const time =
                reachedBlock > range.firstBlock
                    ? await timeReached(search, page)
                    : undefined;
            return {
                transactions,
                reachedBlock,
                ...(time !== undefined && { reachedTime: time }),
                horizon: (atHorizon ? time : null) ?? null,
                isCut,
                blindSpots: [...new Set(blindSpots)],
                calls: search.rpc.calls,
            };
        },
    };
}
