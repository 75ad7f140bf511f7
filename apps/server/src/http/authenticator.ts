import { toHex } from "@ecmw/crypto";
import {
    MINUTE,
    Refusal,
    REQUEST_LABEL,
    requestAuthSchema,
    requestTranscript,
    type RouteAuth,
    SECOND,
    tryDecode,
} from "@ecmw/wire";

import type { Nonces } from "./nonces.ts";
import type { IsOwnOrigin } from "./ownOrigins.ts";

import { primitives } from "../primitives.ts";
import {
    type Callers,
    replayed,
    unsigned,
    verifySigner,
    wrongServer,
} from "./signatures.ts";

const FRESH_FOR = 2 * MINUTE;
/** Small, since a request dated ahead could be replayed across a restart. Every reply gives the server's time. */
const AHEAD_BY_AT_MOST = 5 * SECOND;

export interface SignedRequest {
    body: Uint8Array;
    header: string;
    method: string;
    url: string;
}

/** Checks the signatures of requests over HTTP, and accepts each one once. */
export class Authenticator {
    readonly #isOwn: IsOwnOrigin;
    readonly #now: () => number;
    readonly #nonces: Nonces;

    constructor(nonces: Nonces, now: () => number, isOwn: IsOwnOrigin) {
        this.#isOwn = isOwn;
        this.#now = now;
        this.#nonces = nonces;
    }

    async check(
        auth: Exclude<RouteAuth, "none">,
        { body, header, method, url }: SignedRequest,
    ): Promise<Callers[RouteAuth]> {
        const signer = tryDecode(
            requestAuthSchema,
            Buffer.from(header, "base64"),
        );
        if (!signer) throw unsigned();
        const { nonce, origin, time } = signer;
        if (!this.#isOwn(origin)) throw wrongServer();
        const now = this.#now();
        if (
            time < Math.max(now - FRESH_FOR, this.#nonces.knownSince) ||
            time > now + AHEAD_BY_AT_MOST
        ) {
            throw new Refusal(401, "stale_time", "This request is too old.");
        }
        const bodyHash = primitives.sha256(body);
        const caller = verifySigner(
            auth,
            signer,
            REQUEST_LABEL,
            requestTranscript({ bodyHash, method, nonce, origin, time, url }),
        );
        if (!(await this.#nonces.spend(toHex(nonce), now + FRESH_FOR + MINUTE)))
            throw replayed();
        return caller;
    }
}
