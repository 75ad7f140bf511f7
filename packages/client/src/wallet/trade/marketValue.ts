import {
    type Asset,
    NATIVE_ASSET,
    type Prices,
    type Quote,
    shareAfterFees,
} from "@ecmw/wire/chain";

import type { SwapAction } from "../calldata/swap.ts";
import type { Warning } from "../send/warnings.ts";

import { fiatValueOf } from "../assets/fiat.ts";

/** A swap that may lose more than this share of its value needs a second confirmation. */
const MAX_VALUE_LOSS = 0.05;

interface Market {
    assets: Map<string, Asset>;
    prices: Prices;
}

function dollarsOf(
    id: string,
    units: string,
    { assets, prices }: Market,
): null | number {
    const asset = assets.get(id);
    return asset ? fiatValueOf(units, asset, "USD", prices) : null;
}

/** What a swap is worth in ETH, if either of its assets has a price. */
export function weiByFeeds(
    {
        amount,
        asset,
        assetOut,
    }: Pick<SwapAction, "amount" | "asset" | "assetOut">,
    quotes: Quote[],
    market: Market,
): bigint | null {
    const dollars =
        dollarsOf(asset, amount, market) ??
        dollarsOf(assetOut, quotes[0]?.amountOut ?? "0", market);
    const perWei = dollarsOf(NATIVE_ASSET, "1", market);
    return dollars && perWei ? BigInt(Math.round(dollars / perWei)) : null;
}

/** Holds the minimum against the pools' present prices and, where both assets have one, against the price feeds. */
export function rateWarnings(
    { amount, asset, assetOut, minimumOut }: SwapAction,
    { amountOut, fees, priceImpact }: Quote,
    market: Market,
): Warning[] {
    const [given, got] = [
        dollarsOf(asset, amount, market),
        dollarsOf(assetOut, minimumOut, market),
    ];
    const kept = Math.min(
        ((1 - priceImpact) * shareAfterFees(fees) * Number(minimumOut)) /
            Number(amountOut),
        given === null || got === null ? 1 : got / given,
    );
    if (1 - kept <= MAX_VALUE_LOSS) return [];
    return [
        {
            kind: "poor-rate",
            severe: true,
            message: `At market prices, you may get ${Math.round(100 * (1 - kept))} % less than you pay.`,
        },
    ];
}
