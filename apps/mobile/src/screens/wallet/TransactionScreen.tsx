import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import {
    type Activity,
    CONFIRMATIONS_NEEDED,
    describeLimit,
    ETH,
    formatAddress,
    formatAmount,
    formatBriefly,
    type Movement,
    type WalletOverview,
} from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import {
    Button,
    CopyableValue,
    type Detail,
    DetailPanel,
    EmptyState,
    Notice,
    Screen,
    Tag,
    Text,
} from "../../components";
import { colors, space } from "../../theme";
import { useWallet } from "./hooks/useWallet";
import {
    ConnectivityNotice,
    isChainUnreachable,
} from "./parts/ConnectivityNotice";
import { addressRow } from "./parts/reviewRows";
import {
    ACTIVITY_KINDS,
    describeRejection,
    formatMoment,
    statusOf,
    worthNote,
} from "./wording";

function explanationOf({
    fee,
    isQueued,
    nonce,
    rejection,
    replacedBy,
    status,
}: Activity): string | undefined {
    if (status === "failed")
        return `The contract turned it down, so nothing moved.${fee ? " The network still took its fee." : ""}`;
    if (status === "replaced")
        return "Another transaction of this wallet took its place. This one moved nothing and cost nothing.";
    if (status === "dropped" && nonce === null)
        return "The network took back the block that held it. Do not count on these funds.";
    if (status === "dropped")
        return `The network does not hold it, because ${describeRejection(rejection)}. Nothing has moved. Cancel it to be sure that it never does.`;
    if (replacedBy !== null)
        return "A newer transaction is bidding for its place. Only one of the two can go through.";
    return isQueued
        ? "It is waiting for an earlier transaction of this wallet."
        : undefined;
}

/** No past prices are known, and the note says so. */
function movementRow(
    label: string,
    movement: Movement,
    wallet: WalletOverview,
): Detail {
    const worth = worthNote(movement, wallet);
    return {
        label,
        value: formatAmount(movement.amount, movement.asset),
        mono: true,
        note: worth && `${worth} at today's price`,
    };
}

function contractRows(
    { approval, received, sent }: Activity,
    { network }: WalletOverview,
): Detail[] {
    const listed = [ETH.id, ...network.tokens.map(({ contract }) => contract)];
    const ids = [...sent, ...received, ...(approval ? [approval] : [])].map(
        ({ asset }) => asset.id,
    );
    return [...new Set(ids)]
        .filter((id) => !listed.includes(id))
        .map((id) => ({
            label: "Token contract",
            value: formatAddress(id),
            mono: true,
        }));
}

export function TransactionScreen({
    navigation,
    route,
}: ScreenProps<"Transaction">): ReactNode {
    const wallet = useWallet();
    const { hash } = route.params;
    const activity = wallet.activity.find((row) => row.hash === hash);
    if (!activity) {
        return (
            <Screen
                banner={<ConnectivityNotice wallet={wallet} />}
                title="Transaction"
            >
                <EmptyState
                    icon="hourglass-outline"
                    message="This transaction shows here once it is in a block."
                />
            </Screen>
        );
    }
    const {
        approval,
        canReplace,
        confirmations,
        counterparty,
        fee,
        kind,
        nonce,
        received,
        replacedBy,
        sent,
        time,
    } = activity;
    const status = statusOf(activity);
    const headline = received[0] ?? sent[0];
    const replace = (way: "cancel" | "speed-up") => () =>
        navigation.navigate("Replace", { hash, way });

    return (
        <Screen
            banner={<ConnectivityNotice wallet={wallet} />}
            footer={
                canReplace && (
                    <View style={styles.actions}>
                        <Button
                            disabled={isChainUnreachable(wallet)}
                            kind="secondary"
                            label="Speed up"
                            onPress={replace("speed-up")}
                            style={styles.half}
                        />
                        {kind !== "cancel" && (
                            <Button
                                disabled={isChainUnreachable(wallet)}
                                kind="danger"
                                label="Cancel"
                                onPress={replace("cancel")}
                                style={styles.half}
                            />
                        )}
                    </View>
                )
            }
            title="Transaction"
        >
            <View style={styles.summary}>
                <Text variant="label">{ACTIVITY_KINDS[kind].title}</Text>
                {headline && (
                    <Text centered variant="amount">
                        {formatBriefly(headline.amount, headline.asset)}
                    </Text>
                )}
                <View aria-live="polite" testID="transaction-status">
                    <Tag {...status} />
                </View>
            </View>
            <View aria-hidden style={styles.blocks}>
                {Array.from({ length: CONFIRMATIONS_NEEDED }, (_, index) => (
                    <View
                        key={index}
                        style={[
                            styles.block,
                            index < confirmations && {
                                backgroundColor: colors[status.color],
                            },
                        ]}
                    />
                ))}
            </View>
            <Notice
                action={
                    replacedBy === null
                        ? undefined
                        : {
                              label: "Show",
                              onPress: () =>
                                  navigation.replace("Transaction", {
                                      hash: replacedBy,
                                  }),
                          }
                }
                message={explanationOf(activity)}
                tone={status.color === "danger" ? "error" : "info"}
            />
            <DetailPanel
                rows={[
                    {
                        label: "Confirmations",
                        value: `${confirmations} of ${CONFIRMATIONS_NEEDED}`,
                        mono: true,
                    },
                    approval && {
                        label: approval.isIncrease
                            ? "Limit raised by"
                            : "Limit",
                        value: describeLimit(approval),
                        mono: true,
                        color: approval.isUnlimited ? "danger" : undefined,
                    },
                    ...sent.map((moved) =>
                        movementRow(
                            kind === "self" ? "Amount" : "Amount out",
                            moved,
                            wallet,
                        ),
                    ),
                    ...(kind === "self" ? [] : received).map((moved) =>
                        movementRow("Amount in", moved, wallet),
                    ),
                    ...contractRows(activity, wallet),
                    counterparty !== null &&
                        addressRow(
                            ACTIVITY_KINDS[kind].party,
                            counterparty,
                            wallet,
                        ),
                    fee && {
                        label: fee.isEstimate ? "Estimated fee" : "Network fee",
                        value: formatAmount(fee.amount, ETH),
                        mono: true,
                        testID: "transaction-fee",
                    },
                    { label: "Time", value: formatMoment(time) },
                    nonce !== null && {
                        label: "Nonce",
                        value: String(nonce),
                        mono: true,
                    },
                ]}
            />
            <CopyableValue
                label="Hash"
                testID="transaction-hash"
                value={hash}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: "center", gap: space.sm },
    blocks: { flexDirection: "row", gap: space.xs },
    block: { backgroundColor: colors.borderSubtle, flex: 1, height: 6 },
    actions: { flexDirection: "row", gap: space.md },
    half: { flex: 1 },
});
