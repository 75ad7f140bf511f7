import { endOfDay } from "date-fns/endOfDay";

import type { TimelineView } from "@ecmw/client/conversations";

import {
    type Message,
    messageKey,
    reactionKind,
    TEXT_KIND,
} from "@ecmw/client/conversations";

const GROUP_WITHIN_MS = 5 * 60_000;
const LINES_BETWEEN_AUTHORS = 8;
const CHARACTERS_PER_LINE = 30;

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

/** Roughly how many lines of a narrow phone a post fills, with its time stamp. */
function linesOf(message: Message): number {
    if (message.kind !== TEXT_KIND && message.body)
        return LINES_BETWEEN_AUTHORS;
    return message.body
        .split("\n")
        .reduce(
            (sum, line) =>
                sum + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)),
            1,
        );
}

/**
 * Returns a function that breaks a long run of one author's posts into groups, so that every screenful names them.
 * It remembers its breaks, since rows must keep their height as pages are added and dropped.
 */
export function runBreaker(): (rows: MessageRow[]) => MessageRow[] {
    let breaks = new Set<string>();
    return (rows) => {
        const earlier = breaks;
        breaks = new Set();
        let lines = 0;
        return rows.map((row) => {
            const startsGroup =
                row.startsGroup ||
                earlier.has(row.key) ||
                lines >= LINES_BETWEEN_AUTHORS;
            if (startsGroup) breaks.add(row.key);
            lines = (startsGroup ? 0 : lines) + linesOf(row.message);
            return { ...row, startsGroup };
        });
    };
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
