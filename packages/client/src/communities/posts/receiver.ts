import { type Primitives, toHex } from "@ecmw/crypto";
import { releasedPostTag } from "@ecmw/crypto/communities";
import { SECOND } from "@ecmw/wire";
import { type Cursor, type LoggedPost, may } from "@ecmw/wire/communities";

import type { Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { ActEffects } from "../acts/effects.ts";
import type { Purger } from "../acts/purger.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { VerifiedAct } from "../state/standingActs.ts";
import type { CommunityStore } from "../state/store.ts";
import type { PostArrivals } from "./arrivals.ts";
import type { BlockedAuthors } from "./blockedAuthors.ts";
import type { PostRange } from "./records.ts";
import type { PostSender } from "./sender.ts";

import { extrasOf, messageKey, messages } from "../../conversations/index.ts";
import { pacer } from "../../core/tasks/index.ts";
import { verifyAct } from "../acts/verification.ts";
import { type CommunityState, isBanned } from "../state/communityState.ts";
import { conversationIdOf } from "../state/conversationIds.ts";
import { communityStates } from "../state/records.ts";
import {
    isChained,
    type SignedPost,
    verifyPost,
    withOriginal,
} from "./verification.ts";

/** Few enough that the newest posts show before the rest are verified. */
const POSTS_PER_COMMIT = 25;
const MOST_DEFERRED = 100;

interface Deps {
    arrivals: PostArrivals;
    blocked: BlockedAuthors;
    clock: Clock;
    effects: ActEffects;
    members: VerifiedMembers;
    ownKey: string;
    primitives: Primitives;
    purger: Purger;
    sender: PostSender;
    serverNow: () => number;
    store: CommunityStore;
}

interface Source {
    /** They came in a frame, as they were posted. */
    isLive?: boolean;
    kind: PostRange["kind"];
}

/** An erased post costs only a hash, so the remains of a flood do not take a commit for every few. */
function commitLength(posts: LoggedPost[]): number {
    let count = 0;
    const first = posts.findIndex(
        ({ erased }) => !erased && ++count > POSTS_PER_COMMIT,
    );
    return first < 0 ? posts.length : first;
}

/** Verifies posts and acts, and applies those that pass. One that fails is skipped. */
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
        { trusted, ...source }: Source & { trusted: Cursor | null },
        finish: (
            tx: Transaction,
            trusted: Cursor | null,
        ) => Promise<void> | void,
    ): Promise<void> {
        const { clock, effects, primitives, store } = this.#deps;
        const scope = { id: store.id, primitives };
        const yieldToUi = pacer(clock);
        const left = [...posts];
        do {
            const acts: VerifiedAct[] = [];
            const signed: SignedPost[] = [];
            for (const post of left.splice(0, commitLength(left))) {
                const chained = isChained(primitives, state, post, trusted);
                trusted = chained
                    ? { seq: post.seq - 1, hash: post.previous }
                    : null;
                const verify = post.act ? verifyAct : verifyPost;
                const verified = verify(scope, state, post, { chained });
                if (verified && "deed" in verified) acts.push(verified);
                else if (verified) signed.push(...withOriginal(verified));
                await yieldToUi();
            }
            await this.#verifyAuthors(signed);
            await effects.prepare(acts);
            await store.transact(async (tx) => {
                await effects.apply(tx, acts);
                await this.#save(tx, signed, source);
                if (left.length === 0) await finish(tx, trusted);
            });
        } while (left.length > 0);
    }

    /** Takes posts from outside the chain. One whose hash a pin names counts as chained, and any other must be by someone who may pin. */
    async receivePinned(
        state: CommunityState,
        posts: LoggedPost[],
        digests: (string | undefined)[],
    ): Promise<void> {
        const { primitives, store } = this.#deps;
        const signed = posts.flatMap((post) => {
            const chained = digests.includes(
                toHex(primitives.sha256(post.ciphertext)),
            );
            const verified = verifyPost(
                { id: store.id, primitives },
                state,
                post,
                { chained },
            );
            const isVouched =
                verified && (chained || may(verified.role, "pinPosts"));
            return isVouched ? withOriginal(verified) : [];
        });
        await this.#verifyAuthors(signed);
        await store.transact((tx) => this.#save(tx, signed, { kind: "older" }));
    }

    async retryDeferred(): Promise<void> {
        if (this.#deferred.length === 0) return;
        await this.#verifyAuthors(this.#deferred);
        await this.#deps.store.transact((tx) =>
            this.#save(tx, this.#deferred.splice(0), { kind: "news" }),
        );
    }

    async #save(
        tx: Transaction,
        posts: SignedPost[],
        { isLive, kind }: Source,
    ): Promise<void> {
        const { ownKey, purger, sender, store } = this.#deps;
        const { id } = store;
        const arrivals = purger.filter(tx, posts).flatMap((post) => {
            const senderKey = this.#senderOf(tx, post);
            const conversationId = conversationIdOf(id, post.channel);
            const timeLeft = isLive ? undefined : this.#timeLeftOf(post);
            return senderKey
                ? [
                      {
                          ...post,
                          conversationId,
                          id: post.content.id,
                          senderKey,
                          timeLeft,
                      },
                  ]
                : [];
        });
        await tx.load(messages, arrivals.map(messageKey));
        for (const arrival of arrivals)
            if (arrival.senderKey === ownKey)
                await sender.markSent(tx, arrival);
        await this.#deps.arrivals.add(tx, arrivals, kind);
    }

    /** Returns the author's sender key, or null if the post is not to be shown now. */
    #senderOf(tx: Transaction, post: SignedPost): null | string {
        const { blocked, members, primitives, store } = this.#deps;
        const {
            author,
            channel,
            content,
            entrySeq: seq,
            epoch,
            hasOwnTag,
            tag,
        } = post;
        const state = tx.peek(communityStates, store.id);
        const member = members.get(author);
        const [senderKey] = members.senderKeysOf(author);
        if (!state?.channels.some((each) => each.id === channel)) return null;
        if (
            isBanned(
                { id: store.id, primitives: this.#deps.primitives },
                state,
                { chatKey: member?.chatKey ?? null, key: author },
                epoch,
                seq,
            )
        )
            return null;
        if (seq > (store.suspensionOf(author, tx)?.seq ?? seq)) return null;
        if (!member || member.provenUntil < epoch) {
            this.#deferred = [...this.#deferred, post].slice(-MOST_DEFERRED);
            return null;
        }
        // A post is deleted from the server by its tag, so one with a wrong tag is never shown.
        const isDeletable =
            hasOwnTag ||
            tag ===
                releasedPostTag(primitives, store.id, senderKey, content.id);
        return isDeletable && !blocked.skips(tx, senderKey, content)
            ? senderKey
            : null;
    }

    /** A post's time runs from when it was sent, so that nobody who joins or returns later is shown it. */
    #timeLeftOf({ content }: SignedPost): number | undefined {
        const { lifetime } = extrasOf(content);
        if (!lifetime) return undefined;
        const { endsAt = content.sentAt + lifetime * SECOND } = content;
        return endsAt - Math.floor(this.#deps.serverNow());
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
