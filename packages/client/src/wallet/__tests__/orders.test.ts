import { getBytes, Transaction, Wallet } from "ethers";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";

import { DEVNET_NETWORK } from "@ecmw/devnet";
import { createFixedGateway, NodeUnavailable } from "@ecmw/server/chain";
import { until, World } from "@ecmw/testkit";
import { encode, HOUR } from "@ecmw/wire";
import {
    broadcastTransaction,
    createOrder,
    payOrder,
    readOrder,
} from "@ecmw/wire/chain";

import { ETH, termsOfPurchase, termsOfSale, TEST_CARDS } from "../index.ts";
import { CONSENT, CONTRACTS, eth, newAddress, useChain } from "./support.ts";

const chain = useChain();
const cardOf = (number = TEST_CARDS.accepted) => ({
    number,
    expiryMonth: 1,
    expiryYear: 2099,
    securityCode: "123",
});
const orderOf = async (ana) => (await ana.view()).orders[0];
const asKnown = (ana, id) =>
    ana.phone.account.http.call(readOrder, { body: { id } });

async function buy(ana, number?, asset = ETH) {
    return ana.wallet.orders.buy(
        termsOfPurchase(25_000n, asset, "USD", (await ana.view()).prices),
        cardOf(number),
    );
}

async function sell(ana, number?) {
    const terms = termsOfSale(
        eth("0.1"),
        ETH,
        "USD",
        (await ana.view()).prices,
    );
    return ana.wallet.orders.sell(
        terms,
        cardOf(number),
        await ana.wallet.orders.prepareSale(terms),
        CONSENT,
    );
}

function mineUntil(ana, status) {
    return until(async () => {
        await chain.mine(4);
        const order = await orderOf(ana);
        return order.status === status && order;
    });
}

/** Keeps a ledger by order id, as a real processor does with an idempotency key. */
function ledgerProcessor(overrides = {}) {
    const ledger = new Set();
    const record =
        (what) =>
        async ({ fiatMinor, orderId }) =>
            !!ledger.add(`${what} ${fiatMinor} ${orderId}`);
    return {
        ledger,
        tokenize: async () => ({ cardToken: "token", takesPayouts: true }),
        charge: record("charge"),
        refund: record("refund"),
        payOut: record("payout"),
        ...overrides,
    };
}

