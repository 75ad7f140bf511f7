import { EventEmitter } from "eventemitter3";

import type { Primitives } from "@ecmw/crypto";
import type { ProvenAddress } from "@ecmw/crypto/identity";
import type { Network } from "@ecmw/wire/chain";

import { mutex } from "@ecmw/wire";

import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { GatewayClient } from "./shared/gatewayClient.ts";

import { type Database, ONLY } from "../core/database/index.ts";
import { InputError } from "../core/errors.ts";
import { parseName } from "../core/names.ts";
import { type Vault, vaultSigner } from "../core/vault/index.ts";
import { AccountDiscovery, deriveAccounts } from "./accounts/discovery.ts";
import {
    candidateAccounts,
    MAX_WALLET_ACCOUNTS,
    selectedAccount,
    type WalletAccount,
    walletAccounts,
} from "./accounts/records.ts";
import { hiddenTokens } from "./assets/tokens.ts";
import { walletTokens } from "./records.ts";
import { totalValueOf } from "./view.ts";
import { Wallet } from "./wallet.ts";

export interface AccountSummary {
    address: string;
    name: string;
    /** As of the last time that this account's balances were read. */
    total: null | number;
    hasFunds: boolean;
    hasOpenOrder: boolean;
}

export interface WalletsView {
    /** In the order of their paths. */
    accounts: AccountSummary[];
    /** A restored phrase's further accounts have yet to be looked up. */
    isFindingAccounts: boolean;
}

interface Deps {
    /** What the accounts' proofs name. */
    chatKey: Uint8Array;
    firstAccount: ProvenAddress;
    clock: Clock;
    db: Database;
    gateway: GatewayClient;
    network: Network;
    primitives: Primitives;

    sync: Sync;
    tasks: Tasks;
    vault: Pick<Vault, "withSeed">;
}

function defaultName({ index }: WalletAccount): string {
    return `Account ${index + 1}`;
}

