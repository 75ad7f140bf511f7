import { registerOnce, SECOND } from "@ecmw/wire";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Arrival, ConversationDriver } from "./driver.ts";
import type { History } from "./history.ts";
import type { Kind } from "./kind.ts";
import type { Mutes } from "./mutes.ts";

import { InputError } from "../core/errors.ts";
import { resumeUpload } from "./attachments/records.ts";
import {
    type Content,
    contentSchema,
    parseBody,
    TEXT_KIND,
} from "./content.ts";
import { expiryOf } from "./expiry.ts";
import { type Extras, withExtras } from "./extras.ts";
import { advanceClock } from "./logicalClock.ts";
import {
    compareMessages,
    type ConversationType,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    RETRACTED_KIND,
    timers,
    typeOf,
} from "./records.ts";
import { sharesRetry, type Undelivered, undelivered } from "./undelivered.ts";

/** It may resolve to false to refuse the content, which then earns no receipt. */
type ControlHandler<Data> = (
    tx: Transaction,
    data: Data,
    arrival: Arrival,
) => unknown;

type ArrivalListener = (tx: Transaction, arrival: Arrival) => unknown;

/** A text, or a message of another kind with a body for releases that do not know it. */
export type OutgoingMessage = Partial<Pick<Content, "data" | "id" | "kind">> &
    Pick<Extras, "replyTo"> & { body: string };

interface ReceiveOptions {
    /** Whether the driver finds it worth a notification. A muted or open conversation still gets none. */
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
    notify: (conversationId: string) => void;
    ownKey: string;
}

/** Sending and receiving, written once for direct chats and channels. */
export class Chats {
    readonly #drivers = new Map<ConversationType, ConversationDriver>();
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
            await this.driverOf(message.conversationId).cancel(tx, message);
    }

    driverOf(conversationId: string): ConversationDriver {
        const driver = this.#drivers.get(typeOf(conversationId));
        if (!driver) throw new Error("Nothing carries this conversation.");
        return driver;
    }

    /** Deletes on this device only. A message that has not left yet is not sent. */
    async deleteLocally(ref: MessageRef): Promise<void> {
        const { db, history } = this.#deps;
        await db.transact((tx) => history.erase(tx, ref));
        await db.scrub();
    }

    /** Hands a staged message to its driver. */
    async enqueue(tx: Transaction, message: Message): Promise<void> {
        const { body, clock, conversationId, data, id, kind, sentAt } = message;
        const content = { id, kind, clock, sentAt, body, data };
        await this.driverOf(conversationId).send(tx, conversationId, content);
    }

    /** The name that someone goes by in a conversation. */
    nameOf(conversationId: string, chatKey: string): string {
        return this.driverOf(conversationId).nameOf(conversationId, chatKey);
    }

    /** A kind that has no handler is ignored. Check the sender and the conversation in the handler. */
    onControlMessage<Data>(
        kind: Kind<Data>,
        handle: ControlHandler<Data>,
    ): void {
        registerOnce(this.#controlHandlers, kind.name, async (tx, arrival) => {
            const data = kind.read(arrival.content);
            return data === null || (await handle(tx, data, arrival));
        });
    }

    /** The listener runs just before a received message is added to the history. */
    onMessage(listener: ArrivalListener): void {
        this.#messageListeners.push(listener);
    }

    /** Every driver passes what it receives to this. Resolves to false if the content is refused. */
    async receive(
        tx: Transaction,
        given: Arrival,
        { mayNotify = false, read = false }: ReceiveOptions = {},
    ): Promise<boolean> {
        const { clock, history, mutes, notify, ownKey } = this.#deps;
        const { conversationId, place, senderKey } = given;
        const kept = advanceClock(
            tx,
            conversationId,
            place ?? given.content.clock,
        );
        const content = {
            ...given.content,
            clock: place === undefined ? kept : given.content.clock,
            sentAt: Math.min(given.content.sentAt, clock.now()),
        };
        const arrival = { ...given, content };
        if (content.body === null) {
            const handle = this.#controlHandlers.get(content.kind);
            return (await handle?.(tx, arrival)) !== false;
        }
        for (const listener of this.#messageListeners)
            await listener(tx, arrival);
        const isOwn = senderKey === ownKey;
        const expiresAt = expiryOf(arrival, Math.floor(clock.now()));
        const message: Message = {
            ...content,
            ...(expiresAt && { expiresAt }),
            arrivedAt: clock.now(),
            body: content.body,
            clock: kept,
            conversationId,
            deleted: false,
            failure: null,
            senderKey,
            state: isOwn ? "sent" : "delivered",
        };
        const isNews =
            (await history.add(tx, message, { read })) &&
            tx.loaded(messages, messageKey(message))?.kind !== RETRACTED_KIND &&
            !isOwn &&
            !read &&
            history.viewing !== conversationId;
        if (isNews && mayNotify && !mutes.has(conversationId))
            tx.afterCommit(() => notify(conversationId));
        return true;
    }

    registerDriver(type: ConversationType, driver: ConversationDriver): void {
        registerOnce(this.#drivers, type, driver);
    }

    /** Sends a message again if it failed, and any failed change to it. */
    retry(ref: MessageRef): Promise<void> {
        return this.#retry(({ shownOn }) => shownOn === messageKey(ref));
    }

    /** The same for all in a conversation that shares one Retry. */
    retryAll(conversationId: string): Promise<void> {
        return this.#retry(
            (record) =>
                record.conversationId === conversationId && sharesRetry(record),
        );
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
        await this.driverOf(conversationId).send(tx, conversationId, content);
        await this.#controlHandlers.get(kind.name)?.(tx, {
            content,
            conversationId,
            isLocal: true,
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

    /** Shows a message as queued, without handing it to its driver yet. */
    stage(
        tx: Transaction,
        conversationId: string,
        outgoing: OutgoingMessage,
    ): Message {
        const { history, ownKey } = this.#deps;
        const { id, kind = TEXT_KIND, replyTo } = outgoing;
        const body = parseBody(outgoing.body);
        const lifetime = tx.peek(timers, conversationId)?.seconds || undefined;
        const data = withExtras(outgoing.data ?? null, { lifetime, replyTo });
        const content = contentSchema.parse({
            ...history.compose(tx, conversationId, { kind, body, data }),
            ...(id && { id }),
        });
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
        return this.driverOf(conversationId).titleOf(conversationId);
    }

    /** One that is refused holds up none of the others, and its refusal is thrown once they are saved. */
    async #retry(choose: (record: Undelivered) => boolean): Promise<void> {
        let refusal: InputError | undefined;
        await this.#deps.db.transact(async (tx) => {
            const failed = tx
                .all(undelivered)
                .filter((record) => record.state === "failed" && choose(record))
                .sort(compareMessages);
            for (const record of failed)
                try {
                    await tx.attempt((inner) => this.#sendAgain(inner, record));
                } catch (error) {
                    if (!(error instanceof InputError)) throw error;
                    refusal ??= error;
                }
        });
        if (refusal) throw refusal;
    }

    async #sendAgain(
        tx: Transaction,
        { change, conversationId, id }: Undelivered,
    ): Promise<void> {
        const { clock, history, ownKey } = this.#deps;
        const ref = { conversationId, id, senderKey: ownKey };
        await history.setState(tx, ref, "queued");
        const message = await tx.get(messages, messageKey(ref));
        if (change)
            await this.driverOf(conversationId).send(
                tx,
                conversationId,
                change.content,
            );
        else if (message && !(await resumeUpload(tx, message, clock.now())))
            await this.enqueue(tx, message);
    }
}
