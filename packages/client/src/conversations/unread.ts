import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";

import {
    conversations,
    type Message,
    messages,
    readMarks,
    SYSTEM_SENDER,
} from "./records.ts";

/** Counts what is unread, in step with how far the person's other devices have read. */
export class Unread {
    readonly #account: Account;

    constructor(account: Account) {
        this.#account = account;
        account.db.watch(readMarks, (changes) => {
            for (const { after } of changes) {
                if (after && after.deviceId !== account.self.device.id)
                    account.tasks.run(() =>
                        this.#recount(after.conversationId, after.clock),
                    );
            }
        });
    }

    /** Whether a stored message is in its conversation's count. */
    includes(tx: Transaction, message: Message): boolean {
        const mark = tx.peek(readMarks, message.conversationId);
        return (
            this.#isFromOthers(message) && message.clock > (mark?.clock ?? -1)
        );
    }

    /** Whether a message that has just arrived adds to the count. */
    isNews(tx: Transaction, message: Message): boolean {
        const mark = tx.peek(readMarks, message.conversationId);
        const readElsewhere =
            mark !== undefined &&
            mark.deviceId !== this.#account.self.device.id &&
            message.clock <= mark.clock;
        return this.#isFromOthers(message) && !readElsewhere;
    }

    markRead(tx: Transaction, conversationId: string): void {
        const conversation = tx.peek(conversations, conversationId);
        if (!conversation || conversation.unreadCount === 0) return;
        const clock = Math.max(
            conversation.last?.clock ?? 0,
            tx.peek(readMarks, conversationId)?.clock ?? 0,
        );
        tx.put(conversations, { ...conversation, unreadCount: 0 });
        tx.put(readMarks, {
            conversationId,
            clock,
            deviceId: this.#account.self.device.id,
        });
    }

    #isFromOthers({ senderKey }: Message): boolean {
        return (
            senderKey !== this.#account.self.chatKey &&
            senderKey !== SYSTEM_SENDER
        );
    }

    /** Another device has read up to this clock. */
    #recount(conversationId: string, clock: number): Promise<void> {
        const { db } = this.#account;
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
                later.filter((message) => this.#isFromOthers(message)).length +
                uncommitted;
            if (unreadCount < conversation.unreadCount)
                tx.put(conversations, { ...conversation, unreadCount });
        });
    }
}
