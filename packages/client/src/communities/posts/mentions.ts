import type { Primitives } from "@ecmw/crypto";

import type { Database, Transaction } from "../../core/database/index.ts";

import {
    conversations,
    fold,
    type Message,
    readMarks,
} from "../../conversations/index.ts";
import { memberTagOf, NAMELESS } from "../members/names.ts";
import { unreadMentions } from "./records.ts";

const MOST_COUNTED = 100;
const WORD = /[\p{L}\p{N}]/u;

interface Deps {
    db: Database;
    deviceId: string;
    displayName: () => string;
    ownKey: string;
    primitives: Primitives;
}

/** Call it for a post that mentions this person and has just raised its channel's unread count. */
export function countMention(
    tx: Transaction,
    conversationId: string,
    clock: number,
): void {
    const earlier = tx.peek(unreadMentions, conversationId)?.clocks ?? [];
    const clocks = [...earlier, clock].slice(-MOST_COUNTED);
    tx.put(unreadMentions, { conversationId, clocks });
}

export function uncountMention(tx: Transaction, message: Message): void {
    const counted = tx.peek(unreadMentions, message.conversationId);
    if (!counted?.clocks.includes(message.clock)) return;
    const clocks = counted.clocks.filter((clock) => clock !== message.clock);
    tx.put(unreadMentions, { ...counted, clocks });
}

/** Finds and counts mentions of this account. */
export class Mentions {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** "@Ann" mentions everyone called Ann, and "@Ann#tag" one of them. A mail address mentions nobody. */
    isIn(body: string): boolean {
        if (!body.includes("@")) return false;
        const { displayName, ownKey, primitives } = this.#deps;
        const name = fold(displayName());
        const tag = `#${memberTagOf(primitives, ownKey)}`;
        const pieces = fold(body).split(`@${name || fold(NAMELESS)}`);
        return pieces.slice(1).some((after, index) => {
            if (WORD.test(pieces[index]?.at(-1) ?? "")) return false;
            return name === "" || after.startsWith("#")
                ? after.startsWith(tag)
                : !WORD.test(after.charAt(0));
        });
    }

    /** Leaves out what another of the account's devices has read. */
    unreadIn(conversationId: string): number {
        const { db, deviceId } = this.#deps;
        const mark = db.peek(readMarks, conversationId);
        const readUpTo = mark && mark.deviceId !== deviceId ? mark.clock : -1;
        const clocks = db.peek(unreadMentions, conversationId)?.clocks ?? [];
        return Math.min(
            db.peek(conversations, conversationId)?.unreadCount ?? 0,
            clocks.filter((clock) => clock > readUpTo).length,
        );
    }
}
