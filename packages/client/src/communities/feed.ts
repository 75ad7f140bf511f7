import { equalBytes } from "@ecmw/crypto";
import { postHash } from "@ecmw/crypto/communities";
import { DAY } from "@ecmw/wire";
import {
    type Cursor,
    LOG_START,
    type LoggedPost,
    POST_DAYS,
    type PostedFrame,
} from "@ecmw/wire/communities";

import type { Transaction } from "../core/database/index.ts";
import type { Community } from "./community.ts";
import type { Step } from "./follower.ts";

import { messageKey, messages, SYSTEM_SENDER } from "../conversations/index.ts";
import { mutex } from "../core/tasks/index.ts";
import { type Charter, conversationIdOf } from "./charter.ts";
import { isSamePlace } from "./controlLog.ts";
import { Reader } from "./reader.ts";
import { charters, feeds, type FeedState, type Span } from "./records.ts";

export const MISSING_POSTS = `Some posts from this time are no longer on the server, which keeps them for ${POST_DAYS} days.`;
/** Beyond this, older frames are dropped and their posts fetched like any others that were missed. */
const MOST_FRAMES_WAITING = 500;

/** Follows the log of posts: live ones at once, missed ones newest first, and older ones on request. */
export class Feed {
    readonly reader: Reader;
    readonly wake: () => void;
    readonly #community: Community;
    #frames: PostedFrame[] = [];
    readonly #mutex = mutex();
    #rosterVersion: number | undefined;
    #step: Step | undefined;

    constructor(community: Community) {
        this.#community = community;
        this.reader = new Reader(community);
        this.wake = community.job(() => this.#mutex(() => this.#run())).wake;
    }

    get hasOlder(): boolean {
        return this.#community.isMember && this.#state?.spans.length !== 0;
    }

    get #state(): FeedState | undefined {
        return this.#community.account.db.peek(feeds, this.#community.id);
    }

