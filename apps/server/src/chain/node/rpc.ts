import { z } from "zod";

import type { Clock } from "@ecmw/wire";

const TIMEOUT_MS = 10_000;
/** Geth takes 1,000 calls and 25 MB in a batch; other nodes stop at 100 calls. */
const BATCH_SIZE = 100;

const answerSchema = z.object({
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

/** The node answered, and its answer was an error. */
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

    /** A timeout (geth's -32002), a rate limit or an internal error. It says nothing about what was asked. */
    get isNodeTrouble(): boolean {
        return [-32002, -32005, -32603].includes(this.code);
    }

    /** The node no longer keeps those blocks. */
    get isPruned(): boolean {
        return this.code === 4444;
    }
}

/** The node could not be reached or made no sense. It carries no detail, since that may hold an address. */
export class NodeUnavailable extends Error {}

export class NodeTooSlow extends NodeUnavailable {}

export function resultOf<T>(schema: z.ZodType<T>, answer: unknown): T {
    if (answer instanceof RpcError) throw answer;
    const parsed = schema.safeParse(answer);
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
        const [answer] = await this.batch([call]);
        return resultOf(schema, answer);
    }

    async all<T>(schema: z.ZodType<T>, calls: RpcCall[]): Promise<T[]> {
        return (await this.batch(calls)).map((answer) =>
            resultOf(schema, answer),
        );
    }

    /** For each call, its result or an `RpcError`. */
    async batch(calls: RpcCall[]): Promise<unknown[]> {
        const answers: unknown[] = [];
        for (let start = 0; start < calls.length; start += BATCH_SIZE) {
            answers.push(
                ...(await this.#post(calls.slice(start, start + BATCH_SIZE))),
            );
        }
        return answers;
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
            resultOf(z.array(answerSchema), body).map((answer) => [
                answer.id,
                answer,
            ]),
        );
        return calls.map((_, id) => {
            const answer = byId.get(id);
            if (!answer)
                throw new NodeUnavailable("The node left a call unanswered.");
            return answer.error ? new RpcError(answer.error) : answer.result;
        });
    }
}
