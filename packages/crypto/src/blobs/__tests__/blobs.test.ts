import { expect, test } from "vitest";

import { noblePrimitives as primitives, toHex, utf8 } from "../../index.ts";
import { blobName, openFilePart, sealFilePart } from "../index.ts";

const key = new Uint8Array(32).fill(7);
const blob = sealFilePart(primitives, key, 1, utf8("part"));

test("the format of a file's part is fixed", () => {
    expect(blob).toHaveLength(1 + 32 * 1024 + 16);
    expect(toHex(blobName(primitives, blob))).toMatchInlineSnapshot(
        `"d8a887e1d0b45acca201513fc129e20beb3553b50d23dfbc00557d31d26501d7"`,
    );
});

test("a part opens only at its own place in the file", () => {
    expect(openFilePart(primitives, key, 1, blob)).toEqual(utf8("part"));
    expect(openFilePart(primitives, key, 0, blob)).toBeNull();
});
