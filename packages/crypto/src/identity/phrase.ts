import { entropyToMnemonic, mnemonicToEntropy } from "@scure/bip39";

import type { Primitives } from "../primitives/types.ts";

import { orNull, utf8 } from "../bytes.ts";
import { withoutInvisibles } from "../invisible.ts";
import {
    findWord,
    PHRASE_LANGUAGES,
    type PhraseLanguage,
    withoutAccents,
    WORDLISTS,
} from "./wordlists.ts";

const WORD_COUNTS = [12, 15, 18, 21, 24];
const MAX_PHRASE_CHARACTERS = 2000;
/** Hardware wallets take up to 100 characters. The vault must stay under the keystore's 2 kB. */
export const MAX_PASSPHRASE_BYTES = 400;

/** All that BIP-39 makes a seed from. */
export interface Mnemonic {
    entropy: Uint8Array;
    language: PhraseLanguage;
    /** Empty for most people. */
    passphrase: string;
}

/** A phrase as one language's list reads it. */
interface Reading {
    language: PhraseLanguage;
    words: (string | undefined)[];
}

class PhraseError extends Error {
    override readonly name = "PhraseError";
}

export function generatePhrase(primitives: Primitives): string {
    // As much as a key, so that it never comes from the pool of nonces.
    const entropy = primitives.randomBytes(32).subarray(0, 16);
    return phraseOf({ entropy, language: "en" });
}

/** The words in NFKD with a space between them, which is the text that BIP-39 hashes. */
export function phraseOf({
    entropy,
    language,
}: Omit<Mnemonic, "passphrase">): string {
    return entropyToMnemonic(entropy, WORDLISTS[language]).normalize("NFKD");
}

/** A word as typed: any case, with spaces or invisible characters around it. */
export function normalizeWord(text: string): string {
    return withoutAccents(
        withoutInvisibles(text.normalize("NFKD")).trim().toLowerCase(),
    );
}

/**
 * Reads a phrase as people keep it: in any BIP-39 language and any case, by four letters a word,
 * on lines, with commas, quotes or numbers. The passphrase counts exactly as typed.
 */
export function parsePhrase(text: string, passphrase = ""): Mnemonic {
    if (text.length > MAX_PHRASE_CHARACTERS)
        throw new PhraseError("That is too long to be a recovery phrase.");
    if (utf8(passphrase).length > MAX_PASSPHRASE_BYTES)
        throw new PhraseError("That is too long to be a passphrase.");
    const typed = wordsOf(normalizeWord(text));
    if (!WORD_COUNTS.includes(typed.length)) {
        throw new PhraseError(
            `A recovery phrase has 12, 15, 18, 21 or 24 words. This has ${typed.length}.`,
        );
    }
    const readings = closestReadings(typed);
    const unknown = readings[0]?.words.indexOf(undefined) ?? 0;
    if (unknown !== -1)
        throw new PhraseError(
            `Word ${unknown + 1} is not a recovery word. Check its spelling.`,
        );
    const [first, ...others] = readings.flatMap(({ language, words }) => {
        const entropy = orNull(() =>
            mnemonicToEntropy(words.join(" "), WORDLISTS[language]),
        );
        return entropy ? [{ entropy, language, passphrase }] : [];
    });
    if (!first) {
        throw new PhraseError(
            "This phrase does not check out. A word is wrong or out of order.",
        );
    }
    // Lists share words, but the seed comes from the text, so the same text is the same wallet.
    if (others.some((other) => phraseOf(other) !== phraseOf(first)))
        throw new PhraseError(
            "These words fit more than one language. Write each in full.",
        );
    return first;
}

/** The readings that know the most words, with a phrase in full ahead of an abbreviated one. */
function closestReadings(typed: string[]): Reading[] {
    const scored = PHRASE_LANGUAGES.map((language) => {
        const words = typed.map((word) => findWord(language, word));
        const known = words.filter((word) => word !== undefined).length;
        const isInFull = words.every(
            (word, index) =>
                word !== undefined && withoutAccents(word) === typed[index],
        );
        return { language, words, score: known + Number(isInFull) };
    });
    const best = Math.max(...scored.map(({ score }) => score));
    return scored.filter(({ score }) => score === best);
}

function wordsOf(text: string): string[] {
    // A Chinese word is one character, and is often written with no spaces.
    const tokens = text
        .replace(/[\u4e00-\u9fff]/g, "$& ")
        .split(/[^\p{L}\p{M}\d]+/u)
        .filter((token) => token !== "");
    const numbered = [
        ...tokens.join(" ").matchAll(/(\d+) ?([\p{L}\p{M}]+)/gu),
    ].map(([, number, word = ""]) => ({
        position: Number(number),
        word,
    }));
    const bare = tokens.filter((token) => !/^\d+$/.test(token));
    if (numbered.length !== bare.length) return bare;
    // A grid copied row by row reads "1 7 2 8 …", so the numbers give the order.
    numbered.sort((a, b) => a.position - b.position);
    const complete = numbered.every(
        ({ position }, index) => position === index + 1,
    );
    return complete ? numbered.map(({ word }) => word) : bare;
}
