import * as fc from "fast-check";
import { hashTypedData, toHex } from "viem";
import { describe, expect, test } from "vitest";

import { decodeTypedData } from "../decode/typedData.ts";
import { ProviderError } from "../providerError.ts";
import {
    alarmsOf,
    CONTEXT,
    DOLLAR,
    fields,
    MAX,
    permit,
    PERMIT2,
    rowsOf,
    STRANGER,
    typedData,
    WALLET,
} from "./samples.ts";

const summaryOf = (data) =>
    decodeTypedData(JSON.stringify(data), CONTEXT).summary;

describe("typed data", () => {
    const TYPES = {
        Order: "Party maker,Party[] takers,int64[2] range,bool open,bytes note,bytes4 tag",
        Party: "string name,address wallet",
    };
    const party = fc.record({
        name: fc.string({ unit: "grapheme" }),
        wallet: fc.constantFrom(WALLET, STRANGER.toLowerCase()),
    });
    const int64 = fc.bigInt(-(2n ** 63n), 2n ** 63n - 1n);
    const order = fc.record({
        maker: party,
        takers: fc.array(party, { maxLength: 3 }),
        range: fc.tuple(int64, int64),
        open: fc.boolean(),
        note: fc.uint8Array().map((bytes) => toHex(bytes)),
        tag: fc.constant("0x01020304"),
    });

    test("hashes as viem does, also with the domain's type or an unused type listed", () => {
        fc.assert(
            fc.property(order, fc.boolean(), (message, listsMore) => {
                const data = typedData("Order", TYPES, message);
                const more = {
                    EIP712Domain: fields(
                        "string name,string version,uint256 chainId,address verifyingContract",
                    ),
                    Unused: fields("Party[] members"),
                };
                const sent = JSON.stringify(
                    {
                        ...data,
                        types: { ...data.types, ...(listsMore && more) },
                    },
                    (_, value) =>
                        typeof value === "bigint" ? String(value) : value,
                );
                expect(decodeTypedData(sent, CONTEXT).digest).toBe(
                    hashTypedData(data),
                );
            }),
            { seed: 712 },
        );
    });

    test("the site's own order of the domain's fields is kept", () => {
        const data = permit(1n);
        data.types.EIP712Domain = fields(
            "address verifyingContract,string name",
        );
        expect(decodeTypedData(data, CONTEXT).digest).toBe(hashTypedData(data));
        expect(hashTypedData(data)).not.toBe(hashTypedData(permit(1n)));
    });

    test("what the types leave out is not signed, and is not shown", () => {
        const data = typedData(
            "Vote",
            { EIP712Domain: "string name", Vote: "uint8 choice" },
            { choice: 2, comfort: "This is harmless" },
        );
        const summary = summaryOf(data);
        expect(rowsOf(summary)).toEqual({
            Type: "Vote",
            For: "Test Dollar",
            choice: "2",
        });
        expect(JSON.stringify(summary)).not.toMatch(/harmless|0x/);
    });

    test.each([31337, "31337", "0x7a69"])(
        "the chain may be written %j",
        (chainId) => {
            expect(
                decodeTypedData(permit(1n, { chainId }), CONTEXT).digest,
            ).toBe(hashTypedData(permit(1n)));
        },
    );

    const one = (type, value) =>
        typedData("Box", { Box: `${type} it` }, { it: value });
    const chain = Object.fromEntries(
        Array.from({ length: 40 }, (_, n) => [
            `T${n}`,
            n < 38 ? `T${n + 1}[] a,T${n + 2}[] b` : "bool end",
        ]),
    );
    test.each([
        [
            "a decimal address",
            one("address", String(BigInt(STRANGER))),
            /it is not a valid address/,
        ],
        ['"false" for a bool', one("bool", "false"), /not a valid bool/],
        [
            "a number that JSON rounded",
            one("uint256", 1e21),
            /not a valid uint256/,
        ],
        ["a missing value", one("string", undefined), /not a valid string/],
        ["a value too large for its type", one("uint8", 256), /out-of-bounds/],
        ["an array of the wrong length", one("bool[2]", [true]), /length/],
        ["an undefined type", one("constructor", {}), /not defined/],
        ["a type that contains itself", one("Box[]", []), /circular/],
        [
            "punctuation in a type's name",
            typedData("A(bool b)", { "A(bool b)": "bool c" }, { c: true }),
            /types/,
        ],
        [
            "a maze of types",
            typedData("T0", chain, { a: [], b: [] }),
            /too many types/,
        ],
        [
            "more values than can be read",
            one("bool[]", Array(3000).fill(true)),
            /too long/,
        ],
        ["broken JSON", "{", /not valid JSON/],
    ])("refuses %s", (_, data, cause) => {
        expect(() => decodeTypedData(data, CONTEXT)).toThrow(cause);
    });

    test("any JSON is decoded or refused as invalid params", () => {
        const type = fc.constantFrom(
            "string",
            "bytes",
            "bytes3",
            "uint8",
            "int",
            "address",
            "bool",
            "bool[]",
            "uint7",
            "bytes99",
            "Box",
        );
        fc.assert(
            fc.property(type, fc.jsonValue(), (name, value) => {
                try {
                    expect(
                        decodeTypedData(one(name, value), CONTEXT).digest,
                    ).toMatch(/^0x[\da-f]{64}$/);
                } catch (error) {
                    expect(error).toBeInstanceOf(ProviderError);
                }
            }),
            { numRuns: 1000, seed: 3 },
        );
    });
});

