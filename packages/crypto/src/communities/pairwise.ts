import type { Primitives } from "../primitives/types.ts";
import type { MemberKeys } from "./keys.ts";

import { openBox, sealBox } from "../box.ts";
import { concatBytes, equalBytes, orNull, utf8 } from "../bytes.ts";
import {
    decapsulate,
    encapsulate,
    KEM_CIPHERTEXT_BYTES,
    kemPublicKey,
} from "../kem.ts";
import { derive, hkdf, labelled } from "../label.ts";
import { exchangePair } from "../signatures.ts";
import { epochKeyCheck } from "./keys.ts";
import { statements } from "./statements.ts";

export const CIPHERTEXT_BYTES = 32 + KEM_CIPHERTEXT_BYTES;
const WRAP_CONTEXT = labelled("community wrap");

export interface OwnerPublicKeys {
    exchangeKey: Uint8Array;
    kemKey: Uint8Array;
}

export const exchangeSecretOf = (
    primitives: Primitives,
    { root }: Pick<MemberKeys, "root">,
): Uint8Array => derive(primitives, root, "community exchange key");

export const kemSeedOf = (
    primitives: Primitives,
    { root }: Pick<MemberKeys, "root">,
): Uint8Array =>
    concatBytes(
        derive(primitives, root, "community kem seed", "d"),
        derive(primitives, root, "community kem seed", "z"),
    );

const storageKeyOf = (
    primitives: Primitives,
    { root }: MemberKeys,
): Uint8Array => derive(primitives, root, "community keepsake key");

function derivePairwiseKey(
    primitives: Primitives,
    community: string,
    member: Uint8Array,
    ciphertext: Uint8Array,
    secrets: Uint8Array[],
): Uint8Array {
    return hkdf(
        primitives,
        utf8(community),
        concatBytes(...secrets),
        labelled("community pairwise key", member, ciphertext),
    )();
}

export function ownerPublicKeys(
    primitives: Primitives,
    owner: Pick<MemberKeys, "root">,
): OwnerPublicKeys {
    return {
        exchangeKey: primitives.x25519PublicKey(
            exchangeSecretOf(primitives, owner),
        ),
        kemKey: kemPublicKey(primitives, kemSeedOf(primitives, owner)),
    };
}

/**
 * The member's side of the key agreement: X25519 with ML-KEM-768. The randomness comes from the seed and the owner's keys,
 * so a member who has only the phrase arrives at the same pairwise key again.
 */
export function greetOwner(
    primitives: Primitives,
    community: string,
    member: MemberKeys,
    owner: OwnerPublicKeys,
): { greeting: Uint8Array; pairwiseKey: Uint8Array } {
    const exchange = exchangePair(
        primitives,
        exchangeSecretOf(primitives, member),
    );
    const coins = derive(
        primitives,
        member.root,
        "community kem coins",
        owner.kemKey,
    );
    const kem = encapsulate(
        { ...primitives, randomBytes: () => coins },
        owner.kemKey,
    );
    const ciphertext = concatBytes(exchange.publicKey, kem.ciphertext);
    return {
        greeting: concatBytes(
            ciphertext,
            statements.greeting.sign(
                primitives,
                member.signing.secret,
                community,
                ciphertext,
            ),
        ),
        pairwiseKey: derivePairwiseKey(
            primitives,
            community,
            member.signing.publicKey,
            ciphertext,
            [primitives.x25519(exchange.secret, owner.exchangeKey), kem.secret],
        ),
    };
}

export function isSignedGreeting(
    primitives: Primitives,
    community: string,
    member: Uint8Array,
    greeting: Uint8Array,
): boolean {
    return statements.greeting.verify(
        primitives,
        member,
        community,
        greeting.subarray(0, CIPHERTEXT_BYTES),
        greeting.subarray(CIPHERTEXT_BYTES),
    );
}

/** Encrypts a pairwise key for the owner alone. It takes the place of a greeting that a restored server lost. */
export function sealPairwiseKey(
    primitives: Primitives,
    owner: MemberKeys,
    member: Uint8Array,
    pairwiseKey: Uint8Array,
): Uint8Array {
    return sealBox(
        primitives,
        storageKeyOf(primitives, owner),
        pairwiseKey,
        member,
    );
}

/** Returns the pairwise key on the owner's side, or null for a greeting that is not this member's. */
export function answerGreeting(
    primitives: Primitives,
    community: string,
    owner: MemberKeys,
    member: Uint8Array,
    greeting: Uint8Array,
): null | Uint8Array {
    if (greeting.length < CIPHERTEXT_BYTES)
        return openBox(
            primitives,
            storageKeyOf(primitives, owner),
            greeting,
            member,
        );
    if (!isSignedGreeting(primitives, community, member, greeting)) return null;
    const ciphertext = greeting.subarray(0, CIPHERTEXT_BYTES);
    return orNull(() =>
        derivePairwiseKey(primitives, community, member, ciphertext, [
            primitives.x25519(
                exchangeSecretOf(primitives, owner),
                ciphertext.subarray(0, 32),
            ),
            decapsulate(
                primitives,
                kemSeedOf(primitives, owner),
                ciphertext.subarray(32),
            ),
        ]),
    );
}

/** The nonce comes from the key's check value, so under one pairwise key it repeats only with the same plaintext. */
export function wrapEpochKey(
    primitives: Primitives,
    pairwiseKey: Uint8Array,
    epochKey: Uint8Array,
    keyCheck: Uint8Array,
): Uint8Array {
    return primitives.encrypt(
        pairwiseKey,
        keyCheck.subarray(0, 12),
        epochKey,
        WRAP_CONTEXT,
    );
}

export function unwrapEpochKey(
    primitives: Primitives,
    pairwiseKey: Uint8Array,
    wrap: Uint8Array,
    keyCheck: Uint8Array,
): null | Uint8Array {
    const epochKey = primitives.decrypt(
        pairwiseKey,
        keyCheck.subarray(0, 12),
        wrap,
        WRAP_CONTEXT,
    );
    return epochKey && equalBytes(epochKeyCheck(primitives, epochKey), keyCheck)
        ? epochKey
        : null;
}
