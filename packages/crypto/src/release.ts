import { concatBytes, orNull } from "./bytes.ts";

/** Smaller buffers go with the objects around them, and may be a library's pool. */
const LARGE_BYTES = 64 * 1024;

/**
 * Frees a large buffer that nothing will read again, which leaves the array empty. A collector sees only its small
 * handle, and V8 lets 64 MB and more of them pile up. It does nothing to part of a buffer, or where the engine cannot detach it.
 */
export function release({ buffer, length }: Uint8Array): void {
    if (length >= LARGE_BYTES && length === buffer.byteLength)
        orNull(() => (buffer as Partial<ArrayBuffer>).transfer?.(0));
}

/** Joins pieces that nothing else holds. */
export function concatAndRelease(
    ...pieces: Uint8Array[]
): Uint8Array<ArrayBuffer> {
    const joined = concatBytes(...pieces);
    pieces.forEach(release);
    return joined;
}
