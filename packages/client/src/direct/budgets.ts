import { LRUCache } from "lru-cache";

import { MAX_SKIP } from "@ecmw/crypto/session";
import { DAY, HOUR, MINUTE, TokenBucket } from "@ecmw/wire";

import type { Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";

import { contactRecords, relationOf } from "../contacts/index.ts";
import { SESSIONS_PER_DEVICE } from "./payload.ts";

/** What is kept for one device of someone else. Mail that needs more does not open, and is repaired like any other. */
export const KEPT_PER_DEVICE = {
    contact: { sessions: SESSIONS_PER_DEVICE, skippedKeys: 512 },
    stranger: { sessions: 3, skippedKeys: 16 },
};
export type Kept = (typeof KEPT_PER_DEVICE)["contact"];

/** What one account can make this device do in a period. */
export const EACH_ACCOUNT = {
    handshakes: { contact: 200, stranger: 30, period: DAY },
    rememberedControls: { contact: 500, stranger: 50, period: DAY },
    skippedKeys: { contact: 2 * MAX_SKIP, stranger: 128, period: HOUR },
};

/** The work each minute for all mail without the pass, whose sender is not known until it is done. */
const WITHOUT_PASS = { handshakes: 1000, tagTrials: 500_000 };

const TRACKED_BUCKETS = 4096;

type Records = Pick<Transaction, "peek">;

/** Rations what other people can make this device keep and do. Rates are counted in memory, from the unlock. */
export class Budgets {
    readonly #buckets = new LRUCache<string, TokenBucket>({
        max: TRACKED_BUCKETS,
    });
    readonly #clock: Clock;
    readonly #ownKey: string;

    constructor(clock: Clock, ownKey: string) {
        this.#clock = clock;
        this.#ownKey = ownKey;
    }

    /** True of our own devices too. The blocked count as strangers. */
    isContact(records: Records, chatKey: string): boolean {
        return (
            chatKey === this.#ownKey ||
            relationOf(records.peek(contactRecords, chatKey)) === "accepted"
        );
    }

    keptFor(records: Records, chatKey: string): Kept {
        return KEPT_PER_DEVICE[this.#tierOf(records, chatKey)];
    }

    /** Returns false, and spends nothing, if the account has too little left. */
    spend(
        records: Records,
        chatKey: string,
        work: keyof typeof EACH_ACCOUNT,
        count = 1,
    ): boolean {
        if (chatKey === this.#ownKey) return true;
        const tier = this.#tierOf(records, chatKey);
        const { period, [tier]: allowance } = EACH_ACCOUNT[work];
        const name = `${work} ${tier} ${chatKey}`;
        return this.#take(name, allowance, period, count);
    }

    spendWithoutPass(work: keyof typeof WITHOUT_PASS, count = 1): boolean {
        return this.#take(work, WITHOUT_PASS[work], MINUTE, count);
    }

    #take(
        name: string,
        allowance: number,
        period: number,
        count: number,
    ): boolean {
        const now = this.#clock.monotonic();
        const bucket =
            this.#buckets.get(name) ?? new TokenBucket(allowance, now, period);
        this.#buckets.set(name, bucket);
        return bucket.take(count, now);
    }

    #tierOf(records: Records, chatKey: string): "contact" | "stranger" {
        return this.isContact(records, chatKey) ? "contact" : "stranger";
    }
}
