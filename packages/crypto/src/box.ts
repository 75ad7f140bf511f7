import type { Primitives } from "./primitives/types.ts";

import { concatAndRelease } from "./release.ts";

const BOX_FORMAT = 1;
const NONCE_BYTES = 12;

/** Format byte, random nonce, ciphertext and tag: 29 bytes more than the plaintext. */
export function sealBox(
    primitives: Primitives,
    key: Uint8Array,
    plaintext: Uint8Array,
    context: Uint8Array,
): Uint8Array {
    const nonce = primitives.randomBytes(NONCE_BYTES);
    return concatAndRelease(
        Uint8Array.of(BOX_FORMAT),
        nonce,
        primitives.encrypt(key, nonce, plaintext, context),
    );
}

export function openBox(
    primitives: Primitives,
    key: Uint8Array,
    box: Uint8Array,
    context: Uint8Array,
): null | Uint8Array {
    if (box[0] !== BOX_FORMAT) return null;
    return primitives.decrypt(
        key,
        box.subarray(1, 1 + NONCE_BYTES),
        box.subarray(1 + NONCE_BYTES),
        context,
    );
}
