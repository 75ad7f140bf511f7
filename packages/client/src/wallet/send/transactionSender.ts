import { keccak256, Transaction } from "ethers";

import { mutex } from "@ecmw/wire";
import {
    lookUpTransactions,
    type Network,
    type Rejection,
} from "@ecmw/wire/chain";

import type {
    Database,
    Transaction as DatabaseTransaction,
} from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { WalletSigner } from "../../core/walletSigner.ts";
import type { TransactionTracker } from "../activity/transactionTracker.ts";
import type { ChainScopedStore } from "../shared/chainScopedStore.ts";
import type { GatewayClient } from "../shared/gatewayClient.ts";
import type { SendState } from "./sendState.ts";

import {
    isDropped,
    nextNonce,
    type OwnRecord,
    type TransactionRecord,
} from "../activity/transactionRecord.ts";
import { WalletError } from "../shared/errors.ts";
import { worseningOf } from "./effects.ts";
import { callOf, type PreparedTransaction, termsOf } from "./review.ts";
import { requireSuccess, simulate } from "./simulation.ts";
import { alreadyMined } from "./transactionBuilder.ts";
import { requireAcknowledged } from "./warnings.ts";

export interface Consent {
    passcode: string;
    /** The second confirmation that a severe warning needs. */
    despiteWarnings?: boolean | undefined;
    /** Withdraws the consent, up to the moment when the transaction is stored. */
    signal?: AbortSignal | undefined;
}

export interface SendHooks {
    /** Runs after every check has passed. Returns the id of the sale that the transaction pays for. */
    createSale?: () => Promise<string>;
    /** Runs in the commit that stores the signed transaction. If it throws, nothing is sent. */
    onStore?: (
        tx: DatabaseTransaction,
        record: OwnRecord,
    ) => Promise<void> | void;
}

const REFUSALS: Record<Rejection, string> = {
    "fee-too-low": ", because its fee is too low",
    "insufficient-funds": ", because the wallet could not cover it",
    "nonce-used": ", because another transaction of this wallet came first",
    "one-at-a-time":
        ", because this account can have only one transaction waiting",
    "order-closed": ", because its order has closed",
    other: "",
};

/** After a failed Cancel or Speed up, "nothing was sent" would read as if the payment were off. */
function outcomeOf({ replaces }: PreparedTransaction): string {
    return replaces === null
        ? "Nothing was sent."
        : "The first one can still go through.";
}

interface Deps {
    address: string;
    clock: Clock;
    db: Database;
    gateway: GatewayClient;
    network: Network;
    readState: () => Promise<SendState>;
    records: ChainScopedStore<TransactionRecord>;
    signer: WalletSigner;
    tracker: TransactionTracker;
}

