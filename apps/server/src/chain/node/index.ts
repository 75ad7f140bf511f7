import { toQuantity } from "ethers";

import type { Balances, BalancesQuery } from "@ecmw/wire/chain";

import { SECOND, systemClock } from "@ecmw/wire";
import { NATIVE_ASSET } from "@ecmw/wire/chain";

import type { ChainGateway } from "../gateway.ts";
import type { NodeOptions } from "../options.ts";

import { readAllowances } from "./allowances.ts";
import { readHead } from "./blocks.ts";
import { broadcast } from "./broadcast.ts";
import { getter, wordsOf } from "./contracts.ts";
import { readFee } from "./fee.ts";
import { createHistory } from "./history/index.ts";
import { lookUp } from "./lookup.ts";
import { MAX_READ_BYTES, passThrough } from "./passThrough.ts";
import { createPriceCache } from "./prices.ts";
import { createQuoter } from "./quote/index.ts";
import {
    createLane,
    hexBigint,
    hexNumber,
    type Lane,
    resultOf,
    Rpc,
} from "./rpc.ts";
import { simulate } from "./simulate.ts";

export { NodeUnavailable, RpcError } from "./rpc.ts";

const DEFAULT_SCAN_DEPTH = 10_000;
const NO_FEEDS = { assets: {}, currencies: {}, maxAgeSeconds: 0 };

/** Less than the app waits for balances, so that it hears why they are late. */
const BALANCES_TIMEOUT_MS = 4 * SECOND;

async function readBalances(
    rpc: Rpc,
    { address, tokens }: BalancesQuery,
): Promise<Balances> {
    const head = await readHead(rpc);
    const block = toQuantity(head.number);
    const [chainId, nonce, eth, ...held] = await rpc.batch([
        ["eth_chainId"],
        ["eth_getTransactionCount", address, block],
        ["eth_getBalance", address, block],
        ...tokens.map((token) => getter(token, "balanceOf", [address], block)),
    ]);
    const amounts: Balances["amounts"] = {
        [NATIVE_ASSET]: String(resultOf(hexBigint, eth)),
    };
    for (const [index, token] of tokens.entries()) {
        const [amount] = wordsOf(held[index]);
        if (amount !== undefined) amounts[token] = String(amount);
    }
    return {
        chainId: resultOf(hexNumber, chainId),
        block: head.number,
        nonce: resultOf(hexNumber, nonce),
        amounts,
    };
}

/** The gateway to any node that speaks Ethereum's JSON-RPC. It keeps nothing about a wallet between calls. */
export function createNodeGateway({
    clock = systemClock,
    feeds = NO_FEEDS,
    network,
    rpcUrl,
    scanDepth = DEFAULT_SCAN_DEPTH,
    timeoutMs,
}: NodeOptions): ChainGateway {
    const newLane = (limits = {}): Lane =>
        createLane(rpcUrl, clock, { timeoutMs, ...limits });
    const balances = new Rpc(
        newLane({ timeoutMs: timeoutMs ?? BALANCES_TIMEOUT_MS }),
    );
    const payments = new Rpc(newLane());
    const lookups = new Rpc(newLane());
    const simulations = new Rpc(newLane());
    const allowances = new Rpc(newLane());
    const sites = new Rpc(newLane({ maxReplyBytes: MAX_READ_BYTES }));
    const wrappedEth = network?.swap?.wrappedEth;
    const history = createHistory(newLane(), scanDepth, wrappedEth);
    return {
        balances: (query) => readBalances(balances, query),
        prices: createPriceCache(payments, feeds),
        fee: () => readFee(payments),
        broadcast: (signed) => broadcast(payments, signed),
        lookUp: (query) => lookUp(lookups, query, { wrappedEth }),
        simulate: (query) => simulate(simulations, query, wrappedEth),
        quote: createQuoter(simulations, network),
        read: (query) => passThrough(sites, query),
        history: history.search,
        approvals: history.searchApprovals,
        allowances: (query) => readAllowances(allowances, query),
        prepare: history.prepare,
    };
}
