import * as fc from "fast-check";
import { encodeFunctionData, hashMessage, parseAbi, toHex } from "viem";
import { describe, expect, test } from "vitest";

import { describeCall } from "../decode/call.ts";
import { decodeMessage } from "../decode/message.ts";
import {
    alarmsOf,
    CONTEXT,
    DOLLAR,
    MAX,
    PERMIT2,
    rowsOf,
    STRANGER,
    WALLET,
} from "./samples.ts";

describe("messages", () => {
    test("any text hashes as viem hashes it, given as hex", () => {
        fc.assert(
            fc.property(fc.string({ unit: "binary" }), (text) => {
                expect(decodeMessage(toHex(text), CONTEXT).digest).toBe(
                    hashMessage(text),
                );
            }),
            { seed: 191 },
        );
    });

    test("bytes that are no text show as hex, with a warning", () => {
        const raw = `0x${"ff".repeat(32)}`;
        const { digest, summary } = decodeMessage(raw, CONTEXT);
        expect(digest).toBe(hashMessage({ raw }));
        expect(rowsOf(summary)).toEqual({ Data: raw });
        expect(summary.warnings[0].message).toMatch(/not readable/);
    });

    test("characters that hide or reorder text are spelt out", () => {
        const { summary } = decodeMessage("Pay \u202e001\u0000\r\n👩‍👩‍👧", CONTEXT);
        expect(rowsOf(summary).Message).toBe("Pay [U+202E]001[U+0000]\r\n👩‍👩‍👧");
    });

    test("a message that nobody could read through is refused", () => {
        expect(() => decodeMessage("a".repeat(40_000), CONTEXT)).toThrow(
            /too long/,
        );
    });
});

describe("transactions", () => {
    const encode = (signature, ...args) =>
        encodeFunctionData({ abi: parseAbi([`function ${signature}`]), args });
    const summarize = (data, to = DOLLAR, value = "0") =>
        describeCall({ to: to?.toLowerCase() ?? null, value, data }, CONTEXT);
    const approveAll = encode("approve(address,uint256)", STRANGER, MAX);

    test.each([
        [
            "Send ETH",
            summarize("0x", STRANGER, "1000000000000001"),
            { Amount: "0.001000000000000001 ETH", Recipient: STRANGER },
        ],
        [
            "Transfer tokens",
            summarize(
                encode("transfer(address,uint256)", STRANGER, 2_500_000n),
            ),
            { Amount: "2.5 TUSD", Token: DOLLAR, Recipient: STRANGER },
        ],
        [
            "Transfer tokens",
            summarize(
                encode(
                    "safeTransferFrom(address,address,uint256)",
                    WALLET,
                    STRANGER,
                    9n,
                ),
                PERMIT2,
            ),
            {
                "NFT number": "9",
                Token: PERMIT2,
                From: WALLET,
                Recipient: STRANGER,
            },
        ],
        [
            "Remove an allowance",
            summarize(
                encode("approve(address,uint256)", STRANGER, 0n),
                DOLLAR,
                "5",
            ),
            {
                "ETH sent": "0.000000000000000005 ETH",
                Effect: "Removes this spender's allowance",
                "Spending limit": "0 TUSD",
                Token: DOLLAR,
                Spender: STRANGER,
            },
        ],
        [
            "Call a contract",
            summarize("0xd0e30db0"),
            { Contract: DOLLAR, Data: "4 bytes" },
        ],
        [
            "Call a contract",
            summarize("0x01"),
            { Contract: DOLLAR, Data: "1 byte" },
        ],
        ["Create a contract", summarize("0x6000", null), { Data: "2 bytes" }],
    ])("%s (%#)", (title, summary, rows) => {
        expect(summary.title).toBe(title);
        expect(rowsOf(summary)).toEqual(rows);
        expect(alarmsOf(summary)).toEqual([]);
    });

    test.each([
        ["approve", approveAll],
        [
            "approve of 10^30 TUSD",
            encode("approve(address,uint256)", STRANGER, 10n ** 36n),
        ],
        [
            "approve of 10^30 units",
            encode("approve(address,uint256)", STRANGER, 10n ** 30n),
        ],
        ["approve with bytes after it", `${approveAll}c0ffee`],
        [
            "increaseAllowance",
            encode("increaseAllowance(address,uint256)", STRANGER, MAX),
        ],
        [
            "setApprovalForAll",
            encode("setApprovalForAll(address,bool)", STRANGER, true),
        ],
        [
            "Permit2's approve",
            encode(
                "approve(address,address,uint160,uint48)",
                DOLLAR,
                STRANGER,
                2n ** 160n - 1n,
                1,
            ),
        ],
    ])("an unlimited %s is warned of", (_, data) => {
        const summary = summarize(data);
        expect(rowsOf(summary)).toMatchObject({
            "Spending limit": "Unlimited",
            Spender: STRANGER,
        });
        expect(alarmsOf(summary)).toEqual([
            expect.stringContaining("Unlimited approval"),
        ]);
    });

    test.each([
        ["cut short", approveAll.slice(0, -2)],
        [
            "with dirt above the address",
            approveAll.replace("0x095ea7b300", "0x095ea7b3ff"),
        ],
    ])(
        "an approval %s is refused, not passed as an unknown call",
        (_, data) => {
            expect(() => summarize(data)).toThrow(/approve are malformed/);
        },
    );
});
