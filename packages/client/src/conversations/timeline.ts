import { EventEmitter } from "eventemitter3";

import { mutex } from "@ecmw/wire";

import type { Database } from "../core/database/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { ConversationDriver } from "./driver.ts";
import type { History } from "./history.ts";

import { type Change } from "../core/database/index.ts";
import { quotedKeyOf, type Target } from "./extras.ts";
import { reactionKind } from "./kinds/reaction.ts";
import { PAGE_SIZE, type PageOptions } from "./pages.ts";
import {
    annotationsOf,
    compareMessages,
    isFromOthers,
    isReadable,
    type Message,
    messageKey,
    messages,
    readMarks,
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
    /** The message to scroll to, or none for the end. `count` grows with every jump. */
    anchor: { count: number; key: string | undefined };
}

type Side = "newer" | "older";

/** How far the window reaches, and where the next page starts. Null at the end of what is stored. */
type Edge = null | { clock: number; next: PageOptions["before"] };

interface Deps {
    driver: ConversationDriver;
    db: Database;
    history: History;
    ownKey: string;
    tasks: Tasks;
}

/** A live window on one conversation, with no gaps, which slides as a person scrolls. */
export class Timeline extends EventEmitter<{ change: [] }> {
    readonly close: () => void;
    readonly #deps: Deps;
    #carrierHasOlder = false;
    /** Commits that finish while a page is read, and so may be newer than the page. */
    #deferred: Change<Message>[] | null = null;
    #edges: Record<Side, Edge> = { newer: null, older: null };
    #firstUnread: string | undefined;
    readonly #window = new Map<string, Message>();
    readonly #id: string;
    readonly #mutex = mutex();
    #anchor: TimelineView["anchor"] = { count: 0, key: undefined };
    /** The conversation's clock when the person left its end. */
    #leftAt: null | number = null;
    readonly #missed = new Set<string>();
    #quoted = new Map<string, Message | undefined>();
    /** The hidden authors whose messages were left out of the window. */
    readonly #skipped = new Set<string>();

