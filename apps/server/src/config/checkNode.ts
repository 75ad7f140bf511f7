import { systemClock } from "@ecmw/wire";

import type { ChainOptions } from "../chain/options.ts";

import {
    createLane,
    hexNumber,
    NodeForbids,
    Rpc,
    type RpcCall,
} from "../chain/node/rpc.ts";
import { SetupError } from "../setupError.ts";

const ROLLUP_CHAINS = new Set([
    // OP Mainnet, Unichain, World Chain, Mantle, Base, Mode, Ink, Blast and Zora
    ...[10, 130, 480, 5000, 8453, 34_443, 57_073, 81_457, 7_777_777],
    // Arbitrum One and Nova, ZKsync Era, Polygon zkEVM, Linea, Taiko and Scroll
    ...[42_161, 42_170, 324, 1101, 59_144, 167_000, 534_352],
    // The test networks of OP, Base and Arbitrum
    ...[11_155_420, 84_532, 421_614],
]);

/** System contracts that every chain on the OP, Arbitrum, Scroll or ZKsync stack has. */
const ROLLUP_CONTRACTS = [
    "0x420000000000000000000000000000000000000f",
    "0x0000000000000000000000000000000000000064",
    "0x5300000000000000000000000000000000000002",
    "0x000000000000000000000000000000000000800b",
];

function rollupRefusal(name: string): SetupError {
    return new SetupError(
        `${name} in ECMW_NETWORK_FILE is a rollup, which the wallet cannot use: its fees would leave out the charge for Ethereum's data, and 12 of its blocks do not make a payment final.`,
    );
}

/**
 * A rollup, a node on another chain or one that refuses this server stops the start.
 * A node that is down does not, since messages need no node.
 */
export async function checkNode(chain?: ChainOptions): Promise<string> {
    if (!chain || !("rpcUrl" in chain))
        return "ETHEREUM_RPC_URL is not set, so wallets cannot reach a network.";
    const { chainId, name } = chain.network;
    if (ROLLUP_CHAINS.has(chainId)) throw rollupRefusal(name);
    const [answer, ...codes] = await new Rpc(
        createLane(chain.rpcUrl, systemClock),
    )
        .batch([
            ["eth_chainId"],
            ...ROLLUP_CONTRACTS.map((contract): RpcCall => [
                "eth_getCode",
                contract,
                "latest",
            ]),
        ])
        .catch((error: unknown) => {
            if (!(error instanceof NodeForbids)) return [];
            throw new SetupError(
                `The node at ETHEREUM_RPC_URL refuses this server. For geth or Erigon, add --http.vhosts=${new URL(chain.rpcUrl).hostname}, or give the node's IP address.`,
            );
        });
    const found = hexNumber.safeParse(answer).data;
    if (found === undefined)
        return "The node at ETHEREUM_RPC_URL does not answer. Wallets are offline until it does.";
    if (found !== chainId)
        throw new SetupError(
            `The node at ETHEREUM_RPC_URL is on chain ${found}, but ${name} is chain ${chainId}. Use another node, or describe this one's network in ECMW_NETWORK_FILE.`,
        );
    if (codes.some((code) => typeof code === "string" && code !== "0x"))
        throw rollupRefusal(name);
    return `Wallets use ${name}, chain ${chainId}.`;
}
