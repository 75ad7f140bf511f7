import type * as NodeCrypto from "node:crypto";

import { secp256k1 } from "@noble/curves/secp256k1.js";
import { ml_kem768 } from "@noble/post-quantum/ml-kem.js";
import { base64urlnopad } from "@scure/base";

import type { Primitives } from "./types.ts";

import { concatBytes, fromHex, orNull } from "../bytes.ts";
import { concatAndRelease } from "../release.ts";

export type NodeCryptoApi = Pick<
    typeof NodeCrypto,
    | "createCipheriv"
    | "createDecipheriv"
    | "createHash"
    | "createHmac"
    | "createPrivateKey"
    | "createPublicKey"
    | "diffieHellman"
    | "pbkdf2"
    | "randomFillSync"
    | "scrypt"
    | "sign"
    | "verify"
>;

type Curve = "Ed25519" | "X25519";

const CIPHER = "chacha20-poly1305";
const TAG_BYTES = 16;
/** Nonces and ids come from a pool, as one native call each is slow. Keys are drawn when they are needed. */
const POOLED_BYTES = 16;
/** What comes before a secp256k1 key in DER: PKCS #8 for a secret, and SPKI for an uncompressed point. */
const SECRET_PREFIX = fromHex(
    "303e020100301006072a8648ce3d020106052b8104000a042730250201010420",
);
const POINT_PREFIX = fromHex("3056301006072a8648ce3d020106052b8104000a034200");

const plain = (buffer: Uint8Array): Uint8Array => new Uint8Array(buffer);

function promised(
    start: (done: (error: Error | null, key: Uint8Array) => void) => void,
): Promise<Uint8Array> {
    return new Promise((resolve, reject) =>
        start((error, key) => (error ? reject(error) : resolve(plain(key)))),
    );
}

/** OpenSSL gives either s. */
function withLowS(der: Uint8Array): Uint8Array {
    const { Point, Signature } = secp256k1;
    const given = Signature.fromBytes(der, "der");
    const s = given.hasHighS() ? Point.Fn.neg(given.s) : given.s;
    return new Signature(given.r, s).toBytes();
}

/** One adapter for `node:crypto` and for react-native-quick-crypto, which has the same API. */
export function nodeCryptoPrimitives(api: NodeCryptoApi): Primitives {
    // Both libraries want `x` present, and work it out from `d`.
    const privateKey = (crv: Curve, secret: Uint8Array): NodeCrypto.KeyObject =>
        api.createPrivateKey({
            format: "jwk",
            key: { crv, d: base64urlnopad.encode(secret), kty: "OKP", x: "" },
        });
    const publicKey = (crv: Curve, key: Uint8Array): NodeCrypto.KeyObject =>
        api.createPublicKey({
            format: "jwk",
            key: { crv, kty: "OKP", x: base64urlnopad.encode(key) },
        });
    const publicHalf = (crv: Curve, secret: Uint8Array): Uint8Array =>
        base64urlnopad.decode(
            String(privateKey(crv, secret).export({ format: "jwk" }).x),
        );

    const fill = (bytes: Uint8Array): Uint8Array => {
        api.randomFillSync(bytes);
        return bytes;
    };
    const pool = new Uint8Array(2048);
    let poolUsed = pool.length;

    return {
        decrypt: (key, nonce, ciphertext, context) =>
            orNull(() => {
                const body = ciphertext.subarray(0, -TAG_BYTES);
                const decipher = api.createDecipheriv(CIPHER, key, nonce, {
                    authTagLength: TAG_BYTES,
                });
                decipher.setAAD(context, { plaintextLength: body.length });
                decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
                return concatAndRelease(
                    decipher.update(body),
                    decipher.final(),
                );
            }),
        ed25519PublicKey: (secret) => publicHalf("Ed25519", secret),
        ed25519Sign: (secret, message) =>
            plain(api.sign(null, message, privateKey("Ed25519", secret))),
        ed25519Verify: (key, message, signature) =>
            orNull(() =>
                api.verify(null, message, publicKey("Ed25519", key), signature),
            ) === true,
        encrypt(key, nonce, plaintext, context) {
            const cipher = api.createCipheriv(CIPHER, key, nonce, {
                authTagLength: TAG_BYTES,
            });
            cipher.setAAD(context, { plaintextLength: plaintext.length });
            return concatAndRelease(
                cipher.update(plaintext),
                cipher.final(),
                cipher.getAuthTag(),
            );
        },
        hmacSha256: (key, message) =>
            plain(api.createHmac("sha256", key).update(message).digest()),
        // Native ML-KEM depends on the version of OpenSSL that a build links.
        mlKem768: ml_kem768,
        pbkdf2Sha512: (password, salt, rounds, length) =>
            promised((done) =>
                api.pbkdf2(password, salt, rounds, length, "sha512", done),
            ),
        randomBytes(length) {
            if (length > POOLED_BYTES) return fill(new Uint8Array(length));
            if (poolUsed + length > pool.length) {
                fill(pool);
                poolUsed = 0;
            }
            const bytes = pool.slice(poolUsed, poolUsed + length);
            pool.fill(0, poolUsed, (poolUsed += length));
            return bytes;
        },
        scrypt: (password, salt, cost) =>
            promised((done) =>
                api.scrypt(
                    password,
                    salt,
                    32,
                    { ...cost, maxmem: 256 * cost.N * cost.r },
                    done,
                ),
            ),
        secp256k1Sign(secret, message) {
            const key = api.createPrivateKey({
                format: "der",
                key: concatBytes(SECRET_PREFIX, secret) as Buffer,
                type: "pkcs8",
            });
            return withLowS(plain(api.sign("sha256", message, key)));
        },
        secp256k1Verify: (point, message, signature) =>
            orNull(() => {
                const given = secp256k1.Signature.fromBytes(signature);
                if (
                    given.hasHighS() ||
                    !secp256k1.utils.isValidPublicKey(point, false)
                )
                    return false;
                const key = api.createPublicKey({
                    format: "der",
                    key: concatBytes(POINT_PREFIX, point) as Buffer,
                    type: "spki",
                });
                return api.verify("sha256", message, key, given.toBytes("der"));
            }) === true,
        sha256: (message) =>
            plain(api.createHash("sha256").update(message).digest()),
        x25519: (secret, key) =>
            plain(
                api.diffieHellman({
                    privateKey: privateKey("X25519", secret),
                    publicKey: publicKey("X25519", key),
                }),
            ),
        x25519PublicKey: (secret) => publicHalf("X25519", secret),
    };
}
