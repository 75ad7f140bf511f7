import { toQuantity } from "ethers";
import { z } from "zod";

import { READ_METHODS, readChain, readQuerySchema } from "@ecmw/wire/chain";

import { parseParams, ProviderError } from "../providerError.ts";
import { type Asking, type Method, quantityParam } from "./context.ts";

const READ_TIMEOUT_MS = 30_000;
const chainParams = z.tuple([z.object({ chainId: quantityParam })]);

/** The wallet has one network, and never takes a node's address from a site. */
function stayOnChain({ account, params }: Asking): null {
    const [{ chainId }] = parseParams(chainParams, params);
    const { network } = account.config;
    if (chainId !== BigInt(network.chainId))
        throw new ProviderError(
            "unknownChain",
            `This wallet works on ${network.name} (${toQuantity(network.chainId)}) only.`,
        );
    return null;
}

/** The gateway is told neither who is asking nor for which site. */
function read(method: (typeof READ_METHODS)[number]): Method {
    return async ({ account, params }) => {
        const body = {
            method,
            params: parseParams(readQuerySchema.shape.params, params ?? []),
        };
        const answer = await account.http.call(readChain, {
            attempts: 1,
            body,
            timeoutMs: READ_TIMEOUT_MS,
        });
        if ("result" in answer) return answer.result;
        const { code, message, data } = answer.error;
        throw new ProviderError(code, message, data);
    };
}

export const chainMethods: Record<string, Method> = {
    ...Object.fromEntries(READ_METHODS.map((method) => [method, read(method)])),
    eth_chainId: ({ account }) => toQuantity(account.config.network.chainId),
    net_version: ({ account }) => String(account.config.network.chainId),
    wallet_addEthereumChain: stayOnChain,
    wallet_switchEthereumChain: stayOnChain,
};
