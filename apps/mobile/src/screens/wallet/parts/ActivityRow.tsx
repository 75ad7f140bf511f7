import type { ReactNode } from "react";

import {
    type Activity,
    formatBriefly,
    type WalletView,
} from "@ecmw/store/wallet";

import { Row } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { ACTIVITY_KINDS, formatMoment, partyName, statusOf } from "../wording";
import { RowAmount } from "./RowAmount";

interface Props {
    activity: Activity;
    wallet: WalletView;
}

export function ActivityRow({ activity, wallet }: Props): ReactNode {
    const navigation = useAppNavigation();
    const { counterparty, hash, kind, status, time } = activity;
    const { icon, title } = ACTIVITY_KINDS[kind];
    const [received] = kind === "send" ? [] : activity.received;
    const moved = received ?? activity.sent[0];
    const counts =
        status === "confirmed" ||
        (status === "pending" && activity.replacedBy === null);
    const isPayment =
        counterparty !== null && (kind === "send" || kind === "receive");
    const { color, label } = statusOf(activity);
    return (
        <Row
            icon={icon}
            oneLine
            onPress={() => navigation.navigate("Transaction", { hash })}
            subtitle={formatMoment(time)}
            testID="activity"
            title={isPayment ? partyName(counterparty, wallet) : title}
            trailing={
                <RowAmount
                    caption={label}
                    captionColor={status === "confirmed" ? "muted" : color}
                    figure={
                        moved
                            ? `${received ? "+" : "−"}${formatBriefly(moved.amount, moved.asset)}`
                            : ""
                    }
                    figureColor={
                        !counts ? "muted" : received ? "success" : "text"
                    }
                />
            }
        />
    );
}
