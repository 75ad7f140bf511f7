import type { Primitives } from "@ecmw/crypto";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";

import { InputError } from "../core/errors.ts";
import { type Job } from "../core/tasks/index.ts";
import { type Content, randomUuid } from "./content.ts";
import { nextClock } from "./logicalClock.ts";
import { newestLeft, pageOf, type PageOptions } from "./pages.ts";
import {
    chargeFor,
    savePlaceholder,
    withEarlyChanges,
} from "./placeholders.ts";
import {
    compareMessages,
    type Conversation,
    conversations,
    expiries,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    previewOf,
    readMarks,
    retracted,
    RETRACTED_KIND,
    SYSTEM_SENDER,
    tombstone,
} from "./records.ts";
import { addToIndex, removeFromIndex, searchIndex } from "./searchIndex.ts";
import {
    changeState,
    indexUndelivered,
    type SendState,
    trackMessage,
    untrack,
} from "./undelivered.ts";
import { type ReadListener, Unread } from "./unread.ts";

interface Discard {
    /** Its author or a moderator deleted it, and not just from this device. */
    isForEveryone: boolean;
}

type DiscardListener = (
    tx: Transaction,
    message: Message,
    discard: Discard,
) => Promise<void> | void;

interface Deps {
    clock: Clock;
    db: Database;
    deviceId: string;
    ownKey: string;
    primitives: Primitives;
    sync: Sync;
    tasks: Tasks;
}

