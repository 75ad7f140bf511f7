import type { Quote } from "@ecmw/wire/chain";

import { APPROVAL_GAS } from "./approval.ts";

export const BASIS_POINTS = 10_000n;

/** A quote, with what its router may already take. */
export interface Offer extends Quote {
    router: string;
    allowance: bigint;
}

interface Costs {
    amount: bigint;
    gasPrice: bigint;
    /** In hundredths of a percent. */
    slippage: bigint;
    /** What the amount is worth in ETH. Without it, gas cannot be weighed against the output. */
    wei: bigint | null;
}

/**
 * The offer that gives the most after its network fees, an approval's included.
 * A router that was approved for exactly this amount keeps the swap, until that would cost more than the slippage.
 */
export function chooseOffer(
    offers: Offer[],
    { amount, gasPrice, slippage, wei }: Costs,
): Offer | undefined {
    const most = offers.reduce(
        (largest, { amountOut }) =>
            BigInt(amountOut) > largest ? BigInt(amountOut) : largest,
        0n,
    );
    const netOf = ({ allowance, amountOut, gas }: Offer): bigint => {
        const fee =
            (BigInt(gas) + (allowance < amount ? APPROVAL_GAS : 0n)) * gasPrice;
        return BigInt(amountOut) - (wei ? (fee * most) / wei : 0n);
    };
    const ranked = [...offers].sort(
        (a, b) => Number(netOf(b) - netOf(a)) || a.gas - b.gas,
    );
    const [best] = ranked;
    const approved = ranked.find(({ allowance }) => allowance === amount);
    return best &&
        approved &&
        netOf(best) - netOf(approved) <= (most * slippage) / BASIS_POINTS
        ? approved
        : best;
}
