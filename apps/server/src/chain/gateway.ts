import type {
    AllowanceLimit,
    AllowancesQuery,
    ApprovalsPage,
    ApprovalsQuery,
    Balances,
    BalancesQuery,
    Fee,
    HistoryPage,
    HistoryQuery,
    LookupQuery,
    LookupResult,
    Prices,
    QuoteQuery,
    Quotes,
    ReadQuery,
    ReadReply,
    Rejection,
    Simulation,
    SimulationQuery,
} from "@ecmw/wire/chain";

/** The server's interface to a chain. A method rejects only if the chain cannot be reached. */
export interface ChainGateway {
    balances: (query: BalancesQuery) => Promise<Balances>;
    prices: () => Promise<Prices>;
    fee: () => Promise<Fee>;
    simulate: (query: SimulationQuery) => Promise<Simulation>;
    /** Null means that the node has the transaction, whether from this call or an earlier one. */
    broadcast: (signed: string) => Promise<null | Rejection>;
    /** One result for each hash, in order. */
    lookUp: (query: LookupQuery) => Promise<LookupResult[]>;
    history: (query: HistoryQuery) => Promise<HistoryPage>;
    approvals: (query: ApprovalsQuery) => Promise<ApprovalsPage>;
    /** One result for each key, in order. Null if the contract does not answer. */
    allowances: (query: AllowancesQuery) => Promise<(AllowanceLimit | null)[]>;
    /** The routes that could take the swap. None if it has no pool. */
    quote: (query: QuoteQuery) => Promise<Quotes>;
    /** Work that need not wait for the first wallet. If it fails, that wallet's call does it. */
    prepare?: () => Promise<unknown>;
    read: (query: ReadQuery) => Promise<ReadReply>;
}
