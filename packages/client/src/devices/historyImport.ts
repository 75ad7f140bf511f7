import type {
    Conversation,
    History,
    Message,
    Undelivered,
} from "../conversations/index.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { HistoryRecord } from "./historyRecords.ts";

import { profiles } from "../contacts/index.ts";
import {
    conversations,
    messageKey,
    messages,
    queuePrefetch,
    saveFilePart,
    undelivered,
    undeliveredKey,
} from "../conversations/index.ts";
import { pacer } from "../core/tasks/index.ts";
import { wasDeliveredEarly } from "../direct/index.ts";
import { fromVersioned } from "./historyRecords.ts";

/** Whether its conversation was deleted here, with everything up to this message. */
function isCleared(
    tx: Transaction,
    { clock, conversationId }: Message,
): boolean {
    const conversation = tx.peek(conversations, conversationId);
    return conversation?.hidden === true && clock <= conversation.clock;
}

/** Nothing on this device will send what was queued on another, so it waits for Retry. */
export function unqueued<Item extends Pick<Message, "failure" | "state">>(
    item: Item,
    failure: string,
): Item {
    return item.state === "queued"
        ? { ...item, failure, state: "failed" }
        : item;
}

interface Deps {
    clock: Clock;
    history: History;
    ownKey: string;
    /** The failure that a change gets which was still queued where it comes from. */
    unsentReason: string;
}

/** Merges exported records into the history. What is already here, or was deleted here, stays as it is. */
export class HistoryImporter {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Resolves to the number of messages that were new. It throws `NewerFormatError` for a later release's records. */
    async merge(tx: Transaction, records: HistoryRecord[]): Promise<number> {
        const { clock, history, ownKey } = this.#deps;
        const yieldToUi = pacer(clock);
        const opened = records.map((record) =>
            record.type === "message"
                ? {
                      ...record,
                      message: fromVersioned(messages, record.message),
                  }
                : record,
        );
        await tx.load(
            messages,
            opened.flatMap((record) =>
                record.type === "message" ? messageKey(record.message) : [],
            ),
        );
        let added = 0;
        for (const record of opened) {
            if (record.type === "conversation") {
                this.#mergeConversation(
                    tx,
                    fromVersioned(conversations, record.conversation),
                );
                const profile =
                    record.profile && fromVersioned(profiles, record.profile);
                if (profile && !tx.peek(profiles, profile.publicKey))
                    tx.put(profiles, profile);
            } else if (record.type === "part") {
                await saveFilePart(tx, record, record.index, record.blob);
            } else if (!isCleared(tx, record.message)) {
                const { changes = [], message, read } = record;
                if (await history.add(tx, message, { read })) {
                    added += 1;
                    await this.#mergeStates(
                        tx,
                        message,
                        changes.map((change) =>
                            fromVersioned(undelivered, change),
                        ),
                    );
                    // The device that it comes from may never have fetched its file.
                    await queuePrefetch(tx, message, {
                        now: clock.now(),
                        ownKey,
                    });
                }
            }
            await yieldToUi();
        }
        return added;
    }

    /** The other device may have reported a receipt while this record was on its way. */
    async #mergeStates(
        tx: Transaction,
        message: Message,
        changes: Undelivered[],
    ): Promise<void> {
        const { history, unsentReason } = this.#deps;
        for (const change of changes)
            tx.put(undelivered, unqueued(change, unsentReason));
        for (const ref of [message, ...changes])
            if (
                tx.peek(undelivered, undeliveredKey(ref)) &&
                (await wasDeliveredEarly(tx, ref.id))
            )
                await history.setState(tx, ref, "delivered");
    }

    /** Every contact gets an empty chat on a new device, so one that was deleted has to be hidden again. */
    #mergeConversation(
        tx: Transaction,
        { clock, createdAt, hidden, id }: Conversation,
    ): void {
        const own = this.#deps.history.ensureConversation(tx, id);
        if (own.last) return;
        tx.put(conversations, {
            ...own,
            createdAt: Math.min(own.createdAt, createdAt),
            ...(hidden && { clock: Math.max(own.clock, clock), hidden }),
        });
    }
}
