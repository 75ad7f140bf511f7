import type {
    Balances,
    BalancesQuery,
    Fee,
    HistoryPage,
    HistoryQuery,
    LookupQuery,
    Prices,
    QuoteQuery,
    ReadAnswer,
    ReadQuery,
    Rejection,
    Simulation,
    SimulationQuery,
    Whereabouts,
} from "@ecmw/wire/chain";

/** All that the server asks of a chain. A method rejects only if the chain cannot be consulted. */
export interface ChainGateway {
    balances: (query: BalancesQuery) => Promise<Balances>;
    prices: () => Promise<Prices>;
    fee: () => Promise<Fee>;
    simulate: (query: SimulationQuery) => Promise<Simulation>;
    /** Null means that the node has the transaction, whether from this call or an earlier one. */
    broadcast: (signed: string) => Promise<null | Rejection>;
    /** One answer for each hash, in order. */
    lookUp: (query: LookupQuery) => Promise<Whereabouts[]>;
    history: (query: HistoryQuery) => Promise<HistoryPage>;
    /** What the swap would give, or null if there is no pool for it. */
    quote: (query: QuoteQuery) => Promise<null | string>;
    read: (query: ReadQuery) => Promise<ReadAnswer>;
}
