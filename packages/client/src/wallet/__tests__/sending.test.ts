import {
    getAddress,
    parseUnits,
    toQuantity,
    Wallet,
    ZeroAddress,
} from "ethers";
import { describe, expect, it } from "vitest";

import { HOUR } from "@ecmw/wire";
import { broadcastTransaction } from "@ecmw/wire/chain";

import { parseAmount, parsePayee } from "../index.ts";
import {
    CONSENT,
    CONTRACTS,
    eth,
    holderOf,
    kindsOf,
    newAddress,
    useChain,
} from "./support.ts";

const chain = useChain();
const start = async (options?) => chain.holder(await chain.world(), options);
const setBaseFee = (gwei) =>
    chain.node.send("anvil_setNextBlockBaseFeePerGas", [
        toQuantity(parseUnits(gwei, "gwei")),
    ]);
const isBroadcast = ({ url }) => url.endsWith(broadcastTransaction.path);

describe("sending ETH", () => {
    it("is pending until 12 confirmations, and costs the amount plus the fee", async () => {
        const [ana, to] = [await start(), newAddress()];
        const prepared = await ana.prepare(to, eth("0.001"));
        const hash = await ana.wallet.send(prepared, CONSENT);
        expect(await ana.row(hash)).toMatchObject({
            status: "pending",
            confirmations: 0,
            counterparty: to,
        });
        await chain.mine(11);
        expect(await ana.row(hash)).toMatchObject({
            status: "pending",
            confirmations: 11,
        });
        await chain.mine();
        const { fee, status } = await ana.row(hash);
        expect(status).toBe("confirmed");
        expect(BigInt(fee.amount)).toBeLessThanOrEqual(
            BigInt(prepared.fee.max),
        );
        expect(ana.wallet.view.holdings[0].amount).toBe(
            String(eth("0.999") - BigInt(fee.amount)),
        );
        expect((await chain.node.getTransaction(hash)).type).toBe(2);
    });

    it("needs amount and fee, and counts what is still pending", async () => {
        const ana = await start({ ether: "0.01" });
        await expect(ana.prepare(newAddress(), eth("0.02"))).rejects.toThrow(
            "Insufficient funds. You have 0.01 ETH.",
        );
        await expect(ana.prepare(newAddress(), eth("0.01"))).rejects.toThrow(
            /Insufficient funds.*network fee/,
        );
        await ana.send(newAddress(), eth("0.006"));
        await expect(ana.prepare(newAddress(), eth("0.006"))).rejects.toThrow(
            /after your pending/,
        );
    });

    it("sends Max to a contract that costs more than 21,000 gas", async () => {
        const ana = await start();
        const hash = await ana.wallet.send(
            await ana.wallet.builder.transferAll("ETH", CONTRACTS.safe),
            CONSENT,
        );
        await chain.mine();
        const { gasUsed, status } =
            await chain.node.getTransactionReceipt(hash);
        expect([status, gasUsed > 21_000n]).toEqual([1, true]);
        expect(await chain.node.getBalance(ana.address)).toBeLessThan(
            eth("0.0002"),
        );
    });

    it("signs nothing with a wrong passcode or a withdrawn consent", async () => {
        const ana = await start();
        const prepared = await ana.prepare(newAddress(), 1n);
        await expect(
            ana.wallet.send(prepared, { passcode: "000000" }),
        ).rejects.toThrow(/passcode/i);
        await expect(
            ana.wallet.send(prepared, {
                ...CONSENT,
                signal: AbortSignal.abort(),
            }),
        ).rejects.toThrow(/withdrawn/);
        expect([
            (await ana.view()).activity,
            await chain.node.getTransactionCount(ana.address, "pending"),
        ]).toEqual([[], 0]);
    });
});

