import { ProviderError } from "../providerError.ts";
import { accountMethods } from "./accounts.ts";
import { chainMethods } from "./chain.ts";
import { type Asking, type Method } from "./context.ts";
import { signingMethods } from "./signing.ts";
import { sendTransaction } from "./transaction.ts";
import { watchAsset } from "./watchAsset.ts";

const METHODS = new Map<string, Method>(
    Object.entries({
        ...accountMethods,
        ...chainMethods,
        ...signingMethods,
        eth_sendTransaction: sendTransaction,
        wallet_watchAsset: watchAsset,
    }),
);

/** Everything that a site can ask. What is not listed here goes nowhere. */
export function answerRequest(name: string, asking: Asking): unknown {
    const method = METHODS.get(name);
    if (!method)
        throw new ProviderError("unsupported", `${name} is not supported.`);
    return method(asking);
}
