import { EventEmitter } from "eventemitter3";

import { mutex } from "@ecmw/wire";

import type { Keystore } from "../platform.ts";

import { formatRecord, type VaultRecord } from "./record.ts";

export const VAULT_ENTRY = "vault";

const WITHOUT_DATABASE_KEY = {
    biometricDatabaseKey: null,
    databaseKey: null,
    recoveryDatabaseKey: null,
};

/** The vault's record in the keystore. Writes take turns, and none undoes another that overtook it. */
export class VaultEntry extends EventEmitter<{ change: [] }> {
    record: null | VaultRecord = null;
    readonly #keystore: Keystore;
    readonly #mutex = mutex();

    constructor(keystore: Keystore) {
        super();
        this.#keystore = keystore;
    }

    /** `opened` is the record whose secrets the change wraps. A record that loses its passcode's wrap of the database key loses all. */
    amend(change: Partial<VaultRecord>, opened?: VaultRecord): Promise<void> {
        return this.#mutex(() => {
            const record = this.require();
            if (opened && opened.salt !== record.salt)
                throw new Error(
                    "This device's keys changed meanwhile. Try again.",
                );
            const next = { ...record, ...change };
            return this.#write(
                record.databaseKey && next.databaseKey
                    ? next
                    : { ...next, ...WITHOUT_DATABASE_KEY },
            );
        });
    }

    replace(record: null | VaultRecord): Promise<void> {
        return this.#mutex(() => this.#write(record));
    }

    require(): VaultRecord {
        if (!this.record)
            throw new Error(
                "This device holds no identity. Restore it from its phrase.",
            );
        return this.record;
    }

    async #write(record: null | VaultRecord): Promise<void> {
        await (record
            ? this.#keystore.set(VAULT_ENTRY, formatRecord(record))
            : this.#keystore.delete(VAULT_ENTRY));
        this.record = record;
        this.emit("change");
    }
}
