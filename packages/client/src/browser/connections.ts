import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";

import { formatAddress } from "../wallet/index.ts";
import { type SitePermission, sitePermissions } from "./records.ts";

/** The sites that may see the wallet's address, by exact origin: scheme, host and port. */
export class Connections {
    /** With its checksum, as sites get it. */
    readonly #address: string;
    readonly #clock: Clock;
    readonly #db: Database;

    constructor(db: Database, clock: Clock, address: string) {
        this.#address = formatAddress(address);
        this.#clock = clock;
        this.#db = db;
    }

    get all(): SitePermission[] {
        return this.#db
            .all(sitePermissions)
            .sort((one, other) => other.grantedAt - one.grantedAt);
    }

    accountsOf(origin: string): string[] {
        const permission = this.find(origin);
        return permission ? [permission.address] : [];
    }

    find(origin: string): SitePermission | undefined {
        return this.#db.peek(sitePermissions, origin);
    }

    grant(origin: string): Promise<void> {
        return this.#db.transact((tx) =>
            tx.put(sitePermissions, {
                origin,
                address: this.#address,
                grantedAt: this.#clock.now(),
            }),
        );
    }

    revoke(origin: string): Promise<void> {
        return this.#db.transact((tx) => tx.delete(sitePermissions, origin));
    }

    /** Calls `listener` with each origin that is connected or revoked. Returns an unsubscribe function. */
    watch(listener: (origin: string) => void): () => void {
        return this.#db.watch(sitePermissions, (changes) =>
            changes.forEach(({ key }) => listener(key)),
        );
    }
}
