import type { ReactNode } from "react";

import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import {
    formatAddress,
    formatFiat,
    totalValueOf,
    type WalletOverview,
    type WalletsView,
} from "@ecmw/store/wallet";

import { Panel, Tag, Text } from "../../../components";
import { space } from "../../../theme";
import { accountNameOf } from "../accounts/describeAccount";
import { formatMoment } from "../wording";

interface Props {
    wallet: WalletsView & WalletOverview;
}

export function BalanceHeader({ wallet }: Props): ReactNode {
    const { address, currency, network, connectivity, updatedAt } = wallet;
    const { isPartial, value } = totalValueOf(wallet);
    // Receive lies over this screen and has the same test id.
    const isFocused = useIsFocused();
    return (
        <Panel>
            <View style={styles.top}>
                <Text variant="label">{accountNameOf(wallet) ?? "Total"}</Text>
                {network.isTest && <Tag color="pending" label={network.name} />}
            </View>
            <View>
                <Text testID="wallet-total" variant="amount">
                    {formatFiat(value, currency)}
                </Text>
                {isPartial && value !== null && (
                    <Text variant="caption">
                        Without the assets that have no price
                    </Text>
                )}
                {connectivity !== "online" && updatedAt !== null && (
                    <Text variant="caption">
                        Updated {formatMoment(updatedAt)}
                    </Text>
                )}
                {connectivity === "connecting" && updatedAt === null && (
                    <Text variant="caption">Reading your balance…</Text>
                )}
            </View>
            <Text
                color="muted"
                selectable
                style={styles.address}
                testID={isFocused ? "wallet-address" : undefined}
                variant="mono"
            >
                {formatAddress(address)}
            </Text>
        </Panel>
    );
}

const styles = StyleSheet.create({
    top: {
        alignItems: "center",
        flexDirection: "row",
        flexWrap: "wrap",
        gap: space.sm,
        justifyContent: "space-between",
    },
    address: { fontSize: 12, lineHeight: 18 },
});
