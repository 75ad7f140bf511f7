import { EventEmitter } from "eventemitter3";

import {
    type Network,
    readChain,
    type ReadQuery,
    type ReadReply,
    requestTestFunds,
} from "@ecmw/wire/chain";

import type { Database, Resident } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { WalletSigner } from "../core/walletSigner.ts";
import type { TransactionRecord } from "./activity/transactionRecord.ts";
import type { PreparedTransaction } from "./send/review.ts";
import type { SendState } from "./send/sendState.ts";
import type { Warning } from "./send/warnings.ts";
import type { GatewayClient } from "./shared/gatewayClient.ts";
import type { WalletOverview, WalletView } from "./view.ts";

import { activityOf, type WalletState } from "./activity/activity.ts";
import { HistoryScanner } from "./activity/historyScanner.ts";
import { TransactionTracker } from "./activity/transactionTracker.ts";
import { Allowances } from "./allowances/allowances.ts";
import { allowanceScans, siteGrantRecords } from "./allowances/records.ts";
import { SiteGrants } from "./allowances/siteGrants.ts";
import { BalanceMonitor } from "./assets/balanceMonitor.ts";
import { hiddenTokens, Tokens } from "./assets/tokens.ts";
import { ChainPoller, type LookupSource } from "./chainPoller.ts";
import {
    transactionRecords,
    walletOrders,
    walletSearchPlans,
    walletSnapshots,
    walletTokens,
} from "./records.ts";
import {
    type Beneficiary,
    beneficiaryWarnings,
} from "./send/actionWarnings.ts";
import { knownAddressesOf } from "./send/knownAddresses.ts";
import { TransactionBuilder } from "./send/transactionBuilder.ts";
import {
    type Consent,
    type SendHooks,
    TransactionSender,
} from "./send/transactionSender.ts";
import {
    type ChainScoped,
    ChainScopedStore,
} from "./shared/chainScopedStore.ts";
import { Orders, originOf } from "./trade/orders.ts";
import { Swaps } from "./trade/swaps.ts";

type NameSource = () => Record<string, string>;

interface Deps {
    address: string;
    network: Network;
    signer: WalletSigner;
    /** Keeps its records apart from those of other wallets in the database. 0 by default. */
    accountIndex?: number;
    clock: Clock;
    db: Database;
    gateway: GatewayClient;
    tasks: Tasks;
}

/** One Ethereum address on one network: its balances, history and transactions. */
export class Wallet extends EventEmitter<{ change: [] }> {
    /** In lower case. */
    readonly address: string;
    readonly allowances: Allowances;
    readonly builder: TransactionBuilder;
    readonly network: Network;
    readonly orders: Orders;
    readonly signer: WalletSigner;
    readonly siteGrants: SiteGrants;
    readonly swaps: Swaps;
    readonly tokens: Tokens;
    readonly #clock: Clock;
    readonly #gateway: GatewayClient;
    readonly #monitor: BalanceMonitor;
    readonly #nameSources: NameSource[] = [];
    readonly #poller: ChainPoller;
    readonly #records: ChainScopedStore<TransactionRecord>;
    readonly #scanner: HistoryScanner;
    readonly #sender: TransactionSender;
    readonly #tasks: Tasks;
    #currency = "USD";
    #overview: undefined | WalletOverview;
    #view: undefined | WalletView;

