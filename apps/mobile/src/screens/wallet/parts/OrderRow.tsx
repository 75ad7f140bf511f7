import type { ReactNode } from "react";

import { formatOrderPrice, type Order } from "@ecmw/store/wallet";

import { Row } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { formatMoment, KINDS, ORDER_STATUSES } from "../wording";
import { Figures } from "./Figures";

interface Props {
    order: Order;
}

export function OrderRow({ order }: Props): ReactNode {
    const navigation = useAppNavigation();
    const { color, label } = ORDER_STATUSES[order.status];
    return (
        <Row
            icon={KINDS[order.side].icon}
            oneLine
            onPress={() => navigation.navigate("Order", { id: order.id })}
            subtitle={formatMoment(order.createdAt)}
            testID="order"
            title={KINDS[order.side].title}
            trailing={
                <Figures
                    caption={label}
                    captionColor={color}
                    figure={formatOrderPrice(order)}
                />
            }
        />
    );
}
