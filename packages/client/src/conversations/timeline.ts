import { EventEmitter } from "eventemitter3";

import type { Account } from "../account.ts";
import type { Change } from "../core/database/index.ts";

import { mutex } from "../core/tasks/index.ts";
import { quotedKeyOf, type Target } from "./extras.ts";
import { PAGE_SIZE, type PageOptions } from "./history.ts";
import {
    compareMessages,
    type Message,
    messageKey,
    messages,
    readMarks,
    SYSTEM_SENDER,
} from "./records.ts";

/** However long the conversation, no more than this is in memory. */
export const WINDOW_SIZE = 8 * PAGE_SIZE;

export interface TimelineView {
    /** Oldest first. */
    messages: Message[];
    /** The messages that these reply to, by key. One that is gone is absent. */
    quoted: Partial<Record<string, Message>>;
    hasOlder: boolean;
    hasNewer: boolean;
    /** The key of the first message that was unread on opening. */
    firstUnread: string | undefined;
    /** How many arrived since the person scrolled away from the end. */
    missed: number;
    /** Where to show the list from: a message, or the end. `count` grows with every jump. */
    landing: { count: number; key: string | undefined };
}

type Side = "newer" | "older";

/** How far the window reaches, and where the next page starts. Null at the end of what is stored. */
type Edge = null | { clock: number; next: PageOptions["before"] };

/** A live, unbroken stretch of one conversation, which slides as a person scrolls. */
export class Timeline extends EventEmitter<{ change: [] }> {
    readonly close: () => void;
    readonly #account: Account;
    #carrierHasOlder = false;
    /** Commits that land while a page is read, and so may be newer than the page. */
    #deferred: Change<Message>[] | null = null;
    #edges: Record<Side, Edge> = { newer: null, older: null };
    #firstUnread: string | undefined;
    readonly #held = new Map<string, Message>();
    readonly #id: string;
    readonly #mutex = mutex();
    #landing: TimelineView["landing"] = { count: 0, key: undefined };
    /** The conversation's clock when the person left its end. */
    #leftAt: null | number = null;
    readonly #missed = new Set<string>();
    #quoted = new Map<string, Message | undefined>();

