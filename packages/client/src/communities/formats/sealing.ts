import type { z } from "zod";

import { type LabelPart, type Primitives, toHex } from "@ecmw/crypto";
import {
    type MemberKeys,
    openAs,
    sealAs,
    type SealedKind,
} from "@ecmw/crypto/communities";
import { encode, tryDecode } from "@ecmw/wire";

import type { Self } from "../../identity/index.ts";

/** The community that something is sealed and signed for. */
export interface CommunityScope {
    id: string;
    primitives: Primitives;
}

/** This account's keys in one community. */
export interface MemberCredentials extends CommunityScope {
    keys: MemberKeys;
    self: Pick<Self, "chat" | "chatKey">;
}

/** An epoch and the key that encrypts its posts and cards. */
export interface EpochKey {
    epoch: number;
    epochKey: Uint8Array;
}

/** The member key in hex, as records and views name it. */
export function memberKeyOf({ keys }: Pick<MemberCredentials, "keys">): string {
    return toHex(keys.signing.publicKey);
}

/** Encodes and encrypts a value. It opens only in this community, as this kind, and with the same context. */
export function sealValue(
    { id, primitives }: CommunityScope,
    key: Uint8Array,
    [kind, ...context]: [SealedKind, ...LabelPart[]],
    value: unknown,
): Uint8Array {
    return sealAs(primitives, key, kind, [id, ...context], encode(value));
}

/** Returns null if the key is missing or wrong, or the value does not fit the schema. */
export function openValue<Value>(
    { id, primitives }: CommunityScope,
    key: Uint8Array | undefined,
    [kind, ...context]: [SealedKind, ...LabelPart[]],
    schema: z.ZodType<Value>,
    box: Uint8Array,
): null | Value {
    const bytes = key && openAs(primitives, key, kind, [id, ...context], box);
    return bytes ? tryDecode(schema, bytes) : null;
}
