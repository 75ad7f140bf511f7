import { z } from "zod";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Changes } from "../changes.ts";
import type { Chats } from "../chats.ts";
import type { Arrival } from "../driver.ts";
import type { History } from "../history.ts";

import { InputError } from "../../core/errors.ts";
import { MAX_BODY_CHARACTERS, parseBody, TEXT_KIND } from "../content.ts";
import { isPastEditing, mayStillEdit, wasEditedInTime } from "../editWindow.ts";
import { defineKind } from "../kind.ts";
import { outrank } from "../logicalClock.ts";
import {
    compareMessages,
    type Message,
    messageKey,
    type MessageRef,
    messages,
} from "../records.ts";

/** It names no author, so it can only ever reach its sender's own message. */
export const editKind = defineKind(
    "edit",
    z.object({
        id: z.uuid(),
        body: z
            .string()
            .min(1)
            .max(2 * MAX_BODY_CHARACTERS),
    }),
);

interface Deps {
    changes: Changes;
    chats: Chats;
    clock: Clock;
    db: Database;
    history: History;
}

/** Edits of a text, for a day. The latest wins, in any order of arrival. */
export class Edits {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        deps.changes.register(editKind, {
            messageOf: ({ id }, { senderKey }) => ({ id, senderKey }),
            apply: (tx, { body }, arrival, ref) =>
                this.#apply(tx, ref, body, arrival),
        });
        deps.history.onDiscard((tx, message) =>
            this.#cancelLatest(tx, message),
        );
    }

    save(ref: MessageRef, text: string): Promise<void> {
        const { chats, clock, db, history } = this.#deps;
        return db.transact(async (tx) => {
            const body = parseBody(text);
            const message = await history.requireOwn(tx, ref);
            if (message.kind !== TEXT_KIND)
                throw new InputError("Only a text can be edited.");
            if (body === message.body) return;
            if (!mayStillEdit(message, clock.now()))
                throw new InputError("A message can be edited for a day.");
            await this.#cancelLatest(tx, message);
            outrank(
                tx,
                history.ensureConversation(tx, ref.conversationId),
                message.edit,
            );
            await chats.sendControlMessage(tx, ref.conversationId, editKind, {
                id: ref.id,
                body,
            });
        });
    }

    async #apply(
        tx: Transaction,
        ref: MessageRef,
        body: string,
        { content: { clock, id, sentAt }, senderKey }: Arrival,
    ): Promise<boolean> {
        const known = await tx.get(messages, messageKey(ref));
        if (
            known?.deleted === false &&
            (!wasEditedInTime(known, sentAt) ||
                isPastEditing(known, this.#deps.clock.now()))
        )
            return false;
        const edit = { id, clock };
        const change = (message: Message): Message =>
            (message.awaited || message.kind === TEXT_KIND) &&
            (!message.edit || compareMessages(edit, message.edit) > 0)
                ? { ...message, body, edit, ...(message.awaited && { sentAt }) }
                : message;
        return this.#deps.history.amend(tx, ref, change, senderKey);
    }

    /** A driver may still hold an edit that has reached someone, with text that is now replaced or deleted. */
    async #cancelLatest(tx: Transaction, message: Message): Promise<void> {
        if (message.edit)
            await this.#deps.chats.cancel(tx, {
                ...message,
                id: message.edit.id,
            });
    }
}
