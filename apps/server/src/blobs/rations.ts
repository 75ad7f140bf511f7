import ipaddr from "ipaddr.js";
import { createHmac } from "node:crypto";

import { DAY, Refusal } from "@ecmw/wire";
import { BLOB_DAYS } from "@ecmw/wire/blobs";

export interface BlobOptions {
    /** For all files together. 10 GiB by default. */
    capacityBytes?: number;
}

/** One address's ration while the store is empty, as a part of the capacity. */
const FIRST_RATION = 1 / 4;
/** A row costs room whatever it holds, so tiny blobs cannot slip under the ration. */
const SMALLEST_CHARGE = 32 * 1024;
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

/**
 * Shares the room for files between network addresses, in this process's memory only.
 *
 * A ration shrinks with the square of the free room. So N addresses that take all they can still leave about 4 / N of
 * the store, where a fixed share of the free room would leave next to nothing.
 */
export class FileRations {
    storedBytes = 0;
    readonly #capacityBytes: number;
    readonly #key: Uint8Array;
    /** How many bytes of one ration each counter has used. */
    readonly #used = new Map<number, number>();

    constructor(key: Uint8Array, options: BlobOptions = {}) {
        this.#capacityBytes = options.capacityBytes ?? 10 * 1024 ** 3;
        this.#key = key;
    }

    get #ration(): number {
        const free = Math.max(0, 1 - this.storedBytes / this.#capacityBytes);
        return this.#capacityBytes * FIRST_RATION * free ** 2;
    }

    charge(ip: string, size: number): void {
        const bytes = Math.max(size, SMALLEST_CHARGE);
        if (bytes > this.#ration)
            throw new Refusal(
                403,
                "no_room",
                "The server has no room for more files until older ones expire. Messages still go through.",
            );
        const charged = this.#countersOf(ip).map(({ counter, rations }) => ({
            counter,
            used: (this.#used.get(counter) ?? 0) + bytes / rations,
        }));
        if (charged.some(({ used }) => used > this.#ration))
            throw new Refusal(
                403,
                "over_quota",
                "Your network has sent its share of files for now. Try again in a few hours, or on another network.",
            );
        for (const { counter, used } of charged) this.#used.set(counter, used);
    }

    /** A whole ration comes back over the time that files are kept. So a light user is forgotten within hours. */
    refill(elapsedMs: number): void {
        const part = elapsedMs / (BLOB_DAYS * DAY);
        for (const [counter, used] of this.#used) {
            const left = used - part * Math.max(used, this.#ration);
            if (left > 0) this.#used.set(counter, left);
            else this.#used.delete(counter);
        }
    }

    #countersOf(ip: string): { counter: number; rations: number }[] {
        // A trusted proxy may forward something that is no address. All of those count as one.
        const address = ipaddr.process(ipaddr.isValid(ip) ? ip : "0.0.0.0");
        return RANGES[address.kind()].map(({ prefixBytes, rations }) => ({
            counter:
                createHmac("sha256", this.#key)
                    .update(address.kind())
                    .update(
                        Buffer.from(
                            address.toByteArray().slice(0, prefixBytes),
                        ),
                    )
                    .digest()
                    .readUInt32BE() % COUNTERS,
            rations,
        }));
    }
}
