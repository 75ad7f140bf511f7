import { z } from "zod";

import type { Database } from "../core/database/index.ts";
import type { Sync } from "../core/sync/index.ts";

import { defineCollection } from "../core/database/index.ts";

export const muteRecords = defineCollection({
    name: "mutes",
    schema: z.object({ conversationId: z.string() }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});

/** The conversations and communities that never notify, on all of the person's devices. */
export class Mutes {
    readonly #db: Database;

    constructor(db: Database, sync: Sync) {
        this.#db = db;
        sync.register(muteRecords);
    }

    has(conversationId: string): boolean {
        return this.#db.peek(muteRecords, conversationId) !== undefined;
    }

    set(conversationId: string, muted: boolean): Promise<void> {
        return this.#db.transact((tx) =>
            muted
                ? tx.put(muteRecords, { conversationId })
                : tx.delete(muteRecords, conversationId),
        );
    }
}
