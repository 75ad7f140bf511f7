import { z } from "zod";

import { toHex } from "@ecmw/crypto";

import type { Transaction } from "../core/database/index.ts";

import { defineCollection } from "../core/database/index.ts";

const MARKS_PER_PAGE = 128;
const PAGES = 32;

const pages = defineCollection({
    name: "recentEnvelopes",
    schema: z.object({ number: z.int(), count: z.int(), marks: z.string() }),
    resident: true,
    key: ({ number }) => String(number),
});
type Page = z.infer<typeof pages.schema>;

/** A full page never changes, so its marks are split once. */
const marksOfFullPages = new WeakMap<Page, Set<string>>();

/**
 * The last few thousand envelopes that opened, which covers what the server can have in flight.
 * A repeat of an older envelope fails to open, which only causes a new session.
 */
export class RecentEnvelopes {
    readonly #pages: Page[];
    readonly #tx: Transaction;

    constructor(tx: Transaction) {
        this.#pages = tx.all(pages).sort((a, b) => b.number - a.number);
        this.#tx = tx;
    }

    add(fromKey: Uint8Array): void {
        const [newest] = this.#pages;
        const isFull = !newest || newest.count === MARKS_PER_PAGE;
        const page = isFull
            ? {
                  number: (newest?.number ?? 0) + 1,
                  count: 1,
                  marks: markOf(fromKey),
              }
            : {
                  number: newest.number,
                  count: newest.count + 1,
                  marks: newest.marks + markOf(fromKey),
              };
        this.#pages.splice(0, isFull ? 0 : 1, page);
        this.#tx.put(pages, page);
        for (const old of this.#pages.splice(PAGES))
            this.#tx.delete(pages, pages.key(old));
    }

    has(fromKey: Uint8Array): boolean {
        const mark = markOf(fromKey);
        return this.#pages.some((page) => holds(page, mark));
    }
}

function holds(page: Page, mark: string): boolean {
    if (page.count < MARKS_PER_PAGE) return page.marks.includes(mark);
    let marks = marksOfFullPages.get(page);
    if (!marks) {
        marks = new Set(page.marks.match(/.{16}/g));
        marksOfFullPages.set(page, marks);
    }
    return marks.has(mark);
}

function markOf(fromKey: Uint8Array): string {
    return toHex(fromKey.subarray(0, 8));
}
