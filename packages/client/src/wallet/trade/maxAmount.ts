import { NATIVE_ASSET } from "@ecmw/wire/chain";

import type { PreparedTransaction } from "../send/review.ts";
import type { SendState } from "../send/sendState.ts";

import { availableOf, insufficientFunds } from "../send/funds.ts";

/** Six decimal places, so that the amount fits its field. */
const ETH_STEP = 10n ** 12n;

/**
 * The most that a trade can spend. ETH leaves one and a half times the most that the fee can be,
 * so that the amount still fits when the fee rises before it is signed, and can be sped up.
 */
export async function maxAmountOf(
    asset: string,
    state: SendState,
    prepare: (amount: bigint) => Promise<null | PreparedTransaction>,
): Promise<bigint> {
    const available = availableOf(asset, state) ?? 0n;
    if (available === 0n)
        throw insufficientFunds(
            `You have no ${state.assets.get(asset)?.symbol ?? "such token"} to spend.`,
        );
    if (asset !== NATIVE_ASSET) return available;
    // A trial with half leaves room for the fee that it finds out.
    const trial = await prepare((available + 1n) / 2n);
    const amount = available - (BigInt(trial?.fee.max ?? 0) * 3n) / 2n;
    return amount > ETH_STEP ? amount - (amount % ETH_STEP) : amount;
}
