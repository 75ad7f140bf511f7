import { parseUnits, toQuantity, Transaction, Wallet } from "ethers";
import { describe, expect, it, onTestFinished } from "vitest";

import { startDevnet } from "@ecmw/devnet";
import { createNodeGateway } from "@ecmw/server/chain";
import { gasLimitFor, transferCall } from "@ecmw/wire/chain";

import {
    CONSENT,
    CONTRACTS,
    eth,
    kindsOf,
    newAddress,
    useChain,
} from "./support.ts";

const chain = useChain();
const { dollar } = CONTRACTS;

it("sends a token to somebody who empties their balance earlier in the block", async () => {
    const ana = await chain.holder(await chain.world(), {
        tokens: { dollar: 10 },
    });
    const token = chain.contract("dollar");
    const to = chain.stranger.address.toLowerCase();
    await token.mint(to, 5);
    await chain.mine();

    const hash = await ana.send(to, 2n, dollar);
    const first = parseUnits("150", "gwei");
    await token.transfer(newAddress(), 5, {
        maxFeePerGas: first,
        maxPriorityFeePerGas: first,
    });
    await chain.mine();
    expect(await chain.node.getTransactionReceipt(hash)).toMatchObject({
        index: 1,
        status: 1,
    });
    expect(await token.balanceOf(to)).toBe(2n);
});

it("keeps to the highest valid limit, which the fork raises", () => {
    const limit = (gas, fee, least?) =>
        gasLimitFor(
            { to: dollar, value: "0", data: "0x01" },
            { gas },
            fee,
            least,
        );
    expect(limit("50000", {}, 30_000_000n)).toBe(2n ** 24n);
    expect(limit("50000", { maxGas: "60000000" }, 30_000_000n)).toBe(
        30_000_000n,
    );
    expect(limit("24000000", { maxGas: "60000000" })).toBeGreaterThan(
        32_000_000n,
    );
});

describe("a Max send", () => {
    it("is sped up, twice, out of its amount", async () => {
        const [ana, to] = [
            await chain.holder(await chain.world()),
            newAddress(),
        ];
        const { builder } = ana.wallet;
        let prepared = await builder.transferAll("ETH", to);
        let hash = await ana.wallet.send(prepared, CONSENT);
        for (let round = 0; round < 2; round++) {
            prepared = await builder.replacement(hash, "speed-up");
            expect(kindsOf(prepared)).toEqual(["reduced"]);
            hash = await ana.wallet.send(prepared, CONSENT);
        }
        await chain.mine();
        const amount = BigInt(prepared.action.amount);
        const { fee } = await chain.node.getTransactionReceipt(hash);
        expect(amount + BigInt(prepared.fee.max)).toBe(eth("1"));
        expect([
            await chain.node.getBalance(to),
            await chain.node.getBalance(ana.address),
        ]).toEqual([amount, eth("1") - amount - fee]);
    });

    it("keeps its amount if ETH has arrived since, and a typed amount is never cut", async () => {
        const world = await chain.world();
        const [ana, ben] = [
            await chain.holder(world),
            await chain.holder(world),
        ];
        const max = await ana.wallet.builder.transferAll("ETH", newAddress());
        const [maxHash, typedHash] = [
            await ana.wallet.send(max, CONSENT),
            await ben.send(max.action.to, BigInt(max.action.amount)),
        ];
        await chain.node.send("anvil_setBalance", [
            ana.address,
            toQuantity(eth("2")),
        ]);
        expect(
            await ana.wallet.builder.replacement(maxHash, "speed-up"),
        ).toMatchObject({ action: max.action, warnings: [] });
        await expect(
            ben.wallet.builder.replacement(typedHash, "speed-up"),
        ).rejects.toThrow(/Insufficient funds/);
    });
});

it("signs on the eve of the fork with limits that suffice after it", async () => {
    const devnets = await Promise.all(
        ["anvil", "hardhat"].map((evm) =>
            startDevnet({ blockSeconds: 0, evm }),
        ),
    );
    onTestFinished(() => Promise.all(devnets.map(({ stop }) => stop())));
    const [before, after] = devnets;
    const gateway = createNodeGateway(before.chain);
    const payer = new Wallet(before.chain.faucetKey);
    const [from, holder] = [payer.address.toLowerCase(), newAddress()];
    for (const { node } of devnets) {
        const token = chain.contract("dollar").connect(await node.getSigner(0));
        await token.mint(from, 10);
        if (node === before.node) await token.mint(holder, 1);
        await node.send("evm_mine", []);
    }
    expect((await gateway.fee()).maxGas).toBeUndefined();
    expect((await createNodeGateway(after.chain).fee()).maxGas).toBe(
        "60000000",
    );

    const fee = { ...(await gateway.fee()), isForkNear: true };
    for (const call of [
        transferCall("ETH", newAddress(), 1n),
        { to: newAddress(), value: "1", data: `0x${"61".repeat(500)}` },
        transferCall("ETH", CONTRACTS.safe, 1n),
        transferCall(dollar, holder, 1n),
        { to: CONTRACTS.wrappedEth, value: "1", data: "0xd0e30db0" },
        { to: null, value: "0", data: "0x6110006000f3" },
    ]) {
        const { outcome } = await gateway.simulate({
            ...call,
            from,
            recipient: null,
        });
        const signed = await payer.signTransaction(
            await payer.connect(after.node).populateTransaction({
                ...call,
                gasLimit: gasLimitFor(call, outcome, fee),
            }),
        );
        await after.node.broadcastTransaction(signed);
        await after.node.send("evm_mine", []);
        const { status } = await after.node.getTransactionReceipt(
            Transaction.from(signed).hash,
        );
        expect(status, call.data.slice(0, 10)).toBe(1);
    }
});
