import { accountHash, toHex, verify, verifyIdentity } from "@ecmw/crypto";
import {
    MINUTE,
    PROOF_LABEL,
    Refusal,
    REQUEST_LABEL,
    requestAuthSchema,
    requestTranscript,
    SECOND,
    tryDecode,
} from "@ecmw/wire";

import type { Nonces } from "./nonces.ts";
import type { IsOwnOrigin } from "./ownOrigins.ts";

import { primitives } from "../primitives.ts";

const FRESH_FOR = 2 * MINUTE;
/** Small, since a request dated ahead could be replayed across a restart. Clients take up the server's time. */
const AHEAD_BY_AT_MOST = 5 * SECOND;

export interface Caller {
    /** The hash of the chat key. */
    account: Uint8Array;
    chatKey: Uint8Array;
}

export interface SignedRequest {
    body: Uint8Array;
    header: string;
    method: string;
    url: string;
}

/** Checks request signatures, and accepts each one once. */
export class Authenticator {
    readonly #isOwn: IsOwnOrigin;
    readonly #now: () => number;
    readonly #nonces: Nonces;

    constructor(nonces: Nonces, now: () => number, isOwn: IsOwnOrigin) {
        this.#isOwn = isOwn;
        this.#now = now;
        this.#nonces = nonces;
    }

    async check({
        body,
        header,
        method,
        url,
    }: SignedRequest): Promise<Caller & { proofKey: Uint8Array | undefined }> {
        const auth = tryDecode(
            requestAuthSchema,
            Buffer.from(header, "base64"),
        );
        if (!auth)
            throw new Refusal(401, "unsigned", "This request must be signed.");
        const { chatKey, nonce, origin, proof, signature, time } = auth;
        if (!this.#isOwn(origin))
            throw new Refusal(
                401,
                "wrong_server",
                "The server does not know this address as its own. Check the address, or ask its operator to add it to PUBLIC_URL.",
            );
        const now = this.#now();
        if (
            time < Math.max(now - FRESH_FOR, this.#nonces.knownSince) ||
            time > now + AHEAD_BY_AT_MOST
        ) {
            throw new Refusal(401, "stale_time", "This request is too old.");
        }
        const transcript = requestTranscript({
            bodyHash: primitives.sha256(body),
            chatKey,
            method,
            nonce,
            origin,
            proofKey: proof?.key,
            time,
            url,
        });
        const genuine =
            verifyIdentity(
                primitives,
                chatKey,
                REQUEST_LABEL,
                transcript,
                signature,
            ) &&
            (!proof ||
                verify(
                    primitives,
                    proof.key,
                    PROOF_LABEL,
                    transcript,
                    proof.signature,
                ));
        if (!genuine)
            throw new Refusal(
                401,
                "bad_signature",
                "The request's signature is wrong.",
            );
        if (!(await this.#nonces.spend(toHex(nonce), now + FRESH_FOR + MINUTE)))
            throw new Refusal(
                401,
                "replayed",
                "This request was already made.",
            );
        return {
            account: accountHash(primitives, chatKey),
            chatKey,
            proofKey: proof?.key,
        };
    }
}
