import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import { ETH, findAsset, parseAmount } from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import { Button, Notice, Screen } from "../../components";
import { parseField } from "../../lib/parseField";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useWallet } from "./hooks/useWallet";
import { AmountField } from "./parts/AmountField";
import { AssetPicker } from "./parts/AssetPicker";
import { SHARING_WARNING, worthNote } from "./wording";

export function RequestPaymentScreen({
    navigation,
    route,
}: ScreenProps<"RequestPayment">): ReactNode {
    const { chatPayments } = useAccount();
    const wallet = useWallet();
    const { contactKey } = route.params;
    const contact = wallet.payees[contactKey];
    const [assetId, setAssetId] = useState(ETH.id);
    const [typed, setTyped] = useState("");
    const asset = findAsset(wallet, assetId) ?? ETH;
    const { error, value: amount } = parseField(typed, (text) =>
        parseAmount(text, asset),
    );
    const send = useAsyncCallback(async () => {
        if (amount)
            await chatPayments.requestPayment(contactKey, asset, amount);
        navigation.goBack();
    });

    return (
        <Screen
            footer={
                <Button
                    busy={send.busy}
                    disabled={!amount}
                    label="Send request"
                    onPress={send.run}
                />
            }
            subtitle={contact && `From ${contact.name}`}
            title="Request a payment"
        >
            <AssetPicker
                holdings={wallet.holdings}
                onSelect={setAssetId}
                selected={asset}
            />
            <AmountField
                error={error ?? send.error}
                hint={
                    amount
                        ? worthNote({ asset, amount: String(amount) }, wallet)
                        : undefined
                }
                onChange={setTyped}
                unit={asset.symbol}
                value={typed}
            />
            {!contact?.knowsMine && (
                <Notice
                    message={`A request shares your wallet address. ${SHARING_WARNING}`}
                />
            )}
        </Screen>
    );
}
