const LONGEST_WORDS = 500;

/** Only around whole words, so that 2*3*4, snake_case and a shrug stay as typed. The sign comes first, as it is the cheaper test. */
const OPENING = /[*_~](?<![\p{L}\p{N}*_~\\].)/gu;

/** Longest first. Each pattern finds the sign's next closing, or else the end of the line. */
const CLOSINGS = ["***", "**", "*", "_", "~~"].map((sign) => {
    const literal = sign.replaceAll("*", "\\*");
    return {
        pattern: new RegExp(
            `(?=${literal})(?<!\\s)${literal}(?![\\p{L}\\p{N}]|${literal})|$`,
            "gmu",
        ),
        sign,
    };
});

interface Emphasis {
    end: number;
    sign: string;
    start: number;
}

/** The outermost pairs of signs. The text is searched once for each sign, however many of them are never closed. */
export function findEmphasis(text: string): Emphasis[] {
    const found: Emphasis[] = [];
    const nextClosings = new Map<string, null | RegExpExecArray>();
    let end = 0;
    for (const { index: start } of text.matchAll(OPENING)) {
        if (start < end) continue;
        for (const { pattern, sign } of CLOSINGS) {
            if (!text.startsWith(sign, start)) continue;
            const from = start + sign.length;
            if (!text[from]?.trim() || text.startsWith(sign, from)) continue;
            let closing = nextClosings.get(sign);
            if (!closing || closing.index <= from) {
                pattern.lastIndex = from + 1;
                nextClosings.set(sign, (closing = pattern.exec(text)));
            }
            if (!closing?.[0] || closing.index - from > LONGEST_WORDS) continue;
            end = closing.index + sign.length;
            if (/[^*_~]/.test(text.slice(from, closing.index)))
                found.push({ end, sign, start });
            break;
        }
    }
    return found;
}
