import type { Primitives } from "./primitives/types.ts";

import { labelled } from "./label.ts";

export interface KeyPair {
    publicKey: Uint8Array;
    secret: Uint8Array;
}

export function signingPair(
    primitives: Primitives,
    secret = primitives.randomBytes(32),
): KeyPair {
    return { publicKey: primitives.ed25519PublicKey(secret), secret };
}

export function exchangePair(
    primitives: Primitives,
    secret = primitives.randomBytes(32),
): KeyPair {
    return { publicKey: primitives.x25519PublicKey(secret), secret };
}

/** Ed25519, for device and community keys. */
export function sign(
    primitives: Primitives,
    secret: Uint8Array,
    label: string,
    message: Uint8Array,
): Uint8Array {
    return primitives.ed25519Sign(secret, labelled(label, message));
}

export function verify(
    primitives: Primitives,
    publicKey: Uint8Array,
    label: string,
    message: Uint8Array,
    signature: Uint8Array,
): boolean {
    return primitives.ed25519Verify(
        publicKey,
        labelled(label, message),
        signature,
    );
}

/** ECDSA on secp256k1, for the chat key. */
export function signAsIdentity(
    primitives: Primitives,
    secret: Uint8Array,
    label: string,
    message: Uint8Array,
): Uint8Array {
    return primitives.secp256k1Sign(secret, labelled(label, message));
}

export function verifyIdentity(
    primitives: Primitives,
    chatKey: Uint8Array,
    label: string,
    message: Uint8Array,
    signature: Uint8Array,
): boolean {
    return primitives.secp256k1Verify(
        chatKey,
        labelled(label, message),
        signature,
    );
}
