import { z } from "zod";

import type { Clock } from "@ecmw/wire";

const TIMEOUT_MS = 10_000;
/** Geth takes 1,000 calls and 25 MB in a batch; other nodes stop at 100 calls. */
const BATCH_SIZE = 100;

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

    /** A timeout (geth's -32002), a rate limit or an internal error. The call itself may be valid. */
    get isNodeFailure(): boolean {
        return [-32002, -32005, -32603].includes(this.code);
    }

    /** The node no longer keeps those blocks. */
    get isPruned(): boolean {
        return this.code === 4444;
    }
}

/** The node could not be reached, or its response was malformed. It carries no detail, since that may hold an address. */
export class NodeUnavailable extends Error {}

export class NodeTooSlow extends NodeUnavailable {}

export function resultOf<T>(schema: z.ZodType<T>, response: unknown): T {
    if (response instanceof RpcError) throw response;
    const parsed = schema.safeParse(response);
    if (!parsed.success)
        throw new NodeUnavailable("The node's answer has an unexpected shape.");
    return parsed.data;
}

export class Rpc {
    readonly clock: Clock;
    readonly #timeoutMs: number;
    readonly #url: string;

    constructor(url: string, clock: Clock, timeoutMs: number = TIMEOUT_MS) {
        this.clock = clock;
        this.#timeoutMs = timeoutMs;
        this.#url = url;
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
        const timeout = new AbortController();
        const { signal } = timeout;
        const cancel = this.clock.after(this.#timeoutMs, () => timeout.abort());
        const body = await fetch(this.#url, {
            method: "POST",
            headers: { "content-type": "application/json" },
            body: JSON.stringify(
                calls.map(([method, ...params], id) => ({
                    jsonrpc: "2.0",
                    id,
                    method,
                    params,
                })),
            ),
            signal,
        })
            .then((response) => response.json())
            .catch(() => {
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
