import { may } from "@ecmw/wire/communities";

import type {
    Chats,
    History,
    Mention,
    Message,
} from "../../conversations/index.ts";
import type { Database, Transaction } from "../../core/database/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { CommunityStore } from "../state/store.ts";
import type { Mentions } from "./mentions.ts";
import type { NotificationLevels } from "./notificationLevels.ts";
import type { ReadProgress } from "./readProgress.ts";
import type { PostRange } from "./records.ts";

import {
    conversations,
    FIRST_PLACE,
    messageKey,
    messages,
    placeOfPost,
    readMarks,
    RETRACTED_KIND,
} from "../../conversations/index.ts";
import { EVERYONE } from "../members/names.ts";
import { countMention, uncountMention } from "./mentions.ts";
import { textOf } from "./mentionText.ts";
import {
    keepUnsentLast,
    placeKnown,
    placeOf,
    type VerifiedPost,
} from "./order.ts";

interface Deps {
    chats: Chats;
    db: Database;
    history: History;
    isBlocked: (chatKey: string) => boolean;
    levels: NotificationLevels;
    mentions: Mentions;
    ownKey: string;
    readProgress: ReadProgress;
    store: Pick<CommunityStore, "role">;
    tasks: Tasks;
}

function allowedMentions({
    content,
    role,
}: VerifiedPost): Mention[] | undefined {
    return content.mentions?.filter(
        ({ tag }) => tag !== EVERYONE || may(role, "mentionEveryone"),
    );
}

/** Adds verified posts to the history at their places, and decides which of them count and notify. */
export class PostArrivals {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Takes posts newest first. */
    async add(
        tx: Transaction,
        posts: VerifiedPost[],
        kind: PostRange["kind"],
    ): Promise<void> {
        const { db, ownKey, tasks } = this.#deps;
        for (const post of posts) await placeKnown(db, tx, post, kind);
        for (const post of [...posts].reverse())
            await tx
                .attempt((inner) => this.#add(inner, post, kind))
                .catch((error: unknown) => tasks.report(error));
        for (const id of new Set(posts.map((post) => post.conversationId)))
            await keepUnsentLast(
                db,
                tx,
                { conversationId: id, senderKey: ownKey },
                posts.filter((post) => post.conversationId === id),
            );
    }

    async #add(
        tx: Transaction,
        post: VerifiedPost,
        kind: PostRange["kind"],
    ): Promise<void> {
        const { chats, isBlocked, levels, mentions } = this.#deps;
        const { conversationId, senderKey } = post;
        const allowed = allowedMentions(post);
        const { endsAt, original, ...written } = post.content;
        const content = { ...written, ...(allowed && { mentions: allowed }) };
        const text = textOf(content);
        const ref = text && { conversationId, id: text.id, senderKey };
        const before = ref
            ? await tx.get(messages, messageKey(ref))
            : undefined;
        if (before && content.body !== null)
            await this.#showReplacement(tx, before, post);
        const level = levels.of(conversationId);
        const isWanted =
            level === "mentions"
                ? mentions.isIn({ body: content.body ?? "", mentions: allowed })
                : level === "all";
        const read = this.#isRead(tx, post, kind);
        await chats.receive(
            tx,
            {
                content,
                conversationId,
                place: placeOf(post),
                senderKey,
                timeLeft: post.timeLeft,
            },
            {
                mayNotify: kind === "news" && isWanted && !isBlocked(senderKey),
                read,
            },
        );

        let after = ref && tx.loaded(messages, messageKey(ref));
        if (!after) return;
        const isPresentText =
            after.body === text?.body &&
            (content.body !== null || after.edit?.id === content.id);
        if (isPresentText && (allowed ?? after.mentions)) {
            const { mentions: _, ...rest } = after;
            after = { ...rest, ...(allowed && { mentions: allowed }) };
            tx.put(messages, after);
        }
        this.#count(tx, before, after, read ? null : placeOfPost(post.seq));
    }

    /** `place` is that of the post or edit that has just arrived, or null if the person has read it. */
    #count(
        tx: Transaction,
        before: Message | undefined,
        after: Message,
        place: null | number,
    ): void {
        const { history, isBlocked, mentions, ownKey } = this.#deps;
        const { clock, conversationId, senderKey } = after;
        if (senderKey === ownKey || after.deleted) return;
        if (!mentions.isIn(after) || isBlocked(senderKey)) {
            uncountMention(tx, after);
            return;
        }
        if (place === null || history.viewing === conversationId) return;
        if (!before || before.deleted || !mentions.isIn(before)) {
            countMention(tx, after, place);
            return;
        }
        // It came by a pairing's copy or a backup, or release 0.1.0 stored it.
        const isUnread =
            !!tx.peek(conversations, conversationId)?.unreadCount &&
            clock > (tx.peek(readMarks, conversationId)?.clock ?? 0);
        if (isUnread) countMention(tx, after, clock);
    }

    /** Later readers get whatever has replaced a post, even if it is no valid edit. So moderators must be shown that too. */
    async #showReplacement(
        tx: Transaction,
        known: Message,
        { content, firstSeq }: VerifiedPost,
    ): Promise<void> {
        const { history, ownKey, store } = this.#deps;
        const { body, data, id, kind } = content;
        if (
            firstSeq === undefined ||
            body === null ||
            known.senderKey === ownKey ||
            !may(store.role, "seeEveryPost")
        )
            return;
        if (
            [known.kind, kind].includes(RETRACTED_KIND) ||
            (known.body === body && known.data === data && known.kind === kind)
        )
            return;
        await history.update(tx, known, (message) => ({
            ...message,
            body,
            data,
            edit: { id, clock: 0 },
            kind,
        }));
    }

    #isRead(
        tx: Transaction,
        post: VerifiedPost,
        kind: PostRange["kind"],
    ): boolean {
        if (kind === "news") return false;
        // A mark of release 0.1.0 is an author's clock, so it is compared with one.
        const mark = tx.peek(readMarks, post.conversationId)?.clock ?? -1;
        return (
            this.#deps.readProgress.isRead(tx, post) ||
            (mark < FIRST_PLACE && post.content.clock <= mark)
        );
    }
}
