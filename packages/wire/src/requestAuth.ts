import { z } from "zod";

import type { RouteParams } from "./route.ts";

import { bytesOf, countSchema, encode } from "./codec.ts";

/** The origin that the device meant to reach. It is signed, so one server cannot pass a signature on to another. */
export const originSchema = z.string().max(300);

export const signerSchema = z.object({
    origin: originSchema,
    /** A chat key, or a member key. */
    key: z.union([bytesOf(65), bytesOf(32)]),
    signature: bytesOf(64),
});
export type Signer = z.infer<typeof signerSchema>;

export const CALL_LABEL = "call";

/** What is signed for a call on a socket. `challenge` makes it worthless on any other. */
export function callTranscript(parts: {
    bodyHash: Uint8Array;
    challenge: Uint8Array;
    id: number;
    params: RouteParams;
    route: string;
}): Uint8Array {
    return encode([
        parts.challenge,
        parts.id,
        parts.route,
        parts.params,
        parts.bodyHash,
    ]);
}

export const AUTH_HEADER = "ecmw-auth";
export const REQUEST_LABEL = "request";

/** HTTP has no challenge, so a time and a nonce take its place. */
export const requestAuthSchema = signerSchema.extend({
    time: countSchema,
    nonce: bytesOf(16),
});
export type RequestAuth = z.infer<typeof requestAuthSchema>;

/** What is signed for a request over HTTP. `url` is the path and query. */
export function requestTranscript(
    parts: Pick<RequestAuth, "nonce" | "origin" | "time"> & {
        bodyHash: Uint8Array;
        method: string;
        url: string;
    },
): Uint8Array {
    return encode([
        parts.origin,
        parts.method,
        parts.url,
        parts.bodyHash,
        parts.time,
        parts.nonce,
    ]);
}
