import type { Primitives } from "../primitives/types.ts";

import {
    concatBytes,
    equalBytes,
    orNull,
    readUint32,
    uint32,
} from "../bytes.ts";
import { pad, unpad } from "../padding.ts";
import {
    type MaySkip,
    nextSendingKey,
    type Ratchet,
    receivingKey,
} from "./ratchet.ts";
import { ringingSalt, type RingTag } from "./ringTag.ts";

const ENVELOPE_FORMAT = 1;
const SALT_BYTES = 16;
const NONCE_BYTES = 12;
const HEADER_END = 1 + 32 + 4 + 4 + 16;
/** The header, the smallest padded content and its tag. */
export const MIN_ENVELOPE_BYTES =
    HEADER_END + pad(new Uint8Array()).length + 16;

/** Fixed for a session's life, one for each direction. Neither key opens content. */
export interface Direction {
    headerKey: Uint8Array;
    tagKey: Uint8Array;
}

export interface Session {
    /** Binds every envelope to both identities and both devices. */
    associatedData: Uint8Array;
    id: string;
    inbound: Direction;
    outbound: Direction;
    ratchet: Ratchet;
}

export interface Envelope {
    ciphertext: Uint8Array;
    /** A one-time value: a salt and its tag, or a handshake's ephemeral key. */
    fromKey: Uint8Array;
}

/** Only "loud" mail is worth a notification. */
export type Loudness = "loud" | "quiet";

/** Tells whether an envelope belongs to the session with this tag key, without opening it. */
export function recognise(
    primitives: Primitives,
    tagKey: Uint8Array,
    fromKey: Uint8Array,
): Loudness | null {
    const tags = primitives.hmacSha256(tagKey, fromKey.subarray(0, SALT_BYTES));
    const tag = fromKey.subarray(SALT_BYTES);
    if (equalBytes(tag, tags.subarray(0, 16))) return "loud";
    return equalBytes(tag, tags.subarray(16)) ? "quiet" : null;
}

export function sealEnvelope(
    primitives: Primitives,
    session: Session,
    plaintext: Uint8Array,
    purpose: "receipt" | Loudness,
    ringTag?: RingTag,
): { envelope: Envelope; session: Session } {
    const { header, messageKey, ratchet } = nextSendingKey(
        primitives,
        session.ratchet,
        purpose === "receipt",
    );
    const salt = ringTag
        ? ringingSalt(primitives, ringTag)
        : primitives.randomBytes(SALT_BYTES);
    const tags = primitives.hmacSha256(session.outbound.tagKey, salt);
    const fromKey = concatBytes(
        salt,
        purpose === "loud" ? tags.subarray(0, 16) : tags.subarray(16),
    );
    // A random nonce keeps a message key safe even if a rewound device uses it twice.
    const nonce = salt.subarray(0, NONCE_BYTES);
    const headerBytes = concatBytes(
        header.ratchetKey,
        uint32(header.previousLength),
        uint32(header.index),
    );
    const ciphertext = concatBytes(
        Uint8Array.of(ENVELOPE_FORMAT),
        primitives.encrypt(
            session.outbound.headerKey,
            nonce,
            headerBytes,
            fromKey,
        ),
        primitives.encrypt(
            messageKey,
            nonce,
            pad(plaintext),
            concatBytes(session.associatedData, fromKey, headerBytes),
        ),
    );
    return {
        envelope: { ciphertext, fromKey },
        session: { ...session, ratchet },
    };
}

/** Null when the envelope does not open. The given session is never changed. */
export function openEnvelope(
    primitives: Primitives,
    session: Session,
    { ciphertext, fromKey }: Envelope,
    maySkip: MaySkip = () => true,
): null | { plaintext: Uint8Array; session: Session } {
    if (ciphertext[0] !== ENVELOPE_FORMAT || ciphertext.length <= HEADER_END)
        return null;
    const nonce = fromKey.subarray(0, NONCE_BYTES);
    const headerBytes = primitives.decrypt(
        session.inbound.headerKey,
        nonce,
        ciphertext.subarray(1, HEADER_END),
        fromKey,
    );
    if (!headerBytes) return null;
    const header = {
        index: readUint32(headerBytes, 36),
        previousLength: readUint32(headerBytes, 32),
        ratchetKey: headerBytes.slice(0, 32),
    };
    const next = orNull(() =>
        receivingKey(primitives, session.ratchet, header, maySkip),
    );
    if (!next) return null;
    const context = concatBytes(session.associatedData, fromKey, headerBytes);
    const padded = primitives.decrypt(
        next.messageKey,
        nonce,
        ciphertext.subarray(HEADER_END),
        context,
    );
    const plaintext = padded && unpad(padded);
    return (
        plaintext && {
            plaintext,
            session: { ...session, ratchet: next.ratchet },
        }
    );
}
