import { proveAddress } from "@ecmw/crypto/identity";
import { type Network, readBalances } from "@ecmw/wire/chain";

import type { Database } from "../../core/database/index.ts";
import type { Platform } from "../../core/platform.ts";
import type { Job, Tasks } from "../../core/tasks/index.ts";
import type { GatewayClient } from "../shared/gatewayClient.ts";

import { pacer } from "../../core/tasks/index.ts";
import { WalletError } from "../shared/errors.ts";
import {
    candidateAccounts,
    MAX_WALLET_ACCOUNTS,
    type WalletAccount,
    walletAccounts,
} from "./records.ts";

/** BIP-44: a search ends after this many unused addresses in a row. */
const GAP_LIMIT = 20;

/** The accounts from one index on, as far as there may be any. */
export async function deriveAccounts(
    { clock, primitives }: Pick<Platform, "clock" | "primitives">,
    walletRoot: Uint8Array,
    chatKey: Uint8Array,
    from: number,
    count = GAP_LIMIT,
): Promise<WalletAccount[]> {
    const yieldToUi = pacer(clock);
    const accounts: WalletAccount[] = [];
    for (
        let index = from;
        index < Math.min(from + count, MAX_WALLET_ACCOUNTS);
        index++
    ) {
        const { address, proof } = proveAddress(
            primitives,
            walletRoot,
            index,
            chatKey,
        );
        accounts.push({
            index,
            address: address.toLowerCase(),
            proof,
            name: "",
        });
        await yieldToUi();
    }
    return accounts;
}

/** Whether an address has sent a transaction, or holds ETH or one of these tokens. */
async function isUsed(
    gateway: GatewayClient,
    chainId: number,
    address: string,
    tokens: string[],
): Promise<boolean> {
    const balances = await gateway.call(readBalances, { address, tokens });
    if (balances.chainId !== chainId)
        throw new WalletError(
            "unavailable",
            "The server is on another network than this wallet.",
        );
    return (
        balances.nonce > 0 ||
        Object.values(balances.amounts).some((amount) => amount !== "0")
    );
}

interface Deps extends Pick<Platform, "clock" | "primitives"> {
    chatKey: Uint8Array;
    db: Database;
    gateway: GatewayClient;
    /** Whether a wallet screen is in front. */
    isWatched: () => boolean;
    network: Network;
    onFound: (account: WalletAccount) => Promise<unknown>;
    tasks: Tasks;
    /** The contracts of the tokens that count as funds. */
    tokens: () => string[];
}

/** Finds the phrase's accounts that have been used, and adds them. */
export class AccountDiscovery {
    /** Looks up the candidates that a restore derived. */
    readonly wake: Job["wake"];
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.wake = deps.tasks.job(() =>
            this.#checkCandidates().catch((error: unknown) => {
                // The wallet's view shows a server on the wrong network, and the next watch looks again.
                if (!(error instanceof WalletError)) throw error;
            }),
        ).wake;
    }

    /** Looks up the phrase's accounts until twenty in a row are unused. Returns how many it added. */
    async search(walletRoot: Uint8Array): Promise<number> {
        const { chatKey, db } = this.#deps;
        const indexes = (): number[] =>
            db.all(walletAccounts).map(({ index }) => index);
        const end = (): number =>
            Math.min(
                Math.max(0, ...indexes()) + GAP_LIMIT + 1,
                MAX_WALLET_ACCOUNTS,
            );
        let added = 0;
        for (let index = 1; index < end(); index++)
            for (const account of await deriveAccounts(
                this.#deps,
                walletRoot,
                chatKey,
                index,
                1,
            ))
                if (await this.#addIfUsed(account)) added += 1;
        return added;
    }

    async #addIfUsed(account: WalletAccount): Promise<boolean> {
        const { db, gateway, network, onFound, tokens } = this.#deps;
        const key = String(account.index);
        if (
            db.peek(walletAccounts, key) ||
            !(await isUsed(gateway, network.chainId, account.address, tokens()))
        )
            return false;
        await db.transact((tx) => {
            if (!tx.peek(walletAccounts, key)) tx.put(walletAccounts, account);
        });
        await onFound(account);
        return true;
    }

    /** Only while a wallet screen is in front, as with every other call that names an address. */
    async #checkCandidates(): Promise<void> {
        const { db, isWatched } = this.#deps;
        const candidates = db
            .all(candidateAccounts)
            .sort((a, b) => a.index - b.index);
        for (const candidate of candidates) {
            if (!isWatched()) return;
            await this.#addIfUsed(candidate);
            await db.transact((tx) =>
                tx.delete(candidateAccounts, String(candidate.index)),
            );
        }
    }
}
