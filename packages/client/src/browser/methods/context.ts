import { z } from "zod";

import type { Approvals, PreparedRequest, SitePage } from "../approvals.ts";
import type { Connections } from "../connections.ts";
import type { DecodeContext, Summary } from "../decode/summary.ts";

import {
    fiatValueOf,
    formatFiat,
    type Wallet,
    type Warning,
} from "../../wallet/index.ts";
import { ProviderError } from "../providerError.ts";

/** One call from a page, with the services that handle it. */
export interface ProviderRequest {
    approvals: Approvals;
    connections: Connections;
    page: SitePage;
    params: unknown;
    /** The account that the site is connected to. */
    wallet: Wallet;
}

export type ProviderMethod = (request: ProviderRequest) => unknown;

const NOT_HEX = "must be a hex number, such as 0x1";

/** Numbers on the wire are hex. Bare digits could be meant either way, so only 0 is taken without `0x`. */
export const quantityParam = z
    .union(
        [
            z.string().regex(/^(0|0x[\da-f]{0,64})$/i, NOT_HEX),
            z.int().nonnegative(),
        ],
        NOT_HEX,
    )
    .transform((value) => (/^0x$/i.test(String(value)) ? 0n : BigInt(value)));

export function decodeContextOf({
    page,
    wallet,
}: Pick<ProviderRequest, "page" | "wallet">): DecodeContext {
    return {
        address: wallet.address,
        chainId: wallet.network.chainId,
        network: wallet.network,
        origin: page.origin,
        findToken: (contract) => wallet.tokens.assets.get(contract),
        worthOf(units, asset) {
            const { currency, prices } = wallet.overview;
            const worth = fiatValueOf(units, asset, currency, prices);
            return worth === null ? undefined : formatFiat(worth, currency);
        },
    };
}

/** The wallet's severe warnings are red, and need a second confirmation. */
export function withWalletWarnings(
    summary: Summary,
    warnings: Warning[],
): Omit<PreparedRequest, "execute"> {
    return {
        summary: {
            ...summary,
            warnings: [
                ...summary.warnings,
                ...warnings.map(({ severe, message }) => ({
                    message,
                    alarming: severe,
                })),
            ],
        },
        needsSecondConfirmation: warnings.some(({ severe }) => severe),
    };
}

/** Call this before reading the params, so that an unconnected site cannot test a guess at the address. */
export function requireConnection({
    connections,
    page,
}: Pick<ProviderRequest, "connections" | "page">): void {
    if (!connections.find(page.origin))
        throw new ProviderError(
            "unauthorized",
            "This site is not connected. Call eth_requestAccounts first.",
        );
}

export function requireOwnAddress(wallet: Wallet, address: string): void {
    if (address !== wallet.address)
        throw new ProviderError(
            "unauthorized",
            "That address is not the connected account.",
        );
}
