import { formatUnits, parseUnits } from "ethers";

import { type Asset, minorDigitsOf, type Prices } from "@ecmw/wire/chain";

import type { Unit } from "../input/amount.ts";

export const NO_PRICE = "—";

function priceOf(
    asset: Asset,
    currency: string,
    { rates, usd }: Prices,
): null | number {
    const [dollars, rate] = [
        usd[asset.id],
        currency === "USD" ? 1 : rates[currency],
    ];
    return dollars === undefined || rate === undefined ? null : dollars * rate;
}

/** amount / 10^decimals × price in USD × rate. Floating point is fine here: no transfer is made from it. */
export function fiatValueOf(
    amount: bigint | string,
    asset: Asset,
    currency: string,
    prices: Prices,
): null | number {
    const price = priceOf(asset, currency, prices);
    return price === null
        ? null
        : Number(formatUnits(amount, asset.decimals)) * price;
}

/** How much of an asset a sum of money buys, to eight decimal places. */
export function amountFor(
    fiat: number,
    asset: Asset,
    currency: string,
    prices: Prices,
): bigint | null {
    const price = priceOf(asset, currency, prices);
    if (price === null) return null;
    return parseUnits(
        (fiat / price).toFixed(Math.min(8, asset.decimals)),
        asset.decimals,
    );
}

export function fiatUnit(currency: string): Unit {
    return { symbol: currency, decimals: minorDigitsOf(currency) };
}

/** Cached, because creating a format is slow on Hermes and every row of a list needs one. */
const formats = new Map<string, Intl.NumberFormat>();

export function formatFiat(
    value: null | number,
    currency: string,
    locale?: string,
): string {
    if (value === null) return NO_PRICE;
    const key = `${currency} ${locale ?? ""}`;
    const money =
        formats.get(key) ??
        new Intl.NumberFormat(locale, { currency, style: "currency" });
    formats.set(key, money);
    const smallest =
        10 ** -(money.resolvedOptions().maximumFractionDigits ?? 2);
    return value > 0 && value < smallest / 2
        ? `< ${money.format(smallest)}`
        : money.format(value);
}
