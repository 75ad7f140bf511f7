import { base32crockford } from "@scure/base";

import { digest, type Primitives } from "@ecmw/crypto";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";

import {
    conversations,
    fold,
    type Message,
    readMarks,
} from "../conversations/index.ts";
import { mentions } from "./records.ts";

export const NAMELESS = "Anonymous";
const TAG_LENGTH = 10;
const MOST_COUNTED = 100;
const WORD = /[\p{L}\p{N}]/u;

/** Fifty bits of a key's hash. */
export function tagOf(primitives: Primitives, key: string): string {
    return base32crockford
        .encode(digest(primitives, "member tag", key).subarray(0, 10))
        .slice(0, TAG_LENGTH)
        .toLowerCase();
}

export function mentionOf(
    name: string,
    tag: string,
    isShared: boolean,
): string {
    return name && !isShared ? `@${name}` : `@${name || NAMELESS}#${tag}`;
}

/** "@Ann" mentions everyone called Ann, and "@Ann#tag" one of them. A mail address mentions nobody. */
export function mentionsMe(account: Account, body: string): boolean {
    if (!body.includes("@")) return false;
    const name = fold(account.settings.values.displayName);
    const tag = `#${tagOf(account.primitives, account.self.chatKey)}`;
    const pieces = fold(body).split(`@${name || fold(NAMELESS)}`);
    return pieces.slice(1).some((after, index) => {
        if (WORD.test(pieces[index]?.at(-1) ?? "")) return false;
        return name === "" || after.startsWith("#")
            ? after.startsWith(tag)
            : !WORD.test(after.charAt(0));
    });
}

/** For a post that has just raised its channel's unread count. */
export function countMention(
    tx: Transaction,
    conversationId: string,
    clock: number,
): void {
    const earlier = tx.peek(mentions, conversationId)?.clocks ?? [];
    const clocks = [...earlier, clock].slice(-MOST_COUNTED);
    tx.put(mentions, { conversationId, clocks });
}

export function uncountMention(tx: Transaction, message: Message): void {
    const counted = tx.peek(mentions, message.conversationId);
    if (!counted?.clocks.includes(message.clock)) return;
    const clocks = counted.clocks.filter((clock) => clock !== message.clock);
    tx.put(mentions, { ...counted, clocks });
}

export function mentionCountOf(
    { db, self }: Account,
    conversationId: string,
): number {
    const mark = db.peek(readMarks, conversationId);
    const readUpTo = mark && mark.deviceId !== self.device.id ? mark.clock : -1;
    const clocks = db.peek(mentions, conversationId)?.clocks ?? [];
    return Math.min(
        db.peek(conversations, conversationId)?.unreadCount ?? 0,
        clocks.filter((clock) => clock > readUpTo).length,
    );
}
