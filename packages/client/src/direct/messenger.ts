import { equalBytes, fromHex, type Primitives } from "@ecmw/crypto";

import type { Contacts } from "../contacts/index.ts";
import type { Chats, History } from "../conversations/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type {
    AccountSocket,
    AnonymousSocket,
    Connectivity,
} from "../core/transport/index.ts";
import type { Directory, Enrolment, Prekeys } from "../identity/index.ts";

import { contactRecords, profileKind, relationOf } from "../contacts/index.ts";
import {
    type Content,
    type ConversationDeleter,
    type ConversationDriver,
    type Message,
    untoldClears,
} from "../conversations/index.ts";
import { InputError } from "../core/errors.ts";
import { type KnownList, type Self } from "../identity/index.ts";
import { blockSpans } from "./blockRecords.ts";
import { Blocks } from "./blocks.ts";
import { Budgets } from "./budgets.ts";
import { Inbox } from "./inbox.ts";
import { Outbox } from "./outbox.ts";
import { outboxItems } from "./outboxItem.ts";
import { OutboxSender } from "./outboxSender.ts";
import { PayloadHandler } from "./payloadHandler.ts";
import { expirePrekeys } from "./prekeyExpiry.ts";
import { ReceiptWatch } from "./receiptWatch.ts";
import { RecentRemovals } from "./recentRemovals.ts";
import { SessionBuilder } from "./sessionBuilder.ts";
import { SessionExpiry } from "./sessionExpiry.ts";
import { SessionRepair } from "./sessionRepair.ts";
import { Sessions } from "./sessions.ts";
import { SharedStates } from "./sharedStates.ts";
import { type RequestKind, Strangers } from "./strangers.ts";

interface Deps {
    anonymous: AnonymousSocket;
    chats: Chats;
    clock: Clock;
    connectivity: Connectivity;
    contacts: Contacts;
    conversationDeleter: Pick<ConversationDeleter, "tellOtherDevices">;
    db: Database;
    directory: Directory;
    enrolment: Enrolment;
    history: History;
    prekeys: Prekeys;
    primitives: Primitives;
    self: Self;
    socket: AccountSocket;
    sync: Sync;
    tasks: Tasks;
}

/** The ids that are on both lists, but with other keys. */
function rekeyedDevices(after: KnownList, before?: KnownList): string[] {
    return after.devices
        .filter(({ exchangeKey, id }) =>
            before?.devices.some(
                (old) =>
                    old.id === id && !equalBytes(old.exchangeKey, exchangeKey),
            ),
        )
        .map(({ id }) => id);
}

/** Carries direct chats, end to end, to every device of the other person and to our own. */
export class Messenger implements ConversationDriver {
    readonly inbox: Pick<Inbox, "afterMail" | "isCaughtUp" | "onContent">;
    readonly #deps: Deps;
    readonly #outbox: Outbox;
    readonly #strangers: Strangers;

    constructor(deps: Deps) {
        this.#deps = deps;
        const {
            anonymous,
            chats,
            clock,
            contacts,
            db,
            directory,
            enrolment,
            history,
            prekeys,
            primitives,
            self,
            socket,
            sync,
            tasks,
        } = deps;
        const ownKey = self.chatKey;
        const budgets = new Budgets(clock, ownKey);
        const sessions = new Sessions({ budgets, clock, primitives });
        const strangers = new Strangers(budgets);
        const sharedStates = new SharedStates({
            chats,
            clock,
            history,
            ownKey,
        });
        const outbox = new Outbox({
            clock,
            db,
            deviceId: self.device.id,
            history,
            ownKey,
            ownProfile: contacts.ownProfile,
            primitives,
            sessions,
            sharedStates,
        });
        const sessionBuilder = new SessionBuilder({
            anonymous,
            budgets,
            clock,
            db,
            directory,
            enrolment,
            outbox,
            passFor: (chatKey) => this.#passFor(chatKey),
            prekeys,
            primitives,
            recentRemovals: new RecentRemovals(budgets, clock, directory),
            self,
            sessions,
            socket,
            strangers,
            tasks,
        });
        const sender = new OutboxSender({
            anonymous,
            clock,
            connectivity: deps.connectivity,
            db,
            directory,
            outbox,
            ownKey,
            passFor: (chatKey) => this.#passFor(chatKey),
            primitives,
            sessionBuilder,
            socket,
            tasks,
        });
        const blocks: Blocks = new Blocks({
            clock,
            history,
            isCaughtUp: () => inbox.isCaughtUp,
            isRequestKind: (name) => strangers.isRequestKind(name),
            save: (tx, arrival) => payloadHandler.save(tx, arrival),
            self,
            serverNow: () => socket.serverNow(),
        });
        const sessionRepair = new SessionRepair({
            clock,
            db,
            directory,
            enrolment,
            outbox,
            ownKey,
            primitives,
            sessions,
            socket,
            strangers,
            tasks,
        });
        const payloadHandler = new PayloadHandler({
            blocks,
            budgets,
            chats,
            clock,
            db,
            outbox,
            ownKey,
            primitives,
            sessionRepair,
            sharedStates,
            strangers,
            tasks,
        });
        const inbox = new Inbox({
            budgets,
            clock,
            db,
            ownProfile: contacts.ownProfile,
            payloadHandler,
            sessionBuilder,
            sessionRepair,
            sessions,
            socket,
            sync,
            tasks,
        });
        const receiptWatch = new ReceiptWatch({
            clock,
            db,
            directory,
            history,
            sharedStates,
            socket,
            tasks,
        });
        new SessionExpiry({
            budgets,
            clock,
            db,
            inbox,
            ownKey,
            strangers,
            tasks,
        });
        expirePrekeys({ db, enrolment, inbox, prekeys, socket, tasks });
        sync.register(blockSpans);
        contacts.onBlockChange((tx, chatKey) => blocks.review(tx, chatKey));
        const reviewBlocks = inbox.afterMail((tx) => blocks.reviewAll(tx));
        db.watch(contactRecords, reviewBlocks.wake);
        db.watch(blockSpans, reviewBlocks.wake);
        const tellOfClears = inbox.afterMail((tx) =>
            deps.conversationDeleter.tellOtherDevices(tx),
        );
        db.watch(untoldClears, tellOfClears.wake);
        this.inbox = inbox;
        this.#outbox = outbox;
        this.#strangers = strangers;
        chats.registerDriver("direct", this);
        directory.onChange(async (tx, after, before) => {
            const { chatKey } = after;
            const rekeyed = rekeyedDevices(after, before);
            for (const deviceId of rekeyed)
                sessions.markBroken(tx, { chatKey, deviceId });
            outbox.readdress(tx, chatKey, rekeyed);
            await receiptWatch.review(tx, chatKey);
            if (before) tx.afterCommit(() => sender.restart(chatKey));
        });
    }

