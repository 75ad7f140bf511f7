import { computeAddress, HDNodeWallet } from "ethers";
import { describe, expect, test } from "vitest";

import {
    accountHash,
    noblePrimitives as primitives,
    toHex,
} from "../../index.ts";
import {
    addressOfKey,
    deriveIdentity,
    deriveWalletKey,
    formatChatKey,
    generatePhrase,
    parseChatKey,
    parsePhrase,
    phraseOf,
    proveAddress,
    safetyNumber,
    verifyAddress,
} from "../index.ts";

const WORDS = [...Array(11).fill("abandon"), "about"];
const PHRASE = WORDS.join(" ");
const english = (entropy) => phraseOf({ entropy, language: "en" });
async function keysOf(phrase) {
    const keys = await deriveIdentity(primitives, parsePhrase(phrase));
    return {
        ...keys,
        ...proveAddress(primitives, keys.walletRoot, 0, keys.chat.publicKey),
    };
}
const keys = await keysOf(PHRASE);
const chatKey = formatChatKey(keys.chat.publicKey);
const other = await keysOf(english(new Uint8Array(16).fill(1)));

describe("a phrase", () => {
    const distinct = english(
        Uint8Array.from({ length: 16 }, (_, index) => index * 13),
    ).split(" ");
    const numbered = distinct.map((word, index) => `${index + 1}. ${word}`);

    test.each([
        ["with spaces around it", `  ${PHRASE} `],
        ["in capitals", PHRASE.toUpperCase()],
        ["one word a line", `${WORDS.join("\r\n")}\r\n`],
        ["with commas and quotes", `“${WORDS.join(", ")}”`],
        [
            "with no-break spaces and a byte order mark",
            `\ufeff${WORDS.join("\u00a0")}`,
        ],
        ["in full-width letters", PHRASE.replace("about", "ａｂｏｕｔ")],
    ])("%s gives the same keys", (_, text) => {
        expect(phraseOf(parsePhrase(text))).toBe(PHRASE);
    });

    test("with numbers is put in their order", () => {
        const grid = numbered
            .slice(0, 6)
            .map((left, row) => `${left}\t${numbered[row + 6]}`);
        expect(phraseOf(parsePhrase(numbered.join("\n")))).toBe(
            distinct.join(" "),
        );
        expect(phraseOf(parsePhrase(grid.join("\n")))).toBe(distinct.join(" "));
    });

    test("of 24 words gives the address that ethers gives", async () => {
        const phrase = english(new Uint8Array(32).fill(9));
        expect((await keysOf(phrase)).address).toBe(
            HDNodeWallet.fromPhrase(phrase).address,
        );
    });

    test.each([
        [WORDS.with(4, "abandom").join(" "), "Word 5 is not a recovery word"],
        [Array(12).fill("abandon").join(" "), "does not check out"],
        [WORDS.slice(1).join(" "), "This has 11"],
        ["", "This has 0"],
        ["a".repeat(1_000_000), "too long"],
    ])("that is wrong says why (%#)", (text, reason) => {
        expect(() => parsePhrase(text)).toThrow(reason);
    });

    test("is new each time, with twelve words", () => {
        const [one, two] = [
            generatePhrase(primitives),
            generatePhrase(primitives),
        ];
        expect(one.split(" ")).toHaveLength(12);
        expect(one).not.toBe(two);
    });
});

describe("the keys of a phrase", () => {
    test("give the address that other wallets show, and a chat key on the EIP-1581 path", () => {
        expect(keys.address).toBe("0x9858EfFD232B4033E47d90003D41EC34EcaEda94");
        expect(chatKey).toBe(
            HDNodeWallet.fromPhrase(PHRASE, "", "m/43'/60'/1581'/0'/0")
                .signingKey.publicKey,
        );
        expect(computeAddress(chatKey)).not.toBe(keys.address);
    });

    test("give further accounts the addresses that other wallets show", () => {
        for (const index of Array(100).keys())
            expect(addressOfKey(deriveWalletKey(keys.walletRoot, index))).toBe(
                HDNodeWallet.fromPhrase(PHRASE, "", `m/44'/60'/0'/0/${index}`)
                    .address,
            );
    });

    test("never change", () => {
        expect({
            account: toHex(accountHash(primitives, keys.chat.publicKey)),
            accountSecret: toHex(keys.accountSecret),
            addressProof: toHex(keys.proof),
            safetyNumber: safetyNumber(
                primitives,
                keys.chat.publicKey,
                other.chat.publicKey,
            ),
        }).toMatchInlineSnapshot(`
          {
            "account": "ab24715bc40c5ab34278f85f662d1d594a92b9e67fb7453757f88680d57036e5",
            "accountSecret": "83e218f5eeef9583cfdc451f787f8f19bccd02cfd73474aef692678aba7549d0",
            "addressProof": "598e8dd7e6d291fab0bf758b565a7f5ebeb2759949fc29027206c91141475ad34c23124dbbd29e991bd0fa4d14e39f84c46f5ae3893feca454b0decdfd09361f1b",
            "safetyNumber": "24195 86570 15837 30659 15681 29194 64776 14105 72594 93995 83304 48495",
          }
        `);
    });

    test("prove an address for one chat key only", () => {
        const { proof } = keys;
        expect(
            verifyAddress(primitives, keys.chat.publicKey, keys.address, proof),
        ).toBe(true);
        expect(
            verifyAddress(
                primitives,
                other.chat.publicKey,
                keys.address,
                proof,
            ),
        ).toBe(false);
        expect(
            verifyAddress(
                primitives,
                keys.chat.publicKey,
                other.address,
                proof,
            ),
        ).toBe(false);
    });

    test("give both people the same safety number", () => {
        expect(
            safetyNumber(primitives, keys.chat.publicKey, other.chat.publicKey),
        ).toBe(
            safetyNumber(primitives, other.chat.publicKey, keys.chat.publicKey),
        );
    });
});

describe("a chat key", () => {
    test.each([
        ` ${chatKey}\n`,
        chatKey.toUpperCase(),
        chatKey.replace(/.{40}/g, "$&\r\n"),
        `\u200e${chatKey}\u200b`,
    ])("is read as pasted (%#)", (text) => {
        expect(parseChatKey(text)).toBe(chatKey);
    });

    test.each([
        "0x1234",
        "",
        `0x04${"11".repeat(64)}`,
        chatKey.slice(2),
        `${chatKey}00`,
        keys.address,
    ])("is refused if it is none (%#)", (text) => {
        expect(() => parseChatKey(text)).toThrow("Invalid chat key.");
    });
});
