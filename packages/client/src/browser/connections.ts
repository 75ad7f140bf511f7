import type { Account } from "../account.ts";

import { type SitePermission, sitePermissions } from "./records.ts";

/** The sites that may see the wallet's address, by exact origin: scheme, host and port. */
export class Connections {
    readonly #account: Account;

    constructor(account: Account) {
        this.#account = account;
    }

    get all(): SitePermission[] {
        return this.#account.db
            .all(sitePermissions)
            .sort((one, other) => other.grantedAt - one.grantedAt);
    }

    accountsOf(origin: string): string[] {
        const permission = this.find(origin);
        return permission ? [permission.address] : [];
    }

    find(origin: string): SitePermission | undefined {
        return this.#account.db.peek(sitePermissions, origin);
    }

    grant(origin: string): Promise<void> {
        const { clock, db, self } = this.#account;
        return db.transact((tx) =>
            tx.put(sitePermissions, {
                origin,
                address: self.address,
                grantedAt: clock.now(),
            }),
        );
    }

    revoke(origin: string): Promise<void> {
        return this.#account.db.transact((tx) =>
            tx.delete(sitePermissions, origin),
        );
    }

    /** Hears of each origin that was connected or revoked. */
    watch(listener: (origin: string) => void): () => void {
        return this.#account.db.watch(sitePermissions, (changes) =>
            changes.forEach(({ key }) => listener(key)),
        );
    }
}
