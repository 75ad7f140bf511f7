import { expect, test } from "vitest";

import { cleanName, parseName } from "../names.ts";

test.each([
    ["  Ann \n\t Lee ", "Ann Lee"],
    ["Ann\u202eeeL\u0000\u200b", "AnneeL"],
    ["Zoe\u0308", "Zoë"],
    ["👩\u200d👩\u200d👧 می\u200cخواهم", "👩\u200d👩\u200d👧 می\u200cخواهم"],
    ["\u3164\u200d\u2800", ""],
    ["<b>Ann</b>", "<b>Ann</b>"],
])("the name %j is shown as %j", (given, shown) => {
    expect([cleanName(given), parseName(given)]).toEqual([shown, shown]);
});

test("a long name is cut if someone else chose it, and refused if this person typed it", () => {
    expect(cleanName("😀".repeat(41))).toBe("😀".repeat(40));
    expect(() => parseName("😀".repeat(41))).toThrow("40 characters");
});
