import {
    type Asset,
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    type Mined,
    type Network,
    type Rejection,
    totalOf,
    type Transfer,
} from "@ecmw/wire/chain";

import { actionOf, type CallAction, spendingOf } from "../calldata/action.ts";
import { isSwapRouter } from "../calldata/swap.ts";
import {
    highestBidAt,
    isDropped,
    minedAt,
    type TransactionRecord,
} from "./transactionRecord.ts";
import { transfersOf, wrapIn } from "./wraps.ts";

export interface Movement {
    asset: Asset;
    amount: string;
}

/** One row of the history. */
export interface Activity {
    hash: string;
    kind:
        | "approve"
        | "buy"
        | "call"
        | "cancel"
        | "receive"
        | "sell"
        | "send"
        | "swap"
        | "unwrap"
        | "wrap";
    status: "confirmed" | "dropped" | "failed" | "pending" | "replaced";
    confirmations: number;
    counterparty: null | string;
    /** What left and what arrived or, for a transaction that is not in a block, the intended amounts. */
    sent: Movement[];
    received: Movement[];
    /** Null if somebody else pays it, or nobody does. */
    fee: null | { amount: string; isEstimate: boolean };
    time: number;
    /** Null for other people's transactions. */
    nonce: null | number;
    /** The hash of the transaction that took its nonce, or that offers a higher fee for it. */
    replacedBy: null | string;
    rejection: null | Rejection;
    /** An earlier transaction of this wallet has to go first. */
    isQueued: boolean;
    canReplace: boolean;
}

/** What the wallet knows as of its last poll. */
export interface WalletState {
    address: string;
    network: Network;
    assets: Map<string, Asset>;
    records: TransactionRecord[];
    block: number;
    nonce: number;
}

/** Only assets that the wallet follows, so that a made-up token cannot put a row into the history. */
function movements(
    transfers: Transfer[],
    side: "from" | "to",
    { address, assets }: WalletState,
): Movement[] {
    return [...assets.values()].flatMap((asset) => {
        const amount = totalOf(
            transfers.filter(
                (moved) => moved.asset === asset.id && moved[side] === address,
            ),
        );
        return amount > 0n ? { asset, amount: String(amount) } : [];
    });
}

function intendedMovements(
    action: CallAction,
    { assets }: WalletState,
): Movement[] {
    return [...assets.values()].flatMap((asset) => {
        const amount = spendingOf(action, asset.id);
        return amount > 0n ? { asset, amount: String(amount) } : [];
    });
}

type Classification = Pick<Activity, "counterparty" | "kind">;

function classifyAction(
    action: CallAction,
    { address, network }: WalletState,
): Classification {
    switch (action.type) {
        case "approve":
        case "approve-all":
            return { kind: "approve", counterparty: action.spender };
        case "call":
            return { kind: "call", counterparty: action.to };
        case "cancel":
            return { kind: "cancel", counterparty: address };
        case "deploy":
            return { kind: "call", counterparty: null };
        case "swap":
            return { kind: "swap", counterparty: action.router };
        case "transfer":
            return {
                kind: action.to === network.onRampAddress ? "sell" : "send",
                counterparty: action.to,
            };
        case "transfer-from":
            if (action.to === address)
                return { kind: "receive", counterparty: action.from };
            return {
                kind: action.from === address ? "send" : "call",
                counterparty: action.to,
            };
        case "unwrap":
            return { kind: "unwrap", counterparty: action.asset };
        case "wrap":
            return { kind: "wrap", counterparty: action.assetOut };
    }
}

/** For a transaction that was signed elsewhere: by another device, before a restore, or by somebody else. */
function classifyMined(
    mined: Mined,
    { address, assets, network }: WalletState,
): Classification {
    const followed = mined.transfers.filter(({ asset }) => assets.has(asset));
    const out = followed.find(({ from }) => from === address);
    const into = followed.find(({ from }) => from !== address);
    if (
        (out && into) ||
        (mined.from === address && isSwapRouter(mined.to, network))
    )
        return { kind: "swap", counterparty: mined.to };
    if (out)
        return {
            kind: out.to === network.onRampAddress ? "sell" : "send",
            counterparty: out.to,
        };
    if (into)
        return {
            kind: into.from === network.onRampAddress ? "buy" : "receive",
            counterparty: into.from,
        };
    return {
        kind: mined.to === address ? "cancel" : "call",
        counterparty: mined.to,
    };
}

