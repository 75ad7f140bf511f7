import { toQuantity, zeroPadValue } from "ethers";
import { z } from "zod";

import type { HistoryPage, HistoryQuery } from "@ecmw/wire/chain";

import { hashSchema, NATIVE_ASSET } from "@ecmw/wire/chain";

import type { Rpc, RpcCall } from "./rpc.ts";

import { readHead, readHeader } from "./blocks.ts";
import { lookUp, transactionSchema } from "./lookup.ts";
import { hexNumber, NodeUnavailable, RpcError } from "./rpc.ts";
import { logSchema, TRANSFER_TOPIC, transfersInLogs } from "./transfers.ts";
import {
    type BlockRange,
    PAGE_SIZE,
    type SearchProgress,
    walkBack,
} from "./walkBack.ts";

const WIDEST_WINDOW = 1_000_000;
const SCANNED_BLOCKS_PER_WINDOW = 5;

function filterOf({ firstBlock, lastBlock }: BlockRange): {
    fromBlock: string;
    toBlock: string;
} {
    return {
        fromBlock: toQuantity(firstBlock),
        toBlock: toQuantity(lastBlock),
    };
}

/** Where the node's indexes of logs and transactions begin, or 0 if it does not say. */
async function oldestIndexedBlock(rpc: Rpc): Promise<number> {
    const indexSchema = z.object({ oldestBlock: hexNumber.default(0) });
    const [response] = await rpc.batch([["eth_capabilities"]]);
    const { logs, tx } =
        z.object({ logs: indexSchema, tx: indexSchema }).safeParse(response)
            .data ?? {};
    return Math.max(logs?.oldestBlock ?? 0, tx?.oldestBlock ?? 0);
}

async function byTokenLogs(
    rpc: Rpc,
    query: HistoryQuery,
): Promise<SearchProgress> {
    const holder = zeroPadValue(query.address, 32);
    const foundSchema = z.array(
        logSchema.extend({
            transactionHash: hashSchema,
            blockNumber: hexNumber,
        }),
    );
    const floor = await oldestIndexedBlock(rpc);
    return walkBack(query, { floor, widest: WIDEST_WINDOW }, async (window) => {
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
): Promise<SearchProgress> {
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

function byTraceFilter(rpc: Rpc, query: HistoryQuery): Promise<SearchProgress> {
    // A block reward has a trace but no transaction.
    const foundSchema = z.array(
        z.object({
            transactionHash: hashSchema.nullish(),
            blockNumber: z.int(),
        }),
    );
    return walkBack(query, { widest: WIDEST_WINDOW }, async (window) => {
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

/** Whole blocks are heavy to read, so this goes no lower than `floor`. */
function byBlockScan(
    rpc: Rpc,
    query: HistoryQuery,
    floor: number,
): Promise<SearchProgress> {
    const blockSchema = z.object({
        number: hexNumber,
        transactions: z.array(transactionSchema),
    });
    return walkBack(
        query,
        { floor, widest: SCANNED_BLOCKS_PER_WINDOW },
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
}

function unlessUnsupported(error: unknown): null {
    if (error instanceof RpcError && error.isUnsupported) return null;
    throw error;
}

async function find(
    rpc: Rpc,
    query: HistoryQuery,
    scanDepth: number,
): Promise<SearchProgress> {
    const head = (await readHead(rpc)).number;
    // Some nodes count down through every block number that they are given, mined or not.
    if (query.lastBlock > head)
        throw new NodeUnavailable("The node has not reached that block yet.");
    if (query.assets !== NATIVE_ASSET) return byTokenLogs(rpc, query);
    return (
        (await byOtterscan(rpc, query).catch(unlessUnsupported)) ??
        (await byTraceFilter(rpc, query).catch(unlessUnsupported)) ??
        byBlockScan(rpc, query, head - scanDepth + 1)
    );
}

/** Keeps the newest page of hits, cut between two blocks. */
function newestPage(found: SearchProgress): SearchProgress {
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
    const transactions = found.filter((lookup) => typeof lookup !== "string");
    if (horizonBlock === null)
        return { transactions, reachedBlock, horizon: null };
    const { time } = await readHeader(rpc, horizonBlock).catch(
        (error: unknown) => {
            if (!(error instanceof RpcError && error.isPruned)) throw error;
            return {
                time: Math.min(
                    rpc.clock.now(),
                    ...transactions.map((kept) => kept.time),
                ),
            };
        },
    );
    return { transactions, reachedBlock, horizon: time };
}
