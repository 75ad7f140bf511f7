import {
    CONFIRMATIONS_NEEDED,
    type PaymentCheck,
    type PaymentState,
} from "@ecmw/store/wallet";

import type { StatusTag } from "../wording";

const STATUSES: Record<
    Exclude<PaymentState, "confirming">,
    StatusTag & { detail?: string }
> = {
    paid: { label: "Paid", color: "success" },
    unseen: { label: "Not on the network yet", color: "pending" },
    failed: {
        label: "Failed",
        color: "danger",
        detail: "The transaction failed or was cancelled, so nothing was paid.",
    },
    mismatch: {
        label: "Not paid",
        color: "danger",
        detail: "The transaction does not pay you this amount of this asset.",
    },
    replaced: {
        label: "Replaced",
        color: "muted",
        detail: "Another payment took its place, so this one paid nothing.",
    },
    old: {
        label: "Not a new payment",
        color: "danger",
        detail: "The transaction was made more than a day before this message.",
    },
    unverified: {
        label: "Not verified",
        color: "muted",
        detail: "It names a transaction that is not the sender's, or one that was counted before.",
    },
};

/** Only the receiver's app says "Paid", since only it has checked what reached its own address. */
export function paymentStatus({
    claim,
    state,
}: PaymentCheck): StatusTag & { detail?: string } {
    if (state === "confirming")
        return {
            label: `Confirming, ${claim?.confirmations ?? 0} of ${CONFIRMATIONS_NEEDED}`,
            color: "pending",
        };
    if (claim?.isOwn && state === "paid")
        return { label: "Confirmed", color: "success" };
    if (claim?.isOwn && state === "unseen")
        return { label: "Pending", color: "pending" };
    return STATUSES[state];
}
