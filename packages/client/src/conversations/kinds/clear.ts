import { z } from "zod";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Sync } from "../../core/sync/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { Chats } from "../chats.ts";
import type { Arrival } from "../driver.ts";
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
/** As many ids as fit in one control message. */
const MAX_LATE = 500;

const clearSchema = z.object({ conversationId: z.string(), upTo: z.int() });

/** The ids of messages up to that clock which came after the deletion, so that nobody has seen them yet. */
const lateSchema = z.array(z.string()).max(MAX_LATE).optional();

const clearKind = defineKind("clear", clearSchema.extend({ late: lateSchema }));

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
        late: lateSchema,
    }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});

type PendingClear = z.infer<typeof pendingClears.schema>;

/** Deletions of which the other devices are told once this one has read its mail, and so knows what came late. */
export const untoldClears = defineCollection({
    name: "untoldClearings",
    schema: clearSchema.extend({ late: lateSchema }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});

function begin(tx: Transaction, clear: PendingClear): void {
    const { conversationId, keepsUnsent } = clear;
    // An earlier one that is still under way may reach further.
    const upTo = Math.max(
        clear.upTo,
        tx.peek(pendingClears, conversationId)?.upTo ?? 0,
    );
    tx.put(pendingClears, { ...clear, upTo });
    if (upTo > (tx.peek(clearMarks, conversationId)?.upTo ?? 0))
        tx.put(clearMarks, { conversationId, upTo });
    discardDraft(tx, conversationId);
    // Otherwise a deletion or timer that can never arrive would keep the conversation in the list.
    for (const record of tx.all(undelivered))
        if (
            record.conversationId === conversationId &&
            record.change?.outlivesMessage &&
            record.state === "failed" &&
            (!keepsUnsent || record.leftAt)
        )
            untrack(tx, record);
}

/** A sender's clock can be behind, so a place before the deletion does not show that a message came before it. */
export async function noteLate(
    tx: Transaction,
    {
        content: { clock: given, id },
        conversationId,
        place,
        senderKey,
    }: Arrival,
): Promise<void> {
    const clock = place ?? given;
    for (const collection of [pendingClears, untoldClears]) {
        const clear = tx.peek(collection, conversationId);
        const late = clear?.late ?? [];
        if (!clear || clock > clear.upTo || late.length === MAX_LATE) continue;
        const known = await tx.get(
            messages,
            messageKey({ conversationId, id, senderKey }),
        );
        if (!known || known.awaited)
            tx.put(collection, { ...clear, late: [...late, id] });
    }
}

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
        chats.onControlMessage(
            clearKind,
            (tx, clear, { deviceId = "", isLocal, senderKey }) => {
                if (senderKey !== ownKey || isLocal) return;
                const { conversationId } = clear;
                // A device sends what it had queued before it reads of the deletion.
                const unknown = chats
                    .driverOf(conversationId)
                    .unknownTo?.(tx, deviceId, conversationId);
                const late = [...(clear.late ?? []), ...(unknown ?? [])].slice(
                    0,
                    MAX_LATE,
                );
                begin(tx, { ...clear, keepsUnsent: true, late });
            },
        );
        chats.onMessage(noteLate);
        const job = tasks.job(() => this.#finishPending());
        db.watch(pendingClears, job.wake);
        job.wake();
    }

    async delete(conversationId: string): Promise<void> {
        await this.#deps.db.transact((tx) => {
            const upTo = tx.peek(conversations, conversationId)?.clock ?? 0;
            begin(tx, { conversationId, upTo });
            tx.put(untoldClears, { conversationId, upTo });
        });
        await this.#finishPending();
    }

    /** Call it only once the mail that was waiting has been read. */
    async tellOtherDevices(tx: Transaction): Promise<void> {
        const { chats, ownKey } = this.#deps;
        for (const clear of tx.all(untoldClears)) {
            tx.delete(untoldClears, clear.conversationId);
            await chats.sendControlMessage(tx, ownKey, clearKind, clear);
        }
    }

    /** Erases a conversation's messages up to a clock, and hides it if none is left. */
    async #erase({
        conversationId,
        keepsUnsent,
        upTo,
    }: PendingClear): Promise<void> {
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
                const late = new Set(
                    tx.peek(pendingClears, conversationId)?.late,
                );
                for (const message of due)
                    if (
                        !late.has(message.id) &&
                        !(keepsUnsent && hasNeverLeft(tx, message))
                    )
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
        for (const clear of db.all(pendingClears)) {
            const { conversationId, upTo } = clear;
            await this.#erase(clear);
            await db.transact((tx) => {
                if (tx.peek(pendingClears, conversationId)?.upTo === upTo)
                    tx.delete(pendingClears, conversationId);
            });
        }
    }
}