function newFolder() {
    const folder = mkdtempSync(join(tmpdir(), "ecmw-orders-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    return folder;
}

describe("buying", () => {
    it.each([
        ["ETH", ETH, (address) => chain.node.getBalance(address), eth("0.1")],
        [
            "a token",
            { id: CONTRACTS.dollar, decimals: 6 },
            (address) => chain.contract("dollar").balanceOf(address),
            250_000_000n,
        ],
    ])(
        "delivers %s by a real transfer, and the server then forgets the order",
        async (_, asset, balanceOf, amount) => {
            const ana = await chain.holder(await chain.world(), { ether: "0" });
            const id = await buy(ana, TEST_CARDS.accepted, asset);
            expect((await orderOf(ana)).status).toBe("paid");
            const { txHash } = await mineUntil(ana, "delivered");
            expect([
                await balanceOf(ana.address),
                (await ana.row(txHash)).kind,
                await asKnown(ana, id),
            ]).toEqual([amount, "buy", null]);
        },
    );

    it("refuses a declined card, with no credit", async () => {
        const ana = await chain.holder(await chain.world(), { ether: "0" });
        await buy(ana, TEST_CARDS.declined);
        await chain.mine(12);
        expect(await ana.view()).toMatchObject({
            orders: [{ status: "refused", txHash: null }],
            activity: [],
            holdings: [{ amount: "0" }, {}],
        });
    });

    it("refuses terms that do not match the price, and real cards", async () => {
        const ana = await chain.holder(await chain.world());
        const terms = {
            side: "buy",
            asset: "ETH",
            amount: String(eth("1")),
            fiatMinor: 100,
            fiatCurrency: "USD",
        };
        await expect(ana.wallet.orders.buy(terms, cardOf())).rejects.toThrow(
            /price has moved/,
        );
        await expect(buy(ana, "5555555555554444")).rejects.toThrow(
            /test cards only/,
        );
    });

    it("charges no card for more than it can deliver", async () => {
        const processor = ledgerProcessor();
        const alter = (honest) => ({
            balances: async (query) => ({
                ...(await honest.balances(query)),
                amounts: { ETH: String(eth("0.05")) },
            }),
        });
        const ana = await chain.holder(await chain.world({ alter, processor }));
        await expect(buy(ana)).rejects.toThrow(/cannot deliver that much/);
        expect(processor.ledger.size).toBe(0);
    });

    // On PostgreSQL the requests are spread over two servers.
    it("charges and delivers once each when many orders are each paid twice at the same moment", async () => {
        const charged = [];
        const processor = ledgerProcessor({
            charge: async ({ orderId }) => charged.push(orderId) > 0,
        });
        const ana = await chain.holder(await chain.world({ processor }));
        const { http } = ana.phone.account;
        const terms = termsOfPurchase(
            25_000n,
            ETH,
            "USD",
            (await ana.view()).prices,
        );
        const buyers = Array.from({ length: 5 }, newAddress);
        const orders = await Promise.all(
            buyers.map((address) =>
                http.call(createOrder, {
                    body: { ...terms, address, card: cardOf() },
                }),
            ),
        );
        await Promise.all(
            [...orders, ...orders].map(({ id }) =>
                http.call(payOrder, { body: { id } }),
            ),
        );
        for (const { id } of orders)
            await until(async () => {
                await chain.mine(4);
                return (await asKnown(ana, id)).status === "delivered";
            });
        expect(charged.sort()).toEqual(orders.map(({ id }) => id).sort());
        expect(
            await Promise.all(
                buyers.map((buyer) => chain.node.getBalance(buyer)),
            ),
        ).toEqual(buyers.map(() => eth("0.1")));
    });

    it.each(["before", "after"])(
        "delivers exactly once if the server dies just %s the broadcast",
        async (moment) => {
            let state = "armed";
            const alter = (honest) => ({
                async broadcast(signed) {
                    if (state === "restarted") return honest.broadcast(signed);
                    if (state === "armed" && moment === "after")
                        await honest.broadcast(signed);
                    state = "dead";
                    throw new NodeUnavailable();
                },
            });
            const processor = ledgerProcessor();
            const world = await chain.world({
                alter,
                processor,
                database: join(newFolder(), "server.sqlite"),
            });
            const ana = await chain.holder(world, { ether: "0" });
            const id = await buy(ana);
            expect(state).toBe("dead");
            await world.restartServer(async () => {
                await chain.mine();
                state = "restarted";
            });
            await mineUntil(ana, "delivered");
            await chain.mine();
            expect([
                await chain.node.getBalance(ana.address),
                [...processor.ledger],
            ]).toEqual([eth("0.1"), [`charge 25000 ${id}`]]);
        },
    );

    it("refunds after 24 hours without delivery, and the held-up transfer can then never arrive", async () => {
        let heldUp;
        const alter = (honest) => ({
            broadcast: async (signed) =>
                Transaction.from(signed).value === 0n
                    ? honest.broadcast(signed)
                    : ((heldUp = signed), null),
        });
        const processor = ledgerProcessor();
        const world = await chain.world({ alter, processor });
        const ana = await chain.holder(world, { ether: "0" });
        const id = await buy(ana);
        await world.advance(23.9 * HOUR);
        heldUp = undefined;
        await until(() => heldUp);
        expect((await orderOf(ana)).status).toBe("paid");
        await world.advance(0.2 * HOUR);
        await mineUntil(ana, "refunded");
        expect([...processor.ledger]).toEqual([
            `charge 25000 ${id}`,
            `refund 25000 ${id}`,
        ]);
        await expect(chain.node.broadcastTransaction(heldUp)).rejects.toThrow(
            /nonce/,
        );
    });

    it("stores no card number, and no trace of the wallet once the order is settled", async () => {
        const folder = newFolder();
        const world = await chain.world({
            database: join(folder, "server.sqlite"),
        });
        const ana = await chain.holder(world);
        const holds = (needle) =>
            readdirSync(folder).some((file) =>
                readFileSync(join(folder, file)).includes(needle),
            );
        const id = await buy(ana);
        expect([holds(ana.address), holds(TEST_CARDS.accepted)]).toEqual([
            true,
            false,
        ]);
        const { txHash } = await orderOf(ana);
        const { http } = ana.phone.client;
        await ana.phone.client.lock();
        await until(async () => {
            await chain.mine(4);
            return (
                (await http.call(readOrder, { body: { id } })).status ===
                "delivered"
            );
        });
        await world.restartServer();
        expect(
            [ana.address, txHash, Buffer.from(getBytes(txHash)), id].filter(
                holds,
            ),
        ).toEqual([]);
        await ana.phone.restart();
        expect(await orderOf(ana)).toMatchObject({
            status: "delivered",
            txHash,
        });
    });
});

describe("selling", () => {
    it("pays the card once the transfer is confirmed, also if it was sped up", async () => {
        const processor = ledgerProcessor();
        const ana = await chain.holder(await chain.world({ processor }));
        const id = await sell(ana);
        const { status, txHash } = await orderOf(ana);
        const prepared = await ana.wallet.builder.replacement(
            txHash,
            "speed-up",
        );
        const faster = await ana.wallet.send(prepared, CONSENT);
        expect([status, processor.ledger.size]).toEqual(["created", 0]);
        expect((await mineUntil(ana, "delivered")).txHash).toBe(faster);
        expect([...processor.ledger]).toEqual([`payout 25000 ${id}`]);
    });

    it("sends nothing for a card that takes no payouts", async () => {
        const ana = await chain.holder(await chain.world());
        await expect(sell(ana, TEST_CARDS.declined)).rejects.toThrow(
            /nothing was sent/,
        );
        expect(await ana.view()).toMatchObject({
            orders: [{ refusal: "card", status: "refused" }],
            activity: [],
        });
    });

    it.each(["fee-too-low", "other", "order-closed"])(
        "shows a sale as refused, with the reason, if the server answers its transfer with %s",
        async (rejection) => {
            const ana = await chain.holder(await chain.world());
            ana.phone.link.intercept = async (request, forward) =>
                request.url.endsWith(broadcastTransaction.path)
                    ? {
                          body: encode({ rejection }),
                          serverTime: NaN,
                          status: 200,
                      }
                    : forward(request);
            await expect(sell(ana)).rejects.toThrow(
                /turned this transaction down/,
            );
            expect(await orderOf(ana)).toMatchObject({
                refusal: rejection,
                status: "refused",
            });
            expect(
                ana.phone.account.wallets.view.accounts[0].hasOpenOrder,
            ).toBe(false);
        },
    );

    it("refuses a sale whose transfer was cancelled, and the server then forgets it", async () => {
        const ana = await chain.holder(await chain.world());
        const id = await sell(ana);
        await ana.wallet.send(
            await ana.wallet.builder.replacement(
                (await orderOf(ana)).txHash,
                "cancel",
            ),
            CONSENT,
        );
        expect((await mineUntil(ana, "refused")).refusal).toBe("transfer");
        await until(async () => {
            await chain.mine(4);
            return (await orderOf(ana)).isForgotten;
        });
        expect(await asKnown(ana, id)).toBeNull();
        expect(await chain.node.getBalance(ana.address)).toBeGreaterThan(
            eth("0.99"),
        );
    });

    it("gives the asset back if the card cannot be paid in 24 hours", async () => {
        const world = await chain.world({
            processor: ledgerProcessor({ payOut: async () => false }),
        });
        const ana = await chain.holder(world);
        await sell(ana);
        await mineUntil(ana, "paid");
        const before = await chain.node.getBalance(ana.address);
        await world.advance(24.1 * HOUR);
        await mineUntil(ana, "refunded");
        expect(await chain.node.getBalance(ana.address)).toBe(
            before + eth("0.1"),
        );
    });

    it.each([
        [2500, "delivered", 1],
        [2000, "refunded", 0],
    ])(
        "with ETH at %i dollars when a transfer arrives hours late, is %s",
        async (price, status, payouts) => {
            const processor = ledgerProcessor();
            const world = await chain.world({ processor });
            const ana = await chain.holder(world);
            const feed = chain.contract("ethFeed");
            onTestFinished(() => feed.set(2500e8, 0).then(() => chain.mine()));
            await sell(ana);
            await world.advance(5 * HOUR);
            await feed.set(price * 1e8, 0);
            await mineUntil(ana, status);
            expect([
                processor.ledger.size,
                (await chain.node.getBalance(ana.address)) < eth("0.9"),
            ]).toEqual([payouts, payouts === 1]);
        },
    );

    it("broadcasts no transfer that the order would keep without paying for it", async () => {
        const ana = await chain.holder(await chain.world());
        const orderId = await sell(ana);
        const first = Transaction.from(
            await chain.node.getTransaction((await orderOf(ana)).txHash),
        );
        for (const change of [{ nonce: 1 }, { value: eth("0.09") }]) {
            const signed = await Wallet.fromPhrase(
                ana.phone.phrase,
            ).signTransaction(
                Object.assign(
                    Transaction.from(first.unsignedSerialized),
                    change,
                ),
            );
            expect(
                await ana.phone.account.http.call(broadcastTransaction, {
                    body: { signed, orderId },
                }),
            ).toEqual({ rejection: "order-closed" });
        }
    });

    it("lets no second order count a transfer", async () => {
        const ana = await chain.holder(await chain.world());
        await sell(ana);
        const order = await orderOf(ana);
        const { http } = ana.phone.account;
        const { id } = await http.call(createOrder, {
            body: { ...order, address: ana.address, card: cardOf() },
        });
        const copied = Transaction.from(
            await chain.node.getTransaction(order.txHash),
        ).serialized;
        for (const signed of [copied, "0x1234"]) {
            expect(
                await http.call(broadcastTransaction, {
                    body: { signed, orderId: id },
                }),
            ).toEqual({ rejection: "order-closed" });
        }
    });
});

describe("on a real network", () => {
    const real = {
        gateway: createFixedGateway(1, 0n),
        network: { ...DEVNET_NETWORK, chainId: 1, isTest: false },
    };

    it("the server does not start with the local processor or a faucet", async () => {
        await expect(
            World.start({
                chain: { ...real, onRamp: { key: "", processor: "local" } },
            }),
        ).rejects.toThrow(/not a test network/);
        await expect(
            World.start({ chain: { ...real, faucetKey: "" } }),
        ).rejects.toThrow(/not a test network/);
    });

    it("Buy and Sell are unavailable without a processor", async () => {
        const { wallet } = await chain.holder(
            await chain.world({ chain: real }),
        );
        expect(await wallet.orders.isAvailable()).toBe(false);
        await expect(wallet.getTestFunds()).rejects.toThrow(/unavailable/);
    });
});
