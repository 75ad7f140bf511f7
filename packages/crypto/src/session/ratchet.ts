import type { Primitives } from "../primitives/types.ts";

import { equalBytes } from "../bytes.ts";
import { hkdf, labelled } from "../label.ts";
import { exchangePair, type KeyPair } from "../signatures.ts";

/** Caps on the work and the storage that a peer can cause. */
export const MAX_SKIP = 2000;
const KEPT_CHAINS = 5;
/** A side that only sends receipts still heals a compromised session this often. */
const RECEIPTS_PER_DH_STEP = 32;

const MESSAGE_KEY = Uint8Array.of(1);
const CHAIN_KEY = Uint8Array.of(2);
const ROOT_INFO = labelled("ratchet root");

interface Chain {
    index: number;
    key: Uint8Array;
}

interface SkippedKey {
    index: number;
    key: Uint8Array;
    ratchetKey: Uint8Array;
    turn: number;
}

/** Signal's Double Ratchet, with new ratchet keys deferred until they are needed. Never changed in place. */
export interface Ratchet {
    previousLength: number;
    receiving: Chain | null;
    remoteKey: Uint8Array;
    rootKey: Uint8Array;
    sending: null | (Chain & { pair: KeyPair });
    skipped: SkippedKey[];
    /** The peer's ratchet key is newer than ours, so our next message makes a new one. */
    stepDue: boolean;
    turn: number;
}

/** Asked before the keys of a gap are derived, so that the caller can ration that work. */
export type MaySkip = (count: number) => boolean;

export interface RatchetHeader {
    index: number;
    previousLength: number;
    ratchetKey: Uint8Array;
}

/** KDF_RK, from section 3.1 of the Double Ratchet specification. */
function kdfRootKey(
    primitives: Primitives,
    rootKey: Uint8Array,
    secret: Uint8Array,
    remoteKey: Uint8Array,
): { chain: Chain; rootKey: Uint8Array } {
    const next = hkdf(
        primitives,
        rootKey,
        primitives.x25519(secret, remoteKey),
        ROOT_INFO,
    );
    return { rootKey: next(), chain: { index: 0, key: next() } };
}

/** KDF_CK, from the same section. */
function kdfChainKey(
    primitives: Primitives,
    chain: Chain,
): { chain: Chain; messageKey: Uint8Array } {
    return {
        chain: {
            index: chain.index + 1,
            key: primitives.hmacSha256(chain.key, CHAIN_KEY),
        },
        messageKey: primitives.hmacSha256(chain.key, MESSAGE_KEY),
    };
}

const FRESH = { previousLength: 0, skipped: [], turn: 0 };

export function initiatorRatchet(
    primitives: Primitives,
    sharedKey: Uint8Array,
    pair: KeyPair,
    signedPrekey: Uint8Array,
): Ratchet {
    const { chain, rootKey } = kdfRootKey(
        primitives,
        sharedKey,
        pair.secret,
        signedPrekey,
    );
    return {
        ...FRESH,
        receiving: null,
        remoteKey: signedPrekey,
        rootKey,
        sending: { ...chain, pair },
        stepDue: false,
    };
}

export function responderRatchet(
    primitives: Primitives,
    sharedKey: Uint8Array,
    signedPrekeySecret: Uint8Array,
    remoteKey: Uint8Array,
): Ratchet {
    const { chain, rootKey } = kdfRootKey(
        primitives,
        sharedKey,
        signedPrekeySecret,
        remoteKey,
    );
    return {
        ...FRESH,
        receiving: chain,
        remoteKey,
        rootKey,
        sending: null,
        stepDue: true,
    };
}

/**
 * The key for the next outgoing envelope. A receipt stays on the current chain, which the peer can
 * still read, so that a run of messages in one direction needs no curve work.
 */
