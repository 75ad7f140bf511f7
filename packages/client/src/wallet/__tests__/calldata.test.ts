import { hexlify, Interface, toUtf8Bytes, ZeroAddress } from "ethers";
import { describe, expect, it } from "vitest";

import { DEVNET_NETWORK } from "@ecmw/devnet";

import { actionOf, isUnlimited, isVeryLarge, spendingOf } from "../index.ts";
import {
    CONSENT,
    CONTRACTS,
    kindsOf,
    newAddress,
    useChain,
} from "./support.ts";

const { dollar: T, wrappedEth: WETH } = CONTRACTS;
const [W, X, OTHER] = ["a", "b", "c"].map((digit) => `0x${digit.repeat(40)}`);
const MEMO = hexlify(toUtf8Bytes("Miete für Mai\n"));
const encode = (signature, ...args) =>
    new Interface([`function ${signature}`]).encodeFunctionData(
        signature,
        args,
    );
const transfer = (to, amount) =>
    encode("transfer(address,uint256)", to, amount);
const transferFrom = (...args) =>
    encode("transferFrom(address,address,uint256)", ...args);
const decode = (to, data, value = "0") =>
    actionOf({ to, data, value }, W, DEVNET_NETWORK);

describe("the decoder", () => {
    const paid = { type: "transfer", asset: T, to: X, amount: "2" };
    const allowed = { type: "approve", asset: T, spender: X, amount: "2" };

    it.each([
        [decode(T, `${transfer(X, 2)}00`), paid],
        [decode(T, transferFrom(W, X, 2)), { ...paid, mayBeNft: true }],
        [
            decode(
                T,
                encode("transferAndCall(address,uint256,bytes)", X, 2, "0x01"),
            ),
            paid,
        ],
        [
            decode(T, transfer(X, 2), "5"),
            { ...paid, strayEth: { to: T, amount: "5" } },
        ],
        [
            decode(X, MEMO, "2"),
            { ...paid, asset: "ETH", memo: "Miete für Mai\n" },
        ],
        [
            decode(T, transferFrom(OTHER, X, 2)),
            { ...paid, type: "transfer-from", from: OTHER, id: null },
        ],
        [
            decode(T, `${encode("approve(address,uint256)", X, 2)}c0ffee`),
            allowed,
        ],
        [
            decode(T, encode("increaseAllowance(address,uint256)", X, 2)),
            { ...allowed, isIncrease: true },
        ],
        [
            decode(
                OTHER,
                encode("approve(address,address,uint160,uint48)", T, X, 2, 9),
            ),
            { ...allowed, permit2: { contract: OTHER, expiration: 9 } },
        ],
        [
            decode(T, encode("setApprovalForAll(address,bool)", X, true)),
            {
                type: "approve-all",
                collection: T,
                spender: X,
                isApproved: true,
            },
        ],
        [
            decode(WETH, `${encode("deposit()")}00`, "2"),
            { type: "wrap", asset: "ETH", amount: "2", assetOut: WETH },
        ],
        [
            decode(WETH, encode("withdraw(uint256)", 2)),
            { type: "unwrap", asset: WETH, amount: "2", assetOut: "ETH" },
        ],
        [
            decode(null, "0x6000", "2"),
            { type: "deploy", value: "2", data: "0x6000" },
        ],
    ])("reads call %#", (action, expected) => expect(action).toEqual(expected));

    it.each([
        ["cut short", transfer(X, 2).slice(0, -2)],
        ["without arguments", "0xa9059cbb"],
        [
            "with dirt above the address",
            transfer(X, 2).replace("cbb00", "cbbff"),
        ],
    ])("marks a transfer %s as malformed", (_, data) => {
        expect(decode(T, data)).toMatchObject({
            type: "call",
            malformed: "transfer",
        });
    });

    it("takes only the network's own WETH for a wrap", () => {
        expect(decode(X, encode("deposit()"), "2").type).toBe("call");
    });

    it("counts both the token and the ETH of one call, and nothing of somebody else's", () => {
        const both = decode(T, transfer(X, 2), "5");
        expect([spendingOf(both, T), spendingOf(both, "ETH")]).toEqual([
            2n,
            5n,
        ]);
        expect(spendingOf(decode(T, transferFrom(OTHER, X, 2)), T)).toBe(0n);
    });

    it("judges an amount by the token's decimals", () => {
        const scale = (...amount) => [
            isVeryLarge(...amount),
            isUnlimited(...amount),
        ];
        expect(scale(10n ** 21n, 6)).toEqual([true, true]);
        expect(scale(10n ** 21n, 18)).toEqual([false, false]);
        expect(scale(10n ** 30n)).toEqual([true, false]);
    });
});

describe("a payment in disguise", () => {
    const chain = useChain();

    it.each([
        ["bytes after it", (to) => ({ to: T, data: `${transfer(to, 2)}00` })],
        [
            "transferFrom",
            (to, from) => ({ to: T, data: transferFrom(from, to, 2) }),
        ],
        ["a memo", (to) => ({ to, value: "2", data: MEMO })],
    ])(
        "with %s has the plain form's warnings and history",
        async (_, disguise) => {
            const ana = await chain.holder(await chain.world(), {
                tokens: { dollar: 10 },
            });
            const { builder } = ana.wallet;
            const prepare = (to) =>
                builder.call({ value: "0", ...disguise(to, ana.address) });
            const paid = newAddress();
            const copy = `${paid.slice(0, 6)}${"0".repeat(32)}${paid.slice(-4)}`;
            await ana.send(paid, 1n);
            const data = encode("approve(address,uint256)", ana.address, 10);
            await ana.wallet.send(
                await builder.call({ to: T, value: "0", data }),
                CONSENT,
            );
            await chain.mine();

            expect(kindsOf(await prepare(ZeroAddress))).toEqual(["burn"]);
            const prepared = await prepare(copy);
            expect(prepared.warnings).toMatchObject([
                { kind: "lookalike", severe: true },
            ]);
            const hash = await ana.wallet.send(prepared, {
                ...CONSENT,
                despiteWarnings: true,
            });
            await chain.mine(12);
            expect(await ana.row(hash)).toMatchObject({
                kind: "send",
                status: "confirmed",
                counterparty: copy,
                sent: [{ amount: "2" }],
            });
        },
    );

    it("warns of ETH that hides behind bytes, or behind a token call", async () => {
        const ana = await chain.holder(await chain.world());
        const kinds = async (to, data) =>
            kindsOf(await ana.wallet.builder.call({ to, value: "2", data }));
        expect(await kinds(ZeroAddress, "0x00")).toEqual(["burn"]);
        expect(await kinds(newAddress(), transfer(X, 0))).toEqual([
            "stray-eth",
        ]);
    });
});
