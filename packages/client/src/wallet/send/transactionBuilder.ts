import { Transaction } from "ethers";

import {
    BASE_GAS,
    type Call,
    ETH,
    type Fee,
    gasLimitFor,
    type GasTerms,
    gasTermsFor,
    maxGasOf,
    NATIVE_ASSET,
    outbid,
    readFee,
    type Simulation,
    transferCall,
} from "@ecmw/wire/chain";

import type { GatewayClient } from "../shared/gatewayClient.ts";
import type { SendState } from "./sendState.ts";
import type { Warning } from "./warnings.ts";

import {
    isOwn,
    nextNonce,
    type OwnRecord,
} from "../activity/transactionRecord.ts";
import { actionOf, spendingOf } from "../calldata/action.ts";
import { formatAmount } from "../input/amount.ts";
import { WalletError } from "../shared/errors.ts";
import {
    availableOf,
    insufficientFunds,
    requireAmounts,
    requireFee,
} from "./funds.ts";
import { type PreparedTransaction, review, serialize } from "./review.ts";
import { requireSuccess, simulate } from "./simulation.ts";

interface Options {
    /** The gas limit is never lower, unless that would make the transaction invalid. */
    leastGas?: bigint | undefined;
    /** The call's value is only the most that may be sent: the fee comes first. */
    isMax?: boolean | undefined;
    /** The transactions whose nonce it bids for. */
    rivals?: OwnRecord[];
}

function afterFee(call: Call, maxFee: bigint, state: SendState): Call {
    const left = (availableOf(NATIVE_ASSET, state) ?? 0n) - maxFee;
    if (left <= 0n)
        throw insufficientFunds("The network fee would take it all.");
    return left < BigInt(call.value) ? { ...call, value: String(left) } : call;
}

function reductionWarnings(
    original: Call,
    { action }: PreparedTransaction,
): Warning[] {
    const less = BigInt(original.value) - spendingOf(action, NATIVE_ASSET);
    if (action.type !== "transfer" || less === 0n) return [];
    const message = `You sent all your ETH, so the higher fee comes out of the amount. The recipient gets ${formatAmount(less, ETH)} less.`;
    return [{ kind: "reduced", severe: false, message }];
}

/** Builds, simulates and prices transactions. It signs nothing. */
export class TransactionBuilder {
    readonly #gateway: GatewayClient;
    readonly #readState: () => Promise<SendState>;

    constructor(gateway: GatewayClient, readState: () => Promise<SendState>) {
        this.#gateway = gateway;
        this.#readState = readState;
    }

    /** Prepares any call, with at least `leastGas`. Throws a `WalletError` if it cannot be paid for or would fail. */
    async call(call: Call, leastGas?: bigint): Promise<PreparedTransaction> {
        return this.#prepare(call, await this.#readState(), { leastGas });
    }

    transfer(
        asset: string,
        to: string,
        amount: bigint,
    ): Promise<PreparedTransaction> {
        return this.call(transferCall(asset, to, amount));
    }

    /**
     * Transfers all of an asset. For ETH that is the balance less the maximum fee, so the amount
     * and the transaction are made together: preparing that amount again could meet a higher fee.
     */
    async transferAll(asset: string, to: string): Promise<PreparedTransaction> {
        const state = await this.#readState();
        const available = availableOf(asset, state) ?? 0n;
        if (available === 0n)
            throw insufficientFunds("There is nothing to send.");
        return this.#prepare(transferCall(asset, to, available), state, {
            isMax: asset === NATIVE_ASSET,
        });
    }

    /** The same call at a higher fee, or an empty one, at the same nonce. Only one of them can be mined. */
    async replacement(
        hash: string,
        mode: "cancel" | "speed-up",
    ): Promise<PreparedTransaction> {
        const fresh = await this.#readState();
        const signedHere = fresh.records.filter(isOwn);
        const original = signedHere.find((record) => record.hash === hash)?.own;
        if (!original || original.nonce < fresh.balances.nonce)
            throw alreadyMined();
        const rivals = signedHere.filter(
            ({ own }) => own.nonce === original.nonce,
        );
        const state = {
            ...fresh,
            records: fresh.records.filter(
                ({ own }) => own?.nonce !== original.nonce,
            ),
        };
        const prepared = await (mode === "cancel"
            ? this.#prepare(
                  transferCall(NATIVE_ASSET, state.address, 0n),
                  state,
                  { rivals },
              )
            : this.#prepare(original.call, state, {
                  leastGas: Transaction.from(original.signed).gasLimit,
                  // An order is for its exact amount.
                  isMax: original.isMax && original.orderId === null,
                  rivals,
              }));
        // The person already confirmed the recipient with the original.
        return {
            ...prepared,
            warnings: [
                ...prepared.warnings.filter(({ kind }) => kind === "high-fee"),
                ...reductionWarnings(original.call, prepared),
            ],
            replaces: hash,
        };
    }

    /**
     * Runs the call at its real price with all the gas that the wallet can pay for.
     * If that fails, a free run tells a lack of ETH from a call that cannot work.
     */
    async #estimate(
        call: Call,
        prices: GasTerms,
        fee: Fee,
        state: SendState,
    ): Promise<Simulation> {
        const spare =
            (availableOf(NATIVE_ASSET, state) ?? 0n) - BigInt(call.value);
        const affordable = spare / (prices.maxFeePerGas || 1n);
        if (affordable >= BASE_GAS) {
            const gasLimit =
                affordable < maxGasOf(fee) ? affordable : maxGasOf(fee);
            const priced = await simulate(this.#gateway, call, state, {
                ...prices,
                gasLimit,
            });
            if (priced.outcome.succeeds) return priced;
        }
        return simulate(this.#gateway, call, state);
    }

    async #prepare(
        wanted: Call,
        state: SendState,
        { isMax, leastGas, rivals = [] }: Options,
    ): Promise<PreparedTransaction> {
        const action = actionOf(wanted, state.address, state.network);
        requireAmounts(action, state);
        const fee = await this.#gateway.call(readFee, {});
        const prices = rivals.reduce(
            (bid, { own }) => outbid(bid, Transaction.from(own.signed)),
            gasTermsFor(0n, fee),
        );
        const estimate = requireSuccess(
            action,
            await this.#estimate(wanted, prices, fee, state),
            maxGasOf(fee),
        );
        const terms = {
            ...prices,
            gasLimit: gasLimitFor(wanted, estimate, fee, leastGas),
        };
        const maxFee = terms.gasLimit * terms.maxFeePerGas;
        if (!isMax) requireFee(action, maxFee, state);
        const call = isMax ? afterFee(wanted, maxFee, state) : wanted;

        // A contract can read its gas and its price, so the review shows a run with the very ones that are signed.
        const simulation = await simulate(this.#gateway, call, state, terms);
        const nonce =
            rivals[0]?.own.nonce ??
            nextNonce(state.records, simulation.nextNonce);
        const unsigned = serialize(call, nonce, terms, state.network);
        return { ...review(unsigned, simulation, fee, state), isMax };
    }
}

export function alreadyMined(): WalletError {
    return new WalletError(
        "changed",
        "It is too late: this transaction, or one in its place, is already in a block.",
    );
}
