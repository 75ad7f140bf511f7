import ipaddr from "ipaddr.js";
import { createHmac } from "node:crypto";

/** One address's ration while all the room is free, as a part of that room. */
const FIRST_RATION = 1 / 4;
/** Bounds the memory, and makes a counter stand for thousands of addresses. */
const COUNTERS = 2 ** 20;

/** One holder can have a whole range, so each range that holds an address has only so many rations. */
const RANGES = {
    ipv4: [
        { prefixBytes: 4, rations: 1 },
        { prefixBytes: 3, rations: 2 },
    ],
    ipv6: [
        { prefixBytes: 7, rations: 1 },
        { prefixBytes: 6, rations: 2 },
        { prefixBytes: 4, rations: 4 },
    ],
};

/** "no_room" holds for every address, and "over_quota" for this one. */
export type Shortage = "no_room" | "over_quota";

interface Terms {
    /** In place of `FIRST_RATION`. */
    firstRation?: number;
    /** For the hash that stands for an address. */
    key: Uint8Array;
    /** The time in which a whole ration comes back. */
    refillMs: number;
    roomBytes: number;
    /** How much of the room is taken, by anyone. */
    takenBytes: () => number;
}

/**
 * Shares some room between network addresses, in this process's memory only.
 *
 * A ration shrinks with the square of the free room. So N addresses that take all they can still leave about 4 / N of
 * it, where a fixed share of the free room would leave next to nothing.
 */
export class Rations {
    readonly #terms: Terms;
    /** How many bytes of one ration each counter has used. */
    readonly #used = new Map<number, number>();

    constructor(terms: Terms) {
        this.#terms = terms;
    }

    /** A light user is forgotten within hours. */
    refill(elapsedMs: number): void {
        const part = Math.max(0, elapsedMs) / this.#terms.refillMs;
        const ration = this.#ration();
        for (const [counter, used] of this.#used) {
            const left = used - part * Math.max(used, ration);
            if (left > 0) this.#used.set(counter, left);
            else this.#used.delete(counter);
        }
    }

    refund(ip: string, bytes: number): void {
        for (const { counter, rations } of this.#countersOf(ip)) {
            const left = (this.#used.get(counter) ?? 0) - bytes / rations;
            if (left > 0) this.#used.set(counter, left);
            else this.#used.delete(counter);
        }
    }

    /** Charges the address, or says why it cannot. */
    take(ip: string, bytes: number): null | Shortage {
        const ration = this.#ration();
        if (bytes > ration) return "no_room";
        const charged = this.#countersOf(ip).map(({ counter, rations }) => ({
            counter,
            used: (this.#used.get(counter) ?? 0) + bytes / rations,
        }));
        if (charged.some(({ used }) => used > ration)) return "over_quota";
        for (const { counter, used } of charged) this.#used.set(counter, used);
        return null;
    }

    #countersOf(ip: string): { counter: number; rations: number }[] {
        // A trusted proxy may forward something that is no address. All of those count as one.
        const address = ipaddr.process(ipaddr.isValid(ip) ? ip : "0.0.0.0");
        const bytes = Buffer.from(address.toByteArray());
        return RANGES[address.kind()].map(({ prefixBytes, rations }) => ({
            counter:
                createHmac("sha256", this.#terms.key)
                    .update(address.kind())
                    .update(bytes.subarray(0, prefixBytes))
                    .digest()
                    .readUInt32BE() % COUNTERS,
            rations,
        }));
    }

    #ration(): number {
        const {
            firstRation = FIRST_RATION,
            roomBytes,
            takenBytes,
        } = this.#terms;
        const free = Math.max(0, 1 - takenBytes() / roomBytes);
        return roomBytes * firstRation * free ** 2;
    }
}
