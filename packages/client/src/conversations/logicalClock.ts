import type { Transaction } from "../core/database/index.ts";

import { FIRST_PLACE } from "./places.ts";
import { type Conversation, conversations, typeOf } from "./records.ts";

/** Later than any real date. Above it a peer moves the clock only in small steps, so nobody can exhaust it. */
const MAX_FREE_CLOCK = 2 ** 48;
const MAX_CLOCK_STEP = 2 ** 16;

/** Moves the conversation's clock up to one that an author gave, or to a post's place, and returns the value to keep. */
export function advanceClock(
    tx: Transaction,
    conversationId: string,
    given: number,
): number {
    const conversation = tx.peek(conversations, conversationId);
    const highest =
        typeOf(conversationId) === "channel"
            ? Infinity
            : Math.max(
                  MAX_FREE_CLOCK,
                  (conversation?.clock ?? 0) + MAX_CLOCK_STEP,
              );
    const clock = Math.min(given, highest);
    if (conversation && clock > conversation.clock)
        tx.put(conversations, { ...conversation, clock });
    return clock;
}

/** A clock later than any that this device has seen in the conversation. In a channel it is short of the next post's place. */
export function nextClock(
    tx: Transaction,
    conversationId: string,
    now: number,
): number {
    const next = (tx.peek(conversations, conversationId)?.clock ?? 0) + 1;
    const lowest = typeOf(conversationId) === "channel" ? FIRST_PLACE + 1 : now;
    return advanceClock(tx, conversationId, Math.max(lowest, next));
}

/**
 * Makes what is written next outrank something stored, which may have come by sync or by a pairing's copy,
 * and from a device whose clock is ahead.
 */
export function outrank(
    tx: Transaction,
    conversation: Conversation,
    stored: undefined | { clock: number },
): void {
    if (stored && stored.clock > conversation.clock)
        tx.put(conversations, { ...conversation, clock: stored.clock });
}
