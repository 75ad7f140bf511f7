import type { Clock } from "@ecmw/wire";
import type { Network } from "@ecmw/wire/chain";

import type { ChainGateway } from "./gateway.ts";
import type { CardProcessor } from "./orders/cardProcessor.ts";

/** Chainlink-style contracts, each giving the price of one unit in US dollars. */
export interface FeedOptions {
    /** By asset: "ETH" or a token's contract. */
    assets: Record<string, string>;
    /** By ISO 4217 code. */
    currencies: Record<string, string>;
    /** A price older than this is ignored. */
    maxAgeSeconds: number;
}

export interface NodeOptions {
    /** The JSON-RPC endpoint of an Ethereum node. */
    rpcUrl: string;
    /** For timeouts, and for the age of blocks and prices. The system's by default, since the node keeps the real date. */
    clock?: Clock;
    feeds?: FeedOptions;
    /** Names the exchanges. Without it there are no quotes. */
    network?: Network;
    /** How many blocks below the head are read whole for ETH from before the fork. */
    scanDepth?: number;
    /** How long the node has for one batch of calls. 10 s by default. */
    timeoutMs?: number;
}

export type ChainOptions = (NodeOptions | { gateway: ChainGateway }) & {
    network: Network;
    /** The key that pays for "Get test funds". Refused unless the network is a test network. */
    faucetKey?: string;
    /** The key of `network.onRampAddress`, and who charges the cards. "local" is for test networks only. */
    onRamp?: { key: string; processor: CardProcessor | "local" };
};
