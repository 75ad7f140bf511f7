import type { Cursor, LoggedPost } from "@ecmw/wire/communities";

import { equalBytes, toHex } from "@ecmw/crypto";
import { postHash, postTag } from "@ecmw/crypto/communities";

import type { Transaction } from "../core/database/index.ts";
import type { Community } from "./community.ts";

import {
    type Content,
    conversations,
    messageKey,
    messages,
} from "../conversations/index.ts";
import { pacer } from "../core/tasks/index.ts";
import {
    type Charter,
    conversationIdOf,
    isBanned,
    rulesOf,
} from "./charter.ts";
import { openPost } from "./formats.ts";
import { countMention, mentionsMe } from "./mentions.ts";
import { charters, mentions, type Span } from "./records.ts";

/** Few enough that the newest posts show before the rest are checked. */
const POSTS_PER_COMMIT = 25;
const MOST_HELD = 100;

/** A post whose signature is good. Its author is yet to be checked. */
interface SignedPost {
    author: string;
    channel: string;
    content: Content;
    /** The epoch in which the author must have been a member. */
    epoch: number;
    revision: number;
    tag: string;
}

/** Checks posts, and puts those that pass into the history. One that fails is passed over. */
export class Reader {
    readonly #community: Community;
    /** Posts whose author's join has not arrived. */
    #held: SignedPost[] = [];

    constructor(community: Community) {
        this.#community = community;
    }

    /**
     * Takes posts newest first, from a place in the chain that is trusted, if there is one.
     * `finish` shares the last commit, and gets the trusted place below them.
     */
    async read(
        charter: Charter,
        posts: LoggedPost[],
        { kind, trusted }: { kind: Span["kind"]; trusted: Cursor | null },
        finish: (
            tx: Transaction,
            trusted: Cursor | null,
        ) => Promise<void> | void,
    ): Promise<void> {
        const yieldToUi = pacer(this.#community.account.clock);
        const left = [...posts];
        do {
            const signed: SignedPost[] = [];
            for (const post of left.splice(0, POSTS_PER_COMMIT)) {
                const isChained = this.#isChained(charter, post, trusted);
                trusted = isChained
                    ? { seq: post.seq - 1, hash: post.previous }
                    : null;
                const opened = this.#open(charter, post, isChained);
                if (opened) signed.push(opened);
                await yieldToUi();
            }
            await this.#checkAuthors(signed);
            await this.#community.transact(async (tx) => {
                await this.#save(tx, signed, kind);
                if (left.length === 0) await finish(tx, trusted);
            });
        } while (left.length > 0);
    }

    async retryHeld(): Promise<void> {
        if (this.#held.length === 0) return;
        await this.#checkAuthors(this.#held);
        await this.#community.transact((tx) =>
            this.#save(tx, this.#held.splice(0), "news"),
        );
    }

    async #checkAuthors(posts: SignedPost[]): Promise<void> {
        const { people } = this.#community;
        await people.load();
        const due = posts.filter(({ author, epoch, revision }) => {
            const person = people.get(author);
            return (
                !person ||
                person.provenUntil < epoch ||
                person.revision < revision
            );
        });
        await people.check(due.map(({ author }) => author));
    }

    /** Each control record names the last post before it, which fixes all earlier ones. */
    #isChained(
        { eras }: Charter,
        post: LoggedPost,
        trusted: Cursor | null,
    ): boolean {
        if (post.seq > (eras.at(-1)?.after.seq ?? 0)) return true;
        const named = eras.findLast(
            ({ after }) => after.seq <= post.seq,
        )?.after;
        const expected = named?.seq === post.seq ? named : trusted;
        return (
            expected?.seq === post.seq &&
            equalBytes(
                expected.hash,
                postHash(this.#community.primitives, post),
            )
        );
    }

    /** A post outside the chain may have been slipped in later, so it must pass today's rules too. */
    #open(
        charter: Charter,
        post: LoggedPost,
        isChained: boolean,
    ): null | SignedPost {
        const { channel, erased, seq, tag } = post;
        const era = charter.eras.findLast(({ after }) => after.seq < seq);
        const judge = isChained ? era : charter.eras.at(-1);
        if (!era || !judge || erased) return null;
        const opened = openPost(this.#community, rulesOf(charter, era), post);
        if (!opened) return null;
        const isForOwner = [era, judge].some(({ ownerOnly }) =>
            ownerOnly.includes(channel),
        );
        if (isForOwner && !equalBytes(opened.author, charter.ownerKey))
            return null;
        return {
            ...opened,
            author: toHex(opened.author),
            channel,
            epoch: judge.epoch,
            tag,
        };
    }

    async #save(
        tx: Transaction,
        posts: SignedPost[],
        kind: Span["kind"],
    ): Promise<void> {
        const { account, id, poster, seat, self } = this.#community;
        const charter = tx.peek(charters, id);
        const arrivals = posts.flatMap((post) => {
            const senderKey = charter && this.#senderOf(charter, post);
            const conversationId = conversationIdOf(id, post.channel);
            const { content } = post;
            return senderKey
                ? [{ content, conversationId, id: content.id, senderKey }]
                : [];
        });
        await tx.load(messages, arrivals.map(messageKey));
        const mayNotify = kind === "news" && !account.mutes.has(id);
        for (const arrival of arrivals.reverse()) {
            const { content, conversationId, senderKey } = arrival;
            const unread = (): number =>
                tx.peek(conversations, conversationId)?.unreadCount ?? 0;
            const before = unread();
            if (before === 0 && tx.peek(mentions, conversationId))
                tx.delete(mentions, conversationId);
            if (senderKey === self.chatKey) await poster.markSent(tx, arrival);
            const read = kind !== "news" && content.sentAt <= seat.joinedAt;
            await tx
                .attempt((inner) =>
                    account.chats.receive(inner, arrival, { mayNotify, read }),
                )
                .catch((error: unknown) => account.tasks.report(error));
            if (unread() > before && mentionsMe(account, content.body ?? ""))
                countMention(tx, conversationId, content.clock);
        }
    }

    /** The author's chat key, if the post is to be shown. */
    #senderOf(charter: Charter, post: SignedPost): null | string {
        const { account, id, people, primitives } = this.#community;
        const { author, channel, content, epoch, tag } = post;
        const person = people.get(author);
        const chatKey = person?.chatKey ?? null;
        if (!charter.channels.some((each) => each.id === channel)) return null;
        if (isBanned(charter, { chatKey, key: author }, epoch)) return null;
        if (!person || person.provenUntil < epoch) {
            this.#held = [...this.#held, post].slice(-MOST_HELD);
            return null;
        }
        // Under any other tag, the owner could not delete it from the server.
        const isShown =
            chatKey !== null &&
            tag === postTag(primitives, id, chatKey, content.id) &&
            account.contacts.relation(chatKey) !== "blocked";
        return isShown ? chatKey : null;
    }
}
