import type { Account } from "../account.ts";
import type { Content, Message } from "../conversations/index.ts";
import type { Transaction } from "../core/database/index.ts";

import { contacts, profileSignal, relationOf } from "../contacts/index.ts";
import { type Carrier, contentOf } from "../conversations/index.ts";
import { InputError } from "../core/errors.ts";
import { Courier } from "./courier.ts";
import { Inbox } from "./inbox.ts";
import { Introducer } from "./introducer.ts";
import { letterKey, letters } from "./letters.ts";
import { Outbox } from "./outbox.ts";
import { Reader } from "./reader.ts";
import { Repairs } from "./repairs.ts";
import { peerSessions, Sessions } from "./sessions.ts";
import { Strangers } from "./strangers.ts";

/** Carries direct chats, end to end, to every device of the other person and to our own. */
export class Messenger implements Carrier {
    readonly #account: Account;
    readonly #outbox: Outbox;

    constructor(account: Account) {
        this.#account = account;
        const sessions = new Sessions(account.primitives);
        const outbox = new Outbox(account, sessions);
        const strangers = new Strangers(account.self.chatKey);
        const introducer = new Introducer(account, sessions, outbox, strangers);
        const courier = new Courier(account, outbox, introducer);
        new Inbox(account, {
            introducer,
            reader: new Reader(account, outbox, strangers),
            repairs: new Repairs(account, sessions, outbox, strangers),
            sessions,
        });
        this.#outbox = outbox;
        account.chats.registerCarrier("direct", this);
        account.directory.onChange(async (tx, { chatKey }, before) => {
            await outbox.readdress(tx, chatKey);
            if (before) tx.afterCommit(() => courier.restart(chatKey));
        });
    }

    /** Letters that wait for the server or for a receipt. */
    get outstanding(): number {
        return this.#account.db.all(letters).length;
    }

    cancel(tx: Transaction, { conversationId, id }: Message): void {
        for (const to of [conversationId, this.#account.self.chatKey])
            tx.delete(letters, letterKey({ id, to }));
    }

    mayNotify({ conversationId }: Pick<Message, "conversationId">): boolean {
        const { chats, contacts: people } = this.#account;
        return (
            people.relation(conversationId) === "accepted" &&
            !chats.preferences.isMuted(conversationId)
        );
    }

    retry(tx: Transaction, message: Message): void {
        this.send(tx, message.conversationId, contentOf(message));
    }

    send(tx: Transaction, chatKey: string, content: Content): void {
        const isOwn = chatKey === this.#account.self.chatKey;
        if (isOwn && content.body !== null)
            throw new InputError("This is your own chat key.");
        const relation = isOwn
            ? "accepted"
            : relationOf(tx.peek(contacts, chatKey));
        if (relation === "blocked")
            throw new InputError("Unblock this person to write to them.");
        if (relation === "stranger")
            throw new InputError("Accept this request to reply.");
        const role =
            content.body !== null
                ? "message"
                : isOwn || content.kind === profileSignal.name
                  ? "plumbing"
                  : "signal";
        this.#outbox.post(
            tx,
            chatKey,
            content.id,
            { type: "content", content },
            role,
        );
    }

    /** The keys that recognise, but cannot open, mail that is worth a notification. */
    tagKeys(): Uint8Array[] {
        return this.#account.db
            .all(peerSessions)
            .filter(
                ({ chatKey, forgetAt }) =>
                    forgetAt === null &&
                    this.mayNotify({ conversationId: chatKey }),
            )
            .flatMap(({ sessions }) =>
                sessions.map(({ session }) => session.inbound.tagKey),
            );
    }
}
