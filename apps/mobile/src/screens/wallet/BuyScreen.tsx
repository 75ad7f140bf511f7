import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import {
    type Card,
    ETH,
    fiatUnit,
    findAsset,
    formatOrderLimits,
    formatOrderPrice,
    parseAmount,
    termsOfPurchase,
} from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import { Button, DetailPanel, Notice } from "../../components";
import { parseField } from "../../lib/parseField";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useCardForm } from "./hooks/useCardForm";
import { useWallet } from "./hooks/useWallet";
import { AmountField } from "./parts/AmountField";
import { AssetPicker } from "./parts/AssetPicker";
import { isChainUnreachable } from "./parts/ConnectivityNotice";
import { OrderFrame } from "./parts/OrderFrame";
import { amountRow } from "./parts/reviewRows";

export function BuyScreen({ navigation }: ScreenProps<"Buy">): ReactNode {
    const account = useAccount();
    const wallet = useWallet();
    const { currency, prices } = wallet;
    const [assetId, setAssetId] = useState(ETH.id);
    const [typed, setTyped] = useState("");
    const asset = findAsset(wallet, assetId) ?? ETH;
    const { error, value: terms } = parseField(typed, (text) =>
        termsOfPurchase(
            parseAmount(text, fiatUnit(currency)),
            asset,
            currency,
            prices,
        ),
    );
    const pay = useAsyncCallback(async (card: Card) => {
        if (terms)
            navigation.replace("Order", {
                id: await account.wallet.orders.buy(terms, card),
            });
    });
    const { card, fields } = useCardForm(wallet.network.isTest, pay.clearError);
    const limits = formatOrderLimits(currency, prices);

    return (
        <OrderFrame
            footer={
                <>
                    <Notice message={pay.error} tone="error" />
                    <Button
                        busy={pay.busy}
                        disabled={!terms || !card || isChainUnreachable(wallet)}
                        label={terms ? `Pay ${formatOrderPrice(terms)}` : "Pay"}
                        onPress={() => card && pay.run(card)}
                    />
                </>
            }
            title="Buy"
            wallet={wallet}
        >
            <AssetPicker
                holdings={wallet.holdings.filter(({ isListed }) => isListed)}
                onSelect={(id) => {
                    setAssetId(id);
                    pay.clearError();
                }}
                selected={asset}
            />
            <AmountField
                error={error}
                hint={limits && `An order can be ${limits}.`}
                onChange={(text) => {
                    setTyped(text);
                    pay.clearError();
                }}
                unit={currency}
                value={typed}
            />
            {terms && (
                <DetailPanel
                    rows={[
                        {
                            ...amountRow(
                                "You get",
                                asset.id,
                                terms.amount,
                                wallet,
                            ),
                            note: undefined,
                        },
                    ]}
                />
            )}
            {fields}
        </OrderFrame>
    );
}
