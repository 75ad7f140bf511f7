import { toQuantity } from "ethers";
import { z } from "zod";

import type { ReadQuery, ReadReply } from "@ecmw/wire/chain";

import { hexNumber, type Rpc, RpcError, unlessTooLarge } from "./rpc.ts";

export const MAX_READ_BYTES = 2 * 1024 * 1024;
const MAX_LOG_BLOCKS = 10_000;
/** The specification lets a node return fewer blocks than asked for. */
const MAX_FEE_BLOCKS = 128;
const INVALID_PARAMS = -32602;
/** EIP-1474's code, on which libraries split a query. */
const LIMIT_EXCEEDED = -32005;

const blockSchema = z
    .union([
        hexNumber,
        z.literal("earliest").transform(() => 0),
        z.enum(["finalized", "latest", "pending", "safe"]),
    ])
    .nullish();

/** Other fields are dropped, since a node may read a range from "FromBlock" too. */
const logFilterSchema = z.object({
    address: z.unknown().optional(),
    topics: z.unknown().optional(),
    blockHash: z.string().nullish(),
    fromBlock: blockSchema,
    toBlock: blockSchema,
});

async function boundedLogFilter(rpc: Rpc, given: unknown): Promise<object> {
    const filter = logFilterSchema.safeParse(given).data;
    if (!filter)
        throw new RpcError({
            code: INVALID_PARAMS,
            message: "The log filter is not valid.",
        });
    const { blockHash, fromBlock, toBlock, ...matching } = filter;
    if (blockHash) return { ...matching, blockHash };
    const needsHead =
        typeof fromBlock !== "number" || typeof toBlock !== "number";
    const head = needsHead ? await rpc.one(hexNumber, "eth_blockNumber") : 0;
    const numberOf = (block: typeof fromBlock): number =>
        typeof block === "number" ? block : head;
    if (numberOf(toBlock) - numberOf(fromBlock) >= MAX_LOG_BLOCKS)
        throw new RpcError({
            code: LIMIT_EXCEEDED,
            message: `The query exceeds the max block range of ${MAX_LOG_BLOCKS}.`,
        });
    const tagOf = (block: typeof fromBlock): string =>
        typeof block === "number"
            ? toQuantity(BigInt(block))
            : (block ?? "latest");
    return {
        ...matching,
        fromBlock: tagOf(fromBlock),
        toBlock: tagOf(toBlock),
    };
}

async function boundedParams(
    rpc: Rpc,
    { method, params }: ReadQuery,
): Promise<unknown[]> {
    const [first, ...rest] = params;
    if (method === "eth_getLogs") return [await boundedLogFilter(rpc, first)];
    if (method === "eth_feeHistory" && !(Number(first) <= MAX_FEE_BLOCKS))
        return [toQuantity(MAX_FEE_BLOCKS), ...rest];
    return params;
}

/** A site's own JSON-RPC call. What is out of bounds gets the error that a public node would give. */
export async function passThrough(
    rpc: Rpc,
    query: ReadQuery,
): Promise<ReadReply> {
    try {
        const params = await boundedParams(rpc, query);
        const reply = await rpc
            // It came from JSON.parse, and checking every value again would take ten times as long.
            .one(
                z.custom<z.core.util.JSONType>((value) => value !== undefined),
                query.method,
                ...params,
            )
            .then((result) => ({ result }), unlessTooLarge);
        return (
            reply ?? {
                error: {
                    code: LIMIT_EXCEEDED,
                    message:
                        "The response is too large. Ask for less at a time.",
                },
            }
        );
    } catch (error) {
        if (!(error instanceof RpcError)) throw error;
        const { code, data, message } = error;
        return {
            error: { code, message, ...(data !== undefined && { data }) },
        };
    }
}
