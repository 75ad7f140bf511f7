import type { Network } from "@ecmw/wire/chain";

/** Chainlink-style contracts, each giving the price of one unit in US dollars. */
export interface FeedOptions {
    /** By asset: "ETH" or a token's contract. */
    assets: Record<string, string>;
    /** By ISO 4217 code. */
    currencies: Record<string, string>;
    /** An answer older than this is no price. */
    maxAgeSeconds: number;
}

export interface ChainOptions {
    network: Network;
    /** The JSON-RPC endpoint of an Ethereum node. */
    rpcUrl: string;
    feeds?: FeedOptions;
    /** The key that pays for "Get test funds". Refused unless the network is a test network. */
    faucetKey?: string;
    /** The key of `network.onRampAddress`, and who charges the cards. */
    onRamp?: { key: string; processor: "local" };
}
