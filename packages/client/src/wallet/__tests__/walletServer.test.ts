import { once } from "node:events";
import { createServer } from "node:http";
import { describe, expect, it, onTestFinished } from "vitest";

import { DEVNET_NETWORK } from "@ecmw/devnet";
import { createFixedGateway } from "@ecmw/server/chain";
import { PASSCODE, until, World } from "@ecmw/testkit";
import { DAY, MINUTE } from "@ecmw/wire";
import { MAINNET } from "@ecmw/wire/chain";

import { ETH, termsOfPurchase, termsOfSale, TEST_CARDS } from "../index.ts";
import { CONSENT, eth, holderOf, newAddress, useChain } from "./support.ts";

const chain = useChain();
const CARD = {
    number: TEST_CARDS.accepted,
    expiryMonth: 1,
    expiryYear: 2099,
    securityCode: "123",
};

/** Two real servers on one chain, and someone who chats on the first. */
async function twoServers(otherOptions = {}) {
    const [world, other] = [
        await chain.world(),
        await chain.world(otherOptions),
    ];
    const ana = await chain.holder(world);
    const choose = (url = other.server.url) =>
        ana.phone.account.walletServer.choose(url, PASSCODE);
    return { ana, choose, other, world };
}

/** The wallet's requests from now on, as URLs. `isCut` picks requests that get no reply. */
function watchCalls(phone, isCut?) {
    const calls = [];
    phone.link.intercept = (request, forward) => {
        if (isCut?.(request)) return Promise.resolve("unreachable");
        if (/\/(chain|orders)\//.test(request.url)) calls.push(request.url);
        return forward(request);
    };
    return calls;
}
const originsOf = (calls) => [
    ...new Set(calls.map((url) => new URL(url).origin)),
];

async function fixedWorld(network?) {
    const world = await World.start(
        network && {
            chain: {
                gateway: createFixedGateway(network.chainId, 0n),
                network,
            },
        },
    );
    onTestFinished(() => world.close());
    return world;
}

it("sends everything to the chosen server, also straight after a restart, until the chat server is chosen again", async () => {
    const { ana, choose, other, world } = await twoServers();
    expect(ana.phone.account.walletServer.view).toMatchObject({
        isSeparate: false,
        url: world.server.url,
    });
    await choose(` ${new URL(other.server.url).host}/\n`);
    const calls = watchCalls(ana.phone);
    const hash = await ana.send(newAddress(), eth("0.1"));
    await ana.wallet.readChain({ method: "eth_blockNumber", params: [] });
    await ana.phone.restart();
    await chain.mine(12);
    expect(await ana.row(hash)).toMatchObject({ status: "confirmed" });
    expect(originsOf(calls)).toEqual([other.server.url]);

    await choose(world.server.url);
    calls.length = 0;
    await ana.view();
    expect(originsOf(calls)).toEqual([world.server.url]);
});

it("takes its online state and its time from the chosen server", async () => {
    const { ana, choose, other, world } = await twoServers({
        date: Date.now() + DAY,
    });
    await choose();
    watchCalls(ana.phone, ({ url }) => url.startsWith(world.server.url));
    ana.phone.account.socket.stop();
    expect((await ana.view()).connectivity).toBe("online");
    expect(
        Math.abs(ana.phone.account.walletServer.serverNow() - other.now()),
    ).toBeLessThan(MINUTE);

    await ana.phone.restart();
    watchCalls(ana.phone, ({ url }) => url.startsWith(other.server.url));
    await ana.phone.online();
    await expect(ana.view()).rejects.toThrow("can't be reached");
    expect(ana.wallet.view.connectivity).toBe("offline");
});

describe("another device tells the chat server nothing", () => {
    it("if it was locked when the choice was made", async () => {
        const { ana, choose, other, world } = await twoServers();
        const second = await world.newPerson({ phrase: ana.phone.phrase });
        await holderOf(second).view();
        await second.client.lock();
        await choose();
        await ana.phone.account.sync.now();

        const calls = watchCalls(second);
        await second.client.unlock(PASSCODE);
        await holderOf(second).view();
        expect(originsOf(calls)).toEqual([other.server.url]);
    });

    it("if it is restored, however long its first sync takes", async () => {
        const { ana, choose, other, world } = await twoServers();
        await choose();
        await ana.phone.account.sync.now();
        const second = await world.newPhone();
        let isSyncCut = true;
        const calls = watchCalls(
            second,
            ({ url }) => isSyncCut && url.includes("/sync"),
        );
        await second.client.setUp({
            isRestore: true,
            passcode: PASSCODE,
            phrase: ana.phone.phrase,
        });
        const { sync, wallets, walletServer } = second.account;
        onTestFinished(wallets.watch());
        await until(() => walletServer.view.isAwaitingSync);
        await second.online();
        await expect(holderOf(second).view()).rejects.toThrow();
        expect(calls).toEqual([]);

        isSyncCut = false;
        await sync.now();
        await until(() => wallets.selected.view.connectivity === "online");
        expect(walletServer.view.isAwaitingSync).toBe(false);
        expect(originsOf(calls)).toEqual([other.server.url]);
    });
});

it("lets a device that cannot sync reach its money by a choice of its own", async () => {
    const world = await chain.world();
    const phone = await world.newPhone();
    watchCalls(phone, ({ url }) => url.includes("/sync"));
    await phone.setUp();
    await phone.account.walletServer.choose(world.server.url, PASSCODE);
    expect((await holderOf(phone).view()).connectivity).toBe("online");
});

it("finishes open orders on the server that made them, whose outage does not stop the wallet", async () => {
    const { ana, choose, other, world } = await twoServers();
    const { prices } = await ana.view();
    const { orders } = ana.wallet;
    // Neither the purchase's payment nor the sale's deposit gets through before the change.
    watchCalls(ana.phone, ({ url }) => /\/(pay|broadcast)$/.test(url));
    await orders.buy(termsOfPurchase(25_000n, ETH, "USD", prices), CARD);
    const terms = termsOfSale(eth("0.1"), ETH, "USD", prices);
    await orders.sell(terms, CARD, await orders.prepareSale(terms), CONSENT);
    await choose();

    watchCalls(ana.phone, ({ url }) => url.startsWith(world.server.url));
    expect((await ana.view()).connectivity).toBe("online");
    const calls = watchCalls(ana.phone);
    await until(async () => {
        await chain.mine(4);
        return (await ana.view()).orders.every(
            ({ isForgotten }) => isForgotten,
        );
    });
    expect(ana.wallet.view.orders.map(({ status }) => status)).toEqual([
        "delivered",
        "delivered",
    ]);
    const isOfAnOrder = (url) => /orders|broadcast/.test(url);
    expect(originsOf(calls.filter(isOfAnOrder))).toEqual([world.server.url]);
    expect(originsOf(calls.filter((url) => !isOfAnOrder(url)))).toEqual([
        other.server.url,
    ]);
});

it("saves nothing that fails its check, and names the cause", async () => {
    const phone = await (await fixedWorld(DEVNET_NETWORK)).newPerson();
    const site = createServer((_, reply) => reply.end("<html>")).listen(
        0,
        "127.0.0.1",
    );
    await once(site, "listening");
    const siteUrl = `127.0.0.1:${site.address().port}`;
    const { walletServer } = phone.account;
    const refusalOf = (typed, passcode = PASSCODE) =>
        expect(walletServer.choose(typed, passcode)).rejects;

    await refusalOf("my server").toThrow("not a server address");
    await refusalOf(siteUrl).toThrow("not a server for this app");
    await site[Symbol.asyncDispose]();
    await refusalOf(siteUrl).toThrow("can't be reached");
    await refusalOf((await fixedWorld()).server.url).toThrow(
        "cannot reach the Ethereum network",
    );
    const onMainnet = await fixedWorld(MAINNET);
    await refusalOf(onMainnet.server.url).toThrow(
        /is on Ethereum.*this wallet is on/,
    );
    const { url } = (await fixedWorld(DEVNET_NETWORK)).server;
    await refusalOf(url, "000111").toThrow(/passcode/i);
    phone.setOnline(false);
    await refusalOf(url).toThrow("You're offline.");
    expect(walletServer.view.isSeparate).toBe(false);

    const { account } = await onMainnet.newPerson();
    await expect(account.walletServer.check(url)).rejects.toThrow(
        "needs https",
    );
});
