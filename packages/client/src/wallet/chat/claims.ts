import { DAY } from "@ecmw/wire";
import {
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    type Mined,
    totalOf,
} from "@ecmw/wire/chain";

import type { Message } from "../../conversations/index.ts";
import type { WalletState } from "../activity/activity.ts";

import {
    highestBidAt,
    type TransactionRecord,
} from "../activity/transactionRecord.ts";
import { type PaymentClaim, paymentKind, paymentRequestKind } from "./kinds.ts";

/**
 * - "unverified": the author did not prove the paying address, or the transaction was counted before.
 * - "unseen": it is not in a block yet.
 * - "mismatch": its recipient, asset or amount is not what the message says.
 * - "replaced": its nonce went to the payment of another message.
 * - "old": it was made long before the message.
 */
export type PaymentState =
    | "confirming"
    | "failed"
    | "mismatch"
    | "old"
    | "paid"
    | "replaced"
    | "unseen"
    | "unverified";

/** The states in which a payment settles a request, best first. */
export const SETTLING_STATES: PaymentState[] = ["paid", "confirming", "unseen"];

/** A claim, checked against what this wallet has itself seen on the chain. */
export interface CheckedClaim extends PaymentClaim {
    /** This wallet is the payer. */
    isOwn: boolean;
    /** The transaction that matches it. A transaction matches one claim at most. */
    mined: Mined | null;
    confirmations: number;
    state: PaymentState;
}

/** Identifies a sender's nonce, which one mined transaction at most can have. */
export function nonceKeyOf({
    from,
    nonce,
}: Pick<Mined, "from" | "nonce">): string {
    return `${from} ${nonce}`;
}

/** The receiver counts what reached it. The payer counts what left, since a token may keep a share. */
function matchesClaim(
    { transfers }: Mined,
    claim: PaymentClaim,
    address: string,
): boolean {
    const isOwn = claim.from === address;
    const left = transfers.filter(
        ({ asset, from }) => asset === claim.asset && from === claim.from,
    );
    const arrived = left.filter(
        ({ to }) => to === (isOwn ? claim.to : address),
    );
    return (
        arrived.length > 0 &&
        totalOf(isOwn ? left : arrived) >= BigInt(claim.amount)
    );
}

/** A dropped payment leaves its nonce to the next one, so several honest messages can name the same nonce. */
function checkSameNonce(
    sameNonce: PaymentClaim[],
    record: TransactionRecord | undefined,
    { address, block, records }: WalletState,
): CheckedClaim[] {
    const mined = record?.mined ?? null;
    const confirmations = record?.final
        ? CONFIRMATIONS_NEEDED
        : mined
          ? confirmationsOf(mined, block)
          : 0;
    const matching = sameNonce
        .filter((claim) => mined && matchesClaim(mined, claim, address))
        .sort(
            (a, b) =>
                b.datedAt - a.datedAt || a.messageId.localeCompare(b.messageId),
        );
    const winner =
        matching.find(({ hash }) => hash === mined?.hash) ?? matching[0];

    function stateOf(claim: PaymentClaim, isOwn: boolean): PaymentState {
        if (!mined) {
            const isLost =
                isOwn &&
                records.some(({ hash, own }) => own && hash === claim.hash) &&
                !highestBidAt(records, claim.nonce);
            return isLost ? "failed" : "unseen";
        }
        if (!winner) return isOwn || !mined.succeeded ? "failed" : "mismatch";
        if (claim !== winner) return "replaced";
        if (!isOwn && mined.time < claim.datedAt - DAY) return "old";
        return confirmations < CONFIRMATIONS_NEEDED ? "confirming" : "paid";
    }
    return sameNonce.map((claim) => {
        const isOwn = claim.from === address;
        return {
            ...claim,
            isOwn,
            mined: claim === winner ? mined : null,
            confirmations,
            state: stateOf(claim, isOwn),
        };
    });
}

export function checkClaims(
    claims: PaymentClaim[],
    state: WalletState,
): CheckedClaim[] {
    const byNonce = new Map<
        string,
        { sameNonce: PaymentClaim[]; record?: TransactionRecord }
    >();
    for (const claim of claims) {
        const group = byNonce.get(nonceKeyOf(claim)) ?? { sameNonce: [] };
        group.sameNonce.push(claim);
        byNonce.set(nonceKeyOf(claim), group);
    }
    for (const record of state.records) {
        const group = record.mined && byNonce.get(nonceKeyOf(record.mined));
        if (group && record.place === "block") group.record = record;
    }
    return [...byNonce.values()].flatMap(({ record, sameNonce }) =>
        checkSameNonce(sameNonce, record, state),
    );
}

export interface PaymentCheck {
    state: PaymentState;
    claim: CheckedClaim | undefined;
}

function isFromPeer({ conversationId, senderKey }: Message): boolean {
    return senderKey === conversationId;
}

export function checkPayment(
    message: Message,
    claims: CheckedClaim[],
): PaymentCheck {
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
    return { state: claim?.state ?? "unverified", claim };
}

/** The best payment for a request, among those that cover its asset and amount. */
export function checkPaymentRequest(
    message: Message,
    claims: CheckedClaim[],
): undefined | PaymentCheck {
    const request = paymentRequestKind.read(message);
    if (!request) return undefined;

    const payments = claims.filter(
        ({ amount, asset, conversationId, isOwn, mined, requestId }) =>
            requestId === message.id &&
            conversationId === message.conversationId &&
            isOwn === isFromPeer(message) &&
            asset === request.asset &&
            BigInt(amount) >= BigInt(request.amount) &&
            (isOwn || !mined || mined.block > request.afterBlock),
    );
    const [claim] = SETTLING_STATES.flatMap((best) =>
        payments.filter(({ state }) => state === best),
    );
    return claim && { state: claim.state, claim };
}
