import { normalizeWord } from "@ecmw/client";

/** Counted from 1. */
export const WORDS_TO_CONFIRM = [3, 7, 11];

export function isWordAt(
    phrase: string,
    position: number,
    typed: string,
): boolean {
    return phrase.split(" ")[position - 1] === normalizeWord(typed);
}
