import { type Network, networkSchema, wrappedEthToken } from "./network.ts";

// Tokens and contracts are as in Uniswap's default token list, SDK and list of v3 deployments.
// Each address keeps its checksum, which a test checks.
export const MAINNET_CONTRACTS = {
    USDC: "0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48",
    USDT: "0xdAC17F958D2ee523a2206206994597C13D831ec7",
    DAI: "0x6B175474E89094C44Da98b954EedeAC495271d0F",
    WETH: "0xC02aaA39b223FE8D0A0e5C4F27eAD9083C756Cc2",
    router: "0x7a250d5630B4cF539739dF2C5dAcb4c659F2488D",
    v3Router: "0xE592427A0AEce92De3Edee1F18E0157C05861564",
    v3Quoter: "0x61fFE014bA17989E743c5F6cB21bF9697530B21e",
};
const { DAI, router, USDC, USDT, v3Quoter, v3Router, WETH } = MAINNET_CONTRACTS;

/** The network of a phone build and of a production server, unless they are given another. */
export const MAINNET: Network = networkSchema.parse({
    chainId: 1,
    name: "Ethereum",
    isTest: false,
    tokens: [
        { contract: USDC, symbol: "USDC", name: "USD Coin", decimals: 6 },
        { contract: USDT, symbol: "USDT", name: "Tether USD", decimals: 6 },
        { contract: DAI, symbol: "DAI", name: "Dai", decimals: 18 },
        wrappedEthToken(WETH),
    ],
    swap: {
        router,
        wrappedEth: WETH,
        v3: { router: v3Router, quoter: v3Quoter },
    },
});
