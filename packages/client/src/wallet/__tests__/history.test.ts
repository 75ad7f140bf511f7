import { describe, expect, it } from "vitest";

import { createFixedGateway, NodeUnavailable } from "@ecmw/server/chain";
import { until } from "@ecmw/testkit";
import { DAY, MINUTE, PROTOCOL_FIELD } from "@ecmw/wire";

import { isStillPending, totalValueOf } from "../index.ts";
import {
    CONSENT,
    CONTRACTS,
    eth,
    holderOf,
    newAddress,
    useChain,
} from "./support.ts";

const chain = useChain();
const summary = ({ activity }) =>
    activity
        .map(
            ({ kind, received, sent }) =>
                `${kind} ${[...sent, ...received].map(({ amount, asset }) => `${amount} ${asset.symbol}`).join()}`,
        )
        .sort();

describe("history", () => {
    it("is complete after a restore, without spam, and grows when a token is added", async () => {
        const world = await chain.world();
        const ana = await chain.holder(world, { tokens: { dollar: 50 } });
        await ana.send(newAddress(), 1n);
        await ana.send(newAddress(), 2n, CONTRACTS.dollar);
        await chain.stranger.sendTransaction({ to: ana.address, value: 3n });
        await chain.stranger.sendTransaction({ to: CONTRACTS.safe, value: 4n });
        await chain.mine();
        await chain.contract("safe").pay(ana.address, 4n);
        await chain.stranger.sendTransaction({ to: ana.address, value: 0n });
        await chain.contract("dollar").transfer(ana.address, 0n);
        await chain.contract("wholeToken").mint(ana.address, 5n);
        await chain.mine(30);

        const restored = holderOf(
            await world.newPerson({ phrase: ana.phone.phrase }),
        );
        const expected = [
            "receive 3 ETH",
            "receive 4 ETH",
            "receive 50 TUSD",
            "send 1 ETH",
            "send 2 TUSD",
        ];
        expect(summary(await restored.view())).toEqual(expected);
        expect(restored.wallet.view.history).toEqual({
            isLoading: false,
            completeSince: null,
            hasOlder: false,
            blindSpots: [],
        });
        await restored.addToken("wholeToken");
        expect(summary(await restored.view())).toEqual(
            [...expected, "receive 5 TIX"].sort(),
        );
    });

    it("catches up after weeks away, over more than one page", async () => {
        const ana = await chain.holder(await chain.world());
        await ana.view();
        await ana.phone.relaunch();
        for (let value = 1; value <= 30; value++) {
            await chain.stranger.sendTransaction({
                to: ana.address,
                value,
                gasLimit: 21_000,
            });
            await chain.mine();
        }
        await chain.mine(100);
        await ana.phone.clock.advance(21 * DAY);
        await ana.phone.restart();
        expect((await ana.view()).activity.map(({ status }) => status)).toEqual(
            Array(30).fill("confirmed"),
        );
    });

    it("says from when it is complete if the node cannot look further back", async () => {
        const history = async ({ lastBlock }) => ({
            transactions: [],
            reachedBlock: lastBlock,
            horizon: 1234,
        });
        const ana = await chain.holder(
            await chain.world({ alter: () => ({ history }) }),
        );
        expect((await ana.view()).history).toEqual({
            isLoading: false,
            completeSince: 1234,
            hasOlder: false,
            blindSpots: [],
        });
    });

    it("follows a reorganisation: a send goes out again, and a payment that vanished is dropped", async () => {
        const [ana, to] = [
            await chain.holder(await chain.world()),
            newAddress(),
        ];
        const sent = await ana.send(to, 9n);
        const { hash: incoming } = await chain.stranger.sendTransaction({
            to: ana.address,
            value: 8n,
        });
        await chain.mine(3);
        expect([
            (await ana.row(sent)).confirmations,
            (await ana.row(incoming)).confirmations,
        ]).toEqual([3, 3]);

        await chain.node.send("anvil_reorg", [3, []]);
        expect(await chain.node.getBalance(to)).toBe(0n);
        expect(await ana.row(sent)).toMatchObject({
            status: "pending",
            confirmations: 0,
        });
        expect((await ana.row(incoming)).status).toBe("dropped");
        await chain.mine(12);
        expect([
            (await ana.row(sent)).status,
            await chain.node.getBalance(to),
        ]).toEqual(["confirmed", 9n]);
    });

    it("calls a send still pending after 30 minutes", async () => {
        const ana = await chain.holder(await chain.world());
        const row = await ana.row(await ana.send(newAddress(), 1n));
        expect(
            [29, 31].map((minutes) =>
                isStillPending(row, ana.phone.clock.now() + minutes * MINUTE),
            ),
        ).toEqual([false, true]);
    });
});

