import { id as keccakOfText } from "ethers";

import { type Database, ONLY } from "../core/database/index.ts";
import { InputError } from "../core/errors.ts";
import { type AddressRules, parseWebAddress } from "./address.ts";
import {
    type Bookmark,
    bookmarks,
    MAX_BOOKMARKS,
    MAX_TITLE_LENGTH,
    testSiteChoice,
} from "./records.ts";

function bookmarkOf(url: string, title: string): Bookmark {
    const words = title.replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, " ");
    return {
        id: keccakOfText(url).slice(2, 34),
        url,
        title:
            Array.from(words.trim()).slice(0, MAX_TITLE_LENGTH).join("") ||
            new URL(url).host,
    };
}

export class Bookmarks {
    readonly #db: Database;
    readonly #rules: AddressRules;
    readonly #testSite: Bookmark | undefined;

    constructor(
        db: Database,
        rules: AddressRules,
        testSiteUrl: string | undefined,
    ) {
        this.#db = db;
        this.#rules = rules;
        if (testSiteUrl && rules.isTest)
            this.#testSite = bookmarkOf(new URL(testSiteUrl).href, "Test site");
    }

    get all(): Bookmark[] {
        const saved = this.#db.all(bookmarks);
        const isRemoved = this.#db.peek(testSiteChoice, ONLY)?.isRemoved;
        if (this.#testSite && !isRemoved) saved.push(this.#testSite);
        return [...new Map(saved.map((each) => [each.id, each])).values()].sort(
            (one, other) => one.title.localeCompare(other.title),
        );
    }

    async add(address: string, title: string): Promise<void> {
        const added = bookmarkOf(parseWebAddress(address, this.#rules), title);
        await this.#db.transact((tx) => {
            if (added.id === this.#testSite?.id) {
                tx.put(testSiteChoice, { isRemoved: false });
                return;
            }
            if (
                !tx.peek(bookmarks, added.id) &&
                tx.all(bookmarks).length >= MAX_BOOKMARKS
            )
                throw new InputError(
                    `You have ${MAX_BOOKMARKS} bookmarks, which is the most. Remove one first.`,
                );
            tx.put(bookmarks, added);
        });
    }

    remove(id: string): Promise<void> {
        return this.#db.transact((tx) => {
            if (id === this.#testSite?.id)
                tx.put(testSiteChoice, { isRemoved: true });
            if (tx.peek(bookmarks, id)) tx.delete(bookmarks, id);
        });
    }

    watch(listener: (all: Bookmark[]) => void): () => void {
        const notify = (): void => listener(this.all);
        const stops = [
            this.#db.watch(bookmarks, notify),
            this.#db.watch(testSiteChoice, notify),
        ];
        return () => stops.forEach((stop) => stop());
    }
}
