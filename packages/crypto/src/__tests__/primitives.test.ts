import { secp256k1 } from "@noble/curves/secp256k1.js";
import * as fc from "fast-check";
import * as nodeCrypto from "node:crypto";
import { describe, expect, test } from "vitest";

import {
    fromHex,
    hkdf,
    labelled,
    noblePrimitives as noble,
    nodeCryptoPrimitives,
    openBox,
    pad,
    sealBox,
    toHex,
    unpad,
    utf8,
} from "../index.ts";

const native = nodeCryptoPrimitives(nodeCrypto);
const exactly = (length) =>
    fc.uint8Array({ maxLength: length, minLength: length });
const bytes = fc.uint8Array({ maxLength: 600 });
const seeds = { numRuns: 30, seed: 1 };

describe("the native and the JavaScript primitives agree", () => {
    test("on hashes, signatures and key agreement", () => {
        fc.assert(
            fc.property(
                exactly(32),
                exactly(32),
                bytes,
                (secret, other, message) => {
                    const results = [noble, native].map((primitives) => [
                        primitives.sha256(message),
                        primitives.hmacSha256(secret, message),
                        primitives.ed25519PublicKey(secret),
                        primitives.ed25519Sign(secret, message),
                        primitives.x25519(
                            secret,
                            primitives.x25519PublicKey(other),
                        ),
                    ]);
                    expect(results[1]).toEqual(results[0]);
                },
            ),
            seeds,
        );
    });

    test("on which chat key signatures hold", () => {
        const { Point, Signature } = secp256k1;
        fc.assert(
            fc.property(bytes, (message) => {
                const secret = noble.sha256(message);
                const key = secp256k1.getPublicKey(secret, false);
                const hybridKey = key.with(0, 6 + (key[64] & 1));
                for (const signer of [noble, native]) {
                    const signature = signer.secp256k1Sign(secret, message);
                    const { r, s } = Signature.fromBytes(signature);
                    const mirrored = new Signature(r, Point.Fn.neg(s));
                    const attempts = [
                        [key, message, signature],
                        [key, Uint8Array.of(...message, 0), signature],
                        [key, message, mirrored.toBytes()],
                        [key, message, signature.subarray(1)],
                        [key, message, new Uint8Array(64)],
                        [key.with(40, key[40] ^ 1), message, signature],
                        [Uint8Array.of(...key, 0), message, signature],
                        [secp256k1.getPublicKey(secret), message, signature],
                        [hybridKey, message, signature],
                    ];
                    for (const { secp256k1Verify } of [noble, native])
                        expect(
                            attempts.filter((given) =>
                                secp256k1Verify(...given),
                            ),
                        ).toEqual([attempts[0]]);
                }
            }),
            seeds,
        );
    });

    test("on encryption, and each opens the other's", () => {
        fc.assert(
            fc.property(
                exactly(32),
                exactly(12),
                bytes,
                bytes,
                (key, nonce, plaintext, context) => {
                    const sealed = noble.encrypt(
                        key,
                        nonce,
                        plaintext,
                        context,
                    );
                    expect(
                        native.encrypt(key, nonce, plaintext, context),
                    ).toEqual(sealed);
                    expect(native.decrypt(key, nonce, sealed, context)).toEqual(
                        plaintext,
                    );
                    expect(noble.decrypt(key, nonce, sealed, context)).toEqual(
                        plaintext,
                    );
                },
            ),
            seeds,
        );
    });

    test("on the password derivations", async () => {
        const [password, salt, cost] = [
            utf8("135790"),
            utf8("salt"),
            { N: 1024, p: 1, r: 8 },
        ];
        expect(await native.scrypt(password, salt, cost)).toEqual(
            await noble.scrypt(password, salt, cost),
        );
        expect(await native.pbkdf2Sha512(password, salt, 64, 64)).toEqual(
            await noble.pbkdf2Sha512(password, salt, 64, 64),
        );
    });
});

describe.each([
    ["noble", noble],
    ["node:crypto", native],
])("%s", (_, primitives) => {
    const key = new Uint8Array(32).fill(7);

    test("refuses a box with any byte changed or cut off, or in another context", () => {
        const box = sealBox(primitives, key, utf8("secret"), utf8("here"));
        expect(openBox(primitives, key, box, utf8("here"))).toEqual(
            utf8("secret"),
        );
        expect(openBox(primitives, key, box, utf8("there"))).toBeNull();
        for (const index of box.keys()) {
            expect(
                openBox(
                    primitives,
                    key,
                    box.with(index, box[index] ^ 1),
                    utf8("here"),
                ),
            ).toBeNull();
            expect(
                openBox(primitives, key, box.subarray(0, index), utf8("here")),
            ).toBeNull();
        }
    });

    test("refuses a wrong signature and a low-order key", () => {
        const publicKey = primitives.ed25519PublicKey(key);
        const signature = primitives.ed25519Sign(key, utf8("yes"));
        expect(
            primitives.ed25519Verify(publicKey, utf8("yes"), signature),
        ).toBe(true);
        expect(primitives.ed25519Verify(publicKey, utf8("no"), signature)).toBe(
            false,
        );
        expect(
            primitives.ed25519Verify(
                publicKey.subarray(1),
                utf8("yes"),
                signature,
            ),
        ).toBe(false);
        expect(() => primitives.x25519(key, new Uint8Array(32))).toThrow();
    });

    test("derives what node:crypto's own HKDF does", () => {
        const [salt, input, info] = [key, fromHex("0b0b0b"), utf8("info")];
        const next = hkdf(primitives, salt, input, info);
        expect(toHex(next()) + toHex(next()) + toHex(next())).toBe(
            Buffer.from(
                nodeCrypto.hkdfSync("sha256", input, salt, info, 96),
            ).toString("hex"),
        );
    });
});

test("padding is undone exactly, and hides the length within a bucket", () => {
    fc.assert(
        fc.property(bytes, (content) => {
            expect(unpad(pad(content))).toEqual(content);
        }),
        seeds,
    );
    const sizes = [0, 255, 256, 511, 4000, 32_767, 32_768].map(
        (length) => pad(new Uint8Array(length)).length,
    );
    expect(sizes).toEqual([256, 256, 512, 512, 4096, 32_768, 36_864]);
    expect(unpad(new Uint8Array(256))).toBeNull();
});

test("moving a byte between labelled parts changes the bytes", () => {
    expect(labelled("a", "bc", "d")).not.toEqual(labelled("a", "b", "cd"));
    expect(labelled("ab", "c")).not.toEqual(labelled("a", "bc"));
});
