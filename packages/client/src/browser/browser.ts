import type { Account } from "../account.ts";

import { Approvals } from "./approvals.ts";
import { Bookmarks } from "./bookmarks.ts";
import { Connections } from "./connections.ts";
import { type Deliver, PageBridge } from "./pageBridge.ts";

export class Browser {
    readonly approvals: Approvals;
    readonly bookmarks: Bookmarks;
    readonly connections: Connections;
    readonly #account: Account;
    #bridge: PageBridge | undefined;

    constructor(account: Account) {
        this.#account = account;
        this.approvals = new Approvals(account.clock);
        this.bookmarks = new Bookmarks(account);
        this.connections = new Connections(account);
        account.tasks.onStop(() => this.#bridge?.close());
    }

    /** The browser shows one page at a time, so this closes the bridge before it. */
    attach(deliver: Deliver): PageBridge {
        this.#bridge?.close();
        this.#bridge = new PageBridge(this.#account, deliver);
        return this.#bridge;
    }
}
