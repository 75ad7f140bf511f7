import type { Database, Transaction } from "../core/database/index.ts";
import type { Tasks } from "../core/tasks/index.ts";

import { moveReadMark } from "./moves.ts";
import {
    conversations,
    isReadable,
    type Message,
    messages,
    readMarks,
    typeOf,
} from "./records.ts";

export interface ReadListener {
    /** Whether the conversation has something to read that its unread count leaves out. */
    hasUnread(tx: Transaction, conversationId: string): boolean;
    /** Runs once the person has read it on this device. */
    onRead(tx: Transaction, conversationId: string): void;
}

interface Deps {
    db: Database;
    deviceId: string;
    ownKey: string;
    tasks: Tasks;
}

/** Counts what is unread, in step with how far the person's other devices have read. */
export class Unread {
    readonly listeners: ReadListener[] = [];
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        deps.db.watch(readMarks, (changes) => {
            for (const { after } of changes) {
                if (after && after.deviceId !== deps.deviceId)
                    deps.tasks.run(() =>
                        this.#recount(after.conversationId, after.clock),
                    );
            }
        });
    }

    /** Takes a message that is erased or retracted out of the count, if it was in it. */
    uncount(tx: Transaction, message: Message): void {
        const conversation = tx.peek(conversations, message.conversationId);
        const mark = tx.peek(readMarks, message.conversationId);
        if (
            conversation?.unreadCount &&
            isReadable(message, this.#deps.ownKey) &&
            message.clock > (mark?.clock ?? -1)
        )
            tx.put(conversations, {
                ...conversation,
                unreadCount: conversation.unreadCount - 1,
            });
    }

    /** Whether a message that has just arrived adds to the count. */
    isNews(tx: Transaction, message: Message): boolean {
        const mark = tx.peek(readMarks, message.conversationId);
        const readElsewhere =
            mark !== undefined &&
            mark.deviceId !== this.#deps.deviceId &&
            message.clock <= mark.clock;
        return isReadable(message, this.#deps.ownKey) && !readElsewhere;
    }

    markRead(tx: Transaction, conversationId: string): void {
        const conversation = tx.peek(conversations, conversationId);
        if (!conversation) return;
        if (
            conversation.unreadCount === 0 &&
            !this.listeners.some((each) => each.hasUnread(tx, conversationId))
        )
            return;
        const { deviceId } = this.#deps;
        const mark = tx.peek(readMarks, conversationId) ?? {
            conversationId,
            clock: 0,
        };
        // A channel's own clock also covers its edits, which can add a mention.
        const newest =
            typeOf(conversationId) === "channel"
                ? conversation.clock
                : (conversation.last?.clock ?? 0);
        tx.put(conversations, { ...conversation, unreadCount: 0 });
        moveReadMark(tx, { ...mark, deviceId }, Math.max(newest, mark.clock));
        for (const each of this.listeners) each.onRead(tx, conversationId);
    }

    /** Another device has read up to this clock. */
    #recount(conversationId: string, clock: number): Promise<void> {
        const { db } = this.#deps;
        return db.transact(async (tx) => {
            const conversation = tx.peek(conversations, conversationId);
            if (!conversation || conversation.unreadCount === 0) return;
            const later = await db.list(messages, {
                from: { position: clock },
                scope: conversationId,
            });
            const uncommitted = Math.max(
                0,
                conversation.unreadCount -
                    (db.peek(conversations, conversationId)?.unreadCount ?? 0),
            );
            const unreadCount =
                later.filter((message) =>
                    isReadable(message, this.#deps.ownKey),
                ).length + uncommitted;
            if (unreadCount < conversation.unreadCount)
                tx.put(conversations, { ...conversation, unreadCount });
        });
    }
}
