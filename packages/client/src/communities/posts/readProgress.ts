import type { Transaction } from "../../core/database/index.ts";
import type { CommunityStore } from "../state/store.ts";
import type { Mentions } from "./mentions.ts";
import type { SignedPost } from "./verification.ts";

import {
    conversations,
    FIRST_PLACE,
    moveReadMark,
    placeOfPost,
    postAt,
    readMarks,
} from "../../conversations/index.ts";
import { conversationIdOf } from "../state/conversationIds.ts";
import { postLogProgress } from "./records.ts";

interface Deps {
    deviceId: string;
    mentions: Mentions;
    store: CommunityStore;
}

/** The number of the post up to which a read mark reaches. Undefined without one, or for one of release 0.1.0. */
function readUpTo(tx: Transaction, id: string): number | undefined {
    const clock = tx.peek(readMarks, id)?.clock ?? 0;
    return clock < FIRST_PLACE ? undefined : postAt(clock);
}

/**
 * Keeps a read mark under the community's own id: up to it, no channel has anything unread.
 * It syncs like the channels' marks, and tells a new device how far back to fetch.
 */
export class ReadProgress {
    readonly #deps: Deps;
    #hasReachedJoin = false;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    get #channels(): string[] {
        const { id, state } = this.#deps.store;
        return (state?.channels ?? []).map((each) =>
            conversationIdOf(id, each.id),
        );
    }

    /** Whether no post up to this number is unread. */
    covers(tx: Transaction, seq: number): boolean {
        return (
            this.#hasReachedJoin ||
            seq <= (readUpTo(tx, this.#deps.store.id) ?? 0) ||
            this.#channels.every((id) => seq <= (readUpTo(tx, id) ?? 0))
        );
    }

    /** For a post that is not news. Until the community has a mark, what was written before the join counts as read. */
    isRead(tx: Transaction, { content, seq }: SignedPost): boolean {
        const { id, membership } = this.#deps.store;
        const upTo = readUpTo(tx, id);
        if (upTo !== undefined) return seq <= upTo;
        const isEarlier = content.sentAt <= membership.joinedAt;
        this.#hasReachedJoin ||= isEarlier;
        return isEarlier;
    }

    /** Raises the mark, unless posts that may be unread are still to be fetched. */
    save(tx: Transaction): void {
        const { deviceId, mentions, store } = this.#deps;
        const progress = tx.peek(postLogProgress, store.id);
        if (!progress?.spans.every(({ kind }) => kind === "older")) return;
        const before = readUpTo(tx, store.id) ?? -1;
        const unread = this.#channels.filter(
            (id) =>
                !!tx.peek(conversations, id)?.unreadCount ||
                mentions.unreadIn(id, tx) > 0,
        );
        const upTo = Math.min(
            progress.newest.seq,
            ...unread.map((id) => readUpTo(tx, id) ?? -1),
        );
        if (upTo <= before) return;
        const mark = tx.peek(readMarks, store.id) ?? {
            conversationId: store.id,
            clock: 0,
        };
        moveReadMark(tx, { ...mark, deviceId }, placeOfPost(upTo));
    }
}
