/** Format characters, such as zero-width spaces and direction marks, and the letters that draw nothing. */
const INVISIBLE = /[\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/gu;

/** Line breaks and tabs hide nothing, and emoji and Persian need the two joiners. */
const HIDDEN = new RegExp(
    `(?![\\n\\t\\u200c]|\\u200d|\\r\\n)(?:\\p{Cc}|${INVISIBLE.source})`,
    "gu",
);

/** For text that is parsed or compared. Copying from a page or a chat brings such characters along. */
export function withoutInvisibles(text: string): string {
    return text.replace(INVISIBLE, "");
}

/** For text that is shown: replaces each control or invisible character that could hide or reorder it. */
export function replaceHidden(
    text: string,
    replacement: (character: string) => string,
): string {
    return text.replace(HIDDEN, replacement);
}
