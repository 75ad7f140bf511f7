import { HDNodeWallet, Mnemonic, wordlists } from "ethers";
import * as fc from "fast-check";
import { expect, test } from "vitest";

import { noblePrimitives as primitives } from "../../index.ts";
import {
    addressOfKey,
    deriveIdentity,
    deriveWalletKey,
    parsePhrase,
    PHRASE_LANGUAGES,
    phraseOf,
} from "../index.ts";

const P = `${"abandon ".repeat(11)}about`;
const W = "0x9858EfFD232B4033E47d90003D41EC34EcaEda94";
const ETHERS_NAMES = { cs: "cz", "zh-Hans": "zh_cn", "zh-Hant": "zh_tw" };

async function addressOf(text, passphrase) {
    const { walletRoot } = await deriveIdentity(
        primitives,
        parsePhrase(text, passphrase),
    );
    return addressOfKey(deriveWalletKey(walletRoot, 0));
}

test.each(PHRASE_LANGUAGES)(
    "a phrase in %s gives the address that ethers gives",
    async (language) => {
        const wordlist = wordlists[ETHERS_NAMES[language] ?? language];
        const entropy = Uint8Array.from(
            { length: 32 },
            (_, index) => index * 7 + 3,
        );
        const mnemonic = Mnemonic.fromEntropy(entropy, "", wordlist);
        expect(await addressOf(mnemonic.phrase)).toBe(
            HDNodeWallet.fromMnemonic(mnemonic).address,
        );
    },
);

test.each(PHRASE_LANGUAGES)(
    "a phrase in %s reads the same composed, in capitals and numbered",
    (language) => {
        fc.assert(
            fc.property(
                fc.uint8Array({ minLength: 16, maxLength: 16 }),
                (entropy) => {
                    const phrase = phraseOf({ entropy, language });
                    const numbered = phrase
                        .split(" ")
                        .map((word, index) => `${index + 1}.${word}`);
                    for (const typed of [
                        phrase.normalize("NFC"),
                        phrase.toUpperCase(),
                        numbered.join("\u3000"),
                    ])
                        expect(phraseOf(parsePhrase(typed))).toBe(phrase);
                },
            ),
            { numRuns: 10 },
        );
    },
);

test.each(["en", "es", "fr", "it", "pt", "cs"])(
    "four letters a word are enough in %s, with no accents",
    (language) => {
        fc.assert(
            fc.property(
                fc.uint8Array({ minLength: 8, maxLength: 8 }),
                (start) => {
                    const entropy = primitives.sha256(start).subarray(0, 16);
                    const phrase = phraseOf({ entropy, language });
                    const stamped = phrase
                        .replace(/\p{M}/gu, "")
                        .split(" ")
                        .map((word) => word.slice(0, 4).toUpperCase());
                    expect(phraseOf(parsePhrase(stamped.join(" ")))).toBe(
                        phrase,
                    );
                },
            ),
            { numRuns: 20 },
        );
    },
);

test("a steel plate's letters give the same wallet, and three letters do not", async () => {
    expect(await addressOf(`${"aban ".repeat(11)}abou`)).toBe(W);
    expect(() => parsePhrase(`${"aban ".repeat(11)}abo`)).toThrow("Word 12");
});

test("a Spanish phrase gives one address with or without its accents", async () => {
    const phrase = `${"ábaco ".repeat(11)}abierto`;
    const { address } = HDNodeWallet.fromMnemonic(
        Mnemonic.fromPhrase(phrase.normalize("NFKD"), "", wordlists.es),
    );
    for (const typed of [
        phrase.normalize("NFC"),
        phrase.normalize("NFD"),
        phrase.replaceAll("á", "a"),
    ])
        expect(await addressOf(typed)).toBe(address);
});

test("Chinese needs no spaces", () => {
    const phrase = phraseOf({
        entropy: new Uint8Array(16).fill(77),
        language: "zh-Hans",
    });
    expect(phraseOf(parsePhrase(phrase.replaceAll(" ", "")))).toBe(phrase);
});

test("a misspelt word is named in any language", () => {
    expect(() =>
        parsePhrase(`ábaco ábaco ábacx ${"ábaco ".repeat(8)}abierto`),
    ).toThrow("Word 3");
});

test.each(["TREZOR", " two words ", "Grüße", "Gru\u0308ße", "㍍ガバヴァ"])(
    "the passphrase %j gives the address that ethers gives",
    async (passphrase) => {
        const address = await addressOf(P, passphrase);
        expect(address).toBe(HDNodeWallet.fromPhrase(P, passphrase).address);
        expect(address).not.toBe(W);
    },
);

test("a passphrase that the vault cannot hold is refused", () => {
    expect(() => parsePhrase(P, "é".repeat(201))).toThrow("too long");
});
