import { concat, hashTypedData, toHex } from "viem";
import { createSiweMessage } from "viem/siwe";
import { describe, expect, test } from "vitest";

import { decodeMessage } from "../decode/message.ts";
import { decodeTypedData } from "../decode/typedData.ts";
import {
    alarmsOf,
    CONTEXT,
    DOLLAR,
    fields,
    permit,
    rowsOf,
    signIn,
    STRANGER,
    typedData,
    WALLET,
} from "./samples.ts";

const decode = (text) => decodeMessage(text, CONTEXT);

describe("a sign-in asked for by https://a.test", () => {
    test.each(["a.test", "A.Test", "https://a.test", "a.test:443"])(
        "may be for %s",
        (domain) => {
            expect(decode(signIn(domain))).toMatchObject({
                refusal: undefined,
                summary: { title: "Sign in", warnings: [] },
            });
        },
    );

    test.each([
        {},
        { scheme: "https", statement: "I accept the terms." },
        {
            uri: "did:key:z6Mk",
            expirationTime: new Date(0),
            notBefore: new Date(0),
            requestId: "7",
            resources: ["ipfs://bafy", "https://b.test/claim"],
        },
    ])("has no warning as viem writes it (%#)", (options) => {
        const text = createSiweMessage({
            address: WALLET,
            chainId: 31337,
            domain: "a.test",
            nonce: "32891756",
            uri: "https://a.test/login",
            version: "1",
            ...options,
        });
        expect(decode(text)).toMatchObject({
            refusal: undefined,
            summary: { title: "Sign in", warnings: [] },
        });
    });

    test.each([
        "b.test",
        "a.test.b.test",
        "www.a.test",
        "a.test:8443",
        "http://a.test",
        "a.test@b.test",
        "\nb.test",
        "b.test\na.test",
        "а.test",
        "",
    ])("is refused for %j", (domain) => {
        expect(decode(signIn(domain)).refusal).toMatch(/but a\.test is asking/);
    });

    const foreign = signIn("b.test");
    test.each([
        ["in capitals", foreign.toUpperCase().replace("0X", "0x")],
        ["with two spaces", foreign.replace("you to", "you  to")],
        ["with a no-break space", foreign.replace("you to", "you\u00a0to")],
        ["with a zero-width space", foreign.replace("sign", "si\u200bgn")],
        ["with a hyphen", foreign.replace("sign in", "sign-in")],
        ["over two lines", foreign.replace("sign in ", "sign in\r\n")],
        ["in wide letters", foreign.replace("wants", "ｗａｎｔｓ")],
        ["with a Cyrillic letter", foreign.replace("wants", "wаnts")],
        ["in other words", foreign.replace("wants you", "asks you")],
        ["for another kind of account", foreign.replace("Ethereum", "EVM")],
        ["without its fields", foreign.split("\n")[0]],
        ["with a byte that is no text", concat([toHex(foreign), "0xff"])],
        [
            "with only its URI",
            "Welcome\nURI: https://b.test\nNonce: 1\nIssued At: 2",
        ],
        [
            "behind our own header",
            `${signIn("a.test").replace("URI: https://a", "URI: https://b")}\n`,
        ],
    ])("is refused for b.test %s", (_, text) => {
        expect(decode(text).refusal).toMatch(/b\.test, but a\.test is asking/);
    });

    test("is refused behind a harmless one", () => {
        expect(decode(`${signIn("a.test")}\n${foreign}`).refusal).toMatch(
            /second sign-in/,
        );
    });

    test.each([
        [signIn("a.test", STRANGER), /not yours/],
        [
            signIn("a.test").replace("//a.test", "//b.test"),
            /names https:\/\/b\.test/,
        ],
        [`${signIn("a.test")}\nAnd more`, /standard form/],
    ])("for a.test itself warns of what is odd (%#)", (text, warning) => {
        const { refusal, summary } = decode(text);
        expect(refusal).toBeUndefined();
        expect(summary.warnings).toMatchObject([
            { message: expect.stringMatching(warning) },
        ]);
    });

    test("is not seen in a message that only speaks of signing in", () => {
        const { refusal, summary } = decode(
            "Acme.io: sign in with your Ethereum account.\nNonce: 7",
        );
        expect([refusal, summary.title, alarmsOf(summary)]).toEqual([
            undefined,
            "Sign message",
            [],
        ]);
    });
});

