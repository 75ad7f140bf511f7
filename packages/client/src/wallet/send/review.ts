import { Transaction } from "ethers";

import {
    type Call,
    type Fee,
    type GasTerms,
    NATIVE_ASSET,
    type Network,
    type Simulation,
    type Transfer,
} from "@ecmw/wire/chain";

import type { SendState } from "./sendState.ts";

import { actionOf, type CallAction, spendingOf } from "../calldata/action.ts";
import { WalletError } from "../shared/errors.ts";
import { actionWarnings } from "./actionWarnings.ts";
import { requireFee } from "./funds.ts";
import { pendingElsewhereWarnings } from "./repeats.ts";
import { feeWarnings, type Warning } from "./warnings.ts";

/** A transaction that is ready to sign. Its action, nonce and fee are read back out of `unsigned`. */
export interface PreparedTransaction {
    /** The account that it was reviewed for, which the unsigned bytes do not name. */
    from: string;
    unsigned: string;
    action: CallAction;
    nonce: number;
    fee: { expected: string; max: string };
    /** What moved in and out of the wallet in the simulation, if the node could tell. */
    transfers: null | Transfer[];
    warnings: Warning[];
    /** The hash of the transaction that it replaces. */
    replaces: null | string;
}

const PLAIN_REASONS: [RegExp, string][] = [
    [
        /INSUFFICIENT_OUTPUT_AMOUNT|Too little received/,
        "the swap would give less than the minimum. The price has moved, or the token charges a fee; allow more slippage to go on",
    ],
    [
        /Router: EXPIRED|Transaction too old/,
        "its deadline has passed. Check this phone's clock",
    ],
    [
        /^execution reverted\W*$|^require\(false\)$|^EVM error/i,
        "the contract turns it down without a reason",
    ],
];

export function callOf({ data, to, value }: Transaction): Call {
    return { to: to?.toLowerCase() ?? null, value: String(value), data };
}

/** Returns the gas that the call used, or throws with the reason why it would fail. */
export function requireSuccess(
    action: CallAction,
    { outcome }: Simulation,
): bigint {
    const fail = (reason: string): WalletError =>
        new WalletError(
            "would-fail",
            `This transaction would fail: ${reason}.`,
        );
    if (!outcome.succeeds) {
        throw fail(
            PLAIN_REASONS.find(([words]) => words.test(outcome.reason))?.[1] ??
                `the contract says "${outcome.reason}"`,
        );
    }
    const callsToken =
        action.type === "approve" ||
        (action.type === "transfer" && action.asset !== NATIVE_ASSET);
    if (callsToken && /^0x0+$/.test(outcome.returned))
        throw fail("the token's contract turns it down");
    return BigInt(outcome.gas);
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

/** Builds the review from the exact bytes that will be signed. */
export function review(
    unsigned: string,
    simulation: Simulation,
    { baseFee }: Fee,
    state: SendState,
): Omit<PreparedTransaction, "replaces"> {
    const transaction = Transaction.from(unsigned);
    const action = actionOf(callOf(transaction), state.address, state.network);
    const maxFeePerGas = transaction.maxFeePerGas ?? 0n;
    const max = transaction.gasLimit * maxFeePerGas;
    const expected =
        requireSuccess(action, simulation) *
        (BigInt(baseFee) + (transaction.maxPriorityFeePerGas ?? 0n));
    requireFee(action, max, state);
    const transfers = simulation.outcome.succeeds
        ? simulation.outcome.transfers
        : null;
    return {
        from: state.address,
        unsigned,
        action,
        nonce: transaction.nonce,
        fee: { expected: String(expected), max: String(max) },
        transfers,
        warnings: [
            ...actionWarnings(
                action,
                transaction.nonce,
                { recipientKind: simulation.recipientKind, transfers },
                state,
            ),
            ...pendingElsewhereWarnings(transaction.nonce, state),
            ...feeWarnings(max, maxFeePerGas, spendingOf(action, NATIVE_ASSET)),
        ],
    };
}