    constructor(account: Account, conversationId: string) {
        super();
        this.#account = account;
        this.#id = conversationId;
        this.close = account.db.watch(messages, (all) => {
            const changes = all.filter(({ key }) => key.endsWith(this.#id));
            if (this.#deferred) this.#deferred.push(...changes);
            else if (changes.length > 0) this.#apply(changes);
        });
    }

    /** Reads one more page. */
    async extend(side: Side): Promise<void> {
        await this.#load(async () => {
            await this.#page(side);
            this.#trim(side === "older" ? "newer" : "older");
        });
        if (side === "older" && this.#carrierHasOlder) await this.#reveal(true);
    }

    /** At the end, old messages make room for new ones. Anywhere else, what is being read stays. */
    follow(isAtEnd: boolean): void {
        if (!isAtEnd) {
            const { history } = this.#account;
            this.#leftAt ??= history.conversation(this.#id)?.clock ?? 0;
            return;
        }
        this.#leftAt = null;
        if (this.#missed.size === 0) return;
        this.#missed.clear();
        this.emit("change");
    }

    /** Moves to a message, or with none to the end. Returns false, and stays, if the message is gone. */
    async jump(target?: Target): Promise<boolean> {
        const ref = target && { ...target, conversationId: this.#id };
        const message = ref && (await this.#account.history.get(ref));
        if (ref && (!message || message.deleted)) return false;
        await this.#load(() => this.#land(message));
        return true;
    }

    /** Starts at the target, else at the first unread message. Call it before marking them read. */
    async open(target?: Target): Promise<void> {
        const { db, history, tasks } = this.#account;
        const unread = history.conversation(this.#id)?.unreadCount ?? 0;
        const readUpTo = db.peek(readMarks, this.#id)?.clock ?? 0;
        await this.#load(async () => {
            const first = await this.#findFirstUnread(unread, readUpTo);
            this.#firstUnread = first && messageKey(first);
            const wanted =
                target &&
                (await history.get({ ...target, conversationId: this.#id }));
            await this.#land(wanted && !wanted.deleted ? wanted : first);
        });
        tasks.run(() => this.#reveal(false));
    }

    view(): Promise<TimelineView> {
        return this.#mutex(async () => {
            const shown = this.#sorted();
            const view = {
                messages: shown,
                hasOlder: this.#edges.older !== null || this.#carrierHasOlder,
                hasNewer: this.#edges.newer !== null,
                firstUnread: this.#firstUnread,
                missed: this.#missed.size,
                landing: this.#landing,
            };
            return { ...view, quoted: await this.#quotedBy(shown) };
        });
    }

    #apply(changes: Change<Message>[]): void {
        const from = this.#edges.older?.clock ?? -Infinity;
        const to = this.#edges.newer?.clock ?? Infinity;
        const seen = this.#leftAt ?? Infinity;
        for (const { after, key } of changes) {
            if (this.#quoted.has(key)) this.#quoted.set(key, after);
            if (!after || after.deleted) {
                this.#held.delete(key);
                this.#missed.delete(key);
                continue;
            }
            if (after.clock >= from && after.clock <= to)
                this.#held.set(key, after);
            if (after.clock > seen && this.#isTheirs(after))
                this.#missed.add(key);
        }
        this.#trim(this.#leftAt === null ? "older" : "newer");
        this.emit("change");
    }

    /** Counting back is exact even when messages came out of order. The mark serves beyond one page. */
    async #findFirstUnread(
        count: number,
        readUpTo: number,
    ): Promise<Message | undefined> {
        if (count === 0) return undefined;
        const theirs = async (options?: PageOptions): Promise<Message[]> =>
            (await this.#account.history.page(this.#id, options))
                .filter((message) => this.#isTheirs(message))
                .sort(compareMessages);
        return (
            (await theirs()).at(-count) ??
            (await theirs({ after: { clock: readUpTo } }))[0]
        );
    }

    #isTheirs({ senderKey }: Message): boolean {
        return ![this.#account.self.chatKey, SYSTEM_SENDER].includes(senderKey);
    }

    async #land(message: Message | undefined): Promise<void> {
        const edge = message && { clock: message.clock, next: message };
        this.#edges = {
            newer: edge ?? null,
            older: edge ?? { clock: Infinity, next: undefined },
        };
        this.#held.clear();
        if (message) this.#held.set(messageKey(message), message);
        await Promise.all([this.#page("older"), this.#page("newer")]);
        this.follow(!message);
        this.#landing = {
            count: this.#landing.count + 1,
            key: message && messageKey(message),
        };
    }

    #load(read: () => Promise<void>): Promise<void> {
        return this.#mutex(async () => {
            const meanwhile: Change<Message>[] = (this.#deferred = []);
            try {
                await read();
            } finally {
                this.#deferred = null;
                this.#apply(meanwhile);
            }
        });
    }

    async #page(side: Side): Promise<void> {
        const edge = this.#edges[side];
        if (!edge) return;
        const page = await this.#account.history.page(
            this.#id,
            side === "older" ? { before: edge.next } : { after: edge.next },
        );
        for (const message of page)
            this.#held.set(messageKey(message), message);
        const last = page[PAGE_SIZE - 1];
        this.#edges[side] = last ? { clock: last.clock, next: last } : null;
    }

    async #quotedBy(shown: Message[]): Promise<TimelineView["quoted"]> {
        const keys = shown.flatMap((message) => quotedKeyOf(message) ?? []);
        const before = this.#quoted;
        const unread = keys.filter((key) => !before.has(key));
        const quoted = new Map(keys.map((key) => [key, before.get(key)]));
        this.#quoted = quoted;
        for (const found of await this.#account.db.getMany(messages, unread)) {
            const key = messageKey(found);
            quoted.set(key, quoted.get(key) ?? found);
        }
        return Object.fromEntries(
            [...quoted].filter(([, message]) => message && !message.deleted),
        );
    }

    async #reveal(older: boolean): Promise<void> {
        const carrier = this.#account.chats.carrierOf(this.#id);
        if (!carrier.reveal) return;
        this.#carrierHasOlder = await carrier.reveal(this.#id, { older });
        this.emit("change");
    }

    #sorted(): Message[] {
        return [...this.#held.values()].sort(compareMessages);
    }

    #trim(side: Side): void {
        if (this.#held.size <= WINDOW_SIZE) return;
        const kept = this.#sorted();
        if (side === "older") kept.reverse();
        for (const dropped of kept.splice(WINDOW_SIZE))
            this.#held.delete(messageKey(dropped));
        // The next page starts at this same clock, which a dropped message may share.
        const clock = kept.at(-1)?.clock ?? 0;
        const next = { clock: clock + (side === "older" ? 1 : -1) };
        this.#edges[side] = { clock, next };
    }
}
