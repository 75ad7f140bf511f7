import { DAY, mutex } from "@ecmw/wire";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { CommunityStore } from "../state/store.ts";

import {
    conversations,
    FIRST_PLACE,
    type Message,
    messageKey,
    messages,
    moveMessage,
    moveReadMark,
    PLACE_STEP,
    placeOfPost,
    readMarks,
} from "../../conversations/index.ts";
import { conversationIdOf } from "../state/conversationIds.ts";
import {
    type PostLogProgress,
    postLogProgress,
    type PostRange,
} from "./records.ts";

const MOVED_PER_COMMIT = 100;

interface Deps {
    db: Database;
    store: CommunityStore;
    tasks: Tasks;
}

/** Has what release 0.1.0 fetched read once more, after any news, so that its posts get their places. */
export function withSecondReading(
    progress: PostLogProgress,
    wholeLog: PostRange[],
): PostLogProgress {
    const due = progress.spans.filter(({ kind }) => kind !== "older");
    const older = progress.spans.filter(({ kind }) => kind === "older");
    const [unfetched] = older;
    const again = wholeLog.map((range) =>
        unfetched?.hash
            ? { ...range, floor: { seq: unfetched.top, hash: unfetched.hash } }
            : range,
    );
    return {
        ...progress,
        hasPlaces: true,
        spans: [...due, ...again, ...older],
    };
}

/** Mends stored clocks that the log cannot: those of posts that the server no longer has. */
export class OrderRepair {
    readonly #deps: Deps;
    readonly #mutex = mutex();

    constructor(deps: Deps) {
        this.#deps = deps;
        deps.tasks.job(() => this.mendClocks()).wake();
    }

    get #channels(): string[] {
        const { id, state } = this.#deps.store;
        return (state?.channels ?? []).map((each) =>
            conversationIdOf(id, each.id),
        );
    }

    /** Runs once, and offline too. A message that release 0.1.0 stored under a clock far from its date takes its date. */
    mendClocks(): Promise<void> {
        const { db, store } = this.#deps;
        return this.#mutex(async () => {
            const before = db.peek(postLogProgress, store.id);
            if (!before || before.hasPlaces || before.isMended || store.isGone)
                return;
            for (const id of this.#channels) await this.#mendChannel(id);
            await store.transact((tx) => {
                const progress = tx.peek(postLogProgress, store.id) ?? before;
                tx.put(postLogProgress, { ...progress, isMended: true });
            });
        });
    }

    /** A restored server gives out the numbers after `seq` again, so whatever had one goes just after that post, in order. */
    async rewindTo(seq: number): Promise<void> {
        const { store } = this.#deps;
        const limit = placeOfPost(seq + 1) - 1;
        for (const id of [...this.#channels, store.id]) {
            let clock = limit + 1 - PLACE_STEP / 2;
            const next = (): number => (clock = Math.min(clock + 1, limit));
            await this.#move(id, limit, next);
            await store.transact((tx) => lowerClocks(tx, id, limit, clock));
        }
    }

    async #mendChannel(id: string): Promise<void> {
        const { db, store } = this.#deps;
        const mark = db.peek(readMarks, id)?.clock ?? 0;
        let [newest, readUpTo] = [0, 0];
        await this.#move(id, -1, (message) => {
            const { clock, sentAt } = message;
            if (clock >= FIRST_PLACE) return clock;
            const mended =
                Math.abs(clock - sentAt) > DAY ? Math.floor(sentAt) : clock;
            newest = Math.max(newest, mended);
            if (clock <= mark) readUpTo = Math.max(readUpTo, mended);
            return mended;
        });
        await store.transact((tx) => {
            const conversation = tx.peek(conversations, id);
            if (conversation && conversation.clock < FIRST_PLACE)
                tx.put(conversations, { ...conversation, clock: newest });
            const stored = tx.peek(readMarks, id);
            if (
                stored &&
                stored.clock < FIRST_PLACE &&
                stored.clock > newest + DAY
            )
                moveReadMark(tx, stored, readUpTo);
        });
    }

    /** Gives each message above a clock the one that `clockOf` returns. The clocks are all chosen first, oldest first. */
    async #move(
        scope: string,
        above: number,
        clockOf: (message: Message) => number,
    ): Promise<void> {
        const { db, store } = this.#deps;
        const moves: { clock: number; key: string }[] = [];
        let from: { key?: string; position: number } | undefined = {
            position: above,
        };
        while (from) {
            const page: Message[] = await db.list(messages, {
                from,
                limit: MOVED_PER_COMMIT,
                scope,
            });
            for (const message of page) {
                const clock = clockOf(message);
                if (clock !== message.clock)
                    moves.push({ clock, key: messageKey(message) });
            }
            const last = page[MOVED_PER_COMMIT - 1];
            from = last && { key: messageKey(last), position: last.clock };
        }
        while (moves.length > 0) {
            const batch = moves.splice(0, MOVED_PER_COMMIT);
            await store.transact(async (tx) => {
                await tx.load(
                    messages,
                    batch.map(({ key }) => key),
                );
                for (const { clock, key } of batch) {
                    const message = tx.loaded(messages, key);
                    if (message?.deleted === false)
                        await moveMessage(db, tx, message, clock);
                }
            });
        }
    }
}

function lowerClocks(
    tx: Transaction,
    id: string,
    limit: number,
    clock: number,
): void {
    const conversation = tx.peek(conversations, id);
    if (conversation && conversation.clock > limit)
        tx.put(conversations, { ...conversation, clock });
    const mark = tx.peek(readMarks, id);
    if (mark && mark.clock > limit) moveReadMark(tx, mark, clock);
}
