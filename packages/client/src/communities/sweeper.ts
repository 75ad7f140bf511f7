import type { Account } from "../account.ts";
import type { Collection, Transaction } from "../core/database/index.ts";

import {
    conversations,
    draftRecords,
    messageKey,
    messages,
    muteRecords,
    readMarks,
    timers,
    tombstonesOf,
    typeOf,
} from "../conversations/index.ts";
import { mutex } from "../core/tasks/index.ts";
import { placeOf } from "./charter.ts";
import * as records from "./records.ts";

const ERASED_PER_COMMIT = 100;

/** Erases deleted channels and left communities from this device. It goes on after a restart. */
export class Sweeper {
    readonly #account: Account;
    readonly #mutex = mutex();

    constructor(account: Account) {
        this.#account = account;
        const job = account.tasks.job(() => this.sweep());
        account.db.watch(records.seats, job.wake);
        account.db.watch(records.charters, job.wake);
        job.wake();
    }

    sweep(): Promise<void> {
        return this.#mutex(async () => {
            const { db, history } = this.#account;
            const left = db
                .all(records.seats)
                .filter(({ state }) => state === "gone");
            const channels = history
                .conversations()
                .filter(({ id }) => this.#isGone(id));
            for (const { id } of channels) await this.#eraseChannel(id);
            for (const { id } of left) await this.#eraseCommunity(id);
            if (channels.length + left.length > 0) await db.scrub();
        });
    }

    async #drain<Item>(
        collection: Collection<Item>,
        scope: string,
        first?: (tx: Transaction, items: Item[]) => Promise<void>,
    ): Promise<void> {
        const { db } = this.#account;
        for (;;) {
            const items = await db.list(collection, {
                limit: ERASED_PER_COMMIT,
                scope,
            });
            if (items.length === 0) return;
            await db.transact(async (tx) => {
                await first?.(tx, items);
                for (const item of items)
                    tx.delete(collection, collection.key(item));
            });
        }
    }

    /** No tombstones stay, so someone who joins again is shown the posts again. */
    async #eraseChannel(conversationId: string): Promise<void> {
        const { db, history } = this.#account;
        await this.#drain(messages, conversationId, async (tx, page) => {
            await tx.load(messages, page.map(messageKey));
            for (const message of page) await history.erase(tx, message);
        });
        await this.#drain(messages, tombstonesOf(conversationId));
        await db.transact((tx) => {
            for (const collection of [
                conversations,
                draftRecords,
                muteRecords,
                readMarks,
                records.mentions,
                timers,
            ])
                tx.delete(collection, conversationId);
        });
    }

    async #eraseCommunity(id: string): Promise<void> {
        const { controlRecords, listings, persons, sentPosts } = records;
        for (const collection of [controlRecords, listings, persons, sentPosts])
            await this.#drain<unknown>(collection, id);
        const { charters, feeds, images, rosterCursors, seats } = records;
        await this.#account.db.transact((tx) => {
            for (const { community, content } of tx.all(records.queuedPosts))
                if (community === id)
                    tx.delete(records.queuedPosts, content.id);
            for (const write of tx.all(records.writes))
                if (write.community === id) tx.delete(records.writes, write.id);
            for (const collection of [
                charters,
                feeds,
                images,
                muteRecords,
                rosterCursors,
                seats,
            ])
                tx.delete(collection, id);
        });
    }

    #isGone(conversationId: string): boolean {
        if (typeOf(conversationId) !== "channel") return false;
        const { db } = this.#account;
        const { channel, community } = placeOf(conversationId);
        const channels = db.peek(records.charters, community)?.channels;
        return (
            db.peek(records.seats, community)?.state === "gone" ||
            channels?.some(({ id }) => id === channel) === false
        );
    }
}
