import { z } from "zod";

import { bytesOf, countSchema, hexOf } from "@ecmw/wire";
import {
    admissionSchema,
    cardSchema,
    channelIdSchema,
    communityIdSchema,
    cursorSchema,
    hashSchema,
    imageSchema,
    publicKeySchema,
    rosterProofSchema,
    signatureSchema,
    signedRecordSchema,
} from "@ecmw/wire/communities";

import { contentSchema } from "../conversations/index.ts";
import { defineCollection } from "../core/database/index.ts";
import { charterSchema } from "./charter.ts";
import { intentSchema } from "./intents.ts";

const part = z.object({ community: communityIdSchema });
const communityOf = ({ community }: { community: string }): string => community;
const memberOf = (row: { community: string; key: string }): string =>
    `${row.community} ${row.key}`;

const membershipSchema = z.object({
    id: communityIdSchema,
    /** With the seed, it gives this account's keys here. It is the id for anyone but the owner. */
    salt: hexOf(16),
    /** Null while a join waits for the network. */
    ownerKey: publicKeySchema.nullable(),
    /** As it was at joining, to show until the owner's records are here. */
    name: z.string(),
    joinedAt: countSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

/** All that follows the account. The rest comes from the seed and the server. */
export const memberships = defineCollection({
    name: "memberships",
    schema: membershipSchema,
    resident: true,
    key: ({ id }) => id,
});

const seatSchema = membershipSchema.extend({
    /** "new" has no membership yet, and "gone" is being erased. */
    state: z.enum(["new", "member", "removed", "deleted", "gone"]),
    size: countSchema,
    /** The highest that the owner is known to have signed, even if its key has not arrived. */
    epochSeen: countSchema,
    /** The card that this device last knew the server to have. */
    card: z.object({ name: z.string(), revision: countSchema }).nullable(),
    /** Kept for a server that is restored from a backup. */
    admission: admissionSchema.nullable(),
    proof: rosterProofSchema.nullable(),
    closure: signatureSchema.nullable(),
    inviteUses: z.record(z.string(), countSchema),
});
export type Seat = z.infer<typeof seatSchema>;

/** Where this device stands in each community. */
export const seats = defineCollection({
    name: "communitySeats",
    schema: seatSchema,
    resident: true,
    key: ({ id }) => id,
});

export function newSeat(membership: Membership, state: Seat["state"]): Seat {
    return {
        ...membership,
        state,
        size: 1,
        epochSeen: 0,
        card: null,
        admission: null,
        proof: null,
        closure: null,
        inviteUses: {},
    };
}

export const charters = defineCollection({
    name: "communityCharters",
    schema: charterSchema,
    resident: true,
    key: ({ id }) => id,
});

/** As the owner signed them, to give back to a server that lost them. */
export const controlRecords = defineCollection({
    name: "communityRecords",
    schema: part.extend({ seq: countSchema, signed: signedRecordSchema }),
    key: ({ community, seq }) => `${community} ${seq}`,
    scope: communityOf,
    position: ({ seq }) => seq,
});

export const images = defineCollection({
    name: "communityImages",
    schema: part.extend({ sealed: imageSchema }),
    key: communityOf,
});

const spanSchema = z.object({
    /** A backlog is from before this device was here. After its first page it is "older", and waits until someone scrolls. */
    kind: z.enum(["news", "again", "backlog", "older"]),
    top: countSchema,
    /** Of the post at the top, while the chain down to it is unbroken. */
    hash: hashSchema.nullable(),
    floor: cursorSchema,
    /** Where in the conversations a marker goes if posts are missing. */
    since: countSchema,
});
export type Span = z.infer<typeof spanSchema>;

const feedSchema = part.extend({
    newest: cursorSchema,
    heardAt: countSchema,
    /** Posts that are yet to be fetched, newest first. */
    spans: z.array(spanSchema),
    /** Changes whenever the server is found restored, and again once it is repaired. */
    restores: countSchema,
});
export type FeedState = z.infer<typeof feedSchema>;

export const feeds = defineCollection({
    name: "communityFeeds",
    schema: feedSchema,
    resident: true,
    key: communityOf,
});

const personSchema = part.extend({
    key: hexOf(32),
    chatKey: z.string().nullable(),
    name: z.string(),
    revision: countSchema,
    /** The last epoch in which they are proven to have been a member. */
    provenUntil: countSchema,
    /** Of the server's row. */
    version: countSchema,
});
export type Person = z.infer<typeof personSchema>;

/** The members whom this device has checked. */
export const persons = defineCollection({
    name: "communityPersons",
    schema: personSchema,
    key: memberOf,
    scope: communityOf,
});

const custodySchema = z.object({
    pairwiseKey: bytesOf(32).nullable(),
    /** Whether they get the next key. */
    counted: z.boolean(),
    /** The last epoch in which they showed an admission or a proof, and the last in which a proof. */
    provenIn: z.int(),
    listedIn: z.int(),
    admission: admissionSchema.nullable(),
    card: cardSchema.nullable(),
});
export type Custody = z.infer<typeof custodySchema>;

const listingSchema = part.extend({
    key: hexOf(32),
    position: countSchema,
    version: countSchema,
    pass: countSchema,
    active: z.boolean(),
    name: z.string(),
    tag: z.string(),
    /** Only the owner keeps it. */
    custody: custodySchema.nullable(),
});
export type Listing = z.infer<typeof listingSchema>;

/** The server's member list. Names in it are unchecked, and serve only to search. */
export const listings = defineCollection({
    name: "communityListings",
    schema: listingSchema,
    key: memberOf,
    scope: communityOf,
    position: ({ position }) => position,
});

const rosterCursorSchema = part.extend({
    version: countSchema,
    /** The server's checksum, once the list has been found to match it. */
    sum: countSchema.nullable(),
    /** How often the list was read again from its start. */
    pass: countSchema,
    /** The epoch whose signed roster the counted members are known to make up. */
    epoch: countSchema,
});
export type RosterCursor = z.infer<typeof rosterCursorSchema>;

export const rosterCursors = defineCollection({
    name: "communityRosterCursors",
    schema: rosterCursorSchema,
    resident: true,
    key: communityOf,
});

const ownPostSchema = part.extend({
    channel: channelIdSchema,
    content: contentSchema,
});
export type OwnPost = z.infer<typeof ownPostSchema>;

/** Unsealed, since the epoch may change before they leave. */
export const queuedPosts = defineCollection({
    name: "communityQueuedPosts",
    schema: ownPostSchema,
    resident: true,
    key: ({ content }) => content.id,
    position: ({ content }) => content.clock,
});

/** Kept for as long as the server should keep them, in case it loses them. */
export const sentPosts = defineCollection({
    name: "communitySentPosts",
    schema: ownPostSchema,
    key: ({ content }) => content.id,
    scope: communityOf,
    position: ({ content }) => content.sentAt,
});

const writeSchema = part.extend({
    id: z.string(),
    order: countSchema,
    intent: intentSchema,
    label: z.string(),
    /** It repeats what the server once took, so a refusal must not free the posts that wait behind it. */
    mustLand: z.boolean(),
    refusal: z.string().nullable(),
});
export type Write = z.infer<typeof writeSchema>;

export const writes = defineCollection({
    name: "communityWrites",
    schema: writeSchema,
    resident: true,
    key: ({ id }) => id,
    position: ({ order }) => order,
});

/** The clocks of a channel's unread posts that mention this person. */
export const mentions = defineCollection({
    name: "communityMentions",
    schema: z.object({ conversationId: z.string(), clocks: z.array(z.int()) }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});
