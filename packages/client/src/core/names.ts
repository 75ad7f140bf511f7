import { replaceHidden, withoutInvisibles } from "@ecmw/crypto";

import { InputError } from "./errors.ts";

const MAX_NAME_CHARACTERS = 40;

function visible(text: string): string[] {
    const oneLine = text.normalize("NFC").replace(/\s/g, " ");
    const cleaned = replaceHidden(oneLine, () => "")
        .replace(/ +/g, " ")
        .trim();
    return /[^\p{M} ]/u.test(withoutInvisibles(cleaned))
        ? Array.from(cleaned)
        : [];
}

/** For a name that someone else chose: one line, with nothing that hides or reverses text. */
export function cleanName(text: string, limit = MAX_NAME_CHARACTERS): string {
    return visible(text).slice(0, limit).join("");
}

/** Like `cleanName`, for text of several lines. It keeps the line breaks, with at most one blank line in a row. */
export function cleanLines(text: string, limit = Infinity): string {
    const lines = text
        .split(/\r\n|[\n\r\u2028\u2029]/)
        .map((line) => visible(line).join(""));
    const cleaned = lines
        .join("\n")
        .replace(/\n{3,}/g, "\n\n")
        .trim();
    return Array.from(cleaned).slice(0, limit).join("");
}

/** For a name that this person typed, which is refused and never cut. */
export function parseName(text: string, limit = MAX_NAME_CHARACTERS): string {
    const characters = visible(text);
    if (characters.length > limit)
        throw new InputError(`A name can have ${limit} characters at most.`);
    return characters.join("");
}

/** Enough of a chat key to tell two people apart. */
export function shortKey(chatKey: string): string {
    return `${chatKey.slice(0, 8)}…${chatKey.slice(-4)}`;
}
