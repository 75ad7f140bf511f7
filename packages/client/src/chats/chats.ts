import type { Account } from "../account.ts";
import type { Transaction } from "../database/index.ts";

import { InputError } from "../errors.ts";
import {
    type Content,
    contentSchema,
    type ConversationType,
    countCharacters,
    type Kind,
    MAX_BODY_CHARACTERS,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    TEXT_KIND,
    typeOf,
} from "../history/index.ts";

/** What takes content to the other people in one type of conversation. */
export interface Carrier {
    /** Stops sending a message that the person deleted. */
    cancel(tx: Transaction, message: Message): Promise<void> | void;
    /** Whether a new message is worth a notification. */
    mayNotify(message: Message): boolean;
    retry(tx: Transaction, message: Message): Promise<void> | void;
    /** Queues the content. It may throw to refuse, and then nothing is saved. */
    send(
        tx: Transaction,
        conversationId: string,
        content: Content,
    ): Promise<void> | void;
}

/** Content whose author a carrier has verified. The author may be one of our own devices. */
export interface Arrival {
    content: Content;
    conversationId: string;
    senderKey: string;
}

export type SignalHandler<Data> = (
    tx: Transaction,
    data: Data,
    arrival: Arrival,
) => Promise<void> | void;

/** A text, or a message of another kind with a body for releases that do not know it. */
export type Draft = Partial<Pick<Content, "data" | "kind">> & { body: string };

function checkedBody(text: string): string {
    const body = text.trim();
    if (body === "") throw new InputError("Write a message first.");
    if (
        body.length > 2 * MAX_BODY_CHARACTERS ||
        countCharacters(body) > MAX_BODY_CHARACTERS
    ) {
        throw new InputError("A message can have 4,000 characters at most.");
    }
    return body;
}

/** Sending and receiving, written once for direct chats and channels. */
export class Chats {
    readonly #account: Account;
    readonly #carriers = new Map<ConversationType, Carrier>();
    readonly #signalHandlers = new Map<
        string,
        (tx: Transaction, arrival: Arrival) => Promise<void>
    >();

    constructor(account: Account) {
        this.#account = account;
    }

    /** Deletes on this device only. A message that has not left yet is not sent. */
    async deleteLocally(ref: MessageRef): Promise<void> {
        const { db, history, self } = this.#account;
        await db.transact(async (tx) => {
            const message = await tx.get(messages, messageKey(ref));
            if (message?.senderKey === self.chatKey)
                await this.#carrier(ref.conversationId).cancel(tx, message);
            await history.erase(tx, ref);
        });
        await db.scrub();
    }

    /** Signals of a kind that has no handler are ignored. Check the sender and the conversation in the handler. */
    onSignal<Data>(kind: Kind<Data>, handle: SignalHandler<Data>): void {
        this.#signalHandlers.set(kind.name, async (tx, arrival) => {
            const data = kind.read(arrival.content);
            if (data !== null) await handle(tx, data, arrival);
        });
    }

    /** Every carrier hands what it receives to this. `read` is for old history, which is not news. */
    async receive(
        tx: Transaction,
        arrival: Arrival,
        { read = false } = {},
    ): Promise<void> {
        const { clock, history, push, self } = this.#account;
        const { conversationId, senderKey } = arrival;
        const content = {
            ...arrival.content,
            clock: history.witness(tx, conversationId, arrival.content.clock),
            sentAt: Math.min(arrival.content.sentAt, clock.now()),
        };
        if (content.body === null)
            return this.#signalHandlers.get(content.kind)?.(tx, {
                ...arrival,
                content,
            });
        const isOwn = senderKey === self.chatKey;
        const message: Message = {
            ...content,
            body: content.body,
            conversationId,
            deleted: false,
            failure: null,
            senderKey,
            state: isOwn ? "sent" : "delivered",
        };
        const isNews =
            (await history.add(tx, message, { read })) &&
            !isOwn &&
            !read &&
            history.viewing !== conversationId;
        if (isNews && this.#carrier(conversationId).mayNotify(message))
            tx.afterCommit(() => push.ring());
    }

    registerCarrier(type: ConversationType, carrier: Carrier): void {
        this.#carriers.set(type, carrier);
    }

    retry(ref: MessageRef): Promise<void> {
        return this.#account.db.transact(async (tx) => {
            const message = await tx.get(messages, messageKey(ref));
            if (message?.state !== "failed" || message.deleted) return;
            tx.put(messages, { ...message, failure: null, state: "queued" });
            await this.#carrier(ref.conversationId).retry(tx, message);
        });
    }

    /** Resolves once the message is saved as queued, online or not. */
    send(conversationId: string, draft: Draft | string): Promise<Message> {
        return this.#account.db.transact((tx) =>
            this.sendIn(tx, conversationId, draft),
        );
    }

    async sendIn(
        tx: Transaction,
        conversationId: string,
        draft: Draft | string,
    ): Promise<Message> {
        const { history, self } = this.#account;
        const {
            body: text,
            data = null,
            kind = TEXT_KIND,
        }: Draft = typeof draft === "string" ? { body: draft } : draft;
        const body = checkedBody(text);
        const content = contentSchema.parse(
            history.compose(tx, conversationId, { kind, body, data }),
        );
        const message: Message = {
            ...content,
            body,
            conversationId,
            deleted: false,
            failure: null,
            senderKey: self.chatKey,
            state: "queued",
        };
        history.addNew(tx, message);
        await this.#carrier(conversationId).send(tx, conversationId, content);
        return message;
    }

    /**
     * Sends content that is never shown, and runs its handler here as it will run there.
     * A signal to our own chat key goes to our other devices alone.
     */
    async signal<Data>(
        tx: Transaction,
        conversationId: string,
        kind: Kind<Data>,
        data: Data,
    ): Promise<void> {
        const { history, self } = this.#account;
        const content = contentSchema.parse(
            history.compose(tx, conversationId, {
                ...kind.write(data),
                body: null,
            }),
        );
        await this.#carrier(conversationId).send(tx, conversationId, content);
        await this.#signalHandlers.get(kind.name)?.(tx, {
            content,
            conversationId,
            senderKey: self.chatKey,
        });
    }

    #carrier(conversationId: string): Carrier {
        const carrier = this.#carriers.get(typeOf(conversationId));
        if (!carrier) throw new Error("Nothing carries this conversation.");
        return carrier;
    }
}
