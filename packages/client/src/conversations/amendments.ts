import { z } from "zod";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";

import { InputError } from "../core/errors.ts";
import { checkedBody } from "./chats.ts";
import {
    defineKind,
    type Kind,
    MAX_BODY_CHARACTERS,
    TEXT_KIND,
} from "./content.ts";
import { targetSchema } from "./extras.ts";
import {
    compareMessages,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    retracted,
    RETRACTED_KIND,
    tombstone,
} from "./records.ts";

/** One emoji: a flag, or pictures with their modifiers and joiners. */
const EMOJI =
    /^(?:\p{RI}{2}|\p{ExtPict}(?:\p{EMod}|\ufe0f|\u200d\p{ExtPict}|[\u{e0020}-\u{e007f}]){0,12})$/u;

export function isEmoji(text: string): boolean {
    return EMOJI.test(text);
}

// An edit and a retraction name no author. They can only ever reach their sender's own message.
const editSignal = defineKind(
    "edit",
    z.object({
        id: z.uuid(),
        body: z
            .string()
            .min(1)
            .max(2 * MAX_BODY_CHARACTERS),
    }),
);
const retractSignal = defineKind("retract", z.object({ id: z.uuid() }));
const reactSignal = defineKind(
    "react",
    z.object({ to: targetSchema, emoji: z.string().regex(EMOJI).nullable() }),
);

/** Edits, reactions and deleting for everyone. They give the same result in any order of arrival. */
export class Amendments {
    readonly #account: Account;

    constructor(account: Account) {
        this.#account = account;
        const { chats } = account;
        chats.onControlMessage(editSignal, (tx, { body, id }, arrival) => {
            const edit = {
                id: arrival.content.id,
                clock: arrival.content.clock,
            };
            return this.#amend(tx, { ...arrival, id }, (message) =>
                (message.awaited || message.kind === TEXT_KIND) &&
                (!message.edit || compareMessages(edit, message.edit) > 0)
                    ? { ...message, body, edit }
                    : message,
            );
        });
        chats.onControlMessage(retractSignal, (tx, { id }, arrival) =>
            this.retract(tx, { ...arrival, id }),
        );
        chats.onControlMessage(reactSignal, (tx, { emoji, to }, arrival) => {
            const { content, conversationId, senderKey } = arrival;
            return this.#amend(tx, { ...to, conversationId }, (message) => {
                const all = message.reactions ?? [];
                const earlier = all.find((one) => one.senderKey === senderKey);
                if (earlier && earlier.clock > content.clock) return message;
                const others = all.filter((one) => one !== earlier);
                const reaction = { senderKey, emoji, clock: content.clock };
                return { ...message, reactions: [...others, reaction] };
            });
        });
    }

    deleteForEveryone(ref: MessageRef): Promise<void> {
        return this.#account.db.transact(async (tx) => {
            await this.#ownMessage(tx, ref);
            await this.#signal(tx, ref, retractSignal, { id: ref.id });
        });
    }

    edit(ref: MessageRef, text: string): Promise<void> {
        return this.#account.db.transact(async (tx) => {
            const body = checkedBody(text);
            const message = await this.#ownMessage(tx, ref);
            if (message.kind !== TEXT_KIND)
                throw new InputError("Only a text can be edited.");
            if (body === message.body) return;
            await this.#account.chats.cancelEdit(tx, message);
            await this.#signal(tx, ref, editSignal, { id: ref.id, body });
        });
    }

    /** Each person has one reaction to a message. Null takes it back. */
    react(ref: MessageRef, emoji: null | string): Promise<void> {
        return this.#account.db.transact((tx) => {
            if (emoji !== null && !isEmoji(emoji))
                throw new InputError("A reaction is one emoji.");
            const to = { id: ref.id, senderKey: ref.senderKey };
            return this.#signal(tx, ref, reactSignal, { to, emoji });
        });
    }

    /** For a deletion that the caller has checked is the author's or a community owner's. */
    retract(tx: Transaction, ref: MessageRef): Promise<void> {
        return this.#amend(tx, ref, retracted);
    }

    async #amend(
        tx: Transaction,
        ref: MessageRef,
        change: (message: Message) => Message,
    ): Promise<void> {
        const known = await tx.get(messages, messageKey(ref));
        if (known?.kind === RETRACTED_KIND) return;
        if (known && !known.awaited)
            return this.#account.history.update(tx, ref, change);
        tx.put(messages, change(known ?? { ...tombstone(ref), awaited: true }));
    }

    async #ownMessage(tx: Transaction, ref: MessageRef): Promise<Message> {
        if (ref.senderKey !== this.#account.self.chatKey)
            throw new InputError("Only its author can change a message.");
        const message = await tx.get(messages, messageKey(ref));
        if (!message || message.deleted || message.kind === RETRACTED_KIND)
            throw new InputError("That message is gone.");
        return message;
    }

    #signal<Data>(
        tx: Transaction,
        { conversationId }: MessageRef,
        kind: Kind<Data>,
        data: Data,
    ): Promise<void> {
        return this.#account.chats.sendControlMessage(
            tx,
            conversationId,
            kind,
            data,
        );
    }
}
