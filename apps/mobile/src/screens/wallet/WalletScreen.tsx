import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { useAccount } from "@ecmw/store";
import { ETH, historyRowsOf } from "@ecmw/store/wallet";

import { Button, IconButton, Notice, Screen, Section } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { space } from "../../theme";
import { EmptyAccountPrompt } from "./accounts/EmptyAccountPrompt";
import { useWallet } from "./hooks/useWallet";
import { ActionTile } from "./parts/ActionTile";
import { BalanceHeader } from "./parts/BalanceHeader";
import {
    ConnectivityNotice,
    isChainUnreachable,
} from "./parts/ConnectivityNotice";
import { HistoryItem, keyOfRow } from "./parts/HistoryItem";
import { HoldingRow } from "./parts/HoldingRow";
import { OrderRow } from "./parts/OrderRow";

const RECENT_ROWS = 5;

export function WalletScreen(): ReactNode {
    const navigation = useAppNavigation();
    const account = useAccount();
    const wallet = useWallet();
    const testFunds = useAsyncCallback(() => account.wallet.getTestFunds());
    const isUnreachable = isChainUnreachable(wallet);
    const visibleHoldings = wallet.holdings.filter(
        ({ amount, asset, isAdded }) =>
            asset.id === ETH.id || isAdded || BigInt(amount ?? 0) > 0n,
    );
    const orders = wallet.orders.filter(
        (order, index) => index === 0 || !order.isForgotten,
    );
    const recent = historyRowsOf(wallet).filter(
        ({ order }) => !order || !orders.includes(order),
    );

    return (
        <Screen
            actions={
                <>
                    <IconButton
                        icon="wallet-outline"
                        label="Accounts"
                        onPress={() => navigation.navigate("Accounts")}
                    />
                    <IconButton
                        icon="time-outline"
                        label="History"
                        onPress={() => navigation.navigate("History")}
                    />
                </>
            }
            banner={<ConnectivityNotice wallet={wallet} />}
            title="Wallet"
        >
            <BalanceHeader wallet={wallet} />
            <View style={styles.actions}>
                <Button
                    disabled={isUnreachable}
                    icon="arrow-up-outline"
                    label="Send"
                    onPress={() => navigation.navigate("Send")}
                    style={styles.half}
                />
                <Button
                    icon="arrow-down-outline"
                    kind="secondary"
                    label="Receive"
                    onPress={() => navigation.navigate("Receive")}
                    style={styles.half}
                />
            </View>
            <View style={styles.actions}>
                <ActionTile
                    disabled={isUnreachable}
                    icon="card-outline"
                    label="Buy"
                    onPress={() => navigation.navigate("Buy")}
                />
                <ActionTile
                    disabled={isUnreachable}
                    icon="cash-outline"
                    label="Sell"
                    onPress={() => navigation.navigate("Sell")}
                />
                <ActionTile
                    disabled={isUnreachable}
                    icon="swap-horizontal-outline"
                    label="Swap"
                    onPress={() => navigation.navigate("Swap")}
                />
            </View>

            <Section title="Assets">
                {visibleHoldings.map((holding) => (
                    <HoldingRow
                        holding={holding}
                        key={holding.asset.id}
                        wallet={wallet}
                    />
                ))}
                {visibleHoldings.every(({ amount }) => amount === "0") && (
                    <View style={styles.prompt}>
                        <EmptyAccountPrompt
                            accounts={wallet.accounts}
                            isFindingAccounts={wallet.isFindingAccounts}
                        />
                    </View>
                )}
                <View style={styles.extras}>
                    <Button
                        compact
                        icon="add"
                        kind="quiet"
                        label="Add token"
                        onPress={() => navigation.navigate("AddToken")}
                    />
                    <Button
                        compact
                        icon="key-outline"
                        kind="quiet"
                        label="Allowances"
                        onPress={() => navigation.navigate("Allowances")}
                    />
                    {wallet.network.isTest && (
                        <Button
                            busy={testFunds.busy}
                            compact
                            disabled={isUnreachable}
                            icon="water-outline"
                            kind="quiet"
                            label="Get test funds"
                            onPress={testFunds.run}
                        />
                    )}
                </View>
                <Notice message={testFunds.error} tone="error" />
            </Section>

            {orders.length > 0 && (
                <Section title="Card orders">
                    {orders.map((order) => (
                        <OrderRow
                            key={order.id}
                            order={order}
                            wallet={wallet}
                        />
                    ))}
                </Section>
            )}
            {recent.length > 0 && (
                <Section title="Recent">
                    {recent.slice(0, RECENT_ROWS).map((row) => (
                        <HistoryItem
                            key={keyOfRow(row)}
                            row={row}
                            wallet={wallet}
                        />
                    ))}
                    {recent.length > RECENT_ROWS && (
                        <Button
                            kind="quiet"
                            label="See all"
                            onPress={() => navigation.navigate("History")}
                        />
                    )}
                </Section>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: "row", gap: space.md },
    half: { flex: 1 },
    prompt: { gap: space.md, paddingTop: space.md },
    extras: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
    },
});