describe("nonces", () => {
    it("takes the next one while a send is pending, also after a restart with a node that forgot it", async () => {
        const ana = await start();
        const hashes = [
            await ana.send(newAddress(), 1n),
            await ana.send(newAddress(), 2n),
        ];
        await chain.node.send("anvil_dropAllTransactions", []);
        await ana.phone.restart();
        hashes.push(await ana.send(newAddress(), 3n));
        await ana.view();
        await chain.mine(12);
        const { activity } = await ana.view();
        expect(
            activity
                .map(({ hash, nonce, status }) => [hash, nonce, status])
                .reverse(),
        ).toEqual(hashes.map((hash, nonce) => [hash, nonce, "confirmed"]));
    });

    it.each([
        ["never leaves", () => "unreachable"],
        [
            "loses its answer",
            (request, forward) => forward(request).then(() => "slow"),
        ],
    ])(
        "pays once if the broadcast %s and the app restarts",
        async (_, fail) => {
            const [ana, to] = [await start(), newAddress()];
            ana.phone.link.intercept = async (request, forward) =>
                isBroadcast(request)
                    ? fail(request, forward)
                    : forward(request);
            const prepared = await ana.prepare(to, 5n);
            const hash = await ana.wallet.send(prepared, CONSENT);
            expect(await ana.wallet.send(prepared, CONSENT)).toBe(hash);
            await ana.phone.restart();
            ana.phone.link.intercept = null;
            await ana.view();
            await chain.mine(12);
            expect([
                (await ana.row(hash)).status,
                await chain.node.getBalance(to),
            ]).toEqual(["confirmed", 5n]);
        },
    );

    it("refuses a review that another send has overtaken", async () => {
        const ana = await start();
        const transfers = [
            await ana.prepare(newAddress(), 1n),
            await ana.prepare(newAddress(), 2n),
        ];
        const outcomes = await Promise.allSettled(
            transfers.map((prepared) => ana.wallet.send(prepared, CONSENT)),
        );
        expect(outcomes.map(({ status }) => status).sort()).toEqual([
            "fulfilled",
            "rejected",
        ]);
        expect(outcomes.find(({ reason }) => reason).reason.message).toMatch(
            /sent something else/,
        );
    });

    it.each([
        ["speed-up", "pending", 7n],
        ["cancel", "pending", 0n],
        ["speed-up", "dropped", 7n],
        ["cancel", "dropped", 0n],
    ])(
        "replaces an underpriced send by %s, at the same nonce, while it is %s",
        async (way, status, paid) => {
            const [ana, to] = [await start(), newAddress()];
            const stuck = await ana.send(to, 7n);
            await setBaseFee("30");
            // Anvil evicts what a block could not take, where geth keeps it waiting.
            if (status === "dropped") await chain.mine();
            expect(await ana.row(stuck)).toMatchObject({
                status,
                confirmations: 0,
                canReplace: true,
            });

            const winner = await ana.wallet.send(
                await ana.wallet.builder.replacement(stuck, way),
                { ...CONSENT, despiteWarnings: true },
            );
            await chain.mine(12);
            expect(await ana.row(winner)).toMatchObject({
                status: "confirmed",
                nonce: 0,
            });
            expect(await ana.row(stuck)).toMatchObject({
                status: "replaced",
                replacedBy: winner,
                fee: null,
            });
            expect(await chain.node.getBalance(to)).toBe(paid);
            await expect(
                ana.wallet.builder.replacement(stuck, way),
            ).rejects.toThrow(/too late/);
            await setBaseFee("1");
            await chain.mine();
        },
    );

    it("shows a send as replaced when another app has used its nonce", async () => {
        const ana = await start();
        const mine = await ana.send(newAddress(), 1n);
        const elsewhere = Wallet.fromPhrase(ana.phone.phrase, chain.node);
        const price = parseUnits("100", "gwei");
        const { hash } = await elsewhere.sendTransaction({
            to: newAddress(),
            value: 2n,
            nonce: 0,
            maxFeePerGas: price,
            maxPriorityFeePerGas: price,
        });
        await chain.mine();
        expect(await ana.row(mine)).toMatchObject({
            status: "replaced",
            replacedBy: hash,
        });
    });

    it("shows a send that the node turns down as dropped, and uses its nonce again", async () => {
        const world = await chain.world({
            alter: () => ({ broadcast: async () => "fee-too-low" }),
        });
        const ana = await chain.holder(world);
        await expect(ana.send(newAddress(), 1n)).rejects.toThrow(
            /fee is too low. Nothing was sent/,
        );
        expect((await ana.view()).activity).toMatchObject([
            { status: "dropped", rejection: "fee-too-low" },
        ]);
        expect((await ana.prepare(newAddress(), 1n)).nonce).toBe(0);
    });
});

