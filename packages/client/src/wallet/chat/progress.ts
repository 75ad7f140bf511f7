import type { WalletState } from "../activity/activity.ts";
import type { PaymentClaim, Progress } from "./kinds.ts";

import { highestBidAt, isDropped } from "../activity/transactionRecord.ts";
import { paymentsOf } from "../send/knownAddresses.ts";

/** How an own payment that is not in a block stands. Only the device that signed it can tell. */
export function progressOf(
    claim: PaymentClaim,
    laterAtSameNonce: PaymentClaim[],
    state: WalletState,
): Progress | undefined {
    const signed = state.records.filter(
        ({ own }) => own?.nonce === claim.nonce,
    );
    const isSignedHere = ({ hash }: PaymentClaim): boolean =>
        signed.some((record) => record.hash === hash);
    if (!isSignedHere(claim)) return undefined;

    // A device gives a nonce to a new payment only once the last one was dropped.
    const canGoThrough =
        !laterAtSameNonce.some(isSignedHere) &&
        signed
            .filter((record) => !isDropped(record))
            .flatMap((record) => paymentsOf(record, state))
            .some(({ asset, to }) => asset === claim.asset && to === claim.to);
    return {
        latestHash: highestBidAt(signed, claim.nonce)?.hash ?? claim.hash,
        isDropped: !canGoThrough,
    };
}
