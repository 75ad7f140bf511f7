import type { Primitives } from "../primitives/types.ts";
import type { Direction, Envelope, Session } from "./envelope.ts";

import { concatBytes, equalBytes, fromHex, orNull, toHex } from "../bytes.ts";
import { decapsulate, encapsulate, KEM_CIPHERTEXT_BYTES } from "../kem.ts";
import { digest, hkdf, labelled } from "../label.ts";
import { pad, unpad } from "../padding.ts";
import { exchangePair } from "../signatures.ts";
import {
    type PrekeyBundle,
    type PrekeySecret,
    type PrekeyUse,
    verifyBundle,
} from "./prekey.ts";
import { initiatorRatchet, responderRatchet } from "./ratchet.ts";

const HANDSHAKE_FORMAT = 1;
const NO_PREKEY = "00".repeat(8);
const KEM_START = 1 + 8 + 8;
const PREFIX_END = KEM_START + KEM_CIPHERTEXT_BYTES;
/** Room for five devices, so that the size does not tell how many the sender has. */
const INTRODUCTION_BYTES = 4096;
const ZERO_SALT = new Uint8Array(32);
/** Both keys below encrypt exactly one plaintext. */
const ZERO_NONCE = new Uint8Array(12);

export interface Party {
    chatKey: Uint8Array;
    deviceId: string;
    exchangeKey: Uint8Array;
}

export interface OwnParty extends Party {
    exchangeSecret: Uint8Array;
}

/** A handshake whose introduction is readable but not yet proven. */
export interface Offer {
    /** Returns the session only if the sender holds this party's exchange secret. */
    accept(sender: Party): null | Session;
    introduction: Uint8Array;
    oneTimePrekeyId: null | string;
}

export class ForgedPrekeyError extends Error {
    override readonly name = "ForgedPrekeyError";
}

/** Hides the sender: it needs none of their long-term keys, so the recipient can work it out first. */
function introductionKey(
    primitives: Primitives,
    anonymousSecrets: Uint8Array,
): Uint8Array {
    return hkdf(
        primitives,
        ZERO_SALT,
        anonymousSecrets,
        labelled("handshake introduction"),
    )();
}

interface SessionKeys {
    associatedData: Uint8Array;
    confirmation: Uint8Array;
    id: string;
    sharedKey: Uint8Array;
    toInitiator: Direction;
    toResponder: Direction;
}

/** PQXDH's SK = KDF(F ‖ DH1 ‖ DH2 ‖ DH3 ‖ DH4 ‖ SS), and the session's other keys from the same stream. */
function sessionKeys(
    primitives: Primitives,
    secrets: Uint8Array,
    [initiator, responder]: [Party, Party],
    transcript: Uint8Array,
): SessionKeys {
    const parties = [initiator, responder].flatMap(
        ({ chatKey, deviceId, exchangeKey }) => [
            chatKey,
            deviceId,
            exchangeKey,
        ],
    );
    const associatedData = digest(primitives, "session", ...parties);
    const input = concatBytes(new Uint8Array(32).fill(0xff), secrets);
    const next = hkdf(
        primitives,
        ZERO_SALT,
        input,
        labelled("PQXDH X25519 SHA-256 ML-KEM-768"),
    );
    return {
        associatedData,
        sharedKey: next(),
        id: toHex(next().subarray(0, 16)),
        toResponder: { headerKey: next(), tagKey: next() },
        toInitiator: { headerKey: next(), tagKey: next() },
        confirmation: primitives.encrypt(
            next(),
            ZERO_NONCE,
            new Uint8Array(),
            concatBytes(associatedData, transcript),
        ),
    };
}

