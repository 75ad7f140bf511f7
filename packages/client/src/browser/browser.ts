import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Wallet } from "../wallet/index.ts";

import { Approvals } from "./approvals.ts";
import { Bookmarks } from "./bookmarks.ts";
import { Connections } from "./connections.ts";
import { type Deliver, PageBridge } from "./pageBridge.ts";
import { bookmarks } from "./records.ts";

interface Deps {
    clock: Clock;
    db: Database;
    sync: Sync;
    tasks: Tasks;
    /** Bookmarked by default on a test network. */
    testSiteUrl: string | undefined;
    wallet: Wallet;
}

/** Gives sites an Ethereum provider for one wallet, and keeps their bookmarks and connections. */
export class Browser {
    readonly approvals: Approvals;
    readonly bookmarks: Bookmarks;
    readonly connections: Connections;
    readonly #wallet: Wallet;
    #bridge: PageBridge | undefined;

    constructor({ clock, db, sync, tasks, testSiteUrl, wallet }: Deps) {
        this.#wallet = wallet;
        this.approvals = new Approvals(clock);
        this.bookmarks = new Bookmarks(db, wallet.network, testSiteUrl);
        this.connections = new Connections(db, clock, wallet.address);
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
            wallet: this.#wallet,
        });
        return this.#bridge;
    }
}
