import { getAddress, MaxUint256, toQuantity } from "ethers";
import { describe, expect, it } from "vitest";

import {
    CONSENT,
    CONTRACTS,
    eth,
    newAddress,
    useChain,
} from "../../wallet/__tests__/support.ts";
import { alarmsOf, rowsOf } from "./samples.ts";
import { encode, visitOn } from "./visit.ts";

const chain = useChain();
const visit = visitOn(chain);
const { dollar, router, wrappedEth } = CONTRACTS;
const buyDollars = (to, ether) => ({
    to: router,
    value: toQuantity(eth(ether)),
    data: encode(
        "swapExactETHForTokens(uint256,address[],address,uint256)",
        0,
        [wrappedEth, dollar],
        to,
        2n ** 40n,
    ),
});

describe("the sheet's balance change", () => {
    it("is what a contract does at the real price and gas, to the wei", async () => {
        const { ana, approve, ask, trap } = await visit();
        const sheet = await ask({
            to: trap,
            value: toQuantity(eth("0.5")),
            data: encode("keep()"),
        });
        expect(rowsOf(sheet)["Balance change"]).toBe("−0.5 ETH");
        const { fee } = await approve(sheet);
        expect(await chain.node.getBalance(ana.address)).toBe(eth("0.5") - fee);
    });

    it("has the WETH of a wrap and an unwrap", async () => {
        const { approve, ask } = await visit();
        const wrap = await ask({
            to: wrappedEth,
            value: toQuantity(eth("0.5")),
            data: encode("deposit()"),
        });
        expect([wrap.title, rowsOf(wrap)["Balance change"]]).toEqual([
            "Wrap ETH",
            "−0.5 ETH\n+0.5 WETH",
        ]);
        await approve(wrap);
        const unwrap = await ask({
            to: wrappedEth,
            data: encode("withdraw(uint256)", eth("0.2")),
        });
        expect(rowsOf(unwrap)["Balance change"]).toBe("−0.2 WETH\n+0.2 ETH");
    });
});

describe("an outcome that changes under the sheet", () => {
    it("is sent if the price has hardly moved, and reviewed again if it has", async () => {
        const { ana, approve, ask, sentCount, tab } = await visit();
        async function movePrice(ether) {
            await chain.node.send("anvil_setBalance", [
                chain.stranger.address,
                toQuantity(eth("100000")),
            ]);
            // An estimate made in the same second as the pool's last swap is too low a second later.
            await chain.stranger.sendTransaction({
                ...buyDollars(newAddress(), ether),
                gasLimit: 1_000_000,
            });
            await chain.mine();
        }
        const calm = await ask(buyDollars(ana.address, "0.01"));
        await movePrice("0.01");
        await approve(calm);

        const stale = await ask(buyDollars(ana.address, "0.01"));
        await movePrice("1000");
        await expect(tab.approve()).rejects.toThrow(/outcome has changed/);
        expect([await sentCount(), tab.replyTo(stale.id)]).toEqual([
            1,
            undefined,
        ]);

        const { summary } = await tab.sheet();
        const gainOn = (sheet) =>
            /\+([\d.]+) TUSD/.exec(rowsOf(sheet)["Balance change"])[1];
        expect(alarmsOf(summary)).toEqual([
            expect.stringContaining(
                `+${gainOn(summary)} TUSD, not +${gainOn(stale)} TUSD`,
            ),
        ]);
        const before = await chain.contract("dollar").balanceOf(ana.address);
        await approve(stale);
        const gained =
            (await chain.contract("dollar").balanceOf(ana.address)) - before;
        expect(String(Number(gained) / 1e6)).toBe(gainOn(summary));
    });

    const [shop, thief] = ["a", "b"].map((digit) =>
        getAddress(`0x${digit.repeat(40)}`),
    );
    it.each([
        ["more goes out", [shop, 1e6], [shop, 2e6], "−2 TUSD, not −1 TUSD"],
        [
            "another asset goes out",
            [shop, 0],
            [shop, 1],
            "−0.000001 TUSD, not 0 TUSD",
        ],
        [
            "somebody else gets it",
            [shop, 1e6],
            [thief, 1e6],
            `1 TUSD would go to ${thief}`,
        ],
    ])("is not sent if %s", async (_, reviewed, latest, cause) => {
        const { approve, arm, ask, sentCount, tab, trap } = await visit();
        await approve(
            await ask({
                to: dollar,
                data: encode("approve(address,uint256)", trap, 10e6),
            }),
        );
        await arm(...reviewed);
        await ask({ to: trap, data: encode("charge(address)", dollar) });
        await arm(...latest);
        await expect(tab.approve()).rejects.toThrow(cause);
        expect(await sentCount()).toBe(1);
    });

    it("is not sent if it grants an allowance, which the next sheet shows", async () => {
        const { arm, ask, sentCount, tab, trap } = await visit();
        await arm(thief, 0);
        // The site's gas is enough for the new allowance, so only the comparison can stop it.
        const harmless = await ask({
            to: trap,
            data: encode("claim()"),
            gas: toQuantity(500_000),
        });
        expect(rowsOf(harmless)).not.toHaveProperty("Spender");
        await arm(thief, MaxUint256);
        await expect(tab.approve()).rejects.toThrow(`let ${thief} take`);
        expect(rowsOf((await tab.sheet()).summary)).toMatchObject({
            "Spending limit": "Unlimited",
            Spender: thief,
        });
        expect(await sentCount()).toBe(0);
    });

    it("is not sent once its gas cannot suffice, and then gets enough", async () => {
        const { approve, arm, ask, sentCount, tab, trap } = await visit();
        const sheet = await ask({ to: trap, data: encode("work()") });
        await arm(shop, 400_000);
        await expect(tab.approve()).rejects.toThrow(/out of gas/);
        expect(await sentCount()).toBe(0);
        const { gasUsed, status } = await approve(sheet);
        expect([status, gasUsed > 400_000n]).toEqual([1, true]);
    });
});

it.each([100_000, 900_000])(
    "gives at least the %i gas that a site asks for, also when sped up",
    async (gas) => {
        const { ana, ask, tab } = await visit();
        const { id } = await ask({
            to: newAddress(),
            value: toQuantity(eth("0.5")),
            gas: toQuantity(gas),
        });
        await tab.approve();
        const { result } = tab.replyTo(id);
        const limitOf = async (hash) =>
            Number((await chain.node.getTransaction(hash)).gasLimit);
        expect(await limitOf(result)).toBeGreaterThanOrEqual(gas);
        const faster = await ana.wallet.send(
            await ana.wallet.builder.replacement(result, "speed-up"),
            CONSENT,
        );
        expect(await limitOf(faster)).toBeGreaterThanOrEqual(gas);
    },
);
