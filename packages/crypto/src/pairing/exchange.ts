import type { Primitives } from "../primitives/types.ts";

import { openBox, sealBox } from "../box.ts";
import {
    concatBytes,
    equalBytes,
    orNull,
    readUint32,
    uint32,
} from "../bytes.ts";
import {
    decapsulate,
    encapsulate,
    KEM_CIPHERTEXT_BYTES,
    KEM_PUBLIC_KEY_BYTES,
    KEM_SEED_BYTES,
    kemPublicKey,
} from "../kem.ts";
import { digest, hkdf, labelled } from "../label.ts";
import { pad, unpad } from "../padding.ts";
import { exchangePair } from "../signatures.ts";
import { CODE_PART_BYTES, type PairingCode } from "./code.ts";

const KEY_BYTES = 32;
/** The old device's X25519 key and a nonce. */
const OPENING_BYTES = 2 * KEY_BYTES;

/** What both devices hold once the keys are agreed. */
export interface PairingSession {
    /** Both devices store it until the history has been copied. It opens no turn, and so not the phrase. */
    copySecret: Uint8Array;
    /** Six digits, equal on both screens only if nobody stands between them. */
    digits: string;
    open: (turn: number, box: Uint8Array) => null | Uint8Array;
    seal: (turn: number, plaintext: Uint8Array) => Uint8Array;
}

export interface PairingOffer {
    /** Null if the hello was not made with this code. Call it once: the reveal gives away the digits. */
    answer: (
        hello: Uint8Array,
    ) => null | { reveal: Uint8Array; session: PairingSession };
    code: PairingCode;
}

export interface PairingRequest {
    /** Null unless the reveal comes from the device that showed the code. */
    finish: (reveal: Uint8Array) => null | PairingSession;
    hello: Uint8Array;
}

function commitTo(primitives: Primitives, opening: Uint8Array): Uint8Array {
    return digest(primitives, "pairing commitment", opening).slice(
        0,
        CODE_PART_BYTES,
    );
}

/** Each turn is sealed under its number, so none can be replayed, reordered or reflected. */
function turnsUnder(
    primitives: Primitives,
    key: Uint8Array,
): Pick<PairingSession, "open" | "seal"> {
    const context = (turn: number): Uint8Array =>
        labelled("pairing turn", uint32(turn));
    return {
        open(turn, box) {
            const padded = openBox(primitives, key, box, context(turn));
            return padded && unpad(padded);
        },
        seal: (turn, plaintext) =>
            sealBox(primitives, key, pad(plaintext), context(turn)),
    };
}

/** Hides the public keys from the server, which therefore cannot swap them. */
function turnsUnderCode(
    primitives: Primitives,
    { commitment, secret }: PairingCode,
): Pick<PairingSession, "open" | "seal"> {
    return turnsUnder(
        primitives,
        digest(primitives, "pairing code key", secret, commitment),
    );
}

function agree(
    primitives: Primitives,
    code: PairingCode,
    said: { kem: Uint8Array; newKeys: Uint8Array; opening: Uint8Array },
    secrets: Uint8Array[],
): { confirmation: Uint8Array; session: PairingSession } {
    // The KEM ciphertext stays out of the digits: it is chosen last, so it could be chosen to fit.
    const transcript = digest(
        primitives,
        "pairing transcript",
        code.secret,
        said.opening,
        said.newKeys,
    );
    const next = hkdf(
        primitives,
        code.secret,
        concatBytes(...secrets),
        labelled("pairing keys", transcript, said.kem),
    );
    const number = readUint32(
        digest(primitives, "pairing digits", transcript),
        0,
    );
    return {
        confirmation: next(),
        session: {
            digits: String(number % 1_000_000).padStart(6, "0"),
            ...turnsUnder(primitives, next()),
            copySecret: next(),
        },
    };
}

/** The old device: commits to its key in the code, and reveals it after the new device's hello. */
export function offerPairing(primitives: Primitives): PairingOffer {
    const own = exchangePair(primitives);
    const opening = concatBytes(
        own.publicKey,
        primitives.randomBytes(KEY_BYTES),
    );
    const code = {
        secret: primitives.randomBytes(CODE_PART_BYTES),
        commitment: commitTo(primitives, opening),
    };
    const outer = turnsUnderCode(primitives, code);
    return {
        code,
        answer(hello) {
            const newKeys = outer.open(1, hello);
            if (newKeys?.length !== KEY_BYTES + KEM_PUBLIC_KEY_BYTES)
                return null;
            return orNull(() => {
                const kem = encapsulate(primitives, newKeys.slice(KEY_BYTES));
                const { confirmation, session } = agree(
                    primitives,
                    code,
                    { kem: kem.ciphertext, newKeys, opening },
                    [
                        primitives.x25519(
                            own.secret,
                            newKeys.slice(0, KEY_BYTES),
                        ),
                        kem.secret,
                    ],
                );
                const reveal = outer.seal(
                    2,
                    concatBytes(opening, kem.ciphertext, confirmation),
                );
                return { reveal, session };
            });
        },
    };
}

/** The new device. */
export function requestPairing(
    primitives: Primitives,
    code: PairingCode,
): PairingRequest {
    const own = exchangePair(primitives);
    const kemSeed = primitives.randomBytes(KEM_SEED_BYTES);
    const newKeys = concatBytes(
        own.publicKey,
        kemPublicKey(primitives, kemSeed),
    );
    const outer = turnsUnderCode(primitives, code);
    return {
        hello: outer.seal(1, newKeys),
        finish(reveal) {
            const revealed = outer.open(2, reveal);
            const kemEnd = OPENING_BYTES + KEM_CIPHERTEXT_BYTES;
            if (revealed?.length !== kemEnd + KEY_BYTES) return null;
            const opening = revealed.slice(0, OPENING_BYTES);
            if (!equalBytes(commitTo(primitives, opening), code.commitment))
                return null;
            const kem = revealed.slice(OPENING_BYTES, kemEnd);
            const agreed = orNull(() =>
                agree(primitives, code, { kem, newKeys, opening }, [
                    primitives.x25519(own.secret, opening.slice(0, KEY_BYTES)),
                    decapsulate(primitives, kemSeed, kem),
                ]),
            );
            return agreed &&
                equalBytes(agreed.confirmation, revealed.subarray(kemEnd))
                ? agreed.session
                : null;
        },
    };
}
