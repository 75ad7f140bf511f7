import { EventEmitter } from "eventemitter3";

import { SECOND } from "@ecmw/wire";
import {
    type Balances,
    lookUpTransactions,
    type Network,
    requestTestFunds,
} from "@ecmw/wire/chain";

import type { Account } from "../account.ts";
import type { Collection } from "../core/database/index.ts";
import type { PreparedTransaction, Standing } from "./send/review.ts";
import type { WalletView } from "./view.ts";

import { isTransient, type Job } from "../core/tasks/index.ts";
import { sharedSettings } from "../settings/index.ts";
import { activityOf, type LedgerFacts } from "./activity/activity.ts";
import { History } from "./activity/historyScanner.ts";
import { type Entry, isLive } from "./activity/transactionRecord.ts";
import { Tracker } from "./activity/transactionTracker.ts";
import { Monitor } from "./assets/balanceMonitor.ts";
import { Tokens } from "./assets/tokens.ts";
import {
    walletEntries,
    walletOrders,
    walletSearchPlans,
    walletSnapshots,
    walletTokens,
} from "./records.ts";
import { familiarAddresses } from "./send/knownAddresses.ts";
import { TransactionBuilder } from "./send/transactionBuilder.ts";
import {
    type Consent,
    Sender,
    type SendHooks,
} from "./send/transactionSender.ts";
import { Shelf } from "./shared/chainScopedStore.ts";
import { contextOf, type WalletContext } from "./shared/context.ts";
import { WalletError } from "./shared/errors.ts";
import { Orders } from "./trade/orders.ts";
import { Swaps } from "./trade/swaps.ts";

const SHOWN: Collection[] = [
    sharedSettings,
    walletEntries,
    walletOrders,
    walletTokens,
];

/**
 * The Ethereum wallet. It asks the server about its address only while a screen watches it
 * or something of its own is under way, so merely chatting never shows the server the address.
 */
export class Wallet extends EventEmitter<{ change: [] }> {
    /** In lower case. */
    readonly address: string;
    readonly network: Network;
    readonly builder: TransactionBuilder;
    readonly orders: Orders;

    readonly swaps: Swaps;
    readonly tokens: Tokens;
    readonly #account: Account;
    readonly #context: WalletContext;
    readonly #entries: Shelf<Entry>;
    readonly #history: History;
    readonly #monitor: Monitor;
    readonly #poll: Job;
    readonly #sender: Sender;
    readonly #tracker: Tracker;
    readonly #lookupSources: ((entries: Entry[]) => string[])[] = [];
    readonly #nameSources: (() => Record<string, string>)[] = [];
    #cancelPoll = (): void => undefined;
    #view: undefined | WalletView;
    #watchers = 0;

