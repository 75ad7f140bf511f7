import type { Asset, Prices } from "@ecmw/wire/chain";

import { parseAmount } from "../input/amount.ts";
import { WalletError } from "../shared/errors.ts";
import { amountFor, fiatUnit, fiatValueOf, formatFiat } from "./fiat.ts";

/** Beyond this, floating point would lose whole units. */
const MAX_UNITS = 1e15;

function refuse(message: string): never {
    throw new WalletError("amount", message);
}

/** Reads a sum of money, with or without its currency's sign, as an amount of the asset at these prices. */
export function parseFiatAmount(
    typed: string,
    asset: Asset,
    currency: string,
    prices: Prices,
): bigint {
    const price = fiatValueOf(
        10n ** BigInt(asset.decimals),
        asset,
        currency,
        prices,
    );
    if (price === null)
        refuse(
            `There is no price for ${asset.symbol} in ${currency} right now. Enter the amount in ${asset.symbol}.`,
        );
    const unit = fiatUnit(currency);
    const [sign = ""] = /\p{Sc}/u.exec(formatFiat(0, currency, "en-US")) ?? [];
    const bare = typed.trim().replace(new RegExp(`^[${sign}]|[${sign}]$`), "");
    const sum = Number(parseAmount(bare, unit)) / 10 ** unit.decimals;
    if (sum / price > MAX_UNITS) refuse("That amount is too large.");
    const amount = amountFor(sum, asset, currency, prices);
    if (!amount) refuse(`That is too little to send in ${asset.symbol}.`);
    return amount;
}
