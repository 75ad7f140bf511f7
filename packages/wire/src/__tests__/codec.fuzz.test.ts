import * as fc from "fast-check";
import { expect, test } from "vitest";
import { z } from "zod";

import {
    cheaply,
    fuzz,
    leavesOf,
    mutatedBytes,
    packBombs,
} from "@ecmw/testkit/fuzz";

import { decode, encode, MAX_REQUEST_VALUES, tryDecode } from "../index.ts";
import { MAX_SYNC_BYTES } from "../sync/index.ts";

/** Each side of every change in a length's width. */
const length = fc.constantFrom(0, 15, 16, 31, 32, 255, 256, 65_535, 65_536);
const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
        { maxDepth: 3 },
        fc.constantFrom(null, undefined, true, false),
        fc.integer({ max: 70_000, min: -70_000 }),
        fc.integer({ max: 300, min: -300 }),
        fc.maxSafeInteger(),
        fc.bigInt(-(2n ** 63n), 2n ** 64n - 1n),
        fc.string({ unit: "grapheme" }),
        fc.uint8Array(),
        fc.array(tie("value")),
        fc.dictionary(fc.stringMatching(/^[a-z]{1,5}$/), tie("value"), {
            noNullPrototype: true,
        }),
    ),
}));

test("whatever is encoded decodes to itself", async () => {
    await fuzz(500, value, (given) =>
        expect(decode(z.unknown(), encode(given))).toEqual(given),
    );
});

test("long texts, bytes, arrays and maps decode whole", async () => {
    await fuzz(20, length, (count) => {
        const zeros = new Uint8Array(count);
        const bytes = encode([
            "a".repeat(count),
            zeros,
            [...zeros],
            { ...zeros },
        ]);
        const again = encode(decode(z.unknown(), bytes));
        expect(Buffer.compare(again, bytes)).toBe(0);
    });
});

test("damaged bytes give plain data or nothing, and leave the decoder fit for the next", async () => {
    await fuzz(3000, mutatedBytes(value.map(encode)), (bytes) => {
        const decoded = tryDecode(z.unknown(), bytes);
        expect(leavesOf(decoded).length).toBeLessThanOrEqual(bytes.length + 1);
        expect(decode(z.unknown(), encode({ next: [64] }))).toEqual({
            next: [64],
        });
    });
});

test.each([
    ["a date", "d6ff00000001"],
    ["an error", "d4650090"],
    ["a regular expression", "d4780092a161a0"],
    ["a set", "d4730090"],
    ["a record", "d4724091a16101"],
    ["the unused byte", "c1"],
])("%s is not plain data", (_, hex) => {
    expect(() => decode(z.unknown(), Buffer.from(hex, "hex"))).toThrow(
        "not plain MessagePack",
    );
});

test("the largest request that asks for the most work is refused cheaply", async () => {
    for (const bomb of packBombs(MAX_SYNC_BYTES))
        expect(
            await cheaply(() =>
                tryDecode(z.unknown(), bomb, MAX_REQUEST_VALUES),
            ),
        ).toBeNull();
});
