import { toHex } from "@ecmw/crypto";

import type { Account } from "../account.ts";
import type { Transaction } from "../database/index.ts";

import { type Content } from "./content.ts";
import {
    compareMessages,
    type Conversation,
    conversations,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    readMarks,
    SYSTEM_SENDER,
} from "./records.ts";

const PREVIEW_CHARACTERS = 120;
const PAGE_SIZE = 50;
/** Beyond any date, a peer's clock may only creep, so that nobody can run a conversation's clock out. */
const FREE_CLOCK = 2 ** 48;
const LONGEST_CREEP = 2 ** 16;

function previewOf({
    body,
    clock,
    id,
    kind,
    senderKey,
    sentAt,
}: Message): Conversation["last"] {
    const preview =
        body.length > PREVIEW_CHARACTERS
            ? Array.from(body).slice(0, PREVIEW_CHARACTERS).join("")
            : body;
    return { id, senderKey, kind, body: preview, clock, sentAt };
}

/** The messages and unread counts of every conversation, direct or channel. It sends nothing. */
export class History {
    readonly #account: Account;
    #viewing: null | string = null;

    constructor(account: Account) {
        this.#account = account;
        account.db.watch(readMarks, (changes) => {
            for (const { after } of changes) {
                if (after && after.deviceId !== account.self.device.id)
                    account.tasks.run(() =>
                        this.#recount(after.conversationId, after.clock),
                    );
            }
        });
    }

    /** The conversation on screen, whose new messages count as read. */
    get viewing(): null | string {
        return this.#viewing;
    }

    /** Returns false, and changes nothing, if the message is already known. */
    async add(
        tx: Transaction,
        message: Message,
        { read = false } = {},
    ): Promise<boolean> {
        if (await tx.get(messages, messageKey(message))) return false;
        this.addNew(tx, message, { read });
        return true;
    }

    /** For a message whose id was just made. */
    addNew(tx: Transaction, message: Message, { read = false } = {}): void {
        tx.put(messages, message);
        if (message.deleted) return;
        const { clock, conversationId } = message;
        const before = this.open(tx, conversationId);
        const mark = tx.peek(readMarks, conversationId);
        const readElsewhere =
            mark !== undefined &&
            mark.deviceId !== this.#account.self.device.id &&
            clock <= mark.clock;
        const unread = this.#isFromOthers(message) && !read && !readElsewhere;
        tx.put(conversations, {
            ...before,
            clock: Math.max(before.clock, clock),
            last:
                before.last && compareMessages(before.last, message) > 0
                    ? before.last
                    : previewOf(message),
            unreadCount: before.unreadCount + Number(unread),
        });
        if (unread && this.#viewing === conversationId)
            this.#markRead(tx, conversationId);
    }

    /** Gives new content its id and its place after all that this device has seen of the conversation. */
    compose(
        tx: Transaction,
        conversationId: string,
        fields: Pick<Content, "body" | "data" | "kind">,
    ): Content {
        const sentAt = Math.max(0, Math.floor(this.#account.clock.now()));
        const clock = this.witness(
            tx,
            conversationId,
            Math.max(
                sentAt,
                (tx.peek(conversations, conversationId)?.clock ?? 0) + 1,
            ),
        );
        return {
            id: this.#randomUuid(),
            kind: fields.kind,
            clock,
            sentAt,
            body: fields.body,
            data: fields.data,
        };
    }

    conversation(conversationId: string): Conversation | undefined {
        return this.#account.db.peek(conversations, conversationId);
    }

    conversations(): Conversation[] {
        return this.#account.db.all(conversations);
    }

    /** Empties a message but remembers its id. */
    async erase(tx: Transaction, ref: MessageRef): Promise<void> {
        const message = await tx.get(messages, messageKey(ref));
        if (!message || message.deleted) return;
        tx.put(messages, { ...message, body: "", data: null, deleted: true });
        const conversation = this.open(tx, ref.conversationId);
        const wasUnread =
            this.#isFromOthers(message) &&
            message.clock >
                (tx.peek(readMarks, ref.conversationId)?.clock ?? -1);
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
        return this.#account.db.get(messages, messageKey(ref));
    }

    markRead(conversationId: string): Promise<void> {
        return this.#account.db.transact((tx) =>
            this.#markRead(tx, conversationId),
        );
    }

    /** Writes one of the app's own lines into a conversation. */
    note(tx: Transaction, conversationId: string, body: string): void {
        const content = this.compose(tx, conversationId, {
            kind: "note",
            body,
            data: null,
        });
        this.addNew(tx, {
            ...content,
            body,
            conversationId,
            deleted: false,
            failure: null,
            senderKey: SYSTEM_SENDER,
            state: "delivered",
        });
    }

    /** Gives the conversation, and makes it if it is new. */
    open(tx: Transaction, conversationId: string): Conversation {
        const known = tx.peek(conversations, conversationId);
        if (known) return known;
        const created = {
            id: conversationId,
            clock: 0,
            createdAt: this.#account.clock.now(),
            last: null,
            unreadCount: 0,
        };
        tx.put(conversations, created);
        return created;
    }

    /** Newest first. For the next page, pass the last message of this one. */
    page(
        conversationId: string,
        {
            before,
            limit = PAGE_SIZE,
        }: { before?: Message | undefined; limit?: number } = {},
    ): Promise<Message[]> {
        const from = before && {
            key: messageKey(before),
            position: before.clock,
        };
        return this.#account.db.list(messages, {
            from,
            limit,
            order: "desc",
            scope: conversationId,
        });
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
        tx.put(messages, after);
        const conversation = tx.peek(conversations, ref.conversationId);
        if (conversation?.last?.id === ref.id && after.body !== before.body)
            tx.put(conversations, { ...conversation, last: previewOf(after) });
    }

