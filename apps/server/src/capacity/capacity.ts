import { type Clock, DAY, encode, Refusal, SERVER_FULL } from "@ecmw/wire";

import type { Engine } from "../database/engine.ts";

import { logFault } from "../log.ts";
import { type Apart, measure } from "./measure.ts";
import { Rations, type Shortage } from "./rations.ts";

const DEFAULT_BYTES = 10 * 1024 ** 3;
/** Until this part is used, no write is counted against an address. */
const UNRATIONED = 1 / 2;
/** A process measures again once it has taken this part, so several can overshoot by only as much each. */
const MEASURE_AFTER = 1 / 256;
const SMALL_WRITE_BYTES = 8 * 1024;
/** What a row and its index entries cost, so that empty ones are not free. */
const ROW_BYTES = 200;

/**
 * In the order in which they give way. Each has a band of the capacity, with rations of its own. A write takes the first
 * band that can pay for it, up to its own tier's. Callers can choose their tier, so the later rations are small.
 */
const TIERS = {
    growth: { band: 0.4, firstRation: 1 / 4, refillMs: 30 * DAY },
    everyday: { band: 0.09, firstRation: 1 / 16, refillMs: 7 * DAY },
    removal: { band: 0.01, firstRation: 1 / 16, refillMs: 7 * DAY },
};
export type Tier = keyof typeof TIERS;
const ORDER = Object.keys(TIERS) as Tier[];

type Refund = () => void;

/** Gives back the charges that `work` has listed if it fails, so that junk uses up nobody's ration. */
export async function refundOnFailure<Result>(
    work: (refunds: Refund[]) => Promise<Result> | Result,
): Promise<Result> {
    const refunds: Refund[] = [];
    try {
        return await work(refunds);
    } catch (error) {
        for (const refund of refunds) refund();
        throw error;
    }
}

/** A leave or a deletion adds nothing, and so is no `Write`. */
export interface Write {
    bytes: number;
    /** The size of what it takes the place of. */
    replacedBytes?: number;
    /** By default "everyday" if it adds little, and otherwise "growth". */
    tier?: Tier | undefined;
}

/** A write of about the size of a request's body. */
export function writeOf(body: unknown, tier?: Tier): Write {
    return { bytes: encode(body).length, tier };
}

function tierOf({ bytes, replacedBytes = 0, tier }: Write): Tier {
    return (
        tier ??
        (bytes - replacedBytes > SMALL_WRITE_BYTES ? "growth" : "everyday")
    );
}

function reasonFor(shortage: Shortage, tier: Tier): string {
    if (shortage === "over_quota")
        return "The server is short of storage, and your network has used its share. Try again later, or on another network.";
    return tier === "growth"
        ? "The server is short of storage, and takes only short messages from those who use it already. Try again later."
        : "The server's storage is full. Try again later.";
}

interface Deps {
    clock: Clock;
    engine: Pick<Engine, "db" | "name">;
    /** For the hash that stands for an address. */
    key: Uint8Array;
    recordBytes?: number | undefined;
}

/** Bounds all that the server stores besides files. Identities cost nothing, so it counts by network address. */
export class Capacity {
    /** What this process has admitted since the last measurement began. */
    #admitted = 0;
    #apart: Apart | undefined;
    readonly #bytes: number;
    readonly #deps: Deps;
    #measured = 0;
    #measuring: Promise<void> | undefined;
    #nextMeasureAt = 0;
    /** What the later bands hold. It is left out of the earlier ones' count, so that it cannot use them up. */
    readonly #overflow = { everyday: 0, removal: 0 };
    readonly #rations: Record<Tier, Rations>;
    #refilledAt: number;

