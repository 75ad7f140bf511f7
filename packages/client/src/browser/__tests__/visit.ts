import { Interface } from "ethers";

import { deployTrap } from "@ecmw/devnet/trap";

import { Tab } from "./tab.ts";

export const encode = (signature, ...args) =>
    new Interface([`function ${signature}`]).encodeFunctionData(
        signature,
        args,
    );

/** A holder with a connected site, and a trap that the site can call. */
export const visitOn = (chain) => async (worldOptions?) => {
    const ana = await chain.holder(await chain.world(worldOptions), {
        tokens: { dollar: 10e6 },
    });
    const tab = await new Tab(ana.phone).connect();
    const trap = await deployTrap(chain.stranger);
    await chain.mine();
    return {
        ana,
        tab,
        trap: trap.target.toLowerCase(),
        async arm(...settings) {
            await trap.arm(...settings);
            await chain.mine();
        },
        async ask(call) {
            const id = tab.send("eth_sendTransaction", [call]);
            return { id, ...(await tab.sheet()).summary };
        },
        /** Approves the sheet, and returns the receipt. */
        async approve({ id }) {
            await tab.approve();
            await chain.mine();
            return chain.node.getTransactionReceipt(tab.replyTo(id).result);
        },
        sentCount: () => chain.node.getTransactionCount(ana.address, "pending"),
    };
};
