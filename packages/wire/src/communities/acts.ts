import { z } from "zod";

import type { Refusal } from "../refusal.ts";

import { bytesUpTo, hexOf } from "../codec.ts";
import { approvalSchema } from "./joinRequests.ts";
import { paceSchema } from "./pace.ts";
import {
    channelIdSchema,
    postTagSchema,
    publicKeySchema,
    signatureSchema,
} from "./records.ts";
import { communityRefusal } from "./refusals.ts";
import { lackOf, may, outranks, type Power, type Role } from "./roles.ts";

/** Acts are in no channel, so that they outlast a deleted one. */
export const ACTS_CHANNEL = "0".repeat(16);
export const MAX_ACT_BYTES = 4096;

const memberKeySchema = hexOf(32);

/** The part of an act that the server enforces. */
export const deedSchema = z.discriminatedUnion("type", [
    approvalSchema.extend({
        type: z.literal("approve"),
        member: memberKeySchema,
    }),
    z.object({ type: z.literal("decline"), member: memberKeySchema }),
    z.object({ type: z.literal("declineAll") }),
    z.object({ type: z.literal("erase"), member: memberKeySchema }),
    z.object({ type: z.literal("suspend"), member: memberKeySchema }),
    z.object({
        type: z.literal("pin"),
        tag: postTagSchema,
        author: memberKeySchema,
    }),
    z.object({
        type: z.literal("slow"),
        channel: channelIdSchema,
        seconds: paceSchema,
    }),
    z.object({ type: z.literal("unpin"), tag: postTagSchema }),
]);
export type Deed = z.infer<typeof deedSchema>;

/** The deed stays encoded, so that an app which does not know it can skip that act alone. */
export const signedActSchema = z.object({
    by: publicKeySchema,
    deed: bytesUpTo(MAX_ACT_BYTES),
    signature: signatureSchema,
});

interface DeedRules {
    /** The member whom it is against, and whom its author must outrank. */
    against?: string;
    power: Power;
    /** What it is about, if it stays in force. A later act on the same subject replaces it. */
    subject?: string;
    /** It only ends the act that was in force. */
    undoes?: boolean;
}

const pinSubject = (tag: string): string => `pin ${tag}`;
export const slowSubject = (channel: string): string => `slow ${channel}`;
export const suspensionSubject = (member: string): string =>
    `suspend ${member}`;

export function rulesOf(deed: Deed): DeedRules {
    switch (deed.type) {
        case "approve":
        case "decline":
        case "declineAll":
            return { power: "approveJoiners" };
        case "erase":
            return { against: deed.member, power: "deletePosts" };
        case "pin":
            return { power: "pinPosts", subject: pinSubject(deed.tag) };
        case "slow":
            return {
                power: "slowChannels",
                subject: slowSubject(deed.channel),
                undoes: deed.seconds === 0,
            };
        case "suspend":
            return {
                against: deed.member,
                power: "suspendMembers",
                subject: suspensionSubject(deed.member),
            };
        case "unpin":
            return {
                power: "pinPosts",
                subject: pinSubject(deed.tag),
                undoes: true,
            };
    }
}

/** Why this member may not do the deed, or null if they may. The server and every app ask the same. */
export function objectionTo(
    deed: Deed,
    by: string,
    roleOf: (member: string) => Role,
): null | Refusal {
    const { against, power } = rulesOf(deed);
    const role = roleOf(by);
    if (!may(role, power)) return communityRefusal(lackOf(power));
    return against === undefined || outranks(role, roleOf(against))
        ? null
        : communityRefusal("outranked");
}
