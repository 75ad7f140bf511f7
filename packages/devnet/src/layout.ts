import { getCreateAddress, id, Wallet } from "ethers";

export const CHAIN_ID = 31337;

/** Anyone can derive these keys. They hold nothing but this chain's play money. */
function publicKnowledgeKey(role: string): Wallet {
    return new Wallet(id(`ecmw devnet ${role}`));
}

export const DEPLOYER = publicKnowledgeKey("deployer");
export const FAUCET = publicKnowledgeKey("faucet");
export const ON_RAMP = publicKnowledgeKey("on-ramp");

/** In order of deployment. Each address follows from the deployer's nonce. */
export const FIRST_CONTRACTS = [
    "wrappedEth",
    "factory",
    "router",
    "dollar",
    "legacyToken",
    "wholeToken",
    "falseToken",
    "feeToken",
    "ethFeed",
    "dollarFeed",
    "eurFeed",
    "gbpFeed",
    "jpyFeed",
    "chfFeed",
    "cadFeed",
    "audFeed",
    "safe",
] as const;

/** These follow the transactions that fill the v2 pools, and so start at this nonce. */
const LATER_NONCE = 30;
export const LATER_CONTRACTS = [
    "v3Factory",
    "v3Router",
    "v3Quoter",
    "v3Liquidity",
    "secondDollar",
] as const;

export type ContractName = (
    typeof FIRST_CONTRACTS | typeof LATER_CONTRACTS
)[number];

function addressesOf(
    names: readonly ContractName[],
    firstNonce: number,
): [ContractName, string][] {
    return names.map((name, index) => [
        name,
        getCreateAddress({
            from: DEPLOYER.address,
            nonce: firstNonce + index,
        }).toLowerCase(),
    ]);
}

export const CONTRACTS = Object.fromEntries([
    ...addressesOf(FIRST_CONTRACTS, 0),
    ...addressesOf(LATER_CONTRACTS, LATER_NONCE),
]) as Record<ContractName, string>;

export const DOLLAR = {
    contract: CONTRACTS.dollar,
    symbol: "TUSD",
    name: "Test Dollar",
    decimals: 6,
};

/** The app's configuration for the local chain: the same on every machine. */
export const DEVNET_NETWORK = {
    chainId: CHAIN_ID,
    name: "Local test network",
    isTest: true,
    blockSeconds: 1,
    tokens: [DOLLAR],
    swap: {
        router: CONTRACTS.router,
        wrappedEth: CONTRACTS.wrappedEth,
        v3: { router: CONTRACTS.v3Router, quoter: CONTRACTS.v3Quoter },
    },
    onRampAddress: ON_RAMP.address.toLowerCase(),
};

/** The server's chain options, apart from the node's URL. */
export const SERVER_SETTINGS = {
    network: DEVNET_NETWORK,
    feeds: {
        assets: {
            ETH: CONTRACTS.ethFeed,
            [CONTRACTS.dollar]: CONTRACTS.dollarFeed,
        },
        currencies: {
            EUR: CONTRACTS.eurFeed,
            GBP: CONTRACTS.gbpFeed,
            JPY: CONTRACTS.jpyFeed,
            CHF: CONTRACTS.chfFeed,
            CAD: CONTRACTS.cadFeed,
            AUD: CONTRACTS.audFeed,
        },
        maxAgeSeconds: 25 * 3600,
    },
    faucetKey: FAUCET.privateKey,
    onRamp: { key: ON_RAMP.privateKey, processor: "local" as const },
};