/** The accounts of the recovery phrase, each with a `Wallet`. "change" is also emitted when one of those changes. */
export class Wallets extends EventEmitter<{ change: [] }> {
    /** The account that every wallet of this phrase starts with. */
    readonly first: Wallet;
    readonly #byIndex = new Map<number, Wallet>();
    readonly #deps: Deps;
    readonly #discovery: AccountDiscovery;
    readonly #mutex = mutex();
    readonly #setUps: ((wallet: Wallet) => void)[] = [];
    #unwatchSelected: (() => void) | undefined;
    #watchers = 0;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        const { db, firstAccount, sync } = deps;
        sync.register(walletTokens);
        sync.register(hiddenTokens);
        sync.register(walletAccounts);
        this.#discovery = new AccountDiscovery({
            ...deps,
            isWatched: () => this.#watchers > 0,
            // So that the list of accounts shows what it holds.
            onFound: async ({ address }) =>
                this.find(address)?.readLatestBlock(),
            tokens: () => this.first.tokens.contracts,
        });
        this.first = this.#open({ address: firstAccount.address, index: 0 });
        this.#openNew();
        db.watch(walletAccounts, () => {
            this.#openNew();
            for (const wallet of this.all) wallet.invalidateView();
            this.emit("change");
        });
        db.watch(selectedAccount, () => {
            this.#followSelected();
            this.emit("change");
        });
        db.watch(candidateAccounts, () => this.emit("change"));
    }

    get all(): Wallet[] {
        return [...this.#byIndex]
            .sort(([a], [b]) => a - b)
            .map(([, wallet]) => wallet);
    }

    get selected(): Wallet {
        const index = this.#deps.db.peek(selectedAccount, ONLY)?.index ?? 0;
        return this.#byIndex.get(index) ?? this.first;
    }

    get view(): WalletsView {
        return {
            accounts: this.all.map(({ address, overview }) => ({
                address,
                name: this.nameOf(address),
                total: totalValueOf(overview).value,
                hasOpenOrder: overview.orders.some(
                    ({ isForgotten, status }) =>
                        !isForgotten &&
                        (status === "created" || status === "paid"),
                ),
                hasFunds: overview.holdings.some(
                    ({ amount }) => BigInt(amount ?? 0) > 0n,
                ),
            })),
            isFindingAccounts: this.#deps.db.all(candidateAccounts).length > 0,
        };
    }

    /** Adds the first account of the phrase that is not here yet. Returns its address. */
    add(name: string, passcode: string): Promise<string> {
        return this.#mutex(async () => {
            const { chatKey, db, vault } = this.#deps;
            const chosen = this.#parseUniqueName(name);
            let index = 1;
            while (this.#byIndex.has(index)) index++;
            const [account] = await vault.withSeed(passcode, ({ walletRoot }) =>
                deriveAccounts(this.#deps, walletRoot, chatKey, index, 1),
            );
            if (!account)
                throw new InputError(
                    `The wallet holds ${MAX_WALLET_ACCOUNTS} accounts at most.`,
                );
            await db.transact((tx) =>
                tx.put(walletAccounts, { ...account, name: chosen }),
            );
            return account.address;
        });
    }

    addressProofOf(address: string): Uint8Array {
        return this.#accountOf(address).proof;
    }

    find(address: string): undefined | Wallet {
        return this.all.find(
            (wallet) => wallet.address === address.toLowerCase(),
        );
    }

    /** Looks for accounts of the phrase that have been used. Returns how many it added. */
    findUsed(passcode: string): Promise<number> {
        return this.#deps.vault.withSeed(passcode, ({ walletRoot }) =>
            this.#discovery.search(walletRoot),
        );
    }

    nameOf(address: string): string {
        const account = this.#accountOf(address);
        return account.name || defaultName(account);
    }

    /** Calls `setUp` with each wallet, now and whenever an account is added. */
    onEach(setUp: (wallet: Wallet) => void): void {
        this.#setUps.push(setUp);
        this.all.forEach(setUp);
    }

    /** An empty name brings back "Account 2". */
    async rename(address: string, name: string): Promise<void> {
        const account = this.#accountOf(address);
        const chosen = this.#parseUniqueName(name, account.address);
        await this.#deps.db.transact((tx) =>
            tx.put(walletAccounts, { ...account, name: chosen }),
        );
    }

    async select(address: string): Promise<void> {
        const { index } = this.#accountOf(address);
        await this.#deps.db.transact((tx) =>
            tx.put(selectedAccount, { index }),
        );
    }

    /** Keeps whichever account is selected up to date. Returns an unsubscribe function. */
    watch(): () => void {
        if (this.#watchers++ === 0) this.#followSelected();
        this.#discovery.wake();
        return () => {
            if (--this.#watchers === 0) this.#followSelected();
        };
    }

    #accountOf(address: string): WalletAccount {
        const { db, firstAccount } = this.#deps;
        const first = {
            index: 0,
            address: this.first.address,
            proof: firstAccount.proof,
            name: "",
        };
        const account = [...db.all(walletAccounts), first].find(
            (known) => known.address === address.toLowerCase(),
        );
        if (!account) throw new InputError("That is not one of your accounts.");
        return account;
    }

    #followSelected(): void {
        this.#unwatchSelected?.();
        this.#unwatchSelected =
            this.#watchers > 0 ? this.selected.watch() : undefined;
    }

    #open({
        address,
        index,
    }: Pick<WalletAccount, "address" | "index">): Wallet {
        const { clock, db, gateway, network, tasks, vault } = this.#deps;
        const wallet = new Wallet({
            address,
            network,
            signer: vaultSigner(vault, index),
            accountIndex: index,
            clock,
            db,
            gateway,
            tasks,
        });
        this.#byIndex.set(index, wallet);
        wallet.registerNames(() =>
            Object.fromEntries(
                this.all
                    .filter((other) => other !== wallet)
                    .map((other) => [
                        other.address,
                        this.nameOf(other.address),
                    ]),
            ),
        );
        wallet.on("change", () => this.emit("change"));
        for (const setUp of this.#setUps) setUp(wallet);
        return wallet;
    }

    #openNew(): void {
        for (const account of this.#deps.db.all(walletAccounts))
            if (!this.#byIndex.has(account.index)) this.#open(account);
    }

    /** Two accounts with one name could be mistaken for each other on a review. */
    #parseUniqueName(typed: string, renamed?: string): string {
        const name = parseName(typed);
        const isTaken = this.all.some(
            ({ address }) =>
                address !== renamed &&
                this.nameOf(address).toLowerCase() === name.toLowerCase(),
        );
        // A later account may come with that name.
        const isReserved =
            /^account \d+$/i.test(name) &&
            (renamed === undefined ||
                name.toLowerCase() !==
                    defaultName(this.#accountOf(renamed)).toLowerCase());
        if (isTaken || isReserved)
            throw new InputError("Another account has that name.");
        return name;
    }
}
