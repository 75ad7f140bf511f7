import { z } from "zod";

import { bytesOf, bytesUpTo, countSchema, hexOf } from "../codec.ts";
import {
    BANS_PER_ROTATION,
    MAX_CHANNELS,
    MAX_MEMBERS,
    MAX_MODERATORS,
    MAX_OPEN_INVITES,
} from "./limits.ts";

/** The fingerprint of the owner's key, so nobody else can make a community with this id. */
export const communityIdSchema = hexOf(16);
export const channelIdSchema = hexOf(8);
export const postTagSchema = hexOf(16);
/** An Ed25519 public key: a member's, for this community alone, or an invite's. */
export const publicKeySchema = bytesOf(32);
export const hashSchema = bytesOf(32);
export const signatureSchema = bytesOf(64);
export const sequenceSchema = countSchema.max(2 ** 31 - 1);

/** The number and hash of an entry in a hash-chained log. */
export const cursorSchema = z.object({ seq: sequenceSchema, hash: hashSchema });
export type Cursor = z.infer<typeof cursorSchema>;
export const LOG_START: Cursor = { seq: 0, hash: new Uint8Array(32) };

/** The part of a community's profile that the server enforces. Names are in the record's private part. */
export const layoutSchema = z.object({
    channels: z
        .array(z.object({ id: channelIdSchema, ownerOnly: z.boolean() }))
        .min(1)
        .max(MAX_CHANNELS),
    image: hashSchema.nullable(),
    /** Unless it is set, a member's first day is slowed. */
    skipsFirstDay: z.boolean().optional(),
});
export type Layout = z.infer<typeof layoutSchema>;

const epochKeyFields = {
    /** The owner derives the epoch key from this salt, and so needs nothing but the phrase and the log. */
    keySalt: hexOf(16),
    keyCheck: hashSchema,
};

/** A list, which a record of 0.1.0 gives as its one item or as null. */
export function listOf<Item>(
    item: z.ZodType<Item>,
    most: number,
): z.ZodType<Item[]> {
    return z.union([
        z.array(item).max(most),
        item.nullable().transform((one) => (one ? [one] : [])),
    ]);
}

const actionSchema = z.discriminatedUnion("type", [
    z.object({
        type: z.literal("create"),
        ownerKey: publicKeySchema,
        /** The owner's keys derive from this salt, so any of their devices can tell that it owns the community. */
        ownerSalt: hexOf(16),
        /** X25519 and ML-KEM-768, with which each joiner sets up a pairwise key. */
        exchangeKey: bytesOf(32),
        kemKey: bytesOf(1184),
        ...epochKeyFields,
        layout: layoutSchema,
    }),
    z.object({ type: z.literal("edit"), layout: layoutSchema }),
    z.object({
        type: z.literal("invite"),
        key: publicKeySchema,
        /** Any of the owner's devices derives the invite's secret from this salt. */
        salt: hexOf(16),
        expiresAt: countSchema.nullable(),
        maxUses: z.int().min(1).max(MAX_MEMBERS).nullable(),
        /** Its preview holds no key, and it admits nobody by itself. */
        needsApproval: z.boolean().optional(),
    }),
    z.object({
        type: z.literal("rotate"),
        ...epochKeyFields,
        /** The Merkle root of the keys of everyone who stays. */
        roster: hashSchema,
        banned: listOf(publicKeySchema, BANS_PER_ROTATION),
        /** The moderators who stay. It is left out if they all do, since every member fetches this record. */
        moderators: z.array(publicKeySchema).max(MAX_MODERATORS).optional(),
        /** The invites that stay open. If anyone is banned, they all need approval from now on. */
        invites: z.array(publicKeySchema).max(MAX_OPEN_INVITES),
    }),
    z.object({ type: z.literal("unban"), key: publicKeySchema }),
    z.object({ type: z.literal("appoint"), key: publicKeySchema }),
    /** How 0.1.0 deleted a post and its latest edit. */
    z.object({
        type: z.literal("erase"),
        tags: z.array(postTagSchema).min(1).max(2),
    }),
]);
export type Action = z.infer<typeof actionSchema>;
export type ActionOf<Type extends Action["type"]> = Extract<
    Action,
    { type: Type }
>;

/** One act of the owner. The first has `seq` 1. */
export const controlRecordSchema = z.object({
    format: z.literal(1),
    community: communityIdSchema,
    seq: sequenceSchema.min(1),
    previous: hashSchema,
    /** The epoch in force from this record on. */
    epoch: sequenceSchema,
    /** The last post before this record, so that no post can be added under the older rules afterwards. */
    lastPost: cursorSchema,
    action: actionSchema,
    /** The private part, encrypted under this epoch's key. */
    sealed: bytesUpTo(144 * 1024),
});
export type ControlRecord = z.infer<typeof controlRecordSchema>;

export const signedRecordSchema = z.object({
    body: bytesUpTo(160 * 1024),
    signature: signatureSchema,
});
export type SignedRecord = z.infer<typeof signedRecordSchema>;

/** Whether a record is the next one in a log that ends at `head`. */
export function continuesLog(
    record: ControlRecord,
    log: { epoch: number; head: Cursor; id: string },
): boolean {
    const { type } = record.action;
    return (
        record.community === log.id &&
        record.seq === log.head.seq + 1 &&
        record.previous.every((byte, index) => byte === log.head.hash[index]) &&
        (type === "create") === (record.seq === 1) &&
        record.epoch === log.epoch + Number(type === "rotate")
    );
}
