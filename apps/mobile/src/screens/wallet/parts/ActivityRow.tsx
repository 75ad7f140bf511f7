import type { ReactNode } from "react";

import {
    type Activity,
    describeLimit,
    formatBriefly,
    type WalletOverview,
} from "@ecmw/store/wallet";

import { Row } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { ACTIVITY_KINDS, formatMoment, partyName, statusOf } from "../wording";
import { RowAmount } from "./RowAmount";

interface Props {
    activity: Activity;
    wallet: WalletOverview;
}

/** What a row shows on its right, and whether that came in. */
function figureOf({ approval, kind, received, sent }: Activity): {
    figure: string;
    isIncoming: boolean;
} {
    const [incoming] = kind === "send" || kind === "self" ? [] : received;
    const moved = incoming ?? sent[0];
    if (!moved)
        return {
            figure: approval
                ? `${approval.isIncrease ? "Extra " : ""}${describeLimit(approval)}`
                : "",
            isIncoming: false,
        };
    const sign = incoming ? "+" : kind === "self" ? "" : "−";
    return {
        figure: sign + formatBriefly(moved.amount, moved.asset),
        isIncoming: incoming !== undefined,
    };
}

export function ActivityRow({ activity, wallet }: Props): ReactNode {
    const navigation = useAppNavigation();
    const { counterparty, hash, kind, status, time } = activity;
    const { icon, title } = ACTIVITY_KINDS[kind];
    const { figure, isIncoming } = figureOf(activity);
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
                    figure={figure}
                    figureColor={
                        !counts ? "muted" : isIncoming ? "success" : "text"
                    }
                />
            }
        />
    );
}