/** The messages and unread counts of every conversation, direct or channel. It sends nothing. */
export class History {
    readonly #deps: Deps;
    readonly #discardListeners: DiscardListener[] = [];
    readonly #scrub: Job;
    readonly #unread: Unread;
    #viewing: null | string = null;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { db, deviceId, ownKey, sync, tasks } = deps;
        this.#scrub = tasks.job(() => db.scrub());
        this.#unread = new Unread({ db, deviceId, ownKey, tasks });
        sync.register(readMarks, {
            rank: ({ clock, rewound = 0 }) => clock + rewound,
        });
        tasks.job(() => indexUndelivered(db, ownKey)).wake();
    }

    /** The conversation on screen, whose new messages count as read. */
    get viewing(): null | string {
        return this.#viewing;
    }

    /** Returns false, and shows nothing, if the message is already known or its time is up. */
    async add(
        tx: Transaction,
        message: Message,
        { read = false } = {},
    ): Promise<boolean> {
        const known = await tx.get(messages, messageKey(message));
        if (known && !known.awaited) return false;
        if (known) tx.delete(expiries, messageKey(message));
        if ((message.expiresAt ?? Infinity) <= this.#deps.clock.now()) {
            tx.put(messages, tombstone(message));
            return false;
        }
        this.addNew(tx, withEarlyChanges(message, known), { read });
        return true;
    }

    /** For a message whose id was just made. */
    addNew(tx: Transaction, message: Message, { read = false } = {}): void {
        if (message.deleted) {
            tx.put(messages, message);
            return;
        }
        const { clock, conversationId, expiresAt, senderKey } = message;
        tx.put(messages, addToIndex(tx, message));
        if (senderKey === this.#deps.ownKey) trackMessage(tx, message);
        if (expiresAt) tx.put(expiries, { ...message, at: expiresAt });
        const { hidden, ...before } = this.ensureConversation(
            tx,
            conversationId,
        );
        const unread = !read && this.#unread.isNews(tx, message);
        tx.put(conversations, {
            ...before,
            ...(hidden && senderKey === SYSTEM_SENDER && { hidden }),
            activeAt: Math.max(
                before.activeAt ?? before.last?.sentAt ?? 0,
                message.arrivedAt ?? message.sentAt,
            ),
            clock: Math.max(before.clock, clock),
            last:
                before.last && compareMessages(before.last, message) > 0
                    ? before.last
                    : previewOf(message),
            unreadCount: before.unreadCount + Number(unread),
        });
        if (unread && this.#viewing === conversationId)
            this.#unread.markRead(tx, conversationId);
    }

    /**
     * Changes a message. If it has not arrived yet, a placeholder keeps the change for it, at the
     * expense of whoever sent the change. Resolves to false if they have spent too much that way.
     */
    async amend(
        tx: Transaction,
        ref: MessageRef,
        change: (message: Message) => Message,
        by = this.#deps.ownKey,
    ): Promise<boolean> {
        const known = await tx.get(messages, messageKey(ref));
        if (known?.kind === RETRACTED_KIND) return true;
        if (known && !known.awaited) {
            await this.update(tx, ref, change);
            return true;
        }
        const early = change(known ?? { ...tombstone(ref), awaited: true });
        const now = this.#deps.clock.now();
        const isKept =
            by === this.#deps.ownKey || (await chargeFor(tx, early, by, now));
        if (isKept) savePlaceholder(tx, early, now);
        return isKept;
    }

    /** Makes new content, with a fresh id and a clock later than any that this device has seen in the conversation. */
    compose(
        tx: Transaction,
        conversationId: string,
        { body, data, kind }: Pick<Content, "body" | "data" | "kind">,
    ): Content {
        const sentAt = Math.max(0, Math.floor(this.#deps.clock.now()));
        const clock = nextClock(tx, conversationId, sentAt);
        const id = randomUuid(this.#deps.primitives);
        return { id, kind, clock, sentAt, body, data };
    }

    conversation(conversationId: string): Conversation | undefined {
        return this.#deps.db.peek(conversations, conversationId);
    }

    conversations(): Conversation[] {
        return this.#deps.db.all(conversations);
    }

    /** Removes a message from the screen and the files, but remembers its id. */
    async erase(
        tx: Transaction,
        ref: MessageRef,
        discard: Discard = { isForEveryone: false },
    ): Promise<void> {
        const message = await tx.get(messages, messageKey(ref));
        if (!message || message.deleted) return;
        await this.#forgetText(tx, message);
        await this.#discard(tx, message, discard);
        tx.put(messages, tombstone(message));
        if (message.expiresAt) tx.delete(expiries, messageKey(ref));
        const conversation = this.ensureConversation(tx, ref.conversationId);
        if (conversation.last?.id !== ref.id) return;
        const last = await newestLeft(this.#deps.db, tx, ref.conversationId);
        tx.put(conversations, { ...conversation, last });
    }

    get(ref: MessageRef): Promise<Message | undefined> {
        return this.#deps.db.get(messages, messageKey(ref));
    }

    markRead(conversationId: string): Promise<void> {
        return this.#deps.db.transact((tx) =>
            this.#unread.markRead(tx, conversationId),
        );
    }

    /** Writes one of the app's own lines into a conversation, at its end unless a place is given. */
    addSystemMessage(
        tx: Transaction,
        conversationId: string,
        body: string,
        place?: Pick<Content, "clock" | "id" | "sentAt">,
    ): void {
        const fields = { kind: "note", body, data: null };
        const { clock, id, sentAt } =
            place ?? this.compose(tx, conversationId, fields);
        this.addNew(tx, {
            ...tombstone({ conversationId, id, senderKey: SYSTEM_SENDER }),
            ...fields,
            clock,
            sentAt,
            deleted: false,
        });
    }

    /** The listener runs when a message is erased or retracted, to drop whatever else holds its content. */
    onDiscard(listener: DiscardListener): void {
        this.#discardListeners.push(listener);
    }

    onRead(listener: ReadListener): void {
        this.#unread.listeners.push(listener);
    }

    /** Returns the conversation, and creates it if it is new. */
    ensureConversation(tx: Transaction, conversationId: string): Conversation {
        const known = tx.peek(conversations, conversationId);
        if (known) return known;
        const created = {
            id: conversationId,
            clock: 0,
            createdAt: this.#deps.clock.now(),
            last: null,
            unreadCount: 0,
        };
        tx.put(conversations, created);
        return created;
    }

    /** Newest first, or oldest first with `after`. For the next page, pass the last message of this one. */
    page(conversationId: string, options?: PageOptions): Promise<Message[]> {
        return pageOf(this.#deps.db, conversationId, options);
    }

    /** One of this person's own messages that can still be changed. It throws for any other. */
    async requireOwn(tx: Transaction, ref: MessageRef): Promise<Message> {
        if (ref.senderKey !== this.#deps.ownKey)
            throw new InputError("Only its author can change a message.");
        const message = await tx.get(messages, messageKey(ref));
        if (!message || message.deleted || message.kind === RETRACTED_KIND)
            throw new InputError("That message is gone.");
        return message;
    }

    /** Leaves a marker in a message's place. The caller has checked that its author or a community's owner asked. */
    retract(tx: Transaction, ref: MessageRef, by?: string): Promise<boolean> {
        return this.amend(tx, ref, retracted, by);
    }

    /** Drivers report here what became of a message or change of this person's. What is done stays done. */
    setState(
        tx: Transaction,
        { conversationId, id }: Pick<MessageRef, "conversationId" | "id">,
        state: SendState,
        failure: null | string = null,
    ): Promise<void> {
        const { clock, ownKey: senderKey } = this.#deps;
        const ref = { conversationId, id, senderKey };
        return changeState(tx, ref, { failure, state }, clock.now());
    }

    /** Messages that hold every word of the query, whatever their case and accents, the last to arrive first. */
    search(query: string, within?: string): AsyncGenerator<Message> {
        return searchIndex(this.#deps.db, query, within);
    }

    /** Does nothing to a message that is unknown or deleted. */
    async update(
        tx: Transaction,
        ref: MessageRef,
        change: (message: Message) => Message,
    ): Promise<void> {
        const before = await tx.get(messages, messageKey(ref));
        if (!before || before.deleted) return;
        const after = change(before);
        if (after === before) return;
        if (after.body === before.body && after.kind === before.kind) {
            tx.put(messages, after);
            return;
        }
        await this.#forgetText(tx, before);
        if (after.kind === RETRACTED_KIND)
            await this.#discard(tx, before, { isForEveryone: true });
        tx.put(messages, addToIndex(tx, after));
        const conversation = tx.peek(conversations, ref.conversationId);
        if (conversation?.last?.id === ref.id)
            tx.put(conversations, { ...conversation, last: previewOf(after) });
    }

    /** Pass null when no conversation is on screen. */
    async view(conversationId: null | string): Promise<void> {
        this.#viewing = conversationId;
        if (conversationId !== null) await this.markRead(conversationId);
    }

    async #discard(
        tx: Transaction,
        message: Message,
        discard: Discard,
    ): Promise<void> {
        for (const listener of this.#discardListeners)
            await listener(tx, message, discard);
        if (message.senderKey === this.#deps.ownKey) untrack(tx, message);
        this.#unread.uncount(tx, message);
    }

    #forgetText(tx: Transaction, message: Message): Promise<void> {
        tx.afterCommit(this.#scrub.wake);
        return removeFromIndex(tx, message);
    }
}
