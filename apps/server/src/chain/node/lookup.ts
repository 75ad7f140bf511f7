import { z } from "zod";

import type { LookupQuery, LookupResult, Mined } from "@ecmw/wire/chain";

import { addressSchema, hashSchema, NATIVE_ASSET } from "@ecmw/wire/chain";

import type { Rpc } from "./rpc.ts";

import { readHeader } from "./blocks.ts";
import { hexBigint, hexNumber, resultOf, RpcError } from "./rpc.ts";
import {
    logSchema,
    traceSchema,
    transfersInLogs,
    transfersInTraces,
    transfersInvolving,
} from "./transfers.ts";

export const transactionSchema = z.object({
    hash: hashSchema,
    from: addressSchema,
    to: addressSchema.nullish(),
    nonce: hexNumber,
    value: hexBigint,
    blockNumber: hexNumber.nullish(),
});

const receiptSchema = z.object({
    blockNumber: hexNumber,
    /** Absent before the Byzantium fork. */
    status: hexNumber.default(1),
    gasUsed: hexBigint,
    effectiveGasPrice: hexBigint,
    logs: z.array(logSchema),
});

/** Geth gives this error in place of null until its index is built. It does not mean "unknown". */
function isStillIndexing(response: unknown): boolean {
    return (
        response instanceof RpcError &&
        response.message.includes("indexing is in progress")
    );
}

async function toMined(
    rpc: Rpc,
    address: string,
    { from, hash, nonce, to = null, value }: z.infer<typeof transactionSchema>,
    receipt: z.infer<typeof receiptSchema>,
): Promise<Mined> {
    const [{ time }, [traces]] = await Promise.all([
        readHeader(rpc, receipt.blockNumber),
        rpc.batch([["trace_transaction", hash]]),
    ]);
    const succeeded = receipt.status === 1;
    const logged = transfersInLogs(receipt.logs);
    const transfers = logged.some(({ asset }) => asset === NATIVE_ASSET)
        ? logged
        : [
              ...(to === null
                  ? []
                  : [{ asset: NATIVE_ASSET, from, to, amount: String(value) }]),
              ...transfersInTraces(
                  traces instanceof RpcError
                      ? []
                      : (resultOf(z.array(traceSchema).nullable(), traces) ??
                            []),
              ),
              ...logged,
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
        transfers: succeeded ? transfersInvolving(address, transfers) : [],
    };
}

export async function lookUp(
    rpc: Rpc,
    { address, hashes }: LookupQuery,
): Promise<LookupResult[]> {
    const responses = await rpc.batch(
        hashes.flatMap((hash) => [
            ["eth_getTransactionByHash", hash],
            ["eth_getTransactionReceipt", hash],
        ]),
    );
    return Promise.all(
        hashes.map(async (_, index) => {
            const pair = responses.slice(2 * index, 2 * index + 2);
            if (pair.some(isStillIndexing)) return "waiting";
            if (
                pair.some(
                    (response) =>
                        response instanceof RpcError && response.isPruned,
                )
            )
                return "unknown";
            const transaction = resultOf(transactionSchema.nullable(), pair[0]);
            const receipt = resultOf(receiptSchema.nullable(), pair[1]);
            if (transaction && receipt)
                return toMined(rpc, address, transaction, receipt);
            return transaction || receipt ? "waiting" : "unknown";
        }),
    );
}