/** The one place where a transaction is signed. */
export class TransactionSender {
    readonly #deps: Deps;
    readonly #mutex = mutex();

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /**
     * Signs the prepared bytes, stores them, and only then broadcasts. If this throws, nothing was sent.
     * If the node refuses it, it throws too, and the history keeps it as dropped.
     * Once it resolves the wallet tracks the transaction to its end, also across a restart.
     */
    async send(
        prepared: PreparedTransaction,
        { despiteWarnings, passcode, signal }: Consent,
        hooks: SendHooks = {},
    ): Promise<OwnRecord> {
        if (prepared.from !== this.#deps.address)
            throw new WalletError(
                "changed",
                "This was reviewed for another account. Nothing was sent.",
            );
        requireAcknowledged(prepared.warnings, despiteWarnings);
        const transaction = Transaction.from(prepared.unsigned);
        transaction.signature = await this.#deps.signer.signDigest(
            transaction.unsignedHash,
            passcode,
        );

        // One send at a time, or two could find the same nonce free.
        const record = await this.#mutex(() =>
            this.#store(prepared, transaction, hooks, signal),
        );
        // It is stored and will be rebroadcast, so reporting a failure now could make the person pay twice.
        await this.#deps.tracker.broadcast(record).catch(() => undefined);
        const rejection = await this.#rejectionOf(record.hash);
        if (rejection === null) return record;
        if (prepared.replaces !== null && rejection === "nonce-used")
            throw alreadyMined();
        throw new WalletError(
            "refused",
            `The network turned this transaction down${REFUSALS[rejection]}. ${outcomeOf(prepared)}`,
        );
    }

    /** A node may also object to a transaction that it has just taken from an earlier try, so it is asked for it. */
    async #rejectionOf(hash: string): Promise<null | Rejection> {
        const { address, gateway, records } = this.#deps;
        const rejection = records.get(hash)?.own?.rejection ?? null;
        if (rejection === null) return null;
        const [lookup] = await gateway
            .call(lookUpTransactions, { address, hashes: [hash] })
            .catch(() => []);
        // A used nonce may be its own, and a second payment would then take the next one.
        if (lookup === undefined)
            return rejection === "nonce-used" ? null : rejection;
        const verdict = lookup === "unknown" ? rejection : null;
        // If the nonce went to another, this one must neither read as pending nor be broadcast again.
        const stored = verdict === "nonce-used" ? "other" : verdict;
        await records.update(hash, (record) => ({
            ...record,
            own: record.own && { ...record.own, rejection: stored },
        }));
        return verdict;
    }

    async #store(
        prepared: PreparedTransaction,
        transaction: Transaction,
        { onStore, createSale }: SendHooks,
        signal?: AbortSignal,
    ): Promise<OwnRecord> {
        const hash = keccak256(transaction.serialized);
        const known = this.#deps.records.get(hash);
        if (known?.own && !isDropped(known))
            return { ...known, own: known.own };

        await this.#recheck(prepared, transaction);
        if (signal?.aborted)
            throw new WalletError(
                "changed",
                "The request was withdrawn. Nothing was sent.",
            );
        const replaced =
            prepared.replaces === null || prepared.action.type === "cancel"
                ? undefined
                : this.#deps.records.get(prepared.replaces);
        const own = {
            signed: transaction.serialized,
            call: callOf(transaction),
            nonce: transaction.nonce,
            maxFeePerGas: String(transaction.maxFeePerGas),
            expectedFee: prepared.fee.expected,
            mostFee: prepared.fee.max,
            orderId: (await createSale?.()) ?? replaced?.own?.orderId ?? null,
            rejection: null,
            ...(prepared.isMax && { isMax: true }),
        };
        const record: OwnRecord = {
            hash,
            createdAt: this.#deps.clock.now(),
            own,
            place: "unknown",
            mined: null,
            lostSince: null,
            final: false,
        };
        await this.#deps.db.transact(async (tx) => {
            this.#deps.records.putIn(tx, hash, record);
            await onStore?.(tx, record);
        });
        return record;
    }

    /** The review may have been open for minutes, while prices moved or another device sent something. */
    async #recheck(
        prepared: PreparedTransaction,
        transaction: Transaction,
    ): Promise<void> {
        const [state, simulation] = await Promise.all([
            this.#deps.readState(),
            simulate(
                this.#deps.gateway,
                callOf(transaction),
                this.#deps,
                termsOf(transaction),
            ),
        ]);
        if (
            prepared.replaces !== null &&
            transaction.nonce < state.balances.nonce
        )
            throw alreadyMined();
        if (
            prepared.replaces === null &&
            transaction.nonce !==
                nextNonce(this.#deps.records.values(), simulation.nextNonce)
        ) {
            throw new WalletError(
                "changed",
                "This wallet has sent something else since this review. Nothing was sent; check it again.",
            );
        }
        const latest = requireSuccess(
            prepared.action,
            simulation,
            transaction.gasLimit,
        );
        const worsening = worseningOf(prepared, latest, state);
        if (worsening !== undefined)
            throw new WalletError(
                "changed",
                `The outcome has changed: ${worsening}. ${outcomeOf(prepared)}`,
            );
    }
}
