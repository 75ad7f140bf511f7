import { toQuantity, zeroPadValue } from "ethers";
import { z } from "zod";

import type { HistoryPage, HistoryQuery } from "@ecmw/wire/chain";

import { hashSchema, NATIVE_ASSET } from "@ecmw/wire/chain";

import type { Rpc, RpcCall } from "./rpc.ts";

import { readHead, readHeader } from "./blocks.ts";
import { lookUp, transactionSchema } from "./lookup.ts";
import { hexNumber, NodeTooSlow, NodeUnavailable, RpcError } from "./rpc.ts";
import { logSchema, TRANSFER_TOPIC, transfersInLogs } from "./transfers.ts";

const PAGE_SIZE = 25;
const WIDEST_WINDOW = 1_000_000;
const WINDOWS_PER_PAGE = 20;
const SCANNED_BLOCKS_PER_WINDOW = 5;

interface Hit {
    hash: string;
    block: number;
}

interface Findings {
    hits: Hit[];
    reachedBlock: number;
    atHorizon: boolean;
}

interface Range {
    firstBlock: number;
    lastBlock: number;
}

/**
 * Reads a range backwards, a window at a time. The specification sets no limit on a range, and nodes
 * set their own and word the refusal as they like, so any error narrows the window.
 */
async function walkBack(
    { firstBlock, lastBlock }: Range,
    widest: number,
    read: (window: Range) => Promise<Hit[]>,
): Promise<Findings> {
    const hits: Hit[] = [];
    let reachedBlock = lastBlock + 1;
    let width = widest;
    let wasSlow = false;
    for (
        let done = 0;
        done < WINDOWS_PER_PAGE &&
        reachedBlock > firstBlock &&
        hits.length < PAGE_SIZE;
    ) {
        const window = {
            firstBlock: Math.max(firstBlock, reachedBlock - width),
            lastBlock: reachedBlock - 1,
        };
        try {
            hits.push(...(await read(window)));
            reachedBlock = window.firstBlock;
            done += 1;
        } catch (error) {
            const refusedWidth = window.lastBlock - window.firstBlock + 1;
            // Beyond its log index, geth does not refuse a wide range: it reads every block of it.
            if (error instanceof NodeTooSlow && !wasSlow) {
                wasSlow = true;
                width = Math.ceil(refusedWidth / 100);
                done = WINDOWS_PER_PAGE - 1;
                continue;
            }
            if (!(error instanceof RpcError) || error.isUnsupported)
                throw error;
            if (refusedWidth > 1) width = Math.ceil(refusedWidth / 10);
            else if (error.isPruned)
                return { hits, reachedBlock, atHorizon: true };
            else throw error;
        }
    }
    return { hits, reachedBlock, atHorizon: false };
}

function filterOf({ firstBlock, lastBlock }: Range): {
    fromBlock: string;
    toBlock: string;
} {
    return {
        fromBlock: toQuantity(firstBlock),
        toBlock: toQuantity(lastBlock),
    };
}

function byTokenLogs(rpc: Rpc, query: HistoryQuery): Promise<Findings> {
    const holder = zeroPadValue(query.address, 32);
    const foundSchema = z.array(
        logSchema.extend({
            transactionHash: hashSchema,
            blockNumber: hexNumber,
        }),
    );
    return walkBack(query, WIDEST_WINDOW, async (window) => {
        const calls = [
            [TRANSFER_TOPIC, holder],
            [TRANSFER_TOPIC, null, holder],
        ].map((topics): RpcCall => [
            "eth_getLogs",
            { ...filterOf(window), address: query.assets, topics },
        ]);
        return (await rpc.all(foundSchema, calls))
            .flat()
            .filter((log) =>
                transfersInLogs([log]).some(({ amount }) => amount !== "0"),
            )
            .map((log) => ({
                hash: log.transactionHash,
                block: log.blockNumber,
            }));
    });
}

/** An Otterscan page never splits a block. */
async function byOtterscan(
    rpc: Rpc,
    { address, firstBlock, lastBlock }: HistoryQuery,
): Promise<Findings> {
    const pageSchema = z.object({
        txs: z.array(z.object({ hash: hashSchema, blockNumber: hexNumber })),
        lastPage: z.boolean(),
    });
    const { lastPage, txs } = await rpc.one(
        pageSchema,
        "ots_searchTransactionsBefore",
        address,
        lastBlock + 1,
        PAGE_SIZE,
    );
    const hits = txs.map(({ blockNumber, hash }) => ({
        hash,
        block: blockNumber,
    }));
    const lowest =
        lastPage || hits.length === 0
            ? 0
            : Math.min(...hits.map(({ block }) => block));
    return {
        hits: hits.filter(({ block }) => block >= firstBlock),
        reachedBlock: Math.max(firstBlock, lowest),
        atHorizon: false,
    };
}

