import { systemClock } from "@ecmw/wire";

import type { ChainOptions } from "../chain/options.ts";

import { hexNumber, Rpc } from "../chain/node/rpc.ts";
import { SetupError } from "../setupError.ts";

/** A node on another chain stops the start. One that is down does not, since messages need no node. */
export async function checkNode(chain?: ChainOptions): Promise<string> {
    if (!chain || !("rpcUrl" in chain))
        return "ETHEREUM_RPC_URL is not set, so wallets cannot reach a network.";
    const { chainId, name } = chain.network;
    const found = await new Rpc(chain.rpcUrl, systemClock)
        .one(hexNumber, "eth_chainId")
        .catch(() => undefined);
    if (found === undefined)
        return "The node at ETHEREUM_RPC_URL does not answer. Wallets are offline until it does.";
    if (found !== chainId)
        throw new SetupError(
            `The node at ETHEREUM_RPC_URL is on chain ${found}, but ${name} is chain ${chainId}. Use another node, or describe this one's network in ECMW_NETWORK_FILE.`,
        );
    return `Wallets use ${name}, chain ${chainId}.`;
}