export function startSession(
    primitives: Primitives,
    own: OwnParty,
    peer: Party & { signingKey: Uint8Array },
    bundle: PrekeyBundle,
    introduction: Uint8Array,
): { envelope: Envelope; session: Session } {
    if (!verifyBundle(primitives, peer.signingKey, bundle))
        throw new ForgedPrekeyError("The prekeys are not this device's.");
    const { oneTime, signed } = bundle;
    const ephemeral = exchangePair(primitives);
    const kem = encapsulate(primitives, (oneTime ?? signed).kemKey);
    const anonymousSecrets = concatBytes(
        primitives.x25519(ephemeral.secret, peer.exchangeKey),
        primitives.x25519(ephemeral.secret, signed.exchangeKey),
        oneTime
            ? primitives.x25519(ephemeral.secret, oneTime.exchangeKey)
            : new Uint8Array(),
        kem.secret,
    );
    const ratchetPair = exchangePair(primitives);
    const prefix = concatBytes(
        Uint8Array.of(HANDSHAKE_FORMAT),
        fromHex(signed.id),
        fromHex(oneTime?.id ?? NO_PREKEY),
        kem.ciphertext,
    );
    const context = concatBytes(ephemeral.publicKey, prefix);
    const inner = pad(
        concatBytes(ratchetPair.publicKey, introduction),
        INTRODUCTION_BYTES,
    );
    const sealed = primitives.encrypt(
        introductionKey(primitives, anonymousSecrets),
        ZERO_NONCE,
        inner,
        context,
    );
    const secrets = concatBytes(
        primitives.x25519(own.exchangeSecret, signed.exchangeKey),
        anonymousSecrets,
    );
    const keys = sessionKeys(
        primitives,
        secrets,
        [own, peer],
        concatBytes(context, sealed),
    );
    return {
        envelope: {
            ciphertext: concatBytes(prefix, sealed, keys.confirmation),
            fromKey: ephemeral.publicKey,
        },
        session: {
            associatedData: keys.associatedData,
            id: keys.id,
            inbound: keys.toInitiator,
            outbound: keys.toResponder,
            ratchet: initiatorRatchet(
                primitives,
                keys.sharedKey,
                ratchetPair,
                signed.exchangeKey,
            ),
        },
    };
}

/** Null when the handshake is malformed, is for another device, or names a prekey that is gone. */
export function readHandshake(
    primitives: Primitives,
    own: OwnParty,
    { ciphertext, fromKey }: Envelope,
    findPrekey: (id: string, use: PrekeyUse) => PrekeySecret | undefined,
): null | Offer {
    if (
        ciphertext[0] !== HANDSHAKE_FORMAT ||
        ciphertext.length <= PREFIX_END + 32
    )
        return null;
    const oneTimeId = toHex(ciphertext.subarray(9, KEM_START));
    const signed = findPrekey(toHex(ciphertext.subarray(1, 9)), "signed");
    const oneTime =
        oneTimeId === NO_PREKEY ? null : findPrekey(oneTimeId, "one-time");
    if (signed === undefined || oneTime === undefined) return null;
    const anonymousSecrets = orNull(() =>
        concatBytes(
            primitives.x25519(own.exchangeSecret, fromKey),
            primitives.x25519(signed.exchangeSecret, fromKey),
            oneTime
                ? primitives.x25519(oneTime.exchangeSecret, fromKey)
                : new Uint8Array(),
            decapsulate(
                primitives,
                (oneTime ?? signed).kemSeed,
                ciphertext.subarray(KEM_START, PREFIX_END),
            ),
        ),
    );
    if (!anonymousSecrets) return null;
    const context = concatBytes(fromKey, ciphertext.subarray(0, PREFIX_END));
    const sealed = ciphertext.subarray(PREFIX_END, -16);
    const padded = primitives.decrypt(
        introductionKey(primitives, anonymousSecrets),
        ZERO_NONCE,
        sealed,
        context,
    );
    const inner = padded && unpad(padded);
    if (!inner) return null;

    const accept = (sender: Party): null | Session => {
        const secrets = concatBytes(
            primitives.x25519(signed.exchangeSecret, sender.exchangeKey),
            anonymousSecrets,
        );
        const keys = sessionKeys(
            primitives,
            secrets,
            [sender, own],
            concatBytes(context, sealed),
        );
        if (!equalBytes(keys.confirmation, ciphertext.subarray(-16)))
            return null;
        return {
            associatedData: keys.associatedData,
            id: keys.id,
            inbound: keys.toResponder,
            outbound: keys.toInitiator,
            ratchet: responderRatchet(
                primitives,
                keys.sharedKey,
                signed.exchangeSecret,
                inner.slice(0, 32),
            ),
        };
    };
    return {
        accept: (sender) => orNull(() => accept(sender)),
        introduction: inner.subarray(32),
        oneTimePrekeyId: oneTime?.id ?? null,
    };
}
