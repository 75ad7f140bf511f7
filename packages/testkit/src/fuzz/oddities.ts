import * as fc from "fast-check";

export const ODD_NUMBERS = [
    ...[0, 1, 2, 12, 255, 256, 2030, 65_536, -1, -0, 0.5, 1e308, NaN, Infinity],
    // The edges of a column, a date, a logical clock and a double.
    ...[2 ** 31, 2 ** 32, 2 ** 48, 8.64e15, 2 ** 53].flatMap((edge) => [
        edge - 1,
        edge,
        edge + 1,
        -edge,
    ]),
];

export const ODD_TEXTS = [
    ...["", " ", "a", "\0", "\n", "\ud800", "\u202e", "\u200b", "İ", "ß", "👍"],
    ...["__proto__", "constructor", "toString", "null", "system", "ETH"],
    ...["%", "%00", "%zz", "../", "/", "\\", "'", '"', "$&", "<b>", "{", "[]"],
    ...["#", "?", "&", "=", "@", ":", ".", ",", "-", "+", "e", "٣", "１"],
    ...["0", "1", "-1", "1e99", "0x", "0x1", "9".repeat(80)],
    ...[2n ** 64n, 2n ** 256n - 1n, 2n ** 256n].map(String),
    ...[4, 8, 16, 20, 32, 65].flatMap((length) =>
        ["00", "ff"].flatMap((byte) => [
            byte.repeat(length),
            `0x${byte.repeat(length)}`,
        ]),
    ),
    `0x04${"11".repeat(64)}`,
    "00000000-0000-0000-0000-000000000000",
    "3b241101-e2bb-4255-8caf-4136c566a962",
    "3B241101-E2BB-4255-8CAF-4136C566A962",
    ...["a", "1", " ", "a.", "\u0301", "\ufdfa"].map((piece) =>
        piece.repeat(4000),
    ),
];

/** Zeros are a point of small order on the curves, and the rest are no point at all. */
export const ODD_BYTES = [0, 1, 8, 16, 32, 33, 64, 65, 1184, 4096].flatMap(
    (length) => [0, 1, 0xff].map((byte) => new Uint8Array(length).fill(byte)),
);

export const oddValue: fc.Arbitrary<unknown> = fc.oneof(
    fc.constantFrom(...ODD_NUMBERS),
    fc.constantFrom(...ODD_TEXTS),
    fc.constantFrom(...ODD_BYTES),
    fc.constantFrom<unknown[]>(null, undefined, true, false, [], {}, [[]]),
    fc.jsonValue({ maxDepth: 2 }),
);

/** MessagePack of about this size that asks a trusting decoder for the most work. */
export function packBombs(size: number): Uint8Array[] {
    const filled = (...item: number[]): Buffer =>
        Buffer.alloc(size - 8 - ((size - 8) % item.length), Buffer.from(item));
    const counted = (first: number, count: number, rest: Buffer): Buffer => {
        const head = Buffer.alloc(5, first);
        head.writeUInt32BE(count, 1);
        return Buffer.concat([head, rest]);
    };
    const arrayOf = (...item: number[]): Buffer => {
        const items = filled(...item);
        return counted(0xdd, items.length / item.length, items);
    };
    return Object.values({
        emptyMaps: arrayOf(0x80),
        emptyBuffers: arrayOf(0xc4, 0),
        errorsByExtension: arrayOf(0xd4, 0x65, 0, 0x90),
        nestedArrays: filled(0x91),
        longerThanItsBytes: counted(0xdd, 2 ** 32 - 1, filled(0)),
        oneByteTooMany: counted(0xc6, size - 9, filled(0)),
    }).map((bomb) => new Uint8Array(bomb));
}
