import { keccak256, Transaction } from "ethers";

import { signWithWallet } from "@ecmw/crypto/identity";

import type { Account } from "../../account.ts";
import type { Transaction as Commit } from "../../core/database/index.ts";
import type { Tracker } from "../activity/transactionTracker.ts";
import type { Shelf } from "../shared/chainScopedStore.ts";
import type { WalletContext } from "../shared/context.ts";

import { mutex } from "../../core/tasks/index.ts";
import {
    type Entry,
    isDropped,
    nextNonce,
    type OwnEntry,
} from "../activity/transactionRecord.ts";
import { WalletError } from "../shared/errors.ts";
import {
    callOf,
    type PreparedTransaction,
    requireSuccess,
    type Standing,
} from "./review.ts";
import { simulate, tooLate } from "./transactionBuilder.ts";

export interface Consent {
    passcode: string;
    /** The second confirmation that a grave warning needs. */
    despiteWarnings?: boolean | undefined;
    /** Withdraws the consent, up to the moment when the transaction is stored. */
    signal?: AbortSignal | undefined;
}

export interface SendHooks {
    /** Runs when nothing else can refuse, and gives the sale that this pays for. */
    openOrder?: () => Promise<string>;
    /** Saves more in the same commit as the signed transaction. */
    onStore?: (tx: Commit, entry: OwnEntry) => Promise<void>;
}

/** The one place where a transaction is signed. */
export class Sender {
    readonly #account: Account;
    readonly #context: WalletContext;
    readonly #entries: Shelf<Entry>;
    readonly #readStanding: () => Promise<Standing>;
    readonly #tracker: Tracker;
    readonly #mutex = mutex();

    constructor(
        account: Account,
        context: WalletContext,
        entries: Shelf<Entry>,
        tracker: Tracker,
        readStanding: () => Promise<Standing>,
    ) {
        this.#account = account;
        this.#context = context;
        this.#entries = entries;
        this.#tracker = tracker;
        this.#readStanding = readStanding;
    }

    /**
     * Signs the draft's bytes, stores them, and only then broadcasts. If this throws, nothing was sent.
     * Once it resolves the wallet sees the transaction through, also across a restart.
     */
    async send(
        prepared: PreparedTransaction,
        { despiteWarnings = false, passcode, signal }: Consent,
        hooks: SendHooks = {},
    ): Promise<OwnEntry> {
        const severe = prepared.warnings.find((warning) => warning.severe);
        if (severe && !despiteWarnings)
            throw new WalletError("unacknowledged", severe.message);
        const transaction = Transaction.from(prepared.unsigned);
        transaction.signature = await this.#account.vault.withSeed(
            passcode,
            ({ walletKey }) =>
                signWithWallet(walletKey, transaction.unsignedHash),
        );

        // Two sends take turns, or both could find the same nonce free.
        const entry = await this.#mutex(() =>
            this.#store(prepared, transaction, hooks, signal),
        );
        // It is stored, so nothing may now report a failure. Its own status tells how it goes.
        await this.#tracker.broadcast(entry).catch(() => undefined);
        return entry;
    }

    async #store(
        prepared: PreparedTransaction,
        transaction: Transaction,
        { onStore, openOrder }: SendHooks,
        signal?: AbortSignal,
    ): Promise<OwnEntry> {
        const hash = keccak256(transaction.serialized);
        const known = this.#entries.get(hash);
        if (known?.own && !isDropped(known))
            return { ...known, own: known.own };

        await this.#checkAgain(prepared, transaction);
        if (signal?.aborted)
            throw new WalletError(
                "changed",
                "The request was withdrawn. Nothing was sent.",
            );
        const replaced =
            prepared.replaces === null || prepared.action.type === "cancel"
                ? undefined
                : this.#entries.get(prepared.replaces);
        const own = {
            signed: transaction.serialized,
            call: callOf(transaction),
            nonce: transaction.nonce,
            maxFeePerGas: String(transaction.maxFeePerGas),
            expectedFee: prepared.fee.expected,
            mostFee: prepared.fee.max,
            orderId: (await openOrder?.()) ?? replaced?.own?.orderId ?? null,
            rejection: null,
        };
        const entry: OwnEntry = {
            hash,
            createdAt: this.#context.now(),
            own,
            place: "unknown",
            mined: null,
            lostSince: null,
            final: false,
        };
        await this.#account.db.transact(async (tx) => {
            this.#entries.putIn(tx, hash, entry);
            await onStore?.(tx, entry);
        });
        return entry;
    }

    /** The review may have been open for minutes, while another device or a site sent something. */
    async #checkAgain(
        prepared: PreparedTransaction,
        transaction: Transaction,
    ): Promise<void> {
        const [{ balances }, simulation] = await Promise.all([
            this.#readStanding(),
            simulate(this.#context, callOf(transaction)),
        ]);
        if (prepared.replaces !== null && transaction.nonce < balances.nonce)
            throw tooLate();
        if (
            prepared.replaces === null &&
            transaction.nonce !==
                nextNonce(this.#entries.values(), simulation.nextNonce)
        ) {
            throw new WalletError(
                "changed",
                "This wallet has sent something else since this review. Nothing was sent; check it again.",
            );
        }
        requireSuccess(prepared.action, simulation);
    }
}
