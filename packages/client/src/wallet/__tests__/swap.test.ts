import { expect, it } from "vitest";

import { MINUTE } from "@ecmw/wire";

import { parseSlippage } from "../index.ts";
import {
    CONSENT,
    CONTRACTS,
    eth,
    holderOf,
    kindsOf,
    useChain,
} from "./support.ts";
import { swapsOn, termsOf } from "./swapSupport.ts";

const chain = useChain();
const { balanceOf, frontRun, start, step } = swapsOn(chain);

it("warns of a swap that moves the pool's price, also for a token without a price feed", async () => {
    const ana = await start({ ether: "500", tokens: { legacyToken: 1 } });
    const warningsFor = async (amount) =>
        kindsOf(
            (
                await ana.wallet.swaps.plan(
                    termsOf("ETH", "legacyToken", eth(amount)),
                )
            ).prepared,
        );
    expect([await warningsFor("1"), await warningsFor("400")]).toEqual([
        [],
        ["poor-rate"],
    ]);
});

it("swaps ETH for a token, with a minimum of the quote less the slippage", async () => {
    const ana = await start();
    const { action, hash, quote } = await step(
        ana,
        termsOf("ETH", "dollar", eth("0.1")),
    );
    expect(action.minimumOut).toBe(String(Math.ceil((quote * 995) / 1000)));
    expect(await ana.row(hash)).toMatchObject({
        kind: "swap",
        sent: [{ amount: String(eth("0.1")) }],
        received: [{ amount: quote }],
    });
});

it("approves exactly the amount, by way of 0 for a token that needs it", async () => {
    const ana = await start({ tokens: { legacyToken: 100e6 } });
    await step(ana, termsOf("legacyToken", "dollar", 1_000_000n));
    const terms = termsOf("legacyToken", "dollar", 50_000_000n);
    const actions = [
        await step(ana, terms),
        await step(ana, terms),
        await step(ana, terms),
    ].map(({ action }) => `${action.type} ${action.amount}`);
    expect(actions).toEqual(["approve 0", "approve 50000000", "swap 50000000"]);
    expect(
        await chain
            .contract("legacyToken")
            .allowance(ana.address, CONTRACTS.v3Router),
    ).toBe(0n);
    expect(
        await chain.contract("dollar").balanceOf(ana.address),
    ).toBeGreaterThan(49_000_000n);
});

it("offers no second approval while the first waits for a block", async () => {
    const ana = await start({ tokens: { dollar: 10e6 } });
    const terms = termsOf("dollar", "ETH", 10_000_000n);
    await ana.wallet.send(
        (await ana.wallet.swaps.plan(terms)).prepared,
        CONSENT,
    );
    expect((await ana.wallet.swaps.plan(terms)).prepared).toBeNull();
});

it("holds the minimum against what really arrives of a token with a fee", async () => {
    const ana = await start({ tokens: { feeToken: 0 } });
    await expect(
        step(ana, termsOf("ETH", "feeToken", eth("0.1"))),
    ).rejects.toThrow(/allow more slippage/);
    const { minimumOut } = await step(
        ana,
        termsOf("ETH", "feeToken", eth("0.1"), "1,5 %"),
    );
    expect(
        await chain.contract("feeToken").balanceOf(ana.address),
    ).toBeGreaterThanOrEqual(BigInt(minimumOut));
});

it("names the cause when there is nothing to swap", async () => {
    const { swaps } = (await start({ tokens: { falseToken: 0 } })).wallet;
    await expect(swaps.plan(termsOf("ETH", "falseToken", 1n))).rejects.toThrow(
        /no pool/,
    );
    await expect(swaps.plan(termsOf("ETH", "dollar", 1n))).rejects.toThrow(
        /too small/,
    );
    await expect(
        swaps.plan(termsOf("ETH", "dollar", eth("2"))),
    ).rejects.toThrow(/Insufficient funds/);
    expect(() => parseSlippage("50")).toThrow(/15 % at most/);
});

