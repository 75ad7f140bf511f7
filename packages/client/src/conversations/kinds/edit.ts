import { z } from "zod";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Chats } from "../chats.ts";
import type { History } from "../history.ts";

import { InputError } from "../../core/errors.ts";
import { MAX_BODY_CHARACTERS, parseBody, TEXT_KIND } from "../content.ts";
import { defineKind } from "../kind.ts";
import { compareMessages, type Message, type MessageRef } from "../records.ts";

/** It names no author, so it can only ever reach its sender's own message. */
const editKind = defineKind(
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
    chats: Chats;
    db: Database;
    history: History;
}

/** Edits of a text. The latest wins, in any order of arrival. */
export class Edits {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chats, history } = deps;
        chats.onControlMessage(editKind, (tx, { body, id }, arrival) => {
            const edit = {
                id: arrival.content.id,
                clock: arrival.content.clock,
            };
            return history.amend(tx, { ...arrival, id }, (message) =>
                (message.awaited || message.kind === TEXT_KIND) &&
                (!message.edit || compareMessages(edit, message.edit) > 0)
                    ? { ...message, body, edit }
                    : message,
            );
        });
        history.onDiscard((tx, message) => this.#cancelLatest(tx, message));
    }

    save(ref: MessageRef, text: string): Promise<void> {
        const { chats, db, history } = this.#deps;
        return db.transact(async (tx) => {
            const body = parseBody(text);
            const message = await history.requireOwn(tx, ref);
            if (message.kind !== TEXT_KIND)
                throw new InputError("Only a text can be edited.");
            if (body === message.body) return;
            await this.#cancelLatest(tx, message);
            await chats.sendControlMessage(tx, ref.conversationId, editKind, {
                id: ref.id,
                body,
            });
        });
    }

    /** An edit that has not left yet holds text which the person has since replaced or deleted. */
    async #cancelLatest(tx: Transaction, message: Message): Promise<void> {
        if (message.edit)
            await this.#deps.chats.cancel(tx, {
                ...message,
                id: message.edit.id,
            });
    }
}
