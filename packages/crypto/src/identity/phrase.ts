import { getBytes, LangEn, Mnemonic } from "ethers";

import type { Primitives } from "../primitives/types.ts";

import { withoutInvisibles } from "../invisible.ts";

const WORD_COUNTS = [12, 15, 18, 21, 24];
const MAX_PHRASE_CHARACTERS = 2000;

class PhraseError extends Error {
    override readonly name = "PhraseError";
}

export function generatePhrase(primitives: Primitives): string {
    // As much as a key, so that it never comes from the pool of nonces.
    return phraseOf(primitives.randomBytes(32).subarray(0, 16));
}

export function phraseOf(entropy: Uint8Array): string {
    return Mnemonic.entropyToPhrase(entropy);
}

/** A word as typed: any case, with spaces or invisible characters around it. */
export function normalizeWord(text: string): string {
    return withoutInvisibles(text.normalize("NFKD"))
        .replace(/\p{M}/gu, "")
        .trim()
        .toLowerCase();
}

/** Reads a phrase as people keep it: any case, on lines, with commas, quotes or numbers. */
export function parsePhrase(text: string): Uint8Array {
    if (text.length > MAX_PHRASE_CHARACTERS)
        throw new PhraseError("That is too long to be a recovery phrase.");
    const words = wordsOf(normalizeWord(text));
    if (!WORD_COUNTS.includes(words.length)) {
        throw new PhraseError(
            `A recovery phrase has 12, 15, 18, 21 or 24 words. This has ${words.length}.`,
        );
    }
    const unknown = words.findIndex(
        (word) => LangEn.wordlist().getWordIndex(word) === -1,
    );
    if (unknown !== -1)
        throw new PhraseError(
            `Word ${unknown + 1} is not a recovery word. Check its spelling.`,
        );
    const phrase = words.join(" ");
    if (!Mnemonic.isValidMnemonic(phrase)) {
        throw new PhraseError(
            "This phrase does not check out. A word is wrong or out of order.",
        );
    }
    return getBytes(Mnemonic.phraseToEntropy(phrase));
}

function wordsOf(text: string): string[] {
    const tokens = text.split(/[^\p{L}\d]+/u).filter((token) => token !== "");
    const numbered = [...tokens.join(" ").matchAll(/(\d+) ?(\p{L}+)/gu)].map(
        ([, number, word = ""]) => ({
            position: Number(number),
            word,
        }),
    );
    const bare = tokens.filter((token) => !/^\d+$/.test(token));
    if (numbered.length !== bare.length) return bare;
    // A grid copied row by row reads "1 7 2 8 …", so the numbers give the order.
    numbered.sort((a, b) => a.position - b.position);
    const complete = numbered.every(
        ({ position }, index) => position === index + 1,
    );
    return complete ? numbered.map(({ word }) => word) : bare;
}
