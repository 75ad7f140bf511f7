import { JsonRpcProvider } from "ethers";
import { mkdtempDisposableSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it } from "vitest";

import { allSteps, deploy } from "../deploy.ts";
import { startEvm } from "../evm.ts";
import { CONTRACTS, startDevnet } from "../index.ts";

const STEPS_IN_FIRST_RELEASE = 30;

async function missingOn(node) {
    const missing = [];
    for (const [name, address] of Object.entries(CONTRACTS))
        if ((await node.getCode(address)) === "0x") missing.push(name);
    return missing;
}

it("keeps each contract at its address", async () => {
    const { node, stop } = await startDevnet({ blockSeconds: 0 });
    expect(await missingOn(node).finally(stop)).toEqual([]);
    expect(CONTRACTS).toMatchObject({
        safe: "0xa4363034e76e974e1c7a9a3d5660512d768a2685",
        secondDollar: "0xba80528dc95ab8f42df6c631b7b8ce7bec65d13f",
    });
});

it("adds Uniswap v3 to a chain that 0.1.0 saved, once", async () => {
    using folder = mkdtempDisposableSync(join(tmpdir(), "ecmw-devnet-"));
    const old = await startEvm("anvil", folder.path);
    const provider = new JsonRpcProvider(old.rpcUrl, undefined, {
        cacheTimeout: -1,
    });
    await deploy(provider, allSteps().slice(0, STEPS_IN_FIRST_RELEASE));
    expect(await missingOn(provider)).toContain("v3Router");
    provider.destroy();
    await old.stop();

    for (let start = 0; start < 2; start++) {
        const { node, stop } = await startDevnet({
            blockSeconds: 0,
            dataDir: folder.path,
            evm: "anvil",
        });
        const found = Promise.all([missingOn(node), node.getBlockNumber()]);
        expect(await found.finally(stop)).toEqual([[], 2]);
    }
});
