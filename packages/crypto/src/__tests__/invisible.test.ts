import { expect, test } from "vitest";

import { replaceHidden, withoutInvisibles } from "../index.ts";

const INVISIBLES = {
    "soft hyphen": "\u00ad",
    "Arabic letter mark": "\u061c",
    "zero-width space": "\u200b",
    "right-to-left override": "\u202e",
    "first strong isolate": "\u2068",

    "byte order mark": "\ufeff",
    "tag letter": "\u{e0041}",
};
const marked = (text) => replaceHidden(text, () => "?");

test.each(Object.entries(INVISIBLES))("the %s is invisible", (_, character) => {
    expect(withoutInvisibles(`${character}0x1${character}2`)).toBe("0x12");
    expect(marked(`a${character}b`)).toBe("a?b");
});

test.each(["\u2800", "\u3164", "\u06dd"])(
    "%j takes up room, so parsed text keeps it and shown text does not",
    (character) => {
        expect(withoutInvisibles(`1${character}5`)).toBe(`1${character}5`);
        expect(marked(`a${character}b`)).toBe("a?b");
    },
);

test("joiners are dropped from parsed text and kept in shown text", () => {
    const text = "می\u200cروم 👩\u200d💻";
    expect(withoutInvisibles(text)).toBe("میروم 👩💻");
    expect(marked(text)).toBe(text);
});

test("line breaks and tabs are kept in shown text, and other controls are not", () => {
    expect(marked("a\nb\r\nc\td\re\0f")).toBe("a\nb\r\nc\td?e?f");
});
