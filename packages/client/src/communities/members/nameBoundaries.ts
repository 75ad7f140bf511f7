const WORD = /[\p{L}\p{N}]/u;
/** Thai, Lao, Myanmar, Hangul, Khmer, kana and Han, in which no space need follow a name. */
const UNSPACED =
    /[\u0e01-\u0eff\u1000-\u11ff\u1780-\u17ff\u3041-\u30ff\u3400-\u9fff]/u;

export function isInWord(character: string): boolean {
    return WORD.test(character) && !UNSPACED.test(character);
}

/** The starts of a folded text that could be a whole name, longest first: "ben lee" and "ben", but not "be". */
export function leadingNames(text: string): string[] {
    const names: string[] = [];
    for (let end = text.length; end > 0; end--) {
        const next = text.charAt(end);
        const goesOn =
            next === "#" ||
            (isInWord(next) && !UNSPACED.test(text.charAt(end - 1)));
        if (!goesOn) names.push(text.slice(0, end));
    }
    return names;
}
