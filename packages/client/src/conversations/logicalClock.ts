import type { Transaction } from "../core/database/index.ts";

import { type Conversation, conversations } from "./records.ts";

/** Later than any real date. Above it a peer moves the clock only in small steps, so nobody can exhaust it. */
const MAX_FREE_CLOCK = 2 ** 48;
const MAX_CLOCK_STEP = 2 ** 16;

/** Moves the conversation's clock up to one that an author gave, and returns the value to keep. */
export function advanceClock(
    tx: Transaction,
    conversationId: string,
    given: number,
): number {
    const conversation = tx.peek(conversations, conversationId);
    const clock = Math.min(
        given,
        Math.max(MAX_FREE_CLOCK, (conversation?.clock ?? 0) + MAX_CLOCK_STEP),
    );
    if (conversation && clock > conversation.clock)
        tx.put(conversations, { ...conversation, clock });
    return clock;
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
