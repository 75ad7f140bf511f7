import { DAY } from "@ecmw/wire";
import {
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    type Mined,
    totalOf,
} from "@ecmw/wire/chain";

import type { Message } from "../../conversations/index.ts";
import type { LedgerFacts } from "../activity/activity.ts";

import { type Entry, frontRunner } from "../activity/transactionRecord.ts";
import { type PaymentClaim, paymentKind, paymentRequestKind } from "./kinds.ts";

/**
 * - "unverified": the author did not prove the paying address, or the transaction was counted before.
 * - "unseen": no block holds it yet.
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

/** The states in which a payment answers a request, best first. */
export const ANSWERING: PaymentState[] = ["paid", "confirming", "unseen"];

/** A claim beside what this wallet has itself seen of the transaction. */
export interface CheckedClaim extends PaymentClaim {
    /** This wallet is the payer. */
    isOwn: boolean;
    /** The transaction that bears it out. No transaction does that for two claims. */
    mined: Mined | null;
    confirmations: number;
    state: PaymentState;
}

/** A sender's nonce, which one transaction at most can fill. */
export function slotOf({ from, nonce }: Pick<Mined, "from" | "nonce">): string {
    return `${from} ${nonce}`;
}

/** The receiver counts what reached it. The payer counts what left, since a token may keep a share. */
function bearsOut(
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

/** A dropped payment leaves its nonce to the next one, so several honest messages can name one slot. */
function checkSlot(
    rivals: PaymentClaim[],
    entry: Entry | undefined,
    { address, block, entries }: LedgerFacts,
): CheckedClaim[] {
    const mined = entry?.mined ?? null;
    const confirmations = entry?.final
        ? CONFIRMATIONS_NEEDED
        : mined
          ? confirmationsOf(mined, block)
          : 0;
    const borneOut = rivals
        .filter((claim) => mined && bearsOut(mined, claim, address))
        .sort(
            (a, b) =>
                b.datedAt - a.datedAt || a.messageId.localeCompare(b.messageId),
        );
    const winner =
        borneOut.find(({ hash }) => hash === mined?.hash) ?? borneOut[0];

    function stateOf(claim: PaymentClaim, isOwn: boolean): PaymentState {
        if (!mined) {
            const isLost =
                isOwn &&
                entries.some(({ hash, own }) => own && hash === claim.hash) &&
                !frontRunner(entries, claim.nonce);
            return isLost ? "failed" : "unseen";
        }
        if (!winner) return isOwn || !mined.succeeded ? "failed" : "mismatch";
        if (claim !== winner) return "replaced";
        if (!isOwn && mined.time < claim.datedAt - DAY) return "old";
        return confirmations < CONFIRMATIONS_NEEDED ? "confirming" : "paid";
    }
    return rivals.map((claim) => {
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
    facts: LedgerFacts,
): CheckedClaim[] {
    const slots = new Map<string, { rivals: PaymentClaim[]; entry?: Entry }>();
    for (const claim of claims) {
        const slot = slots.get(slotOf(claim)) ?? { rivals: [] };
        slot.rivals.push(claim);
        slots.set(slotOf(claim), slot);
    }
    for (const entry of facts.entries) {
        const slot = entry.mined && slots.get(slotOf(entry.mined));
        if (slot && entry.place === "block") slot.entry = entry;
    }
    return [...slots.values()].flatMap(({ entry, rivals }) =>
        checkSlot(rivals, entry, facts),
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

/** The best answer that a request has had, measured against the request's own asset and amount. */
export function checkPaymentRequest(
    message: Message,
    claims: CheckedClaim[],
): undefined | PaymentCheck {
    const request = paymentRequestKind.read(message);
    if (!request) return undefined;

    const answers = claims.filter(
        ({ amount, asset, conversationId, isOwn, mined, requestId }) =>
            requestId === message.id &&
            conversationId === message.conversationId &&
            isOwn === isFromPeer(message) &&
            asset === request.asset &&
            BigInt(amount) >= BigInt(request.amount) &&
            (isOwn || !mined || mined.block > request.afterBlock),
    );
    const [claim] = ANSWERING.flatMap((best) =>
        answers.filter(({ state }) => state === best),
    );
    return claim && { state: claim.state, claim };
}
