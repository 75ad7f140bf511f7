import { toQuantity } from "ethers";
import { z } from "zod";

import type { LookupQuery, LookupResult, Mined } from "@ecmw/wire/chain";

import { addressSchema, hashSchema, NATIVE_ASSET } from "@ecmw/wire/chain";

import type { Rpc, RpcCall } from "./rpc.ts";

import { headerCall, headerSchema } from "./blocks.ts";
import {
    hexBigint,
    hexNumber,
    resultOf,
    RpcError,
    unlessTooLarge,
} from "./rpc.ts";
import {
    logSchema,
    minedLogSchema,
    traceSchema,
    transferLogCalls,
    transfersInLogs,
    transfersInTraces,
    transfersInvolving,
} from "./transfers.ts";
import { unwrappedEthOf, wrapsInLogs } from "./wraps.ts";

const PLAIN_TRANSFER_GAS = 21_000n;
/** A stranger's contract can log tens of thousands in one transaction. */
const MAX_TRANSFERS = 500;

/** Enough for any call that the app decodes, as hex. It stores this with each transaction. */
const MAX_INPUT_LENGTH = 2 + 2 * 1024;

export const transactionSchema = z.object({
    hash: hashSchema,
    from: addressSchema,
    to: addressSchema.nullish(),
    nonce: hexNumber,
    value: hexBigint,
    input: z.string().optional(),
    blockTimestamp: hexNumber.nullish(),
});

const receiptSchema = z.object({
    blockNumber: hexNumber,
    /** Absent before the Byzantium fork. */
    status: hexNumber.default(1),
    gasUsed: hexBigint,
    effectiveGasPrice: hexBigint,
    contractAddress: addressSchema.nullish(),
    logs: z.array(logSchema),
});

interface InBlock {
    transaction: z.infer<typeof transactionSchema>;
    receipt: z.infer<typeof receiptSchema>;
}

/** What the caller knows already. */
interface Known {
    wrappedEth?: string | undefined;
    /** By block. */
    times?: Map<number, number>;
    needsTrace?: (block: number) => boolean;
    /** Called when a needed trace cannot be had, so that ETH from a contract may be missing. */
    onMissingTrace?: () => void;
}

/** Geth gives this error in place of null until its index is built. It does not mean "unknown". */
function isStillIndexing(response: unknown): boolean {
    return (
        response instanceof RpcError &&
        response.message.includes("indexing is in progress")
    );
}

function placeOf(pair: unknown[]): "unknown" | "waiting" | InBlock {
    if (pair.some(isStillIndexing)) return "waiting";
    if (
        pair.some(
            (response) => response instanceof RpcError && response.isPruned,
        )
    )
        return "unknown";
    const transaction = resultOf(transactionSchema.nullable(), pair[0]);
    const receipt = resultOf(receiptSchema.nullable(), pair[1]);
    if (transaction && receipt) return { transaction, receipt };
    return transaction || receipt ? "waiting" : "unknown";
}

/** If one move of ETH is logged, all are, and the value and the traces would count them again. */
function logsItsEth({ receipt }: InBlock): boolean {
    return transfersInLogs(receipt.logs).some(
        ({ asset }) => asset === NATIVE_ASSET,
    );
}

function toMined(
    address: string,
    found: InBlock,
    time: number,
    traces: unknown,
    wrappedEth: string | undefined,
): Mined {
    const { receipt, transaction } = found;
    const { from, hash, input, nonce, to = null, value } = transaction;
    const paid = to ?? receipt.contractAddress;
    const succeeded = receipt.status === 1;
    const wraps = wrapsInLogs(receipt.logs, wrappedEth);
    const traced =
        traces instanceof RpcError
            ? null
            : resultOf(z.array(traceSchema).nullish(), traces);
    const unlogged = [
        ...(paid
            ? [{ asset: NATIVE_ASSET, from, to: paid, amount: String(value) }]
            : []),
        ...(traced?.length ? transfersInTraces(traced) : unwrappedEthOf(wraps)),
    ];
    const transfers = [
        ...(logsItsEth(found) ? [] : unlogged),
        ...transfersInLogs(receipt.logs),
        ...wraps,
    ];
    return {
        hash,
        from,
        to,
        nonce,
        block: receipt.blockNumber,
        time,
        succeeded,
        fee: String(receipt.gasUsed * receipt.effectiveGasPrice),
        transfers: succeeded
            ? transfersInvolving(address, transfers).slice(0, MAX_TRANSFERS)
            : [],
        ...(from === address &&
            input !== undefined && {
                input: {
                    value: String(value),
                    data: input.slice(0, MAX_INPUT_LENGTH),
                },
            }),
        ...(succeeded &&
            receipt.contractAddress && { created: receipt.contractAddress }),
    };
}

