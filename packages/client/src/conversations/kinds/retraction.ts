import { z } from "zod";

import type { Database } from "../../core/database/index.ts";
import type { Changes } from "../changes.ts";
import type { Chats } from "../chats.ts";
import type { History } from "../history.ts";
import type { MessageRef } from "../records.ts";

import { defineKind } from "../kind.ts";

/** It names no author, so it can only ever reach its sender's own message. */
export const retractionKind = defineKind("retract", z.object({ id: z.uuid() }));

interface Deps {
    changes: Changes;
    chats: Chats;
    db: Database;
    history: History;
}

/** An author's deletion of a message for everyone. */
export class Retractions {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        deps.changes.register(retractionKind, {
            messageOf: ({ id }, { senderKey }) => ({ id, senderKey }),
            outlivesMessage: true,
            apply: (tx, _, { senderKey }, ref) =>
                deps.history.retract(tx, ref, senderKey),
        });
    }

    deleteForEveryone(ref: MessageRef): Promise<void> {
        const { chats, db, history } = this.#deps;
        return db.transact(async (tx) => {
            const { conversationId, id } = await history.requireOwn(tx, ref);
            await chats.sendControlMessage(tx, conversationId, retractionKind, {
                id,
            });
        });
    }
}