    constructor(account: Account) {
        super();
        const { db, socket, sync, tasks } = account;
        const { network } = account.config;
        const context = contextOf(account, () => this.invalidateView());
        const readStanding = (): Promise<Standing> => this.#readStanding();
        this.#account = account;
        this.#context = context;
        this.address = context.address;
        this.network = network;
        this.#entries = new Shelf(db, network.chainId, walletEntries);
        this.tokens = new Tokens(
            context,
            new Shelf(db, network.chainId, walletTokens),
        );
        this.#monitor = new Monitor(
            context,
            new Shelf(db, network.chainId, walletSnapshots),
            this.tokens,
        );
        this.#tracker = new Tracker(context, this.#entries);
        this.#history = new History(
            context,
            new Shelf(db, network.chainId, walletSearchPlans),
            this.#entries,
            this.tokens,
        );
        this.#sender = new Sender(
            account,
            context,
            this.#entries,
            this.#tracker,
            readStanding,
        );
        this.builder = new TransactionBuilder(context, readStanding);
        this.swaps = new Swaps(
            context,
            this.builder,
            this.#monitor,
            readStanding,
        );
        this.orders = new Orders(
            context,
            new Shelf(db, network.chainId, walletOrders),
            this.builder,
            this.#sender,
        );
        this.#poll = tasks.job(() => this.#pollOnce());

        sync.register(walletTokens);
        const { wake } = this.#poll;
        db.watch(walletTokens, () => this.tokens.reload());
        for (const collection of SHOWN)
            db.watch(collection, () => this.invalidateView());
        db.watch(walletTokens, wake);
        for (const collection of [
            walletEntries,
            walletOrders,
        ] as Collection[]) {
            db.watch(collection, (changes) => {
                if (changes.some(({ before }) => !before)) this.#pollLater();
            });
        }
        socket.on("ready", wake).on("close", wake);
        wake();
    }

    get view(): WalletView {
        return (this.#view ??= this.#describe());
    }

    /** Keeps the view up to date until the result is called. */
    watch(): () => void {
        if (this.#watchers++ === 0) {
            this.#monitor.doubt();
            this.#poll.wake();
        }
        return () => void (this.#watchers -= 1);
    }

    /** Resolves when balances, transactions, orders and history are as of the newest block. */
    async refresh(): Promise<void> {
        await this.#history.catchUp(await this.#followChain());
    }

    /** Signs the transaction, stores it and broadcasts it. Returns its hash. */
    async send(
        prepared: PreparedTransaction,
        consent: Consent,
        hooks?: SendHooks,
    ): Promise<string> {
        return (await this.#sender.send(prepared, consent, hooks)).hash;
    }

    async readLatestBlock(): Promise<number> {
        return (await this.#monitor.update()).block;
    }

    /** Adds a source of names by address, for the view and the lookalike warning. */
    registerNames(source: () => Record<string, string>): void {
        this.#nameSources.push(source);
    }

    /** Adds a source of up to `MAX_LOOKUPS` hashes, which each poll looks up and records once they are mined. */
    registerLookups(source: (entries: Entry[]) => string[]): void {
        this.#lookupSources.push(source);
    }

    /** 1 ETH, on a test network. */
    async getTestFunds(): Promise<void> {
        const { address, ask } = this.#context;
        await ask(requestTestFunds, { address });
    }

    /** Emits "change", unless nobody has read the view since the last time. */
    invalidateView(): void {
        const wasRead = this.#view !== undefined;
        this.#view = undefined;
        if (wasRead)
            this.#account.tasks.run(
                () => this.#account.tasks.stopped || this.emit("change"),
            );
    }

    #describe(): WalletView {
        const facts = this.state;
        const { prices, connectivity, snapshot } = this.#monitor;
        return {
            address: facts.address,
            network: facts.network,
            connectivity,
            updatedAt: snapshot?.updatedAt ?? null,
            holdings: [...facts.assets.values()].map((asset) => ({
                asset,
                amount: snapshot?.balances.amounts[asset.id] ?? null,
                isListed: this.tokens.isListed(asset.id),
                isAdded: this.tokens.isAdded(asset.id),
            })),
            prices,
            currency: this.#account.settings.values.currency,
            activity: activityOf(facts),
            history: this.#history.coverage,
            orders: this.orders.list(facts.entries),
            names: this.#names(),
        };
    }

    get state(): LedgerFacts {
        const { address, network } = this.#context;
        const { block = 0, nonce = 0 } = this.#monitor.snapshot?.balances ?? {};
        return {
            address,
            network,
            assets: this.tokens.assets,
            entries: this.#entries.values(),
            block,
            nonce,
        };
    }

    async #followChain(): Promise<Balances> {
        const balances = await this.#monitor.update();
        await this.#tracker.follow(balances);
        for (const source of this.#lookupSources) {
            const hashes = source(this.#entries.values());
            if (hashes.length === 0) continue;
            for (const mined of await this.#context.ask(lookUpTransactions, {
                address: this.address,
                hashes,
            }))
                if (typeof mined !== "string")
                    await this.#history.record(mined, balances.block, {
                        isClaimed: true,
                    });
        }
        await this.orders.follow();
        return balances;
    }

    #isWanted(): boolean {
        return (
            this.#watchers > 0 ||
            this.orders.hasRecentOpenOrder ||
            this.#entries.values().some(isLive)
        );
    }

    #names(): Record<string, string> {
        return Object.fromEntries(
            this.#nameSources.flatMap((source) => Object.entries(source())),
        );
    }

    #pollLater(): void {
        this.#cancelPoll();
        this.#cancelPoll = this.#account.tasks.after(
            Math.max(1, this.#context.network.blockSeconds / 2) * SECOND,
            this.#poll.wake,
        );
    }

    /** An outage shows in the view, and the next poll is the retry. */
    async #pollOnce(): Promise<void> {
        if (!this.#isWanted()) return;
        try {
            const balances = await this.#followChain();
            // A long search must not hold up the next balance.
            this.#account.tasks.run(() =>
                this.#history.catchUp(balances, () => this.#isWanted()),
            );
        } catch (error) {
            if (!isTransient(error) && !(error instanceof WalletError))
                throw error;
        }
        this.#pollLater();
    }

    async #readStanding(): Promise<Standing> {
        const balances = await this.#monitor.update();
        const facts = this.state;
        return {
            ...facts,
            balances,
            familiar: familiarAddresses(facts, this.#names()),
            now: this.#context.now(),
        };
    }
}
