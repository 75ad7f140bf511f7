import type { ReactNode } from "react";

import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import type { Activity, Order } from "@ecmw/store/wallet";

import { EmptyState, Screen } from "../../components";
import { space } from "../../theme";
import { useWallet } from "./hooks/useWallet";
import { ActivityRow } from "./parts/ActivityRow";
import { ConnectivityNotice } from "./parts/ConnectivityNotice";
import { HistoryCoverage, OlderHistory } from "./parts/HistoryCoverage";
import { OrderRow } from "./parts/OrderRow";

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
                        message={
                            wallet.history.isLoading ||
                            wallet.history.completeSince !== null
                                ? "No transactions found so far. What you send and receive shows here."
                                : "No transactions yet. What you send and receive shows here."
                        }
                    />
                }
                ListFooterComponent={<OlderHistory wallet={wallet} />}
                ListHeaderComponent={<HistoryCoverage wallet={wallet} />}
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
