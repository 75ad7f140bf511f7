import { Contract, toQuantity, Transaction } from "ethers";
import { afterEach, beforeEach, describe, expect, it } from "vitest";

import { DEVNET_NETWORK, v3Pool } from "@ecmw/devnet";

import { swapCall } from "../calldata/swap.ts";
import { actionOf } from "../index.ts";
import {
    CONSENT,
    CONTRACTS,
    eth,
    kindsOf,
    newAddress,
    useChain,
} from "./support.ts";
import { swapsOn, termsOf } from "./swapSupport.ts";

const chain = useChain();
const { balanceOf, frontRun, start, step, swap } = swapsOn(chain);

let snapshot;
beforeEach(async () => {
    await chain.mine();
    snapshot = await chain.node.send("evm_snapshot", []);
});
afterEach(() => chain.node.send("evm_revert", [snapshot]));

const leftInRouter = () =>
    Promise.all(
        ["ETH", "wrappedEth"].map((name) =>
            balanceOf(name, CONTRACTS.v3Router),
        ),
    );

async function openPool(name, units, ether, fee, ticks = 7000) {
    await chain.stranger.sendTransaction({
        ...v3Pool({
            reserves: [
                [CONTRACTS[name], units],
                [CONTRACTS.wrappedEth, ether],
            ],
            fee,
            ticks,
        }),
        gasLimit: 50_000_000,
    });
    await chain.mine();
}

describe("the better exchange", () => {
    it("gives 99.98 of one dollar token for 100 of another, where v2 gives 99.39", async () => {
        const ana = await start({ tokens: { dollar: 100e6, legacyToken: 0 } });
        const { hash, route } = await swap(
            ana,
            termsOf("dollar", "legacyToken", 100_000_000n),
        );
        expect(route).toMatchObject({ exchange: "v3", fees: [100] });
        expect(await balanceOf("legacyToken", ana.address)).toBe(99_989_990n);
        expect(await ana.row(hash)).toMatchObject({
            kind: "swap",
            counterparty: CONTRACTS.v3Router,
            sent: [{ amount: "100000000" }],
            received: [{ amount: "99989990" }],
        });
    });

    it.each([
        ["ETH", "dollar", eth("0.1"), "v3", [500]],
        ["dollar", "ETH", 250_000_000n, "v3", [500]],
        ["dollar", "secondDollar", 250_000_000n, "v3", [100]],
        ["dollar", "wholeToken", 250_000_000n, "v2", [3000, 3000]],
        ["legacyToken", "ETH", 250_000_000n, "v2", [3000]],
    ])(
        "swaps %s for %s to the wei",
        async (from, to, amount, exchange, fees) => {
            const tokens = { [from]: amount, [to]: 0 };
            delete tokens.ETH;
            const ana = await start({ tokens });
            const { fee, quote, route } = await swap(
                ana,
                termsOf(from, to, amount),
            );
            expect(route).toMatchObject({ exchange, fees });
            const expected = {
                ETH: eth("1") - fee,
                [from]: from === "ETH" ? eth("1") - fee - amount : 0n,
            };
            expected[to] = (expected[to] ?? 0n) + BigInt(quote);
            for (const [name, balance] of Object.entries(expected))
                expect(await balanceOf(name, ana.address), name).toBe(balance);
            expect(await leftInRouter()).toEqual([0n, 0n]);
        },
    );

    it("goes through ETH with a fee tier for each pool, unless the second pool's gas costs more than it gains", async () => {
        // Here the second dollar is 0.5 % cheaper than in its direct pool.
        await openPool("secondDollar", eth("5025000"), eth("2000"), 100);
        const ana = await start({
            tokens: { dollar: 1000e6, secondDollar: 0 },
        });
        const small = await ana.wallet.swaps.plan(
            termsOf("dollar", "secondDollar", 1_000_000n),
        );
        expect(small.route.fees).toEqual([100]);
        const { quote, route } = await swap(
            ana,
            termsOf("dollar", "secondDollar", 1_000_000_000n),
        );
        expect(route).toMatchObject({ exchange: "v3", fees: [500, 100] });
        expect(await balanceOf("secondDollar", ana.address)).toBe(
            BigInt(quote),
        );
    });

    it("keeps a token that takes a share off v3, in both directions", async () => {
        await openPool("feeToken", eth("5000000"), eth("2000"), 500);
        const ana = await start({ tokens: { feeToken: 0 } });
        const bought = await swap(
            ana,
            termsOf("ETH", "feeToken", eth("0.1"), "2"),
        );
        const sold = await swap(
            ana,
            termsOf("feeToken", "ETH", eth("100"), "2"),
        );
        expect([bought.route.exchange, sold.route.exchange]).toEqual([
            "v2",
            "v2",
        ]);
    });

    it("uses v2 alone where the app's configuration has no v3, whatever the server offers", async () => {
        const ana = await start();
        const { network } = ana.wallet;
        network.swap = { ...network.swap, v3: undefined };
        const { action } = await step(
            ana,
            termsOf("ETH", "dollar", eth("0.1")),
        );
        expect(action.router).toBe(CONTRACTS.router);
    });
});

