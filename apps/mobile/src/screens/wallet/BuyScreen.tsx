import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import {
    ETH,
    fiatUnit,
    findAsset,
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
    const { card, fields } = useCardForm(wallet.network.isTest);
    const asset = findAsset(wallet, assetId) ?? ETH;
    const { error, value: terms } = parseField(typed, (text) =>
        termsOfPurchase(
            parseAmount(text, fiatUnit(currency)),
            asset,
            currency,
            prices,
        ),
    );
    const pay = useAsyncCallback(async () => {
        if (terms && card)
            navigation.replace("Order", {
                id: await account.wallet.orders.buy(terms, card),
            });
    });

    return (
        <OrderFrame
            footer={
                <>
                    <Notice message={pay.error} tone="error" />
                    <Button
                        busy={pay.busy}
                        disabled={!terms || !card || isChainUnreachable(wallet)}
                        label={terms ? `Pay ${formatOrderPrice(terms)}` : "Pay"}
                        onPress={pay.run}
                    />
                </>
            }
            title="Buy"
            wallet={wallet}
        >
            <AssetPicker
                holdings={wallet.holdings.filter(({ isListed }) => isListed)}
                onSelect={setAssetId}
                selected={asset}
            />
            <AmountField
                error={error}
                onChange={setTyped}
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
