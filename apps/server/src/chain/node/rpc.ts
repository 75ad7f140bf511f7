import { toQuantity } from "ethers";
import { z } from "zod";

import type { Clock } from "@ecmw/wire";

import { FairQueue } from "../../http/fairQueue.ts";

const TIMEOUT_MS = 10_000;
/** Geth takes 1,000 calls and 25 MB in a batch; other nodes stop at 100 calls. */
const BATCH_SIZE = 100;
/** Room for a full block. Parsing holds up every chat, and this much takes under a tenth of a second. */
const MAX_REPLY_BYTES = 8 * 1024 * 1024;
/** Enough to deploy the largest contract after the fork. Geth and Nethermind would allow four times as much. */
const MAX_CALL_GAS = 50_000_000;
const MAX_OPEN_REQUESTS = 4;
const MAX_WAITING_REQUESTS = 500;

const responseSchema = z.object({
    id: z.int(),
    result: z.unknown().optional(),
    error: z
        .object({
            code: z.int(),
            message: z.string(),
            data: z.unknown().optional(),
        })
        .nullish(),
});

export const hexBigint = z
    .string()
    .regex(/^0x[0-9a-f]+$/i)
    .transform(BigInt);
export const hexNumber = hexBigint.transform(Number);

export type RpcCall = [method: string, ...params: unknown[]];

/** An error response from the node. */
export class RpcError extends Error {
    readonly code: number;
    readonly data: string | undefined;

    constructor({
        code,
        data,
        message,
    }: {
        code: number;
        message: string;
        data?: unknown;
    }) {
        super(message);
        this.code = code;
        this.data = typeof data === "string" ? data : undefined;
    }

    /** -32601 is JSON-RPC's "method not found" and -32004 is EIP-1474's "method not supported". */
    get isUnsupported(): boolean {
        return this.code === -32601 || this.code === -32004;
    }

    /** A timeout (geth's -32002, Nethermind's -32016 and -32017), a rate limit or an internal error. The call itself may be valid. */
    get isNodeFailure(): boolean {
        return [-32002, -32005, -32016, -32017, -32603].includes(this.code);
    }

    /** The node no longer keeps those blocks. */
    get isPruned(): boolean {
        return this.code === 4444;
    }
}

/** The node could not be reached, or its response was malformed. It carries no detail, since that may hold an address. */
export class NodeUnavailable extends Error {}

export class NodeTooSlow extends NodeUnavailable {}

export class ReplyTooLarge extends NodeUnavailable {}

/** Geth and Erigon answer 403 to a host name that they were not told of. */
export class NodeForbids extends NodeUnavailable {}

export function unlessTooLarge(error: unknown): null {
    if (error instanceof ReplyTooLarge) return null;
    throw error;
}

export function resultOf<T>(schema: z.ZodType<T>, response: unknown): T {
    if (response instanceof RpcError) throw response;
    const parsed = schema.safeParse(response);
    if (!parsed.success)
        throw new NodeUnavailable("The node's answer has an unexpected shape.");
    return parsed.data;
}

/** A way to the node with a queue of its own, so that one kind of work cannot hold up another. */
export interface Lane {
    clock: Clock;
    maxReplyBytes: number;
    queue: FairQueue;
    timeoutMs: number;
    url: string;
}

export function createLane(
    url: string,
    clock: Clock,
    {
        maxReplyBytes = MAX_REPLY_BYTES,
        timeoutMs = TIMEOUT_MS,
    }: { maxReplyBytes?: number; timeoutMs?: number | undefined } = {},
): Lane {
    return {
        clock,
        maxReplyBytes,
        queue: new FairQueue(MAX_OPEN_REQUESTS),
        timeoutMs,
        url,
    };
}

function withBoundedGas(call: RpcCall): RpcCall {
    const [method, transaction, ...rest] = call;
    if (method !== "eth_call" && method !== "eth_estimateGas") return call;
    const fields = z
        .record(z.string(), z.unknown())
        .safeParse(transaction).data;
    if (!fields) return call;
    // Go reads "Gas" as "gas", and other nodes read "gasLimit" so.
    const others = Object.entries(fields).filter(
        ([name]) => !/^gas(_?limit)?$/iu.test(name),
    );
    const gas = Math.min(
        hexNumber.safeParse(fields["gas"]).data || Infinity,
        MAX_CALL_GAS,
    );
    return [
        method,
        { ...Object.fromEntries(others), gas: toQuantity(gas) },
        ...rest,
    ];
}

/** Stops reading at `maxBytes`, which closes the connection. */
async function readJson(
    { body, status }: Response,
    maxBytes: number,
): Promise<unknown> {
    const chunks: Uint8Array[] = [];
    let bytes = 0;
    for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
        bytes += chunk.length;
        if (bytes > maxBytes)
            throw new ReplyTooLarge("The node's answer is too large.");
        chunks.push(chunk);
    }
    if (status === 403) throw new NodeForbids("The node refuses this server.");
    return JSON.parse(Buffer.concat(chunks).toString());
}

export class Rpc {
    readonly clock: Clock;
    readonly #lane: Lane;

    constructor(lane: Lane) {
        this.clock = lane.clock;
        this.#lane = lane;
    }

    async one<T>(schema: z.ZodType<T>, ...call: RpcCall): Promise<T> {
        const [response] = await this.batch([call]);
        return resultOf(schema, response);
    }

    async all<T>(schema: z.ZodType<T>, calls: RpcCall[]): Promise<T[]> {
        return (await this.batch(calls)).map((response) =>
            resultOf(schema, response),
        );
    }

    /** For each call, its result or an `RpcError`. */
    async batch(calls: RpcCall[]): Promise<unknown[]> {
        const responses: unknown[] = [];
        for (let start = 0; start < calls.length; start += BATCH_SIZE) {
            responses.push(
                ...(await this.#post(calls.slice(start, start + BATCH_SIZE))),
            );
        }
        return responses;
    }

    async #post(calls: RpcCall[]): Promise<unknown[]> {
        const { maxReplyBytes, queue, timeoutMs, url } = this.#lane;
        if (queue.waiting >= MAX_WAITING_REQUESTS)
            throw new NodeUnavailable("Too many calls wait for the node.");
        // The wait in the queue counts, so that nobody's call is made after they have given up.
        const timeout = new AbortController();
        const { signal } = timeout;
        const cancel = this.clock.after(timeoutMs, () => timeout.abort());
        const body = await queue
            .run(async () => {
                const response = await fetch(url, {
                    method: "POST",
                    headers: { "content-type": "application/json" },
                    body: JSON.stringify(
                        calls
                            .map(withBoundedGas)
                            .map(([method, ...params], id) => ({
                                jsonrpc: "2.0",
                                id,
                                method,
                                params,
                            })),
                    ),
                    signal,
                });
                return readJson(response, maxReplyBytes);
            })
            .catch((error: unknown) => {
                if (error instanceof NodeUnavailable) throw error;
                throw signal.aborted
                    ? new NodeTooSlow("The node took too long.")
                    : new NodeUnavailable("The node did not answer.");
            })
            .finally(cancel);
        // A batch may be answered in any order.
        const byId = new Map(
            resultOf(z.array(responseSchema), body).map((response) => [
                response.id,
                response,
            ]),
        );
        return calls.map((_, id) => {
            const response = byId.get(id);
            if (!response)
                throw new NodeUnavailable("The node left a call unanswered.");
            return response.error
                ? new RpcError(response.error)
                : response.result;
        });
    }
}
