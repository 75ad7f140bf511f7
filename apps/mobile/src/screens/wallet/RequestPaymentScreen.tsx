import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { ETH, findAsset, selectWallet } from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import { Button, Notice, Row, Screen } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useAccountsWatch } from "./hooks/useAccountsWatch";
import { useTypedAmount } from "./hooks/useTypedAmount";
import { AmountField } from "./parts/AmountField";
import { AssetPicker } from "./parts/AssetPicker";
import { SHARING_WARNING } from "./wording";

export function RequestPaymentScreen({
    navigation,
    route,
}: ScreenProps<"RequestPayment">): ReactNode {
    const { chatPayments } = useAccount();
    const selected = useAppSelector(selectWallet);
    const { contactKey } = route.params;
    const contact = selected.payees[contactKey];
    const wallet =
        selected.views[contact?.account ?? selected.address] ?? selected;
    useAccountsWatch([wallet.address]);
    const [assetId, setAssetId] = useState(ETH.id);
    const asset = findAsset(wallet, assetId) ?? ETH;
    const { amount, field } = useTypedAmount(asset, wallet);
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
            <AmountField {...field} error={field.error ?? send.error} />
            {selected.accounts.length > 1 && (
                <Row
                    icon="wallet-outline"
                    subtitle={
                        selected.accounts.find(
                            ({ address }) => address === wallet.address,
                        )?.name
                    }
                    title="Paid into"
                />
            )}
            {!contact?.knowsMine && (
                <Notice
                    message={`A request shares your wallet address. ${SHARING_WARNING}`}
                />
            )}
        </Screen>
    );
}
