import type { Primitives } from "../primitives/types.ts";

import { concatBytes, fromHex, toHex } from "../bytes.ts";
import { KEM_SEED_BYTES, kemPublicKey } from "../kem.ts";
import { sign, verify } from "../signatures.ts";

/** A signed prekey serves any number of handshakes, and its KEM key is the last resort. */
export type PrekeyUse = "one-time" | "signed";

export interface Prekey {
    exchangeKey: Uint8Array;
    id: string;
    kemKey: Uint8Array;
    signature: Uint8Array;
}

export interface PrekeySecret {
    exchangeSecret: Uint8Array;
    id: string;
    kemSeed: Uint8Array;
}

export interface PrekeyBundle {
    oneTime: null | Prekey;
    signed: Prekey;
}

function signedBytes({
    exchangeKey,
    id,
    kemKey,
}: Omit<Prekey, "signature">): Uint8Array {
    return concatBytes(fromHex(id), exchangeKey, kemKey);
}

export function createPrekey(
    primitives: Primitives,
    signingSecret: Uint8Array,
    use: PrekeyUse,
): { prekey: Prekey; secret: PrekeySecret } {
    const secret = {
        exchangeSecret: primitives.randomBytes(32),
        id: toHex(primitives.randomBytes(8)),
        kemSeed: primitives.randomBytes(KEM_SEED_BYTES),
    };
    const keys = {
        exchangeKey: primitives.x25519PublicKey(secret.exchangeSecret),
        id: secret.id,
        kemKey: kemPublicKey(primitives, secret.kemSeed),
    };
    return {
        prekey: {
            ...keys,
            signature: sign(
                primitives,
                signingSecret,
                `${use} prekey`,
                signedBytes(keys),
            ),
        },
        secret,
    };
}

export function verifyBundle(
    primitives: Primitives,
    signingKey: Uint8Array,
    { oneTime, signed }: PrekeyBundle,
): boolean {
    const holds = (prekey: Prekey, use: PrekeyUse): boolean =>
        verify(
            primitives,
            signingKey,
            `${use} prekey`,
            signedBytes(prekey),
            prekey.signature,
        );
    return (
        holds(signed, "signed") &&
        (oneTime === null || holds(oneTime, "one-time"))
    );
}
