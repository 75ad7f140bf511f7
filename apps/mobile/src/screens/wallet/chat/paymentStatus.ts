import {
    type Asset,
    CONFIRMATIONS_NEEDED,
    formatAmount,
    type PaymentCheck,
    type PaymentState,
    type RequestCheck,
    writeAmount,
} from "@ecmw/store/wallet";

import type { StatusTag } from "../wording";

export type PaymentStatus = StatusTag & { detail?: string | undefined };

const STATUSES: Record<
    Exclude<PaymentState | RequestCheck["state"], "confirming" | "partial">,
    PaymentStatus
> = {
    paid: { label: "Paid", color: "success" },
    unpaid: { label: "Unpaid", color: "muted" },
    unseen: { label: "Not on the network yet", color: "pending" },
    declined: { label: "Declined", color: "muted" },
    withdrawn: { label: "Withdrawn", color: "muted" },
    settled: { label: "Marked as settled", color: "link" },
    cancelled: {
        label: "Cancelled",
        color: "muted",
        detail: "The payer cancelled it, so nothing was paid.",
    },
    dropped: {
        label: "Dropped",
        color: "danger",
        detail: "The network turned it down, so nothing was paid.",
    },
    failed: {
        label: "Failed",
        color: "danger",
        detail: "The transaction failed, so nothing was paid.",
    },
    mismatch: {
        label: "Not paid",
        color: "danger",
        detail: "The transaction moved none of this asset to the receiver.",
    },
    replaced: {
        label: "Replaced",
        color: "muted",
        detail: "Another transaction took its place, so this one paid nothing.",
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

interface Standing {
    state: PaymentState | RequestCheck["state"];
    confirmations: number;
    expected: bigint;
    received: bigint;
    isPayer: boolean;
}

function statusOf(
    { confirmations, expected, isPayer, received, state }: Standing,
    asset: Asset,
): PaymentStatus {
    const share = `${writeAmount(received, asset.decimals)} of ${writeAmount(expected, asset.decimals)}`;
    const difference =
        received > expected
            ? `${formatAmount(received - expected, asset)} more than this was sent.`
            : undefined;
    if (state === "partial")
        return { label: `${share} received`, color: "pending" };
    if (state === "confirming")
        return {
            label: `Confirming, ${confirmations} of ${CONFIRMATIONS_NEEDED}`,
            color: "pending",
            detail:
                received < expected ? `Only ${share} is arriving.` : difference,
        };
    // Until it is in a block, the receiver has only the payer's word.
    if (state === "unseen" && isPayer)
        return { label: "Pending", color: "pending" };
    const detail =
        received > 0n && received < expected
            ? `${share} received.`
            : difference;
    return { detail, ...STATUSES[state] };
}

export function paymentStatus(
    { claim, state }: PaymentCheck,
    asset: Asset,
): PaymentStatus {
    if (!claim) return STATUSES.unverified;
    const { amount, confirmations, isOwn, received } = claim;
    return statusOf(
        {
            state,
            confirmations,
            expected: BigInt(amount),
            received: BigInt(received),
            isPayer: isOwn,
        },
        asset,
    );
}

export function requestStatus(
    check: RequestCheck,
    isPayer: boolean,
    asset: Asset,
): PaymentStatus {
    return statusOf(
        { ...check, expected: BigInt(check.request.amount), isPayer },
        asset,
    );
}
