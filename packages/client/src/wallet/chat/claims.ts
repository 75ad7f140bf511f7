import { DAY } from "@ecmw/wire";
import { CONFIRMATIONS_NEEDED, type Mined, totalOf } from "@ecmw/wire/chain";

import type { Message } from "../../conversations/index.ts";
import type { WalletState } from "../activity/activity.ts";

import {
    confirmationsAt,
    type TransactionRecord,
} from "../activity/transactionRecord.ts";
import { type PaymentClaim, paymentKind, type Progress } from "./kinds.ts";
import { progressOf } from "./progress.ts";

/**
 * The same on the payer's and the receiver's side.
 * - "unverified": the author did not prove the paying address, or the transaction was counted before.
 * - "unseen": it is not in a block yet.
 * - "dropped": the payer's node turned it down.
 * - "partial": less arrived than the message says.
 * - "mismatch": its transaction moved none of that asset to that address.
 * - "cancelled", "replaced": its nonce went to a transaction to the payer, or to any other.
 * - "old": it was made long before the message.
 */
export type PaymentState =
    | "cancelled"
    | "confirming"
    | "dropped"
    | "failed"
    | "mismatch"
    | "old"
    | "paid"
    | "partial"
    | "replaced"
    | "unseen"
    | "unverified";

/** A claim, checked against what this wallet has itself seen on the chain. */
export interface CheckedClaim extends PaymentClaim {
    isOwn: boolean;
    /** The address of this person's account that pays or is paid. */
    account: string;
    /** The transaction that matches it. A transaction matches one claim at most. */
    mined: Mined | null;
    /** What that transaction brought the receiver. */
    received: string;
    confirmations: number;
    state: PaymentState;
    /** No later block can change its state. */
    isFinal: boolean;
    /** What this device's own wallet can tell the receiver. */
    progress: Progress | undefined;
}

type AccountClaim = PaymentClaim & Pick<CheckedClaim, "isOwn">;

/** Identifies a sender's nonce, which one mined transaction at most can have. */
export function nonceKeyOf({
    from,
    nonce,
}: Pick<Mined, "from" | "nonce">): string {
    return `${from} ${nonce}`;
}

/** Both sides count what arrived, since a token may keep a share. */
function receivedIn(
    { transfers }: Mined,
    claim: AccountClaim,
    account: string,
): bigint {
    if (!claim.isOwn && claim.to !== account) return 0n;
    return totalOf(
        transfers.filter(
            ({ asset, from, to }) =>
                asset === claim.asset && from === claim.from && to === claim.to,
        ),
    );
}

/** The order never changes, or a payer could move one payment from request to request. */
function newestFirst(a: PaymentClaim, b: PaymentClaim): number {
    return (
        (b.clock ?? b.datedAt) - (a.clock ?? a.datedAt) ||
        a.messageId.localeCompare(b.messageId)
    );
}

function whyNothingArrived(claim: PaymentClaim, mined: Mined): PaymentState {
    if (!mined.succeeded) return "failed";
    if (mined.hash === claim.hash) return "mismatch";
    return mined.to === mined.from ? "cancelled" : "replaced";
}

/** A dropped payment leaves its nonce to the next one, so several honest messages can name the same nonce. */
function checkSameNonce(
    claims: AccountClaim[],
    record: TransactionRecord | undefined,
    wallet: WalletState,
): CheckedClaim[] {
    const { address: account, block } = wallet;
    const sameNonce = [...claims].sort(newestFirst);
    const mined = record?.mined;
    if (!mined) {
        return sameNonce.map((claim, index) => {
            const progress = claim.isOwn
                ? progressOf(claim, sameNonce.slice(0, index), wallet)
                : undefined;
            const waiting = (progress ?? claim.reported)?.isDropped
                ? "dropped"
                : "unseen";
            return {
                ...claim,
                account,
                mined: null,
                received: "0",
                confirmations: 0,
                state: claim.isNonceSpent ? "replaced" : waiting,
                isFinal: claim.isNonceSpent ?? false,
                progress,
            };
        });
    }

    const confirmations = confirmationsAt(record, block);
    const matching = sameNonce.filter(
        (claim) => receivedIn(mined, claim, account) > 0n,
    );
    const winner =
        matching.find(({ hash }) => hash === mined.hash) ??
        matching.find(
            (claim) =>
                receivedIn(mined, claim, account) >= BigInt(claim.amount),
        ) ??
        matching[0];
    const received = winner ? receivedIn(mined, winner, account) : 0n;

    const stateOf = (claim: AccountClaim): PaymentState => {
        if (!winner) return whyNothingArrived(claim, mined);
        if (claim !== winner) return "replaced";
        if (!claim.isOwn && mined.time < claim.datedAt - DAY) return "old";
        if (confirmations < CONFIRMATIONS_NEEDED) return "confirming";
        return received < BigInt(claim.amount) ? "partial" : "paid";
    };
    return sameNonce.map((claim) => ({
        ...claim,
        account,
        mined: claim === winner ? mined : null,
        received: String(claim === winner ? received : 0n),
        confirmations,
        state: stateOf(claim),
        isFinal: confirmations === CONFIRMATIONS_NEEDED,
        progress:
            claim.isOwn && mined.hash !== claim.hash
                ? { latestHash: mined.hash, isDropped: false }
                : undefined,
    }));
}

/** Checks the claims that concern one account. */
export function checkClaims(
    claims: AccountClaim[],
    state: WalletState,
): CheckedClaim[] {
    const byNonce = new Map<
        string,
        { sameNonce: AccountClaim[]; record?: TransactionRecord }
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

export function isFromPeer({
    conversationId,
    senderKey,
}: Pick<Message, "conversationId" | "senderKey">): boolean {
    return senderKey === conversationId;
}

/** A report and its message could disagree, so every field that the bubble shows is compared. */
export function checkPayment(
    message: Message,
    claims: CheckedClaim[],
): PaymentCheck {
    const payment = paymentKind.read(message);
    const claim = claims.find(
        (one) =>
            one.messageId === message.id &&
            one.conversationId === message.conversationId &&
            one.isOwn !== isFromPeer(message) &&
            !one.awaitsMessage &&
            one.chainId === payment?.chainId &&
            one.asset === payment.asset &&
            one.amount === payment.amount &&
            nonceKeyOf(one) === nonceKeyOf(payment),
    );
    return { state: claim?.state ?? "unverified", claim };
}
