import type { Database, Transaction } from "../core/database/index.ts";
import type { Sync } from "../core/sync/index.ts";

import { parseName } from "../core/names.ts";
import {
    DEFAULT_SETTINGS,
    type SettingValues,
    sharedSettings,
    sharedSettingsIn,
} from "./records.ts";

type RenameListener = (tx: Transaction) => Promise<void>;

export class Settings {
    readonly #db: Database;
    readonly #renameListeners: RenameListener[] = [];

    constructor(db: Database, sync: Sync) {
        this.#db = db;
        sync.register(sharedSettings, { defaults: DEFAULT_SETTINGS });
    }

    get values(): SettingValues {
        return sharedSettingsIn(this.#db);
    }

    /** The listener runs inside the transaction in which this device changes the display name. */
    onRename(listener: RenameListener): void {
        this.#renameListeners.push(listener);
    }

    update(change: Partial<SettingValues>): Promise<void> {
        return this.#db.transact(async (tx) => {
            const before = sharedSettingsIn(tx);
            const displayName = parseName(
                change.displayName ?? before.displayName,
            );
            tx.put(sharedSettings, { ...before, ...change, displayName });
            if (displayName === before.displayName) return;
            for (const listener of this.#renameListeners) await listener(tx);
        });
    }

    /** Returns an unsubscribe function. */
    watch(listener: (values: SettingValues) => void): () => void {
        return this.#db.watch(sharedSettings, () => listener(this.values));
    }
}