describe("paying twice", () => {
    it("takes a second confirmation while the same payment is still on its way, however long ago it was signed", async () => {
        const [ana, to] = [await start(), newAddress()];
        await ana.send(to, 5n);
        await ana.phone.clock.advance(3 * HOUR);
        await ana.phone.restart();
        await expect(ana.send(to, 5n)).rejects.toThrow(/can still go through/);
        await chain.mine();
        expect(await chain.node.getBalance(to)).toBe(5n);
    });

    it("takes one too if a dropped payment would become valid again, but not if the new one takes its nonce", async () => {
        const world = await chain.world({
            alter: () => ({ broadcast: async () => "fee-too-low" }),
        });
        const [ana, first, second] = [
            await chain.holder(world),
            newAddress(),
            newAddress(),
        ];
        ana.phone.link.intercept = async (request, forward) =>
            isBroadcast(request) ? "unreachable" : forward(request);
        await ana.send(first, 1n);
        await ana.send(second, 2n);
        ana.phone.link.intercept = null;
        await ana.view();
        expect((await ana.prepare(first, 1n)).warnings).toEqual([]);
        expect((await ana.prepare(second, 2n)).warnings).toMatchObject([
            { kind: "repeat", severe: true },
        ]);
    });

    it("is mentioned if another device or app made the first payment", async () => {
        const [ana, to] = [await start(), newAddress()];
        await Wallet.fromPhrase(ana.phone.phrase, chain.node).sendTransaction({
            to,
            value: 5n,
        });
        const prepared = await ana.prepare(to, 5n);
        expect([prepared.nonce, kindsOf(prepared)]).toEqual([
            1,
            ["pending-elsewhere"],
        ]);
        await chain.mine();
        await ana.view();
        expect(kindsOf(await ana.prepare(to, 5n))).toEqual(["repeat"]);
    });
});

describe("tokens", () => {
    it.each([
        ["6 decimals", "dollar", "2.5", 2_500_000n],
        ["0 decimals", "wholeToken", "3", 3n],
        ["no return value", "legacyToken", "1", 1_000_000n],
    ])("sends one with %s", async (_, name, typed, units) => {
        const [ana, to] = [
            await start({ tokens: { [name]: 10e6 } }),
            newAddress(),
        ];
        const hash = await ana.send(
            to,
            parseAmount(typed, ana.wallet.tokens.assets.get(CONTRACTS[name])),
            CONTRACTS[name],
        );
        await chain.mine(12);
        expect([
            (await ana.row(hash)).status,
            await chain.contract(name).balanceOf(to),
        ]).toEqual(["confirmed", units]);
    });

    it("pays a token's payment request to its recipient, not to the contract", async () => {
        const [ana, to] = [
            await start({ tokens: { dollar: 10e6 } }),
            newAddress(),
        ];
        const { address, amount, asset } = parsePayee(
            `ethereum:${CONTRACTS.dollar}/transfer?address=${to}&uint256=2.5e6`,
            ana.wallet.view.network,
        );
        await ana.send(address, BigInt(amount), asset);
        await chain.mine();
        expect(await chain.contract("dollar").balanceOf(to)).toBe(2_500_000n);
    });

    it("says that the fee needs ETH", async () => {
        const ana = await start({ ether: "0", tokens: { dollar: 100e6 } });
        await expect(
            ana.prepare(newAddress(), 1n, CONTRACTS.dollar),
        ).rejects.toThrow(/The network fee needs ETH/);
    });

    it.each([
        ["reverts", "dollar", /would fail.*recipient is frozen/],
        ["answers false", "falseToken", /would fail.*turns it down/],
    ])(
        "refuses a transfer that %s, and shows one as failed that does so only in its block",
        async (_, name, reason) => {
            const [ana, to] = [
                await start({ tokens: { [name]: 10 } }),
                newAddress(),
            ];
            const hash = await ana.send(to, 1n, CONTRACTS[name]);
            const first = parseUnits("150", "gwei");
            await chain.contract(name).freeze(to, {
                maxFeePerGas: first,
                maxPriorityFeePerGas: first,
            });
            await chain.mine();
            expect((await ana.row(hash)).status).toBe("failed");
            await expect(ana.prepare(to, 1n, CONTRACTS[name])).rejects.toThrow(
                reason,
            );
        },
    );

    it("tells what arrives of a token that keeps a share", async () => {
        const ana = await start({ tokens: { feeToken: eth("100") } });
        const { warnings } = await ana.prepare(
            newAddress(),
            eth("100"),
            CONTRACTS.feeToken,
        );
        expect(warnings).toMatchObject([
            { kind: "shortfall", message: expect.stringContaining("99 TOLL") },
        ]);
    });

    it("reads a bytes32 name, refuses what is no token, and marks a copied symbol", async () => {
        const { wallet } = await start();
        expect(
            (await wallet.tokens.inspect(CONTRACTS.legacyToken)).token,
        ).toMatchObject({ symbol: "OLD", name: "Legacy Dollar", decimals: 6 });
        await expect(wallet.tokens.inspect(CONTRACTS.safe)).rejects.toThrow(
            /no ERC-20 token/,
        );
        await wallet.tokens.add({
            contract: `0x${"0".repeat(36)}beef`,
            symbol: "TUSD",
            name: "Test Dollar",
            decimals: 6,
        });
        expect(wallet.view.holdings.map(({ asset }) => asset.symbol)).toEqual([
            "ETH",
            "TUSD",
            "TUSD·beef",
        ]);
    });

    it("brings added tokens to the account's other devices", async () => {
        const world = await chain.world();
        const ana = await chain.holder(world, { tokens: { wholeToken: 4 } });
        await ana.phone.account.sync.now();
        const tablet = holderOf(
            await world.newPerson({ phrase: ana.phone.phrase }),
        );
        await tablet.phone.account.sync.now();
        expect((await tablet.view()).holdings.at(-1)).toMatchObject({
            amount: "4",
            asset: { symbol: "TIX", decimals: 0 },
        });
    });
});

