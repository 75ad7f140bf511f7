import { z } from "zod";

import { equalBytes } from "@ecmw/crypto";
import { isInRoster } from "@ecmw/crypto/communities";
import { bytesOf, bytesUpTo, countSchema, hexOf } from "@ecmw/wire";
import {
    channelIdSchema,
    communityIdSchema,
    type Cursor,
    cursorSchema,
    hashSchema,
    type MemberEntry,
    publicKeySchema,
} from "@ecmw/wire/communities";

import type { PostRules } from "../formats/post.ts";
import type { CommunityScope } from "../formats/sealing.ts";

import { hashChatKey } from "../formats/bans.ts";
import { banSchema, timerSchema } from "../formats/controlRecord.ts";
import { imageRefSchema } from "../formats/image.ts";

const channelSchema = z.object({
    id: channelIdSchema,
    name: z.string(),
    ownerOnly: z.boolean(),
    timer: timerSchema.nullable(),
});
export type Channel = z.infer<typeof channelSchema>;

/** The posts between two control records, and the rules that held for them. */
const postSegmentSchema = z.object({
    /** The last post before the segment. */
    after: cursorSchema,
    head: hashSchema,
    epoch: countSchema,
    ownerOnly: z.array(channelIdSchema),
});
export type PostSegment = z.infer<typeof postSegmentSchema>;

const inviteSchema = z.object({
    key: hexOf(32),
    salt: hexOf(16),
    expiresAt: countSchema.nullable(),
    maxUses: countSchema.nullable(),
    needsApproval: z.boolean().optional(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const communityStateSchema = z.object({
    id: communityIdSchema,
    ownerKey: publicKeySchema,
    ownerSalt: hexOf(16),
    exchangeKey: bytesOf(32),
    kemKey: bytesOf(1184),
    head: cursorSchema,
    signedAt: countSchema,
    name: z.string(),
    description: z.string(),
    rules: z.string().default(""),
    image: imageRefSchema.nullable(),
    channels: z.array(channelSchema),
    /** A small group, which has one channel and shows in Chats. Only the first record can make it one. */
    isGroup: z.boolean().default(false),
    skipsFirstDay: z.boolean().default(false),
    epoch: countSchema,
    epochs: z.array(
        z.object({
            key: bytesOf(32),
            roster: hashSchema.nullable(),
            /** Every invite that was open at some time during the epoch. */
            invites: z.array(hexOf(32)),
            /** Those of them that needed approval, and so admit nobody. */
            approvalLinks: z.array(hexOf(32)).optional(),
        }),
    ),
    /** The post segments, oldest first. One without posts is left out, unless it is the current one. */
    eras: z.array(postSegmentSchema),
    invites: z.array(inviteSchema),
    /** The closed invites that may have run out rather than been revoked. The log does not count uses. */
    spentInvites: z.array(hexOf(32)).default([]),
    bans: z.array(
        banSchema.extend({
            key: hexOf(32),
            epoch: countSchema,
            lifted: z.boolean(),
        }),
    ),
    /** Each time that someone was a moderator: from the post after `afterPost`, until the rotation that began `endEpoch`. */
    terms: z
        .array(
            z.object({
                key: hexOf(32),
                afterPost: countSchema,
                epoch: countSchema,
                endEpoch: countSchema.nullable(),
                noteSecret: bytesUpTo(100).optional(),
            }),
        )
        .default([]),
    /** The digests of former moderators' acts that the owner has left in force. */
    adopted: z.array(hexOf(32)).default([]),
    /** How many rotations repaired a restored server. */
    repairs: countSchema,
});
/** The result of applying every control record in order. */
export type CommunityState = z.infer<typeof communityStateSchema>;
export type CommunityProfile = Pick<
    CommunityState,
    "channels" | "description" | "image" | "isGroup" | "name" | "skipsFirstDay"
>;

/** The segment that holds the post with this number. */
export function segmentOf(
    { eras }: CommunityState,
    seq: number,
): PostSegment | undefined {
    return eras.findLast(({ after }) => after.seq < seq);
}

/** For the current segment, unless another is given. */
export function postRulesOf(
    state: CommunityState,
    segment: PostSegment | undefined = state.eras.at(-1),
): PostRules {
    const epochKey = segment && state.epochs[segment.epoch]?.key;
    if (!epochKey) throw new Error("A community's state lacks an epoch key.");
    return { epoch: segment.epoch, epochKey, head: segment.head };
}

/** The epoch whose signed roster holds this member, or -1. */
export function listedIn(
    { primitives }: CommunityScope,
    { epochs }: CommunityState,
    { key, proof }: MemberEntry,
): number {
    const root = proof && epochs[proof.epoch]?.roster;
    return root && isInRoster(primitives, root, key, proof) ? proof.epoch : -1;
}

type Bans = CommunityState["bans"];

const banIndexes = new WeakMap<Bans, Map<string, Bans>>();

/** The bans of a member key, a chat key or its hash. They are looked up for every post, and only ever grow in number. */
function bansOf({ bans }: CommunityState, key: string): Bans {
    let index = banIndexes.get(bans);
    if (!index) {
        banIndexes.set(bans, (index = new Map<string, Bans>()));
        for (const ban of bans)
            for (const each of [ban.key, ban.chatKeyHash ?? ban.chatKey])
                if (each) index.set(each, [...(index.get(each) ?? []), ban]);
    }
    return index.get(key) ?? [];
}

/** A ban holds for the chat key too, so the same identity cannot return under another member key. */
export function isBanned(
    scope: CommunityScope,
    state: CommunityState,
    { chatKey, key }: { chatKey: null | string; key: string },
    epoch: number,
    seq = 0,
): boolean {
    if (state.bans.length === 0) return false;
    const names = chatKey ? [key, chatKey, hashChatKey(scope, chatKey)] : [key];
    return names
        .flatMap((name) => bansOf(state, name))
        .some(
            (ban) =>
                !ban.lifted &&
                (ban.epoch <= epoch || (ban.suspendedAt ?? Infinity) < seq),
        );
}

/** Whether this key is banned, or has been at any time since that epoch. */
export function isBannedSince(
    state: CommunityState,
    key: string,
    epoch: number,
): boolean {
    return bansOf(state, key).some((ban) => !ban.lifted || ban.epoch > epoch);
}

export function isSameCursor(a: Cursor, b: Cursor): boolean {
    return a.seq === b.seq && equalBytes(a.hash, b.hash);
}
