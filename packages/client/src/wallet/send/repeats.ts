import { HOUR } from "@ecmw/wire";

import type { Standing } from "./review.ts";
import type { Warning } from "./warnings.ts";

import { isLive } from "../activity/transactionRecord.ts";
import { type Payment, paymentsOf } from "./knownAddresses.ts";

/** Whatever has the draft's own nonce is left out: only one of the two can go through. */
export function repeatWarnings(
    payment: Payment,
    nonce: number,
    standing: Standing,
): Warning[] {
    const { balances, entries, now } = standing;
    const twins = entries.filter(
        (entry) =>
            entry.own?.nonce !== nonce &&
            paymentsOf(entry, standing).some(
                ({ amount, asset, to }) =>
                    to === payment.to &&
                    asset === payment.asset &&
                    amount === payment.amount,
            ),
    );
    // A dropped one counts, since another node may still hold it.
    if (twins.some(({ own }) => own && own.nonce >= balances.nonce)) {
        const message =
            "You have already signed this same payment, and it can still go through. Going on may pay twice. To hurry the first one, open it and choose Speed up.";
        return [{ kind: "repeat", severe: true, message }];
    }
    if (
        twins.some(
            ({ createdAt, mined }) =>
                now - Math.max(createdAt, mined?.time ?? 0) < HOUR,
        )
    ) {
        const message =
            "You signed a payment of the same amount to this address within the last hour.";
        return [{ kind: "repeat", severe: false, message }];
    }
    return [];
}

/** A nonce below the draft's that is neither in a block nor this device's belongs to a transaction from elsewhere. */
export function elsewhereWarnings(
    nonce: number,
    { balances, entries }: Standing,
): Warning[] {
    const signedHere = new Set(
        entries
            .filter(isLive)
            .map(({ own }) => own.nonce)
            .filter((earlier) => earlier >= balances.nonce && earlier < nonce),
    );
    if (signedHere.size >= nonce - balances.nonce) return [];
    const message =
        "A transaction from another of your devices or apps is still pending, and this one will wait for it. Make sure that it is not the same payment.";
    return [{ kind: "pending-elsewhere", severe: false, message }];
}
