import * as fc from "fast-check";
import { expect, test } from "vitest";

import { isFewEmoji, linksIn, parseMarkup, plainText } from "../markup.ts";
import { completeMention, mentionAt } from "../mentions.ts";

const marked = (body) =>
    parseMarkup(body).flatMap(({ code, spans }) =>
        spans
            ? spans.map(({ styles, text }) => [text, ...styles])
            : [[code, "block"]],
    );

test.each([
    ["a **b** c", [["a "], ["b", "bold"], [" c"]]],
    ["_a_, ~~b~~", [["a", "italic"], [", "], ["b", "struck"]]],
    [
        "**a _b_**",
        [
            ["a ", "bold"],
            ["b", "bold", "italic"],
        ],
    ],
    ["`**a**`", [["**a**", "code"]]],
    [
        "see\n```4471\nlet a = *b*;\n```",
        [["see"], ["4471\nlet a = *b*;", "block"]],
    ],
])("%j is marked up", (body, expected) =>
    expect(marked(body)).toEqual(expected),
);

test.each([
    "2*3*4 and 2 * 3 * 4",
    "snake_case_name and __init__.py x",
    "¯\\_(ツ)_/¯",
    "* one\n* two",
    "<b>tags</b> &amp; [a](b)",
    "an `unclosed **mark",
    "*****",
])("%j stays as typed", (body) => {
    expect(marked(body).flat().join("")).toBe(body);
});

test.each([
    ["(see https://a.example/b_c_d).", ["https://a.example/b_c_d"]],
    ["*example.com/a*", ["https://example.com/a"]],
    ["Join: ecmw://join/A_b-c?server=x!", ["ecmw://join/A_b-c?server=x"]],
    ["javascript:alert(1) file:///etc a@example.com", []],
    ["`https://a.example`", []],
    ["\u202ehttps://a.example/moc.knab", []],
])("the links in %j", (body, expected) =>
    expect(linksIn(parseMarkup(body))).toEqual(expected),
);

test("markup loses nothing but its own signs, and a link shows where it leads", () => {
    const pieces = [
        "*",
        "**",
        "_",
        "~~",
        "`",
        " ",
        "\n",
        "é",
        "👍",
        "ש",
        "https://a.example/",
        "b.com",
    ];
    const words = (text) => text.replace(/[*_~`\s]/g, "");
    fc.assert(
        fc.property(
            fc.string({
                maxLength: 40,
                size: "max",
                unit: fc.constantFrom(...pieces),
            }),
            (body) => {
                expect(words(plainText(body))).toBe(words(body));
                for (const { spans = [] } of parseMarkup(body))
                    for (const { text, url = text } of spans)
                        expect([text, `https://${text}`]).toContain(url);
            },
        ),
        { numRuns: 2000, seed: 8 },
    );
});

test("up to three emoji are drawn large", () => {
    expect(
        ["👍", "👩‍👩‍👧 🇸🇪 👍🏽", "👍👍👍👍", "ok 👍", "123"].filter(isFewEmoji),
    ).toEqual(["👍", "👩‍👩‍👧 🇸🇪 👍🏽"]);
});

test("whatever can be a reaction is drawn large", () => {
    const scotland = "🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}";
    expect([scotland, "❤️", "", "👍  👍"].filter(isFewEmoji)).toEqual([
        scotland,
        "❤️",
    ]);
});

test("a mention is completed at the caret, whatever the name holds", () => {
    expect(mentionAt("Hi @Ana L", 9)).toBe("Ana L");
    expect(mentionAt("ana@exam", 8)).toBeUndefined();
    expect(completeMention("Hi @a there", 5, "A$&a")).toBe("Hi @A$&a there");
});

test("a sign closes on its own line, within 500 characters, however many stay open", () => {
    expect(marked("*a\nb*")).toEqual([["*a\nb*"]]);
    expect(marked(`*${"a".repeat(501)}*`)[0]).toHaveLength(1);
    expect(marked(`${"*a ".repeat(1300)}b*`)).toEqual([
        ["*a ".repeat(1134)],
        [`a ${"*a ".repeat(165)}b`, "italic"],
    ]);
});