    /** The server is never told which channel is being read, so this goes back until it meets one of its posts. */
    async fetchOlder(channel: string): Promise<void> {
        let posts: LoggedPost[] = [];
        while (this.hasOlder && !posts.some((post) => post.channel === channel))
            posts = await this.#mutex(async () => {
                const [span] = (await this.#align()).spans;
                return span ? this.#fetch(span) : [];
            });
    }

    hear(frame: PostedFrame): void {
        if (this.#frames.push(frame) > MOST_FRAMES_WAITING)
            this.#frames.shift();
        this.wake();
    }

    /** Notes which posts the server has that this device lacks. */
    async #align(): Promise<FeedState> {
        const community = this.#community;
        const step = await community.follower.inStep();
        const before = this.#state;
        if (before && step === this.#step) return before;
        const { charter, damaged, lastPost, postsBefore } = step;
        const restores = 2 * charter.repairs + Number(damaged);
        const wentBack =
            lastPost.seq <= postsBefore.seq &&
            !isSamePlace(lastPost, postsBefore);
        const isRestored = before && (wentBack || before.restores !== restores);
        const start = {
            community: community.id,
            newest: LOG_START,
            heardAt: Math.max(0, this.#now() - POST_DAYS * DAY),
            spans: [],
            restores,
        };
        const state =
            before && !isRestored
                ? this.#reach(before, charter, lastPost, "news")
                : {
                      ...this.#reach(
                          start,
                          charter,
                          lastPost,
                          before ? "again" : "backlog",
                      ),
                      heardAt: this.#now(),
                  };
        if (isRestored) await community.poster.sendAgain();
        if (state !== before)
            await community.transact((tx) => tx.put(feeds, state));
        this.#step = step;
        return this.#state ?? state;
    }

    /** Reads the newest page of a span, and gives its posts. */
    async #fetch(span: Span): Promise<LoggedPost[]> {
        const { follower, poster } = this.#community;
        const { floor, hash, kind, top } = span;
        const [page, charter] = await follower.ask("posts", () => ({
            upTo: top,
            after: floor.seq,
        }));
        const posts = page
            .filter(({ seq }) => seq <= top && seq > floor.seq)
            .sort((a, b) => b.seq - a.seq);
        const oldest = posts.at(-1);
        const below = oldest ? oldest.seq - 1 : floor.seq;
        const isDone = below === floor.seq;
        // What this device had is not what the server built on, so the server has lost posts.
        const isFork =
            isDone &&
            floor.seq > 0 &&
            oldest &&
            !equalBytes(oldest.previous, floor.hash);
        if (isFork) await poster.sendAgain();
        const from = { kind, trusted: hash && { seq: top, hash } };
        await this.reader.read(charter, posts, from, async (tx, trusted) => {
            const rest: Span = {
                ...span,
                kind: kind === "backlog" ? "older" : kind,
                top: below,
                hash: trusted?.hash ?? null,
            };
            const again: Span = { ...rest, floor: LOG_START, kind: "again" };
            const next = isFork ? [again] : isDone ? [] : [rest];
            this.#change(tx, (state) => ({
                ...state,
                spans: state.spans.flatMap((each) =>
                    each === span ? next : [each],
                ),
            }));
            if (kind !== "again" && posts.length < top - below)
                await this.#markMissing(tx, span.since);
        });
        return posts;
    }

    #change(tx: Transaction, change: (state: FeedState) => FeedState): void {
        const state = tx.peek(feeds, this.#community.id);
        if (state) tx.put(feeds, change(state));
    }

    /** Nothing says which channels they were in, so each gets the marker. */
    async #markMissing(tx: Transaction, at: number): Promise<void> {
        const { account, id: community } = this.#community;
        const place = { id: `missing-${at}`, clock: at, sentAt: at };
        for (const { id } of tx.peek(charters, community)?.channels ?? []) {
            const conversationId = conversationIdOf(community, id);
            const ref = { ...place, conversationId, senderKey: SYSTEM_SENDER };
            if (!(await tx.get(messages, messageKey(ref))))
                account.history.addSystemMessage(
                    tx,
                    conversationId,
                    MISSING_POSTS,
                    place,
                );
        }
    }

    #now(): number {
        return Math.ceil(this.#community.account.clock.now());
    }

    /** Adds a span for the posts up to `last`, if that is news. */
    #reach(
        state: FeedState,
        { eras }: Charter,
        last: Cursor,
        kind: Span["kind"],
    ): FeedState {
        if (last.seq <= state.newest.seq) return state;
        // Before the owner's newest record, the server's word on a hash counts for nothing.
        const isRecent = last.seq > (eras.at(-1)?.after.seq ?? 0);
        const span = {
            kind,
            top: last.seq,
            hash: isRecent ? last.hash : null,
            floor: state.newest,
            since: state.heardAt + 1,
        };
        return {
            ...state,
            newest: last,
            heardAt: this.#now(),
            spans: [span, ...state.spans],
        };
    }

    /** Posts that continue the chain are read as they came. Any others only say what there is to fetch. */
    async #readLive({ newest }: FeedState, charter: Charter): Promise<void> {
        const community = this.#community;
        const frames = this.#frames.splice(0);
        if (frames.some(({ head }) => head > charter.head.seq))
            community.follower.refresh();
        const heard = frames
            .filter(({ head }) => head === charter.head.seq)
            .flatMap(({ posts }) => posts)
            .filter(({ seq }) => seq > newest.seq)
            .sort((a, b) => a.seq - b.seq);
        if (heard.length === 0) return;
        const run: LoggedPost[] = [];
        let [end, last] = [newest, newest];
        for (const post of heard) {
            last = {
                seq: post.seq,
                hash: postHash(community.primitives, post),
            };
            if (!isSamePlace(end, { seq: post.seq - 1, hash: post.previous }))
                continue;
            run.unshift(post);
            end = last;
        }
        try {
            await this.reader.read(
                charter,
                run,
                { kind: "news", trusted: null },
                (tx) =>
                    this.#change(tx, (state) =>
                        this.#reach(
                            { ...state, newest: end, heardAt: this.#now() },
                            charter,
                            last,
                            "news",
                        ),
                    ),
            );
        } catch (error) {
            this.#frames.unshift(...frames);
            throw error;
        }
    }

    async #run(): Promise<void> {
        const community = this.#community;
        if (!community.isMember) return;
        const aligned = await this.#align();
        if (this.#step) await this.#readLive(aligned, this.#step.charter);
        if (this.#rosterVersion !== community.roster.summary?.version) {
            this.#rosterVersion = community.roster.summary?.version;
            await this.reader.retryHeld();
        }
        const span = this.#state?.spans.find(({ kind }) => kind !== "older");
        if (!span) return;
        await this.#fetch(span);
        this.wake();
    }
}
