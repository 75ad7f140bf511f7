import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import {
    type Consent,
    ETH,
    findAsset,
    formatOrderLimits,
    formatOrderPrice,
    parseAmount,
    type PreparedTransaction,
    termsOfSale,
} from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import { LoadingState } from "../../components";
import { parseField } from "../../lib/parseField";
import { useAmountWithMax } from "./hooks/useAmountWithMax";
import { useCardForm } from "./hooks/useCardForm";
import { usePolledQuery } from "./hooks/usePolledQuery";
import { useWallet } from "./hooks/useWallet";
import { AmountField } from "./parts/AmountField";
import { AssetPicker } from "./parts/AssetPicker";
import { ConfirmTransaction } from "./parts/ConfirmTransaction";
import { OrderFrame } from "./parts/OrderFrame";
import { TransactionReview } from "./parts/TransactionReview";

export function SellScreen({ navigation }: ScreenProps<"Sell">): ReactNode {
    const account = useAccount();
    const wallet = useWallet();
    const { currency, prices } = wallet;
    const [assetId, setAssetId] = useState(ETH.id);
    const { card, fields } = useCardForm(wallet.network.isTest);
    const asset = findAsset(wallet, assetId) ?? ETH;
    const { isFindingMax, maxError, onChange, onMax, typed } = useAmountWithMax(
        asset,
        [currency],
        () => account.wallet.orders.maxSale(asset, currency, prices),
    );
    const limits = formatOrderLimits(currency, prices);
    const { error, value: terms } = parseField(typed, (text) =>
        termsOfSale(parseAmount(text, asset), asset, currency, prices),
    );
    const hints = [
        terms && `Your card gets ${formatOrderPrice(terms)}.`,
        limits && `An order can be worth ${limits}.`,
    ];
    const prepared = usePolledQuery(
        terms && [terms.asset, terms.amount],
        () => terms && account.wallet.orders.prepareSale(terms),
    );

    async function sign(
        reviewed: PreparedTransaction,
        consent: Consent,
    ): Promise<void> {
        if (terms && card)
            navigation.replace("Order", {
                id: await account.wallet.orders.sell(
                    terms,
                    card,
                    reviewed,
                    consent,
                ),
            });
    }

    return (
        <OrderFrame
            footer={
                <ConfirmTransaction
                    onSign={sign}
                    prepared={card && prepared.value}
                    wallet={wallet}
                />
            }
            title="Sell"
            wallet={wallet}
        >
            <AssetPicker
                holdings={wallet.holdings.filter(({ isListed }) => isListed)}
                onSelect={setAssetId}
                selected={asset}
            />
            <AmountField
                error={maxError ?? error ?? prepared.error}
                hint={hints.filter(Boolean).join("\n")}
                onChange={onChange}
                onMax={onMax}
                unit={asset.symbol}
                value={typed}
            />
            {isFindingMax && <LoadingState label="Working out the fee" />}
            {fields}
            {terms && prepared.value && (
                <TransactionReview
                    leadingRows={[
                        {
                            label: "Paid to your card",
                            value: formatOrderPrice(terms),
                            mono: true,
                        },
                    ]}
                    prepared={prepared.value}
                    wallet={wallet}
                />
            )}
        </OrderFrame>
    );
}
