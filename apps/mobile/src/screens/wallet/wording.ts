import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";

import {
    type Activity,
    fiatValueOf,
    formatAddress,
    formatFiat,
    isStillPending,
    type Movement,
    NO_PRICE,
    type Order,
    type WalletOverview,
} from "@ecmw/store/wallet";

import type { IconName } from "../../components";
import type { Color } from "../../theme";

import { shorten } from "../../lib/shorten";

export interface StatusTag {
    label: string;
    color: Color;
}

export const SHARING_WARNING =
    "Whoever knows it can see your balance and every transaction.";

export const ACTIVITY_KINDS: Record<
    Activity["kind"],
    { title: string; icon: IconName; party: string }
> = {
    approve: { title: "Approval", icon: "key-outline", party: "For" },
    buy: { title: "Purchase", icon: "card-outline", party: "From" },
    call: { title: "Contract call", icon: "code-slash-outline", party: "To" },
    cancel: { title: "Cancellation", icon: "close-outline", party: "To" },
    deploy: {
        title: "Deployment",
        icon: "construct-outline",
        party: "New contract",
    },
    receive: { title: "Incoming", icon: "arrow-down-outline", party: "From" },
    revoke: { title: "Revocation", icon: "lock-closed-outline", party: "For" },
    self: { title: "To yourself", icon: "repeat-outline", party: "To" },
    sell: { title: "Sale", icon: "cash-outline", party: "To" },
    send: { title: "Outgoing", icon: "arrow-up-outline", party: "To" },
    swap: {
        title: "Exchange",
        icon: "swap-horizontal-outline",
        party: "Through",
    },
    unwrap: { title: "Unwrap", icon: "cube-outline", party: "Through" },
    wrap: { title: "Wrap", icon: "cube-outline", party: "Through" },
};

const STATUSES: Record<Activity["status"], StatusTag> = {
    confirmed: { label: "Confirmed", color: "success" },
    dropped: { label: "Dropped", color: "danger" },
    failed: { label: "Failed", color: "danger" },
    pending: { label: "Pending", color: "pending" },
    replaced: { label: "Replaced", color: "muted" },
};

export const ORDER_STATUSES: Record<Order["status"], StatusTag> = {
    created: { label: "Created", color: "pending" },
    paid: { label: "Paid", color: "pending" },
    delivered: { label: "Delivered", color: "success" },
    refused: { label: "Refused", color: "danger" },
    refunded: { label: "Refunded", color: "muted" },
};

const REJECTIONS: Partial<Record<NonNullable<Activity["rejection"]>, string>> =
    {
        "fee-too-low": "its fee is too low",
        "insufficient-funds": "the wallet could not cover it",
        "one-at-a-time": "this account can have only one transaction waiting",
        "order-closed": "its order has closed",
    };

/** To follow "because". */
export function describeRejection(rejection: Activity["rejection"]): string {
    return (rejection && REJECTIONS[rejection]) ?? "the node turned it down";
}

export function statusOf(activity: Activity): StatusTag {
    const { replacedBy, status } = activity;
    if (status !== "pending") return STATUSES[status];
    if (replacedBy !== null) return { label: "Being replaced", color: "muted" };
    return isStillPending(activity, Date.now())
        ? { ...STATUSES.pending, label: "Still pending" }
        : STATUSES.pending;
}

export function formatMoment(time: number): string {
    return format(time, isToday(time) ? "HH:mm" : "d MMM yyyy, HH:mm");
}

export function partyName(address: string, { names }: WalletOverview): string {
    return names[address] ?? shorten(formatAddress(address));
}

export function worthOf(
    { amount, asset }: Movement,
    { currency, prices }: WalletOverview,
): string {
    return formatFiat(fiatValueOf(amount, asset, currency, prices), currency);
}

/** The fiat value for a caption, which is left out when there is no price. */
export function worthNote(
    movement: Movement,
    wallet: WalletOverview,
): string | undefined {
    const worth = worthOf(movement, wallet);
    return worth === NO_PRICE ? undefined : worth;
}
