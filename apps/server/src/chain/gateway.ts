import type {
    Balances,
    BalancesQuery,
    Fee,
    HistoryPage,
    HistoryQuery,
    LookupQuery,
    LookupResult,
    Prices,
    QuoteQuery,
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
    /** The swap's output amount, or null if there is no pool for it. */
    quote: (query: QuoteQuery) => Promise<null | string>;
    read: (query: ReadQuery) => Promise<ReadReply>;
}
