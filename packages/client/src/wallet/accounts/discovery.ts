import { proveAddress } from "@ecmw/crypto/identity";
import { readBalances } from "@ecmw/wire/chain";

import type { Platform } from "../../core/platform.ts";
import type { GatewayClient } from "../shared/gatewayClient.ts";

import { pacer } from "../../core/tasks/index.ts";
import { WalletError } from "../shared/errors.ts";
import { MAX_WALLET_ACCOUNTS, type WalletAccount } from "./records.ts";

/** BIP-44: a search ends after this many unused addresses in a row. */
export const GAP_LIMIT = 20;

/** The accounts from one index on, as far as there may be any. */
export async function deriveAccounts(
    { clock, primitives }: Pick<Platform, "clock" | "primitives">,
    walletRoot: Uint8Array,
    chatKey: Uint8Array,
    from: number,
    count = GAP_LIMIT,
): Promise<WalletAccount[]> {
    const yieldToUi = pacer(clock);
    const accounts: WalletAccount[] = [];
    for (
        let index = from;
        index < Math.min(from + count, MAX_WALLET_ACCOUNTS);
        index++
    ) {
        const { address, proof } = proveAddress(
            primitives,
            walletRoot,
            index,
            chatKey,
        );
        accounts.push({
            index,
            address: address.toLowerCase(),
            proof,
            name: "",
        });
        await yieldToUi();
    }
    return accounts;
}

/** Whether an address has sent a transaction, or holds ETH or one of these tokens. */
export async function isUsed(
    gateway: GatewayClient,
    chainId: number,
    address: string,
    tokens: string[],
): Promise<boolean> {
    const balances = await gateway.call(readBalances, { address, tokens });
    if (balances.chainId !== chainId)
        throw new WalletError(
            "unavailable",
            "The server is on another network than this wallet.",
        );
    return (
        balances.nonce > 0 ||
        Object.values(balances.amounts).some((amount) => amount !== "0")
    );
}
