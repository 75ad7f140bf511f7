import { z } from "zod";

import type { Database } from "../../core/database/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { Chats } from "../chats.ts";
import type { History } from "../history.ts";

import { defineCollection } from "../../core/database/index.ts";
import { defineKind } from "../kind.ts";
import { conversations } from "../records.ts";
import { draftRecords } from "./draft.ts";

const clearSchema = z.object({ conversationId: z.string(), upTo: z.int() });

const clearKind = defineKind("clear", clearSchema);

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
    tasks: Tasks;
}

/** Deletes a whole conversation, on all of the person's devices. */
export class ConversationDeleter {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chats, db, ownKey, tasks } = deps;
        chats.onControlMessage(clearKind, (tx, clear, arrival) => {
            if (arrival.senderKey !== ownKey) return;
            tx.put(pendingClears, { ...clear, keepsUnsent: !arrival.isLocal });
            tx.delete(draftRecords, clear.conversationId);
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

    async #finishPending(): Promise<void> {
        const { db, history } = this.#deps;
        for (const { conversationId, upTo, ...options } of db.all(
            pendingClears,
        )) {
            await history.clear(conversationId, upTo, options);
            await db.transact((tx) => {
                if (tx.peek(pendingClears, conversationId)?.upTo === upTo)
                    tx.delete(pendingClears, conversationId);
            });
        }
    }
}
