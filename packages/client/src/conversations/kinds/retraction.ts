import { z } from "zod";

import type { Database } from "../../core/database/index.ts";
import type { Chats } from "../chats.ts";
import type { History } from "../history.ts";
import type { MessageRef } from "../records.ts";

import { defineKind } from "../kind.ts";

/** It names no author, so it can only ever reach its sender's own message. */
const retractionKind = defineKind("retract", z.object({ id: z.uuid() }));

interface Deps {
    chats: Chats;
    db: Database;
    history: History;
}

/** An author's deletion of a message for everyone. */
export class Retractions {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        deps.chats.onControlMessage(retractionKind, (tx, { id }, arrival) =>
            deps.history.retract(tx, { ...arrival, id }),
        );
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
