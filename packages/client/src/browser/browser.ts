import type { Network } from "@ecmw/wire/chain";

import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Wallets } from "../wallet/index.ts";

import { Approvals } from "./approvals.ts";
import { Bookmarks } from "./bookmarks.ts";
import { Connections } from "./connections.ts";
import { MetaMaskSites } from "./metaMaskSites.ts";
import { type Deliver, PageBridge } from "./pageBridge.ts";
import { bookmarks } from "./records.ts";

interface Deps {
    clock: Clock;
    db: Database;
    sync: Sync;
    tasks: Tasks;
    /** Bookmarked by default on a test network. */
    testSiteUrl: string | undefined;
    wallets: Pick<Wallets, "find" | "selected">;
}

/** Gives each site an Ethereum provider for the account chosen for it, and keeps bookmarks and connections. */
export class Browser {
    readonly approvals: Approvals;
    readonly bookmarks: Bookmarks;
    readonly connections: Connections;
    readonly metaMaskSites: MetaMaskSites;
    readonly #network: Network;
    #bridge: PageBridge | undefined;

    constructor({ clock, db, sync, tasks, testSiteUrl, wallets }: Deps) {
        this.#network = wallets.selected.network;
        this.approvals = new Approvals(clock, tasks);
        this.bookmarks = new Bookmarks(db, this.#network, testSiteUrl);
        this.connections = new Connections(db, clock, wallets);
        this.metaMaskSites = new MetaMaskSites(db);
        sync.register(bookmarks);
        tasks.onStop(() => this.#bridge?.close());
    }

    /** The browser shows one page at a time, so this closes the previous bridge. */
    attach(deliver: Deliver): PageBridge {
        this.#bridge?.close();
        this.#bridge = new PageBridge({
            approvals: this.approvals,
            connections: this.connections,
            deliver,
            metaMaskSites: this.metaMaskSites,
            network: this.#network,
        });
        return this.#bridge;
    }
}
