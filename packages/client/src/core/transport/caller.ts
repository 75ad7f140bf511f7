import type { z } from "zod";

import { EventEmitter } from "eventemitter3";

import type { KeyPair } from "@ecmw/crypto";

import {
    APP_TOO_OLD,
    type Carrier,
    encode,
    Refusal,
    refusalSchema,
    type Route,
    routeName,
    type RouteParams,
    SECOND,
    tryDecode,
} from "@ecmw/wire";

import type { LinkReply, TransportPlatform } from "../platform.ts";

import { OfflineError } from "../errors.ts";
import { backoff } from "../tasks/index.ts";
import { ServerClock } from "./serverClock.ts";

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
    (Called["auth"] extends "member"
        ? { member: KeyPair }
        : { member?: undefined }) & {
        /** A slow request is sent again. Pass 1 for a route that is not safe to repeat. */
        attempts?: number;
        timeoutMs?: number;
    };

/** One attempt at a call. */
export interface RouteRequest {
    body: Uint8Array<ArrayBuffer> | undefined;
    member: KeyPair | undefined;
    params: RouteParams;
    route: Route;
    timeoutMs: number;
}

export type RouteOutcome = "slow" | "unreachable" | LinkReply;

/** One server. Its callers share a clock if they are given the same one. */
export interface ServerAddress {
    clock?: ServerClock;
    url: string;
}

function read(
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

/** Calls the routes of one carrier, and never another's. It rejects with the server's `Refusal`, or an `OfflineError`. */
export abstract class Caller<
    By extends Carrier,
    Events extends object = object,
> extends EventEmitter<Events> {
    protected readonly platform: TransportPlatform;
    protected readonly serverUrl: string;
    readonly #serverClock: ServerClock;

    constructor(platform: TransportPlatform, { clock, url }: ServerAddress) {
        super();
        this.platform = platform;
        this.serverUrl = url;
        this.#serverClock = clock ?? new ServerClock(platform.clock);
    }

    async call<Called extends Route<By>>(
        route: Called,
        options: CallOptions<Called>,
    ): Promise<z.output<Called["reply"]>> {
        if (!this.carries(route.carrier))
            throw new Error(
                `${routeName(route)} may go only by its own carrier.`,
            );
        const { attempts = 3, member, timeoutMs = 10 * SECOND } = options;
        const { clock, primitives } = this.platform;
        const request: RouteRequest = {
            body: options.body === undefined ? undefined : encode(options.body),
            member,
            params: Object.fromEntries(
                Object.entries(options.params ?? {}).filter(
                    ([, value]) => value !== undefined,
                ),
            ) as RouteParams,
            route,
            timeoutMs,
        };
        for (let failures = 0; ;) {
            const sentAt = clock.now();
            const reply = await this.exchange(request);
            if (typeof reply !== "string" && reply.serverTime > 0)
                this.#serverClock.learn(reply.serverTime, sentAt);
            const outcome =
                typeof reply === "string" ? reply : read(route, reply);
            if (outcome === "unreachable") {
                // Retry once without a pause, since an open connection may have died unnoticed.
                if (++failures >= Math.min(2, attempts)) throw this.outage();
            } else if (outcome === "slow") {
                if (++failures >= attempts) throw this.outage();
                await clock.sleep(backoff(primitives, failures, 5 * SECOND));
            } else if (!(outcome instanceof Refusal)) {
                return outcome.value as z.output<Called["reply"]>;
            } else {
                throw outcome.code === APP_TOO_OLD.code
                    ? new OfflineError(true, true)
                    : outcome;
            }
        }
    }

    /** The error for a question that cannot be answered now. */
    outage(): OfflineError {
        return new OfflineError(this.platform.link.hasNetwork());
    }

    serverNow(): number {
        return this.#serverClock.now();
    }

    protected abstract carries(carrier: Carrier): boolean;

    protected abstract exchange(request: RouteRequest): Promise<RouteOutcome>;
}