it("wraps and unwraps one for one, with no approval, and names both also after a restore", async () => {
    const world = await chain.world();
    const ana = await chain.holder(world);
    await ana.addToken("wrappedEth");
    const wrap = await step(ana, termsOf("ETH", "wrappedEth", eth("0.5")));
    const unwrap = await step(ana, termsOf("wrappedEth", "ETH", eth("0.2")));
    expect([wrap.action.type, unwrap.action.type]).toEqual(["wrap", "unwrap"]);
    expect(await balanceOf("wrappedEth", ana.address)).toBe(eth("0.3"));
    expect(await balanceOf("ETH", ana.address)).toBe(
        eth("0.7") - wrap.fee - unwrap.fee,
    );

    const restored = holderOf(
        await world.newPerson({ phrase: ana.phone.phrase }),
    );
    await restored.addToken("wrappedEth");
    const moved = (symbol, amount) => [
        { asset: { symbol }, amount: String(eth(amount)) },
    ];
    for (const holder of [ana, restored])
        expect([
            await holder.row(wrap.hash),
            await holder.row(unwrap.hash),
        ]).toMatchObject([
            {
                kind: "wrap",
                sent: moved("ETH", "0.5"),
                received: moved("WETH", "0.5"),
            },
            {
                kind: "unwrap",
                sent: moved("WETH", "0.2"),
                received: moved("ETH", "0.2"),
            },
        ]);
});

it("swaps Max: all of a token, and ETH less a fee that can still be raised", async () => {
    const ana = await start({ tokens: { dollar: 123_456_789 } });
    const { builder, swaps } = ana.wallet;
    expect(await swaps.maxAmount(termsOf("dollar", "ETH", 0n))).toBe(
        123_456_789n,
    );
    const amount = await swaps.maxAmount(termsOf("ETH", "dollar", 0n));
    expect(amount).toBeGreaterThan(eth("0.997"));
    const { prepared } = await swaps.plan(termsOf("ETH", "dollar", amount));
    const slow = await ana.wallet.send(prepared, CONSENT);
    const fast = await ana.wallet.send(
        await builder.replacement(slow, "speed-up"),
        CONSENT,
    );
    await chain.mine();
    const { fee } = await chain.node.getTransactionReceipt(fast);
    expect(await balanceOf("ETH", ana.address)).toBe(eth("1") - amount - fee);
});

it("fails on v2 if the price moves past the minimum first", async () => {
    const world = await chain.world();
    const [ana, whale] = [
        await chain.holder(world),
        await chain.holder(world, { ether: "300" }),
    ];
    const { prepared } = await whale.wallet.swaps.plan(
        termsOf("ETH", "legacyToken", eth("200")),
    );
    expect(kindsOf(prepared)).toEqual(["poor-rate"]);
    const hash = await ana.wallet.send(
        (await ana.wallet.swaps.plan(termsOf("ETH", "legacyToken", eth("0.1"))))
            .prepared,
        CONSENT,
    );
    await frontRun(prepared);
    await chain.mine();
    expect(await ana.row(hash)).toMatchObject({
        status: "failed",
        received: [],
    });
});

it("fails on either exchange after its deadline", async () => {
    const ana = await start({ tokens: { wholeToken: 0 } });
    const sent = [];
    for (const token of ["wholeToken", "dollar"]) {
        const { prepared, route } = await ana.wallet.swaps.plan(
            termsOf("ETH", token, eth("0.1")),
        );
        sent.push([route.exchange, await ana.wallet.send(prepared, CONSENT)]);
    }
    await chain.node.send("evm_mine", [
        Math.floor((Date.now() + 25 * MINUTE) / 1000),
    ]);
    for (const entry of sent) entry[1] = (await ana.row(entry[1])).status;
    expect(sent).toEqual([
        ["v2", "failed"],
        ["v3", "failed"],
    ]);
});
