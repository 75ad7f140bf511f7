import type { ReactNode } from "react";

import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import type { Activity, Order, WalletView } from "@ecmw/store/wallet";

import { EmptyState, Screen, Text } from "../../components";
import { space } from "../../theme";
import { useWallet } from "./hooks/useWallet";
import { ActivityRow } from "./parts/ActivityRow";
import { ConnectivityNotice } from "./parts/ConnectivityNotice";
import { OrderRow } from "./parts/OrderRow";
import { formatMoment } from "./wording";

function describeCoverage({
    history: { completeSince, isLoading },
}: WalletView): string {
    if (isLoading) return "Still looking for older transactions…";
    if (completeSince === null) return "Complete since the network began.";
    return `Complete since ${formatMoment(completeSince)}. The server's node cannot look further back. Your balance is not affected.`;
}

function timeOf(item: Activity | Order): number {
    return "hash" in item ? item.time : item.createdAt;
}

export function HistoryScreen(): ReactNode {
    const wallet = useWallet();
    const items = [...wallet.activity, ...wallet.orders].sort(
        (a, b) => timeOf(b) - timeOf(a),
    );
    return (
        <Screen
            banner={<ConnectivityNotice wallet={wallet} />}
            scroll={false}
            title="History"
        >
            <FlashList
                contentContainerStyle={styles.list}
                data={items}
                keyExtractor={(item) => ("hash" in item ? item.hash : item.id)}
                ListEmptyComponent={
                    <EmptyState
                        icon="time-outline"
                        message="No transactions yet. What you send and receive shows here."
                    />
                }
                ListHeaderComponent={
                    <Text variant="caption">{describeCoverage(wallet)}</Text>
                }
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => (
                    <View style={styles.row}>
                        {"hash" in item ? (
                            <ActivityRow activity={item} wallet={wallet} />
                        ) : (
                            <OrderRow order={item} />
                        )}
                    </View>
                )}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { padding: space.lg },
    row: { marginTop: space.sm },
});
