import { getAddress, getCreateAddress, MaxUint256 } from "ethers";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { until } from "@ecmw/testkit";

import { activityOf } from "../activity/activity.ts";
import { erc20 } from "../calldata/abi.ts";
import {
    describeLimit,
    ETH,
    formatAmount,
    historyCsvOf,
    historyRowsOf,
    termsOfPurchase,
    termsOfSale,
    TEST_CARDS,
} from "../index.ts";
import {
    CONSENT,
    CONTRACTS,
    eth,
    holderOf,
    newAddress,
    useChain,
} from "./support.ts";

const chain = useChain();

async function mined({ wallet }, to, data) {
    const prepared = await wallet.builder.call({ to, value: "0", data });
    const hash = await wallet.send(prepared, {
        ...CONSENT,
        despiteWarnings: true,
    });
    await chain.mine();
    return hash;
}

const approve = (spender, amount) =>
    erc20.encodeFunctionData("approve", [spender, amount]);

const describeRow = ({ approval, counterparty, kind, sent }) => [
    kind,
    approval
        ? describeLimit(approval)
        : sent.map(({ amount, asset }) => formatAmount(amount, asset)).join(),
    counterparty,
];

const parse = (view) =>
    Papa.parse(new TextDecoder().decode(historyCsvOf(view)), { header: true })
        .data;

describe("the history's rows", () => {
    it("name approvals, a deployment, a cancellation and sends to oneself, alike after a restore", async () => {
        const world = await chain.world();
        const ana = await chain.holder(world, { tokens: { dollar: 9e6 } });
        const { address, wallet } = ana;
        const spender = newAddress();
        const unknown = getAddress(CONTRACTS.wholeToken);
        await mined(ana, CONTRACTS.dollar, approve(spender, 2_500_000));
        await mined(ana, CONTRACTS.dollar, `${approve(spender, MaxUint256)}00`);
        await mined(ana, CONTRACTS.dollar, approve(spender, 0));
        await mined(ana, CONTRACTS.wholeToken, approve(spender, 7));
        await mined(ana, null, `0x60006000f3${"00".repeat(2000)}`);
        const pending = await ana.send(newAddress(), 1n);
        await wallet.send(
            await wallet.builder.replacement(pending, "cancel"),
            CONSENT,
        );
        await chain.mine();
        for (const [asset, amount] of [
            ["ETH", eth("0.25")],
            [CONTRACTS.dollar, 3_000_000n],
        ]) {
            await wallet.send(await ana.prepare(address, amount, asset), {
                ...CONSENT,
                despiteWarnings: true,
            });
            await chain.mine();
        }

        const rowsOf = async (holder) =>
            (await holder.view()).activity
                .filter(
                    ({ confirmations, nonce }) =>
                        confirmations > 0 && nonce !== null,
                )
                .sort((a, b) => a.nonce - b.nonce)
                .map(describeRow);
        const expected = [
            ["approve", "2.5 TUSD", spender],
            ["approve", "Unlimited TUSD", spender],
            ["revoke", "0 TUSD", spender],
            [
                "approve",
                `7 units of ${unknown.slice(0, 6)}…${unknown.slice(-4)}`,
                spender,
            ],
            [
                "deploy",
                "",
                getCreateAddress({ from: address, nonce: 4 }).toLowerCase(),
            ],
            ["cancel", "", address],
            ["self", "0.25 ETH", address],
            ["self", "3 TUSD", address],
        ];
        expect(await rowsOf(ana)).toEqual(expected);
        const restored = holderOf(
            await world.newPerson({ phrase: ana.phone.phrase }),
        );
        await restored.view();
        restored.wallet.loadOlderHistory();
        expect(await rowsOf(restored)).toEqual(expected);
    });

    it("keep a hidden token's amounts, on every device", async () => {
        const world = await chain.world();
        const ana = await chain.holder(world, { tokens: { wholeToken: 5 } });
        const to = newAddress();
        const hash = await ana.send(to, 2n, CONTRACTS.wholeToken);
        await chain.mine();
        const before = (await ana.view()).activity;
        expect(before).toHaveLength(2);

        await ana.wallet.tokens.remove(CONTRACTS.wholeToken);
        await ana.phone.restart();
        const after = await ana.view();
        expect(after.activity).toEqual(before);
        expect(after.holdings.map(({ asset }) => asset.symbol)).not.toContain(
            "TIX",
        );

        await ana.phone.account.sync.now();
        const other = holderOf(
            await world.newPerson({ phrase: ana.phone.phrase }),
        );
        await other.phone.account.sync.now();
        expect(describeRow(await other.row(hash))).toEqual([
            "send",
            "2 TIX",
            to,
        ]);
    });

    it("that share a time are in the order of their blocks, however they were loaded", async () => {
        const ana = await chain.holder(await chain.world(), {
            tokens: { wholeToken: 5 },
        });
        await ana.send(newAddress(), 2n, CONTRACTS.wholeToken);
        await chain.mine();
        await ana.view();
        const { state } = ana.wallet;
        const records = state.records.map((record) => ({
            ...record,
            mined: { ...record.mined, time: 0 },
        }));
        for (const loaded of [records, records.toReversed()])
            expect(
                activityOf({ ...state, records: loaded }).map(
                    ({ kind }) => kind,
                ),
            ).toEqual(["send", "receive"]);
    });

    it("are one for each order, at every step and in the export", async () => {
        const ana = await chain.holder(await chain.world());
        const { orders } = ana.wallet;
        const { prices } = await ana.view();
        const card = {
            expiryMonth: 1,
            expiryYear: 2099,
            number: TEST_CARDS.accepted,
            securityCode: "123",
        };
        const sale = termsOfSale(eth("0.01"), ETH, "USD", prices);
        await orders.buy(termsOfPurchase(2500n, ETH, "USD", prices), card);
        await orders.sell(sale, card, await orders.prepareSale(sale), CONSENT);
        const counts = new Set();
        await until(async () => {
            await chain.mine(3);
            const view = await ana.view();
            counts.add(historyRowsOf(view).length);
            return view.orders.every(({ status }) => status === "delivered");
        });
        expect([...counts]).toEqual([2]);
        expect(ana.wallet.view.activity).toHaveLength(2);
        const lines = parse(ana.wallet.view).sort((a, b) =>
            a.Type.localeCompare(b.Type),
        );
        expect(lines).toMatchObject([
            {
                Type: "buy",
                "Card amount": "25",
                "Received asset": "ETH",
                "Order status": "delivered",
            },
            { Type: "sell", Sent: "0.01", "Card currency": "USD" },
        ]);
    });
});

