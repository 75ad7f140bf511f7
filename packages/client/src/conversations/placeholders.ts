import { z } from "zod";

import { DAY } from "@ecmw/wire";

import type { Transaction } from "../core/database/index.ts";

import { defineCollection } from "../core/database/index.ts";
import { TEXT_KIND } from "./content.ts";
import { LONGEST_DELAY, wasEditedInTime } from "./editWindow.ts";
import {
    annotationsOf,
    expiries,
    type Message,
    messages,
    retracted,
    RETRACTED_KIND,
    typeOf,
} from "./records.ts";

const BUDGET_PERIOD = 30 * DAY;
/** A channel is read newest first, so there a change often comes before its post. */
export const PLACEHOLDER_BUDGET = { channel: 1000, direct: 200 };
const CHARACTERS_PER_UNIT = 500;

/** What each person has spent on changes to messages that this device lacks. */
export const placeholderBudgets = defineCollection({
    name: "placeholderBudgets",
    schema: z.object({
        conversationId: z.string(),
        senderKey: z.string(),
        since: z.number(),
        spent: z.int(),
    }),
    key: budgetKey,
    scope: ({ conversationId }) => conversationId,
});

function budgetKey({
    conversationId,
    senderKey,
}: Pick<Message, "conversationId" | "senderKey">): string {
    return `${senderKey} ${conversationId}`;
}

/** Returns false if the sender's budget cannot pay for this placeholder. */
export async function chargeFor(
    tx: Transaction,
    { body, conversationId }: Message,
    senderKey: string,
    now: number,
): Promise<boolean> {
    const owner = { conversationId, senderKey };
    const known = await tx.get(placeholderBudgets, budgetKey(owner));
    const budget =
        known && now - known.since < BUDGET_PERIOD
            ? known
            : { ...owner, since: now, spent: 0 };
    const spent =
        budget.spent + 1 + Math.floor(body.length / CHARACTERS_PER_UNIT);
    if (spent > PLACEHOLDER_BUDGET[typeOf(conversationId)]) return false;
    tx.put(placeholderBudgets, { ...budget, spent });
    return true;
}

/** Keeps it for as long as its message may still come. */
export function savePlaceholder(
    tx: Transaction,
    placeholder: Message,
    now: number,
): void {
    tx.put(messages, placeholder);
    tx.put(expiries, { ...placeholder, at: Math.floor(now) + LONGEST_DELAY });
}

/** A message with the changes that came before it. A placeholder's `sentAt` is that of its edit. */
export function withEarlyChanges(
    message: Message,
    early: Message | undefined,
): Message {
    // A sender chooses the kind, and nobody could delete content that came as already retracted.
    if (message.kind === RETRACTED_KIND || early?.kind === RETRACTED_KIND)
        return retracted(message);
    if (!early) return message;
    const { body, edit, mentions, sentAt } = early;
    const isEdited =
        edit && message.kind === TEXT_KIND && wasEditedInTime(message, sentAt);
    return {
        ...message,
        ...annotationsOf(early),
        ...(isEdited && { body, edit, mentions }),
    };
}