function byTraceFilter(rpc: Rpc, query: HistoryQuery): Promise<Findings> {
    // A block reward has a trace but no transaction.
    const foundSchema = z.array(
        z.object({
            transactionHash: hashSchema.nullish(),
            blockNumber: z.int(),
        }),
    );
    return walkBack(query, WIDEST_WINDOW, async (window) => {
        const calls = ["fromAddress", "toAddress"].map((side): RpcCall => [
            "trace_filter",
            { ...filterOf(window), [side]: [query.address] },
        ]);
        return (await rpc.all(foundSchema, calls))
            .flat()
            .flatMap(({ blockNumber, transactionHash }) =>
                transactionHash
                    ? { hash: transactionHash, block: blockNumber }
                    : [],
            );
    });
}

/** Whole blocks are heavy to read, so this goes only `depth` blocks below the head. */
async function byBlockScan(
    rpc: Rpc,
    query: HistoryQuery,
    depth: number,
): Promise<Findings> {
    const blockSchema = z.object({
        number: hexNumber,
        transactions: z.array(transactionSchema),
    });
    const floor = (await readHead(rpc)).number - depth + 1;
    const range = {
        firstBlock: Math.max(query.firstBlock, floor),
        lastBlock: query.lastBlock,
    };
    const found = await walkBack(
        range,
        SCANNED_BLOCKS_PER_WINDOW,
        async ({ firstBlock, lastBlock }) => {
            const calls = Array.from(
                { length: lastBlock - firstBlock + 1 },
                (_, offset): RpcCall => [
                    "eth_getBlockByNumber",
                    toQuantity(firstBlock + offset),
                    true,
                ],
            );
            return (await rpc.all(blockSchema, calls)).flatMap(
                ({ number, transactions }) =>
                    transactions
                        .filter(
                            ({ from, to }) =>
                                from === query.address || to === query.address,
                        )
                        .map(({ hash }) => ({ hash, block: number })),
            );
        },
    );
    return {
        ...found,
        atHorizon:
            found.atHorizon ||
            (found.reachedBlock <= floor && floor > query.firstBlock),
    };
}

function unlessUnsupported(error: unknown): null {
    if (error instanceof RpcError && error.isUnsupported) return null;
    throw error;
}

async function find(
    rpc: Rpc,
    query: HistoryQuery,
    scanDepth: number,
): Promise<Findings> {
    if (query.assets !== NATIVE_ASSET) return byTokenLogs(rpc, query);
    return (
        (await byOtterscan(rpc, query).catch(unlessUnsupported)) ??
        (await byTraceFilter(rpc, query).catch(unlessUnsupported)) ??
        byBlockScan(rpc, query, scanDepth)
    );
}

/** Keeps the newest page of hits, cut between two blocks. */
function newestPage(found: Findings): Findings {
    const last = found.hits.toSorted((a, b) => b.block - a.block)[PAGE_SIZE];
    if (!last) return found;
    return {
        hits: found.hits.filter(({ block }) => block >= last.block),
        reachedBlock: last.block,
        atHorizon: false,
    };
}

export async function searchHistory(
    rpc: Rpc,
    query: HistoryQuery,
    scanDepth: number,
): Promise<HistoryPage> {
    const { atHorizon, hits, reachedBlock } = newestPage(
        await find(rpc, query, scanDepth),
    );
    const hashes = [...new Set(hits.map(({ hash }) => hash))];
    const found = await lookUp(rpc, { address: query.address, hashes });
    // Geth forgets where a transaction is after about a year, and history then ends there.
    const forgotten = hits
        .filter(({ hash }) => found[hashes.indexOf(hash)] === "unknown")
        .map(({ block }) => block);
    if (found.includes("waiting"))
        throw new NodeUnavailable(
            "The node has not indexed its newest blocks yet.",
        );
    const horizonBlock =
        forgotten.length > 0
            ? Math.max(...forgotten)
            : atHorizon
              ? reachedBlock
              : null;
    const transactions = found.filter((place) => typeof place !== "string");
    if (horizonBlock === null)
        return { transactions, reachedBlock, horizon: null };
    const { time } = await readHeader(rpc, horizonBlock).catch(
        (error: unknown) => {
            if (!(error instanceof RpcError && error.isPruned)) throw error;
            return {
                time: Math.min(
                    Date.now(),
                    ...transactions.map((kept) => kept.time),
                ),
            };
        },
    );
    return { transactions, reachedBlock, horizon: time };
}
