import { ProviderError } from "../providerError.ts";
import { accountMethods } from "./accounts.ts";
import { chainMethods } from "./chain.ts";
import { type ProviderMethod, type ProviderRequest } from "./context.ts";
import { signingMethods } from "./signing.ts";
import { sendTransaction } from "./transaction.ts";
import { watchAsset } from "./watchAsset.ts";

const METHODS = new Map<string, ProviderMethod>(
    Object.entries({
        ...accountMethods,
        ...chainMethods,
        ...signingMethods,
        eth_sendTransaction: sendTransaction,
        wallet_watchAsset: watchAsset,
    }),
);

/** Any method that is not in the table is refused, and never reaches the node. */
export function handleRequest(name: string, request: ProviderRequest): unknown {
    const method = METHODS.get(name);
    if (!method)
        // These are geth's words. ethers and viem look for them before they fall back to another method.
        throw new ProviderError(
            "unsupported",
            `the method ${name} does not exist / is not available`,
        );
    return method(request);
}
