import type { Account } from "../account.ts";

import { parseName } from "../core/names.ts";
import {
    type SettingValues,
    sharedSettings,
    sharedSettingsIn,
} from "./records.ts";

export class Settings {
    readonly #account: Account;

    constructor(account: Account) {
        this.#account = account;
    }

    get values(): SettingValues {
        return sharedSettingsIn(this.#account.db);
    }

    update(change: Partial<SettingValues>): Promise<void> {
        return this.#account.db.transact(async (tx) => {
            const before = sharedSettingsIn(tx);
            const displayName = parseName(
                change.displayName ?? before.displayName,
            );
            tx.put(sharedSettings, { ...before, ...change, displayName });
            if (displayName !== before.displayName)
                await this.#account.contacts.tellEveryone(tx);
        });
    }

    watch(listener: (values: SettingValues) => void): () => void {
        return this.#account.db.watch(sharedSettings, () =>
            listener(this.values),
        );
    }
}
