import type { ReactNode } from "react";

import {
    findAsset,
    formatBriefly,
    formatOrderPrice,
    type Order,
    type WalletOverview,
} from "@ecmw/store/wallet";

import { Row } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { ACTIVITY_KINDS, formatMoment, ORDER_STATUSES } from "../wording";
import { RowAmount } from "./RowAmount";

interface Props {
    order: Order;
    wallet: WalletOverview;
}

export function OrderRow({ order, wallet }: Props): ReactNode {
    const navigation = useAppNavigation();
    const { color, label } = ORDER_STATUSES[order.status];
    const asset = findAsset(wallet, order.asset);
    const price = formatOrderPrice(order);
    const isBuy = order.side === "buy";
    const isVoid = order.status === "refused" || order.status === "refunded";
    const hasArrived = isBuy && order.status === "delivered";
    return (
        <Row
            icon={ACTIVITY_KINDS[order.side].icon}
            oneLine
            onPress={() => navigation.navigate("Order", { id: order.id })}
            subtitle={`${price} · ${formatMoment(order.createdAt)}`}
            testID="order"
            title={ACTIVITY_KINDS[order.side].title}
            trailing={
                <RowAmount
                    caption={label}
                    captionColor={color}
                    figure={
                        asset
                            ? `${isBuy ? "+" : "−"}${formatBriefly(order.amount, asset)}`
                            : ""
                    }
                    figureColor={
                        isVoid ? "muted" : hasArrived ? "success" : "text"
                    }
                />
            }
        />
    );
}
