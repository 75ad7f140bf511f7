import { endOfDay } from "date-fns/endOfDay";

import type { TimelineView } from "@ecmw/client/conversations";

import {
    type Message,
    messageKey,
    reactionKind,
} from "@ecmw/client/conversations";

const GROUP_WITHIN_MS = 5 * 60_000;

export interface MessageRow {
    key: string;
    message: Message;
    /** Has the date above it. */
    startsDay: boolean;
    /** Has the "New messages" divider above it. */
    startsUnread: boolean;
    /** The first of a run by one author. */
    startsGroup: boolean;
}

export function buildRows({
    firstUnread,
    hasOlder,
    messages,
}: Pick<TimelineView, "firstUnread" | "hasOlder" | "messages">): MessageRow[] {
    // Dates only go forward, so a sender's slow clock cannot repeat yesterday's divider.
    let dayEndsAt = -Infinity;
    return messages.map((message, index) => {
        const key = messageKey(message);
        const previous = messages[index - 1];
        const isLaterDay = message.sentAt > dayEndsAt;
        if (isLaterDay) dayEndsAt = endOfDay(message.sentAt).getTime();
        const startsUnread = key === firstUnread;
        return {
            key,
            message,
            startsDay: isLaterDay && (index > 0 || !hasOlder),
            startsUnread,
            startsGroup:
                isLaterDay ||
                startsUnread ||
                previous?.senderKey !== message.senderKey ||
                message.sentAt - previous.sentAt > GROUP_WITHIN_MS,
        };
    });
}

export interface ReactionTally {
    emoji: string;
    senderKeys: string[];
}

/** The most frequent first, and in the same order on every device. */
export function tallyReactions(message: Message): ReactionTally[] {
    const tallies = new Map<string, ReactionTally>();
    for (const { emoji, senderKey } of reactionKind.on(message)) {
        if (emoji === null) continue;
        const tally = tallies.get(emoji) ?? { emoji, senderKeys: [] };
        tally.senderKeys.push(senderKey);
        tallies.set(emoji, tally);
    }
    return [...tallies.values()].sort(
        (a, b) =>
            b.senderKeys.length - a.senderKeys.length ||
            (a.emoji < b.emoji ? -1 : 1),
    );
}
