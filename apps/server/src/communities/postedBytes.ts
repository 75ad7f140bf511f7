import { LRUCache } from "lru-cache";

import { fromHex, toHex } from "@ecmw/crypto";
import { dayOf } from "@ecmw/wire";
import { type Answer, MOST_ACTIVE } from "@ecmw/wire/communities";

/** How many member keys are counted. Beyond that, the quietest member or the longest idle community is forgotten. */
const MOST_KEYS = { each: 10_000, all: 200_000 };

/** What each member key has posted today. A post that no app can open has no visible author, so only this finds a flood of them. */
export class PostedBytes {
    readonly #byCommunity: LRUCache<string, { bytes: Map<string, number> }>;
    #day = 0;
    readonly #mostKeys: number;
    readonly #now: () => number;

    constructor(now: () => number, { all, each } = MOST_KEYS) {
        this.#byCommunity = new LRUCache({
            maxSize: all,
            sizeCalculation: ({ bytes }) => bytes.size,
        });
        this.#mostKeys = each;
        this.#now = now;
    }

    add(community: string, author: Uint8Array, count: number): void {
        this.forgetYesterday();
        const key = toHex(author);
        const bytes =
            this.#byCommunity.get(community)?.bytes ??
            new Map<string, number>();
        if (!bytes.has(key) && bytes.size >= this.#mostKeys) {
            const [quietest] = [...bytes].reduce((a, b) =>
                b[1] < a[1] ? b : a,
            );
            bytes.delete(quietest);
        }
        bytes.set(key, (bytes.get(key) ?? 0) + count);
        // The cache measures a value again only if it is a new object.
        this.#byCommunity.set(community, { bytes });
    }

    forgetYesterday(): void {
        const today = dayOf(this.#now());
        if (today !== this.#day) this.#byCommunity.clear();
        this.#day = today;
    }

    mostIn(community: string): Answer<"mostActive"> {
        this.forgetYesterday();
        return [...(this.#byCommunity.get(community)?.bytes ?? [])]
            .sort((a, b) => b[1] - a[1])
            .slice(0, MOST_ACTIVE)
            .map(([key, bytes]) => ({ key: fromHex(key), bytes }));
    }
}
