import type { ReactNode } from "react";

import {
    formatOrderPrice,
    isSettled,
    type Order,
    transactionsOf,
} from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import { Button, DetailPanel, Notice, Screen } from "../../components";
import { useWallet } from "./hooks/useWallet";
import { ActivityRow } from "./parts/ActivityRow";
import { ConnectivityNotice } from "./parts/ConnectivityNotice";
import { amountRow } from "./parts/reviewRows";
import {
    ACTIVITY_KINDS,
    describeRejection,
    formatMoment,
    ORDER_STATUSES,
} from "./wording";

const EXPLANATIONS: Record<Order["side"], Record<Order["status"], string>> = {
    buy: {
        created: "Waiting for your card's answer.",
        paid: "Your card was charged, and the credit is pending. If it is not delivered in 24 hours, you get a refund.",
        delivered: "The asset is in your wallet.",
        refused:
            "The payment did not go through, and your card was not charged. Try another card.",
        refunded:
            "The asset could not be delivered in 24 hours, so the money went back to your card.",
    },
    sell: {
        created: "Your card is paid once your transfer has 12 confirmations.",
        paid: "Your transfer arrived. If your card cannot be paid in 24 hours, the asset comes back.",
        delivered: "The money was sent to your card.",
        refused: "The transfer did not arrive, so nothing was sold.",
        refunded:
            "Your card could not be paid, so the asset went back to your wallet.",
    },
};

function explanationOf({ refusal, side, status }: Order): string {
    if (refusal === "card")
        return "This card cannot take payouts, so nothing was sold. Try another card.";
    if (refusal === null || refusal === "transfer")
        return EXPLANATIONS[side][status];
    return `The transfer was turned down, because ${describeRejection(refusal)}. Nothing was sold.`;
}

export function OrderScreen({
    navigation,
    route,
}: ScreenProps<"Order">): ReactNode {
    const wallet = useWallet();
    const order = wallet.orders.find(({ id }) => id === route.params.id);
    if (!order) return null;
    const { color, label } = ORDER_STATUSES[order.status];
    const { txHash } = order;
    return (
        <Screen
            banner={<ConnectivityNotice wallet={wallet} />}
            title={ACTIVITY_KINDS[order.side].title}
        >
            <DetailPanel
                rows={[
                    {
                        label: "Status",
                        value: label,
                        color,
                        testID: "order-status",
                    },
                    {
                        ...amountRow(
                            "Amount",
                            order.asset,
                            order.amount,
                            wallet,
                        ),
                        note: undefined,
                    },
                    {
                        label: "Price",
                        value: formatOrderPrice(order),
                        mono: true,
                    },
                    { label: "Time", value: formatMoment(order.createdAt) },
                ]}
            />
            {order.isForgotten && !isSettled(order) ? (
                <Notice
                    message="The server no longer has this order, so how it ended is not known. Check your history and your card statement."
                    tone="warning"
                />
            ) : (
                <Notice
                    message={explanationOf(order)}
                    tone={order.status === "refused" ? "error" : "info"}
                />
            )}
            {txHash !== null && (
                <Button
                    kind="secondary"
                    label="Show transaction"
                    onPress={() =>
                        navigation.navigate("Transaction", { hash: txHash })
                    }
                />
            )}
            {transactionsOf(order, wallet.activity)
                .filter(({ hash }) => hash !== txHash)
                .map((activity) => (
                    <ActivityRow
                        activity={activity}
                        key={activity.hash}
                        wallet={wallet}
                    />
                ))}
        </Screen>
    );
}
