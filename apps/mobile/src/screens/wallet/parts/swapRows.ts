import {
    shareAfterFees,
    type SwapPlan,
    type WalletOverview,
} from "@ecmw/store/wallet";

import type { Detail } from "../../../components";

import { amountRow } from "./reviewRows";

const NOTABLE_IMPACT = 0.01;
const SMALLEST_SHARE = 0.0001;

function percentText(share: number): string {
    const text = (value: number): string =>
        `${(100 * value).toLocaleString(undefined, { maximumFractionDigits: 2 })} %`;
    return share < SMALLEST_SHARE / 2
        ? `< ${text(SMALLEST_SHARE)}`
        : text(share);
}

/** What the swap gives and by which route. It shows at every step, so nothing is approved for an unseen price. */
export function swapRows(
    { minimumOut, prepared, quote, route }: SwapPlan,
    assetOut: string,
    wallet: WalletOverview,
): Detail[] {
    if (!route) return [];
    const { exchange, fees, priceImpact } = route;
    const poolFee = percentText(1 - shareAfterFees(fees));
    return [
        {
            ...amountRow("Quote", assetOut, quote, wallet),
            testID: "swap-quote",
        },
        {
            label: "Price impact",
            value: percentText(priceImpact),
            mono: true,
            color: priceImpact < NOTABLE_IMPACT ? undefined : "pending",
            testID: "price-impact",
        },
        {
            label: "Route",
            value: `Uniswap ${exchange}`,
            note: `${fees.length > 1 ? "Through ETH" : "Direct"} · pool fee ${poolFee}`,
            testID: "swap-route",
        },
        // The swap's own review reads the minimum from its bytes.
        ...(prepared?.action.type === "swap"
            ? []
            : [amountRow("Then at least", assetOut, minimumOut, wallet)]),
    ];
}
