import { useState } from "react";

import {
    type Asset,
    fiatValueOf,
    formatAmount,
    parseAmount,
    parseFiatAmount,
    type WalletOverview,
    writeAmount,
} from "@ecmw/store/wallet";

import { parseField } from "../../../lib/parseField";
import { worthNote } from "../wording";

interface TypedAmount {
    /** In the asset's smallest unit. */
    amount: bigint | undefined;
    clear: () => void;
    /** For an `AmountField`. */
    field: {
        value: string;
        unit: string;
        error: string | undefined;
        hint: string | undefined;
        onChange: (text: string) => void;
        otherUnit: { symbol: string; onSelect: () => void };
    };
}

/** An amount that is typed in the asset or in the display currency. */
export function useTypedAmount(
    asset: Asset,
    wallet: WalletOverview,
): TypedAmount {
    const { currency, prices } = wallet;
    const [text, setText] = useState("");
    const [isFiat, setIsFiat] = useState(false);

    // A sum of money keeps the price at which it was typed, so the amount never changes by itself.
    const key = [text, isFiat, asset.id, currency].join();
    const hasPrice = (among: typeof prices): boolean =>
        fiatValueOf(1n, asset, currency, among) !== null;
    const [held, setHeld] = useState({ key, prices });
    if (held.key !== key || (hasPrice(prices) && !hasPrice(held.prices)))
        setHeld({ key, prices });

    const { error, value: amount } = parseField(text, (typed) =>
        isFiat
            ? parseFiatAmount(typed, asset, currency, held.prices)
            : parseAmount(typed, asset),
    );

    function switchUnit(): void {
        // Never the same figure, since 100 dollars must not turn into 100 ETH.
        if (isFiat) setText(amount ? writeAmount(amount, asset.decimals) : "");
        setIsFiat(!isFiat);
    }

    function hintOf(understood: bigint): string | undefined {
        return isFiat
            ? `That is ${formatAmount(understood, asset)}`
            : worthNote({ asset, amount: String(understood) }, wallet);
    }

    return {
        amount,
        clear() {
            setText("");
            setIsFiat(false);
        },
        field: {
            value: text,
            unit: isFiat ? currency : asset.symbol,
            error,
            hint: amount ? hintOf(amount) : undefined,
            onChange: setText,
            otherUnit: {
                symbol: isFiat ? asset.symbol : currency,
                onSelect: switchUnit,
            },
        },
    };
}
