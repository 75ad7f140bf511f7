import { ETH, NATIVE_ASSET } from "@ecmw/wire/chain";

import type { SendState } from "./sendState.ts";

import { isInFlight, type OwnRecord } from "../activity/transactionRecord.ts";
import { actionOf, type CallAction, spendingOf } from "../calldata/action.ts";
import { formatAmount, formatBriefly } from "../input/amount.ts";
import { WalletError } from "../shared/errors.ts";

function costOf(
    { own }: OwnRecord,
    asset: string,
    { address, network }: SendState,
): bigint {
    return (
        spendingOf(actionOf(own.call, address, network), asset) +
        (asset === NATIVE_ASSET ? BigInt(own.mostFee) : 0n)
    );
}

/** The balance, less the most that pending transactions can spend. Null if it is not known. */
export function availableOf(asset: string, state: SendState): bigint | null {
    const balance = state.balances.amounts[asset];
    if (balance === undefined) return null;
    const maxCostByNonce = new Map<number, bigint>();
    for (const record of state.records.filter(isInFlight)) {
        const { nonce } = record.own;
        const cost = costOf(record, asset, state);
        if (
            nonce >= state.balances.nonce &&
            cost > (maxCostByNonce.get(nonce) ?? 0n)
        )
            maxCostByNonce.set(nonce, cost);
    }
    const left = [...maxCostByNonce.values()].reduce(
        (rest, cost) => rest - cost,
        BigInt(balance),
    );
    return left > 0n ? left : 0n;
}

export function insufficientFunds(detail: string): WalletError {
    return new WalletError(
        "insufficient-funds",
        `Insufficient funds. ${detail}`,
    );
}

export function requireAmounts(action: CallAction, state: SendState): void {
    for (const asset of state.assets.values()) {
        const available = availableOf(asset.id, state);
        if (available === null || spendingOf(action, asset.id) <= available)
            continue;
        const aside =
            String(available) === state.balances.amounts[asset.id]
                ? ""
                : " after your pending transactions";
        throw insufficientFunds(
            `You have ${formatAmount(available, asset)}${aside}.`,
        );
    }
}

export function requireFee(
    action: CallAction,
    maxFee: bigint,
    state: SendState,
): void {
    const sent = spendingOf(action, NATIVE_ASSET);
    if (sent + maxFee <= (availableOf(NATIVE_ASSET, state) ?? 0n)) return;
    const fee = formatBriefly(maxFee, ETH, "up");
    throw insufficientFunds(
        sent > 0n
            ? `Leave up to ${fee} for the network fee.`
            : `The network fee needs ETH: up to ${fee}.`,
    );
}