    /** How many items of the outbox wait for the server or for a receipt. */
    get outstanding(): number {
        return this.#deps.db
            .all(outboxItems)
            .filter(({ parcels }) => parcels?.length !== 0).length;
    }

    cancel(tx: Transaction, { conversationId, id }: Message): void {
        this.#outbox.cancel(tx, conversationId, id);
    }

    isKnown(records: Pick<Transaction, "peek">, chatKey: string): boolean {
        return records.peek(contactRecords, chatKey) !== undefined;
    }

    nameOf(_conversationId: string, chatKey: string): string {
        return this.#deps.contacts.nameOf(chatKey);
    }

    /** It is then sent as a message is, so it rings a locked phone, and a stranger may send it. */
    registerRequestKind(kind: RequestKind): void {
        this.#strangers.registerRequestKind(kind);
    }

    /** A stranger may then send this control message. It makes no request and earns them no receipt, and its handler limits what is kept. */
    registerUnlistedKind(name: string): void {
        this.#strangers.registerUnlistedKind(name);
    }

    send(tx: Transaction, chatKey: string, content: Content): void {
        const isOwn = chatKey === this.#deps.self.chatKey;
        if (isOwn && content.body !== null)
            throw new InputError("This is your own chat key.");
        const relation = isOwn
            ? "accepted"
            : relationOf(tx.peek(contactRecords, chatKey));
        if (relation === "blocked")
            throw new InputError("Unblock this person to write to them.");
        if (relation === "stranger")
            throw new InputError("Accept this request to reply.");
        const role =
            content.body !== null || this.#strangers.isRequestKind(content.kind)
                ? "message"
                : isOwn || content.kind === profileKind.name
                  ? "plumbing"
                  : "signal";
        this.#outbox.add(
            tx,
            chatKey,
            content.id,
            { type: "content", content },
            role,
        );
    }

    /** Sends a control message of an unlisted kind to anyone. It starts no chat, so they get no profile or pass with it. */
    sendUnlisted(tx: Transaction, chatKey: string, content: Content): void {
        const payload = { type: "content" as const, content };
        this.#outbox.add(tx, chatKey, content.id, payload, "signal");
    }

    titleOf(chatKey: string): string {
        return this.#deps.contacts.nameOf(chatKey);
    }

    unknownTo(tx: Transaction, deviceId: string, chatKey: string): string[] {
        return tx
            .all(outboxItems)
            .filter(({ parcels, state, to }) =>
                to === this.#deps.self.chatKey
                    ? parcels?.some((one) => one.deviceId === deviceId)
                    : to === chatKey && state === "queued",
            )
            .map(({ id }) => id);
    }

    #passFor(chatKey: string): null | Uint8Array {
        const { contacts, self } = this.#deps;
        if (chatKey === self.chatKey) return contacts.ownProfile.pass;
        const pass = contacts.profile(chatKey)?.pass;
        return pass === undefined ? null : fromHex(pass);
    }
}
