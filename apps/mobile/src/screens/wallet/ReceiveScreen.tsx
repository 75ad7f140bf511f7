import { type ReactNode, useState } from "react";

import {
    ETH,
    findAsset,
    formatAddress,
    formatAmount,
    formatPaymentLink,
    parseAmount,
} from "@ecmw/store/wallet";

import {
    Button,
    CopyableValue,
    CopyButton,
    Notice,
    QrCode,
    Screen,
    Text,
} from "../../components";
import { parseField } from "../../lib/parseField";
import { accountNameOf } from "./accounts/describeAccount";
import { useWallet } from "./hooks/useWallet";
import { AmountField } from "./parts/AmountField";
import { AssetPicker } from "./parts/AssetPicker";

export function ReceiveScreen(): ReactNode {
    const wallet = useWallet();
    const { address, network } = wallet;
    const [isRequesting, setIsRequesting] = useState(false);
    const [assetId, setAssetId] = useState(ETH.id);
    const [typed, setTyped] = useState("");
    const asset = findAsset(wallet, assetId) ?? ETH;
    const amount = parseField(typed, (text) =>
        String(parseAmount(text, asset)),
    );
    const link = isRequesting
        ? formatPaymentLink(
              { address, asset: asset.id, amount: amount.value },
              network.chainId,
          )
        : undefined;

    return (
        <Screen title="Receive">
            <QrCode
                label={
                    link
                        ? "QR code of your payment request"
                        : "QR code of your address"
                }
                value={link ?? formatAddress(address)}
            />
            {link ? (
                <>
                    <Text centered color="secondary">
                        This code asks for{" "}
                        {amount.value
                            ? formatAmount(amount.value, asset)
                            : `any amount of ${asset.symbol}`}
                        .
                    </Text>
                    <AssetPicker
                        holdings={wallet.holdings}
                        onSelect={setAssetId}
                        selected={asset}
                    />
                    <AmountField
                        error={amount.error}
                        onChange={setTyped}
                        unit={asset.symbol}
                        value={typed}
                    />
                    <CopyButton label="Copy request" value={link} />
                </>
            ) : null}
            <CopyableValue
                label={accountNameOf(wallet) ?? "Your address"}
                testID="wallet-address"
                value={formatAddress(address)}
            />
            <Notice
                message={`This wallet shows only what is sent on ${network.name}.`}
            />
            {!isRequesting && (
                <Button
                    kind="quiet"
                    label="Request an amount"
                    onPress={() => setIsRequesting(true)}
                />
            )}
        </Screen>
    );
}
