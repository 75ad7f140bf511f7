import { Contract, hexlify, Wallet } from "ethers";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import { CONTRACTS, startDevnet } from "@ecmw/devnet";
import { randomBytes } from "@ecmw/testkit";

import { createNodeGateway } from "../node/index.ts";
import { likeGeth, startStrictNode } from "./strictNode.ts";

const WETH = CONTRACTS.wrappedEth;

let devnet;
beforeAll(async () => {
    devnet = await startDevnet({ blockSeconds: 0 });
    await devnet.node.send("evm_setAutomine", [true]);
});
afterAll(() => devnet.stop());

it.each([
    ["as it is", () => undefined],
    ["without traces", likeGeth],
])(
    "a node %s shows both sides of a wrap and an unwrap, once",
    async (_, quirk) => {
        const node = await startStrictNode(devnet.rpcUrl, quirk);
        onTestFinished(() => node.stop());
        const gateway = createNodeGateway({
            ...devnet.chain,
            rpcUrl: node.rpcUrl,
        });
        const holder = new Wallet(hexlify(randomBytes(32)), devnet.node);
        const address = holder.address.toLowerCase();
        await devnet.node.send("anvil_setBalance", [
            address,
            "0xde0b6b3a7640000",
        ]);
        const weth = new Contract(
            WETH,
            ["function deposit() payable", "function withdraw(uint256)"],
            holder,
        );
        const wrap = await (await weth.deposit({ value: 5 })).wait();
        const unwrap = await (await weth.withdraw(2)).wait();

        const out = (asset, amount) => ({
            asset,
            from: address,
            to: WETH,
            amount,
        });
        const into = (asset, amount) => ({
            asset,
            from: WETH,
            to: address,
            amount,
        });
        const expected = [
            [out("ETH", "5"), into(WETH, "5")],
            [into("ETH", "2"), out(WETH, "2")],
        ];
        const found = await gateway.lookUp({
            address,
            hashes: [wrap.hash, unwrap.hash],
        });
        expect(found.map(({ transfers }) => transfers)).toEqual(expected);

        const { transactions } = await gateway.history({
            address,
            assets: "ETH",
            firstBlock: wrap.blockNumber,
            lastBlock: unwrap.blockNumber,
        });
        expect(
            transactions
                .toSorted((a, b) => a.nonce - b.nonce)
                .map(({ transfers }) => transfers),
        ).toEqual(expected);
    },
);
