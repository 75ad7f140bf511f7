import { DAY } from "@ecmw/wire";
import {
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    type Mined,
    totalOf,
} from "@ecmw/wire/chain";

import type { Message } from "../../history/index.ts";
import type { LedgerFacts } from "../ledger/activity.ts";

import { frontRunner, minedAt } from "../ledger/entry.ts";
import {
    type Claim,
    paymentKind,
    paymentRequestKind,
    type Sum,
} from "./kinds.ts";

/** A claim beside what this wallet has itself seen of the transaction. */
export interface CheckedClaim extends Claim {
    /** This wallet is the payer. */
    isOwn: boolean;
    mined: Mined | null;
    confirmations: number;
    /** How much of the claimed asset reached this wallet, or left it if it is the payer. */
    moved: string;
    /** Signed on this device, and no longer on its way. */
    isLost: boolean;
}

/**
 * - "unverified": the author did not prove the paying address, or claimed the transaction before.
 * - "unseen": no block holds it yet.
 * - "mismatch": its recipient, asset or amount is not what the message says.
 * - "old": it was made long before the message.
 */
export type PaymentState =
    | "confirming"
    | "failed"
    | "mismatch"
    | "old"
    | "paid"
    | "unseen"
    | "unverified";

export function checkClaim(
    claim: Claim,
    { address, block, entries }: LedgerFacts,
): CheckedClaim {
    const isOwn = claim.from === address;
    const entry = minedAt(entries, claim.from, claim.nonce);
    const mined = entry?.mined ?? null;
    const transfers = mined?.transfers.filter(
        ({ asset, from, to }) =>
            asset === claim.asset &&
            from === claim.from &&
            (isOwn || to === address),
    );
    return {
        ...claim,
        isOwn,
        mined,
        confirmations: entry?.final
            ? CONFIRMATIONS_NEEDED
            : mined
              ? confirmationsOf(mined, block)
              : 0,
        moved: String(totalOf(transfers ?? [])),
        isLost:
            isOwn &&
            !mined &&
            entries.some(({ hash }) => hash === claim.hash) &&
            !frontRunner(entries, claim.nonce),
    };
}

function stateOf(claim: CheckedClaim, { amount, asset }: Sum): PaymentState {
    const { confirmations, isLost, isOwn, mined, moved, sentAt } = claim;
    if (!mined) return isLost ? "failed" : "unseen";
    if (!mined.succeeded) return "failed";
    if (claim.asset !== asset || BigInt(moved) < BigInt(amount))
        return isOwn ? "failed" : "mismatch";
    if (mined.time < sentAt - DAY) return "old";
    return confirmations < CONFIRMATIONS_NEEDED ? "confirming" : "paid";
}

export interface Verdict {
    state: PaymentState;
    claim: CheckedClaim | undefined;
}

function isFromPeer({ conversationId, senderKey }: Message): boolean {
    return senderKey === conversationId;
}

export function verdictOnPayment(
    message: Message,
    claims: CheckedClaim[],
): Verdict {
    const payment = paymentKind.read(message);
    const claim = claims.find(
        ({ chainId, conversationId, from, isOwn, messageId, nonce }) =>
            isOwn !== isFromPeer(message) &&
            chainId === payment?.chainId &&
            messageId === message.id &&
            conversationId === message.conversationId &&
            from === payment.from &&
            nonce === payment.nonce,
    );
    return {
        state: payment && claim ? stateOf(claim, payment) : "unverified",
        claim,
    };
}

/** The best answer that a request has had, measured against the request's own asset and amount. */
export function verdictOnRequest(
    message: Message,
    claims: CheckedClaim[],
): undefined | Verdict {
    const request = paymentRequestKind.read(message);
    if (!request) return undefined;

    const verdicts = claims
        .filter(
            ({ conversationId, isOwn, requestId }) =>
                requestId === message.id &&
                conversationId === message.conversationId &&
                isOwn === isFromPeer(message),
        )
        .filter(
            ({ isOwn, mined }) =>
                isOwn || !mined || mined.block > request.afterBlock,
        )
        .map((claim) => ({ claim, state: stateOf(claim, request) }));
    return ["paid", "confirming", "unseen"].flatMap((best) =>
        verdicts.filter(({ state }) => state === best),
    )[0];
}