    /** Pass null when no conversation is on screen. */
    async view(conversationId: null | string): Promise<void> {
        this.#viewing = conversationId;
        if (conversationId !== null) await this.markRead(conversationId);
    }

    /** Moves the conversation's clock up to one that an author gave, and returns the value to keep. */
    witness(tx: Transaction, conversationId: string, given: number): number {
        const conversation = tx.peek(conversations, conversationId);
        const clock = Math.min(
            given,
            Math.max(FREE_CLOCK, (conversation?.clock ?? 0) + LONGEST_CREEP),
        );
        if (conversation && clock > conversation.clock)
            tx.put(conversations, { ...conversation, clock });
        return clock;
    }

    #isFromOthers({ senderKey }: Message): boolean {
        return (
            senderKey !== this.#account.self.chatKey &&
            senderKey !== SYSTEM_SENDER
        );
    }

    #markRead(tx: Transaction, conversationId: string): void {
        const conversation = tx.peek(conversations, conversationId);
        if (!conversation || conversation.unreadCount === 0) return;
        const clock = Math.max(
            conversation.last?.clock ?? 0,
            tx.peek(readMarks, conversationId)?.clock ?? 0,
        );
        tx.put(conversations, { ...conversation, unreadCount: 0 });
        tx.put(readMarks, {
            conversationId,
            clock,
            deviceId: this.#account.self.device.id,
        });
    }

    /** A page shows only what is committed, so each message is checked against this transaction. */
    async #newestLeft(
        tx: Transaction,
        conversationId: string,
    ): Promise<Conversation["last"]> {
        for (
            let page = await this.page(conversationId, { limit: 2 });
            page.length > 0;
            page = await this.page(conversationId, { before: page.at(-1) })
        ) {
            for (const listed of page) {
                const message = await tx.get(messages, messageKey(listed));
                if (message && !message.deleted) return previewOf(message);
            }
        }
        return null;
    }

    /** RFC 9562, version 4. */
    #randomUuid(): string {
        const hex = toHex(this.#account.primitives.randomBytes(16));
        const variant = (
            8 +
            (Number.parseInt(hex.charAt(16), 16) % 4)
        ).toString(16);
        return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-${variant}${hex.slice(17, 20)}-${hex.slice(20)}`;
    }

    /** Another device has read up to this clock. */
    #recount(conversationId: string, clock: number): Promise<void> {
        const { db } = this.#account;
        return db.transact(async (tx) => {
            const conversation = tx.peek(conversations, conversationId);
            if (!conversation || conversation.unreadCount === 0) return;
            const later = await db.list(messages, {
                from: { position: clock },
                scope: conversationId,
            });
            const uncommitted = Math.max(
                0,
                conversation.unreadCount -
                    (this.conversation(conversationId)?.unreadCount ?? 0),
            );
            const unreadCount =
                later.filter((message) => this.#isFromOthers(message)).length +
                uncommitted;
            if (unreadCount < conversation.unreadCount)
                tx.put(conversations, { ...conversation, unreadCount });
        });
    }
}
