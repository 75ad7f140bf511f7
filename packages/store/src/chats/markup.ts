import { LinkifyIt } from "linkify-it";

import { findEmoji } from "@ecmw/client/conversations";

import { findEmphasis } from "./emphasis.ts";

type SpanStyle = "bold" | "code" | "italic" | "struck";

export interface TextSpan {
    text: string;
    styles: SpanStyle[];
    /** Set on a link. A link's text is always its own URL. */
    url?: string;
}

type MarkupBlock = { code: string } | { spans: TextSpan[] };

const STYLES: Record<string, SpanStyle[]> = {
    "***": ["bold", "italic"],
    "**": ["bold"],
    "*": ["italic"],
    _: ["italic"],
    "~~": ["struck"],
};

/** A word after the opening fence is kept, since it may be code and not the name of a language. */
const FENCED = /\n?```\n?([^]+?)\n?```\n?/;
const CODE = /(?<!`)`([^`\n]+)`(?!`)/g;
/** Bidi overrides, which can make one URL look like another. */
const DIRECTION_OVERRIDE = /[\u202d\u202e]/;
const MOST_LARGE_EMOJI = 3;

const appLink = {
    validate: (text: string, start: number): number =>
        /^[^\s<>"]*[\w=-]/.exec(text.slice(start))?.[0].length ?? 0,
};

const linkify = new LinkifyIt({ fuzzyEmail: false, fuzzyLink: true })
    .add("ftp:", null)
    .add("mailto:", null)
    .add("//", null)
    .add("ecmw:", appLink)
    .add("ethereum:", appLink);

function splitLinks(
    text: string,
    styles: SpanStyle[],
    mayLink: boolean,
): TextSpan[] {
    const spans: TextSpan[] = [];
    let at = 0;
    // Every link has one of the two signs, and the full search is slow without a JIT.
    const links = mayLink && /[.:]\S/.test(text) && linkify.match(text);
    for (const link of links || []) {
        const url = link.schema ? link.raw : `https://${link.raw}`;
        spans.push(
            { text: text.slice(at, link.index), styles },
            { text: link.raw, styles, url },
        );
        at = link.lastIndex;
    }
    return [...spans, { text: text.slice(at), styles }];
}

/** The text with its code and links blanked, so that signs inside them are not read as emphasis. */
function maskCodeAndLinks(text: string): string {
    const blank = (part: string): string => "x".repeat(part.length);
    return splitLinks(text.replace(CODE, blank), [], true)
        .map((span) =>
            span.url ? span.text.replace(/^.*[^*_~]/, blank) : span.text,
        )
        .join("");
}

function spansOf(
    text: string,
    styles: SpanStyle[],
    mayLink: boolean,
): TextSpan[] {
    const plain = (part: string): TextSpan[] =>
        part
            .split(CODE)
            .flatMap((piece, index) =>
                index % 2 === 1
                    ? { text: piece, styles: [...styles, "code" as const] }
                    : splitLinks(piece, styles, mayLink),
            );
    const spans: TextSpan[] = [];
    let at = 0;
    const found = /[*_~]/.test(text)
        ? findEmphasis(maskCodeAndLinks(text))
        : [];
    for (const { end, sign, start } of found) {
        const inner = text.slice(start + sign.length, end - sign.length);
        spans.push(
            ...plain(text.slice(at, start)),
            ...spansOf(inner, [...styles, ...(STYLES[sign] ?? [])], mayLink),
        );
        at = end;
    }
    return [...spans, ...plain(text.slice(at))].filter((span) => span.text);
}

/** Finds emphasis, code and links. All else stays as it was typed. */
export function parseMarkup(body: string): MarkupBlock[] {
    const mayLink = !DIRECTION_OVERRIDE.test(body);
    return body.split(FENCED).flatMap((part, index): MarkupBlock[] => {
        if (index % 2 === 1) return [{ code: part }];
        return part ? [{ spans: spansOf(part, [], mayLink) }] : [];
    });
}

/** Returns each URL once. */
export function linksIn(blocks: MarkupBlock[]): string[] {
    const spans = blocks.flatMap((block) =>
        "spans" in block ? block.spans : [],
    );
    return [...new Set(spans.flatMap(({ url }) => url ?? []))];
}

/** Up to three emoji and nothing else, which are drawn large. */
export function isFewEmoji(body: string): boolean {
    const emoji = findEmoji(body);
    return (
        emoji.length > 0 &&
        emoji.length <= MOST_LARGE_EMOJI &&
        emoji.join("") === body.replace(/(\S) /g, "$1")
    );
}

/** One line with no markup, for a preview or a quote. */
export function plainText(body: string): string {
    return parseMarkup(body)
        .map((block) =>
            "code" in block
                ? block.code
                : block.spans.map(({ text }) => text).join(""),
        )
        .join(" ")
        .replace(/\s+/g, " ");
}
