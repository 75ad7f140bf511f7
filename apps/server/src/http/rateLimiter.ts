import type { onRequestHookHandler } from "fastify";

import ipaddr from "ipaddr.js";
import { LRUCache } from "lru-cache";

import { type Clock, MINUTE, Refusal, TokenBucket } from "@ecmw/wire";

/** Keys and sockets cost nothing, so a network address has this many callers' allowance. That lets 500 people behind one do anything at once. */
export const CALLERS_PER_ADDRESS = 50;

/** One IPv6 subscriber has a whole /64, so that counts as one address. */
export function networkOf(ip: string): string {
    if (!ipaddr.IPv6.isValid(ip)) return ip;
    const address = ipaddr.process(ip);
    return address instanceof ipaddr.IPv6
        ? address.parts.slice(0, 4).join(":")
        : address.toString();
}

/** Counts in this process's memory only. An entry is forgotten once its bucket would be full again. */
export class RateLimiter {
    readonly #buckets: LRUCache<string, TokenBucket>;
    readonly #clock: Clock;
    readonly #scale: number;

    constructor(clock: Clock, scale: number) {
        this.#buckets = new LRUCache({
            // `max` would allocate all its room at once.
            maxSize: 100_000,
            perf: { now: () => clock.monotonic() },
            sizeCalculation: () => 1,
            ttl: MINUTE,
            ttlAutopurge: true,
        });
        this.#clock = clock;
        this.#scale = scale;
    }

    /** A hook that refuses before the body is read. */
    byAddress(name: string, perMinute: number): onRequestHookHandler {
        return (request, _, done) => {
            this.spend(`${name} ${networkOf(request.ip)}`, perMinute);
            done();
        };
    }

    spend(key: string, perMinute: number, cost = 1): void {
        const now = this.#clock.monotonic();
        const bucket =
            this.#buckets.get(key) ??
            new TokenBucket(perMinute * this.#scale, now);
        this.#buckets.set(key, bucket);
        if (!bucket.take(cost, now))
            throw new Refusal(
                429,
                "too_fast",
                "Too many requests. Wait a minute and try again.",
            );
    }
}