describe("permits", () => {
    test("an exact permit shows the amount in the token's own decimals", () => {
        const summary = summaryOf(permit(2_500_000n));
        expect(rowsOf(summary)).toEqual({
            "Spending limit": "2.5 TUSD",
            Token: DOLLAR,
            Spender: STRANGER,
            "Signature expires": "2030-03-17 17:46 UTC",
        });
        expect(alarmsOf(summary)).toEqual([]);
    });

    test("a token outside the wallet shows raw units, whatever the site calls it", () => {
        const { rows } = summaryOf(
            permit(2_500_000n, { verifyingContract: PERMIT2 }),
        );
        expect(rows.slice(0, 2)).toMatchObject([
            { value: "2500000" },
            { value: PERMIT2, note: "Not in your wallet" },
        ]);
    });

    const lasting =
        "address token,uint160 amount,uint48 expiration,uint48 nonce";
    const grant = (amount) => ({
        token: DOLLAR,
        amount: String(amount),
        expiration: 2 ** 48 - 1,
        nonce: 0,
    });
    const permit2 = (type, types, message) =>
        typedData(
            type,
            types,
            { spender: STRANGER, ...message },
            { verifyingContract: PERMIT2 },
        );
    test.each([
        ["just under the most", permit(MAX - 1n)],
        ["the most of a 96-bit token", permit(2n ** 96n - 1n)],
        [
            "DAI's form",
            typedData(
                "Permit",
                {
                    Permit: "address holder,address spender,uint256 nonce,uint256 expiry,bool allowed",
                },
                {
                    holder: WALLET,
                    spender: STRANGER,
                    nonce: 0,
                    expiry: 0,
                    allowed: true,
                },
            ),
        ],
        [
            "Permit2",
            permit2(
                "PermitSingle",
                {
                    PermitSingle:
                        "PermitDetails details,address spender,uint256 sigDeadline",
                    PermitDetails: lasting,
                },
                { details: grant(2n ** 160n - 1n), sigDeadline: 1 },
            ),
        ],
        [
            "the last of a Permit2 batch",
            permit2(
                "PermitBatch",
                {
                    PermitBatch:
                        "PermitDetails[] details,address spender,uint256 sigDeadline",
                    PermitDetails: lasting,
                },
                {
                    details: [grant(1n), grant(2n ** 160n - 1n)],
                    sigDeadline: 1,
                },
            ),
        ],
        [
            "a Permit2 transfer",
            permit2(
                "PermitTransferFrom",
                {
                    PermitTransferFrom:
                        "TokenPermissions permitted,address spender,uint256 nonce,uint256 deadline",
                    TokenPermissions: "address token,uint256 amount",
                },
                { permitted: grant(MAX), nonce: 0, deadline: 1 },
            ),
        ],
        [
            "a Permit2 transfer whose witness imitates a small permit",
            permit2(
                "PermitWitnessTransferFrom",
                {
                    PermitWitnessTransferFrom:
                        "TokenPermissions permitted,address spender,uint256 nonce,uint256 deadline,uint256 value",
                    TokenPermissions: "address token,uint256 amount",
                },
                { permitted: grant(MAX), nonce: 0, deadline: 1, value: 1 },
            ),
        ],
    ])("%s is unlimited", (_, data) => {
        const summary = summaryOf(data);
        expect(rowsOf(summary)).toMatchObject({
            "Spending limit": "Unlimited",
            Token: DOLLAR,
            Spender: STRANGER,
        });
        expect(alarmsOf(summary)).toEqual([
            expect.stringContaining("all your TUSD"),
        ]);
    });

    test("whatever a permit signs beyond the standard's fields is shown with it", () => {
        const order = permit2(
            "PermitWitnessTransferFrom",
            {
                PermitWitnessTransferFrom:
                    "TokenPermissions permitted,address spender,uint256 nonce,uint256 deadline,Order witness",
                Order: "address recipient",
                TokenPermissions: "address token,uint256 amount",
            },
            {
                permitted: grant(1e6),
                nonce: 0,
                deadline: 1,
                witness: { recipient: STRANGER },
            },
        );
        expect(rowsOf(summaryOf(order))).toMatchObject({
            "Spending limit": "1 TUSD",
            "witness › recipient": STRANGER,
        });
    });

    test("a permit that signs no chain id is warned of, even if the site sends the right one along", () => {
        const data = permit(1n);
        data.types.EIP712Domain = fields(
            "string name,address verifyingContract",
        );
        expect(alarmsOf(summaryOf(data))).toEqual([
            expect.stringContaining("other networks"),
        ]);
    });

    test("a signed transfer and an NFT permit name who gets what", () => {
        const transfer = typedData(
            "TransferWithAuthorization",
            {
                TransferWithAuthorization:
                    "address from,address to,uint256 value,uint256 validAfter,uint256 validBefore,bytes32 nonce",
            },
            {
                from: WALLET,
                to: STRANGER,
                value: 1_000_000,
                validAfter: 0,
                validBefore: String(MAX),
                nonce: toHex(1, { size: 32 }),
            },
        );
        expect(rowsOf(summaryOf(transfer))).toMatchObject({
            Amount: "1 TUSD",
            Recipient: STRANGER,
            "Signature expires": "Never",
        });
        const nft = typedData(
            "Permit",
            {
                Permit: "address spender,uint256 tokenId,uint256 nonce,uint256 deadline",
            },
            { spender: STRANGER, tokenId: 7, nonce: 0, deadline: 1 },
        );
        expect(rowsOf(summaryOf(nft))).toMatchObject({
            "NFT number": "7",
            Spender: STRANGER,
        });
    });
});
