import {
    type Content,
    editKind,
    fold,
    MAX_MENTION_LENGTH,
    MAX_MENTIONS,
    type Mention,
} from "../../conversations/index.ts";
import { isInWord, leadingNames } from "../members/nameBoundaries.ts";
import { EVERYONE } from "../members/names.ts";

/** The text that a post or an edit gives its message, and that message's id. Null for any other content. */
export function textOf(content: Content): null | { body: string; id: string } {
    const { body, id } = content;
    return body === null ? editKind.read(content) : { body, id };
}

/** The folded text after each "@" that can start a mention. That of a mail address cannot. */
export function mentionStarts(body: string): string[] {
    const text = fold(body);
    return [...text.matchAll(/@(?! |$)/g)]
        .filter(({ index }) => !isInWord(text.charAt(index - 1)))
        .map(({ index }) =>
            text.slice(index + 1, index + 2 + MAX_MENTION_LENGTH),
        );
}

/**
 * Each "@" takes the longest name that follows it, so "@Ben Lee" never mentions Ben. Members choose their own
 * names, so a name with its tag and "@everyone" come before that rule: no longer name can swallow them.
 */
export function findMentions(
    body: string,
    tagsOf: (name: string) => string[] | undefined,
): Mention[] {
    const found = new Map<string, Mention>();
    for (const text of mentionStarts(body)) {
        const matches = leadingNames(text)
            .filter((name) => name.length <= MAX_MENTION_LENGTH)
            .flatMap((name) =>
                (tagsOf(name) ?? []).map((tag) => ({ name, tag })),
            );
        const exact =
            matches.find(({ name, tag }) => name.endsWith(`#${tag}`)) ??
            matches.find(({ tag }) => tag === EVERYONE);
        const longest = matches.filter(({ name }) => name === matches[0]?.name);
        for (const mention of exact ? [exact] : longest)
            found.set(mention.tag, mention);
    }
    return [...found.values()].slice(0, MAX_MENTIONS);
}
