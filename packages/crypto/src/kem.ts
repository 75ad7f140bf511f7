import { ml_kem768 } from "@noble/post-quantum/ml-kem.js";

import type { Primitives } from "./primitives/types.ts";

export const KEM_SEED_BYTES = 64;
export const KEM_PUBLIC_KEY_BYTES = 1184;
export const KEM_CIPHERTEXT_BYTES = 1088;

/** ML-KEM-768. A secret key is kept as its 64-byte seed, as FIPS 203 allows. */
export function kemPublicKey(seed: Uint8Array): Uint8Array {
    return ml_kem768.keygen(seed).publicKey;
}

export function encapsulate(
    primitives: Primitives,
    publicKey: Uint8Array,
): { ciphertext: Uint8Array; secret: Uint8Array } {
    const { cipherText, sharedSecret } = ml_kem768.encapsulate(
        publicKey,
        primitives.randomBytes(32),
    );
    return { ciphertext: cipherText, secret: sharedSecret };
}

export function decapsulate(
    seed: Uint8Array,
    ciphertext: Uint8Array,
): Uint8Array {
    return ml_kem768.decapsulate(ciphertext, ml_kem768.keygen(seed).secretKey);
}
