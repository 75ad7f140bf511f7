import { keccak256, Transaction } from "ethers";

import { signWithWallet } from "@ecmw/crypto/identity";

import type { Account } from "../../account.ts";
import type { Transaction as Commit } from "../../core/database/index.ts";
import type { WalletContext } from "../context.ts";
import type { Tracker } from "../ledger/tracker.ts";
import type { Shelf } from "../shelf.ts";

import { mutex } from "../../core/tasks/index.ts";
import { WalletError } from "../errors.ts";
import {
    type Entry,
    isDropped,
    nextNonce,
    type OwnEntry,
} from "../ledger/entry.ts";
import { callOf, type Draft, requireSuccess, type Standing } from "./draft.ts";
import { simulate, tooLate } from "./drafter.ts";

export interface Consent {
    passcode: string;
    /** The second confirmation that a grave warning needs. */
    despiteWarnings?: boolean | undefined;
    /** Withdraws the consent, up to the moment when the transaction is stored. */
    signal?: AbortSignal | undefined;
}

interface Hooks {
    /** Runs when nothing else can refuse, and gives the sale that this pays for. */
    openOrder?: () => Promise<string>;
    /** Saves more in the same commit as the signed transaction. */
    alongside?: (tx: Commit, entry: OwnEntry) => Promise<void>;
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
        draft: Draft,
        { despiteWarnings = false, passcode, signal }: Consent,
        hooks: Hooks = {},
    ): Promise<OwnEntry> {
        const grave = draft.warnings.find((warning) => warning.grave);
        if (grave && !despiteWarnings)
            throw new WalletError("unacknowledged", grave.message);
        const transaction = Transaction.from(draft.unsigned);
        transaction.signature = await this.#account.vault.withSeed(
            passcode,
            ({ walletKey }) =>
                signWithWallet(walletKey, transaction.unsignedHash),
        );

        // Two sends take turns, or both could find the same nonce free.
        const entry = await this.#mutex(() =>
            this.#store(draft, transaction, hooks, signal),
        );
        // It is stored, so nothing may now report a failure. Its own status tells how it goes.
        await this.#tracker.broadcast(entry).catch(() => undefined);
        return entry;
    }

    async #store(
        draft: Draft,
        transaction: Transaction,
        { alongside, openOrder }: Hooks,
        signal?: AbortSignal,
    ): Promise<OwnEntry> {
        const hash = keccak256(transaction.serialized);
        const known = this.#entries.get(hash);
        if (known?.own && !isDropped(known))
            return { ...known, own: known.own };

        await this.#checkAgain(draft, transaction);
        if (signal?.aborted)
            throw new WalletError(
                "changed",
                "The request was withdrawn. Nothing was sent.",
            );
        const replaced =
            draft.replaces === null || draft.action.type === "cancel"
                ? undefined
                : this.#entries.get(draft.replaces);
        const own = {
            signed: transaction.serialized,
            call: callOf(transaction),
            nonce: transaction.nonce,
            maxFeePerGas: String(transaction.maxFeePerGas),
            expectedFee: draft.fee.expected,
            mostFee: draft.fee.most,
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
            await alongside?.(tx, entry);
        });
        return entry;
    }

    /** The review may have been open for minutes, while another device or a site sent something. */
    async #checkAgain(draft: Draft, transaction: Transaction): Promise<void> {
        const [{ balances }, simulation] = await Promise.all([
            this.#readStanding(),
            simulate(this.#context, callOf(transaction)),
        ]);
        if (draft.replaces !== null && transaction.nonce < balances.nonce)
            throw tooLate();
        if (
            draft.replaces === null &&
            transaction.nonce !==
                nextNonce(this.#entries.values(), simulation.nextNonce)
        ) {
            throw new WalletError(
                "changed",
                "This wallet has sent something else since this review. Nothing was sent; check it again.",
            );
        }
        requireSuccess(draft.action, simulation);
    }
}
