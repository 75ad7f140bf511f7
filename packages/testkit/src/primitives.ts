import * as nodeCrypto from "node:crypto";

import {
    noblePrimitives,
    nodeCryptoPrimitives,
    type Primitives,
} from "@ecmw/crypto";

import { forkRandomness } from "./random.ts";

/** The passcode's derivation would otherwise be most of a test's time. */
const CHEAP_SCRYPT = { N: 16, p: 1, r: 1 };

export const nodePrimitives = nodeCryptoPrimitives(nodeCrypto);

/** The real primitives with a cheap passcode derivation. Once there is a seed, their output follows from it. */
export function testPrimitives(): Primitives {
    const randomBytes = forkRandomness();
    const done = (key: Buffer): Promise<Uint8Array> =>
        Promise.resolve(new Uint8Array(key));
    return {
        ...nodePrimitives,
        // Both stay on this thread, since the scheduler cannot see work in the thread pool.
        pbkdf2Sha512: (password, salt, rounds, length) =>
            done(
                nodeCrypto.pbkdf2Sync(password, salt, rounds, length, "sha512"),
            ),
        scrypt: (password, salt) =>
            done(nodeCrypto.scryptSync(password, salt, 32, CHEAP_SCRYPT)),
        ...(randomBytes && {
            randomBytes,
            // OpenSSL draws its own ECDSA nonce. Noble derives it, as RFC 6979 describes.
            secp256k1Sign: (secret, message) =>
                noblePrimitives.secp256k1Sign(secret, message),
        }),
    };
}
