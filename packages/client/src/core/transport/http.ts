import type { z } from "zod";

import { base64 } from "@scure/base";
import { EventEmitter } from "eventemitter3";

import { type KeyPair, sign, signAsIdentity } from "@ecmw/crypto";
import {
    APP_TOO_OLD,
    AUTH_HEADER,
    encode,
    PROOF_LABEL,
    PROTOCOL_FIELD,
    PROTOCOL_VERSION,
    Refusal,
    refusalSchema,
    REQUEST_LABEL,
    type RequestAuth,
    requestTranscript,
    type Route,
    SECOND,
    tryDecode,
} from "@ecmw/wire";

import type { LinkReply, TransportPlatform } from "../platform.ts";

import { LockedError, OfflineError } from "../errors.ts";
import { backoff } from "../tasks/index.ts";

/** What a proxy answers when the server behind it is slow or restarting. */
const GATEWAY_STATUSES = [502, 503, 504];

type Argument<Name extends string, Schema extends z.ZodType> =
    undefined extends z.input<Schema>
        ? Partial<Record<Name, z.input<Schema>>>
        : Record<Name, z.input<Schema>>;

export type CallOptions<Called extends Route> = Argument<
    "body",
    Called["body"]
> &
    Argument<"params", Called["params"]> &
    (Called["auth"] extends "proof"
        ? { proof: KeyPair }
        : { proof?: undefined }) & {
        /** A slow request is sent again. Pass 1 for a route that is not safe to repeat. */
        attempts?: number;
        timeoutMs?: number;
    };

function pathOf(
    route: Route,
    params: Record<string, string | undefined>,
): string {
    let path = route.path;
    const query: string[] = [];
    for (const [name, value] of Object.entries(params)) {
        if (value === undefined) continue;
        if (route.path.split("/").includes(`:${name}`))
            path = path.replace(`:${name}`, encodeURIComponent(value));
        else query.push(`${name}=${encodeURIComponent(value)}`);
    }
    return query.length > 0 ? `${path}?${query.join("&")}` : path;
}

/** Calls the server's routes. It rejects with a `Refusal` that carries the server's reason, or an `OfflineError`. */
export class Http extends EventEmitter<{ tooOld: [] }> {
    #identity: KeyPair | null;
    readonly #origin: string;
    readonly #platform: TransportPlatform;
    #serverAheadBy = 0;
    readonly #serverUrl: string;

    constructor(
        platform: TransportPlatform,
        serverUrl: string,
        identity: KeyPair | null,
    ) {
        super();
        this.#identity = identity;
        this.#origin = new URL(serverUrl).origin;
        this.#platform = platform;
        this.#serverUrl = serverUrl;
    }

    async call<Called extends Route>(
        route: Called,
        options: CallOptions<Called>,
    ): Promise<z.output<Called["reply"]>> {
        const { attempts = 3, proof, timeoutMs = 10 * SECOND } = options;
        const { clock, link, primitives } = this.#platform;
        const path = pathOf(route, options.params ?? {});
        const body =
            options.body === undefined ? undefined : encode(options.body);
        let clockCorrected = false;
        for (let failures = 0; ;) {
            const headers: Record<string, string> =
                route.auth === "none"
                    ? {}
                    : {
                          [AUTH_HEADER]: this.#sign(
                              route.method,
                              path,
                              body,
                              proof,
                          ),
                      };
            const sentAt = clock.now();
            const reply = await link.request({
                body,
                headers: {
                    ...headers,
                    [PROTOCOL_FIELD]: String(PROTOCOL_VERSION),
                },
                method: route.method,
                timeoutMs,
                url: this.#serverUrl + path,
            });
            const serverTime = typeof reply === "string" ? 0 : reply.serverTime;
            if (serverTime > 0) this.#correctClock(serverTime, sentAt);
            const outcome =
                typeof reply === "string" ? reply : this.#read(route, reply);
            if (outcome === "unreachable") {
                // Retry once without a pause, since a kept-alive connection may have died unnoticed.
                if (++failures >= Math.min(2, attempts))
                    throw new OfflineError(link.hasNetwork());
            } else if (outcome === "slow") {
                if (++failures >= attempts)
                    throw new OfflineError(link.hasNetwork());
                await clock.sleep(backoff(primitives, failures, 5 * SECOND));
            } else if (!(outcome instanceof Refusal)) {
                return outcome.value as z.output<Called["reply"]>;
            } else if (outcome.code === APP_TOO_OLD.code) {
                this.emit("tooOld");
                throw new OfflineError(true, true);
            } else if (outcome.code === "stale_time" && !clockCorrected) {
                clockCorrected = true;
                if (serverTime > 0)
                    this.#serverAheadBy = serverTime - clock.now();
            } else {
                throw outcome;
            }
        }
    }

    forgetIdentity(): void {
        this.#identity = null;
    }

    /** The time in a fresh reply, which owes nothing to this phone's clock. Null if there is no reply. */
    async readServerTime(): Promise<null | number> {
        const reply = await this.#platform.link.request({
            body: undefined,
            headers: {},
            method: "GET",
            timeoutMs: 10 * SECOND,
            url: `${this.#serverUrl}/health`,
        });
        return typeof reply !== "string" && reply.serverTime > 0
            ? reply.serverTime
            : null;
    }

    /** The server's clock as of its last reply, for deadlines that a phone's wrong clock must not move. */
    serverNow(): number {
        return Math.round(this.#platform.clock.now() + this.#serverAheadBy);
    }

    /** The server wrote its time between our sending and our reading, which may be days apart if the app slept. */
    #correctClock(serverTime: number, sentAt: number): void {
        this.#serverAheadBy = Math.max(
            serverTime - this.#platform.clock.now(),
            Math.min(this.#serverAheadBy, serverTime - sentAt),
        );
    }

    #read(
        route: Route,
        { body, status }: LinkReply,
    ): "slow" | Refusal | { value: unknown } {
        if (status === 200) {
            const parsed = tryDecode(
                route.reply.transform((value) => ({ value })),
                body,
            );
            if (parsed) return parsed;
        }
        const refusal = tryDecode(refusalSchema, body);
        if (refusal) return new Refusal(status, refusal.code, refusal.message);
        if (GATEWAY_STATUSES.includes(status)) return "slow";
        return new Refusal(
            502,
            "bad_reply",
            "The server's answer could not be read. Check the server's address and your network.",
        );
    }

    #sign(
        method: string,
        url: string,
        body: Uint8Array | undefined,
        proof: KeyPair | undefined,
    ): string {
        if (!this.#identity) throw new LockedError();
        const { primitives } = this.#platform;
        const fresh = {
            origin: this.#origin,
            chatKey: this.#identity.publicKey,
            time: this.serverNow(),
            nonce: primitives.randomBytes(16),
        };
        const transcript = requestTranscript({
            ...fresh,
            bodyHash: primitives.sha256(body ?? new Uint8Array()),
            method,
            proofKey: proof?.publicKey,
            url,
        });
        const auth: RequestAuth = {
            format: 1,
            ...fresh,
            signature: signAsIdentity(
                primitives,
                this.#identity.secret,
                REQUEST_LABEL,
                transcript,
            ),
            ...(proof && {
                proof: {
                    key: proof.publicKey,
                    signature: sign(
                        primitives,
                        proof.secret,
                        PROOF_LABEL,
                        transcript,
                    ),
                },
            }),
        };
        return base64.encode(encode(auth));
    }
}
