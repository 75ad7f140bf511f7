import { getAddress, ZeroAddress } from "ethers";
import { z } from "zod";

import { addressSchema } from "@ecmw/wire/chain";

import type { PreparedRequest } from "../approvals.ts";
import type { Summary } from "../decode/summary.ts";
import type { ProviderRequest } from "./context.ts";

import { formatAmount, type Wallet, WalletError } from "../../wallet/index.ts";
import { invalidParams, parseParams } from "../providerError.ts";

/** The site's symbol and image are ignored: the symbol comes from the contract, and no image is fetched. */
const assetSchema = z.object({
    type: z.literal("ERC20"),
    options: z.object({
        address: addressSchema,
        decimals: z.coerce.number().nullish(),
    }),
});

async function toPreparedRequest(
    { tokens }: Wallet,
    isConnected: boolean,
    { address, decimals }: z.infer<typeof assetSchema>["options"],
    summary: Summary,
): Promise<PreparedRequest> {
    // The site may control the token and learns whether `balanceOf` reverted, which could leak the address bit by bit.
    const { balance, sameSymbolAs, token } = await tokens
        .inspect(address, isConnected ? undefined : ZeroAddress)
        .catch((error: unknown) => {
            throw error instanceof WalletError
                ? invalidParams(error.message)
                : error;
        });
    if (decimals != null && decimals !== token.decimals)
        throw invalidParams(
            `The site says that this token has ${decimals} decimals, but it has ${token.decimals}.`,
        );
    const held = {
        label: "Your balance",
        value: formatAmount(balance, token),
        mono: true,
    };
    const message = `Your wallet already has a different ${token.symbol}. Anyone can give a token any name.`;
    return {
        summary: {
            ...summary,
            rows: [
                { label: "Token", value: token.symbol, note: token.name },
                ...summary.rows,
                { label: "Decimals", value: String(token.decimals) },
                ...(isConnected ? [held] : []),
            ],
            warnings: sameSymbolAs ? [{ message, alarming: true }] : [],
        },
        execute: () => tokens.add(token).then(() => true),
    };
}

/** `wallet_watchAsset` (EIP-747). It asks even for a token that is there already, so a site cannot probe the list. */
export function watchAsset(request: ProviderRequest): Promise<unknown> {
    const { approvals, connections, page, params, wallet } = request;
    // Read now, with the wallet: a later connection may be to another account.
    const isConnected = !!connections.find(page.origin);
    const { options } = parseParams(assetSchema, [params].flat()[0]);
    const summary = {
        title: "Add token",
        rows: [
            {
                label: "Contract",
                value: getAddress(options.address),
                mono: true,
            },
        ],
        warnings: [],
    };
    return approvals.add(page, "token", summary, () =>
        toPreparedRequest(wallet, isConnected, options, summary),
    );
}
