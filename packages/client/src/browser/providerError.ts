import type { z } from "zod";

import { Refusal } from "@ecmw/wire";

import { isTransient } from "../core/tasks/index.ts";

/** From EIP-1193, EIP-1474 and EIP-3326. */
const CODES = {
    rejected: 4001,
    unauthorized: 4100,
    unsupported: 4200,
    disconnected: 4900,
    unknownChain: 4902,
    alreadyPending: -32002,
    transactionRejected: -32003,
    limitExceeded: -32005,
    invalidRequest: -32600,
    invalidParams: -32602,
    internal: -32603,
} as const;

/** The only kind of error whose message reaches a site. */
export class ProviderError extends Error {
    readonly code: number;
    readonly data: unknown;

    /** A number is the node's own code, passed on. */
    constructor(
        code: keyof typeof CODES | number,
        message: string,
        data?: unknown,
    ) {
        super(message);
        this.code = typeof code === "number" ? code : CODES[code];
        this.data = data;
    }
}

/** Hides other errors' messages, which could name the user's server or files. */
export function toProviderError(error: unknown): ProviderError {
    if (error instanceof ProviderError) return error;
    if (error instanceof Refusal && error.status === 429)
        return new ProviderError("limitExceeded", "Too many requests.");
    return isTransient(error)
        ? new ProviderError(
              "disconnected",
              "The wallet cannot reach the network.",
          )
        : new ProviderError("internal", "Internal error.");
}

export function invalidParams(message: string): ProviderError {
    return new ProviderError("invalidParams", message);
}

export function parseParams<Value>(
    schema: z.ZodType<Value>,
    params: unknown,
): Value {
    const parsed = schema.safeParse(params);
    if (parsed.success) return parsed.data;
    const [issue] = parsed.error.issues;
    throw invalidParams(
        `${["params", ...(issue?.path ?? [])].join(".")}: ${issue?.message ?? "invalid"}`,
    );
}
