import { HOUR, SECOND } from "@ecmw/wire";
import { MAINNET_CONTRACTS, NATIVE_ASSET } from "@ecmw/wire/chain";

import type { FeedOptions } from "./options.ts";

const { DAI, USDC, USDT, WETH } = MAINNET_CONTRACTS;
const ETH_FEED = "0x5f4eC3Df9cbd43714FE2740f5E3616155c5b8419";

/** Chainlink's proxy contracts. They are read through the server's own node, so no third party is contacted. */
export const MAINNET_FEEDS: FeedOptions = {
    assets: {
        [NATIVE_ASSET]: ETH_FEED,
        [WETH.toLowerCase()]: ETH_FEED,
        [USDC.toLowerCase()]: "0x8fFfFfd4AfB6115b954Bd326cbe7B4BA576818f6",
        [USDT.toLowerCase()]: "0x3E7d1eAB13ad0104d2750B8863b489D65364e32D",
        [DAI.toLowerCase()]: "0xAed0c38402a5d19df6E4c03F4E2DceD6e29c1ee9",
    },
    currencies: {
        EUR: "0xb49f677943BC038e9857d61E7d053CaA2C1734C1",
        GBP: "0x5c0Ab2d9b5a7ed9f470386e82BB36A3613cDd4b5",
        JPY: "0xBcE206caE7f0ec07b545EddE332A47C2F75bbeb3",
        CHF: "0x449d117117838fFA61263B61dA6301AA2a88B13A",
        CAD: "0xa34317DB73e77d453b1B8d04550c44D10e981C8e",
        AUD: "0x77F9710E7d0A19669A13c055F62cd80d313dF022",
    },
    // The slowest of them is written once a day.
    maxAgeSeconds: (25 * HOUR) / SECOND,
};
