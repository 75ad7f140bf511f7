import { z } from "zod";

import type { Database } from "../../core/database/index.ts";
import type { Sync } from "../../core/sync/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { Chats } from "../chats.ts";
import type { History } from "../history.ts";

import { defineCollection } from "../../core/database/index.ts";
import { discardDraft } from "../draftRecords.ts";
import { defineKind } from "../kind.ts";
import {
    conversations,
    type Message,
    messageKey,
    messages,
} from "../records.ts";
import { hasNeverLeft, undelivered, untrack } from "../undelivered.ts";

const ERASED_PER_COMMIT = 256;

const clearSchema = z.object({ conversationId: z.string(), upTo: z.int() });

const clearKind = defineKind("clear", clearSchema);

/** How far each conversation was deleted. It syncs, so that a backup brings none of that back to a later device. */
export const clearMarks = defineCollection({
    name: "clearMarks",
    schema: clearSchema,
    resident: true,
    key: ({ conversationId }) => conversationId,
});

/** Deletions under way, so that one which a lock interrupts is finished later. */
const pendingClears = defineCollection({
    name: "clearings",
    schema: clearSchema.extend({
        /** Asked for on another device, which could not warn of what has not left this one. */
        keepsUnsent: z.boolean().optional(),
    }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});

interface Deps {
    chats: Chats;
    db: Database;
    history: History;
    ownKey: string;
    sync: Sync;
    tasks: Tasks;
}

/** Deletes a whole conversation, on all of the person's devices. */
export class ConversationDeleter {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chats, db, ownKey, sync, tasks } = deps;
        sync.register(clearMarks, { rank: ({ upTo }) => upTo });
        chats.onControlMessage(clearKind, (tx, clear, arrival) => {
            if (arrival.senderKey !== ownKey) return;
            if (
                clear.upTo >
                (tx.peek(clearMarks, clear.conversationId)?.upTo ?? 0)
            )
                tx.put(clearMarks, clear);
            tx.put(pendingClears, { ...clear, keepsUnsent: !arrival.isLocal });
            discardDraft(tx, clear.conversationId);
            // Otherwise a deletion or timer that can never arrive would keep the conversation in the list.
            for (const record of tx.all(undelivered))
                if (
                    record.conversationId === clear.conversationId &&
                    record.change?.outlivesMessage &&
                    record.state === "failed" &&
                    (arrival.isLocal ?? record.leftAt)
                )
                    untrack(tx, record);
        });
        const job = tasks.job(() => this.#finishPending());
        db.watch(pendingClears, job.wake);
        job.wake();
    }

    async delete(conversationId: string): Promise<void> {
        const { chats, db, ownKey } = this.#deps;
        await db.transact((tx) =>
            chats.sendControlMessage(tx, ownKey, clearKind, {
                conversationId,
                upTo: tx.peek(conversations, conversationId)?.clock ?? 0,
            }),
        );
        await this.#finishPending();
    }

    /** Erases a conversation's messages up to a clock, and hides it if none is left. */
    async #erase(
        conversationId: string,
        upTo: number,
        keepsUnsent = false,
    ): Promise<void> {
        const { db, history } = this.#deps;
        for (let after: Message | undefined, more = true; more;) {
            const oldest = await history.page(conversationId, {
                after: after ?? { clock: -1 },
                limit: ERASED_PER_COMMIT,
            });
            const due = oldest.filter(({ clock }) => clock <= upTo);
            more = due.length === ERASED_PER_COMMIT;
            after = due.at(-1);
            await db.transact(async (tx) => {
                await tx.load(messages, due.map(messageKey));
                for (const message of due)
                    if (!keepsUnsent || !hasNeverLeft(tx, message))
                        await history.erase(tx, message);
                const left = tx.peek(conversations, conversationId);
                if (left?.last === null)
                    tx.put(conversations, {
                        ...left,
                        hidden: true,
                        unreadCount: 0,
                    });
            });
        }
    }

    async #finishPending(): Promise<void> {
        const { db } = this.#deps;
        for (const { conversationId, keepsUnsent, upTo } of db.all(
            pendingClears,
        )) {
            await this.#erase(conversationId, upTo, keepsUnsent);
            await db.transact((tx) => {
                if (tx.peek(pendingClears, conversationId)?.upTo === upTo)
                    tx.delete(pendingClears, conversationId);
            });
        }
    }
}