describe("risky recipients", () => {
    it.each([
        ["a token's contract", CONTRACTS.wholeToken, "token-contract"],
        ["the zero address", ZeroAddress, "burn"],
    ])("needs a second confirmation for %s", async (_, to, kind) => {
        const ana = await start({ tokens: { dollar: 10 } });
        const prepared = await ana.prepare(to, 1n, CONTRACTS.dollar);
        expect(prepared.warnings).toEqual([
            {
                kind,
                severe: true,
                message: expect.stringContaining(getAddress(to)),
            },
        ]);
        await expect(ana.wallet.send(prepared, CONSENT)).rejects.toMatchObject({
            problem: "unacknowledged",
        });
    });

    it("shows a lookalike beside the address paid before, and is not fooled by dust from it", async () => {
        const [ana, paid] = [await start(), newAddress()];
        const copy = `${paid.slice(0, 6)}${"0".repeat(32)}${paid.slice(-4)}`;
        await ana.send(paid, 1n);
        await chain.node.send("anvil_setBalance", [copy, toQuantity(eth("1"))]);
        await chain.node.send("anvil_impersonateAccount", [copy]);
        await chain.node.send("eth_sendTransaction", [
            { from: copy, to: ana.address, value: "0x1" },
        ]);
        await chain.mine();
        expect((await ana.view()).activity).toHaveLength(2);
        const [{ severe, message }] = (await ana.prepare(copy, 2n)).warnings;
        expect([
            severe,
            message.includes(getAddress(copy)),
            message.includes(getAddress(paid)),
        ]).toEqual([true, true, true]);
        expect(kindsOf(await ana.prepare(paid, 2n))).toEqual([]);
        expect(kindsOf(await ana.prepare(paid, 1n))).toEqual(["repeat"]);
    });

    it("mentions a contract, and warns of the card service's address", async () => {
        const ana = await start();
        expect(kindsOf(await ana.prepare(CONTRACTS.safe, 1n))).toEqual([
            "contract",
        ]);
        expect(
            kindsOf(
                await ana.prepare(ana.wallet.view.network.onRampAddress, 1n),
            ),
        ).toEqual(["on-ramp"]);
    });
});