/** Adds the times and the traces that the receipts lack. */
async function complete(
    rpc: Rpc,
    address: string,
    places: ReturnType<typeof placeOf>[],
    {
        needsTrace = () => true,
        onMissingTrace,
        times: given,
        wrappedEth,
    }: Known,
): Promise<LookupResult[]> {
    const mined = places.filter((place) => typeof place !== "string");
    const times = new Map(given);
    for (const { receipt, transaction } of mined)
        if (transaction.blockTimestamp)
            times.set(receipt.blockNumber, transaction.blockTimestamp * 1000);
    const undated = [
        ...new Set(mined.map(({ receipt }) => receipt.blockNumber)),
    ].filter((block) => !times.has(block));
    const traced = mined.filter((found) => {
        const { blockNumber, gasUsed, status } = found.receipt;
        return (
            status === 1 &&
            gasUsed !== PLAIN_TRANSFER_GAS &&
            !logsItsEth(found) &&
            needsTrace(blockNumber)
        );
    });
    const responses = await rpc.batch([
        ...undated.map(headerCall),
        ...traced.map(({ transaction }): RpcCall => [
            "trace_transaction",
            transaction.hash,
        ]),
    ]);
    for (const block of undated)
        times.set(block, resultOf(headerSchema, responses.shift()).time);
    if (responses.some((traces) => !Array.isArray(traces))) onMissingTrace?.();
    return places.map((place) =>
        typeof place === "string"
            ? place
            : toMined(
                  address,
                  place,
                  times.get(place.receipt.blockNumber) ?? 0,
                  responses[traced.indexOf(place)],
                  wrappedEth,
              ),
    );
}

/** Stands in for a receipt that is too large to read. Only a success has logs, and the fee is the most that it can have been. */
async function withoutReceipt(
    rpc: Rpc,
    address: string,
    hash: string,
): Promise<InBlock> {
    const { blockNumber, gas, gasPrice, ...transaction } = await rpc.one(
        transactionSchema.extend({
            blockNumber: hexNumber,
            gas: hexBigint,
            gasPrice: hexBigint,
        }),
        "eth_getTransactionByHash",
        hash,
    );
    const block = toQuantity(blockNumber);
    const logs = await rpc
        .all(
            z.array(minedLogSchema),
            transferLogCalls(address, { fromBlock: block, toBlock: block }),
        )
        .catch(unlessTooLarge);
    // A transfer to oneself is in both lists.
    const [sent = [], received = []] = logs ?? [];
    return {
        transaction,
        receipt: {
            blockNumber,
            status: 1,
            gasUsed: gas,
            effectiveGasPrice: gasPrice,
            logs: [
                ...sent,
                ...received.filter(({ topics }) => topics[1] !== topics[2]),
            ].filter(({ transactionHash }) => transactionHash === hash),
        },
    };
}

async function lookUpTogether(
    rpc: Rpc,
    { address, hashes }: LookupQuery,
    known: Known,
): Promise<LookupResult[]> {
    const responses = await rpc.batch(
        hashes.flatMap((hash) => [
            ["eth_getTransactionByHash", hash],
            ["eth_getTransactionReceipt", hash],
        ]),
    );
    const places = hashes.map((_, index) =>
        placeOf(responses.slice(2 * index, 2 * index + 2)),
    );
    return complete(rpc, address, places, known);
}

/** Anyone can put a huge transaction into a wallet's history, so its size must not fail the rest. */
export async function lookUp(
    rpc: Rpc,
    query: LookupQuery,
    known: Known = {},
): Promise<LookupResult[]> {
    const together = await lookUpTogether(rpc, query, known).catch(
        unlessTooLarge,
    );
    if (together) return together;
    const { address, hashes } = query;
    const untraced = {
        ...known,
        needsTrace(block: number): boolean {
            if (known.needsTrace?.(block)) known.onMissingTrace?.();
            return false;
        },
    };
    const results: LookupResult[] = [];
    for (const hash of hashes) {
        const one = { address, hashes: [hash] };
        results.push(
            ...((await lookUpTogether(rpc, one, known).catch(unlessTooLarge)) ??
                (await lookUpTogether(rpc, one, untraced).catch(
                    unlessTooLarge,
                )) ??
                (await complete(
                    rpc,
                    address,
                    [await withoutReceipt(rpc, address, hash)],
                    untraced,
                ))),
        );
    }
    return results;
}
