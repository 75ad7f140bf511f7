import type { Primitives } from "@ecmw/crypto";

import type { Database, Transaction } from "../../core/database/index.ts";

import {
    conversations,
    fold,
    type Message,
    messageKey,
    type MessageRef,
    readMarks,
} from "../../conversations/index.ts";
import { EVERYONE, memberTagOf, NAMELESS } from "../members/names.ts";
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

/** A message counts once, however often this is called. `place` is that of the post or edit that brought the mention. */
export function countMention(
    tx: Transaction,
    ref: MessageRef,
    place: number,
): void {
    const { conversationId } = ref;
    const key = messageKey(ref);
    const { clocks = [], posts = [] } =
        tx.peek(unreadMentions, conversationId) ?? {};
    if (posts.some((post) => post.key === key)) return;
    const latest = [...posts, { key, place }]
        .sort((a, b) => a.place - b.place)
        .slice(-MOST_COUNTED);
    tx.put(unreadMentions, { conversationId, clocks, posts: latest });
}

export function uncountMention(tx: Transaction, message: Message): void {
    const counted = tx.peek(unreadMentions, message.conversationId);
    if (!counted) return;
    const { clocks, posts = [] } = counted;
    const left = {
        clocks: clocks.filter((clock) => clock !== message.clock),
        posts: posts.filter(({ key }) => key !== messageKey(message)),
    };
    if (left.clocks.length + left.posts.length < clocks.length + posts.length)
        tx.put(unreadMentions, { ...counted, ...left });
}

export function clearMentions(tx: Transaction, conversationId: string): void {
    if (tx.peek(unreadMentions, conversationId))
        tx.delete(unreadMentions, conversationId);
}

/** Finds and counts mentions of this account. */
export class Mentions {
    readonly #deps: Deps;
    readonly #ownTag: string;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.#ownTag = memberTagOf(deps.primitives, deps.ownKey);
    }

    isIn({ body, mentions }: Pick<Message, "body" | "mentions">): boolean {
        if (!body.includes("@")) return false;
        return mentions
            ? mentions.some(
                  ({ tag }) => tag === this.#ownTag || tag === EVERYONE,
              )
            : this.#isNamedIn(body);
    }

    /** Leaves out what another of the account's devices has read. */
    unreadIn(
        conversationId: string,
        records: Pick<Transaction, "peek"> = this.#deps.db,
    ): number {
        const mark = records.peek(readMarks, conversationId);
        const isElsewhere = mark && mark.deviceId !== this.#deps.deviceId;
        const isUnread = (clock: number): boolean =>
            !isElsewhere || clock > mark.clock;
        const { clocks = [], posts = [] } =
            records.peek(unreadMentions, conversationId) ?? {};
        return (
            posts.filter(({ place }) => isUnread(place)).length +
            Math.min(
                records.peek(conversations, conversationId)?.unreadCount ?? 0,
                clocks.filter(isUnread).length,
            )
        );
    }

    /** The rule of release 0.1.0, for its posts: "@Ann" mentions every account called Ann, and "@Ann#tag" one of them. */
    #isNamedIn(body: string): boolean {
        const name = fold(this.#deps.displayName());
        const pieces = fold(body).split(`@${name || fold(NAMELESS)}`);
        return pieces.slice(1).some((after, index) => {
            if (WORD.test(pieces[index]?.at(-1) ?? "")) return false;
            return name === "" || after.startsWith("#")
                ? after.startsWith(`#${this.#ownTag}`)
                : !WORD.test(after.charAt(0));
        });
    }
}
