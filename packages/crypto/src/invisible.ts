/** Format characters that take no room. The others, such as the Arabic number signs, are drawn. */
const INVISIBLE =
    /(?![\u0600-\u0605\u06dd\u070f\u0890\u0891\u08e2\u{110bd}\u{110cd}])\p{Cf}/gu;

/**
 * Controls, format characters, and letters that are drawn blank.
 * Line breaks and tabs hide nothing, and emoji and Persian need the two joiners.
 */
const HIDDEN =
    /(?![\n\t\u200c]|\u200d|\r\n)[\p{Cc}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/gu;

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
