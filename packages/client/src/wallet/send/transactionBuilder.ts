import { Transaction } from "ethers";

import {
    type Call,
    gasTermsFor,
    NATIVE_ASSET,
    outbid,
    readFee,
    simulateCall,
    type Simulation,
    transferCall,
} from "@ecmw/wire/chain";

import type { GatewayClient } from "../shared/gatewayClient.ts";
import type { SendState } from "./sendState.ts";

import {
    isOwn,
    nextNonce,
    type OwnRecord,
} from "../activity/transactionRecord.ts";
import { actionOf } from "../calldata/action.ts";
import { WalletError } from "../shared/errors.ts";
import { availableOf, insufficientFunds, requireAmounts } from "./funds.ts";
import {
    type PreparedTransaction,
    requireSuccess,
    review,
    serialize,
} from "./review.ts";

/** For a token transfer, the recipient to check is the one in the call data, not the token's contract. */
export function simulate(
    gateway: GatewayClient,
    call: Call,
    { address, network }: Pick<SendState, "address" | "network">,
): Promise<Simulation> {
    const action = actionOf(call, address, network);
    return gateway.call(simulateCall, {
        ...call,
        from: address,
        recipient: "to" in action ? action.to : call.to,
    });
}

/** Builds, simulates and prices transactions. It signs nothing. */
export class TransactionBuilder {
    readonly #gateway: GatewayClient;
    readonly #readState: () => Promise<SendState>;

    constructor(gateway: GatewayClient, readState: () => Promise<SendState>) {
        this.#gateway = gateway;
        this.#readState = readState;
    }

    /** Prepares any call. Throws a `WalletError` if it cannot be paid for or would fail. */
    async call(call: Call): Promise<PreparedTransaction> {
        return this.#prepare(call, await this.#readState());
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
        const whole = transferCall(asset, to, available);
        if (asset !== NATIVE_ASSET) return this.#prepare(whole, state);

        const [fee, simulation] = await Promise.all([
            this.#gateway.call(readFee, {}),
            simulate(this.#gateway, whole, state),
        ]);
        const terms = gasTermsFor(
            requireSuccess(
                actionOf(whole, state.address, state.network),
                simulation,
            ),
            fee,
        );
        const amount = available - terms.gasLimit * terms.maxFeePerGas;
        if (amount <= 0n)
            throw insufficientFunds("The network fee would take it all.");
        const unsigned = serialize(
            transferCall(asset, to, amount),
            nextNonce(state.records, simulation.nextNonce),
            terms,
            state.network,
        );
        return {
            ...review(unsigned, simulation, fee, state),
            replaces: null,
        };
    }

    /** The same call at a higher fee, or an empty one, at the same nonce. Only one of them can be mined. */
    async replacement(
        hash: string,
        mode: "cancel" | "speed-up",
    ): Promise<PreparedTransaction> {
        const state = await this.#readState();
        const original = state.records
            .filter(isOwn)
            .find((record) => record.hash === hash);
        if (!original || original.own.nonce < state.balances.nonce)
            throw alreadyMined();
        const sameNonce = state.records
            .filter(isOwn)
            .filter(({ own }) => own.nonce === original.own.nonce);
        const call =
            mode === "cancel"
                ? transferCall(NATIVE_ASSET, state.address, 0n)
                : original.own.call;
        const records = state.records.filter(
            ({ own }) => own?.nonce !== original.own.nonce,
        );
        const prepared = await this.#prepare(
            call,
            { ...state, records },
            sameNonce,
        );
        // The person already confirmed the recipient with the original.
        return {
            ...prepared,
            warnings: prepared.warnings.filter(
                ({ kind }) => kind === "high-fee",
            ),
            replaces: hash,
        };
    }

    async #prepare(
        call: Call,
        state: SendState,
        sameNonce: OwnRecord[] = [],
    ): Promise<PreparedTransaction> {
        const action = actionOf(call, state.address, state.network);
        requireAmounts(action, state);
        const [fee, simulation] = await Promise.all([
            this.#gateway.call(readFee, {}),
            simulate(this.#gateway, call, state),
        ]);
        const terms = sameNonce.reduce(
            (bid, { own }) => outbid(bid, Transaction.from(own.signed)),
            gasTermsFor(requireSuccess(action, simulation), fee),
        );
        const nonce =
            sameNonce[0]?.own.nonce ??
            nextNonce(state.records, simulation.nextNonce);
        return {
            ...review(
                serialize(call, nonce, terms, state.network),
                simulation,
                fee,
                state,
            ),
            replaces: null,
        };
    }
}

export function alreadyMined(): WalletError {
    return new WalletError(
        "changed",
        "It is too late: this transaction, or one in its place, is already in a block.",
    );
}
