import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import {
    ETH,
    formatAddress,
    formatAmount,
    formatBriefly,
    type Holding,
    NO_PRICE,
    type WalletOverview,
} from "@ecmw/store/wallet";

import { ActionMenu, DetailPanel, Notice, Row } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { worthOf } from "../wording";
import { AssetMark } from "./AssetMark";
import { isChainUnreachable } from "./ConnectivityNotice";
import { RowAmount } from "./RowAmount";

interface Props {
    holding: Holding;
    wallet: WalletOverview;
}

export function HoldingRow({
    holding: { amount, asset, isListed },
    wallet,
}: Props): ReactNode {
    const navigation = useAppNavigation();
    const account = useAccount();
    const [isOpen, setIsOpen] = useState(false);
    const remove = useAsyncCallback(() =>
        account.wallet.tokens.remove(asset.id),
    );
    return (
        <>
            <Row
                leading={<AssetMark asset={asset} />}
                oneLine
                onPress={() => setIsOpen(true)}
                subtitle={isListed ? undefined : "Added by you"}
                testID={`asset-${asset.symbol}`}
                title={asset.name || asset.symbol}
                trailing={
                    amount === null ? (
                        <RowAmount caption="Not known" figure={asset.symbol} />
                    ) : (
                        <RowAmount
                            caption={worthOf({ asset, amount }, wallet)}
                            figure={formatBriefly(amount, asset)}
                        />
                    )
                }
            />
            <Notice message={remove.error} tone="error" />
            <ActionMenu
                actions={[
                    !isChainUnreachable(wallet) && {
                        label: `Send ${asset.symbol}`,
                        icon: "arrow-up-outline",
                        onPress: () =>
                            navigation.navigate("Send", { asset: asset.id }),
                    },
                    !isListed && {
                        label: "Hide token",
                        icon: "eye-off-outline",
                        onPress: remove.run,
                    },
                ]}
                onClose={() => setIsOpen(false)}
                title={asset.name || asset.symbol}
                visible={isOpen}
            >
                <DetailPanel
                    rows={[
                        {
                            label: "Balance",
                            value:
                                amount === null
                                    ? NO_PRICE
                                    : formatAmount(amount, asset),
                            mono: true,
                        },
                        {
                            label: "Price",
                            value: worthOf(
                                {
                                    asset,
                                    amount: String(
                                        10n ** BigInt(asset.decimals),
                                    ),
                                },
                                wallet,
                            ),
                        },
                        asset.id !== ETH.id && {
                            label: "Contract",
                            value: formatAddress(asset.id),
                            mono: true,
                        },
                    ]}
                />
            </ActionMenu>
        </>
    );
}
