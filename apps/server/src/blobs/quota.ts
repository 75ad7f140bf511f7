import { dayOf, Refusal } from "@ecmw/wire";
import { DAILY_UPLOAD_BYTES } from "@ecmw/wire/blobs";

export interface BlobOptions {
    /** For all files together. 10 GiB by default. */
    capacityBytes?: number;
    /** For each identity. */
    dailyBytes?: number;
}

/** A row costs room whatever it holds, so tiny blobs cannot slip under the quota. */
const SMALLEST_CHARGE = 32 * 1024;

/** Kept in memory only: on disk, an identity's count would tie it to its files. */
export class BlobQuota {
    storedBytes = 0;
    readonly #capacityBytes: number;
    readonly #dailyBytes: number;
    #day = 0;
    readonly #now: () => number;
    readonly #usedToday = new Map<string, number>();

    constructor(now: () => number, options: BlobOptions = {}) {
        this.#now = now;
        this.#capacityBytes = options.capacityBytes ?? 10 * 1024 ** 3;
        this.#dailyBytes = options.dailyBytes ?? DAILY_UPLOAD_BYTES;
    }

    charge(account: string, size: number): void {
        const today = dayOf(this.#now());
        if (today !== this.#day) this.#usedToday.clear();
        this.#day = today;

        const bytes = Math.max(size, SMALLEST_CHARGE);
        const used = (this.#usedToday.get(account) ?? 0) + bytes;
        if (used > this.#dailyBytes) {
            throw new Refusal(
                403,
                "over_quota",
                "You have sent as many files as the server takes in a day. Try again tomorrow.",
            );
        }
        if (this.storedBytes + bytes > this.#capacityBytes) {
            throw new Refusal(
                403,
                "no_room",
                "The server has no room for more files. Try again later.",
            );
        }
        this.#usedToday.set(account, used);
        this.storedBytes += bytes;
    }
}
