import { SECOND } from "@ecmw/wire";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";

import { InputError } from "../core/errors.ts";
import { type Arrival, type Carrier, contentOf } from "./carrier.ts";
import {
    type Content,
    contentSchema,
    countCharacters,
    type Kind,
    MAX_BODY_CHARACTERS,
    TEXT_KIND,
} from "./content.ts";
import { timers } from "./disappearing.ts";
import { type Extras, withExtras } from "./extras.ts";
import { Preferences } from "./preferences.ts";
import {
    type ConversationType,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    typeOf,
} from "./records.ts";

export type SignalHandler<Data> = (
    tx: Transaction,
    data: Data,
    arrival: Arrival,
) => Promise<void> | void;

/** A text, or a message of another kind with a body for releases that do not know it. */
export type Draft = Partial<Pick<Content, "data" | "kind">> &
    Pick<Extras, "replyTo"> & { body: string };

export function checkedBody(text: string): string {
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
    readonly preferences: Preferences;
    readonly #account: Account;
    readonly #carriers = new Map<ConversationType, Carrier>();
    readonly #signalHandlers = new Map<
        string,
        (tx: Transaction, arrival: Arrival) => Promise<void>
    >();

    constructor(account: Account) {
        this.#account = account;
        this.preferences = new Preferences(account, this);
        account.history.onDiscard(async (tx, message) => {
            if (message.senderKey !== account.self.chatKey) return;
            await this.carrierOf(message.conversationId).cancel(tx, message);
            await this.cancelEdit(tx, message);
        });
    }

    /** Stops sending a message's latest edit, which holds its text too. */
    async cancelEdit(tx: Transaction, message: Message): Promise<void> {
        if (!message.edit) return;
        const edit = { ...message, id: message.edit.id };
        await this.carrierOf(message.conversationId).cancel(tx, edit);
    }

    carrierOf(conversationId: string): Carrier {
        const carrier = this.#carriers.get(typeOf(conversationId));
        if (!carrier) throw new Error("Nothing carries this conversation.");
        return carrier;
    }

    /** Hands a staged message to its carrier. */
    async carry(tx: Transaction, message: Message): Promise<void> {
        const { conversationId } = message;
        await this.carrierOf(conversationId).send(
            tx,
            conversationId,
            contentOf(message),
        );
    }

    /** Deletes on this device only. A message that has not left yet is not sent. */
    async deleteLocally(ref: MessageRef): Promise<void> {
        const { db, history } = this.#account;
        await db.transact((tx) => history.erase(tx, ref));
        await db.scrub();
    }

    /** The name that someone goes by in a conversation. */
    nameOf(conversationId: string, chatKey: string): string {
        return (
            this.carrierOf(conversationId).nameOf?.(conversationId, chatKey) ??
            this.#account.contacts.nameOf(chatKey)
        );
    }

    /** Signals of a kind that has no handler are ignored. Check the sender and the conversation in the handler. */
    onControlMessage<Data>(
        kind: Kind<Data>,
        handle: SignalHandler<Data>,
    ): void {
        this.#signalHandlers.set(kind.name, async (tx, arrival) => {
            const data = kind.read(arrival.content);
            if (data !== null) await handle(tx, data, arrival);
        });
    }

    /** Every carrier hands what it receives to this. `read` is for old history, which is not news. */
    async receive(
        tx: Transaction,
        given: Arrival,
        { read = false } = {},
    ): Promise<void> {
        const { clock, disappearing, history, push, self } = this.#account;
        const { conversationId, senderKey } = given;
        const content = {
            ...given.content,
            clock: history.witness(tx, conversationId, given.content.clock),
            sentAt: Math.min(given.content.sentAt, clock.now()),
        };
        const arrival = { ...given, content };
        if (content.body === null)
            return this.#signalHandlers.get(content.kind)?.(tx, arrival);
        const isOwn = senderKey === self.chatKey;
        const expiresAt = await disappearing.expiryOf(tx, arrival);
        const message: Message = {
            ...content,
            ...(expiresAt && { expiresAt }),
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
            history.viewing !== conversationId &&
            !this.preferences.isMuted(conversationId);
        if (isNews && this.carrierOf(conversationId).mayNotify(message))
            tx.afterCommit(() => push.ring());
    }

    registerCarrier(type: ConversationType, carrier: Carrier): void {
        this.#carriers.set(type, carrier);
    }

    retry(ref: MessageRef): Promise<void> {
        const { db, files } = this.#account;
        return db.transact(async (tx) => {
            const message = await tx.get(messages, messageKey(ref));
            if (message?.state !== "failed" || message.deleted) return;
            tx.put(messages, { ...message, failure: null, state: "queued" });
            if (files.resumeUpload(tx, message)) return;
            await this.carrierOf(ref.conversationId).retry(tx, message);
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
        const message = this.stage(
            tx,
            conversationId,
            typeof draft === "string" ? { body: draft } : draft,
        );
        await this.carry(tx, message);
        return message;
    }

    /**
     * Sends content that is never shown, and runs its handler here as it will run there.
     * A signal to our own chat key goes to our other devices alone.
     */
    async sendControlMessage<Data>(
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
        await this.carrierOf(conversationId).send(tx, conversationId, content);
        await this.#signalHandlers.get(kind.name)?.(tx, {
            content,
            conversationId,
            senderKey: self.chatKey,
        });
    }

    /** Shows a message as queued, without handing it to its carrier yet. */
    stage(tx: Transaction, conversationId: string, draft: Draft): Message {
        const { history, self } = this.#account;
        const { kind = TEXT_KIND, replyTo } = draft;
        const body = checkedBody(draft.body);
        const lifetime = tx.peek(timers, conversationId)?.seconds || undefined;
        const data = withExtras(draft.data ?? null, { lifetime, replyTo });
        const content = contentSchema.parse(
            history.compose(tx, conversationId, { kind, body, data }),
        );
        const message: Message = {
            ...content,
            ...(lifetime && { expiresAt: content.sentAt + lifetime * SECOND }),
            body,
            conversationId,
            deleted: false,
            failure: null,
            senderKey: self.chatKey,
            state: "queued",
        };
        history.addNew(tx, message);
        return message;
    }

    titleOf(conversationId: string): string {
        if (typeOf(conversationId) === "direct")
            return this.#account.contacts.nameOf(conversationId);
        const carrier = this.#carriers.get("channel");
        return carrier?.titleOf?.(conversationId) ?? "Deleted channel";
    }
}
