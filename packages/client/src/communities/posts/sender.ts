import { EventEmitter } from "eventemitter3";

import { DAY, MINUTE } from "@ecmw/wire";
import {
    communityRefusal,
    firstPage,
    type NewPost,
    POST_DAYS,
} from "@ecmw/wire/communities";

import type { History, MessageRef } from "../../conversations/index.ts";
import type { Database, Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { ActSender } from "../acts/actSender.ts";
import type { ControlLogSync } from "../controlLog/sync.ts";
import type { MemberCredentials } from "../formats/sealing.ts";
import type { CommunityStore } from "../state/store.ts";
import type { WriteQueue } from "../writes/queue.ts";
import type { MentionWriter } from "./mentionWriter.ts";
import type { PostPace } from "./pace.ts";

import { queueFileExpiry } from "../../conversations/index.ts";
import { InputError } from "../../core/errors.ts";
import { isControl, sealPost } from "../formats/post.ts";
import { type CommunityState, postRulesOf } from "../state/communityState.ts";
import { conversationIdOf } from "../state/conversationIds.ts";
import { memberships } from "../state/records.ts";
import { isFinal, ServerProblem } from "../transport/refusals.ts";
import { outgoingOf } from "./outgoing.ts";
import { readOnlyReason } from "./permissions.ts";
import { type OwnPost, queuedPosts, sentPosts } from "./records.ts";
import { RingTags } from "./ringTags.ts";

/** Small, because a batch is signed and sealed without yielding to the UI. */
const POSTS_PER_BATCH = 25;
const RETRIES = 3;
const RETRY_FOR = 2 * MINUTE;
const FORGOTTEN_PER_COMMIT = 100;

interface Deps {
    actSender: ActSender;
    clock: Clock;
    controlLog: ControlLogSync;
    credentials: MemberCredentials;
    db: Database;
    history: History;
    isOnline: () => boolean;
    mentionWriter: MentionWriter;
    pace: PostPace;
    queue: WriteQueue;
    serverNow: () => number;
    store: CommunityStore;
}

/** Sends this device's posts, oldest first. Each is sealed only as it is sent, under the epoch key of that moment. */
export class PostSender extends EventEmitter<{ requeued: [] }> {
    readonly #deps: Deps;
    #failingSince = 0;
    #failures = 0;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
    }

    get #queued(): OwnPost[] {
        const { db, store } = this.#deps;
        return db
            .all(queuedPosts)
            .filter(({ community }) => community === store.id);
    }

    /** Counts a passing failure. The queued messages fail once they have had three retries over two minutes online. */
    async countFailure(reason: string): Promise<void> {
        const { clock, isOnline } = this.#deps;
        if (!isOnline() || this.#queued.length === 0) this.#failures = 0;
        else if (this.#failures++ === 0) this.#failingSince = clock.monotonic();
        else if (
            this.#failures > RETRIES &&
            clock.monotonic() - this.#failingSince >= RETRY_FOR
        )
            await this.failMessages(reason);
    }

    /** Control messages show as failed too, but stay queued: a deletion should not need Retry to go once it can. */
    failMessages(reason: string): Promise<void> {
        this.#failures = 0;
        return this.#fail(this.#queued, reason, { keepsControl: true });
    }

    /** Deletes the copies of sent posts that the server no longer keeps either. */
    async forgetExpired(): Promise<void> {
        const { db, store } = this.#deps;
        for (let limit = 1; ; limit = FORGOTTEN_PER_COMMIT) {
            const oldest = await db.list(sentPosts, { limit, scope: store.id });
            const due = oldest.filter(
                ({ content }) => content.sentAt <= this.#retentionStart(),
            );
            if (due.length === 0) return;
            await db.transact((tx) => {
                for (const { content } of due) tx.delete(sentPosts, content.id);
            });
        }
    }

    /** Call it for a post of our own that the server has acknowledged or delivered. */
    async markSent(tx: Transaction, ref: MessageRef): Promise<void> {
        const post = tx.peek(queuedPosts, ref.id);
        if (post) {
            tx.delete(queuedPosts, ref.id);
            tx.put(sentPosts, post);
            queueFileExpiry(tx, post.content, this.#deps.serverNow());
        }
        await this.#deps.history.setState(tx, ref, "sent");
    }

    /** Time offline does not count towards failing. */
    reconnected(): void {
        this.#failures = 0;
    }

    /** Queues every sent post and act again, after a server restore. The server stores only those that it lacks. */
    async requeueSent(): Promise<void> {
        const { db, store } = this.#deps;
        await store.transact(async (tx, membership) => {
            const from = { position: this.#retentionStart() };
            const listed = await db.list(sentPosts, { from, scope: store.id });
            const ids = listed.map(({ content }) => content.id);
            await tx.load(sentPosts, ids);
            for (const post of ids.map((key) => tx.loaded(sentPosts, key)))
                if (post) tx.put(queuedPosts, { ...post, isRepeat: true });
            // The restored card may have an older name, so it is checked again too.
            tx.put(memberships, { ...membership, card: null });
        });
        await this.#deps.actSender.requeueSent();
        this.emit("requeued");
    }

    /** Returns whether there was anything to send. Posts that must wait for their turn do not count. */
    async sendBatch(): Promise<boolean> {
        const batch = firstPage(
            this.#deps.pace.select(this.#queued).slice(0, POSTS_PER_BATCH),
            ({ content }) =>
                3 * (content.body ?? "").concat(content.data ?? "").length,
        );
        if (batch.length > 0) await this.#send(batch);
        this.#failures = 0;
        return batch.length > 0;
    }

    #fail(
        posts: OwnPost[],
        failure: string,
        { keepsControl = false } = {},
    ): Promise<void> {
        const { history, store } = this.#deps;
        return store.transact(async (tx) => {
            for (const post of posts) {
                if (!keepsControl || post.content.body !== null)
                    tx.delete(queuedPosts, post.content.id);
                await history.setState(
                    tx,
                    this.#refOf(post),
                    "failed",
                    failure,
                );
            }
        });
    }

    async #publish(batch: OwnPost[]): Promise<void> {
        const { controlLog, credentials, pace, queue, store } = this.#deps;
        const requireAllowed = (): void => {
            for (const { channel, content } of batch) {
                const reason = readOnlyReason(store, channel, {
                    isControl: isControl(content),
                });
                if (reason) throw new InputError(reason);
            }
        };
        // If the sync finds this member removed, that is the reason to show.
        await controlLog.ensureSynced().finally(requireAllowed);
        const named = await this.#deps.mentionWriter.addTo(batch);
        const outgoing = await Promise.all(
            named.map((post) => outgoingOf(this.#deps, post)),
        );
        const seal = (state: CommunityState): { posts: NewPost[] } => {
            requireAllowed();
            if (queue.hasRotation) throw communityRefusal("community_busy");
            const revision = store.membership.card?.revision ?? 0;
            const rules = postRulesOf(state);
            const ringTags = new RingTags(credentials, state);
            return {
                posts: outgoing.map((post, index) => ({
                    ...sealPost(credentials, rules, post, revision),
                    ...post.clear,
                    ...(!batch[index]?.isRepeat && ringTags.of(post.content)),
                })),
            };
        };
        const stored = await pace.publish(
            batch,
            async () => (await controlLog.ask("publish", seal))[0],
        );
        await store.transact(async (tx) => {
            for (const post of stored)
                await this.markSent(tx, this.#refOf(post));
        });
    }

    #refOf({ channel, community, content }: OwnPost): MessageRef {
        return {
            conversationId: conversationIdOf(community, channel),
            id: content.id,
            senderKey: this.#deps.credentials.self.chatKey,
        };
    }

    /** The server no longer keeps posts from before this time. */
    #retentionStart(): number {
        const now = Math.floor(this.#deps.clock.now());
        return Math.max(0, now - POST_DAYS * DAY);
    }

    /** A refused batch is sent again one by one, so that only the refused post fails. */
    async #send(batch: OwnPost[]): Promise<void> {
        try {
            await this.#publish(batch);
        } catch (error) {
            // A problem with the whole community is not these posts' fault, and must not drop a control message.
            if (!isFinal(error) || error instanceof ServerProblem) throw error;
            if (batch.length === 1) await this.#fail(batch, error.message);
            else for (const post of batch) await this.#sendIfDue(post);
        }
    }

    /** It must not overtake an earlier post that has just been told to wait. */
    async #sendIfDue(post: OwnPost): Promise<void> {
        const due = this.#deps.pace.select(this.#queued);
        if (due.some(({ content }) => content.id === post.content.id))
            await this.#send([post]);
    }
}
