import { EventEmitter } from "eventemitter3";

import { DAY } from "@ecmw/wire";
import { POST_DAYS, TOKENS_PER_ERASURE } from "@ecmw/wire/communities";

import type {
    History,
    Message,
    StoredAnnotation,
} from "../../conversations/index.ts";
import type { Database, Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { CommunityScope } from "../formats/sealing.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityStore } from "../state/store.ts";
import type { ActSender } from "./actSender.ts";

import {
    annotationsOf,
    messageKey,
    messages,
    postAt,
    tombstonesOf,
} from "../../conversations/index.ts";
import { pacer, type Tasks } from "../../core/tasks/index.ts";
import { isBanned } from "../state/communityState.ts";
import { conversationIdOf } from "../state/conversationIds.ts";
import { type Purge, purgeKey, purges } from "./records.ts";
import { type ErasedPost, erasureOf } from "./requests.ts";

const MESSAGES_PER_PAGE = TOKENS_PER_ERASURE / 4;
/** By then the server has none of the posts left. */
const FORGET_AFTER = 2 * POST_DAYS * DAY;

interface Deps {
    actSender: ActSender;
    clock: Clock;
    db: Database;
    history: History;
    members: VerifiedMembers;
    scope: CommunityScope;
    store: CommunityStore;
    tasks: Tasks;
}

/** Carries out "Delete all their posts" on this device. It emits `swept` when it has queued deletions for the server. */
export class Purger extends EventEmitter<{ swept: [] }> {
    readonly wake: () => void;
    readonly #deps: Deps;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        this.wake = deps.tasks.job(() => this.#eraseDue()).wake;
        this.wake();
    }

    /** Whether this account has deleted someone's posts that the server may still have. */
    get hasOwn(): boolean {
        return this.#all.some(({ isOwn }) => isOwn);
    }

    get #all(): Purge[] {
        const { db, store } = this.#deps;
        return db.all(purges).filter(({ community }) => community === store.id);
    }

    /** Returns the posts that no purge covers, and has the server erase the others if that falls to this account. */
    filter<
        Post extends {
            author: string;
            content: Pick<Message, "id" | "sentAt">;
            entrySeq: number;
        },
    >(tx: Transaction, posts: Post[]): Post[] {
        const { members, store } = this.#deps;
        const covered = new Map<Purge, ErasedPost[]>();
        const left = posts.filter(
            ({ author: member, content, entrySeq: seq }) => {
                const purge = tx.peek(
                    purges,
                    purgeKey({ community: store.id, member }),
                );
                if (
                    !purge ||
                    seq > purge.seq ||
                    !this.#covers(purge, content, tx)
                )
                    return true;
                const [senderKey] = members.senderKeysOf(member);
                covered.set(purge, [
                    ...(covered.get(purge) ?? []),
                    { id: content.id, senderKey },
                ]);
                return false;
            },
        );
        this.#sweep(tx, covered);
        return left;
    }

    /** Someone who was let back in keeps what they have written since. */
    #covers(
        { at, member: key }: Purge,
        { sentAt }: Pick<Message, "sentAt">,
        tx?: Transaction,
    ): boolean {
        const { scope, store } = this.#deps;
        const { state } = store;
        return (
            sentAt <= at ||
            store.suspensionOf(key, tx) !== undefined ||
            (state !== undefined &&
                isBanned(scope, state, { chatKey: null, key }, state.epoch))
        );
    }

    async #erase(page: Message[], bySender: Map<string, Purge>): Promise<void> {
        const { history, store } = this.#deps;
        const isPurged = ({
            clock,
            place = clock,
            senderKey,
        }: StoredAnnotation): boolean =>
            postAt(place) <= (bySender.get(senderKey)?.seq ?? -1);
        const covered = new Map<Purge, Message[]>();
        for (const message of page) {
            const purge = bySender.get(message.senderKey);
            // What has not left this device has no place in the log yet.
            const isBefore =
                purge &&
                message.state !== "queued" &&
                postAt(message.clock) <= purge.seq;
            if (!isBefore || !this.#covers(purge, message)) continue;
            if (!covered.has(purge)) covered.set(purge, []);
            covered.get(purge)?.push(message);
        }
        const annotated = page.filter((message) =>
            Object.values(annotationsOf(message)).some((all) =>
                all?.some(isPurged),
            ),
        );
        if (covered.size + annotated.length === 0) return;
        await store.transact(async (tx) => {
            // Oldest first, so that the conversation's newest message is looked for only once.
            const erased = [...covered.values()].flat().reverse();
            await tx.load(messages, [...erased, ...annotated].map(messageKey));
            for (const message of erased)
                await history.erase(tx, message, { isForEveryone: true });
            for (const ref of annotated)
                await history.update(tx, ref, (message) => ({
                    ...message,
                    ...Object.fromEntries(
                        Object.entries(annotationsOf(message)).map(
                            ([field, all = []]) => [
                                field,
                                all.filter((one) => !isPurged(one)),
                            ],
                        ),
                    ),
                }));
            this.#sweep(tx, covered);
        });
    }

    /** Goes through the history for each new purge. It resumes after a restart, and needs no network. */
    async #eraseDue(): Promise<void> {
        const { clock, members, store } = this.#deps;
        const all = this.#all;
        const due = all.filter(({ isDone }) => !isDone);
        const old = all.filter(
            ({ at, isDone }) => isDone && at < clock.now() - FORGET_AFTER,
        );
        if (store.isGone || due.length + old.length === 0) return;
        await members.load();
        const bySender = new Map(
            due.flatMap((purge) =>
                members
                    .senderKeysOf(purge.member)
                    .map((key) => [key, purge] as const),
            ),
        );
        const isOvertaken = (): boolean =>
            this.#all.some((purge) => !purge.isDone && !due.includes(purge));
        if (due.length > 0 && !(await this.#scan(bySender, isOvertaken))) {
            this.wake();
            return;
        }
        await store.transact((tx) => {
            const isUnchanged = (purge: Purge): boolean =>
                tx.peek(purges, purgeKey(purge)) === purge;
            for (const purge of due.filter(isUnchanged))
                tx.put(purges, { ...purge, isDone: true });
            for (const purge of old.filter(isUnchanged))
                tx.delete(purges, purgeKey(purge));
        });
    }

    /**
     * The channels take turns, newest first, so that a fresh flood goes at once however long the history is.
     * It gives up, and resolves to false, for a newer purge: that need not wait then, and both share one pass.
     */
    async #scan(
        bySender: Map<string, Purge>,
        isOvertaken: () => boolean,
    ): Promise<boolean> {
        const { clock, db, store } = this.#deps;
        const yieldToUi = pacer(clock);
        const ids = (store.state?.channels ?? []).map(({ id }) =>
            conversationIdOf(store.id, id),
        );
        // The server still has what the moderator deleted for themselves alone.
        const isSweeping = [...bySender.values()].some(({ isOwn }) => isOwn);
        const turns: { after?: Message; scope: string }[] = [
            ...(isSweeping ? ids.map(tombstonesOf) : []),
            ...ids,
        ].map((scope) => ({ scope }));
        for (const { after, scope } of turns) {
            if (isOvertaken()) return false;
            const page = await db.list(messages, {
                from: after && {
                    key: messageKey(after),
                    position: after.clock,
                },
                limit: MESSAGES_PER_PAGE,
                order: "desc",
                scope,
            });
            await this.#erase(page, bySender);
            const last = page[MESSAGES_PER_PAGE - 1];
            if (last) turns.push({ after: last, scope });
            await yieldToUi();
        }
        return true;
    }

    #sweep(tx: Transaction, covered: Map<Purge, ErasedPost[]>): void {
        const { actSender, scope, store } = this.#deps;
        for (const [{ isOwn, member }, posts] of covered) {
            if (!isOwn) continue;
            const order = {
                deed: { type: "erase" as const, member },
                erases: erasureOf(scope, store, posts),
            };
            actSender.enqueue(tx, order, "Delete their posts from the server");
            tx.afterCommit(() => this.emit("swept"));
        }
    }
}
