import type { ml_kem768 } from "@noble/post-quantum/ml-kem.js";

interface ScryptCost {
    N: number;
    p: number;
    r: number;
}

/** What each platform supplies. Every secret key is 32 raw bytes. */
export interface Primitives {
    /** ChaCha20-Poly1305. Null when the tag does not match. */
    decrypt(
        key: Uint8Array,
        nonce: Uint8Array,
        ciphertext: Uint8Array,
        context: Uint8Array,
    ): null | Uint8Array;
    ed25519PublicKey(secret: Uint8Array): Uint8Array;
    ed25519Sign(secret: Uint8Array, message: Uint8Array): Uint8Array;
    ed25519Verify(
        publicKey: Uint8Array,
        message: Uint8Array,
        signature: Uint8Array,
    ): boolean;
    /** ChaCha20-Poly1305 with a 12-byte nonce. The tag comes last. */
    encrypt(
        key: Uint8Array,
        nonce: Uint8Array,
        plaintext: Uint8Array,
        context: Uint8Array,
    ): Uint8Array;
    hmacSha256(key: Uint8Array, message: Uint8Array): Uint8Array;
    mlKem768: Pick<typeof ml_kem768, "decapsulate" | "encapsulate" | "keygen">;
    pbkdf2Sha512(
        password: Uint8Array,
        salt: Uint8Array,
        rounds: number,
        length: number,
    ): Promise<Uint8Array>;
    randomBytes(length: number): Uint8Array;
    scrypt(
        password: Uint8Array,
        salt: Uint8Array,
        cost: ScryptCost,
    ): Promise<Uint8Array>;
    /** ECDSA over the message's SHA-256: r, then the lower of the two possible s. Two signatures of one message may differ. */
    secp256k1Sign(secret: Uint8Array, message: Uint8Array): Uint8Array;
    /** Takes an uncompressed key, and only the lower s. */
    secp256k1Verify(
        publicKey: Uint8Array,
        message: Uint8Array,
        signature: Uint8Array,
    ): boolean;
    sha256(message: Uint8Array): Uint8Array;
    /** Throws on a low-order public key. */
    x25519(secret: Uint8Array, publicKey: Uint8Array): Uint8Array;
    x25519PublicKey(secret: Uint8Array): Uint8Array;
}