describe("balances", () => {
    it("converts at the feeds' rates, and gives no value for a stale price", async () => {
        const ana = await chain.holder(await chain.world(), {
            ether: "2",
            tokens: { dollar: 100e6 },
        });
        await ana.phone.account.settings.update({ currency: "EUR" });
        expect(totalValueOf(await ana.view())).toEqual({
            value: 4080,
            isPartial: false,
        });
        await chain.contract("ethFeed").set(2500e8, 1);
        await chain.mine();
        await ana.phone.clock.advance(MINUTE);
        expect(totalValueOf(await ana.view())).toEqual({
            value: 80,
            isPartial: true,
        });
    });

    it.each([
        ["down", "node-down", () => Promise.reject(new NodeUnavailable())],
        ["slow", "offline", null],
    ])(
        "keeps the last ones, across a restart, while the node is %s",
        async (_, connectivity, failure) => {
            let isUp = true;
            const world = await chain.world({
                alter: (honest) => ({
                    balances: (query) =>
                        isUp || !failure ? honest.balances(query) : failure(),
                }),
            });
            const ana = await chain.holder(world);
            const { updatedAt } = await ana.view();
            isUp = false;
            ana.phone.link.intercept = async (request, forward) =>
                !isUp && !failure && request.url.includes("/chain/")
                    ? "slow"
                    : forward(request);
            await ana.phone.restart();
            ana.wallet.watch();
            await until(() => ana.wallet.view.connectivity === connectivity);
            expect(ana.wallet.view).toMatchObject({
                updatedAt,
                holdings: [{ amount: String(eth("1")) }, { amount: "0" }],
            });
            await expect(ana.prepare(newAddress(), 1n)).rejects.toThrow(
                /can't be reached|cannot reach/,
            );
            isUp = true;
            await until(() => ana.wallet.view.connectivity === "online");
        },
    );

    it("makes no request until it is watched, and then only unsigned ones", async () => {
        const phone = await (await chain.world()).newPhone();
        const requests = [];
        phone.link.intercept = (request, forward) => {
            if (/\/(chain|orders)\//.test(request.url)) requests.push(request);
            return forward(request);
        };
        await phone.setUp();
        await phone.online();
        await phone.clock.advance(DAY);
        await phone.account.sync.now();
        expect(requests).toEqual([]);
        await phone.account.wallet.getTestFunds();
        await chain.mine();
        expect(summary(await holderOf(phone).view())).toEqual([
            `receive ${eth("1")} ETH`,
        ]);
        expect(requests.flatMap(({ headers }) => Object.keys(headers))).toEqual(
            requests.map(() => PROTOCOL_FIELD),
        );
    });

    it("stops a long search once it is no longer watched", async () => {
        let pages = 0;
        const alter = () => ({
            history: async ({ lastBlock }) => {
                pages += 1;
                stopLooking();
                return {
                    transactions: [],
                    reachedBlock: lastBlock,
                    horizon: null,
                };
            },
        });
        const ana = await chain.holder(await chain.world({ alter }));
        await chain.mine(30);
        const stopLooking = ana.wallet.watch();
        await until(() => pages > 0);
        for (let trip = 0; trip < 5; trip++) await ana.phone.account.sync.now();
        expect([pages, ana.wallet.view.history.isLoading]).toEqual([1, true]);
    });

    it("steps up to 12 confirmations on the fixed-balance gateway", async () => {
        const ana = await chain.holder(
            await chain.world({
                alter: () => createFixedGateway(31337, eth("5")),
            }),
        );
        const hash = await ana.wallet.send(
            await ana.prepare(newAddress(), eth("4")),
            CONSENT,
        );
        await until(async () => (await ana.row(hash)).status === "confirmed");
        expect(ana.wallet.view.holdings[0].amount).toBe(String(eth("5")));
    });
});