describe("blank space cannot hide what follows it", () => {
    test.each([
        ["\n".repeat(80), "\n[80 line breaks]\n"],
        [" \r\n".repeat(80), "\n[80 line breaks]\n"],
        ["\n\u200d".repeat(80), "\n[80 line breaks]\n"],
        ["\u2028".repeat(80), "\n[80 line breaks]\n"],
        [" ".repeat(3000), " [3000 spaces] "],
        ["\u3000\u00a0\t".repeat(100), " [300 spaces] "],
        ["\ufe01".repeat(5), "[U+FE01]".repeat(5)],
        ["\n\n\n    ", "\n\n\n    "],
    ])("in a message or in typed data (%#)", (gap, shown) => {
        const text = `Hello${gap}I owe you`;
        const note = typedData("Note", { Note: "string text" }, { text });
        expect(rowsOf(decode(text).summary).Message).toBe(
            `Hello${shown}I owe you`,
        );
        expect(rowsOf(decodeTypedData(note, CONTEXT).summary).text).toBe(
            `Hello${shown}I owe you`,
        );
    });
});

describe("typed data", () => {
    const PLEDGE = "0x I hand over my house and all that is in it";
    const box = (type, it) => typedData("Box", { Box: `${type} it` }, { it });
    const withTypes = (data, types) => ({
        ...data,
        types: { ...data.types, ...types },
    });
    const wordyNonce = withTypes(permit(1n), {
        Permit: fields(
            "address spender,uint256 value,string nonce,uint256 deadline",
        ),
    });

    test.each([
        ["a permit's domain", permit(1n, { name: PLEDGE })],
        [
            "a permit's nonce",
            {
                ...wordyNonce,
                message: { ...wordyNonce.message, nonce: PLEDGE },
            },
        ],
        [
            "a field inside a permit's field",
            typedData(
                "PermitTransferFrom",
                {
                    PermitTransferFrom:
                        "Grant permitted,address spender,uint256 deadline",
                    Grant: "address token,uint256 amount,string note",
                },
                {
                    permitted: { token: DOLLAR, amount: 1, note: PLEDGE },
                    spender: STRANGER,
                    deadline: 1,
                },
            ),
        ],
        [
            "the version",
            typedData(
                "Box",
                { Box: "bool it" },
                { it: true },
                { version: PLEDGE },
            ),
        ],
        [
            "a domain field of the site's own",
            typedData(
                "Box",
                { Box: "bool it", EIP712Domain: "string terms" },
                { it: true },
                { terms: PLEDGE },
            ),
        ],
    ])("shows text in %s without being asked", (_, data) => {
        const { summary } = decodeTypedData(data, CONTEXT);
        expect(Object.values(rowsOf(summary))).toContain(PLEDGE);
    });

    test('reads "" as empty bytes', () => {
        const { digest, summary } = decodeTypedData(box("bytes", ""), CONTEXT);
        expect(digest).toBe(hashTypedData(box("bytes", "0x")));
        expect(rowsOf(summary).it).toBe("0x");
        expect(() => decodeTypedData(box("bytes32", ""), CONTEXT)).toThrow(
            /not a valid bytes32/,
        );
    });

    test.each([
        ["uint", 1],
        ["int", 1],
        ["uint[]", []],
    ])("with the bare type %s is refused", (type, value) => {
        expect(() => decodeTypedData(box(type, value), CONTEXT)).toThrow(
            /needs a size/,
        );
    });
});
