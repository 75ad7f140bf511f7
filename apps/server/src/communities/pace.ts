import { LRUCache } from "lru-cache";

import { toHex } from "@ecmw/crypto";
import { type Clock, decode, HOUR, SECOND } from "@ecmw/wire";
import {
    FIRST_DAY_BURST,
    FIRST_DAY_SECONDS,
    layoutSchema,
    may,
    type Slowdown,
    slowSubject,
} from "@ecmw/wire/communities";

import type { CommunityRow, Db, MemberRow } from "./tables.ts";

import { roleOf } from "./rows.ts";

/** Allows `burst` posts at once, and then one in every `interval`. */
interface Limit {
    burst: number;
    /** Undefined if it holds across the community. */
    channel?: string;
    /** When the whole burst is there again. */
    fullAt: number;
    interval: number;
    key: string;
}

/** What one member may post at one moment. Nothing counts against them until `commit`. */
class Allowance {
    readonly #channels: string[];
    readonly #limits: Limit[];
    readonly #now: number;

    constructor(limits: Limit[], channels: string[], now: number) {
        this.#channels = channels;
        this.#limits = limits;
        this.#now = now;
    }

    commit(memory: LRUCache<string, number>): void {
        for (const { fullAt, key } of this.#limits)
            if (fullAt > this.#now)
                memory.set(key, fullAt, { ttl: Math.ceil(fullAt - this.#now) });
    }

    /** Returns false, and counts nothing, if a post in this channel is too early. */
    take(channel: string): boolean {
        if (this.#waitIn(channel) > 0) return false;
        for (const limit of this.#limitsIn(channel))
            limit.fullAt = Math.max(limit.fullAt, this.#now) + limit.interval;
        return true;
    }

    waits(): Slowdown["waits"] {
        return Object.fromEntries(
            this.#channels
                .map((channel) => [channel, this.#waitIn(channel)] as const)
                .filter(([, wait]) => wait > 0),
        );
    }

    #limitsIn(id: string): Limit[] {
        return this.#limits.filter(({ channel = id }) => channel === id);
    }

    #waitIn(channel: string): number {
        const waits = this.#limitsIn(channel).map(
            ({ burst, fullAt, interval }) =>
                Math.ceil(fullAt - (burst - 1) * interval - this.#now),
        );
        return Math.max(0, ...waits);
    }
}

/** The seconds of each slowed channel, by its act's subject. */
async function pacesOf(
    tx: Db,
    community: CommunityRow,
    channels: string[],
): Promise<Map<string, null | number>> {
    if (community.last_act === null) return new Map();
    const rows = await tx
        .selectFrom("community_acts")
        .select(["subject", "seconds"])
        .where("community", "=", community.id)
        .where("subject", "in", channels.map(slowSubject))
        .execute();
    return new Map(rows.map(({ seconds, subject }) => [subject, seconds]));
}

/** Enforces slow mode and the first day. Who has just posted is in this process's memory only, and only while it slows them. */
export class Pacing {
    readonly #clock: Clock;
    readonly #fullAt: LRUCache<string, number>;
    readonly #rateScale: number;

    constructor(clock: Clock, rateScale: number) {
        this.#clock = clock;
        this.#fullAt = new LRUCache({
            // `max` would allocate all its room at once.
            maxSize: 100_000,
            perf: { now: () => clock.monotonic() },
            sizeCalculation: () => 1,
            ttl: HOUR,
            ttlAutopurge: true,
        });
        this.#rateScale = rateScale;
    }

    /** Runs `work`, which asks `take` before each post. It counts them only if `work` succeeds, and returns the waits that follow. */
    async spend(
        tx: Db,
        community: CommunityRow,
        member: Pick<MemberRow, "member_key" | "new_until">,
        work: (take: (channel: string) => boolean) => Promise<void>,
    ): Promise<Slowdown["waits"]> {
        const allowance = may(
            roleOf(community, member.member_key),
            "postFreely",
        )
            ? new Allowance([], [], 0)
            : await this.#allowanceOf(tx, community, member);
        await work((channel) => allowance.take(channel));
        allowance.commit(this.#fullAt);
        return allowance.waits();
    }

    async #allowanceOf(
        tx: Db,
        community: CommunityRow,
        member: Pick<MemberRow, "member_key" | "new_until">,
    ): Promise<Allowance> {
        const layout = decode(layoutSchema, community.layout);
        const channels = layout.channels.map(({ id }) => id);
        const paces = await pacesOf(tx, community, channels);
        // Whole milliseconds, so that rounding cannot cost the last post of a burst.
        const now = Math.floor(this.#clock.monotonic());
        const limitOf = (rule: Omit<Limit, "fullAt" | "key">): Limit => {
            // A new pace starts afresh, so a shorter one does not wait out the longer.
            const key = `${community.id} ${toHex(member.member_key)} ${rule.channel ?? ""} ${rule.interval}`;
            return { ...rule, fullAt: this.#fullAt.get(key) ?? now, key };
        };
        const limits = channels.flatMap((channel) => {
            const seconds = paces.get(slowSubject(channel));
            return seconds
                ? [limitOf({ burst: 1, channel, interval: seconds * SECOND })]
                : [];
        });
        const isNew = (member.new_until ?? 0) * HOUR > this.#clock.now();
        if (isNew && !layout.skipsFirstDay)
            limits.push(
                limitOf({
                    burst: FIRST_DAY_BURST * this.#rateScale,
                    interval: Math.floor(
                        (FIRST_DAY_SECONDS * SECOND) / this.#rateScale,
                    ),
                }),
            );
        return new Allowance(limits, channels, now);
    }
}
