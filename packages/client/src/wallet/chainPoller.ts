import type { Balances } from "@ecmw/wire/chain";

import { SECOND } from "@ecmw/wire";

import type { HistoryScanner, Sought } from "./activity/historyScanner.ts";
import type { TransactionTracker } from "./activity/transactionTracker.ts";
import type { BalanceMonitor } from "./assets/balanceMonitor.ts";
import type { ChainScopedStore } from "./shared/chainScopedStore.ts";
import type { Orders } from "./trade/orders.ts";

import { isTransient, type Job, type Tasks } from "../core/tasks/index.ts";
import {
    isInFlight,
    type TransactionRecord,
} from "./activity/transactionRecord.ts";
import { WalletError } from "./shared/errors.ts";

/** Returns up to `MAX_LOOKUPS` transactions to look for, given those that the wallet knows. */
export type LookupSource = (records: TransactionRecord[]) => Sought[];

interface Deps {
    blockSeconds: number;
    monitor: BalanceMonitor;
    orders: Orders;
    records: ChainScopedStore<TransactionRecord>;
    scanner: HistoryScanner;
    tasks: Tasks;
    tracker: TransactionTracker;
}

/**
 * Polls the chain only while a screen watches the wallet, or a transaction or order is under way.
 * So chatting alone never shows the server the wallet's address.
 */
export class ChainPoller {
    readonly #deps: Deps;
    readonly #job: Job;
    readonly #lookupSources: LookupSource[] = [];
    #cancelTimer = (): void => undefined;
    #watchers = 0;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.#job = deps.tasks.job(() => this.#pollIfNeeded());
    }

    pollLater(): void {
        const { blockSeconds, tasks } = this.#deps;
        this.#cancelTimer();
        this.#cancelTimer = tasks.later(
            Math.max(1, blockSeconds / 2) * SECOND,
            this.#job.wake,
        );
    }

    pollNow(): void {
        this.#job.wake();
    }

    async refresh(): Promise<void> {
        await this.#deps.scanner.catchUp(await this.#poll());
    }

    registerLookups(source: LookupSource): void {
        this.#lookupSources.push(source);
    }

    watch(): () => void {
        if (this.#watchers++ === 0) {
            this.#deps.monitor.markStale();
            this.pollNow();
        }
        return () => void (this.#watchers -= 1);
    }

    #isNeeded(): boolean {
        const { orders, records } = this.#deps;
        return (
            this.#watchers > 0 ||
            orders.hasRecentOpenOrder ||
            records.values().some(isInFlight)
        );
    }

    async #poll(): Promise<Balances> {
        const { monitor, orders, records, scanner, tracker } = this.#deps;
        const balances = await monitor.update();
        await tracker.poll(balances);
        for (const source of this.#lookupSources)
            await scanner.lookUp(source(records.values()), balances.block);
        await orders.poll();
        return balances;
    }

    /** An outage shows in the view, and the next poll is the retry. */
    async #pollIfNeeded(): Promise<void> {
        const { scanner, tasks } = this.#deps;
        if (!this.#isNeeded()) return;
        // Nobody sees a balance or a confirmation until the app returns.
        if (!tasks.isInFront) {
            this.pollLater();
            return;
        }
        try {
            const balances = await this.#poll();
            // A long search must not hold up the next balance.
            tasks.run(() => scanner.catchUp(balances, () => this.#isNeeded()));
        } catch (error) {
            if (!isTransient(error) && !(error instanceof WalletError))
                throw error;
        }
        this.pollLater();
    }
}
