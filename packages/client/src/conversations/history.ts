import type { Primitives } from "@ecmw/crypto";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";

import { InputError } from "../core/errors.ts";
import { type Job } from "../core/tasks/index.ts";
import { type Content, randomUuid, TEXT_KIND } from "./content.ts";
import {
    annotationsOf,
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
import { Unread } from "./unread.ts";

export const PAGE_SIZE = 50;
const ERASED_PER_COMMIT = 256;
/** Later than any real date. Above it a peer moves the clock only in small steps, so nobody can exhaust it. */
const MAX_FREE_CLOCK = 2 ** 48;
const MAX_CLOCK_STEP = 2 ** 16;

/** A place in a conversation: a message, or just a clock. */
type Place = Message | { clock: number; id?: undefined };

export interface PageOptions {
    /** Lists the messages that follow this one, in place of the newest. */
    after?: Place | undefined;
    before?: Place | undefined;
    limit?: number;
}

type DiscardListener = (
    tx: Transaction,
    message: Message,
) => Promise<void> | void;

function withEarlyChanges(
    message: Message,
    early: Message | undefined,
): Message {
    if (!early) return message;
    const { body, edit } = early;
    return {
        ...message,
        ...annotationsOf(early),
        ...(edit && message.kind === TEXT_KIND && { body, edit }),
    };
}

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
        sync.register(readMarks, { rank: ({ clock }) => clock });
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
        if ((message.expiresAt ?? Infinity) <= this.#deps.clock.now()) {
            tx.put(messages, tombstone(message));
            return false;
        }
        // A sender chooses the kind, and nobody could delete content that came as already retracted.
        const isRetracted =
            message.kind === RETRACTED_KIND || known?.kind === RETRACTED_KIND;
        const whole = isRetracted
            ? retracted(message)
            : withEarlyChanges(message, known);
        this.addNew(tx, whole, { read });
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
        if (expiresAt) tx.put(expiries, { ...message, at: expiresAt });
        const { hidden, ...before } = this.ensureConversation(
            tx,
            conversationId,
        );
        const unread = !read && this.#unread.isNews(tx, message);
        tx.put(conversations, {
            ...before,
            ...(hidden && senderKey === SYSTEM_SENDER && { hidden }),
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

    /** Changes a message. If it has not arrived yet, a placeholder keeps the change for it. */
    async amend(
        tx: Transaction,
        ref: MessageRef,
        change: (message: Message) => Message,
    ): Promise<void> {
        const known = await tx.get(messages, messageKey(ref));
        if (known?.kind === RETRACTED_KIND) return;
        if (known && !known.awaited) return this.update(tx, ref, change);
        tx.put(messages, change(known ?? { ...tombstone(ref), awaited: true }));
    }

    /** Erases a conversation's messages up to a clock, and hides it if none is left. */
    async clear(conversationId: string, upTo = Infinity): Promise<void> {
        const { db } = this.#deps;
        for (let more = true; more;) {
            const oldest = await db.list(messages, {
                limit: ERASED_PER_COMMIT,
                scope: conversationId,
            });
            const due = oldest.filter(({ clock }) => clock <= upTo);
            more = due.length === ERASED_PER_COMMIT;
            await db.transact(async (tx) => {
                await tx.load(messages, due.map(messageKey));
                for (const message of due) await this.erase(tx, message);
                const left = tx.peek(conversations, conversationId);
                if (left?.last === null)
                    tx.put(conversations, {
                        ...left,
                        hidden: true,
                        unreadCount: 0,
                    });
            });
        }
    }

    /** Makes new content, with a fresh id and a clock later than any that this device has seen in the conversation. */
    compose(
        tx: Transaction,
        conversationId: string,
        { body, data, kind }: Pick<Content, "body" | "data" | "kind">,
    ): Content {
        const sentAt = Math.max(0, Math.floor(this.#deps.clock.now()));
        const next = (tx.peek(conversations, conversationId)?.clock ?? 0) + 1;
        const clock = this.advanceClock(
            tx,
            conversationId,
            Math.max(sentAt, next),
        );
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
    async erase(tx: Transaction, ref: MessageRef): Promise<void> {
        const message = await tx.get(messages, messageKey(ref));
        if (!message || message.deleted) return;
        await this.#forgetText(tx, message);
        for (const listener of this.#discardListeners)
            await listener(tx, message);
        tx.put(messages, tombstone(message));
        if (message.expiresAt) tx.delete(expiries, messageKey(ref));
        const conversation = this.ensureConversation(tx, ref.conversationId);
        const wasUnread = this.#unread.includes(tx, message);
        tx.put(conversations, {
            ...conversation,
            last:
                conversation.last?.id === ref.id
                    ? await this.#newestLeft(tx, ref.conversationId)
                    : conversation.last,
            unreadCount: Math.max(
                0,
                conversation.unreadCount - Number(wasUnread),
            ),
        });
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
    page(
        conversationId: string,
        { after, before, limit = PAGE_SIZE }: PageOptions = {},
    ): Promise<Message[]> {
        const edge = after ?? before;
        return this.#deps.db.list(messages, {
            from: edge && {
                ...(edge.id !== undefined && { key: messageKey(edge) }),
                position: edge.clock,
            },
            limit,
            order: after ? "asc" : "desc",
            scope: conversationId,
        });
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
    retract(tx: Transaction, ref: MessageRef): Promise<void> {
        return this.amend(tx, ref, retracted);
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
            for (const listener of this.#discardListeners)
                await listener(tx, before);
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

    /** Moves the conversation's clock up to one that an author gave, and returns the value to keep. */
    advanceClock(
        tx: Transaction,
        conversationId: string,
        given: number,
    ): number {
        const conversation = tx.peek(conversations, conversationId);
        const clock = Math.min(
            given,
            Math.max(
                MAX_FREE_CLOCK,
                (conversation?.clock ?? 0) + MAX_CLOCK_STEP,
            ),
        );
        if (conversation && clock > conversation.clock)
            tx.put(conversations, { ...conversation, clock });
        return clock;
    }

    #forgetText(tx: Transaction, message: Message): Promise<void> {
        tx.afterCommit(this.#scrub.wake);
        return removeFromIndex(tx, message);
    }

    /** The newest message that is not deleted. A page has only committed rows, so this also looks at the transaction's writes. */
    async #newestLeft(
        tx: Transaction,
        conversationId: string,
    ): Promise<Conversation["last"]> {
        const isLeft = (message: Message | undefined): message is Message =>
            message?.conversationId === conversationId && !message.deleted;
        const left = [...tx.keys(messages)]
            .map((key) => tx.loaded(messages, key))
            .filter(isLeft);
        let page = await this.page(conversationId, { limit: 2 });
        while (page.length > 0) {
            await tx.load(messages, page.map(messageKey));
            const stored = page
                .map((listed) => tx.loaded(messages, messageKey(listed)))
                .find(isLeft);
            if (stored) left.push(stored);
            page = stored
                ? []
                : await this.page(conversationId, { before: page.at(-1) });
        }
        const newest = left.sort(compareMessages).at(-1);
        return newest ? previewOf(newest) : null;
    }
}
