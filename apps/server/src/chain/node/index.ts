import { toQuantity } from "ethers";
import { z } from "zod";

import type { Balances, BalancesQuery, Rejection } from "@ecmw/wire/chain";

import { systemClock } from "@ecmw/wire";
import { NATIVE_ASSET } from "@ecmw/wire/chain";

import type { ChainGateway } from "../gateway.ts";
import type { NodeOptions } from "../options.ts";

import { readHead } from "./blocks.ts";
import { getter, wordsOf } from "./contracts.ts";
import { readFee } from "./fee.ts";
import { searchHistory } from "./history.ts";
import { lookUp } from "./lookup.ts";
import { readPrices } from "./prices.ts";
import { createQuoter } from "./quote/index.ts";
import {
    hexBigint,
    hexNumber,
    NodeUnavailable,
    resultOf,
    Rpc,
    RpcError,
} from "./rpc.ts";
import { simulate } from "./simulate.ts";

export { NodeUnavailable, RpcError } from "./rpc.ts";

const DEFAULT_SCAN_DEPTH = 10_000;
const NO_FEEDS = { assets: {}, currencies: {}, maxAgeSeconds: 0 };

/** The specification has codes for these, but geth returns -32000 for all of them, so the message is matched. */
const BROADCAST_ERRORS: [RegExp, null | Rejection][] = [
    [/already ?(known|imported)|known transaction/i, null],
    [/nonce too low|old ?nonce/i, "nonce-used"],
    [
        /underpriced|below minimum|price too low|less than block base fee|fee ?too ?low|pool is full/i,
        "fee-too-low",
    ],
    [/insufficient ?funds|enough funds/i, "insufficient-funds"],
];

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

/** The gateway to any node that speaks Ethereum's JSON-RPC. It keeps nothing between calls. */
export function createNodeGateway({
    clock = systemClock,
    feeds = NO_FEEDS,
    network,
    rpcUrl,
    scanDepth = DEFAULT_SCAN_DEPTH,
    timeoutMs,
}: NodeOptions): ChainGateway {
    const rpc = new Rpc(rpcUrl, clock, timeoutMs);
    return {
        balances: (query) => readBalances(rpc, query),
        prices: () => readPrices(rpc, feeds),
        fee: () => readFee(rpc),
        simulate: (query) => simulate(rpc, query, network?.swap?.wrappedEth),
        lookUp: (query) => lookUp(rpc, query),
        history: (query) => searchHistory(rpc, query, scanDepth),
        quote: createQuoter(rpc, network),

        async broadcast(signed) {
            const [response] = await rpc.batch([
                ["eth_sendRawTransaction", signed],
            ]);
            if (!(response instanceof RpcError)) return null;
            const known = BROADCAST_ERRORS.find(([words]) =>
                words.test(response.message),
            );
            if (known) return known[1];
            if (response.isNodeFailure)
                throw new NodeUnavailable("The node gave no verdict.");
            return "other";
        },

        async read({ method, params }) {
            const [response] = await rpc.batch([[method, ...params]]);
            if (!(response instanceof RpcError))
                return { result: resultOf(z.json(), response) };
            const { code, data, message } = response;
            return {
                error: { code, message, ...(data !== undefined && { data }) },
            };
        },
    };
}
