import {
    type Asset,
    minorDigitsOf,
    orderLimitsOf,
    type OrderTerms,
    type Prices,
} from "@ecmw/wire/chain";

import { amountFor, fiatValueOf, formatFiat } from "../assets/fiat.ts";
import { WalletError } from "../shared/errors.ts";

function noPrice({ symbol }: Asset, currency: string): never {
    throw new WalletError(
        "unavailable",
        `There is no price for ${symbol} in ${currency} right now.`,
    );
}

export function formatOrderPrice({
    fiatCurrency,
    fiatMinor,
}: Pick<OrderTerms, "fiatCurrency" | "fiatMinor">): string {
    return formatFiat(
        fiatMinor / 10 ** minorDigitsOf(fiatCurrency),
        fiatCurrency,
    );
}

/** "€0.80 to €8,000.00". Undefined without an exchange rate. */
export function formatOrderLimits(
    fiatCurrency: string,
    prices: Prices,
): string | undefined {
    const limits = orderLimitsOf(fiatCurrency, prices);
    return limits
        ? [limits.min, limits.max]
              .map((fiatMinor) => formatOrderPrice({ fiatCurrency, fiatMinor }))
              .join(" to ")
        : undefined;
}

function requireWithinLimits(
    fiatMinor: number,
    asset: Asset,
    fiatCurrency: string,
    prices: Prices,
): void {
    const { max, min } =
        orderLimitsOf(fiatCurrency, prices) ?? noPrice(asset, fiatCurrency);
    if (fiatMinor >= min && fiatMinor <= max) return;
    const [size, limit] =
        fiatMinor < min ? ["smallest", min] : ["largest", max];
    throw new WalletError(
        "amount",
        `The ${size} order is ${formatOrderPrice({ fiatCurrency, fiatMinor: limit })}.`,
    );
}

function amountForMinor(
    fiatMinor: number,
    asset: Asset,
    currency: string,
    prices: Prices,
): bigint {
    const fiat = fiatMinor / 10 ** minorDigitsOf(currency);
    return amountFor(fiat, asset, currency, prices) ?? noPrice(asset, currency);
}

function minorValueOf(
    amount: bigint,
    asset: Asset,
    currency: string,
    prices: Prices,
): number {
    const worth =
        fiatValueOf(amount, asset, currency, prices) ??
        noPrice(asset, currency);
    return Math.round(worth * 10 ** minorDigitsOf(currency));
}

export function termsOfPurchase(
    typedMinor: bigint,
    asset: Asset,
    fiatCurrency: string,
    prices: Prices,
): OrderTerms {
    const fiatMinor = Number(typedMinor);
    requireWithinLimits(fiatMinor, asset, fiatCurrency, prices);
    const amount = String(
        amountForMinor(fiatMinor, asset, fiatCurrency, prices),
    );
    if (amount === "0")
        throw new WalletError("amount", `That buys no ${asset.symbol}.`);
    return { side: "buy", asset: asset.id, amount, fiatMinor, fiatCurrency };
}

export function termsOfSale(
    amount: bigint,
    asset: Asset,
    fiatCurrency: string,
    prices: Prices,
): OrderTerms {
    const fiatMinor = minorValueOf(amount, asset, fiatCurrency, prices);
    requireWithinLimits(fiatMinor, asset, fiatCurrency, prices);
    return {
        side: "sell",
        asset: asset.id,
        amount: String(amount),
        fiatMinor,
        fiatCurrency,
    };
}

/** The most of an asset that one order can sell. */
export function largestSaleOf(
    asset: Asset,
    currency: string,
    prices: Prices,
): bigint {
    const { max } = orderLimitsOf(currency, prices) ?? noPrice(asset, currency);
    const amount = amountForMinor(max, asset, currency, prices);
    const worth = minorValueOf(amount, asset, currency, prices);
    // The amount is rounded to the nearest unit, which can pass the limit.
    return worth > max ? (amount * BigInt(max)) / BigInt(worth) : amount;
}
