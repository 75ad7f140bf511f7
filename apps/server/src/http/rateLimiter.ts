import { LRUCache } from "lru-cache";

import { MINUTE } from "@ecmw/wire";

interface Bucket {
    filledAt: number;
    tokens: number;
}

/** Token buckets, in memory only. An entry is forgotten once it would be full again. */
export class RateLimiter {
    readonly #buckets = new LRUCache<string, Bucket>({
        max: 50_000,
        ttl: MINUTE,
        ttlAutopurge: true,
    });
    readonly #perMinute: number;

    constructor(perMinute: number) {
        this.#perMinute = perMinute;
    }

    allows(key: string): boolean {
        const now = performance.now();
        const bucket = this.#buckets.get(key) ?? {
            filledAt: now,
            tokens: this.#perMinute,
        };
        const tokens = Math.min(
            this.#perMinute,
            bucket.tokens +
                ((now - bucket.filledAt) * this.#perMinute) / MINUTE,
        );
        this.#buckets.set(key, {
            filledAt: now,
            tokens: tokens >= 1 ? tokens - 1 : tokens,
        });
        return tokens >= 1;
    }
}
