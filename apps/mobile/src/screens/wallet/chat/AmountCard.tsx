import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import {
    type Asset,
    findAsset,
    formatAmount,
    nameOfChain,
    type Sum,
    type WalletOverview,
} from "@ecmw/store/wallet";

import type { PaymentStatus } from "./paymentStatus";

import { Tag, Text } from "../../../components";
import { space } from "../../../theme";
import { UnknownTokenNotice } from "../parts/UnknownTokenNotice";
import { worthNote } from "../wording";

interface Props {
    title: string;
    /** Null if the message's fields cannot be read. */
    sum: null | Sum;
    statusIn: (asset: Asset) => PaymentStatus;
    wallet: WalletOverview;
    children?: ReactNode;
}

/** An amount in a bubble. It is formatted with this wallet's own token list, never from the message's text. */
export function AmountCard({
    title,
    sum,
    statusIn,
    wallet,
    children,
}: Props): ReactNode {
    const isHere = sum?.chainId === wallet.network.chainId;
    const asset = isHere ? findAsset(wallet, sum.asset) : undefined;
    const worth =
        sum && asset && worthNote({ asset, amount: sum.amount }, wallet);
    const status = asset && statusIn(asset);
    return (
        <View style={styles.card}>
            <Text color="secondary" variant="label">
                {title}
            </Text>
            {sum && status ? (
                <>
                    <View>
                        <Text style={styles.amount} variant="mono">
                            {formatAmount(sum.amount, asset)}
                        </Text>
                        {!!worth && (
                            <Text color="secondary" variant="caption">
                                {worth}
                            </Text>
                        )}
                    </View>
                    <View style={styles.status} testID="payment-status">
                        <Tag color={status.color} label={status.label} />
                    </View>
                    {!!status.detail && (
                        <Text color="secondary" variant="caption">
                            {status.detail}
                        </Text>
                    )}
                    {children}
                </>
            ) : isHere ? (
                <UnknownTokenNotice contract={sum.asset} />
            ) : (
                <Text color="secondary">
                    {sum
                        ? `This is on ${nameOfChain(sum.chainId)}, which this wallet cannot check or pay.`
                        : "This cannot be read."}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.sm, minWidth: 180, paddingVertical: space.xs },
    amount: { fontSize: 20, lineHeight: 28 },
    status: { alignItems: "flex-start" },
});
