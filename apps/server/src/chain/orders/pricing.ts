import { formatUnits } from "ethers";

import { Refusal } from "@ecmw/wire";
import {
    listedAssets,
    minorDigitsOf,
    type Network,
    orderLimitsOf,
    type OrderTerms,
    type Prices,
} from "@ecmw/wire/chain";

/** The app proposes the terms that it showed. They are accepted if the price has moved no further than this. */
const PRICE_TOLERANCE = 0.005;

interface PriceComparison {
    /** The asset's current price, compared with the one in the terms. */
    price: "fell" | "held" | "rose";
}

/** Null without a price. */
export function comparePrice(
    { amount, asset, fiatCurrency, fiatMinor }: Omit<OrderTerms, "side">,
    { rates, usd }: Prices,
    network: Network,
): PriceComparison | null {
    const listed = listedAssets(network).find(({ id }) => id === asset);
    const [dollars, rate] = [usd[asset], rates[fiatCurrency]];
    if (!listed || dollars === undefined || rate === undefined) return null;
    const perDollar = rate * 10 ** minorDigitsOf(fiatCurrency);
    const worth =
        Number(formatUnits(amount, listed.decimals)) * dollars * perDollar;
    // One minor unit of slack covers rounding.
    if (Math.abs(worth - fiatMinor) <= worth * PRICE_TOLERANCE + 1)
        return { price: "held" };
    return { price: worth < fiatMinor ? "fell" : "rose" };
}

/** Refuses terms that are not at the present price, or are outside the limits. */
export function requireFairTerms(
    terms: OrderTerms,
    prices: Prices,
    network: Network,
): void {
    const { fiatCurrency: currency, fiatMinor } = terms;
    const comparison = comparePrice(terms, prices, network);
    const limits = orderLimitsOf(currency, prices);
    if (!comparison || !limits)
        throw new Refusal(
            409,
            "no_price",
            "There is no price for this asset in this currency right now.",
        );
    if (comparison.price !== "held")
        throw new Refusal(
            409,
            "price_moved",
            "The price has moved. Check the new amount and try again.",
        );
    if (fiatMinor >= limits.min && fiatMinor <= limits.max) return;
    const money = (minor: number): string =>
        (minor / 10 ** minorDigitsOf(currency)).toLocaleString("en", {
            currency,
            style: "currency",
        });
    throw new Refusal(
        400,
        "order_size",
        `An order can be worth ${money(limits.min)} to ${money(limits.max)}.`,
    );
}
