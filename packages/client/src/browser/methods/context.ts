import { z } from "zod";

import type { Account } from "../../account.ts";
import type { Page } from "../approvals.ts";
import type { DecodeContext } from "../decode/summary.ts";

import { ProviderError } from "../providerError.ts";

/** One request of one page. */
export interface Asking {
    account: Account;
    page: Page;
    params: unknown;
}

export type Method = (asking: Asking) => unknown;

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

export function decodeContextOf({ account, page }: Asking): DecodeContext {
    return {
        address: account.self.address.toLowerCase(),
        chainId: account.config.network.chainId,
        origin: page.origin,
        findToken: (contract) => account.wallet.tokens.assets.get(contract),
    };
}

/** Comes before any look at the params, so that a site that is not connected cannot test a guess at the address. */
export function requireConnection({ account, page }: Asking): void {
    if (!account.browser.connections.find(page.origin))
        throw new ProviderError(
            "unauthorized",
            "This site is not connected. Call eth_requestAccounts first.",
        );
}

export function requireOwnAddress({ account }: Asking, address: string): void {
    if (address !== account.self.address.toLowerCase())
        throw new ProviderError(
            "unauthorized",
            "That address is not the connected account.",
        );
}
