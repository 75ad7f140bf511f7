import { Transaction } from "ethers";

import {
    type Asset,
    type Balances,
    type Call,
    ETH,
    type Fee,
    type GasTerms,
    NATIVE_ASSET,
    type Network,
    type Simulation,
    totalOf,
    type Transfer,
} from "@ecmw/wire/chain";

import {
    type Entry,
    isLive,
    type OwnEntry,
} from "../activity/transactionRecord.ts";
import { actionOf, type CallAction, spendingOf } from "../calldata/action.ts";
import { formatAmount, formatBriefly } from "../input/amount.ts";
import { WalletError } from "../shared/errors.ts";
import { elsewhereWarnings, repeatWarnings } from "./repeats.ts";
import {
    type FamiliarAddress,
    feeWarnings,
    recipientWarnings,
    type Warning,
} from "./warnings.ts";

/** A transaction that is ready to sign. Its action, nonce and fee are read back out of `unsigned`. */
export interface PreparedTransaction {
    unsigned: string;
    action: CallAction;
    nonce: number;
    fee: { expected: string; max: string };
    /** What moved in and out of the wallet in the simulation, if the node could tell. */
    transfers: null | Transfer[];
    warnings: Warning[];
    /** The hash of the transaction whose place it takes. */
    replaces: null | string;
}

/** The wallet as a draft has to reckon with it. */
export interface Standing {
    address: string;
    network: Network;
    assets: Map<string, Asset>;
    balances: Balances;
    /** Without the transaction being replaced, if there is one. */
    entries: Entry[];
    familiar: FamiliarAddress[];
    now: number;
}

const PLAIN_REASONS: [RegExp, string][] = [
    [
        /INSUFFICIENT_OUTPUT_AMOUNT/,
        "the swap would give less than the minimum. The price has moved, or the token charges a fee; allow more slippage to go on",
    ],
    [/Router: EXPIRED/, "its deadline has passed. Check this phone's clock"],
    [
        /^execution reverted\W*$|^require\(false\)$|^EVM error/i,
        "the contract turns it down without a reason",
    ],
];

export function callOf({ data, to, value }: Transaction): Call {
    return { to: to?.toLowerCase() ?? null, value: String(value), data };
}

function costOf(
    { own }: OwnEntry,
    asset: string,
    { address, network }: Standing,
): bigint {
    return (
        spendingOf(actionOf(own.call, address, network), asset) +
        (asset === NATIVE_ASSET ? BigInt(own.mostFee) : 0n)
    );
}

/** The balance, less what sends that are not in a block yet can still take. Null if it is not known. */
export function availableOf(asset: string, standing: Standing): bigint | null {
    const balance = standing.balances.amounts[asset];
    if (balance === undefined) return null;
    const dearestByNonce = new Map<number, bigint>();
    for (const entry of standing.entries.filter(isLive)) {
        const { nonce } = entry.own;
        const cost = costOf(entry, asset, standing);
        if (
            nonce >= standing.balances.nonce &&
            cost > (dearestByNonce.get(nonce) ?? 0n)
        )
            dearestByNonce.set(nonce, cost);
    }
    const left = [...dearestByNonce.values()].reduce(
        (rest, cost) => rest - cost,
        BigInt(balance),
    );
    return left > 0n ? left : 0n;
}

export function insufficient(detail: string): WalletError {
    return new WalletError(
        "insufficient-funds",
        `Insufficient funds. ${detail}`,
    );
}

export function requireAmounts(action: CallAction, standing: Standing): void {
    for (const asset of standing.assets.values()) {
        const available = availableOf(asset.id, standing);
        if (available === null || spendingOf(action, asset.id) <= available)
            continue;
        const aside =
            String(available) === standing.balances.amounts[asset.id]
                ? ""
                : " after your pending transactions";
        throw insufficient(
            `You have ${formatAmount(available, asset)}${aside}.`,
        );
    }
}

export function requireFee(
    action: CallAction,
    mostFee: bigint,
    standing: Standing,
): void {
    const sent = spendingOf(action, NATIVE_ASSET);
    if (sent + mostFee <= (availableOf(NATIVE_ASSET, standing) ?? 0n)) return;
    const fee = formatBriefly(mostFee, ETH, "up");
    throw insufficient(
        sent > 0n
            ? `Leave up to ${fee} for the network fee.`
            : `The network fee needs ETH: up to ${fee}.`,
    );
}

/** Gives the gas that the call took, or throws with the reason why it would fail. */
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
    const asksToken =
        action.type === "approve" ||
        (action.type === "transfer" && action.asset !== NATIVE_ASSET);
    if (asksToken && /^0x0+$/.test(outcome.returned))
        throw fail("the token's contract turns it down");
    return BigInt(outcome.gas);
}

function transferWarnings(
    action: CallAction & { type: "transfer" },
    transfers: null | Transfer[],
    recipientKind: Simulation["recipientKind"],
    standing: Standing,
): Warning[] {
    const { address, assets, network } = standing;
    // The wallet's own list of tokens outranks what the server says of an address.
    const isToken =
        assets.has(action.to) ||
        action.to === action.asset ||
        action.to === network.swap?.wrappedEth;
    const warnings = recipientWarnings(
        action.to,
        isToken ? "token" : recipientKind,
        standing.familiar,
    );
    if (action.to === network.onRampAddress) {
        warnings.push({
            kind: "on-ramp",
            severe: true,
            message:
                "This is the card service's address. It pays nothing for what arrives without an order, so use Sell.",
        });
    }
    if (action.to === address)
        warnings.push({
            kind: "own-address",
            severe: false,
            message:
                "This is your own address. Only the fee will leave your wallet.",
        });

    const arrives =
        transfers &&
        totalOf(
            transfers.filter(
                ({ asset, to }) => asset === action.asset && to === action.to,
            ),
        );
    const asset = assets.get(action.asset);
    if (
        asset &&
        action.asset !== NATIVE_ASSET &&
        arrives !== null &&
        arrives < BigInt(action.amount)
    ) {
        warnings.push({
            kind: "shortfall",
            severe: false,
            message: `This token keeps a share. The recipient gets ${formatAmount(arrives, asset)}.`,
        });
    }
    return warnings;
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

/** Draws the confirmation from the very bytes that will be signed. */
export function review(
    unsigned: string,
    simulation: Simulation,
    { baseFee }: Fee,
    standing: Standing,
): Omit<PreparedTransaction, "replaces"> {
    const transaction = Transaction.from(unsigned);
    const action = actionOf(
        callOf(transaction),
        standing.address,
        standing.network,
    );
    const maxFeePerGas = transaction.maxFeePerGas ?? 0n;
    const max = transaction.gasLimit * maxFeePerGas;
    const expected =
        requireSuccess(action, simulation) *
        (BigInt(baseFee) + (transaction.maxPriorityFeePerGas ?? 0n));
    requireFee(action, max, standing);
    const transfers = simulation.outcome.succeeds
        ? simulation.outcome.transfers
        : null;
    return {
        unsigned,
        action,
        nonce: transaction.nonce,
        fee: { expected: String(expected), max: String(max) },
        transfers,
        warnings: [
            ...(action.type === "transfer"
                ? [
                      ...transferWarnings(
                          action,
                          transfers,
                          simulation.recipientKind,
                          standing,
                      ),
                      ...repeatWarnings(action, transaction.nonce, standing),
                  ]
                : []),
            ...elsewhereWarnings(transaction.nonce, standing),
            ...feeWarnings(max, maxFeePerGas, spendingOf(action, NATIVE_ASSET)),
        ],
    };
}
