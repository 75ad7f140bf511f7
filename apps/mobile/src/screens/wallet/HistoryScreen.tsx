import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { historyRowsOf } from "@ecmw/store/wallet";

import { EmptyState, IconButton, Screen } from "../../components";
import { space } from "../../theme";
import { useWallet } from "./hooks/useWallet";
import { ConnectivityNotice } from "./parts/ConnectivityNotice";
import { ExportHistorySheet } from "./parts/ExportHistorySheet";
import { HistoryCoverage, OlderHistory } from "./parts/HistoryCoverage";
import { HistoryItem, keyOfRow } from "./parts/HistoryItem";

export function HistoryScreen(): ReactNode {
    const wallet = useWallet();
    const [isExporting, setIsExporting] = useState(false);
    return (
        <Screen
            actions={
                <IconButton
                    icon="download-outline"
                    label="Export history"
                    onPress={() => setIsExporting(true)}
                />
            }
            banner={<ConnectivityNotice wallet={wallet} />}
            scroll={false}
            title="History"
        >
            <FlashList
                contentContainerStyle={styles.list}
                data={historyRowsOf(wallet)}
                keyExtractor={keyOfRow}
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
                        <HistoryItem row={item} wallet={wallet} />
                    </View>
                )}
            />
            {isExporting && (
                <ExportHistorySheet
                    onClose={() => setIsExporting(false)}
                    wallet={wallet}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { padding: space.lg },
    row: { marginTop: space.sm },
});
