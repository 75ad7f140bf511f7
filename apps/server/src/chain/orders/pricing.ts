import { formatUnits } from "ethers";

import {
    listedAssets,
    minorDigitsOf,
    type Network,
    type OrderTerms,
    type Prices,
} from "@ecmw/wire/chain";

/** The app proposes the terms that it showed. They stand if the price has moved no further than this. */
const PRICE_TOLERANCE = 0.005;

interface Appraisal {
    /** How the asset's price stands to the one in the terms. */
    price: "fell" | "held" | "rose";
    /** Minor units of the order's currency. */
    perDollar: number;
}

/** Null without a price. */
export function appraise(
    { amount, asset, fiatCurrency, fiatMinor }: Omit<OrderTerms, "side">,
    { rates, usd }: Prices,
    network: Network,
): Appraisal | null {
    const listed = listedAssets(network).find(({ id }) => id === asset);
    const [dollars, rate] = [usd[asset], rates[fiatCurrency]];
    if (!listed || dollars === undefined || rate === undefined) return null;
    const perDollar = rate * 10 ** minorDigitsOf(fiatCurrency);
    const worth =
        Number(formatUnits(amount, listed.decimals)) * dollars * perDollar;
    // One minor unit of slack covers rounding.
    if (Math.abs(worth - fiatMinor) <= worth * PRICE_TOLERANCE + 1)
        return { price: "held", perDollar };
    return { price: worth < fiatMinor ? "fell" : "rose", perDollar };
}
