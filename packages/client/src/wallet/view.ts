import type { Asset, Network, Prices } from "@ecmw/wire/chain";

import { MINUTE } from "@ecmw/wire";

import type { Activity } from "./activity/activity.ts";
import type { HistoryCoverage } from "./activity/historyScanner.ts";
import type { AllowancesView } from "./allowances/allowances.ts";
import type { Connectivity } from "./assets/balanceMonitor.ts";
import type { Order } from "./trade/orders.ts";

import { fiatValueOf } from "./assets/fiat.ts";

const STILL_PENDING_AFTER = 30 * MINUTE;

export interface Holding {
    asset: Asset;
    /** Null until the chain has been read, or if the token's contract does not reply. */
    amount: null | string;
    isListed: boolean;
    isAdded: boolean;
}

/** What screens show of an account, but for its transactions, which are costly to list. */
export interface WalletOverview {
    address: string;
    network: Network;
    connectivity: Connectivity;
    /** When the balances were read. */
    updatedAt: null | number;
    holdings: Holding[];
    prices: Prices;
    currency: string;
    history: HistoryCoverage;
    orders: Order[];
    allowances: AllowancesView;
    /** The names of known people, by address. */
    names: Record<string, string>;
}

/** All that the wallet's screens show. */
export interface WalletView extends WalletOverview {
    activity: Activity[];
}

export function isStillPending(
    { status, time }: Activity,
    now: number,
): boolean {
    return status === "pending" && now - time > STILL_PENDING_AFTER;
}

export function findAsset(
    { holdings }: WalletOverview,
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
}: WalletOverview): { value: null | number; isPartial: boolean } {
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
