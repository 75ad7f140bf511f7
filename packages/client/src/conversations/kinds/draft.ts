import { z } from "zod";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Chats } from "../chats.ts";

import { defineCollection } from "../../core/database/index.ts";
import { countCharacters, MAX_BODY_CHARACTERS } from "../content.ts";
import { defineKind } from "../kind.ts";

const draftSchema = z.object({ conversationId: z.string(), text: z.string() });

const draftKind = defineKind("draft", draftSchema);

export const draftRecords = defineCollection({
    name: "drafts",
    schema: draftSchema.extend({
        /** The text that the person's other devices have. */
        shared: z.string(),
    }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});

function putDraft(
    tx: Transaction,
    conversationId: string,
    text: string,
    shared: string,
): void {
    if (text === "" && shared === "") tx.delete(draftRecords, conversationId);
    else tx.put(draftRecords, { conversationId, text, shared });
}

interface Deps {
    chats: Chats;
    db: Database;
    ownKey: string;
}

/** Unsent text, which follows the person to their other devices. */
export class Drafts {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        deps.chats.onControlMessage(
            draftKind,
            (tx, { conversationId, text }, { senderKey }) => {
                if (senderKey !== deps.ownKey) return;
                const here = tx.peek(draftRecords, conversationId);
                const isTyping =
                    here !== undefined && here.text !== here.shared;
                putDraft(tx, conversationId, isTyping ? here.text : text, text);
            },
        );
    }

    /** Pass `share` only when the person leaves or sends, so that the server cannot watch them type. */
    save(
        conversationId: string,
        typed: string,
        { share = false } = {},
    ): Promise<void> {
        const { chats, db, ownKey } = this.#deps;
        const text = typed.trim() === "" ? "" : typed;
        return db.transact(async (tx) => {
            const before = tx.peek(draftRecords, conversationId);
            const shared = before?.shared ?? "";
            if (text !== (before?.text ?? ""))
                putDraft(tx, conversationId, text, shared);
            if (
                share &&
                text !== shared &&
                countCharacters(text) <= MAX_BODY_CHARACTERS
            )
                await chats.sendControlMessage(tx, ownKey, draftKind, {
                    conversationId,
                    text,
                });
        });
    }
}
