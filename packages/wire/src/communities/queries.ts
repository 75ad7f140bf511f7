import { z } from "zod";

import { countSchema } from "../codec.ts";
import { refusalSchema } from "../refusal.ts";
import { originSchema } from "../requestAuth.ts";
import { carriedBy } from "../socket.ts";
import { joinerWrapSchema, joinRequestSchema } from "./joinRequests.ts";
import {
    JOIN_REQUESTS_PER_PAGE,
    MAX_OPEN_INVITES,
    MAX_PINS,
    MEMBERS_PER_PAGE,
    MOST_ACTIVE,
    POSTS_PER_PAGE,
    RECORDS_PER_PAGE,
} from "./limits.ts";
import {
    admissionSchema,
    memberEntrySchema,
    rosterProofSchema,
    wrapSchema,
} from "./members.ts";
import { slowdownSchema } from "./pace.ts";
import { loggedPostSchema, newPostSchema } from "./posts.ts";
import {
    communityIdSchema,
    cursorSchema,
    postTagSchema,
    publicKeySchema,
    sequenceSchema,
    signatureSchema,
    signedRecordSchema,
} from "./records.ts";
import { ringsSchema } from "./rings.ts";

const rosterSummarySchema = z.object({
    version: sequenceSchema,
    size: countSchema,
    /** A checksum of the members' keys, since a restore from a backup uses version numbers again. */
    sum: sequenceSchema,
    /** Someone has left who holds the current key. */
    stale: z.boolean(),
});
export type RosterSummary = z.infer<typeof rosterSummarySchema>;

const snapshotSchema = z.object({
    state: z.literal("member"),
    head: cursorSchema,
    /** The control records after `since`. Many of them take several pages. */
    records: z.array(signedRecordSchema).max(RECORDS_PER_PAGE),
    /** The asking member's wrap of the current epoch key. It is sent only along with records. */
    wrap: z.union([wrapSchema, joinerWrapSchema]).nullable(),
    /** Sent along with the wrap from their joining, since an approved member has not seen it. */
    admission: admissionSchema.nullish(),
    proof: rosterProofSchema.nullable(),
    lastPost: cursorSchema,
    /** The number of the newest entry that changed which acts are in force. */
    lastAct: sequenceSchema,
    roster: rosterSummarySchema,
    /** Records were put back after a restore from a backup, and the owner has not rotated since. */
    damaged: z.boolean(),
});
/** What `watch` answers a current member. */
export type CommunitySnapshot = z.infer<typeof snapshotSchema>;

/** `head` is the number of the newest control record that the device has. The query is refused if the server has a newer one. */
const atHead = z.object({ head: sequenceSchema });
const posts = z.array(loggedPostSchema).max(POSTS_PER_PAGE);
const entries = z.array(memberEntrySchema).max(MEMBERS_PER_PAGE);

