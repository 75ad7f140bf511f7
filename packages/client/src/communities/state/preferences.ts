import { z } from "zod";

import type { Database } from "../../core/database/index.ts";
import type { Sync } from "../../core/sync/index.ts";

import { defineCollection } from "../../core/database/index.ts";
import { parseName } from "../../core/names.ts";
import { communityOf, communityPartSchema } from "./records.ts";

const preferencesSchema = communityPartSchema.extend({
    hasReadRules: z.boolean(),
    /** Empty for the account's display name. */
    ownName: z.string(),
});
type Preferences = z.infer<typeof preferencesSchema>;

export const preferenceRecords = defineCollection({
    name: "communityPreferences",
    schema: preferencesSchema,
    resident: true,
    key: communityOf,
});

/** What this person has chosen for each community, on all of their devices. */
export class CommunityPreferences {
    readonly #db: Database;

    constructor(db: Database, sync: Sync) {
        this.#db = db;
        sync.register(preferenceRecords);
    }

    markRulesRead(id: string): Promise<void> {
        return this.#update(id, { hasReadRules: true });
    }

    of(id: string, records: Pick<Database, "peek"> = this.#db): Preferences {
        return (
            records.peek(preferenceRecords, id) ?? {
                community: id,
                hasReadRules: false,
                ownName: "",
            }
        );
    }

    /** Set before joining, it keeps the display name from ever reaching the community. Empty goes back to the display name. */
    async setOwnName(id: string, text: string): Promise<void> {
        await this.#update(id, { ownName: parseName(text) });
    }

    #update(id: string, change: Partial<Preferences>): Promise<void> {
        return this.#db.transact((tx) =>
            tx.put(preferenceRecords, { ...this.of(id, tx), ...change }),
        );
    }
}
