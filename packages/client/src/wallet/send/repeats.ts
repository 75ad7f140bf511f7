import { DAY, HOUR } from "@ecmw/wire";

import type { Payment } from "../calldata/action.ts";
import type { SendState } from "./sendState.ts";
import type { Warning } from "./warnings.ts";

import {
    isInFlight,
    isOwn,
    isRefused,
    minedAt,
    type TransactionRecord,
} from "../activity/transactionRecord.ts";
import { paymentsOf } from "./knownAddresses.ts";

/** It failed, or another transaction took its nonce, as a cancellation does. */
function isVoid(
    record: TransactionRecord,
    { address, records }: SendState,
): boolean {
    const taker = record.own && minedAt(records, address, record.own.nonce);
    return taker
        ? taker.hash !== record.hash || !taker.mined?.succeeded
        : false;
}

/** Warns of an earlier equal payment. One with the same nonce is ignored, since only one of the two can be mined. */
export function repeatWarnings(
    payment: Payment,
    nonce: number,
    state: SendState,
): Warning[] {
    const { balances, records, now } = state;
    const duplicates = records.filter(
        (record) =>
            record.own?.nonce !== nonce &&
            paymentsOf(record, state).some(
                ({ amount, asset, to }) =>
                    to === payment.to &&
                    asset === payment.asset &&
                    amount === payment.amount,
            ) &&
            !isVoid(record, state),
    );
    // A dropped one counts, since another node may still hold it.
    if (duplicates.some(({ own }) => own && own.nonce >= balances.nonce)) {
        const message =
            "You have already signed this same payment, and it can still go through. Going on may pay twice. To hurry the first one, open it and choose Speed up.";
        return [{ kind: "repeat", severe: true, message }];
    }
    if (
        duplicates.some(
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

/** A server can refuse a transaction and still pass it on. Only another at the same nonce rules that out. */
export function refusedWarnings(
    nonce: number,
    { now, records }: SendState,
): Warning[] {
    const signedHere = records.filter(isOwn);
    const lastTaken = signedHere
        .filter(({ own }) => !isRefused(own))
        .reduce((last, { own }) => Math.max(last, own.nonce), -1);
    const isInDoubt = signedHere.some(
        ({ createdAt, own }) =>
            own.nonce > lastTaken && own.nonce < nonce && now - createdAt < DAY,
    );
    if (!isInDoubt) return [];
    const message =
        "Your last transaction was turned down, but this account has sent one since, so it may have gone through after all. Check your history and balance first, or you may pay twice.";
    return [{ kind: "repeat", severe: true, message }];
}

/** A lower nonce that is neither mined nor signed on this device belongs to a transaction from elsewhere. */
export function pendingElsewhereWarnings(
    nonce: number,
    { balances, records }: SendState,
): Warning[] {
    const signedHere = new Set(
        records
            .filter(isInFlight)
            .map(({ own }) => own.nonce)
            .filter((earlier) => earlier >= balances.nonce && earlier < nonce),
    );
    if (signedHere.size >= nonce - balances.nonce) return [];
    const message =
        "A transaction from another of your devices or apps is still pending, and this one will wait for it. Make sure that it is not the same payment.";
    return [{ kind: "pending-elsewhere", severe: false, message }];
}
