import type { Primitives } from "../primitives/types.ts";

import { openBox, sealBox } from "../box.ts";
import { toHex } from "../bytes.ts";
import { derive, digest, labelled, type LabelPart } from "../label.ts";
import { pad, unpad } from "../padding.ts";
import { type KeyPair, signingPair } from "../signatures.ts";

export interface MemberKeys {
    /** Every other secret of this member in this community comes from it. */
    root: Uint8Array;
    signing: KeyPair;
}

export interface InviteKeys {
    previewKey: Uint8Array;
    signing: KeyPair;
}

/** The salt is the community's id for a member, and a random value for its owner, whose key makes the id. */
export function memberKeys(
    primitives: Primitives,
    accountSecret: Uint8Array,
    salt: string,
): MemberKeys {
    const root = derive(primitives, accountSecret, "community root", salt);
    return {
        root,
        signing: signingPair(
            primitives,
            derive(primitives, root, "community signing key"),
        ),
    };
}

export function communityIdOf(
    primitives: Primitives,
    ownerKey: Uint8Array,
): string {
    return toHex(digest(primitives, "community id", ownerKey).subarray(0, 16));
}

export function inviteSecret(
    primitives: Primitives,
    owner: MemberKeys,
    salt: string,
): Uint8Array {
    return derive(primitives, owner.root, "invite secret", salt);
}

/** Seals the names and chat keys of those whom the owner removes. */
export function banListKey(
    primitives: Primitives,
    owner: MemberKeys,
): Uint8Array {
    return derive(primitives, owner.root, "ban list key");
}

export function inviteKeys(
    primitives: Primitives,
    secret: Uint8Array,
): InviteKeys {
    return {
        previewKey: derive(primitives, secret, "invite preview key"),
        signing: signingPair(
            primitives,
            derive(primitives, secret, "invite signing key"),
        ),
    };
}

export function epochKeyOf(
    primitives: Primitives,
    owner: MemberKeys,
    salt: string,
): Uint8Array {
    return derive(primitives, owner.root, "epoch key", salt);
}

/** The owner signs this, so nobody can be handed a key that the others do not have. */
export function epochKeyCheck(
    primitives: Primitives,
    epochKey: Uint8Array,
): Uint8Array {
    return derive(primitives, epochKey, "epoch key check");
}

export type SealedKind =
    "act" | "card" | "image" | "note" | "post" | "preview" | "record";

/** Pads and encrypts. The box opens only with the same kind and context. */
export function sealAs(
    primitives: Primitives,
    key: Uint8Array,
    kind: SealedKind,
    context: LabelPart[],
    plaintext: Uint8Array,
): Uint8Array {
    return sealBox(
        primitives,
        key,
        pad(plaintext),
        labelled(`community ${kind} box`, ...context),
    );
}

export function openAs(
    primitives: Primitives,
    key: Uint8Array,
    kind: SealedKind,
    context: LabelPart[],
    box: Uint8Array,
): null | Uint8Array {
    const padded = openBox(
        primitives,
        key,
        box,
        labelled(`community ${kind} box`, ...context),
    );
    return padded && unpad(padded);
}