describe("the history's export", () => {
    it("adds up to the balance, to the wei, with times in UTC", async () => {
        const ana = await chain.holder(await chain.world(), { ether: "0" });
        const { hash } = await chain.stranger.sendTransaction({
            to: ana.address,
            value: eth("1.000000000000000001"),
        });
        await chain.mine();
        const replaced = await ana.send(newAddress(), 123n);
        await ana.wallet.send(
            await ana.wallet.builder.replacement(replaced, "speed-up"),
            CONSENT,
        );
        await chain.mine();
        await mined(ana, CONTRACTS.dollar, approve(newAddress(), MaxUint256));
        await ana.send(newAddress(), 5n);

        const lines = parse(await ana.view());
        const sum = (column) =>
            lines.reduce((total, line) => total + eth(line[column] || "0"), 0n);
        expect(lines).toHaveLength(5);
        expect(sum("Received") - sum("Sent") - sum("Fee (ETH)")).toBe(
            await chain.node.getBalance(ana.address),
        );
        const { blockNumber } = await chain.node.getTransactionReceipt(hash);
        expect(lines.find((line) => line.Hash === hash)).toMatchObject({
            "Time (UTC)": (
                await chain.node.getBlock(blockNumber)
            ).date.toISOString(),
            Received: "1.000000000000000001",
        });
        expect(lines.find(({ Type }) => Type === "approve")).toMatchObject({
            Limit: "unlimited",
            "Limit asset": "TUSD",
        });
    });

    it("keeps text as text, and says what is not loaded", async () => {
        const ana = await chain.holder(await chain.world(), {
            tokens: { dollar: 1 },
        });
        const view = await ana.view();
        const [row] = view.activity;
        const cellsFor = (text) => {
            const [line] = parse({
                ...view,
                activity: [
                    {
                        ...row,
                        received: [
                            { amount: "1", asset: { ...ETH, symbol: text } },
                        ],
                    },
                ],
                names: { [row.counterparty]: text },
            });
            return [line.Name, line["Received asset"]];
        };
        for (const text of [
            "=1+1",
            "+1",
            "-1",
            "@SUM(A1)",
            "\t1",
            "\r1",
            " =1",
            "＝1",
            '=A1,"b"\nc',
        ])
            expect(cellsFor(text)).toEqual([`'${text}`, `'${text}`]);
        for (const text of ['Zoë "Z", 李', "Ann-Marie", "a\nb"])
            expect(cellsFor(text)).toEqual([text, text]);
        expect(cellsFor("a;=1")).toEqual(["a;'=1", "a;'=1"]);

        expect(parse(view)).toHaveLength(1);
        const history = { ...view.history, completeSince: 0, hasOlder: true };
        expect(parse({ ...view, history }).at(-1)).toMatchObject({
            Type: "incomplete",
            Note: "Transactions before 1970-01-01T00:00:00.000Z are not loaded yet.",
        });
    });
});
