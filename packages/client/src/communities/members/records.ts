import { z } from "zod";

import { bytesOf, countSchema, hexOf } from "@ecmw/wire";
import { admissionSchema, memberCardSchema } from "@ecmw/wire/communities";

import { defineCollection } from "../../core/database/index.ts";
import { communityOf, communityPartSchema } from "../state/records.ts";

const memberOf = (row: { community: string; key: string }): string =>
    `${row.community} ${row.key}`;

const verifiedMemberSchema = communityPartSchema.extend({
    /** This device had already verified another member key with the same chat key. */
    isSecondKey: z.boolean().optional(),
    /** The first card that this device saw of theirs was unreadable, so their messages stay under their member key. */
    hadJunkCard: z.boolean().optional(),
    key: hexOf(32),
    chatKey: z.string().nullable(),
    name: z.string(),
    revision: countSchema,
    /** By the server's word. */
    hasLeft: z.boolean().optional(),
    /** The hour at which their first day ends, by the server's word. */
    newUntil: countSchema.optional(),
    /** The last epoch in which they are proven to have been a member. */
    provenUntil: countSchema,
    /** The version of the server's row when it was verified. */
    version: countSchema,
});
export type VerifiedMember = z.infer<typeof verifiedMemberSchema>;

export const verifiedMembers = defineCollection({
    name: "communityPersons",
    schema: verifiedMemberSchema,
    key: memberOf,
    scope: communityOf,
});

const rekeyInfoSchema = z.object({
    pairwiseKey: bytesOf(32).nullable(),
    /** Whether they get the next key. */
    counted: z.boolean(),
    /** The last epoch for which they had a valid admission or roster proof, or -1. */
    provenIn: z.int(),
    /** The same, for roster proofs alone. */
    listedIn: z.int(),
    admission: admissionSchema.nullable(),
    card: memberCardSchema.nullable(),
});
/** What the owner keeps of a member in order to wrap the next epoch key for them, or to put them back after a server restore. */
export type RekeyInfo = z.infer<typeof rekeyInfoSchema>;

const rosterRowSchema = communityPartSchema.extend({
    key: hexOf(32),
    position: countSchema,
    version: countSchema,
    /** The cursor's `pass` when the row was last fetched. */
    pass: countSchema,
    active: z.boolean(),
    name: z.string(),
    tag: z.string(),
    /** The member's `RekeyInfo`, under its released name. Null on every device but the owner's. */
    custody: rekeyInfoSchema.nullable(),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

/** A copy of the server's member list. Its names are unverified, and are used only for searching. */
export const rosterRows = defineCollection({
    name: "communityListings",
    schema: rosterRowSchema,
    key: memberOf,
    scope: communityOf,
    position: ({ position }) => position,
});

const rosterCursorSchema = communityPartSchema.extend({
    version: countSchema,
    /** The server's checksum, once the list has been found to match it. */
    sum: countSchema.nullable(),
    /** How often the list was read again from its start. */
    pass: countSchema,
    /** The last epoch for which the counted members were matched with the signed roster. */
    epoch: countSchema,
});
export type RosterCursor = z.infer<typeof rosterCursorSchema>;

export const rosterCursors = defineCollection({
    name: "communityRosterCursors",
    schema: rosterCursorSchema,
    resident: true,
    key: communityOf,
});
