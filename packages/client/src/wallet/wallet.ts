import { EventEmitter } from "eventemitter3";

import { SECOND } from "@ecmw/wire";
import { type Asset, type Balances, requestTestFunds } from "@ecmw/wire/chain";

import type { Account } from "../account.ts";
import type { Collection } from "../core/database/index.ts";
import type { Draft, Standing } from "./send/draft.ts";
import type { WalletView } from "./view.ts";

import { contacts, profiles } from "../contacts/index.ts";
import { isTransient, type Job } from "../core/tasks/index.ts";
import { sharedSettings } from "../settings/index.ts";
import { type ChatPayee, Payments } from "./chat/payments.ts";
import { contextOf, type WalletContext } from "./context.ts";
import { WalletError } from "./errors.ts";
import { activityOf, type LedgerFacts } from "./ledger/activity.ts";
import { type Entry, isLive } from "./ledger/entry.ts";
import { History } from "./ledger/history.ts";
import { Tracker } from "./ledger/tracker.ts";
import { Monitor } from "./monitor.ts";
import { Orders } from "./orders.ts";
import {
    walletClaims,
    walletEntries,
    walletOrders,
    walletSearchPlans,
    walletSnapshots,
    walletTokens,
} from "./records.ts";
import { Drafter } from "./send/drafter.ts";
import { familiarAddresses } from "./send/familiar.ts";
import { type Consent, Sender } from "./send/sender.ts";
import { Shelf } from "./shelf.ts";
import { Swaps } from "./swap.ts";
import { Tokens } from "./tokens.ts";

const SHOWN: Collection[] = [
    contacts,
    profiles,
    sharedSettings,
    walletClaims,
    walletEntries,
    walletOrders,
    walletTokens,
];

/**
 * The Ethereum wallet. It asks the server about its address only while a screen watches it
 * or something of its own is under way, so merely chatting never shows the server the address.
 */
export class Wallet extends EventEmitter<{ change: [] }> {
    readonly drafter: Drafter;
    readonly orders: Orders;
    readonly payments: Payments;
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
    #cancelPoll = (): void => undefined;
    #view: undefined | WalletView;
    #watchers = 0;

    constructor(account: Account) {
        super();
        const { db, socket, sync, tasks } = account;
        const context = contextOf(account, () => this.#changed());
        const readStanding = (): Promise<Standing> => this.#readStanding();
        this.#account = account;
        this.#context = context;
        this.#entries = new Shelf(account, walletEntries);
        this.tokens = new Tokens(context, new Shelf(account, walletTokens));
        this.#monitor = new Monitor(
            context,
            new Shelf(account, walletSnapshots),
            this.tokens,
        );
        this.#tracker = new Tracker(context, this.#entries);
        this.#history = new History(
            context,
            new Shelf(account, walletSearchPlans),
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
        this.drafter = new Drafter(context, readStanding);
        this.swaps = new Swaps(
            context,
            this.drafter,
            this.#monitor,
            readStanding,
        );
        this.orders = new Orders(
            context,
            new Shelf(account, walletOrders),
            this.drafter,
            this.#sender,
        );
        this.payments = new Payments(
            account,
            context,
            new Shelf(account, walletClaims),
            () => this.#facts(),
        );
        this.#poll = tasks.job(() => this.#pollOnce());

        sync.register(walletTokens);
        const { wake } = this.#poll;
        db.watch(walletTokens, () => this.tokens.reload());
        for (const collection of SHOWN)
            db.watch(collection, () => this.#changed());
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

    /** Signs the draft, stores it and broadcasts it. Gives its hash. With a payee, it also shows in their chat. */
    async send(
        draft: Draft,
        consent: Consent,
        payee?: ChatPayee,
    ): Promise<string> {
        if (!payee) return (await this.#sender.send(draft, consent)).hash;
        const { action } = draft;
        if (
            action.type !== "transfer" ||
            action.to !== this.payments.payees()[payee.contactKey]?.address
        ) {
            throw new WalletError(
                "changed",
                "This contact no longer shares that address. Nothing was sent.",
            );
        }
        const { hash } = await this.#sender.send(draft, consent, {
            alongside: (tx, entry) =>
                this.payments.announce(tx, payee, entry, action),
        });
        return hash;
    }

    async requestPayment(
        contactKey: string,
        asset: Asset,
        amount: bigint,
    ): Promise<void> {
        const { block } = await this.#monitor.update();
        await this.payments.request(contactKey, asset, amount, block);
    }

    /** 1 ETH, on a test network. */
    async getTestFunds(): Promise<void> {
        const { address, ask } = this.#context;
        await ask(requestTestFunds, { address });
    }

    #changed(): void {
        const wasRead = this.#view !== undefined;
        this.#view = undefined;
        if (wasRead)
            this.#account.tasks.run(
                () => this.#account.tasks.stopped || this.emit("change"),
            );
    }

    #describe(): WalletView {
        const facts = this.#facts();
        const { prices, reach, snapshot } = this.#monitor;
        return {
            address: facts.address,
            network: facts.network,
            reach,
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
            history: this.#history.extent,
            orders: this.orders.list(facts.entries),
            names: this.#names(),
            payees: this.payments.payees(),
            claims: this.payments.checkedClaims(),
        };
    }

    #facts(): LedgerFacts {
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
        for (const mined of await this.payments.lookUp(this.#entries.values()))
            await this.#history.record(mined, balances.block, {
                isClaimed: true,
            });
        await this.orders.follow();
        return balances;
    }

    #isWanted(): boolean {
        return (
            this.#watchers > 0 ||
            this.orders.areBusy ||
            this.#entries.values().some(isLive)
        );
    }

    #names(): Record<string, string> {
        return Object.fromEntries(
            Object.values(this.payments.payees()).flatMap(
                ({ address, name }) =>
                    address === null ? [] : [[address, name]],
            ),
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
        const facts = this.#facts();
        return {
            ...facts,
            balances,
            familiar: familiarAddresses(facts, this.#names()),
            now: this.#context.now(),
        };
    }
}
