import { equalBytes, type Primitives } from "@ecmw/crypto";
import { postHash } from "@ecmw/crypto/communities";
import { DAY, mutex } from "@ecmw/wire";
import {
    type Cursor,
    LOG_START,
    type LoggedPost,
    POST_DAYS,
    type PostedFrame,
} from "@ecmw/wire/communities";

import type { History } from "../../conversations/index.ts";
import type { Database, Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Purger } from "../acts/purger.ts";
import type { StandingSync } from "../acts/standingSync.ts";
import type { ControlLogSync, SyncPoint } from "../controlLog/sync.ts";
import type { CommunityStore } from "../state/store.ts";
import type { CommunityJobs } from "../transport/jobs.ts";
import type { BlockedAuthors } from "./blockedAuthors.ts";
import type { OrderRepair } from "./orderRepair.ts";
import type { Pins } from "./pins.ts";
import type { ReadProgress } from "./readProgress.ts";
import type { PostReceiver } from "./receiver.ts";
import type { PostSender } from "./sender.ts";

import { type CommunityState, isSameCursor } from "../state/communityState.ts";
import { markMissingPosts } from "./missingPosts.ts";
import { withSecondReading } from "./orderRepair.ts";
import {
    lacksNews,
    lacksPosts,
    type PostLogProgress,
    postLogProgress,
    type PostRange,
} from "./records.ts";

/** Beyond this, the oldest frames are dropped, and their posts are fetched like any others that were missed. */
const MOST_FRAMES_WAITING = 500;

interface Deps {
    blocked: BlockedAuthors;
    clock: Clock;
    controlLog: ControlLogSync;
    db: Database;
    history: History;
    jobs: CommunityJobs;
    pins: Pins;
    primitives: Primitives;
    purger: Purger;
    readProgress: ReadProgress;
    receiver: PostReceiver;
    repair: OrderRepair;
    rosterVersion: () => number | undefined;
    sender: PostSender;
    standing: StandingSync;
    store: CommunityStore;
}

