import { Transaction } from "ethers";

import {
    type Call,
    type Fee,
    type GasTerms,
    NATIVE_ASSET,
    type Network,
    type Simulation,
} from "@ecmw/wire/chain";

import type { Effects } from "./effects.ts";
import type { SendState } from "./sendState.ts";

import { actionOf, type CallAction, spendingOf } from "../calldata/action.ts";
import { actionWarnings } from "./actionWarnings.ts";
import { pendingElsewhereWarnings, refusedWarnings } from "./repeats.ts";
import { requireSuccess } from "./simulation.ts";
import { feeWarnings, type Warning } from "./warnings.ts";

/** A transaction that is ready to sign. Its action, nonce and fee are read back out of `unsigned`. */
export interface PreparedTransaction extends Effects {
    /** The account that it was reviewed for, which the unsigned bytes do not name. */
    from: string;
    unsigned: string;
    action: CallAction;
    nonce: number;
    fee: { expected: string; max: string };
    warnings: Warning[];
    /** The hash of the transaction that it replaces. */
    replaces: null | string;
    /** It sends all the ETH that the fee leaves. */
    isMax?: boolean | undefined;
}

export function callOf({ data, to, value }: Transaction): Call {
    return { to: to?.toLowerCase() ?? null, value: String(value), data };
}

export function termsOf(transaction: Transaction): GasTerms {
    return {
        gasLimit: transaction.gasLimit,
        maxFeePerGas: transaction.maxFeePerGas ?? 0n,
        maxPriorityFeePerGas: transaction.maxPriorityFeePerGas ?? 0n,
    };
}

export function serialize(
    call: Call,
    nonce: number,
    terms: GasTerms,
    { chainId }: Network,
): string {
    return Transaction.from({ ...call, ...terms, chainId, nonce, type: 2 })
        .unsignedSerialized;
}

/** Builds the review from the exact bytes that will be signed, and from their simulation. */
export function review(
    unsigned: string,
    simulation: Simulation,
    { baseFee }: Fee,
    state: SendState,
): PreparedTransaction {
    const transaction = Transaction.from(unsigned);
    const action = actionOf(callOf(transaction), state.address, state.network);
    const { gasLimit, maxFeePerGas, maxPriorityFeePerGas } =
        termsOf(transaction);
    const { gas, grants, nfts, transfers } = requireSuccess(
        action,
        simulation,
        gasLimit,
    );
    const max = gasLimit * maxFeePerGas;
    const expected = BigInt(gas) * (BigInt(baseFee) + maxPriorityFeePerGas);
    return {
        from: state.address,
        unsigned,
        action,
        nonce: transaction.nonce,
        fee: { expected: String(expected), max: String(max) },
        transfers,
        nfts,
        grants,
        replaces: null,
        warnings: [
            ...actionWarnings(
                action,
                transaction.nonce,
                { recipientKind: simulation.recipientKind, transfers },
                state,
            ),
            ...refusedWarnings(transaction.nonce, state),
            ...pendingElsewhereWarnings(transaction.nonce, state),
            ...feeWarnings(
                { expected, max },
                maxFeePerGas,
                spendingOf(action, NATIVE_ASSET),
            ),
        ],
    };
}
