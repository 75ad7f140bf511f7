import { z } from "zod";

import { bytesOf, countSchema, encode } from "./codec.ts";

/** "proof" is an identity signature plus one by a second, Ed25519 key, such as a community key. */
export type RouteAuth = "identity" | "none" | "proof";

export interface Route<
    Auth extends RouteAuth = RouteAuth,
    Params extends z.ZodType = z.ZodType,
    Body extends z.ZodType = z.ZodType,
    Reply extends z.ZodType = z.ZodType,
> {
    auth: Auth;
    body: Body;
    maxBodyBytes: number;
    method: "DELETE" | "GET" | "POST" | "PUT";
    /** Strings: those named in the path fill it, and the rest go in the query. */
    params: Params;
    path: string;
    /** Counted for each identity on signed routes, and for each network address on unsigned ones. */
    perMinute: number;
    reply: Reply;
}

type Defaulted = "body" | "maxBodyBytes" | "params" | "perMinute" | "reply";

export function defineRoute<
    Auth extends RouteAuth,
    Params extends z.ZodType = z.ZodUndefined,
    Body extends z.ZodType = z.ZodUndefined,
    Reply extends z.ZodType = z.ZodUndefined,
>(
    route: Omit<Route<Auth>, Defaulted> &
        Partial<Pick<Route<Auth, Params, Body, Reply>, Defaulted>>,
): Route<Auth, Params, Body, Reply> {
    const nothing: z.ZodType = z.undefined();
    return {
        body: nothing as Body,
        maxBodyBytes: 64 * 1024,
        params: nothing as Params,
        perMinute: 600,
        reply: nothing as Reply,
        ...route,
    };
}

export const CONTENT_TYPE = "application/msgpack";
export const AUTH_HEADER = "ecmw-auth";
/** On every reply, so that a phone whose clock is wrong can sign with the server's time. */
export const TIME_HEADER = "ecmw-time";
export const REQUEST_LABEL = "request";
export const PROOF_LABEL = "request proof";

/** The origin that the device meant to reach. It is signed, so one server cannot pass a signature on to another. */
export const originSchema = z.string().max(300);

export const requestAuthSchema = z.object({
    format: z.literal(1),
    origin: originSchema,
    chatKey: bytesOf(65),
    time: countSchema,
    nonce: bytesOf(16),
    signature: bytesOf(64),
    proof: z.object({ key: bytesOf(32), signature: bytesOf(64) }).optional(),
});
export type RequestAuth = z.infer<typeof requestAuthSchema>;

export interface SignedRequestParts {
    bodyHash: Uint8Array;
    chatKey: Uint8Array;
    method: string;
    nonce: Uint8Array;
    origin: string;
    proofKey: Uint8Array | undefined;
    time: number;
    /** Path and query. */
    url: string;
}

/** What both the identity key and the proof key sign. */
export function requestTranscript(parts: SignedRequestParts): Uint8Array {
    return encode([
        parts.origin,
        parts.method,
        parts.url,
        parts.bodyHash,
        parts.time,
        parts.nonce,
        parts.chatKey,
        parts.proofKey ?? null,
    ]);
}