describe("an approval", () => {
    const terms = termsOf("dollar", "ETH", 2_500_000_000n);

    /** Ana approves v3, then somebody sells dollars there, so that v2 gives more. */
    async function approveThenMove(dollars) {
        const world = await chain.world();
        const ana = await chain.holder(world, {
            tokens: { dollar: terms.amount },
        });
        const ben = await chain.holder(world, {
            tokens: { dollar: dollars + terms.amount },
        });
        expect((await step(ana, terms)).action.spender).toBe(
            CONTRACTS.v3Router,
        );
        const swap = {
            asset: CONTRACTS.dollar,
            assetOut: "ETH",
            amount: String(dollars),
            minimumOut: "0",
            deadline: 2e12,
            router: CONTRACTS.v3Router,
        };
        const approve = new Contract(
            CONTRACTS.dollar,
            ["function approve(address, uint256)"],
            chain.stranger,
        );
        await chain.contract("dollar").mint(chain.stranger.address, dollars);
        await approve.approve(CONTRACTS.v3Router, dollars);
        await chain.stranger.sendTransaction({
            ...swapCall(swap, [500], ben.address, DEVNET_NETWORK.swap),
            gasLimit: 1_000_000,
        });
        await chain.mine();
        expect((await ben.wallet.swaps.plan(terms)).route.exchange).toBe("v2");
        return ana.wallet.swaps.plan(terms);
    }

    it("keeps its exchange when the other becomes a little better", async () => {
        expect(
            (await approveThenMove(15_000_000_000n)).prepared.action,
        ).toMatchObject({
            type: "swap",
            router: CONTRACTS.v3Router,
        });
    });

    it("is given up, with a word, when keeping it would cost more than the slippage", async () => {
        expect(await approveThenMove(100_000_000_000n)).toMatchObject({
            leavesApproval: true,
            prepared: {
                action: { type: "approve", spender: CONTRACTS.router },
            },
        });
    });

    it("comes with the price impact and its warning, also for a whole-unit token", async () => {
        const ana = await start({
            tokens: { dollar: 2e6, wholeToken: 500_000 },
        });
        const planOf = (...terms) => ana.wallet.swaps.plan(termsOf(...terms));
        const plans = [
            await planOf("wholeToken", "ETH", 50n),
            await planOf("wholeToken", "ETH", 500_000n),
            // 1.9 dollars buy one ticket, and the rest is lost.
            await planOf("dollar", "wholeToken", 1_900_000n),
        ];
        expect(
            plans.map(({ prepared, route }) => [
                prepared.action.type,
                route.priceImpact.toFixed(3),
                kindsOf(prepared),
            ]),
        ).toEqual([
            ["approve", "0.000", []],
            ["approve", "0.166", ["poor-rate"]],
            ["approve", "0.471", ["poor-rate"]],
        ]);
    });

    it("is not offered if it would leave no ETH for the swap's fee", async () => {
        const ana = await start({ tokens: { dollar: terms.amount } });
        const { prepared } = await ana.wallet.swaps.plan(terms);
        await chain.node.send("anvil_setBalance", [
            ana.address,
            toQuantity((BigInt(prepared.fee.max) * 11n) / 10n),
        ]);
        await chain.mine();
        await expect(ana.wallet.swaps.plan(terms)).rejects.toThrow(
            /fee needs ETH/,
        );
    });
});

