import type { Primitives } from "@ecmw/crypto";
import type { Cursor, LoggedPost } from "@ecmw/wire/communities";

import { postTag } from "@ecmw/crypto/communities";

import type { Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityStore } from "../state/store.ts";
import type { PostArrivals } from "./arrivals.ts";
import type { PostRange } from "./records.ts";
import type { PostSender } from "./sender.ts";

import { messageKey, messages } from "../../conversations/index.ts";
import { pacer } from "../../core/tasks/index.ts";
import { type CommunityState, isBanned } from "../state/communityState.ts";
import { conversationIdOf } from "../state/conversationIds.ts";
import { communityStates } from "../state/records.ts";
import { isChained, type SignedPost, verifyPost } from "./verification.ts";

/** Few enough that the newest posts show before the rest are verified. */
const POSTS_PER_COMMIT = 25;
const MOST_DEFERRED = 100;

interface Deps {
    arrivals: PostArrivals;
    clock: Clock;
    isBlocked: (chatKey: string) => boolean;
    members: VerifiedMembers;
    ownKey: string;
    primitives: Primitives;
    sender: PostSender;
    store: CommunityStore;
}

/** Verifies posts, and adds those that pass to the history. One that fails is skipped. */
export class PostReceiver {
    /** Posts whose author could not be verified yet, since their join may still be on its way. */
    #deferred: SignedPost[] = [];
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /**
     * Takes posts newest first. `trusted` is the known cursor of the first one, if there is any.
     * `finish` runs in the last commit, and gets the trusted cursor of the post below the last one.
     */
    async receive(
        state: CommunityState,
        posts: LoggedPost[],
        { kind, trusted }: { kind: PostRange["kind"]; trusted: Cursor | null },
        finish: (
            tx: Transaction,
            trusted: Cursor | null,
        ) => Promise<void> | void,
    ): Promise<void> {
        const { clock, primitives, store } = this.#deps;
        const scope = { id: store.id, primitives };
        const yieldToUi = pacer(clock);
        const left = [...posts];
        do {
            const signed: SignedPost[] = [];
            for (const post of left.splice(0, POSTS_PER_COMMIT)) {
                const chained = isChained(primitives, state, post, trusted);
                trusted = chained
                    ? { seq: post.seq - 1, hash: post.previous }
                    : null;
                const verified = verifyPost(scope, state, post, { chained });
                if (verified) signed.push(verified);
                await yieldToUi();
            }
            await this.#verifyAuthors(signed);
            await store.transact(async (tx) => {
                await this.#save(tx, signed, kind);
                if (left.length === 0) await finish(tx, trusted);
            });
        } while (left.length > 0);
    }

    async retryDeferred(): Promise<void> {
        if (this.#deferred.length === 0) return;
        await this.#verifyAuthors(this.#deferred);
        await this.#deps.store.transact((tx) =>
            this.#save(tx, this.#deferred.splice(0), "news"),
        );
    }

    async #save(
        tx: Transaction,
        posts: SignedPost[],
        kind: PostRange["kind"],
    ): Promise<void> {
        const { ownKey, sender, store } = this.#deps;
        const { id } = store;
        const state = tx.peek(communityStates, id);
        const arrivals = posts.flatMap((post) => {
            const senderKey = state && this.#senderOf(state, post);
            const conversationId = conversationIdOf(id, post.channel);
            return senderKey
                ? [{ ...post, conversationId, id: post.content.id, senderKey }]
                : [];
        });
        await tx.load(messages, arrivals.map(messageKey));
        for (const arrival of arrivals)
            if (arrival.senderKey === ownKey)
                await sender.markSent(tx, arrival);
        await this.#deps.arrivals.add(tx, arrivals, kind);
    }

    /** Returns the author's chat key, or null if the post is not to be shown now. */
    #senderOf(state: CommunityState, post: SignedPost): null | string {
        const { isBlocked, members, primitives } = this.#deps;
        const { author, channel, content, epoch, tag } = post;
        const member = members.get(author);
        const chatKey = member?.chatKey ?? null;
        if (!state.channels.some((each) => each.id === channel)) return null;
        if (isBanned(state, { chatKey, key: author }, epoch)) return null;
        if (!member || member.provenUntil < epoch) {
            this.#deferred = [...this.#deferred, post].slice(-MOST_DEFERRED);
            return null;
        }
        // The owner deletes a post from the server by its tag, so a post with a wrong tag is never shown.
        const isShown =
            chatKey !== null &&
            tag === postTag(primitives, state.id, chatKey, content.id) &&
            !isBlocked(chatKey);
        return isShown ? chatKey : null;
    }

    async #verifyAuthors(posts: SignedPost[]): Promise<void> {
        const { members } = this.#deps;
        await members.load();
        const due = posts.filter(({ author, epoch, revision }) => {
            const member = members.get(author);
            return (
                !member ||
                member.provenUntil < epoch ||
                member.revision < revision
            );
        });
        await members.verify(due.map(({ author }) => author));
    }
}
