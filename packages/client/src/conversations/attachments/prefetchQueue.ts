import { z } from "zod";

import { countSchema, DAY } from "@ecmw/wire";
import { BLOB_DAYS } from "@ecmw/wire/blobs";

import type { Transaction } from "../../core/database/index.ts";

import { defineCollection } from "../../core/database/index.ts";
import {
    type Message,
    messageKey,
    type MessageRef,
    typeOf,
} from "../records.ts";
import { attachmentOf } from "./attachment.ts";

/** So that nobody can make each look at the queue long. */
const MOST_WAITING = 1000;

const prefetchSchema = z.object({
    conversationId: z.string(),
    id: z.string(),
    senderKey: z.string(),
    size: countSchema,
    arrivedAt: z.int(),
    partsDone: countSchema,
    /** What it has taken of its sender's budget. */
    bytes: countSchema,
    /** "dropped": the server no longer has it. */
    state: z.enum(["waiting", "done", "dropped"]),
});
export type Prefetch = z.infer<typeof prefetchSchema>;

/** Files that arrived and have not been opened. Those that wait are listed by sender, oldest first. */
export const prefetches = defineCollection({
    name: "prefetches",
    schema: prefetchSchema,
    key: messageKey,
    scope: ({ senderKey, state }) => (state === "waiting" ? senderKey : ""),
    position: ({ arrivedAt }) => arrivedAt,
});

const budgetSchema = z.object({
    senderKey: z.string(),
    waiting: countSchema,
    /** Of their files that were fetched unasked and are still unopened. */
    storedBytes: countSchema,
    /** The traffic that they caused on one day, which deleting a file does not give back. */
    traffic: z.object({ day: z.int(), bytes: countSchema }),
});

export const prefetchBudgets = defineCollection({
    name: "prefetchBudgets",
    schema: budgetSchema,
    resident: true,
    key: ({ senderKey }) => senderKey,
});

/** Whether the server's time for a file that arrived then is over. */
export function isPastKeeping(arrivedAt: number, now: number): boolean {
    return now - arrivedAt > BLOB_DAYS * DAY;
}

export function arrivalOf(
    message: Pick<Message, "arrivedAt" | "sentAt">,
): number {
    return Math.max(0, Math.floor(message.arrivedAt ?? message.sentAt));
}

/** Saves a record, or deletes it if `after` is null, and keeps its sender's totals in step. */
export function replacePrefetch(
    tx: Transaction,
    before: null | Prefetch,
    after: null | Prefetch,
): void {
    const record = after ?? before;
    if (!record) return;
    if (after) tx.put(prefetches, after);
    else tx.delete(prefetches, messageKey(record));
    const { senderKey } = record;
    const budget = tx.peek(prefetchBudgets, senderKey);
    const change = (of: (prefetch: Prefetch) => number): number =>
        (after ? of(after) : 0) - (before ? of(before) : 0);
    const totals = {
        senderKey,
        waiting:
            (budget?.waiting ?? 0) +
            change(({ state }) => Number(state === "waiting")),
        storedBytes: (budget?.storedBytes ?? 0) + change(({ bytes }) => bytes),
        traffic: budget?.traffic ?? { day: 0, bytes: 0 },
    };
    if (totals.waiting + totals.storedBytes + totals.traffic.bytes > 0)
        tx.put(prefetchBudgets, totals);
    else tx.delete(prefetchBudgets, senderKey);
}

/** Takes the file of a direct message, or of one's own post. A stranger's waits until they are accepted. */
export async function queuePrefetch(
    tx: Transaction,
    message: MessageRef & Pick<Message, "arrivedAt" | "data" | "sentAt">,
    { now, ownKey }: { now: number; ownKey: string },
): Promise<void> {
    const { conversationId, id, senderKey } = message;
    const size = attachmentOf(message)?.size;
    const arrivedAt = arrivalOf(message);
    if (
        size === undefined ||
        (typeOf(conversationId) === "channel" && senderKey !== ownKey) ||
        isPastKeeping(arrivedAt, now) ||
        (tx.peek(prefetchBudgets, senderKey)?.waiting ?? 0) >= MOST_WAITING ||
        (await tx.get(prefetches, messageKey(message)))
    )
        return;
    replacePrefetch(tx, null, {
        conversationId,
        id,
        senderKey,
        size,
        arrivedAt,
        partsDone: 0,
        bytes: 0,
        state: "waiting",
    });
}

/** A file that was opened or deleted no longer counts against its sender. */
export async function forgetPrefetch(
    tx: Transaction,
    ref: MessageRef,
): Promise<void> {
    const prefetch = await tx.get(prefetches, messageKey(ref));
    replacePrefetch(tx, prefetch ?? null, null);
}
