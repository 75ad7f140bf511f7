import type { Asset, Network, Prices } from "@ecmw/wire/chain";

import { MINUTE } from "@ecmw/wire";

import type { CheckedClaim } from "./chat/verdict.ts";
import type { Activity } from "./ledger/activity.ts";
import type { HistoryExtent } from "./ledger/history.ts";
import type { Reach } from "./monitor.ts";
import type { Order } from "./orders.ts";

import { fiatValueOf } from "./fiat.ts";

const STILL_PENDING_AFTER = 30 * MINUTE;

export interface Holding {
    asset: Asset;
    /** Null until the chain has been read, or if the token's contract gives no answer. */
    amount: null | string;
    isListed: boolean;
    isAdded: boolean;
}

export interface ContactPayee {
    name: string;
    /** The address that they have proved, if they share one. */
    address: null | string;
    knowsMine: boolean;
}

/** All that the wallet's screens show. */
export interface WalletView {
    address: string;
    network: Network;
    reach: Reach;
    /** When the balances were read. */
    updatedAt: null | number;
    holdings: Holding[];
    prices: Prices;
    currency: string;
    activity: Activity[];
    history: HistoryExtent;
    orders: Order[];
    /** Contacts' names, by the address that each has proved. */
    names: Record<string, string>;
    /** Accepted contacts, by chat key. */
    payees: Record<string, ContactPayee>;
    claims: CheckedClaim[];
}

export function isStillPending(
    { status, time }: Activity,
    now: number,
): boolean {
    return status === "pending" && now - time > STILL_PENDING_AFTER;
}

export function findAsset(
    { holdings }: WalletView,
    id: string,
): Asset | undefined {
    return holdings.find(({ asset }) => asset.id === id)?.asset;
}

/** The value is null if nothing that is held has a price, and partial if only some of it has. */
export function totalValueOf({
    currency,
    holdings,
    prices,
    updatedAt,
}: WalletView): { value: null | number; isPartial: boolean } {
    const values = holdings.flatMap(({ amount, asset }) =>
        amount === null || amount === "0"
            ? []
            : [fiatValueOf(amount, asset, currency, prices)],
    );
    const priced = values.filter((value) => value !== null);
    const isUnknown =
        updatedAt === null || (values.length > 0 && priced.length === 0);
    return {
        value: isUnknown ? null : priced.reduce((sum, value) => sum + value, 0),
        isPartial: priced.length < values.length,
    };
}
