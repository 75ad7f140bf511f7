import { formatUnits } from "ethers";

import {
    listedAssets,
    minorDigitsOf,
    type Network,
    type OrderTerms,
    type Prices,
} from "@ecmw/wire/chain";

/** The app proposes the terms that it showed. They are accepted if the price has moved no further than this. */
const PRICE_TOLERANCE = 0.005;

interface PriceComparison {
    /** The asset's current price, compared with the one in the terms. */
    price: "fell" | "held" | "rose";
    /** Minor units of the order's currency for one US dollar. */
    perDollar: number;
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
        return { price: "held", perDollar };
    return { price: worth < fiatMinor ? "fell" : "rose", perDollar };
}
