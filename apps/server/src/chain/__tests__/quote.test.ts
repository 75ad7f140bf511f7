import { Contract, parseEther } from "ethers";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import { CONTRACTS, startDevnet, v3Pool } from "@ecmw/devnet";

import { createNodeGateway } from "../node/index.ts";
import { startStrictNode } from "./strictNode.ts";

let devnet, holder;
beforeAll(async () => {
    devnet = await startDevnet({ blockSeconds: 0 });
    holder = await devnet.node.getSigner(0);
    for (const name of ["dollar", "legacyToken"])
        await new Contract(
            CONTRACTS[name],
            ["function mint(address, uint256)"],
            holder,
        ).mint(holder.address, 100e6);
    await holder.sendTransaction({
        ...v3Pool({
            reserves: [
                [CONTRACTS.falseToken, parseEther("2500")],
                [CONTRACTS.wrappedEth, parseEther("1")],
            ],
            fee: 10_000,
            ticks: 2000,
        }),
        gasLimit: 50_000_000,
    });
    await devnet.node.send("evm_mine", []);
});
afterAll(() => devnet.stop());

async function quoterWith(quirk = () => undefined, options = {}) {
    const node = await startStrictNode(devnet.rpcUrl, quirk);
    onTestFinished(() => node.stop());
    const gateway = createNodeGateway({
        ...devnet.chain,
        rpcUrl: node.rpcUrl,
        ...options,
    });
    return async (from, to, amount) => {
        const { quotes } = await gateway.quote({
            address: holder.address.toLowerCase(),
            tokenIn: CONTRACTS[from],
            tokenOut: CONTRACTS[to],
            amount: String(amount),
        });
        return quotes.map(
            ({ amountOut, exchange, fees }) =>
                `${exchange} ${fees.join("+")} ${amountOut}`,
        );
    };
}

it("quotes each exchange's best routes, in few calls", async () => {
    let calls = 0;
    const quote = await quoterWith(() => void calls++);
    expect(await quote("wrappedEth", "wholeToken", parseEther("1"))).toEqual([
        "v2 3000 2490",
    ]);
    calls = 0;
    expect(await quote("dollar", "legacyToken", 100e6)).toEqual([
        "v2 3000+3000 99392984",
        "v3 100 99989990",
    ]);
    expect(calls).toBe(18);
    calls = 0;
    await quote("wrappedEth", "dollar", parseEther("1"));
    expect(calls).toBe(7);
});

it("gives no quote without a pool, or from one that would run dry", async () => {
    const quote = await quoterWith();
    expect(await quote("wrappedEth", "safe", 1000)).toEqual([]);
    expect(
        await quote("wrappedEth", "falseToken", parseEther("0.01")),
    ).toHaveLength(1);
    expect(await quote("wrappedEth", "falseToken", parseEther("1"))).toEqual(
        [],
    );
});

it("quotes v2 alone for a network without v3", async () => {
    const swap = { ...devnet.network.swap, v3: undefined };
    const quote = await quoterWith(undefined, {
        network: { ...devnet.network, swap },
    });
    expect(await quote("dollar", "legacyToken", 100e6)).toEqual([
        "v2 3000+3000 99392984",
    ]);
});

it("takes only listed tokens to v3 where the node cannot try a transfer", async () => {
    const quote = await quoterWith((method) =>
        method === "eth_simulateV1"
            ? { error: { code: -32601, message: "no such method" } }
            : undefined,
    );
    expect(await quote("dollar", "wrappedEth", 100e6)).toHaveLength(2);
    expect(await quote("dollar", "legacyToken", 100e6)).toHaveLength(1);
});

it("does not take a node's failure for a missing pool", async () => {
    let isBusy = false;
    const quote = await quoterWith((_, [{ to }]) =>
        isBusy && to === CONTRACTS.v3Quoter
            ? { error: { code: -32005, message: "limit exceeded" } }
            : undefined,
    );
    expect(await quote("wrappedEth", "dollar", 1e15)).toHaveLength(2);
    isBusy = true;
    await expect(quote("wrappedEth", "dollar", 1e15)).rejects.toThrow();
});