    constructor(deps: Deps) {
        super();
        const { clock, db, gateway, network, signer, tasks } = deps;
        const address = deps.address.toLowerCase();
        this.address = address;
        this.network = network;
        this.signer = signer;
        this.#clock = clock;
        this.#gateway = gateway;
        this.#tasks = tasks;

        const storeOf = <Value>(
            collection: Resident<ChainScoped<Value>>,
        ): ChainScopedStore<Value> =>
            new ChainScopedStore(
                db,
                network.chainId,
                collection,
                deps.accountIndex,
            );
        const onChange = (): void => this.invalidateView();
        const readState = (): Promise<SendState> => this.#readSendState();
        const records = storeOf(transactionRecords);
        const tokens = new Tokens({
            // All accounts follow the same tokens.
            added: new ChainScopedStore(db, network.chainId, walletTokens),
            address,
            gateway,
            hidden: new ChainScopedStore(db, network.chainId, hiddenTokens),
            network,
        });
        const monitor = new BalanceMonitor({
            address,
            clock,
            gateway,
            network,
            onChange,
            saved: storeOf(walletSnapshots),
            tokens,
        });
        const orders = storeOf(walletOrders);
        const tracker = new TransactionTracker({
            address,
            gateway,
            gatewayOf: (orderId) => gateway.at(originOf(orders.get(orderId))),
            records,
        });
        const builder = new TransactionBuilder(gateway, readState);
        const sender = new TransactionSender({
            address,
            clock,
            db,
            gateway,
            network,
            readState,
            records,
            signer,
            tracker,
        });
        this.#scanner = new HistoryScanner({
            address,
            clock,
            gateway,
            onChange,
            records,
            saved: storeOf(walletSearchPlans),
            tokens,
        });
        this.swaps = new Swaps({
            address,
            builder,
            clock,
            gateway,
            monitor,
            network,
            readState,
        });
        this.orders = new Orders({
            address,
            builder,
            clock,
            gateway,
            network,
            orders,
            readState,
            sender,
            tasks,
        });
        this.siteGrants = new SiteGrants(storeOf(siteGrantRecords));
        this.allowances = new Allowances({
            address,
            builder,
            gateway,
            readBalances: () => monitor.update(),
            readState: () => this.state,
            saved: storeOf(allowanceScans),
            siteGrants: this.siteGrants,
            tokens,
        });
        this.builder = builder;
        this.tokens = tokens;
        this.#monitor = monitor;
        this.#records = records;
        this.#sender = sender;
        this.#poller = new ChainPoller({
            blockSeconds: network.blockSeconds,
            monitor,
            orders: this.orders,
            records,
            scanner: this.#scanner,
            tasks,
            tracker,
        });

        storeOf(allowanceScans).watch(onChange);
        storeOf(siteGrantRecords).watch(onChange);
        for (const collection of [walletTokens, hiddenTokens])
            db.watch(collection, () => {
                tokens.reload();
                this.invalidateView();
                this.pollNow();
            });
        for (const store of [records, orders]) {
            store.watch((hasNew) => {
                this.invalidateView();
                if (hasNew) this.#poller.pollLater();
            });
        }
        this.pollNow();
    }

    get state(): WalletState {
        const { block = 0, nonce = 0 } = this.#monitor.snapshot?.balances ?? {};
        return {
            address: this.address,
            network: this.network,
            assets: this.tokens.assets,
            records: this.#records.values(),
            block,
            nonce,
        };
    }

    get overview(): WalletOverview {
        return (this.#overview ??= this.#buildOverview());
    }

    get view(): WalletView {
        return (this.#view ??= {
            ...this.overview,
            activity: activityOf({ ...this.state, assets: this.tokens.known }),
        });
    }

    /** Keeps the view up to date. Returns an unsubscribe function. */
    watch(): () => void {
        return this.#poller.watch();
    }

    /** Resolves when balances, transactions, orders and the newest history are as of the newest block. */
    refresh(): Promise<void> {
        return this.#poller.refresh();
    }

    /** Searches further back while the wallet is watched. The view's `history` shows how far it has come. */
    loadOlderHistory(): void {
        this.#scanner.wantOlder();
        this.pollNow();
    }

    /** Signs the transaction, stores it and broadcasts it. Returns its hash. */
    async send(
        prepared: PreparedTransaction,
        consent: Consent,
        hooks?: SendHooks,
    ): Promise<string> {
        return (await this.#sender.send(prepared, consent, hooks)).hash;
    }

    warningsAbout(beneficiary: Beneficiary): Warning[] {
        const { state } = this;
        const knownAddresses = knownAddressesOf(state, this.#names());
        return beneficiaryWarnings(beneficiary, { ...state, knownAddresses });
    }

    /** 1 ETH, on a test network. */
    async getTestFunds(): Promise<void> {
        await this.#gateway.call(requestTestFunds, { address: this.address });
    }

    /** Passes a read-only JSON-RPC call to the node, without a retry. */
    readChain(query: ReadQuery): Promise<ReadReply> {
        return this.#gateway.call(readChain, query, { attempts: 1 });
    }

    async readLatestBlock(): Promise<number> {
        return (await this.#monitor.update()).block;
    }

    /** Adds a source of names by address, for the view and the lookalike warning. */
    registerNames(source: NameSource): void {
        this.#nameSources.push(source);
    }

    /** Each poll looks up the source's transactions, and records those that are mined. */
    registerLookups(source: LookupSource): void {
        this.#poller.registerLookups(source);
    }

    setCurrency(currency: string): void {
        this.#currency = currency;
        this.invalidateView();
    }

    /** Emits "change", unless nobody has read the view or the overview since the last time. */
    invalidateView(): void {
        const wasRead = this.#overview !== undefined;
        this.#overview = this.#view = undefined;
        if (wasRead)
            this.#tasks.run(() => this.#tasks.stopped || this.emit("change"));
    }

    /** Does nothing unless the wallet is watched or has something under way. */
    pollNow(): void {
        this.#poller.pollNow();
    }

    #buildOverview(): WalletOverview {
        const { state, tokens } = this;
        const { connectivity, prices, snapshot } = this.#monitor;
        return {
            address: this.address,
            network: this.network,
            connectivity,
            updatedAt: snapshot?.updatedAt ?? null,
            holdings: [...state.assets.values()].map((asset) => ({
                asset,
                amount: snapshot?.balances.amounts[asset.id] ?? null,
                isListed: tokens.isListed(asset.id),
                isAdded: tokens.isAdded(asset.id),
            })),
            prices,
            currency: this.#currency,
            allowances: this.allowances.view,
            history: this.#scanner.coverage,
            orders: this.orders.list(state.records),
            names: this.#names(),
        };
    }

    #names(): Record<string, string> {
        return Object.fromEntries(
            this.#nameSources.flatMap((source) => Object.entries(source())),
        );
    }

    async #readSendState(): Promise<SendState> {
        const balances = await this.#monitor.update();
        const { state } = this;
        return {
            ...state,
            balances,
            knownAddresses: knownAddressesOf(state, this.#names()),
            now: this.#clock.now(),
        };
    }
}
