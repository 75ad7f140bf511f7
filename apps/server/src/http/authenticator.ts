import { accountHash, toHex, verify, verifyIdentity } from "@ecmw/crypto";
import {
    MINUTE,
    PROOF_LABEL,
    Refusal,
    REQUEST_LABEL,
    requestAuthSchema,
    requestTranscript,
    tryDecode,
} from "@ecmw/wire";

import { primitives } from "../primitives.ts";

const FRESH_FOR = 2 * MINUTE;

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
    readonly #now: () => number;
    /** Nonce to the time when it may be forgotten, oldest first. */
    readonly #seen = new Map<string, number>();
    readonly #startedAt: number;

    constructor(now: () => number) {
        this.#now = now;
        this.#startedAt = now();
    }

    check({
        body,
        header,
        method,
        url,
    }: SignedRequest): Caller & { proofKey: Uint8Array | undefined } {
        const auth = tryDecode(
            requestAuthSchema,
            Buffer.from(header, "base64"),
        );
        if (!auth)
            throw new Refusal(401, "unsigned", "This request must be signed.");
        const { chatKey, nonce, proof, signature, time } = auth;
        const now = this.#now();
        // Nonces from before a restart are forgotten, so nothing signed then is accepted.
        if (Math.abs(now - time) > FRESH_FOR || time < this.#startedAt) {
            throw new Refusal(401, "stale_time", "This request is too old.");
        }
        const transcript = requestTranscript({
            bodyHash: primitives.sha256(body),
            chatKey,
            method,
            nonce,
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
        this.#spend(toHex(nonce), now);
        return {
            account: accountHash(primitives, chatKey),
            chatKey,
            proofKey: proof?.key,
        };
    }

    #spend(nonce: string, now: number): void {
        for (const [old, until] of this.#seen) {
            if (until >= now) break;
            this.#seen.delete(old);
        }
        if (this.#seen.has(nonce))
            throw new Refusal(
                401,
                "replayed",
                "This request was already made.",
            );
        this.#seen.set(nonce, now + 2 * FRESH_FOR);
    }
}