describe("on v3", () => {
    it("the chain refuses a swap whose price has moved past the minimum", async () => {
        const world = await chain.world();
        const ana = await chain.holder(world);
        const whale = await chain.holder(world, { ether: "300" });
        const large = await whale.wallet.swaps.plan(
            termsOf("ETH", "dollar", eth("200")),
        );
        expect(kindsOf(large.prepared)).toEqual(["poor-rate"]);
        const { prepared, route } = await ana.wallet.swaps.plan(
            termsOf("ETH", "dollar", eth("0.1")),
        );
        expect(route.exchange).toBe("v3");
        const hash = await ana.wallet.send(prepared, CONSENT);
        await frontRun(large.prepared);
        await chain.mine();
        expect(await ana.row(hash)).toMatchObject({
            status: "failed",
            received: [],
        });
    });

    it.each([
        ["ETH", eth("1"), [10_000]],
        ["dollar", 2_500_000_000n, [500, 10_000]],
    ])(
        "what a dry pool does not take of %s comes back",
        async (from, amount, fees) => {
            await openPool("falseToken", eth("2500"), eth("1"), 10_000, 2000);
            const ana = await start({ ether: "2", tokens: { dollar: 2500e6 } });
            const { builder } = ana.wallet;
            if (from !== "ETH") await step(ana, termsOf(from, "ETH", amount));
            const { asset, assetOut } = termsOf(from, "falseToken", amount);
            const action = {
                asset,
                assetOut,
                amount: String(amount),
                minimumOut: "1",
                deadline: 2e12,
                router: CONTRACTS.v3Router,
            };
            const before = await balanceOf("ETH", ana.address);
            const prepared = await builder.call(
                swapCall(action, fees, ana.address, DEVNET_NETWORK.swap),
            );
            await ana.wallet.send(prepared, {
                ...CONSENT,
                despiteWarnings: true,
            });
            await chain.mine();
            expect(await leftInRouter()).toEqual([0n, 0n]);
            const back =
                (await balanceOf("ETH", ana.address)) -
                before +
                (from === "ETH" ? amount : 0n);
            expect(back).toBeGreaterThan(eth("0.8"));
        },
    );

    it("a call is a swap only if every byte pays this wallet", async () => {
        const ana = await start();
        const { prepared } = await ana.wallet.swaps.plan(
            termsOf("ETH", "dollar", eth("0.1")),
        );
        const { data, value } = Transaction.from(prepared.unsigned);
        const call = { to: CONTRACTS.v3Router, value: String(value), data };
        const typeOf = (changes) =>
            actionOf({ ...call, ...changes }, ana.address, DEVNET_NETWORK).type;
        const replacing = (address, other) => ({
            data: data.replace(address.slice(2), other.slice(2)),
        });
        expect(typeOf({})).toBe("swap");
        expect(
            [
                replacing(ana.address, newAddress()),
                replacing(ana.address, CONTRACTS.v3Router),
                replacing(CONTRACTS.wrappedEth, CONTRACTS.legacyToken),
                { data: `${data}00` },
                { data: data.slice(0, 200) },
                { value: String(value + 1n) },
            ].map(typeOf),
        ).toEqual(Array(6).fill("call"));
    });
});
