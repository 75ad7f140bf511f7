import {
    type Asset,
    CONFIRMATIONS_NEEDED,
    type Mined,
    NATIVE_ASSET,
    type Network,
    type Rejection,
    totalOf,
    type Transfer,
} from "@ecmw/wire/chain";

import { assetOrUnits, type Limit, limitOf } from "../assets/limit.ts";
import { actionOf, type CallAction, spendingOf } from "../calldata/action.ts";
import { type Classification, classify } from "./classify.ts";
import { sortAgain } from "./sortAgain.ts";
import {
    confirmationsAt,
    highestBidAt,
    isDropped,
    minedAt,
    sentCallOf,
    type TransactionRecord,
} from "./transactionRecord.ts";
import { transfersOf, wrapIn } from "./wraps.ts";

export interface Movement {
    asset: Asset;
    amount: string;
}

/** One row of the history. */
export interface Activity extends Classification {
    hash: string;
    status: "confirmed" | "dropped" | "failed" | "pending" | "replaced";
    confirmations: number;
    /** What an approval lets its counterparty take, in place of the earlier limit or on top of it. */
    approval: (Limit & { isIncrease: boolean }) | null;
    /** The sale that it pays for. */
    orderId: null | string;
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

/** The wallet signed for these, so a token that it does not know counts too. */
function intendedMovements(action: CallAction, state: WalletState): Movement[] {
    const isToken =
        "asset" in action &&
        (state.assets.has(action.asset) || !("mayBeNft" in action));
    return [
        ...new Set([...(isToken ? [action.asset] : []), NATIVE_ASSET]),
    ].flatMap((id) => {
        const amount = spendingOf(action, id);
        return amount > 0n
            ? { asset: assetOrUnits(id, state), amount: String(amount) }
            : [];
    });
}

function approvalIn(
    action: CallAction,
    state: WalletState,
): Activity["approval"] {
    if (action.type === "approve-all") {
        const amount = action.isApproved ? "1" : "0";
        return {
            ...limitOf(action.collection, amount, true, state),
            isIncrease: false,
        };
    }
    if (action.type !== "approve") return null;
    return {
        ...limitOf(action.asset, action.amount, false, state),
        isIncrease: action.isIncrease ?? false,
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
    const call = sentCallOf(record);
    const action = call
        ? actionOf(call, state.address, state.network)
        : mined && wrapIn(mined, state.address, state.network);
    const classification = classify(action, mined, state);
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
        approval: action && approvalIn(action, state),
        orderId: own?.orderId ?? null,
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
        const confirmations = confirmationsAt(record, state.block);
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

/** Pending, and not in a block yet. */
export function isWaiting({ confirmations, status }: Activity): boolean {
    return status === "pending" && confirmations === 0;
}

interface Entry {
    block: number;
    row: Activity | null;
}
type ListedEntry = Entry & { row: Activity };

/** For each set of assets, the final transactions' rows and the last order, so that a long history is built and sorted only once. */
const caches = new WeakMap<
    WalletState["assets"],
    { finished: WeakMap<TransactionRecord, Entry>; sorted: ListedEntry[] }
>();

/** Rows can share a time, and records load in no fixed order, so every tie is broken. */
function compareEntries(a: ListedEntry, b: ListedEntry): number {
    return (
        Number(isWaiting(b.row)) - Number(isWaiting(a.row)) ||
        b.row.time - a.row.time ||
        b.block - a.block ||
        (b.row.nonce ?? -1) - (a.row.nonce ?? -1) ||
        (a.row.hash < b.row.hash ? -1 : 1)
    );
}

/** Unmined transactions come first, and the rest newest first. */
export function activityOf(state: WalletState): Activity[] {
    const recent = state.records.filter(({ final }) => !final);
    let cache = caches.get(state.assets);
    if (!cache)
        caches.set(
            state.assets,
            (cache = { finished: new WeakMap(), sorted: [] }),
        );
    const { finished } = cache;
    const entries = state.records.map((record): Entry => {
        const known = finished.get(record);
        if (known) return known;
        const block = record.mined?.block ?? 0;
        const entry = { block, row: toActivity(record, state, recent) };
        if (record.final && record.place === "block")
            finished.set(record, entry);
        return entry;
    });
    cache.sorted = sortAgain(
        cache.sorted,
        entries.filter((entry): entry is ListedEntry => entry.row !== null),
        compareEntries,
    );
    return cache.sorted.map(({ row }) => row);
}