function statusInBlock(
    mined: Mined,
    action: CallAction | null,
    confirmations: number,
    { assets }: WalletState,
): Activity["status"] {
    // Some tokens return false and move nothing, in a transaction that the chain counts as a success.
    const movedNothing =
        action?.type === "transfer" &&
        action.amount !== "0" &&
        (!action.mayBeNft || assets.has(action.asset)) &&
        mined.transfers.length === 0;
    if (!mined.succeeded || movedNothing) return "failed";
    return confirmations < CONFIRMATIONS_NEEDED ? "pending" : "confirmed";
}

function toActivity(
    record: TransactionRecord,
    state: WalletState,
    recent: TransactionRecord[],
): Activity | null {
    const { hash, mined, own, place } = record;
    const action = own
        ? actionOf(own.call, state.address, state.network)
        : mined && wrapIn(mined, state.address, state.network);
    const classification = action
        ? classifyAction(action, state)
        : mined && classifyMined(mined, state);
    const nonce =
        own?.nonce ?? (mined?.from === state.address ? mined.nonce : null);
    const transfers = mined ? transfersOf(mined, action) : [];
    const [sent, received] = [
        movements(transfers, "from", state),
        movements(transfers, "to", state),
    ];
    if (
        !classification ||
        (nonce === null && sent.length + received.length === 0)
    )
        return null;

    const row = {
        ...classification,
        hash,
        sent:
            action && sent.length === 0
                ? intendedMovements(action, state)
                : sent,
        received,
        time: mined?.time ?? record.createdAt,
        nonce,
        replacedBy: null,
        rejection: null,
        isQueued: false,
        canReplace: false,
    };
    if (mined && place === "block") {
        const confirmations = record.final
            ? CONFIRMATIONS_NEEDED
            : confirmationsOf(mined, state.block);
        const fee =
            nonce === null ? null : { amount: mined.fee, isEstimate: false };
        return {
            ...row,
            status: statusInBlock(mined, action, confirmations, state),
            confirmations,
            fee,
        };
    }
    const unmined = { ...row, confirmations: 0, fee: null };
    const winner =
        nonce === null
            ? undefined
            : minedAt(state.records, state.address, nonce);
    if (winner || (own && record.final))
        return {
            ...unmined,
            status: "replaced",
            replacedBy: winner?.hash ?? null,
        };
    if (!own)
        return {
            ...unmined,
            status: isDropped(record) ? "dropped" : "pending",
        };

    const highestBid = highestBidAt(recent, own.nonce)?.hash ?? hash;
    return {
        ...unmined,
        status: isDropped(record) ? "dropped" : "pending",
        fee: isDropped(record)
            ? null
            : { amount: own.expectedFee, isEstimate: true },
        replacedBy: highestBid === hash ? null : highestBid,
        rejection: own.rejection,
        isQueued: own.nonce > state.nonce,
        canReplace: highestBid === hash && own.nonce >= state.nonce,
    };
}

/** Caches the rows of final transactions for each set of assets, so that a long history is built only once. */
const finishedRows = new WeakMap<
    WalletState["assets"],
    WeakMap<TransactionRecord, Activity | null>
>();

/** Unmined transactions come first, and the rest newest first. */
export function activityOf(state: WalletState): Activity[] {
    const recent = state.records.filter(({ final }) => !final);
    const finished =
        finishedRows.get(state.assets) ??
        new WeakMap<TransactionRecord, Activity | null>();
    finishedRows.set(state.assets, finished);
    const rowOf = (record: TransactionRecord): Activity | null => {
        const row = finished.get(record) ?? toActivity(record, state, recent);
        if (record.final && record.place === "block") finished.set(record, row);
        return row;
    };
    const isWaiting = ({ confirmations, status }: Activity): number =>
        Number(status === "pending" && confirmations === 0);
    return state.records
        .flatMap((record) => rowOf(record) ?? [])
        .sort(
            (a, b) =>
                isWaiting(b) - isWaiting(a) ||
                b.time - a.time ||
                (b.nonce ?? 0) - (a.nonce ?? 0),
        );
}
