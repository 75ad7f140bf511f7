import { expect, test } from "vitest";

import { safeFileName } from "../index.ts";

test.each([
    ["../../etc/passwd", "_.._etc_passwd"],
    ["photo\u202egpj.exe", "photogpj.exe"],
    ["\u0000", "file"],
    [`${"a".repeat(300)}.exe`, `${"a".repeat(100)}…${"a".repeat(15)}.exe`],
])("file name %# is made safe", (given, safe) => {
    expect(safeFileName(given)).toBe(safe);
});
