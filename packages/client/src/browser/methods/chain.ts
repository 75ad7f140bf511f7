import { toQuantity } from "ethers";
import { z } from "zod";

import { READ_METHODS, readQuerySchema } from "@ecmw/wire/chain";

import { parseParams, ProviderError } from "../providerError.ts";
import {
    type ProviderMethod,
    type ProviderRequest,
    quantityParam,
} from "./context.ts";

const chainParams = z.tuple([z.object({ chainId: quantityParam })]);

/** The wallet has one network, and never takes a node's address from a site. */
function switchChain({ params, wallet }: ProviderRequest): null {
    const [{ chainId }] = parseParams(chainParams, params);
    const { network } = wallet;
    if (chainId !== BigInt(network.chainId))
        throw new ProviderError(
            "unknownChain",
            `This wallet works on ${network.name} (${toQuantity(network.chainId)}) only.`,
        );
    return null;
}

/** The gateway is told neither who is asking nor for which site. */
function read(method: (typeof READ_METHODS)[number]): ProviderMethod {
    return async ({ params, wallet }) => {
        const reply = await wallet.readChain({
            method,
            params: parseParams(readQuerySchema.shape.params, params ?? []),
        });
        if ("result" in reply) return reply.result;
        const { code, message, data } = reply.error;
        throw new ProviderError(code, message, data);
    };
}

export const chainMethods: Record<string, ProviderMethod> = {
    ...Object.fromEntries(READ_METHODS.map((method) => [method, read(method)])),
    eth_chainId: ({ wallet }) => toQuantity(wallet.network.chainId),
    net_version: ({ wallet }) => String(wallet.network.chainId),
    wallet_addEthereumChain: switchChain,
    wallet_switchEthereumChain: switchChain,
};
