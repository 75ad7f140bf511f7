import { type ReactNode, useState } from "react";

import { useAppDispatch } from "@ecmw/store";
import {
    type Consent,
    type Draft,
    draftSale,
    ETH,
    findAsset,
    formatOrderPrice,
    parseAmount,
    sellAsset,
    termsOfSale,
} from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import { useCardForm } from "./hooks/useCardForm";
import { useLiveAnswer } from "./hooks/useLiveAnswer";
import { useWallet } from "./hooks/useWallet";
import { AmountField } from "./parts/AmountField";
import { AssetPicker } from "./parts/AssetPicker";
import { ConfirmDraft } from "./parts/ConfirmDraft";
import { DraftReview } from "./parts/DraftReview";
import { OrderFrame } from "./parts/OrderFrame";
import { readField } from "./readField";

export function SellScreen({ navigation }: ScreenProps<"Sell">): ReactNode {
    const dispatch = useAppDispatch();
    const wallet = useWallet();
    const [assetId, setAssetId] = useState(ETH.id);
    const [typed, setTyped] = useState("");
    const { card, fields } = useCardForm(wallet.network.isTest);
    const asset = findAsset(wallet, assetId) ?? ETH;
    const { error, value: terms } = readField(typed, (text) =>
        termsOfSale(
            parseAmount(text, asset),
            asset,
            wallet.currency,
            wallet.prices,
        ),
    );
    const draft = useLiveAnswer(
        terms && [terms.asset, terms.amount],
        () => terms && dispatch(draftSale(terms)),
    );

    async function sign(shown: Draft, consent: Consent): Promise<void> {
        if (terms && card)
            navigation.replace("Order", {
                id: await dispatch(sellAsset(terms, card, shown, consent)),
            });
    }

    return (
        <OrderFrame
            footer={
                <ConfirmDraft
                    draft={card && draft.value}
                    onSign={sign}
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
                error={error ?? draft.error}
                hint={terms && `Your card gets ${formatOrderPrice(terms)}.`}
                onChange={setTyped}
                unit={asset.symbol}
                value={typed}
            />
            {fields}
            {terms && draft.value && (
                <DraftReview
                    draft={draft.value}
                    leadingRows={[
                        {
                            label: "Paid to your card",
                            value: formatOrderPrice(terms),
                            mono: true,
                        },
                    ]}
                    wallet={wallet}
                />
            )}
        </OrderFrame>
    );
}