/** Queries on the anonymous socket. `watch` comes first: it proves the member key under which the others run. */
export const communityQueries = {
    watch: {
        ask: z.object({
            key: publicKeySchema,
            origin: originSchema,
            signature: signatureSchema,
            since: sequenceSchema,
        }),
        answer: z.discriminatedUnion("state", [
            snapshotSchema,
            z.object({
                state: z.literal("removed"),
                record: signedRecordSchema,
            }),
            z.object({ state: z.literal("deleted"), closure: signatureSchema }),
            z.object({ state: z.literal("left") }),
            z.object({ state: z.literal("suspended") }),
            /** They have asked to join. The socket is told when that changes, and nothing else. */
            z.object({
                state: z.enum(["waiting", "declined"]),
                head: cursorSchema,
            }),
            /** The server has no such member. A head at 0 means that it has no such community either. */
            z.object({ state: z.literal("unknown"), head: cursorSchema }),
        ]),
    },
    /** For a locked app, in place of `watch`. The member key's certificate names the listen key, which signs the challenge. */
    listen: {
        ask: z.object({
            after: sequenceSchema.nullable(),
            certificate: signatureSchema,
            key: publicKeySchema,
            listenKey: publicKeySchema,
            origin: originSchema,
            signature: signatureSchema,
        }),
        answer: ringsSchema,
    },
    publish: {
        ask: atHead.extend({
            posts: z.array(newPostSchema).min(1).max(POSTS_PER_PAGE),
        }),
        answer: slowdownSchema.nullable(),
    },
    /** Newest first, from `upTo` down to the one after `after`. */
    posts: {
        ask: atHead.extend({ upTo: sequenceSchema, after: sequenceSchema }),
        answer: posts,
    },
    /** The acts that are in force, oldest first. An empty page ends them. */
    standing: { ask: atHead.extend({ after: sequenceSchema }), answer: posts },
    /** The posts with these tags, as many as fit a page. */
    tagged: {
        ask: atHead.extend({
            tags: z.array(postTagSchema).min(1).max(MAX_PINS),
        }),
        answer: posts,
    },
    lookup: {
        ask: atHead.extend({
            keys: z.array(publicKeySchema).min(1).max(MEMBERS_PER_PAGE),
        }),
        answer: entries,
    },
    /** Members in the order in which they last changed. Only the owner gets more than their cards. */
    roster: {
        ask: atHead.extend({ after: sequenceSchema }),
        /** The summary is read before the entries. */
        answer: z.object({ summary: rosterSummarySchema, entries }),
    },
    /** How often each open invite was used. For the owner alone. */
    uses: {
        ask: atHead,
        answer: z
            .array(z.object({ key: publicKeySchema, uses: countSchema }))
            .max(MAX_OPEN_INVITES),
    },
    /** Those who wait, oldest day first. For the owner and the moderators. */
    joinRequests: {
        ask: atHead.extend({
            offset: countSchema,
            limit: countSchema.max(JOIN_REQUESTS_PER_PAGE),
        }),
        answer: z.object({
            total: countSchema,
            requests: z
                .array(joinRequestSchema.extend({ key: publicKeySchema }))
                .max(JOIN_REQUESTS_PER_PAGE),
        }),
    },
    /** Who has posted the most bytes today, the most first. For the owner and the moderators. */
    mostActive: {
        ask: atHead,
        answer: z
            .array(z.object({ key: publicKeySchema, bytes: countSchema }))
            .max(MOST_ACTIVE),
    },
    /** Pauses posts, joins and card changes for a few seconds, so that the owner's change can land in a busy community. */
    hold: { ask: atHead, answer: z.null() },
};

export type QueryName = keyof typeof communityQueries;
export type Ask<Name extends QueryName> = z.infer<
    (typeof communityQueries)[Name]["ask"]
>;
export type Answer<Name extends QueryName> = z.infer<
    (typeof communityQueries)[Name]["answer"]
>;

export const askFrame = carriedBy(
    "anonymous",
    z.object({
        type: z.literal("community.ask"),
        id: countSchema,
        community: communityIdSchema,
        query: z.string().max(32),
        body: z.unknown(),
    }),
);
export type AskFrame = z.infer<typeof askFrame>;

export const answerFrame = z.object({
    type: z.literal("community.answer"),
    id: countSchema,
    body: z.unknown(),
    refusal: refusalSchema.extend({ status: countSchema }).nullable(),
});
export type AnswerFrame = z.infer<typeof answerFrame>;

/** New posts, oldest first. */
export const postedFrame = z.object({
    type: z.literal("community.posted"),
    community: communityIdSchema,
    head: sequenceSchema,
    posts: z.array(loggedPostSchema).min(1).max(POSTS_PER_PAGE),
});
export type PostedFrame = z.infer<typeof postedFrame>;

/** Someone joined, left or changed their card. */
export const rosterFrame = z.object({
    type: z.literal("community.roster"),
    community: communityIdSchema,
    roster: rosterSummarySchema,
});

/** The subscription has ended, because of a new control record, a leave or a deletion. The device watches again. */
export const changedFrame = z.object({
    type: z.literal("community.changed"),
    community: communityIdSchema,
});
