import { z } from "zod";

import { addressSchema, NATIVE_ASSET } from "./values.ts";

export const tokenSchema = z.object({
    contract: addressSchema,
    symbol: z.string().min(1).max(16),
    name: z.string().max(48),
    decimals: z.int().min(0).max(36),
});
export type Token = z.infer<typeof tokenSchema>;

/**
 * What the wallet must not take from a server. It is part of the app's build,
 * because whoever chooses these values chooses where money goes.
 */
export const networkSchema = z
    .object({
        chainId: z.int().positive(),
        name: z.string().min(1),
        isTest: z.boolean(),
        /** Sets how often the wallet polls. */
        blockSeconds: z.number().positive().default(12),
        tokens: z.array(tokenSchema).default([]),
        /** A Uniswap v2 router and the wrapped ETH that its pools use. Without it there is no Swap. */
        swap: z
            .object({
                router: addressSchema,
                wrappedEth: addressSchema,
                /** Uniswap v3's SwapRouter (not SwapRouter02) and QuoterV2. Without them Swap uses v2 alone. */
                v3: z
                    .object({ router: addressSchema, quoter: addressSchema })
                    .optional(),
            })
            .optional(),
        /** Where Sell sends assets and Buy delivers from. Without it there is neither. */
        onRampAddress: addressSchema.optional(),
    })
    .refine(
        ({ chainId, isTest }) => chainId !== 1 || !isTest,
        "Ethereum mainnet is not a test network.",
    );
export type Network = z.infer<typeof networkSchema>;

/** ETH or a token, in the one shape that the wallet uses for both. */
export interface Asset {
    id: string;
    symbol: string;
    name: string;
    decimals: number;
}

export const ETH: Asset = {
    id: NATIVE_ASSET,
    symbol: "ETH",
    name: "Ether",
    decimals: 18,
};

export function wrappedEthToken(contract: string): Token {
    return { contract, symbol: "WETH", name: "Wrapped Ether", decimals: 18 };
}

export function assetOf({ contract, decimals, name, symbol }: Token): Asset {
    return { id: contract, symbol, name, decimals };
}

/** ETH and the tokens in the network's configuration. */
export function listedAssets(network: Network): Asset[] {
    return [ETH, ...network.tokens.map(assetOf)];
}
