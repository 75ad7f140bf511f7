export { equalBytes } from "@noble/ciphers/utils.js";
export {
    concatBytes,
    hexToBytes as fromHex,
    bytesToHex as toHex,
} from "@noble/hashes/utils.js";

const encoder = new TextEncoder();

export function utf8(text: string): Uint8Array {
    return encoder.encode(text);
}

/** For library calls that throw on a forged or malformed input, where that only means "no". */
export function orNull<Result>(attempt: () => Result): null | Result {
    try {
        return attempt();
    } catch {
        return null;
    }
}

export function uint32(value: number): Uint8Array {
    return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

export function readUint32(bytes: Uint8Array, offset: number): number {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(
        offset,
    );
}
