import { JsonRpcProvider } from "ethers";

import { deploy } from "./deploy.ts";
import { type Evm, startEvm, TEST_EVM } from "./evm.ts";
import {
    CHAIN_ID,
    CONTRACTS,
    DEVNET_NETWORK,
    SERVER_SETTINGS,
} from "./layout.ts";

export { v3Pool } from "./v3Pool.ts";
export { CONTRACTS, DEVNET_NETWORK };

export interface DevnetOptions {
    /** Where the chain is kept between runs. Without it the chain lives in memory. */
    dataDir?: string;
    /** 1 by default. With 0, a block comes only on `evm_mine`. */
    blockSeconds?: number;
    /** By default the one that `TEST_EVM` names, or else anvil. */
    evm?: Evm;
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
    evm = TEST_EVM,
}: DevnetOptions = {}): Promise<Devnet> {
    const { rpcUrl, stop: stopEvm } = await startEvm(evm, dataDir);
    const node = new JsonRpcProvider(rpcUrl, CHAIN_ID, {
        batchStallTime: 0,
        cacheTimeout: -1,
        pollingInterval: 100,
        staticNetwork: true,
    });
    const stop = async (): Promise<void> => {
        node.destroy();
        await stopEvm();
    };
    try {
        await deploy(node);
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
