const END_MARK = 0x80;
const SMALLEST_BUCKET = 256;
const LARGEST_DOUBLING = 32 * 1024;

/** Powers of two for anything the size of a message; above that, steps of an eighth. */
function bucketFor(length: number): number {
    const power = 2 ** Math.ceil(Math.log2(length));
    if (power <= LARGEST_DOUBLING) return power;
    const step = power / 16;
    return Math.ceil(length / step) * step;
}

/** ISO/IEC 7816-4 padding up to a bucket, so that a size says little about the content. */
export function pad(bytes: Uint8Array, atLeast = SMALLEST_BUCKET): Uint8Array {
    const padded = new Uint8Array(
        Math.max(atLeast, bucketFor(bytes.length + 1)),
    );
    padded.set(bytes);
    padded[bytes.length] = END_MARK;
    return padded;
}

export function unpad(padded: Uint8Array): null | Uint8Array {
    let end = padded.length - 1;
    while (padded[end] === 0) end -= 1;
    return padded[end] === END_MARK ? padded.subarray(0, end) : null;
}
