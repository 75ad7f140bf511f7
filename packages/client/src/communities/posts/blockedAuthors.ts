import { z } from "zod";

import { may } from "@ecmw/wire/communities";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { CommunityStore } from "../state/store.ts";

import { contactRecords } from "../../contacts/index.ts";
import {
    type Content,
    conversations,
    type History,
    isReadable,
    type Message,
    PAGE_SIZE,
    previewOf,
    readMarks,
} from "../../conversations/index.ts";
import { defineCollection } from "../../core/database/index.ts";
import { conversationIdOf } from "../state/conversationIds.ts";
import { communityOf, communityPartSchema } from "../state/records.ts";
import { unreadMentions } from "./records.ts";

/** The blocked people of whom this device has skipped a post. */
export const skippedAuthors = defineCollection({
    name: "communitySkippedAuthors",
    schema: communityPartSchema.extend({ chatKeys: z.array(z.string()) }),
    resident: true,
    key: communityOf,
});

interface Deps {
    db: Database;
    history: Pick<History, "page">;
    isBlocked: (chatKey: string) => boolean;
    /** Runs when other people are hidden than before. */
    onChange: () => void;
    ownKey: string;
    store: CommunityStore;
    tasks: Tasks;
}

/** What this account's blocks mean in one community. The owner and the moderators see every post all the same. */
export class BlockedAuthors {
    /** Call it when the blocks or this account's role may have changed. */
    readonly review: () => void;
    readonly #deps: Deps;
    /** Who was hidden when the channels were last counted. */
    #counted = "";

    constructor(deps: Deps) {
        this.#deps = deps;
        this.review = deps.tasks.job(() => this.#review()).wake;
        this.review();
    }

    /** Whether posts were skipped that would now show. */
    get hasSkippedToShow(): boolean {
        return this.#skipped(this.#deps.db).some((key) => !this.hides(key));
    }

    /** Call it in the commit that has the log read again, which notes anew whoever is still skipped. */
    forgetSkipped(tx: Transaction): void {
        const community = this.#deps.store.id;
        const chatKeys = this.#skipped(tx).filter((key) => this.hides(key));
        tx.put(skippedAuthors, { community, chatKeys });
    }

    hides(senderKey: string): boolean {
        const { isBlocked, store } = this.#deps;
        return isBlocked(senderKey) && !may(store.role, "seeEveryPost");
    }

    /** Their deletions, timers and votes still count, so that this member's channel agrees with everyone's. */
    skips(tx: Transaction, senderKey: string, { body }: Content): boolean {
        if (body === null || !this.hides(senderKey)) return false;
        const skipped = this.#skipped(tx);
        if (!skipped.includes(senderKey))
            tx.put(skippedAuthors, {
                community: this.#deps.store.id,
                chatKeys: [...skipped, senderKey],
            });
        return true;
    }

    /** Takes hidden posts out of a channel's counts and its preview. */
    async #recount(tx: Transaction, id: string): Promise<void> {
        const { ownKey } = this.#deps;
        const conversation = tx.peek(conversations, id);
        if (!conversation) return;
        const readUpTo = tx.peek(readMarks, id)?.clock ?? -1;
        let last: Message | undefined;
        let unreadCount = 0;
        for await (const message of this.#shownIn(id)) {
            last ??= message;
            if (
                message.clock <= readUpTo ||
                unreadCount === conversation.unreadCount
            )
                break;
            if (isReadable(message, ownKey)) unreadCount++;
        }
        tx.put(conversations, {
            ...conversation,
            last: last ? previewOf(last) : null,
            unreadCount,
        });
    }

    async #review(): Promise<void> {
        const { db, onChange, store } = this.#deps;
        const hidden = db
            .all(contactRecords)
            .map(({ publicKey }) => publicKey)
            .filter((key) => this.hides(key));
        const listed = hidden.join();
        if (listed === this.#counted || store.isGone) return;
        for (const channel of store.state?.channels ?? []) {
            const id = conversationIdOf(store.id, channel.id);
            await store.transact(async (tx) => {
                await this.#recount(tx, id);
                const counted = tx.peek(unreadMentions, id);
                const posts = counted?.posts?.filter(
                    ({ key }) => !hidden.some((each) => key.includes(each)),
                );
                if (counted && posts)
                    tx.put(unreadMentions, { ...counted, posts });
            });
        }
        this.#counted = listed;
        onChange();
    }

    /** Newest first. */
    async *#shownIn(conversationId: string): AsyncGenerator<Message> {
        let before: Message | undefined;
        do {
            const page = await this.#deps.history.page(conversationId, {
                before,
            });
            yield* page.filter(({ senderKey }) => !this.hides(senderKey));
            before = page[PAGE_SIZE - 1];
        } while (before);
    }

    #skipped(records: Pick<Transaction, "peek">): string[] {
        const { id } = this.#deps.store;
        return records.peek(skippedAuthors, id)?.chatKeys ?? [];
    }
}
