import type { Primitives } from "../primitives/types.ts";

import { openBox, sealBox } from "../box.ts";
import { concatBytes, orNull, utf8 } from "../bytes.ts";
import { decapsulate, encapsulate } from "../kem.ts";
import { derive, hkdf, labelled } from "../label.ts";
import { exchangePair } from "../signatures.ts";
import { epochKeyCheck, type MemberKeys, openAs, sealAs } from "./keys.ts";
import {
    CIPHERTEXT_BYTES,
    exchangeSecretOf,
    kemSeedOf,
    ownerPublicKeys,
    type OwnerPublicKeys,
    unwrapEpochKey,
    wrapEpochKey,
} from "./pairwise.ts";
import { statements } from "./statements.ts";

const NOTE_SECRET_CONTEXT = labelled("community note secret");

/** X25519 and ML-KEM-768 keys that derive from one secret, as the owner's do. */
export type HybridPublicKeys = OwnerPublicKeys;

/** Whose join request something belongs to. */
interface Joiner {
    community: string;
    member: Uint8Array;
}

interface SignedJoinRequest extends HybridPublicKeys {
    invite: Uint8Array;
    inviteSignature: Uint8Array;
    note: Uint8Array;
    signature: Uint8Array;
}

function sharedKeyOf(
    primitives: Primitives,
    { community, member }: Joiner,
    ciphertext: Uint8Array,
    secrets: Uint8Array[],
): Uint8Array {
    return hkdf(
        primitives,
        utf8(community),
        concatBytes(...secrets),
        labelled("community approval key", member, ciphertext),
    )();
}

/** Agrees a one-time key with the recipient, and puts the ciphertext for it in front of what `encrypt` returns. */
function encryptTo(
    primitives: Primitives,
    joiner: Joiner,
    recipient: HybridPublicKeys,
    encrypt: (key: Uint8Array) => Uint8Array,
): Uint8Array {
    const exchange = exchangePair(primitives, primitives.randomBytes(32));
    const kem = encapsulate(primitives, recipient.kemKey);
    const ciphertext = concatBytes(exchange.publicKey, kem.ciphertext);
    const key = sharedKeyOf(primitives, joiner, ciphertext, [
        primitives.x25519(exchange.secret, recipient.exchangeKey),
        kem.secret,
    ]);
    return concatBytes(ciphertext, encrypt(key));
}

function decryptAs(
    primitives: Primitives,
    joiner: Joiner,
    root: Uint8Array,
    bytes: Uint8Array,
    decrypt: (key: Uint8Array, rest: Uint8Array) => null | Uint8Array,
): null | Uint8Array {
    const ciphertext = bytes.subarray(0, CIPHERTEXT_BYTES);
    return orNull(() => {
        const key = sharedKeyOf(primitives, joiner, ciphertext, [
            primitives.x25519(
                exchangeSecretOf(primitives, { root }),
                ciphertext.subarray(0, 32),
            ),
            decapsulate(
                primitives,
                kemSeedOf(primitives, { root }),
                ciphertext.subarray(32),
            ),
        ]);
        return decrypt(key, bytes.subarray(CIPHERTEXT_BYTES));
    });
}

export function hybridPublicKeys(
    primitives: Primitives,
    root: Uint8Array,
): HybridPublicKeys {
    return ownerPublicKeys(primitives, { root });
}

/** It opens joiners' notes. The owner derives it, and gives it to each moderator. */
export function noteSecretOf(
    primitives: Primitives,
    owner: MemberKeys,
): Uint8Array {
    return derive(primitives, owner.root, "community note secret");
}

export function wrapNoteSecret(
    primitives: Primitives,
    pairwiseKey: Uint8Array,
    secret: Uint8Array,
): Uint8Array {
    return sealBox(primitives, pairwiseKey, secret, NOTE_SECRET_CONTEXT);
}

export function unwrapNoteSecret(
    primitives: Primitives,
    pairwiseKey: Uint8Array,
    wrap: Uint8Array,
): null | Uint8Array {
    return openBox(primitives, pairwiseKey, wrap, NOTE_SECRET_CONTEXT);
}

export function sealNote(
    primitives: Primitives,
    joiner: Joiner,
    staff: HybridPublicKeys,
    plaintext: Uint8Array,
): Uint8Array {
    return encryptTo(primitives, joiner, staff, (key) =>
        sealAs(primitives, key, "note", [], plaintext),
    );
}

export function openNote(
    primitives: Primitives,
    joiner: Joiner,
    noteSecret: Uint8Array,
    note: Uint8Array,
): null | Uint8Array {
    return decryptAs(primitives, joiner, noteSecret, note, (key, box) =>
        openAs(primitives, key, "note", [], box),
    );
}

/** The epoch key for an approved joiner, who shares no key with a moderator. */
export function wrapForJoiner(
    primitives: Primitives,
    joiner: Joiner,
    keys: HybridPublicKeys,
    epochKey: Uint8Array,
): Uint8Array {
    const keyCheck = epochKeyCheck(primitives, epochKey);
    return encryptTo(primitives, joiner, keys, (key) =>
        wrapEpochKey(primitives, key, epochKey, keyCheck),
    );
}

/** Returns null unless the wrap holds the key that the owner signed. */
export function unwrapAsJoiner(
    primitives: Primitives,
    community: string,
    { root, signing }: MemberKeys,
    wrap: Uint8Array,
    keyCheck: Uint8Array,
): null | Uint8Array {
    const joiner = { community, member: signing.publicKey };
    return decryptAs(primitives, joiner, root, wrap, (key, rest) =>
        unwrapEpochKey(primitives, key, rest, keyCheck),
    );
}

/** Whether the joiner signed it, and holds the link of the invite that it names. */
export function isSignedJoinRequest(
    primitives: Primitives,
    { community, member }: Joiner,
    request: SignedJoinRequest,
): boolean {
    const { invite, inviteSignature, signature } = request;
    return (
        statements.joinRequest.verify(
            primitives,
            member,
            community,
            request,
            signature,
        ) &&
        statements.linkHolder.verify(
            primitives,
            invite,
            community,
            member,
            inviteSignature,
        )
    );
}
