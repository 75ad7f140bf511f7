import type { Database } from "../core/database/index.ts";

import { metaMaskSites } from "./records.ts";

/** The origins to which the wallet appears as MetaMask's phone app, because they list no other wallet on a phone. */
export class MetaMaskSites {
    readonly #db: Database;

    constructor(db: Database) {
        this.#db = db;
    }

    get all(): string[] {
        return this.#db
            .all(metaMaskSites)
            .map(({ origin }) => origin)
            .sort();
    }

    has(origin: string): boolean {
        return !!this.#db.peek(metaMaskSites, origin);
    }

    set(origin: string, isOn: boolean): Promise<void> {
        return this.#db.transact((tx) => {
            if (isOn) tx.put(metaMaskSites, { origin });
            else tx.delete(metaMaskSites, origin);
        });
    }

    /** Returns an unsubscribe function. */
    watch(listener: () => void): () => void {
        return this.#db.watch(metaMaskSites, listener);
    }
}
