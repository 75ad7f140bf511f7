import { z } from "zod";

import { bytesUpTo, countSchema, hexOf } from "../codec.ts";
import { defineRoute } from "../route.ts";
import { joinRequestSchema } from "./joinRequests.ts";
import {
    MAX_IMAGE_BYTES,
    MAX_MEMBERS,
    MAX_OPEN_INVITES,
    MEMBERS_PER_PAGE,
    PAGE_BYTES,
    RECORDS_PER_PAGE,
} from "./limits.ts";
import {
    admissionSchema,
    greetingSchema,
    memberCardSchema,
    rosterProofSchema,
    WRAP_BYTES,
    wrapSchema,
} from "./members.ts";
import {
    communityIdSchema,
    publicKeySchema,
    sequenceSchema,
    signatureSchema,
    signedRecordSchema,
} from "./records.ts";

const MEGABYTE = 1024 * 1024;
const community = z.object({ id: communityIdSchema });
export const imageSchema = bytesUpTo(MAX_IMAGE_BYTES + 32 * 1024);
const previewSchema = bytesUpTo(4200);

/** A control record with all that must be stored together with it. */
export const recordSubmissionSchema = z.object({
    record: signedRecordSchema,
    /** New previews for each open invite. `sealed` holds the epoch key, so an approval link has none. */
    previews: z
        .array(
            z.object({
                key: publicKeySchema,
                keyless: previewSchema,
                sealed: previewSchema.nullable(),
            }),
        )
        .max(MAX_OPEN_INVITES),
    image: imageSchema.nullable(),
    rotation: z
        .object({
            /** One for each member who stays, in the order of their keys. */
            wraps: bytesUpTo(WRAP_BYTES * MAX_MEMBERS),
            /** Members on the server's list who get no key, and whom the server must drop. */
            strays: z.array(publicKeySchema).max(MAX_MEMBERS),
            /** How far the owner had read the list. Whoever left after that has a wrap, and goes in the next rotation. */
            rosterVersion: sequenceSchema,
        })
        .nullable(),
});
export type RecordSubmission = z.infer<typeof recordSubmissionSchema>;

export const createCommunity = defineRoute({
    auth: "member",
    carrier: "anonymous",
    method: "POST",
    path: "/communities",
    perMinute: 10,
    maxBodyBytes: MEGABYTE / 4,
    body: z.object({
        record: signedRecordSchema,
        image: imageSchema.nullable(),
        card: memberCardSchema,
    }),
});

/** The closure is the owner's signature, so any member can send it again after a restore from a backup. */
export const deleteCommunity = defineRoute({
    auth: "member",
    carrier: "anonymous",
    method: "DELETE",
    path: "/communities/:id",
    perMinute: 240,
    params: community,
    body: z.object({ closure: signatureSchema }),
});

export const changeCommunity = defineRoute({
    auth: "member",
    carrier: "anonymous",
    method: "POST",
    path: "/communities/:id/records",
    perMinute: 120,
    maxBodyBytes: 2 * MEGABYTE,
    params: community,
    body: recordSubmissionSchema,
});

export const removeMember = defineRoute({
    ...changeCommunity,
    method: "DELETE",
    path: "/communities/:id/members/:key",
    params: community.extend({ key: hexOf(32) }),
});

/** Unsigned, so that looking at an invite tells the server nothing about who looks. */
export const previewInvite = defineRoute({
    auth: "none",
    carrier: "anonymous",
    method: "GET",
    path: "/communities/:id/invites/:key",
    perMinute: 120,
    params: community.extend({ key: hexOf(32) }),
    reply: z.object({
        first: signedRecordSchema,
        sealed: previewSchema,
        members: countSchema,
    }),
});

export const readImage = defineRoute({
    auth: "none",
    carrier: "anonymous",
    method: "GET",
    path: "/communities/:id/images/:hash",
    perMinute: 120,
    params: community.extend({ hash: hexOf(32) }),
    reply: z.object({ image: imageSchema }),
});

const joinSchema = z.object({
    community: communityIdSchema,
    admission: admissionSchema.nullable(),
    /** In place of an admission, for a member whom a restore from a backup has lost. */
    proof: rosterProofSchema.nullable(),
    card: memberCardSchema,
    greeting: greetingSchema,
    /** The member's own copy of the epoch's key, for a restore from the phrase. */
    wrap: wrapSchema,
});
export type Join = z.infer<typeof joinSchema>;

export const joinCommunity = defineRoute({
    auth: "member",
    carrier: "anonymous",
    method: "POST",
    path: "/communities/join",
    perMinute: 30,
    body: joinSchema,
});

/** `leaveCommunity` takes it back. */
export const askToJoin = defineRoute({
    auth: "member",
    carrier: "anonymous",
    method: "POST",
    path: "/communities/:id/join-requests",
    perMinute: 10,
    params: community,
    body: z.object({ greeting: greetingSchema, request: joinRequestSchema }),
});

export const leaveCommunity = defineRoute({
    auth: "member",
    carrier: "anonymous",
    method: "POST",
    path: "/communities/:id/leave",
    perMinute: 240,
    params: community,
    /** A card is kept as long as its member's posts, so that they can be checked, unless it is dropped here. */
    body: z.object({ dropCard: z.boolean() }),
});

export const replaceCard = defineRoute({
    auth: "member",
    carrier: "anonymous",
    method: "PUT",
    path: "/communities/:id/card",
    perMinute: 240,
    params: community,
    body: memberCardSchema,
});

/** After a restore from a backup, any member can give the owner's records back. */
export const restoreRecords = defineRoute({
    auth: "member",
    carrier: "anonymous",
    method: "POST",
    path: "/communities/:id/restored-records",
    perMinute: 120,
    maxBodyBytes: 2 * PAGE_BYTES,
    params: community,
    body: z.array(signedRecordSchema).max(RECORDS_PER_PAGE),
});

/** After a restore from a backup, the owner gives back the members who joined since. */
export const restoreMembers = defineRoute({
    auth: "member",
    carrier: "anonymous",
    method: "POST",
    path: "/communities/:id/restored-members",
    perMinute: 240,
    maxBodyBytes: MEGABYTE / 4,
    params: community,
    body: z
        .array(
            z.object({
                key: publicKeySchema,
                admission: admissionSchema.nullable(),
                card: memberCardSchema.nullable(),
                greeting: greetingSchema,
            }),
        )
        .max(MEMBERS_PER_PAGE),
});
