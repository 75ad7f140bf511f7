import { ZeroAddress, ZeroHash } from "ethers";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import { startDevnet } from "@ecmw/devnet";
import { deployTrap } from "@ecmw/devnet/trap";

import { createNodeGateway } from "../node/index.ts";
import { startStrictNode, unsupported } from "./strictNode.ts";

let devnet;
beforeAll(async () => {
    devnet = await startDevnet({ blockSeconds: 0, evm: "anvil" });
});
afterAll(() => devnet.stop());

async function gatewayWith(quirk) {
    const node = await startStrictNode(devnet.rpcUrl, quirk);
    onTestFinished(() => node.stop());
    return createNodeGateway({ ...devnet.chain, rpcUrl: node.rpcUrl });
}

it.each([
    [1, true],
    [48, undefined],
    [null, undefined],
])(
    "with a fork that is %s hours away, isForkNear is %s",
    async (hours, isForkNear) => {
        const { timestamp } = await devnet.node.getBlock("latest");
        const config =
            hours === null
                ? unsupported("eth_config")
                : {
                      result: {
                          next: { activationTime: timestamp + hours * 3600 },
                      },
                  };
        const gateway = await gatewayWith((method) =>
            method === "eth_config" ? config : undefined,
        );
        expect((await gateway.fee()).isForkNear).toBe(isForkNear);
    },
);

const payment = {
    from: `0x${"a".repeat(40)}`,
    to: `0x${"b".repeat(40)}`,
    value: "0",
    data: "0x",
    recipient: null,
};

it("fails a call whose price is below the base fee", async () => {
    const terms = {
        gasLimit: "21000",
        maxFeePerGas: "1",
        maxPriorityFeePerGas: "1",
    };
    const { outcome } = await createNodeGateway(devnet.chain).simulate({
        ...payment,
        terms,
    });
    expect(outcome).toEqual({
        succeeds: false,
        reason: expect.stringContaining("base fee"),
    });
});

it("does not take a call that fails only in the next block for one that moves nothing", async () => {
    const calls = [
        {
            status: "0x0",
            logs: [],
            error: { message: "execution reverted: too late" },
        },
    ];
    const gateway = await gatewayWith((method) =>
        method === "eth_simulateV1" ? { result: [{ calls }] } : undefined,
    );
    expect((await gateway.simulate(payment)).outcome).toEqual({
        succeeds: false,
        reason: "execution reverted: too late",
    });
});

it("simulates in a block that a contract cannot tell by its blank fields", async () => {
    const sender = await devnet.node.getSigner(0);
    const trap = await deployTrap(sender);
    await devnet.node.send("anvil_setCoinbase", [payment.to]);
    await devnet.node.send("anvil_mine", [1, 0]);
    // The specification's defaults, which anvil does not follow.
    const gateway = await gatewayWith((method, [request] = []) => {
        if (method !== "eth_simulateV1") return;
        const [block] = request.blockStateCalls;
        block.blockOverrides = {
            feeRecipient: ZeroAddress,
            prevRandao: ZeroHash,
            ...block.blockOverrides,
        };
    });
    const paid = {
        from: sender.address.toLowerCase(),
        to: trap.target.toLowerCase(),
    };
    const { outcome } = await gateway.simulate({
        ...payment,
        ...paid,
        value: "5",
        data: trap.interface.encodeFunctionData("keepInRealBlock"),
    });
    expect(outcome.transfers).toEqual([{ ...paid, asset: "ETH", amount: "5" }]);
});
