import { wordlist as czech } from "@scure/bip39/wordlists/czech.js";
import { wordlist as english } from "@scure/bip39/wordlists/english.js";
import { wordlist as french } from "@scure/bip39/wordlists/french.js";
import { wordlist as italian } from "@scure/bip39/wordlists/italian.js";
import { wordlist as japanese } from "@scure/bip39/wordlists/japanese.js";
import { wordlist as korean } from "@scure/bip39/wordlists/korean.js";
import { wordlist as portuguese } from "@scure/bip39/wordlists/portuguese.js";
import { wordlist as simplifiedChinese } from "@scure/bip39/wordlists/simplified-chinese.js";
import { wordlist as spanish } from "@scure/bip39/wordlists/spanish.js";
import { wordlist as traditionalChinese } from "@scure/bip39/wordlists/traditional-chinese.js";

/** The keys are stored in the vault. Every word is in NFKD. */
export const WORDLISTS = {
    en: english,
    es: spanish,
    fr: french,
    it: italian,
    pt: portuguese,
    cs: czech,
    ja: japanese,
    ko: korean,
    "zh-Hans": simplifiedChinese,
    "zh-Hant": traditionalChinese,
};
export type PhraseLanguage = keyof typeof WORDLISTS;
export const PHRASE_LANGUAGES = Object.keys(WORDLISTS) as PhraseLanguage[];

/** BIP-39: the first four letters tell a word from all others in its list. */
const PREFIX_LETTERS = 4;

const unaccentedLists = new Map<PhraseLanguage, string[]>();

/** Only Latin accents, since in Japanese a mark makes another syllable. */
export function withoutAccents(word: string): string {
    return word.replace(/[\u0300-\u036f]/g, "");
}

/** The list's word that `typed` spells or abbreviates. `typed` is in NFKD, in lower case and without accents. */
export function findWord(
    language: PhraseLanguage,
    typed: string,
): string | undefined {
    const list =
        unaccentedLists.get(language) ??
        WORDLISTS[language].map(withoutAccents);
    unaccentedLists.set(language, list);
    const index = list.indexOf(typed);
    if (index !== -1) return WORDLISTS[language][index];
    if (typed.normalize("NFC").length < PREFIX_LETTERS) return undefined;
    return WORDLISTS[language][
        list.findIndex((word) => word.startsWith(typed))
    ];
}
