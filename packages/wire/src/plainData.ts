const MAX_DEPTH = 64;

/** By first byte, from https://github.com/msgpack/msgpack/blob/master/spec.md: the bytes that follow a nil, boolean or number. */
const SCALAR_BYTES: Partial<Record<number, number>> = {
    ...{ 0xc0: 0, 0xc2: 0, 0xc3: 0, 0xca: 4, 0xcb: 8 },
    ...{ 0xcc: 1, 0xcd: 2, 0xce: 4, 0xcf: 8 },
    ...{ 0xd0: 1, 0xd1: 2, 0xd2: 4, 0xd3: 8 },
};
/** The width of the length that follows, for bytes, text, arrays and maps. */
const LENGTH_BYTES: Partial<Record<number, number>> = {
    ...{ 0xc4: 1, 0xc5: 2, 0xc6: 4, 0xd9: 1, 0xda: 2, 0xdb: 4 },
    ...{ 0xdc: 2, 0xdd: 4, 0xde: 2, 0xdf: 4 },
};

function refuse(): never {
    throw new RangeError("This is not plain MessagePack of a usable size.");
}

/** Where the value that begins at `start` ends. Throws at any extension but `undefined`. It builds nothing. */
function endOfValue(
    bytes: Uint8Array,
    start: number,
    maxValues: number,
): number {
    let at = start;
    let values = 0;
    const next = (): number => bytes[at++] ?? refuse();
    const skip = (count: number, depth: number): void => {
        values += count;
        if (values > maxValues || depth > MAX_DEPTH) refuse();
        for (let left = count; left > 0; left--) {
            const first = next();
            if (first < 0x80 || first >= 0xe0) continue;
            if (first < 0x90) skip(2 * (first - 0x80), depth + 1);
            else if (first < 0xa0) skip(first - 0x90, depth + 1);
            else if (first < 0xc0) at += first - 0xa0;
            else if (first === 0xd4) {
                if (next() + next() !== 0) refuse();
            } else if (LENGTH_BYTES[first] === undefined) {
                at += SCALAR_BYTES[first] ?? refuse();
            } else {
                let length = 0;
                for (let width = LENGTH_BYTES[first]; width > 0; width--)
                    length = length * 256 + next();
                if (first < 0xdc) at += length;
                else skip(first < 0xde ? length : 2 * length, depth + 1);
            }
        }
    };
    skip(1, 0);
    return at;
}

/**
 * Throws unless the bytes are exactly one value, with no extension but `undefined`.
 * msgpackr cannot be told to leave its extensions off, and with them four bytes make an Error with
 * a stack trace, so one request could hold the thread for many seconds.
 */
export function requirePlainData(bytes: Uint8Array, maxValues: number): void {
    if (endOfValue(bytes, 0, maxValues) !== bytes.length) refuse();
}

/** Each item of the encoded array that fills the bytes from `start` on, so that a long one can be decoded in steps. */
export function* encodedItems(
    bytes: Uint8Array,
    start: number,
): Generator<Uint8Array> {
    const first = bytes[start] ?? refuse();
    const isShort = first >> 4 === 0x9;
    if (!isShort && first !== 0xdc && first !== 0xdd) refuse();
    let at = start + 1 + (LENGTH_BYTES[first] ?? 0);
    let count = isShort ? first - 0x90 : 0;
    for (const byte of bytes.subarray(start + 1, at))
        count = count * 256 + byte;
    for (; count > 0; count--)
        yield bytes.subarray(at, (at = endOfValue(bytes, at, Infinity)));
    if (at !== bytes.length) refuse();
}