    constructor(deps: Deps) {
        this.#bytes = deps.recordBytes ?? DEFAULT_BYTES;
        this.#deps = deps;
        this.#refilledAt = deps.clock.now();
        const rationsOf = (tier: Tier): Rations =>
            new Rations({
                ...TIERS[tier],
                key: deps.key,
                roomBytes: this.#bytes * TIERS[tier].band,
                takenBytes: () => this.#takenIn(tier),
            });
        this.#rations = {
            everyday: rationsOf("everyday"),
            growth: rationsOf("growth"),
            removal: rationsOf("removal"),
        };
    }

    /** How much is in use, from 0 to 1. */
    get fill(): number {
        return (this.#measured + this.#admitted) / this.#bytes;
    }

    /** Call it before anything is written. */
    charge(ip: string, write: Write): Refund {
        const result = this.#admit(ip, write);
        if (typeof result !== "string") return result;
        throw new Refusal(507, SERVER_FULL, reasonFor(result, tierOf(write)));
    }

    async close(): Promise<void> {
        await this.#measuring;
    }

    leaveOut(apart: Apart): void {
        this.#apart = apart;
    }

    /** Like `charge`, for a caller with a refusal of its own. */
    take(ip: string, write: Write): null | Shortage {
        const result = this.#admit(ip, write);
        return typeof result === "string" ? result : null;
    }

    /** Learns what was deleted and what other processes wrote, and gives rations back. */
    async update(): Promise<void> {
        await this.#measuring;
        await this.#measure();
        const now = this.#deps.clock.now();
        for (const rations of Object.values(this.#rations))
            rations.refill(now - this.#refilledAt);
        this.#refilledAt = now;
    }

    #admit(ip: string, write: Write): Refund | Shortage {
        // PostgreSQL keeps a replaced row until it is vacuumed.
        const freed =
            this.#deps.engine.name === "sqlite"
                ? (write.replacedBytes ?? 0)
                : 0;
        const bytes = write.bytes + ROW_BYTES - freed;
        if (bytes <= 0) return () => undefined;
        if (this.#rationedBytes() + bytes <= 0) {
            this.#count(bytes, "growth");
            return () => this.#count(-bytes, "growth");
        }
        let reason: Shortage = "no_room";
        for (const tier of ORDER.slice(0, ORDER.indexOf(tierOf(write)) + 1)) {
            const shortage = this.#rations[tier].take(ip, bytes);
            if (shortage === "over_quota") reason = shortage;
            if (shortage) continue;
            this.#count(bytes, tier);
            return () => {
                this.#rations[tier].refund(ip, bytes);
                this.#count(-bytes, tier);
            };
        }
        return reason;
    }

    #count(bytes: number, tier: Tier): void {
        if (tier !== "growth")
            this.#overflow[tier] = Math.max(0, this.#overflow[tier] + bytes);
        this.#admitted += bytes;
        if (this.#admitted >= this.#nextMeasureAt) void this.#measure();
    }

    #measure(): Promise<void> {
        const covered = this.#admitted;
        return (this.#measuring ??= measure(this.#deps.engine, this.#apart)
            .then((bytes) => {
                if (bytes === null) return;
                this.#release(this.#measured + covered - bytes);
                this.#measured = bytes;
                this.#admitted -= covered;
            })
            .catch((error: unknown) => logFault("capacity", error))
            .finally(() => {
                this.#measuring = undefined;
                this.#nextMeasureAt =
                    this.#admitted + this.#bytes * MEASURE_AFTER;
            }));
    }

    #rationedBytes(): number {
        return (this.fill - UNRATIONED) * this.#bytes;
    }

    /** Nobody knows whose rows went. The last band gets their room first, or growth would creep into it. */
    #release(bytes: number): void {
        let left = Math.max(0, bytes);
        for (const tier of ["removal", "everyday"] as const) {
            const part = Math.min(left, this.#overflow[tier]);
            this.#overflow[tier] -= part;
            left -= part;
        }
    }

    /** What an earlier band cannot hold, as after a restart, counts in the next. */
    #takenIn(tier: Tier): number {
        const { everyday, removal } = this.#overflow;
        const total = this.#rationedBytes();
        const pastGrowth = total - this.#bytes * TIERS.growth.band;
        const pastEveryday = pastGrowth - this.#bytes * TIERS.everyday.band;
        return {
            everyday: Math.max(everyday, pastGrowth - removal),
            growth: Math.max(0, total - everyday - removal),
            removal: Math.max(removal, pastEveryday),
        }[tier];
    }
}
