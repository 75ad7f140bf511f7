import { JsonRpcProvider } from "ethers";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";

import { startAnvil } from "./anvil.ts";
import { deploy } from "./deploy.ts";
import {
    CHAIN_ID,
    CONTRACTS,
    DEVNET_NETWORK,
    SERVER_SETTINGS,
} from "./layout.ts";

export { CONTRACTS, DEVNET_NETWORK };

export interface DevnetOptions {
    /** Where the chain is kept between runs. Without it the chain lives in memory. */
    dataDir?: string;
    /** 1 by default. With 0, a block comes only on `evm_mine`. */
    blockSeconds?: number;
}

export interface Devnet {
    rpcUrl: string;
    /** The app's configuration for this chain. */
    network: typeof DEVNET_NETWORK;
    /** The server's `chain` option. */
    chain: typeof SERVER_SETTINGS & { rpcUrl: string };
    /** A direct line to the node, for tests that mine, fund or reorganise. */
    node: JsonRpcProvider;
    stop: () => Promise<void>;
}

/** Starts a local Ethereum chain with Uniswap, test tokens and price feeds on it. */
export async function startDevnet({
    blockSeconds = 1,
    dataDir,
}: DevnetOptions = {}): Promise<Devnet> {
    const flags = [
        ...["--chain-id", String(CHAIN_ID), "--no-mining", "--no-cors"],
        ...["--gas-limit", "60000000"],
        // Otherwise anvil spills old states into the home folder without end.
        ...["--prune-history", "128"],
    ];
    if (dataDir !== undefined) {
        await mkdir(dataDir, { recursive: true });
        flags.push(
            "--state",
            join(dataDir, "state.json"),
            "--state-interval",
            "5",
        );
    }
    const { rpcUrl, stop: stopAnvil } = await startAnvil(flags);
    const node = new JsonRpcProvider(rpcUrl, CHAIN_ID, {
        batchStallTime: 0,
        cacheTimeout: -1,
        pollingInterval: 100,
        staticNetwork: true,
    });
    const stop = async (): Promise<void> => {
        node.destroy();
        await stopAnvil();
    };
    try {
        if ((await node.getCode(CONTRACTS.router)) === "0x") await deploy(node);
        if (blockSeconds > 0)
            await node.send("evm_setIntervalMining", [blockSeconds]);
    } catch (error) {
        await stop();
        throw error;
    }
    return {
        rpcUrl,
        network: DEVNET_NETWORK,
        chain: { ...SERVER_SETTINGS, rpcUrl },
        node,
        stop,
    };
}
