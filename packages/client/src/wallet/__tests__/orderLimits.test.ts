import { expect, it } from "vitest";

import {
    ETH,
    formatOrderLimits,
    termsOfPurchase,
    termsOfSale,
    TEST_CARDS,
} from "../index.ts";
import { largestSaleOf } from "../trade/orderTerms.ts";
import { CONSENT, eth, useChain } from "./support.ts";

const chain = useChain();
const PRICES = { usd: { ETH: 2500 }, rates: { EUR: 0.8, JPY: 156.25 } };
const CARD = {
    number: TEST_CARDS.accepted,
    expiryMonth: 12,
    expiryYear: 2099,
    securityCode: "123",
};

it("states the limits in the person's currency, and refuses what is outside them", () => {
    expect(
        ["USD", "EUR", "JPY", "CHF"].map((code) =>
            formatOrderLimits(code, PRICES),
        ),
    ).toEqual([
        "$1.00 to $10,000.00",
        "€0.80 to €8,000.00",
        "¥156 to ¥1,562,500",
        undefined,
    ]);
    const buy = (cents) => () => termsOfPurchase(cents, ETH, "EUR", PRICES);
    const sell = (ether) => () => termsOfSale(eth(ether), ETH, "EUR", PRICES);
    for (const tooSmall of [buy(79n), sell("0.00039")])
        expect(tooSmall).toThrow("The smallest order is €0.80.");
    for (const tooLarge of [buy(800_001n), buy(10n ** 40n), sell("4.00001")])
        expect(tooLarge).toThrow("The largest order is €8,000.00.");
});

it("never rounds the largest sale past the limit", () => {
    const ticket = { id: "0x1", symbol: "TIX", name: "", decimals: 0 };
    expect(largestSaleOf(ticket, "USD", { usd: { "0x1": 6 }, rates: {} })).toBe(
        1666n,
    );
});

it("has the limits that the server has", async () => {
    const ana = await chain.holder(await chain.world());
    const { orders } = ana.wallet;
    const { prices } = await ana.view();
    const [least, most] = [80n, 800_000n].map((cents) =>
        termsOfPurchase(cents, ETH, "EUR", prices),
    );
    for (const terms of [
        { ...least, fiatMinor: 79 },
        { ...most, fiatMinor: 800_001 },
    ])
        await expect(orders.buy(terms, CARD)).rejects.toThrow(
            "An order can be worth €0.80 to €8,000.00.",
        );
    for (const terms of [least, most]) await orders.buy(terms, CARD);
    expect(ana.wallet.view.orders.map(({ status }) => status)).toEqual([
        "paid",
        "paid",
    ]);
});

it("sells Max: all but the fee, or as much as the largest order takes", async () => {
    const world = await chain.world();
    const ana = await chain.holder(world);
    const rich = await chain.holder(world, { ether: "50" });
    const { prices } = await ana.view();
    expect(await rich.wallet.orders.maxSale(ETH, "EUR", prices)).toBe(eth("4"));

    const { orders } = ana.wallet;
    const amount = await orders.maxSale(ETH, "EUR", prices);
    expect(amount).toBeGreaterThan(eth("0.9995"));
    const terms = termsOfSale(amount, ETH, "EUR", prices);
    await orders.sell(terms, CARD, await orders.prepareSale(terms), CONSENT);
    await chain.mine();
    const { fee } = await chain.node.getTransactionReceipt(
        (await ana.view()).orders[0].txHash,
    );
    expect(await chain.node.getBalance(ana.address)).toBe(
        eth("1") - amount - fee,
    );
});
