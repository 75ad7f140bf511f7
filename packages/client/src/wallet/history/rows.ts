import type { Order } from "../trade/orders.ts";
import type { WalletView } from "../view.ts";

import { type Activity, isWaiting } from "../activity/activity.ts";

/** A transaction, or a card order with its transactions. */
export type HistoryRow =
    | { activity: Activity; order: null; time: number }
    | { order: Order; time: number; transactions: Activity[] };

/** A purchase's delivery, or a sale's transfer with its speed-ups and its refund. */
export function transactionsOf(order: Order, activity: Activity[]): Activity[] {
    return activity.filter(
        ({ hash, orderId }) => hash === order.txHash || orderId === order.id,
    );
}

/** One row for each order, and one for each other transaction. What waits for a block comes first. */
export function historyRowsOf({
    activity,
    orders,
}: Pick<WalletView, "activity" | "orders">): HistoryRow[] {
    const orderRows = orders.map((order) => ({
        order,
        time: order.createdAt,
        transactions: transactionsOf(order, activity),
    }));
    const inOrders = new Set(
        orderRows.flatMap(({ transactions }) => transactions),
    );
    const rank = (row: HistoryRow): number =>
        Number(row.order === null && isWaiting(row.activity));
    return [
        ...activity
            .filter((each) => !inOrders.has(each))
            .map((each) => ({ activity: each, order: null, time: each.time })),
        ...orderRows,
    ].sort((a, b) => rank(b) - rank(a) || b.time - a.time);
}