/** Follows the post log: live posts at once, missed ones newest first, and older ones on request. */
export class PostLogSync {
    readonly wake: () => void;
    readonly #deps: Deps;
    /** The channel that was opened last. */
    #opened: string | undefined;
    #frames: PostedFrame[] = [];
    readonly #mutex = mutex();
    #rosterVersion: number | undefined;
    /** The last one that the stored progress was compared with. */
    #syncPoint: SyncPoint | undefined;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.wake = deps.jobs.add(() => this.#mutex(() => this.#run()));
    }

    get hasOlder(): boolean {
        return this.#deps.store.isMember && lacksPosts(this.#progress);
    }

    /** Whether it has read all the news that the server has told of. */
    get isCaughtUp(): boolean {
        const progress = this.#progress;
        return (
            this.#syncPoint !== undefined &&
            this.#syncPoint === this.#deps.controlLog.syncPoint &&
            this.#frames.length === 0 &&
            progress !== undefined &&
            !lacksNews(progress)
        );
    }

    get #progress(): PostLogProgress | undefined {
        const { db, store } = this.#deps;
        return db.peek(postLogProgress, store.id);
    }

    /** The server is never told which channel is being read, so this fetches pages until one has a post of that channel. */
    async fetchOlder(channel: string): Promise<void> {
        let posts: LoggedPost[] = [];
        while (this.hasOlder && !posts.some((post) => post.channel === channel))
            posts = await this.fetchNext();
    }

    /** Fetches the newest page that this device lacks, if there is one. */
    fetchNext(): Promise<LoggedPost[]> {
        return this.#mutex(async () => {
            const [range] = (await this.#findMissed()).spans;
            return range ? this.#fetchPage(range) : [];
        });
    }

    /** Fetches older pages in the background, for as long as this channel has nothing to show. */
    fill(conversationId: string): void {
        this.#opened = conversationId;
        this.wake();
    }

    receiveFrame(frame: PostedFrame): void {
        if (this.#frames.push(frame) > MOST_FRAMES_WAITING)
            this.#frames.shift();
        this.wake();
    }

    /** Fetches and saves the newest page of a range, and returns its posts. */
    async #fetchPage(range: PostRange): Promise<LoggedPost[]> {
        const { controlLog, history, receiver, sender, store } = this.#deps;
        const { floor, hash, kind, top } = range;
        const [page, state] = await controlLog.ask("posts", () => ({
            upTo: top,
            after: floor.seq,
        }));
        const posts = page
            .filter(({ seq }) => seq <= top && seq > floor.seq)
            .sort((a, b) => b.seq - a.seq);
        const oldest = posts.at(-1);
        const below = oldest ? oldest.seq - 1 : floor.seq;
        const isDone = below === floor.seq;
        // The range does not link to the post that this device has below it, so the server has lost posts.
        const isFork =
            isDone &&
            floor.seq > 0 &&
            oldest &&
            !equalBytes(oldest.previous, floor.hash);
        if (isFork) await sender.requeueSent();
        const from = { kind, trusted: hash && { seq: top, hash } };
        await receiver.receive(state, posts, from, async (tx, trusted) => {
            const { readProgress } = this.#deps;
            const isRead = kind === "backlog" && readProgress.covers(tx, below);
            const rest: PostRange = {
                ...range,
                kind: isRead ? "older" : kind,
                top: below,
                hash: trusted?.hash ?? null,
            };
            const again: PostRange = {
                ...rest,
                floor: LOG_START,
                kind: "again",
            };
            const next = isFork ? [again] : isDone ? [] : [rest];
            this.#updateProgress(tx, (progress) => ({
                ...progress,
                spans: progress.spans.flatMap((each) =>
                    each === range ? next : [each],
                ),
            }));
            if (kind === "backlog") readProgress.save(tx);
            if (kind !== "again" && posts.length < top - below)
                await markMissingPosts(tx, history, store.id, range);
        });
        return posts;
    }

    /** Records which posts the server has and this device lacks. After a server restore, that is the whole log again. */
    async #findMissed(): Promise<PostLogProgress> {
        const { controlLog, readProgress, repair, sender, store } = this.#deps;
        await repair.mendClocks();
        const syncPoint = await controlLog.ensureSynced();
        const before = this.#progress;
        if (before && syncPoint === this.#syncPoint) return before;
        await this.#deps.standing.catchUp(syncPoint);
        const { damaged, knownPost, lastPost, state } = syncPoint;
        // It changes twice for each restore: when the server is marked damaged, and when the owner repairs it.
        const restores = 2 * state.repairs + Number(damaged);
        const wentBack =
            lastPost.seq <= knownPost.seq && !isSameCursor(lastPost, knownPost);
        const isRestored = before && (wentBack || before.restores !== restores);
        const start = {
            community: store.id,
            newest: LOG_START,
            heardAt: Math.max(0, this.#now() - POST_DAYS * DAY),
            spans: [],
            restores,
            hasPlaces: true as const,
        };
        let progress =
            before && !isRestored
                ? this.#withRangeUpTo(before, state, lastPost, "news")
                : {
                      ...this.#withRangeUpTo(
                          start,
                          state,
                          lastPost,
                          before ? "again" : "backlog",
                      ),
                      heardAt: this.#now(),
                  };
        if (!progress.hasPlaces)
            progress = withSecondReading(
                progress,
                this.#withRangeUpTo(start, state, lastPost, "again").spans,
            );
        if (isRestored) {
            await repair.rewindTo(lastPost.seq);
            await sender.requeueSent();
        }
        if (progress !== before)
            await store.transact((tx) => {
                tx.put(postLogProgress, progress);
                if (!before) readProgress.save(tx);
            });
        this.#syncPoint = syncPoint;
        return this.#progress ?? progress;
    }

    #now(): number {
        return Math.ceil(this.#deps.clock.now());
    }

    /** Saves the live posts that continue the chain. Any others become a range to fetch. */
    async #readFrames(
        { newest }: PostLogProgress,
        state: CommunityState,
    ): Promise<void> {
        const { controlLog, primitives, receiver } = this.#deps;
        const frames = this.#frames.splice(0);
        if (frames.some(({ head }) => head > state.head.seq))
            controlLog.markStale();
        const live = frames
            .filter(({ head }) => head === state.head.seq)
            .flatMap(({ posts }) => posts)
            .filter(({ seq }) => seq > newest.seq)
            .sort((a, b) => a.seq - b.seq);
        if (live.length === 0) return;
        const chained: LoggedPost[] = [];
        let [chainEnd, last] = [newest, newest];
        for (const post of live) {
            last = { seq: post.seq, hash: postHash(primitives, post) };
            if (
                !isSameCursor(chainEnd, {
                    seq: post.seq - 1,
                    hash: post.previous,
                })
            )
                continue;
            chained.unshift(post);
            chainEnd = last;
        }
        const advance = (progress: PostLogProgress): PostLogProgress =>
            this.#withRangeUpTo(
                { ...progress, newest: chainEnd, heardAt: this.#now() },
                state,
                last,
                "news",
            );
        try {
            await receiver.receive(
                state,
                chained,
                { isLive: true, kind: "news", trusted: null },
                (tx) => this.#updateProgress(tx, advance),
            );
        } catch (error) {
            this.#frames.unshift(...frames);
            throw error;
        }
    }

    /** Has the log read once more, for the posts of someone who is no longer hidden. */
    #readSkipped(state: CommunityState): Promise<void> {
        const { blocked, store } = this.#deps;
        return store.transact((tx) => {
            blocked.forgetSkipped(tx);
            this.#updateProgress(tx, (progress) => {
                const start = { ...progress, newest: LOG_START, spans: [] };
                const { spans } = this.#withRangeUpTo(
                    start,
                    state,
                    progress.newest,
                    "again",
                );
                return withSecondReading(progress, spans);
            });
        });
    }

    async #run(): Promise<void> {
        const { history, receiver, rosterVersion, store } = this.#deps;
        if (!store.isMember) return;
        const progress = await this.#findMissed();
        if (this.#syncPoint)
            await this.#readFrames(progress, this.#syncPoint.state);
        if (this.#syncPoint && this.#deps.blocked.hasSkippedToShow)
            await this.#readSkipped(this.#syncPoint.state);
        if (this.#rosterVersion !== rosterVersion()) {
            this.#rosterVersion = rosterVersion();
            await receiver.retryDeferred();
        }
        // The server erases only the posts that a moderator names, so they must read them all.
        const needsOlder =
            this.#deps.purger.hasOwn ||
            (this.#opened !== undefined &&
                !history.conversation(this.#opened)?.last);
        const range = this.#progress?.spans.find(
            ({ kind }) => needsOlder || kind !== "older",
        );
        if (!range) return this.#deps.pins.fetchMissing();
        await this.#fetchPage(range);
        this.wake();
    }

    #updateProgress(
        tx: Transaction,
        change: (progress: PostLogProgress) => PostLogProgress,
    ): void {
        const progress = tx.peek(postLogProgress, this.#deps.store.id);
        if (progress) tx.put(postLogProgress, change(progress));
    }

    /** Adds a range for the posts after the newest known one and up to `last`, if there are any. */
    #withRangeUpTo(
        progress: PostLogProgress,
        { eras: segments }: CommunityState,
        last: Cursor,
        kind: PostRange["kind"],
    ): PostLogProgress {
        if (last.seq <= progress.newest.seq) return progress;
        // For a post from before the newest control record, only a hash that the owner signed is trusted.
        const isRecent = last.seq > (segments.at(-1)?.after.seq ?? 0);
        const range = {
            kind,
            top: last.seq,
            hash: isRecent ? last.hash : null,
            floor: progress.newest,
            since: progress.heardAt + 1,
        };
        return {
            ...progress,
            newest: last,
            heardAt: this.#now(),
            spans: [range, ...progress.spans],
        };
    }
}
