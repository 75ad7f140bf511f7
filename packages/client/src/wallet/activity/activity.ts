import {
    type Asset,
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    type Mined,
    NATIVE_ASSET,
    type Network,
    type Rejection,
    totalOf,
} from "@ecmw/wire/chain";

import { actionOf, type CallAction } from "../calldata/action.ts";
import {
    type Entry,
    frontRunner,
    isDropped,
    minedAt,
} from "./transactionRecord.ts";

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
        | "swap";
    status: "confirmed" | "dropped" | "failed" | "pending" | "replaced";
    confirmations: number;
    counterparty: null | string;
    /** What left and what arrived; for a transaction that is not in a block, what is meant to. */
    sent: Movement[];
    received: Movement[];
    /** Null if somebody else pays it, or nobody does. */
    fee: null | { amount: string; isEstimate: boolean };
    time: number;
    /** Null for other people's transactions. */
    nonce: null | number;
    /** The transaction that took, or is bidding for, its place. */
    replacedBy: null | string;
    rejection: null | Rejection;
    /** An earlier transaction of this wallet has to go first. */
    isQueued: boolean;
    canReplace: boolean;
}

export interface LedgerFacts {
    address: string;
    network: Network;
    assets: Map<string, Asset>;
    entries: Entry[];
    block: number;
    nonce: number;
}

/** Only assets that the wallet follows, so that a made-up token cannot put a row into the history. */
function movements(
    mined: Mined,
    side: "from" | "to",
    { address, assets }: LedgerFacts,
): Movement[] {
    return [...assets.values()].flatMap((asset) => {
        const amount = totalOf(
            mined.transfers.filter(
                (moved) => moved.asset === asset.id && moved[side] === address,
            ),
        );
        return amount > 0n ? { asset, amount: String(amount) } : [];
    });
}

function intended(action: CallAction, { assets }: LedgerFacts): Movement[] {
    if (action.type === "approve" || action.type === "cancel") return [];
    const [id, amount] =
        action.type === "call"
            ? [NATIVE_ASSET, action.value]
            : [action.asset, action.amount];
    const asset = assets.get(id);
    return asset && amount !== "0" ? [{ asset, amount }] : [];
}

type Gist = Pick<Activity, "counterparty" | "kind">;

function gistOfAction(
    action: CallAction,
    { address, network }: LedgerFacts,
): Gist {
    switch (action.type) {
        case "approve":
            return { kind: "approve", counterparty: action.spender };
        case "call":
            return { kind: "call", counterparty: action.to };
        case "cancel":
            return { kind: "cancel", counterparty: address };
        case "swap":
            return { kind: "swap", counterparty: network.swap?.router ?? null };
        case "transfer":
            return {
                kind: action.to === network.onRampAddress ? "sell" : "send",
                counterparty: action.to,
            };
    }
}

/** For what was signed elsewhere: by another device, before a restore, or by somebody else. */
function gistOfMined(
    mined: Mined,
    { address, assets, network }: LedgerFacts,
): Gist {
    const followed = mined.transfers.filter(({ asset }) => assets.has(asset));
    const out = followed.find(({ from }) => from === address);
    const into = followed.find(({ from }) => from !== address);
    if (
        (out && into) ||
        (mined.from === address && mined.to === network.swap?.router)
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
): Activity["status"] {
    // Some tokens answer false and move nothing, in a transaction that the chain counts as a success.
    const movedNothing =
        action?.type === "transfer" &&
        action.amount !== "0" &&
        mined.transfers.length === 0;
    if (!mined.succeeded || movedNothing) return "failed";
    return confirmations < CONFIRMATIONS_NEEDED ? "pending" : "confirmed";
}

function describe(
    entry: Entry,
    facts: LedgerFacts,
    recent: Entry[],
): Activity | null {
    const { hash, mined, own, place } = entry;
    const action = own && actionOf(own.call, facts.address, facts.network);
    const gist = action
        ? gistOfAction(action, facts)
        : mined && gistOfMined(mined, facts);
    const nonce =
        own?.nonce ?? (mined?.from === facts.address ? mined.nonce : null);
    const [sent, received] = mined
        ? [movements(mined, "from", facts), movements(mined, "to", facts)]
        : [[], []];
    if (!gist || (nonce === null && sent.length + received.length === 0))
        return null;

    const row = {
        ...gist,
        hash,
        sent: action && sent.length === 0 ? intended(action, facts) : sent,
        received,
        time: mined?.time ?? entry.createdAt,
        nonce,
        replacedBy: null,
        rejection: null,
        isQueued: false,
        canReplace: false,
    };
    if (mined && place === "block") {
        const confirmations = entry.final
            ? CONFIRMATIONS_NEEDED
            : confirmationsOf(mined, facts.block);
        const fee =
            nonce === null ? null : { amount: mined.fee, isEstimate: false };
        return {
            ...row,
            status: statusInBlock(mined, action, confirmations),
            confirmations,
            fee,
        };
    }
    const unmined = { ...row, confirmations: 0, fee: null };
    const winner =
        nonce === null
            ? undefined
            : minedAt(facts.entries, facts.address, nonce);
    if (winner || (own && entry.final))
        return {
            ...unmined,
            status: "replaced",
            replacedBy: winner?.hash ?? null,
        };
    if (!own)
        return { ...unmined, status: isDropped(entry) ? "dropped" : "pending" };

    const leader = frontRunner(recent, own.nonce)?.hash ?? hash;
    return {
        ...unmined,
        status: isDropped(entry) ? "dropped" : "pending",
        fee: isDropped(entry)
            ? null
            : { amount: own.expectedFee, isEstimate: true },
        replacedBy: leader === hash ? null : leader,
        rejection: own.rejection,
        isQueued: own.nonce > facts.nonce,
        canReplace: leader === hash && own.nonce >= facts.nonce,
    };
}

/** Rows that can no longer change, for each set of assets. A long history is then described only once. */
const finishedRows = new WeakMap<
    LedgerFacts["assets"],
    WeakMap<Entry, Activity | null>
>();

/** What is not in a block yet comes first, and the rest newest first. */
export function activityOf(facts: LedgerFacts): Activity[] {
    const recent = facts.entries.filter(({ final }) => !final);
    const finished =
        finishedRows.get(facts.assets) ?? new WeakMap<Entry, Activity | null>();
    finishedRows.set(facts.assets, finished);
    const rowOf = (entry: Entry): Activity | null => {
        const row = finished.get(entry) ?? describe(entry, facts, recent);
        if (entry.final && entry.place === "block") finished.set(entry, row);
        return row;
    };
    const isWaiting = ({ confirmations, status }: Activity): number =>
        Number(status === "pending" && confirmations === 0);
    return facts.entries
        .flatMap((entry) => rowOf(entry) ?? [])
        .sort(
            (a, b) =>
                isWaiting(b) - isWaiting(a) ||
                b.time - a.time ||
                (b.nonce ?? 0) - (a.nonce ?? 0),
        );
}
