import { z } from "zod";

import { countSchema, hexOf } from "@ecmw/wire";
import { communityIdSchema } from "@ecmw/wire/communities";

import { defineKind } from "../conversations/index.ts";
import { defineCollection } from "../core/database/index.ts";

const inviteSchema = z.object({
    groupId: communityIdSchema,
    /** Names one act of inviting. It stays when the link is replaced, so an answer outlasts the link. */
    offer: hexOf(16),
    name: z.string().max(200),
    /** Null cancels the offer. */
    link: z.string().max(1000).nullable(),
    expiresAt: countSchema,
});
export type GroupInvite = z.infer<typeof inviteSchema>;

export const groupInviteKind = defineKind("groupInvite", inviteSchema);
/** Replaces or cancels an offer's link. Unlike the invite, it does not ring a locked phone. */
export const inviteChangeKind = defineKind("groupInviteChange", inviteSchema);

const personSchema = z.object({
    groupId: communityIdSchema,
    chatKey: z.string(),
    offer: hexOf(16),
});

export function keyOf({
    chatKey,
    groupId,
}: Pick<Invitee, "chatKey" | "groupId">): string {
    return `${groupId} ${chatKey}`;
}

const inviteeSchema = personSchema.extend({
    /** Their links derive from it, so that a second try or a second device makes the same ones. */
    seed: hexOf(16),
    /** The number of the link that they were last sent, from 1. */
    linkNumber: countSchema,
    expiresAt: countSchema.nullable(),
    /** The direct message that carries the offer. Null until that is queued. */
    messageId: z.string().nullable(),
    isCancelled: z.boolean(),
    /** The epochs of their bans that the owner's device knew of at the offer. It lifts those alone. */
    knownBans: z.array(countSchema).default([]),
    /** Rises with each change, so that the account's devices keep the latest. */
    changedAt: countSchema,
});
export type Invitee = z.infer<typeof inviteeSchema>;

/** The owner's list of who is still invited. */
export const invitees = defineCollection({
    name: "groupInvitees",
    schema: inviteeSchema,
    resident: true,
    key: keyOf,
});

const requestSchema = personSchema.extend({
    name: z.string(),
    link: z.string().nullable(),
    expiresAt: countSchema,
    /** The logical clock of the message that brought the link. */
    clock: countSchema,
    receivedAt: z.number(),
    /** "joining" once the join with this link is in the community's queue. */
    state: z.enum(["unanswered", "accepted", "joining"]),
    refusal: z.string().nullable(),
});
export type GroupRequest = z.infer<typeof requestSchema>;

/** Invites that reached this device, by group and inviter, so that nobody can replace another's. */
export const groupRequests = defineCollection({
    name: "groupRequests",
    schema: requestSchema,
    resident: true,
    key: keyOf,
});

/** The latest offer from each inviter to each group that was declined, or that led to a join. It syncs. */
export const answeredOffers = defineCollection({
    name: "groupAnswers",
    schema: personSchema,
    resident: true,
    key: keyOf,
});
