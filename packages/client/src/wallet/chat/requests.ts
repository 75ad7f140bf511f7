import { CONFIRMATIONS_NEEDED } from "@ecmw/wire/chain";

import type { Message } from "../../conversations/index.ts";

import { type CheckedClaim, isFromPeer } from "./claims.ts";
import { paymentRequestKind, requestClosingKind, type Sum } from "./kinds.ts";

export type Closing = ReturnType<
    typeof requestClosingKind.on
>[number]["closing"];

/** Only the chain makes a request "paid" or "partial". A closing is somebody's word. */
export type RequestState =
    "confirming" | "paid" | "partial" | "unpaid" | "unseen" | Closing;

export interface RequestCheck {
    request: Sum;
    state: RequestState;
    /** The payments that name it, in its asset. */
    payments: CheckedClaim[];
    /** What they brought, in blocks. It can exceed what was asked. */
    received: bigint;
    /** What may be paid now: nothing while it is closed or a payment is under way. */
    due: bigint;
    /** Of the payment that has the fewest. */
    confirmations: number;
}

export function mayClose(
    request: Pick<Message, "senderKey">,
    senderKey: string,
    closing: Closing,
): boolean {
    return (senderKey === request.senderKey) !== (closing === "declined");
}

/** The author's word counts first, since a request that was declined can still be settled in cash. */
export function closingOf(message: Message): Closing | undefined {
    const closings = requestClosingKind
        .on(message)
        .filter(({ closing, senderKey }) =>
            mayClose(message, senderKey, closing),
        )
        .map(({ closing }) => closing);
    return closings.find((closing) => closing !== "declined") ?? closings[0];
}

function receivedBy(payments: CheckedClaim[]): bigint {
    return payments.reduce((sum, { received }) => sum + BigInt(received), 0n);
}

/** Undefined if the message is no request, or no longer one. */
export function checkPaymentRequest(
    message: Message,
    claims: CheckedClaim[],
): RequestCheck | undefined {
    const request = paymentRequestKind.read(message);
    if (!request) return undefined;

    const payments = claims.filter(
        ({ asset, chainId, conversationId, isOwn, mined, requestId, state }) =>
            requestId === message.id &&
            conversationId === message.conversationId &&
            isOwn === isFromPeer(message) &&
            chainId === request.chainId &&
            asset === request.asset &&
            state !== "old" &&
            (isOwn || !mined || mined.block > request.afterBlock),
    );
    const asked = BigInt(request.amount);
    const confirming = payments.filter(({ state }) => state === "confirming");
    const received = receivedBy(payments);
    const closing = closingOf(message);

    function stateOf(): RequestState {
        if (received - receivedBy(confirming) >= asked) return "paid";
        if (closing === "settled") return closing;
        if (confirming.length > 0) return "confirming";
        if (closing) return closing;
        if (payments.some(({ state }) => state === "unseen")) return "unseen";
        return received > 0n ? "partial" : "unpaid";
    }
    const state = stateOf();
    return {
        request,
        state,
        payments,
        received,
        due: state === "partial" || state === "unpaid" ? asked - received : 0n,
        confirmations: Math.min(
            ...confirming.map((claim) => claim.confirmations),
            CONFIRMATIONS_NEEDED,
        ),
    };
}