    constructor(conversationId: string, deps: Deps) {
        super();
        this.#deps = deps;
        this.#id = conversationId;
        this.close = deps.db.watch(messages, (all) => {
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
        if (side === "older" && this.#carrierHasOlder)
            await this.#backfill(true);
    }

    /** At the end of the list, new messages push old ones out of the window. Elsewhere the window stays put. */
    follow(isAtEnd: boolean): void {
        if (!isAtEnd) {
            const { history } = this.#deps;
            this.#leftAt ??= history.conversation(this.#id)?.clock ?? 0;
            return;
        }
        this.#leftAt = null;
        if (this.#missed.size === 0) return;
        this.#missed.clear();
        this.emit("change");
    }

    /** Moves the window to a message, or to the end if none is given. Returns false if that message is gone. */
    async jump(target?: Target): Promise<boolean> {
        const ref = target && { ...target, conversationId: this.#id };
        const message = ref && (await this.#deps.history.get(ref));
        if (ref && (!message || message.deleted)) return false;
        await this.#load(() => this.#moveTo(message));
        return true;
    }

    /** Starts at the target, else at the first unread message. Call it before marking them read. */
    async open(target?: Target): Promise<void> {
        const { db, history, tasks } = this.#deps;
        const unread = history.conversation(this.#id)?.unreadCount ?? 0;
        const readUpTo = db.peek(readMarks, this.#id)?.clock ?? 0;
        await this.#load(async () => {
            const first = await this.#findFirstUnread(unread, readUpTo);
            this.#firstUnread = first && messageKey(first);
            const wanted =
                target &&
                (await history.get({ ...target, conversationId: this.#id }));
            await this.#moveTo(wanted && !wanted.deleted ? wanted : first);
        });
        tasks.run(() => this.#backfill(false));
    }

    async view(): Promise<TimelineView> {
        if ([...this.#skipped].some((key) => !this.#hides(key))) {
            this.#skipped.clear();
            await this.#load(() => this.#moveTo(undefined));
        }
        return this.#mutex(async () => {
            const shown = this.#sorted()
                .filter(({ senderKey }) => !this.#hides(senderKey))
                .map((message) => this.#withoutHiddenReactions(message));
            const view = {
                messages: shown,
                hasOlder: this.#edges.older !== null || this.#carrierHasOlder,
                hasNewer: this.#edges.newer !== null,
                firstUnread: this.#firstUnread,
                missed: this.#missed.size,
                anchor: this.#anchor,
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
                this.#window.delete(key);
                this.#missed.delete(key);
                continue;
            }
            if (after.clock >= from && after.clock <= to)
                this.#window.set(key, after);
            else this.#window.delete(key);
            if (after.clock > seen && isFromOthers(after, this.#deps.ownKey))
                this.#missed.add(key);
        }
        this.#trim(this.#leftAt === null ? "older" : "newer");
        this.emit("change");
    }

    /** Counts back from the end, which is exact in any order of arrival. Past one page it uses the read mark. */
    async #findFirstUnread(
        count: number,
        readUpTo: number,
    ): Promise<Message | undefined> {
        if (count === 0) return undefined;
        const theirs = async (options?: PageOptions): Promise<Message[]> =>
            (await this.#deps.history.page(this.#id, options))
                .filter((message) => isReadable(message, this.#deps.ownKey))
                .filter(({ senderKey }) => !this.#hides(senderKey))
                .sort(compareMessages);
        return (
            (await theirs()).at(-count) ??
            (await theirs({ after: { clock: readUpTo } }))[0]
        );
    }

    #hides(senderKey: string): boolean {
        return this.#deps.driver.hides?.(this.#id, senderKey) ?? false;
    }

    async #moveTo(message: Message | undefined): Promise<void> {
        const edge = message && { clock: message.clock, next: message };
        this.#edges = {
            newer: edge ?? null,
            older: edge ?? { clock: Infinity, next: undefined },
        };
        this.#window.clear();
        if (message) this.#window.set(messageKey(message), message);
        await Promise.all([this.#page("older"), this.#page("newer")]);
        this.follow(!message);
        this.#anchor = {
            count: this.#anchor.count + 1,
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
        const page = await this.#deps.history.page(
            this.#id,
            side === "older" ? { before: edge.next } : { after: edge.next },
        );
        const { size } = this.#window;
        for (const message of page)
            if (this.#hides(message.senderKey))
                this.#skipped.add(message.senderKey);
            else this.#window.set(messageKey(message), message);
        const last = page[PAGE_SIZE - 1];
        this.#edges[side] = last ? { clock: last.clock, next: last } : null;
        // A page of hidden messages gives the list nothing to scroll.
        if (this.#skipped.size > 0 && this.#window.size === size)
            await this.#page(side);
    }

    async #quotedBy(shown: Message[]): Promise<TimelineView["quoted"]> {
        const keys = shown.flatMap((message) => quotedKeyOf(message) ?? []);
        const before = this.#quoted;
        const unread = keys.filter((key) => !before.has(key));
        const quoted = new Map(keys.map((key) => [key, before.get(key)]));
        this.#quoted = quoted;
        for (const found of await this.#deps.db.getMany(messages, unread)) {
            const key = messageKey(found);
            quoted.set(key, quoted.get(key) ?? found);
        }
        return Object.fromEntries(
            [...quoted].filter(
                ([, message]) =>
                    message &&
                    !message.deleted &&
                    !this.#hides(message.senderKey),
            ),
        );
    }

    #withoutHiddenReactions(message: Message): Message {
        const { field } = reactionKind;
        const all = annotationsOf(message)[field] ?? [];
        const shown = all.filter(({ senderKey }) => !this.#hides(senderKey));
        return shown.length < all.length
            ? { ...message, [field]: shown }
            : message;
    }

    async #backfill(older: boolean): Promise<void> {
        const { driver } = this.#deps;
        if (!driver.backfill) return;
        this.#carrierHasOlder = await driver.backfill(this.#id, { older });
        this.emit("change");
    }

    #sorted(): Message[] {
        return [...this.#window.values()].sort(compareMessages);
    }

    #trim(side: Side): void {
        if (this.#window.size <= WINDOW_SIZE) return;
        const kept = this.#sorted();
        if (side === "older") kept.reverse();
        for (const dropped of kept.splice(WINDOW_SIZE))
            this.#window.delete(messageKey(dropped));
        // The next page starts at this same clock, which a dropped message may share.
        const clock = kept.at(-1)?.clock ?? 0;
        const next = { clock: clock + (side === "older" ? 1 : -1) };
        this.#edges[side] = { clock, next };
    }
}
