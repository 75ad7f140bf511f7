import { z } from "zod";

import { toHex } from "@ecmw/crypto";
import { isInRoster, statements } from "@ecmw/crypto/communities";
import { bytesOf, countSchema, hexOf } from "@ecmw/wire";
import {
    channelIdSchema,
    communityIdSchema,
    cursorSchema,
    hashSchema,
    type MemberEntry,
    publicKeySchema,
} from "@ecmw/wire/communities";

import {
    identitySchema,
    imageRefSchema,
    type PostRules,
    type Scope,
    timerSchema,
} from "./formats.ts";

const channelSchema = z.object({
    id: channelIdSchema,
    name: z.string(),
    ownerOnly: z.boolean(),
    timer: timerSchema.nullable(),
});
export type Channel = z.infer<typeof channelSchema>;

/** The posts between two control records. */
const eraSchema = z.object({
    after: cursorSchema,
    head: hashSchema,
    epoch: countSchema,
    ownerOnly: z.array(channelIdSchema),
});
export type Era = z.infer<typeof eraSchema>;

const inviteSchema = z.object({
    key: hexOf(32),
    salt: hexOf(16),
    expiresAt: countSchema.nullable(),
    maxUses: countSchema.nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const charterSchema = z.object({
    id: communityIdSchema,
    ownerKey: publicKeySchema,
    ownerSalt: hexOf(16),
    exchangeKey: bytesOf(32),
    kemKey: bytesOf(1184),
    head: cursorSchema,
    signedAt: countSchema,
    name: z.string(),
    description: z.string(),
    image: imageRefSchema.nullable(),
    channels: z.array(channelSchema),
    epoch: countSchema,
    epochs: z.array(
        z.object({
            key: bytesOf(32),
            roster: hashSchema.nullable(),
            /** Every invite that was open at some time in it. */
            invites: z.array(hexOf(32)),
        }),
    ),
    /** Oldest first. One without posts is left out, unless it is the present one. */
    eras: z.array(eraSchema),
    invites: z.array(inviteSchema),
    bans: z.array(
        identitySchema.extend({
            key: hexOf(32),
            epoch: countSchema,
            lifted: z.boolean(),
        }),
    ),
    repairs: countSchema,
});
/** What the owner's records add up to. */
export type Charter = z.infer<typeof charterSchema>;
export type Profile = Pick<
    Charter,
    "channels" | "description" | "image" | "name"
>;

export function rulesOf(
    charter: Charter,
    era: Era | undefined = charter.eras.at(-1),
): PostRules {
    const epochKey = era && charter.epochs[era.epoch]?.key;
    if (!epochKey) throw new Error("A charter lacks one of its keys.");
    return { epoch: era.epoch, epochKey, head: era.head };
}

/** The epoch in which an open invite let this member in, or -1. */
export function admittedIn(
    { id, primitives }: Scope,
    { epochs }: Charter,
    { admission, key }: MemberEntry,
): number {
    if (!admission) return -1;
    const { epoch, invite, signature } = admission;
    const fields = { epoch, member: key };
    return epochs[epoch]?.invites.includes(toHex(invite)) &&
        statements.admission.verify(primitives, invite, id, fields, signature)
        ? epoch
        : -1;
}

/** The epoch whose signed roster holds this member, or -1. */
export function listedIn(
    { primitives }: Scope,
    { epochs }: Charter,
    { key, proof }: MemberEntry,
): number {
    const root = proof && epochs[proof.epoch]?.roster;
    return root && isInRoster(primitives, root, key, proof) ? proof.epoch : -1;
}

/** A ban holds for the chat key too, so the same identity cannot return under another member key. */
export function isBanned(
    { bans }: Charter,
    { chatKey, key }: { chatKey: null | string; key: string },
    epoch: number,
): boolean {
    return bans.some(
        (ban) =>
            !ban.lifted &&
            ban.epoch <= epoch &&
            (ban.key === key || (chatKey !== null && ban.chatKey === chatKey)),
    );
}

export function conversationIdOf(community: string, channel: string): string {
    return `${community}.${channel}`;
}

export function placeOf(conversationId: string): {
    channel: string;
    community: string;
} {
    const [community = "", channel = ""] = conversationId.split(".");
    return { channel, community };
}
