import type { Asset, Balances, Network } from "@ecmw/wire/chain";

import type { TransactionRecord } from "../activity/transactionRecord.ts";
import type { KnownAddress } from "./warnings.ts";

/** The wallet's freshly read state, which a transaction is checked against. */
export interface SendState {
    address: string;
    network: Network;
    assets: Map<string, Asset>;
    balances: Balances;
    /** Without the transaction being replaced, if there is one. */
    records: TransactionRecord[];
    knownAddresses: KnownAddress[];
    now: number;
}
