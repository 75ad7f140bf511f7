import { chacha20poly1305 } from "@noble/ciphers/chacha.js";
import { ed25519, x25519 } from "@noble/curves/ed25519.js";
import { secp256k1 } from "@noble/curves/secp256k1.js";
import { hmac } from "@noble/hashes/hmac.js";
import { pbkdf2Async } from "@noble/hashes/pbkdf2.js";
import { scryptAsync } from "@noble/hashes/scrypt.js";
import { sha256, sha512 } from "@noble/hashes/sha2.js";
import { randomBytes } from "@noble/hashes/utils.js";
import { ml_kem768 } from "@noble/post-quantum/ml-kem.js";

import type { Primitives } from "./types.ts";

import { orNull } from "../bytes.ts";

/** Pure JavaScript, for the web build. Its scrypt is far too slow for Hermes. */
export const noblePrimitives: Primitives = {
    decrypt: (key, nonce, ciphertext, context) =>
        orNull(() => chacha20poly1305(key, nonce, context).decrypt(ciphertext)),
    ed25519PublicKey: (secret) => ed25519.getPublicKey(secret),
    ed25519Sign: (secret, message) => ed25519.sign(message, secret),
    ed25519Verify: (publicKey, message, signature) =>
        orNull(() =>
            ed25519.verify(signature, message, publicKey, { zip215: false }),
        ) === true,
    encrypt: (key, nonce, plaintext, context) =>
        chacha20poly1305(key, nonce, context).encrypt(plaintext),
    hmacSha256: (key, message) => hmac(sha256, key, message),
    mlKem768: ml_kem768,
    pbkdf2Sha512: (password, salt, rounds, length) =>
        pbkdf2Async(sha512, password, salt, { c: rounds, dkLen: length }),
    randomBytes: (length) => randomBytes(length),
    scrypt: (password, salt, cost) =>
        scryptAsync(password, salt, { ...cost, dkLen: 32 }),
    secp256k1Sign: (secret, message) => secp256k1.sign(message, secret),
    secp256k1Verify: (publicKey, message, signature) =>
        publicKey.length === 65 &&
        orNull(() => secp256k1.verify(signature, message, publicKey)) === true,
    sha256: (message) => sha256(message),
    x25519: (secret, publicKey) => x25519.getSharedSecret(secret, publicKey),
    x25519PublicKey: (secret) => x25519.getPublicKey(secret),
};
