import type { ReactNode } from "react";

import { formatOrderPrice, type Order } from "@ecmw/store/wallet";

import { Row } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { ACTIVITY_KINDS, formatMoment, ORDER_STATUSES } from "../wording";
import { RowAmount } from "./RowAmount";

interface Props {
    order: Order;
}

export function OrderRow({ order }: Props): ReactNode {
    const navigation = useAppNavigation();
    const { color, label } = ORDER_STATUSES[order.status];
    return (
        <Row
            icon={ACTIVITY_KINDS[order.side].icon}
            oneLine
            onPress={() => navigation.navigate("Order", { id: order.id })}
            subtitle={formatMoment(order.createdAt)}
            testID="order"
            title={ACTIVITY_KINDS[order.side].title}
            trailing={
                <RowAmount
                    caption={label}
                    captionColor={color}
                    figure={formatOrderPrice(order)}
                />
            }
        />
    );
}
