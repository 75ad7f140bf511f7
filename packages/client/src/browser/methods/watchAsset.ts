import { getAddress, ZeroAddress } from "ethers";
import { z } from "zod";

import { addressSchema } from "@ecmw/wire/chain";

import type { Offer } from "../approvals.ts";
import type { Summary } from "../decode/summary.ts";
import type { Asking } from "./context.ts";

import { formatAmount, WalletError } from "../../wallet/index.ts";
import { invalidParams, parseParams } from "../providerError.ts";

/** The site's name and picture for the token are not read: the contract gives the one, and nothing fetches the other. */
const assetSchema = z.object({
    type: z.literal("ERC20"),
    options: z.object({
        address: addressSchema,
        decimals: z.coerce.number().nullish(),
    }),
});

async function offerOf(
    { account, page }: Asking,
    { address, decimals }: z.infer<typeof assetSchema>["options"],
    summary: Summary,
): Promise<Offer> {
    const { tokens } = account.wallet;
    // The site may have written the token, and learns whether `balanceOf` failed. That could spell out an address.
    const isConnected = !!account.browser.connections.find(page.origin);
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
        carryOut: () => tokens.add(token).then(() => true),
    };
}

/** `wallet_watchAsset` (EIP-747). It asks even for a token that is there already, so a site cannot probe the list. */
export function watchAsset(asking: Asking): Promise<unknown> {
    const { account, page, params } = asking;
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
    return account.browser.approvals.ask(page, "token", summary, () =>
        offerOf(asking, options, summary),
    );
}
