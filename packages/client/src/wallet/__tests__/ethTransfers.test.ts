// Each of these holds on anvil, which has traces, and with TEST_EVM=hardhat, which logs ETH instead.
import { Interface } from "ethers";
import { expect, it } from "vitest";

import { totalOf } from "@ecmw/wire/chain";

import { friends } from "./chatSupport.ts";
import {
    CONSENT,
    CONTRACTS,
    eth,
    holderOf,
    newAddress,
    useChain,
} from "./support.ts";

const chain = useChain();

it("simulates a payment to a contract as that much ETH, once", async () => {
    const ana = await chain.holder(await chain.world());
    const { transfers } = await ana.prepare(CONTRACTS.safe, eth("0.5"));
    expect(transfers).toEqual([
        {
            asset: "ETH",
            from: ana.address,
            to: CONTRACTS.safe,
            amount: String(eth("0.5")),
        },
    ]);
});

it("does not call half a payment paid", async () => {
    const { ana, ben, claim, stateOf } = await friends(chain);
    const hash = await ana.send(ben.address, eth("0.25"));
    await chain.mine(12);
    expect(
        await stateOf(await claim({ amount: String(eth("0.5")), hash })),
    ).toBe("partial");
});

it("has a history that adds up to the balance, to the wei, also after a restore", async () => {
    const world = await chain.world();
    const ana = await chain.holder(world, { ether: "0" });
    const payOut = new Interface(["function pay(address, uint256)"]);
    const call = async (to, value, data = "0x") =>
        ana.wallet.send(
            await ana.wallet.builder.call({ to, value: String(value), data }),
            CONSENT,
        );
    const steps = [
        () =>
            chain.stranger.sendTransaction({
                to: ana.address,
                value: eth("1"),
            }),
        () => ana.send(newAddress(), 7n),
        () => call(CONTRACTS.safe, 100n),
        () => chain.contract("safe").pay(ana.address, 30n),
        () =>
            call(
                CONTRACTS.safe,
                0n,
                payOut.encodeFunctionData("pay", [ana.address, 11n]),
            ),
        () => call(ana.address, 5n),
        () => call(null, 13n, "0x00"),
    ];
    for (const step of steps) {
        await step();
        await chain.mine();
    }
    await chain.mine(30);

    const restored = holderOf(
        await world.newPerson({ phrase: ana.phone.phrase }),
    );
    for (const holder of [ana, restored]) {
        const { holdings } = await holder.view();
        const mined = holder.wallet.state.records.map((record) => record.mined);
        const transfers = mined.flatMap((one) => one.transfers);
        const fees = mined
            .filter(({ from }) => from === ana.address)
            .map(({ fee }) => ({ amount: fee }));
        const sum =
            totalOf(transfers.filter(({ to }) => to === ana.address)) -
            totalOf([
                ...fees,
                ...transfers.filter(({ from }) => from === ana.address),
            ]);
        const balance = await chain.node.getBalance(ana.address);
        expect([mined.length, sum, holdings[0].amount]).toEqual([
            steps.length,
            balance,
            String(balance),
        ]);
    }
});

it("shows the newest transactions of a long history, and keeps the rest until asked, also across a restart", async () => {
    const ana = await chain.holder(await chain.world());
    for (let value = 1; value <= 45; value++) {
        await chain.stranger.sendTransaction({
            to: ana.address,
            value,
            gasLimit: 21_000,
        });
        await chain.mine();
    }
    const { activity, history } = await ana.view();
    expect(activity.length).toBeGreaterThanOrEqual(25);
    expect(activity.length).toBeLessThan(45);
    expect(history).toMatchObject({
        hasOlder: true,
        isLoading: false,
        completeSince: activity.at(-1).time,
    });

    await ana.phone.restart();
    expect((await ana.view()).history).toEqual(history);
    ana.wallet.loadOlderHistory();
    expect(ana.wallet.view.history.isLoading).toBe(true);
    const whole = await ana.view();
    expect([whole.activity.length, whole.history]).toMatchObject([
        45,
        { completeSince: null, hasOlder: false },
    ]);
});

it("finishes a long search while polls come faster than its pages", async () => {
    const alter = (honest) => ({
        async history(query) {
            ana.wallet.pollNow();
            await ana.wallet.readLatestBlock();
            await ana.wallet.readLatestBlock();
            const isOver = query.lastBlock - query.firstBlock < 20;
            const reachedBlock = isOver
                ? query.firstBlock
                : query.lastBlock - 9;
            return {
                ...(await honest.history(query)),
                reachedBlock,
                isCut: !isOver,
            };
        },
    });
    const ana = await chain.holder(await chain.world({ alter }));
    await chain.mine(40);
    const stopLooking = ana.wallet.watch();
    await new Promise((resolve) => {
        const check = () =>
            ana.wallet.view.history.isLoading || resolve(stopLooking());
        ana.wallet.on("change", check);
        check();
    });
    expect(ana.wallet.view.history).toMatchObject({
        completeSince: null,
        hasOlder: false,
    });
});
