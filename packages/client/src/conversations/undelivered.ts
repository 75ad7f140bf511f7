import { z } from "zod";

import type { Database, Transaction } from "../core/database/index.ts";

import { defineCollection, ONLY } from "../core/database/index.ts";
import { contentSchema } from "./content.ts";
import { pageOf } from "./pages.ts";
import {
    conversations,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    RETRACTED_KIND,
    typeOf,
} from "./records.ts";

export const NEW_DEVICE = "They have a new device";
export const NOT_DELIVERED = "Not delivered";

const INDEXED_PER_COMMIT = 500;

export type SendState = Message["state"];

const undeliveredSchema = z.object({
    conversationId: z.string(),
    /** The content's id. */
    id: z.string(),
    clock: z.int(),
    state: z.enum(["queued", "sent", "failed"]),
    failure: z.string().nullable(),
    /** When the server last took it. Null if it has never left this device. */
    leftAt: z.number().nullable(),
    /** The key of the message that shows its state. Null once that is erased. */
    shownOn: z.string().nullable(),
    /** An edit, deletion, reaction or timer, kept for Retry. Null for a message, which is in the history. */
    change: z
        .object({ content: contentSchema, outlivesMessage: z.boolean() })
        .nullable(),
});
export type Undelivered = z.infer<typeof undeliveredSchema>;

export function undeliveredKey({
    conversationId,
    id,
}: Pick<MessageRef, "conversationId" | "id">): string {
    return `${id} ${conversationId}`;
}

/** Every message and change of this person's that has not reached the others, in chats and channels alike. */
export const undelivered = defineCollection({
    name: "undelivered",
    schema: undeliveredSchema,
    resident: true,
    key: undeliveredKey,
    position: ({ clock }) => clock,
});

/** Present once the messages from before `undelivered` existed are in it. */
const undeliveredIndexed = defineCollection({
    name: "undeliveredIndexed",
    schema: z.object({}),
    resident: true,
    key: () => ONLY,
});

/** A channel has no receipts, so a post is done once the server has it. */
function isDone(conversationId: string, state: SendState): boolean {
    return (
        state === "delivered" ||
        (state === "sent" && typeOf(conversationId) === "channel")
    );
}

/** A new device fails many at once, and what has lost its message has no place for a Retry of its own. */
export function sharesRetry({
    failure,
    shownOn,
    state,
}: Pick<Undelivered, "failure" | "shownOn" | "state">): boolean {
    return state === "failed" && (failure === NEW_DEVICE || shownOn === null);
}

/** Saves the record in its new state, or drops it once it is done. */
export function saveState(
    tx: Transaction,
    record: Omit<Undelivered, "state"> & { state: SendState },
    now: number,
): void {
    const { conversationId, state } = record;
    if (state === "delivered" || isDone(conversationId, state)) {
        untrack(tx, record);
        return;
    }
    const leftAt = state === "sent" ? now : record.leftAt;
    tx.put(undelivered, { ...record, leftAt, state });
}

/** Follows the state of one of this person's own messages. `since` is when it got that state. */
export function trackMessage(
    tx: Transaction,
    message: Message,
    since = message.arrivedAt ?? message.sentAt,
): void {
    if (message.kind === RETRACTED_KIND) {
        untrack(tx, message);
        return;
    }
    const { clock, conversationId, failure, id, state } = message;
    const leftAt =
        tx.peek(undelivered, undeliveredKey(message))?.leftAt ??
        (hasLeft(message) ? since : null);
    const shownOn = messageKey(message);
    const fields = { clock, conversationId, failure, id, leftAt, shownOn };
    saveState(tx, { ...fields, change: null, state }, since);
}

export async function changeState(
    tx: Transaction,
    ref: MessageRef,
    next: Pick<Message, "failure" | "state">,
    now: number,
): Promise<void> {
    const record = tx.peek(undelivered, undeliveredKey(ref));
    if (record?.change) {
        saveState(tx, { ...record, ...next }, now);
        return;
    }
    const before = await tx.get(messages, messageKey(ref));
    if (
        !before ||
        before.deleted ||
        before.kind === RETRACTED_KIND ||
        isDone(ref.conversationId, before.state)
    )
        return;
    const after = { ...before, ...next };
    tx.put(messages, after);
    trackMessage(tx, after, now);
}

export function untrack(
    tx: Transaction,
    ref: Pick<MessageRef, "conversationId" | "id">,
): void {
    if (tx.peek(undelivered, undeliveredKey(ref)))
        tx.delete(undelivered, undeliveredKey(ref));
}

/** Whether its state shows that the server took it. */
function hasLeft({ failure, state }: Message): boolean {
    return state === "failed"
        ? failure === NEW_DEVICE || failure === NOT_DELIVERED
        : state !== "queued";
}

/** Unlike `hasLeft`, this also knows of a message that left once and is being retried. */
export function hasNeverLeft(
    tx: Pick<Transaction, "peek">,
    message: Message,
): boolean {
    return (
        !hasLeft(message) &&
        !tx.peek(undelivered, undeliveredKey(message))?.leftAt
    );
}

/** Reads the history once, for what release 0.1.0 left queued, sent or failed. */
export async function indexUndelivered(
    db: Database,
    ownKey: string,
): Promise<void> {
    if (db.peek(undeliveredIndexed, ONLY)) return;
    for (const { id } of db.all(conversations)) {
        let before: Message | undefined;
        do {
            const limit = INDEXED_PER_COMMIT;
            const page = await pageOf(db, id, { before, limit });
            const keys = page
                .filter(({ senderKey }) => senderKey === ownKey)
                .filter(({ state }) => !isDone(id, state))
                .map(messageKey);
            await db.transact(async (tx) => {
                await tx.load(messages, keys);
                for (const message of keys.map((key) =>
                    tx.loaded(messages, key),
                ))
                    if (
                        message &&
                        !tx.peek(undelivered, undeliveredKey(message))
                    )
                        trackMessage(tx, message);
            });
            before = page[limit - 1];
        } while (before);
    }
    await db.transact((tx) => tx.put(undeliveredIndexed, {}));
}
