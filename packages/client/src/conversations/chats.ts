import { registerOnce, SECOND } from "@ecmw/wire";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Arrival, Carrier } from "./carrier.ts";
import type { History } from "./history.ts";
import type { Kind } from "./kind.ts";
import type { Mutes } from "./mutes.ts";

import { resumeUpload } from "./attachments/records.ts";
import {
    type Content,
    contentSchema,
    parseBody,
    TEXT_KIND,
} from "./content.ts";
import { expiryOf } from "./expiry.ts";
import { type Extras, withExtras } from "./extras.ts";
import {
    type ConversationType,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    timers,
    typeOf,
} from "./records.ts";

type ControlHandler<Data> = (
    tx: Transaction,
    data: Data,
    arrival: Arrival,
) => Promise<void> | void;

type ArrivalListener = (tx: Transaction, arrival: Arrival) => Promise<void>;

/** A text, or a message of another kind with a body for releases that do not know it. */
export type OutgoingMessage = Partial<Pick<Content, "data" | "kind">> &
    Pick<Extras, "replyTo"> & { body: string };

interface ReceiveOptions {
    /** Whether the carrier finds it worth a notification. A muted or open conversation still gets none. */
    mayNotify?: boolean;
    /** For old history, which does not count as unread. */
    read?: boolean;
}

interface Deps {
    clock: Clock;
    db: Database;
    history: History;
    mutes: Mutes;
    /** Tells the person of a new message. */
    notify: () => void;
    ownKey: string;
}

/** Sending and receiving, written once for direct chats and channels. */
export class Chats {
    readonly #carriers = new Map<ConversationType, Carrier>();
    readonly #controlHandlers = new Map<string, ArrivalListener>();
    readonly #deps: Deps;
    readonly #messageListeners: ArrivalListener[] = [];

    constructor(deps: Deps) {
        this.#deps = deps;
        deps.history.onDiscard((tx, message) => this.cancel(tx, message));
    }

    /** Stops sending one of our own messages, if it has not left yet. */
    async cancel(tx: Transaction, message: Message): Promise<void> {
        if (message.senderKey === this.#deps.ownKey)
            await this.carrierOf(message.conversationId).cancel(tx, message);
    }

    carrierOf(conversationId: string): Carrier {
        const carrier = this.#carriers.get(typeOf(conversationId));
        if (!carrier) throw new Error("Nothing carries this conversation.");
        return carrier;
    }

    /** Deletes on this device only. A message that has not left yet is not sent. */
    async deleteLocally(ref: MessageRef): Promise<void> {
        const { db, history } = this.#deps;
        await db.transact((tx) => history.erase(tx, ref));
        await db.scrub();
    }

    /** Hands a staged message to its carrier. */
    async enqueue(tx: Transaction, message: Message): Promise<void> {
        const { body, clock, conversationId, data, id, kind, sentAt } = message;
        const content = { id, kind, clock, sentAt, body, data };
        await this.carrierOf(conversationId).send(tx, conversationId, content);
    }

    /** The name that someone goes by in a conversation. */
    nameOf(conversationId: string, chatKey: string): string {
        return this.carrierOf(conversationId).nameOf(conversationId, chatKey);
    }

    /** A kind that has no handler is ignored. Check the sender and the conversation in the handler. */
    onControlMessage<Data>(
        kind: Kind<Data>,
        handle: ControlHandler<Data>,
    ): void {
        registerOnce(this.#controlHandlers, kind.name, async (tx, arrival) => {
            const data = kind.read(arrival.content);
            if (data !== null) await handle(tx, data, arrival);
        });
    }

    /** The listener runs just before a received message is added to the history. */
    onMessage(listener: ArrivalListener): void {
        this.#messageListeners.push(listener);
    }

    /** Every carrier passes what it receives to this. */
    async receive(
        tx: Transaction,
        given: Arrival,
        { mayNotify = false, read = false }: ReceiveOptions = {},
    ): Promise<void> {
        const { clock, history, mutes, notify, ownKey } = this.#deps;
        const { conversationId, senderKey } = given;
        const content = {
            ...given.content,
            clock: history.advanceClock(
                tx,
                conversationId,
                given.content.clock,
            ),
            sentAt: Math.min(given.content.sentAt, clock.now()),
        };
        const arrival = { ...given, content };
        if (content.body === null)
            return this.#controlHandlers.get(content.kind)?.(tx, arrival);
        for (const listener of this.#messageListeners)
            await listener(tx, arrival);
        const isOwn = senderKey === ownKey;
        const expiresAt = expiryOf(arrival, Math.floor(clock.now()));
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
            history.viewing !== conversationId;
        if (isNews && mayNotify && !mutes.has(conversationId))
            tx.afterCommit(notify);
    }

    registerCarrier(type: ConversationType, carrier: Carrier): void {
        registerOnce(this.#carriers, type, carrier);
    }

    retry(ref: MessageRef): Promise<void> {
        const { clock, db } = this.#deps;
        return db.transact(async (tx) => {
            const message = await tx.get(messages, messageKey(ref));
            if (message?.state !== "failed" || message.deleted) return;
            tx.put(messages, { ...message, failure: null, state: "queued" });
            if (!resumeUpload(tx, message, clock.now()))
                await this.enqueue(tx, message);
        });
    }

    /** Resolves once the message is saved as queued, online or not. */
    send(
        conversationId: string,
        outgoing: OutgoingMessage | string,
    ): Promise<Message> {
        return this.#deps.db.transact((tx) =>
            this.sendIn(tx, conversationId, outgoing),
        );
    }

    /**
     * Sends content that is never shown, and runs its handler on this device too.
     * One addressed to our own chat key goes only to our other devices.
     */
    async sendControlMessage<Data>(
        tx: Transaction,
        conversationId: string,
        kind: Kind<Data>,
        data: Data,
    ): Promise<void> {
        const { history, ownKey } = this.#deps;
        const content = contentSchema.parse(
            history.compose(tx, conversationId, {
                ...kind.write(data),
                body: null,
            }),
        );
        await this.carrierOf(conversationId).send(tx, conversationId, content);
        await this.#controlHandlers.get(kind.name)?.(tx, {
            content,
            conversationId,
            senderKey: ownKey,
        });
    }

    /** Like `send`, as part of the caller's transaction. */
    async sendIn(
        tx: Transaction,
        conversationId: string,
        outgoing: OutgoingMessage | string,
    ): Promise<Message> {
        const message = this.stage(
            tx,
            conversationId,
            typeof outgoing === "string" ? { body: outgoing } : outgoing,
        );
        await this.enqueue(tx, message);
        return message;
    }

    /** Shows a message as queued, without handing it to its carrier yet. */
    stage(
        tx: Transaction,
        conversationId: string,
        outgoing: OutgoingMessage,
    ): Message {
        const { history, ownKey } = this.#deps;
        const { kind = TEXT_KIND, replyTo } = outgoing;
        const body = parseBody(outgoing.body);
        const lifetime = tx.peek(timers, conversationId)?.seconds || undefined;
        const data = withExtras(outgoing.data ?? null, { lifetime, replyTo });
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
            senderKey: ownKey,
            state: "queued",
        };
        history.addNew(tx, message);
        return message;
    }

    titleOf(conversationId: string): string {
        return this.carrierOf(conversationId).titleOf(conversationId);
    }
}
