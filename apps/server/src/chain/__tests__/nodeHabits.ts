export const error = (code, message) => ({ error: { code, message } });

/**
 * What each node does as it comes, from the clients' source of January 2027. Erigon and reth are also
 * tried with the `ots` and `trace` modules, which operators often add.
 */
const reth = {
    logRange: 100_000,
    tooWide: error(-32602, "query exceeds max block range 100000"),
    stateDepth: 10_064,
    noState: error(-32603, "state at block #1 is pruned"),
    refusals: {
        known: error(-32000, "already known"),
        replacement: error(-32000, "replacement transaction underpriced"),
        nonce: error(-32000, "nonce too low: next nonce 1, tx nonce 0"),
        funds: error(
            -32003,
            "insufficient funds for gas * price + value: have 0 want 1",
        ),
        delegated: error(
            -32003,
            "in-flight transaction limit reached for delegated accounts",
        ),
    },
};
const erigon = {
    logRange: 1000,
    tooWide: error(
        -32602,
        "query block range exceeds server limit, narrow your filter: 1000",
    ),
    indexDepth: 262_144,
    stateDepth: 262_144,
    noState: error(4444, "old data not available due to pruning"),
    refusals: {
        known: error(-32000, "INTERNAL_ERROR: existing txn with same hash"),
        replacement: error(
            -32000,
            "FEE_TOO_LOW: could not replace existing tx",
        ),
        nonce: error(-32000, "STALE: nonce too low"),
        funds: error(-32000, "INTERNAL_ERROR: insufficient funds"),
        delegated: error(
            -32000,
            "INVALID: in-flight transaction limit reached for delegated account",
        ),
    },
};
export const NODES = {
    geth: {
        indexDepth: 2_350_000,
        stateDepth: 128,
        noState: error(-32000, "historical state is not available"),
        refusals: {
            ...reth.refusals,
            funds: error(
                -32000,
                "insufficient funds for gas * price + value: balance 0, tx cost 1, overshot 1",
            ),
            delegated: error(-32000, "gapped-nonce tx from delegated accounts"),
        },
    },
    reth,
    "reth with ots and trace": {
        ...reth,
        ots: error(-32603, "unimplemented"),
        traceRange: 100,
    },
    Erigon: erigon,
    "Erigon as an archive with ots and trace": {
        ...erigon,
        indexDepth: undefined,
        stateDepth: Infinity,
        ots: true,
        traceRange: 1000,
    },
    Nethermind: {
        logRange: 10_000,
        tooWide: error(
            -32602,
            "Logs request reads 100000 blocks without the log index, over the maximum of 10000 per request.",
        ),
        indexDepth: 2_350_000,
        stateDepth: 128,
        noState: error(-32002, "No state available for block"),
        traceRange: Infinity,
        refusals: {
            ...reth.refusals,
            nonce: error(-32000, "nonce too low"),
            funds: error(-32000, "insufficient funds for gas * price + value"),
            delegated: error(-32000, "delegation nonce gap"),
        },
    },
};
