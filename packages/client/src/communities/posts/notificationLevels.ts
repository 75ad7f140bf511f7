import { z } from "zod";

import type { Database } from "../../core/database/index.ts";
import type { Sync } from "../../core/sync/index.ts";
import type { NotificationLevel } from "../api/views.ts";

import { muteRecords } from "../../conversations/index.ts";
import { defineCollection } from "../../core/database/index.ts";
import { splitConversationId } from "../state/conversationIds.ts";

/** The level `none` is the channel's mute, as it was in release 0.1.0. */
export const channelLevels = defineCollection({
    name: "channelLevels",
    schema: z.object({
        conversationId: z.string(),
        level: z.enum(["all", "mentions"]),
    }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});

/** Which posts of each channel notify, on all of the person's devices. */
export class NotificationLevels {
    readonly #db: Database;

    constructor(db: Database, sync: Sync) {
        this.#db = db;
        sync.register(channelLevels);
    }

    of(conversationId: string): NotificationLevel {
        const { community } = splitConversationId(conversationId);
        return this.own(conversationId) ?? this.ofCommunity(community);
    }

    /** For its channels that have no level of their own. */
    ofCommunity(id: string): NotificationLevel {
        return this.#db.peek(muteRecords, id) ? "none" : "all";
    }

    /** Null for a channel that follows its community. */
    own(conversationId: string): NotificationLevel | null {
        if (this.#db.peek(muteRecords, conversationId)) return "none";
        return this.#db.peek(channelLevels, conversationId)?.level ?? null;
    }

    /** Pass null to follow the community again. */
    set(
        conversationId: string,
        level: NotificationLevel | null,
    ): Promise<void> {
        return this.#db.transact((tx) => {
            if (level === "none") tx.put(muteRecords, { conversationId });
            else tx.delete(muteRecords, conversationId);
            if (level === "none" || level === null)
                tx.delete(channelLevels, conversationId);
            else tx.put(channelLevels, { conversationId, level });
        });
    }
}
