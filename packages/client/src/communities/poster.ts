import { DAY, MINUTE } from "@ecmw/wire";
import { communityRefusal, firstPage, POST_DAYS } from "@ecmw/wire/communities";

import type { MessageRef } from "../conversations/index.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Community } from "./community.ts";

import { InputError } from "../core/errors.ts";
import { conversationIdOf, rulesOf } from "./charter.ts";
import { sealPost } from "./formats.ts";
import { type OwnPost, queuedPosts, seats, sentPosts } from "./records.ts";
import { isFinal } from "./troubles.ts";

export const REMOVED = "You were removed from this community.";
/** Each is signed, and a batch is sealed without a pause. */
const POSTS_PER_BATCH = 25;
const RETRIES = 3;
const RETRY_FOR = 2 * MINUTE;
const FORGOTTEN_PER_COMMIT = 100;

/** Sends this device's posts, oldest first, each under the rules that hold as it leaves. */
export class Poster {
    readonly #community: Community;
    #failingSince = 0;
    #failures = 0;

    constructor(community: Community) {
        this.#community = community;
    }

    get #queued(): OwnPost[] {
        const { account, id } = this.#community;
        return account.db
            .all(queuedPosts)
            .filter(({ community }) => community === id);
    }

    /** Fails the waiting messages once they have had three retries over two minutes online. */
    async countFailure(reason: string): Promise<void> {
        const { clock, socket } = this.#community.account;
        if (!socket.isReady || this.#queued.length === 0) this.#failures = 0;
        else if (this.#failures++ === 0) this.#failingSince = clock.monotonic();
        else if (
            this.#failures > RETRIES &&
            clock.monotonic() - this.#failingSince >= RETRY_FOR
        )
            await this.failMessages(reason);
    }

    /** Signals stay queued, since nobody could tap Retry on them. */
    failMessages(reason: string): Promise<void> {
        this.#failures = 0;
        const shown = this.#queued.filter(
            ({ content }) => content.body !== null,
        );
        return this.#fail(shown, reason);
    }

    async forgetExpired(): Promise<void> {
        const { account, id } = this.#community;
        for (let limit = 1; ; limit = FORGOTTEN_PER_COMMIT) {
            const oldest = await account.db.list(sentPosts, {
                limit,
                scope: id,
            });
            const due = oldest.filter(
                ({ content }) => content.sentAt <= this.#horizon(),
            );
            if (due.length === 0) return;
            await account.db.transact((tx) => {
                for (const { content } of due) tx.delete(sentPosts, content.id);
            });
        }
    }

    /** For a post that the server has acknowledged or handed back. */
    async markSent(tx: Transaction, ref: MessageRef): Promise<void> {
        const post = tx.peek(queuedPosts, ref.id);
        if (post) {
            tx.delete(queuedPosts, ref.id);
            tx.put(sentPosts, post);
        }
        await this.#community.account.history.update(tx, ref, (message) =>
            message.state === "sent"
                ? message
                : { ...message, failure: null, state: "sent" },
        );
    }

    /** Time offline does not count towards failing. */
    reconnected(): void {
        this.#failures = 0;
    }

    /** Why this person cannot post in the channel, or null if they can. */
    refusalIn(channelId: string): null | string {
        const { charter, isOwner, seat } = this.#community;
        const channel = charter?.channels.find(({ id }) => id === channelId);
        if (seat.state === "removed") return REMOVED;
        if (seat.state === "deleted")
            return communityRefusal("community_deleted").message;
        if (!channel) return communityRefusal("no_channel").message;
        return channel.ownerOnly && !isOwner
            ? communityRefusal("owner_only").message
            : null;
    }

    /** After a restore from a backup. The server stores only the posts that it lacks. */
    async sendAgain(): Promise<void> {
        const community = this.#community;
        const { account, id } = community;
        await community.transact(async (tx, seat) => {
            const from = { position: this.#horizon() };
            const listed = await account.db.list(sentPosts, {
                from,
                scope: id,
            });
            const ids = listed.map(({ content }) => content.id);
            await tx.load(sentPosts, ids);
            for (const post of ids.map((key) => tx.loaded(sentPosts, key)))
                if (post) tx.put(queuedPosts, post);
            // The backup's card may have an older name.
            tx.put(seats, { ...seat, card: null });
        });
        community.queue.wake();
    }

    /** Says whether there was anything to send. */
    async sendBatch(): Promise<boolean> {
        const batch = firstPage(
            this.#queued.slice(0, POSTS_PER_BATCH),
            ({ content }) =>
                3 * (content.body ?? "").concat(content.data ?? "").length,
        );
        if (batch.length > 0) await this.#send(batch);
        this.#failures = 0;
        return batch.length > 0;
    }

    #fail(posts: OwnPost[], failure: string): Promise<void> {
        const { history } = this.#community.account;
        return this.#community.transact(async (tx) => {
            for (const post of posts) {
                tx.delete(queuedPosts, post.content.id);
                await history.update(tx, this.#refOf(post), (message) =>
                    message.state === "queued"
                        ? { ...message, failure, state: "failed" }
                        : message,
                );
            }
        });
    }

    #horizon(): number {
        const now = Math.floor(this.#community.account.clock.now());
        return Math.max(0, now - POST_DAYS * DAY);
    }

    async #publish(batch: OwnPost[]): Promise<void> {
        const community = this.#community;
        const requireAllowed = (): void => {
            for (const { channel } of batch) {
                const refusal = this.refusalIn(channel);
                if (refusal) throw new InputError(refusal);
            }
        };
        await community.follower.inStep().finally(requireAllowed);
        await community.follower.ask("publish", (charter) => {
            requireAllowed();
            if (community.queue.awaitsNewKey)
                throw communityRefusal("community_busy");
            const revision = community.seat.card?.revision ?? 0;
            const rules = rulesOf(charter);
            return {
                posts: batch.map((post) =>
                    sealPost(community, rules, post, revision),
                ),
            };
        });
        await community.transact(async (tx) => {
            for (const post of batch)
                await this.markSent(tx, this.#refOf(post));
        });
    }

    #refOf({ channel, community, content }: OwnPost): MessageRef {
        return {
            conversationId: conversationIdOf(community, channel),
            id: content.id,
            senderKey: this.#community.self.chatKey,
        };
    }

    /** A refused batch is sent again one by one, so that only the refused post fails. */
    async #send(batch: OwnPost[]): Promise<void> {
        try {
            await this.#publish(batch);
        } catch (error) {
            if (!isFinal(error)) throw error;
            if (batch.length === 1) await this.#fail(batch, error.message);
            else for (const post of batch) await this.#send([post]);
        }
    }
}
