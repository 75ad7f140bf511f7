import { z } from "zod";

import { toHex, uint32 } from "@ecmw/crypto";
import {
    epochKeyCheck,
    epochKeyOf,
    statements,
} from "@ecmw/crypto/communities";
import { bytesOf, bytesUpTo, countSchema, encode, hexOf } from "@ecmw/wire";
import {
    BANS_PER_ROTATION,
    channelIdSchema,
    type ControlRecord,
    hashSchema,
    listOf,
    type SignedRecord,
} from "@ecmw/wire/communities";

import { targetSchema } from "../../conversations/index.ts";
import {
    type CommunityScope,
    type MemberCredentials,
    openValue,
    sealValue,
} from "./sealing.ts";

/** A channel's disappearing-message timer: its seconds, and the logical clock at which it was set. */
export const timerSchema = z.tuple([countSchema, countSchema]);
export const identitySchema = z.object({
    chatKey: targetSchema.shape.senderKey.nullable(),
    name: z.string(),
});
/** Only the owner's devices know the name and chat key, except of a ban by release 0.1.0. */
export const banSchema = identitySchema.extend({
    chatKeyHash: hexOf(32).optional(),
    /** The place in the post log of the suspension that this ban completes. */
    suspendedAt: countSchema.optional(),
});
export const erasedSchema = targetSchema.extend({ channel: channelIdSchema });

const privatePartSchema = z.object({
    /** By the owner's clock. If the log forks after a server restore, the branch signed last wins. */
    signedAt: countSchema,
    profile: z
        .object({
            name: z.string(),
            description: z.string(),
            imageKey: bytesOf(32).nullable(),
            isGroup: z.boolean().optional(),
            /** The name and timer of each channel, in the layout's order. */
            channels: z.array(z.tuple([z.string(), timerSchema.nullable()])),
        })
        .optional(),
    /** Only in an `edit` that changes them, since they are long. */
    rules: z.string().optional(),
    previousKey: bytesOf(32).optional(),
    /** In the order of the action's keys. Only earlier releases wrote it, and `openBans` makes it from `bans`. */
    banned: listOf(banSchema, BANS_PER_ROTATION).optional(),
    bans: z
        .object({
            list: listOf(
                z.object({
                    hash: bytesOf(32).nullable(),
                    suspendedAt: countSchema.optional(),
                }),
                BANS_PER_ROTATION,
            ),
            /** Their names and chat keys, for the owner. */
            sealed: bytesUpTo(128 * 1024),
        })
        .optional(),
    /** In a rotation that unmakes a moderator: the digests of former moderators' acts that stay in force. */
    adopted: z.array(hashSchema).optional(),
    /** In an appointment: the secret that opens joiners' notes, encrypted with the moderator's pairwise key. */
    noteSecret: bytesUpTo(100).optional(),
    /** Marks a rotation that repairs a restored server. */
    repair: z.boolean().optional(),
    erased: erasedSchema.optional(),
});
/** The encrypted part of a control record. */
export type PrivatePart = z.infer<typeof privatePartSchema>;

export function signRecord(
    credentials: MemberCredentials,
    epochKey: Uint8Array,
    fields: Omit<ControlRecord, "community" | "format" | "sealed">,
    privatePart: PrivatePart,
): SignedRecord {
    const { id, keys, primitives } = credentials;
    const sealed = sealValue(
        credentials,
        epochKey,
        ["record", uint32(fields.seq)],
        privatePart,
    );
    const body = encode({ format: 1, community: id, ...fields, sealed });
    const { secret } = keys.signing;
    return {
        body,
        signature: statements.record.sign(primitives, secret, id, body),
    };
}

export function openPrivatePart(
    scope: CommunityScope,
    epochKey: Uint8Array,
    { sealed, seq }: ControlRecord,
): PrivatePart | null {
    return openValue(
        scope,
        epochKey,
        ["record", uint32(seq)],
        privatePartSchema,
        sealed,
    );
}

/** The salt and the check value go into the record that starts the epoch. */
export function newEpochKey({
    keys,
    primitives,
}: Pick<MemberCredentials, "keys" | "primitives">): {
    epochKey: Uint8Array;
    keyCheck: Uint8Array;
    keySalt: string;
} {
    const keySalt = toHex(primitives.randomBytes(16));
    const epochKey = epochKeyOf(primitives, keys, keySalt);
    return { epochKey, keySalt, keyCheck: epochKeyCheck(primitives, epochKey) };
}
