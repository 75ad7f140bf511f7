import { mutex } from "@ecmw/wire";

import type { History } from "../conversations/index.ts";
import type {
    Collection,
    Database,
    Transaction,
} from "../core/database/index.ts";
import type { Tasks } from "../core/tasks/index.ts";

import {
    conversations,
    discardDraft,
    messageKey,
    messages,
    muteRecords,
    placeholderBudgets,
    readMarks,
    timers,
    tombstonesOf,
    typeOf,
    undelivered,
    untrack,
} from "../conversations/index.ts";
import { logEntries, purgeKey, purges, sentActs } from "./acts/records.ts";
import {
    rosterCursors,
    rosterRows,
    verifiedMembers,
} from "./members/records.ts";
import { skippedAuthors } from "./posts/blockedAuthors.ts";
import { channelLevels } from "./posts/notificationLevels.ts";
import {
    postLogProgress,
    queuedPosts,
    sentPosts,
    unreadMentions,
} from "./posts/records.ts";
import { reportKey, reports } from "./reports/records.ts";
import { splitConversationId } from "./state/conversationIds.ts";
import { preferenceRecords } from "./state/preferences.ts";
import {
    communityStates,
    controlRecords,
    images,
    memberships,
} from "./state/records.ts";
import { standingActs } from "./state/standingActs.ts";
import { queuedWrites } from "./writes/records.ts";

const ERASED_PER_COMMIT = 100;

interface Deps {
    db: Database;
    history: History;
    tasks: Tasks;
}

/** Erases deleted channels and left communities from this device. It resumes after a restart. */
export class CommunityEraser {
    readonly #deps: Deps;
    readonly #mutex = mutex();

    constructor(deps: Deps) {
        this.#deps = deps;
        const job = deps.tasks.job(() => this.eraseGone());
        deps.db.watch(memberships, job.wake);
        deps.db.watch(communityStates, job.wake);
        job.wake();
    }

    eraseGone(): Promise<void> {
        return this.#mutex(async () => {
            const { db, history } = this.#deps;
            const left = db
                .all(memberships)
                .filter(({ state }) => state === "gone");
            const channels = history
                .conversations()
                .filter(({ id }) => this.#isGone(id));
            for (const { id } of channels) await this.#eraseChannel(id);
            for (const { id } of left) await this.#eraseCommunity(id);
            if (channels.length + left.length > 0) await db.scrub();
        });
    }

    async #deleteScope<Item>(
        collection: Collection<Item>,
        scope: string,
        beforeDelete?: (tx: Transaction, items: Item[]) => Promise<void>,
    ): Promise<void> {
        const { db } = this.#deps;
        for (;;) {
            const items = await db.list(collection, {
                limit: ERASED_PER_COMMIT,
                scope,
            });
            if (items.length === 0) return;
            await db.transact(async (tx) => {
                await beforeDelete?.(tx, items);
                for (const item of items)
                    tx.delete(collection, collection.key(item));
            });
        }
    }

    /** No tombstones stay, so someone who joins again is shown the posts again. */
    async #eraseChannel(conversationId: string): Promise<void> {
        const { db, history } = this.#deps;
        await this.#deleteScope(messages, conversationId, async (tx, page) => {
            await tx.load(messages, page.map(messageKey));
            for (const message of page) await history.erase(tx, message);
        });
        await this.#deleteScope(messages, tombstonesOf(conversationId));
        await this.#deleteScope(placeholderBudgets, conversationId);
        await db.transact((tx) => {
            for (const record of tx.all(undelivered))
                if (record.conversationId === conversationId)
                    untrack(tx, record);
            discardDraft(tx, conversationId);
            for (const collection of [
                conversations,
                channelLevels,
                muteRecords,
                readMarks,
                unreadMentions,
                timers,
            ])
                tx.delete(collection, conversationId);
        });
    }

    async #eraseCommunity(id: string): Promise<void> {
        for (const collection of [
            controlRecords,
            logEntries,
            sentActs,
            rosterRows,
            verifiedMembers,
            sentPosts,
        ])
            await this.#deleteScope<unknown>(collection, id);

        await this.#deps.db.transact((tx) => {
            for (const { community, content } of tx.all(queuedPosts))
                if (community === id) tx.delete(queuedPosts, content.id);
            for (const purge of tx.all(purges))
                if (purge.community === id) tx.delete(purges, purgeKey(purge));
            for (const report of tx.all(reports))
                if (report.community === id)
                    tx.delete(reports, reportKey(report));
            for (const write of tx.all(queuedWrites))
                if (write.community === id) tx.delete(queuedWrites, write.id);
            for (const collection of [
                communityStates,
                postLogProgress,
                images,
                muteRecords,
                preferenceRecords,
                readMarks,
                rosterCursors,
                skippedAuthors,
                standingActs,
                memberships,
            ])
                tx.delete(collection, id);
        });
    }

    #isGone(conversationId: string): boolean {
        if (typeOf(conversationId) !== "channel") return false;
        const { db } = this.#deps;
        const { channel, community } = splitConversationId(conversationId);
        const channels = db.peek(communityStates, community)?.channels;
        return (
            db.peek(memberships, community)?.state === "gone" ||
            channels?.some(({ id }) => id === channel) === false
        );
    }
}
