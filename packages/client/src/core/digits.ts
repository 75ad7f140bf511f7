const DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits in a run from 0 to 9, and some runs follow one another. */
function valueOfDigit(digit: string): string {
    const code = digit.codePointAt(0) ?? 0;
    let first = code;
    while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
    return String((code - first) % 10);
}

/** Many keypads type their own script's digits. Other numerals, such as ² and ½, stay as they are. */
export function withAsciiDigits(text: string): string {
    return text.replace(/\p{Nd}/gu, valueOfDigit);
}
