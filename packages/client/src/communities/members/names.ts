import { base32crockford } from "@scure/base";

import { digest, type Primitives } from "@ecmw/crypto";

import { fold } from "../../conversations/index.ts";

export const NAMELESS = "Anonymous";
/** "@everyone" is this, as a mention's name and as its tag. */
export const EVERYONE = "everyone";
const TAG_LENGTH = 10;

/** Fifty bits of a key's hash, which tell two members with the same name apart. */
export function memberTagOf(primitives: Primitives, key: string): string {
    return base32crockford
        .encode(digest(primitives, "member tag", key).subarray(0, 10))
        .slice(0, TAG_LENGTH)
        .toLowerCase();
}

/** What to type to mention a member. It has their tag if they have no name, or it could be read as another's or as "@everyone". */
export function mentionOf(
    name: string,
    tag: string,
    isAmbiguous: boolean,
): string {
    const isPlain = name && !isAmbiguous && !fold(name).startsWith(EVERYONE);
    return isPlain ? `@${name}` : `@${name || NAMELESS}#${tag}`;
}
