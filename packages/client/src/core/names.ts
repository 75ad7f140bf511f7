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
