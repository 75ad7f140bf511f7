import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";

import { InputError } from "../core/errors.ts";
import { formatAddress, type Wallet, type Wallets } from "../wallet/index.ts";
import { type SitePermission, sitePermissions } from "./records.ts";

type Accounts = Pick<Wallets, "find" | "selected">;

/** The one account that each site may see, by exact origin: scheme, host and port. */
export class Connections {
    readonly #clock: Clock;
    readonly #db: Database;
    readonly #wallets: Accounts;

    constructor(db: Database, clock: Clock, wallets: Accounts) {
        this.#clock = clock;
        this.#db = db;
        this.#wallets = wallets;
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

    async changeAccount(origin: string, account: string): Promise<void> {
        const address = this.#ownAddress(account);
        await this.#db.transact((tx) => {
            const permission = tx.peek(sitePermissions, origin);
            if (!permission)
                throw new InputError("That site is no longer connected.");
            tx.put(sitePermissions, { ...permission, address });
        });
    }

    find(origin: string): SitePermission | undefined {
        return this.#db.peek(sitePermissions, origin);
    }

    async grant(
        origin: string,
        account = this.#wallets.selected.address,
    ): Promise<void> {
        const address = this.#ownAddress(account);
        await this.#db.transact((tx) =>
            tx.put(sitePermissions, {
                origin,
                address,
                grantedAt: this.#clock.now(),
            }),
        );
    }

    revoke(origin: string): Promise<void> {
        return this.#db.transact((tx) => tx.delete(sitePermissions, origin));
    }

    /** The wallet that serves a site's requests. Any will do until it is connected, since none then uses its address. */
    walletOf(origin: string): Wallet {
        const permission = this.find(origin);
        return permission
            ? this.#ownWallet(permission.address)
            : this.#wallets.selected;
    }

    /** Calls `listener` with each origin that is connected, revoked or given another account. Returns an unsubscribe function. */
    watch(listener: (origin: string) => void): () => void {
        return this.#db.watch(sitePermissions, (changes) =>
            changes.forEach(({ key }) => listener(key)),
        );
    }

    /** With its checksum, as sites get it. */
    #ownAddress(account: string): string {
        return formatAddress(this.#ownWallet(account).address);
    }

    #ownWallet(account: string): Wallet {
        const wallet = this.#wallets.find(account);
        if (!wallet) throw new InputError("That is not one of your accounts.");
        return wallet;
    }
}
