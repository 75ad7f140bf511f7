import type { Primitives } from "./primitives/types.ts";

export const KEM_SEED_BYTES = 64;
export const KEM_PUBLIC_KEY_BYTES = 1184;
export const KEM_CIPHERTEXT_BYTES = 1088;

/** ML-KEM-768. A secret key is kept as its 64-byte seed, as FIPS 203 allows. */
export function kemPublicKey(
    primitives: Primitives,
    seed: Uint8Array,
): Uint8Array {
    return primitives.mlKem768.keygen(seed).publicKey;
}

export function encapsulate(
    primitives: Primitives,
    publicKey: Uint8Array,
): { ciphertext: Uint8Array; secret: Uint8Array } {
    const { cipherText, sharedSecret } = primitives.mlKem768.encapsulate(
        publicKey,
        primitives.randomBytes(32),
    );
    return { ciphertext: cipherText, secret: sharedSecret };
}

export function decapsulate(
    { mlKem768 }: Primitives,
    seed: Uint8Array,
    ciphertext: Uint8Array,
): Uint8Array {
    return mlKem768.decapsulate(ciphertext, mlKem768.keygen(seed).secretKey);
}
