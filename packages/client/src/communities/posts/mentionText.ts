import {
    type Content,
    editKind,
    fold,
    MAX_MENTION_LENGTH,
    MAX_MENTIONS,
    type Mention,
} from "../../conversations/index.ts";

const WORD = /[\p{L}\p{N}]/u;
/** Thai, Lao, Myanmar, Hangul, Khmer, kana and Han, in which no space need follow a name. */
const UNSPACED =
    /[\u0e01-\u0eff\u1000-\u11ff\u1780-\u17ff\u3041-\u30ff\u3400-\u9fff]/u;

function isInWord(character: string): boolean {
    return WORD.test(character) && !UNSPACED.test(character);
}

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

/** Each "@" takes the longest name that follows it, so "@Ben Lee" never mentions Ben. */
export function findMentions(
    body: string,
    tagsOf: (name: string) => string[] | undefined,
): Mention[] {
    const found = new Map<string, Mention>();
    for (const text of mentionStarts(body)) {
        for (
            let end = Math.min(text.length, MAX_MENTION_LENGTH);
            end > 0;
            end--
        ) {
            const name = text.slice(0, end);
            const tags = tagsOf(name);
            const next = text.charAt(end);
            const goesOn =
                next === "#" ||
                (isInWord(next) && !UNSPACED.test(name.slice(-1)));
            if (!tags || goesOn) continue;
            for (const tag of tags) found.set(tag, { name, tag });
            break;
        }
    }
    return [...found.values()].slice(0, MAX_MENTIONS);
}
