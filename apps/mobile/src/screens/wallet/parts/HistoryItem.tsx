import type { ReactNode } from "react";

import type { HistoryRow, WalletOverview } from "@ecmw/store/wallet";

import { ActivityRow } from "./ActivityRow";
import { OrderRow } from "./OrderRow";

interface Props {
    row: HistoryRow;
    wallet: WalletOverview;
}

export function keyOfRow(row: HistoryRow): string {
    return row.order ? row.order.id : row.activity.hash;
}

export function HistoryItem({ row, wallet }: Props): ReactNode {
    return row.order ? (
        <OrderRow order={row.order} wallet={wallet} />
    ) : (
        <ActivityRow activity={row.activity} wallet={wallet} />
    );
}