export function nextSendingKey(
    primitives: Primitives,
    before: Ratchet,
    isReceipt: boolean,
): { header: RatchetHeader; messageKey: Uint8Array; ratchet: Ratchet } {
    let { previousLength, rootKey, sending, stepDue } = before;
    if (
        sending === null ||
        (stepDue && (!isReceipt || sending.index >= RECEIPTS_PER_DH_STEP))
    ) {
        const pair = exchangePair(primitives);
        const step = kdfRootKey(
            primitives,
            rootKey,
            pair.secret,
            before.remoteKey,
        );
        previousLength = sending?.index ?? 0;
        rootKey = step.rootKey;
        sending = { ...step.chain, pair };
        stepDue = false;
    }
    const { chain, messageKey } = kdfChainKey(primitives, sending);
    return {
        header: {
            index: sending.index,
            previousLength,
            ratchetKey: sending.pair.publicKey,
        },
        messageKey,
        ratchet: {
            ...before,
            previousLength,
            rootKey,
            sending: { ...chain, pair: sending.pair },
            stepDue,
        },
    };
}

/** SkipMessageKeys, section 3.5. Null if the peer asks for more than it may. */
function skipMessageKeys(
    primitives: Primitives,
    ratchet: Ratchet,
    index: number,
    maySkip: MaySkip,
): null | Ratchet {
    let chain = ratchet.receiving;
    if (chain === null || index <= chain.index) return ratchet;
    const count = index - chain.index;
    if (count > MAX_SKIP || !maySkip(count)) return null;
    const skipped = [...ratchet.skipped];
    while (chain.index < index) {
        const next = kdfChainKey(primitives, chain);
        skipped.push({
            index: chain.index,
            key: next.messageKey,
            ratchetKey: ratchet.remoteKey,
            turn: ratchet.turn,
        });
        chain = next.chain;
    }
    return { ...ratchet, receiving: chain, skipped: skipped.slice(-MAX_SKIP) };
}

/** The receiving half of DHRatchet, section 3.5. `nextSendingKey` does the sending half. */
function dhRatchet(
    primitives: Primitives,
    before: Ratchet,
    header: RatchetHeader,
    maySkip: MaySkip,
): null | Ratchet {
    const ratchet = skipMessageKeys(
        primitives,
        before,
        header.previousLength,
        maySkip,
    );
    if (!ratchet?.sending) return null;
    const { chain, rootKey } = kdfRootKey(
        primitives,
        ratchet.rootKey,
        ratchet.sending.pair.secret,
        header.ratchetKey,
    );
    const turn = ratchet.turn + 1;
    const skipped = ratchet.skipped.filter(
        (key) => turn - key.turn < KEPT_CHAINS,
    );
    return {
        ...ratchet,
        receiving: chain,
        remoteKey: header.ratchetKey,
        rootKey,
        skipped,
        stepDue: true,
        turn,
    };
}

/** The key for an incoming envelope. Keep the returned ratchet only if that key opens it. */
export function receivingKey(
    primitives: Primitives,
    before: Ratchet,
    header: RatchetHeader,
    maySkip: MaySkip,
): null | { messageKey: Uint8Array; ratchet: Ratchet } {
    const late = before.skipped.find(
        ({ index, ratchetKey }) =>
            index === header.index && equalBytes(ratchetKey, header.ratchetKey),
    );
    if (late) {
        return {
            messageKey: late.key,
            ratchet: {
                ...before,
                skipped: before.skipped.filter((key) => key !== late),
            },
        };
    }
    const stepped = equalBytes(header.ratchetKey, before.remoteKey)
        ? before
        : dhRatchet(primitives, before, header, maySkip);
    const ratchet =
        stepped && skipMessageKeys(primitives, stepped, header.index, maySkip);
    if (ratchet?.receiving?.index !== header.index) return null;
    const { chain, messageKey } = kdfChainKey(primitives, ratchet.receiving);
    return { messageKey, ratchet: { ...ratchet, receiving: chain } };
}
