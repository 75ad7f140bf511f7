import { z } from "zod";

import { countSchema, hexOf } from "@ecmw/wire";
import {
    admissionSchema,
    communityIdSchema,
    imageSchema,
    publicKeySchema,
    rosterProofSchema,
    signatureSchema,
    signedRecordSchema,
} from "@ecmw/wire/communities";

import { defineCollection } from "../../core/database/index.ts";
import { communityStateSchema } from "./communityState.ts";

/** The base of every record that belongs to one community. */
export const communityPartSchema = z.object({ community: communityIdSchema });
export const communityOf = ({ community }: { community: string }): string =>
    community;

const syncedMembershipSchema = z.object({
    id: communityIdSchema,
    /** This account's member keys derive from it. It equals the id for anyone but the owner. */
    salt: hexOf(16),
    /** Null while a join waits for the network. */
    ownerKey: publicKeySchema.nullable(),
    /** The name at the time of joining, shown until the control log has been fetched. */
    name: z.string(),
    joinedAt: countSchema,
    /** Like the name, it counts until the control log has been fetched. */
    isGroup: z.boolean().optional(),
    /** Set from asking to join until a device of the account has been let in. */
    isAsking: z.boolean().optional(),
});
export type SyncedMembership = z.infer<typeof syncedMembershipSchema>;

/** All that is synced between the account's devices. The rest is derived from the phrase or fetched from the server. */
export const syncedMemberships = defineCollection({
    name: "memberships",
    schema: syncedMembershipSchema,
    resident: true,
    key: ({ id }) => id,
});

const membershipSchema = syncedMembershipSchema.extend({
    /** "new" waits for its creation or join to be sent, and "gone" is being erased from this device. The last three have asked to join. */
    state: z.enum([
        "new",
        "member",
        "removed",
        "deleted",
        "gone",
        "waiting",
        "declined",
        "lapsed",
    ]),
    size: countSchema,
    /** The epoch of a verified rotation whose key has not arrived. Nothing is posted under an earlier one. */
    epochSeen: countSchema,
    /** The card that this device last knew the server to have. */
    card: z.object({ name: z.string(), revision: countSchema }).nullable(),
    /** These three are kept to be sent again to a server that was restored from a backup. */
    admission: admissionSchema.nullable(),
    proof: rosterProofSchema.nullable(),
    closure: signatureSchema.nullable(),
    inviteUses: z.record(z.string(), countSchema),
    /** The server's word, which erases nothing. Only the owner's record ends the membership. */
    isSuspended: z.boolean().optional(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** This device's own record of each community that the account is in, or was in. Its released name is not "memberships", which is the synced one's. */
export const memberships = defineCollection({
    name: "communitySeats",
    schema: membershipSchema,
    resident: true,
    key: ({ id }) => id,
});

export function newMembership(
    synced: SyncedMembership,
    state: Membership["state"],
): Membership {
    return {
        ...synced,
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

export const communityStates = defineCollection({
    name: "communityCharters",
    schema: communityStateSchema,
    resident: true,
    key: ({ id }) => id,
});

/** Kept as signed, so that they can be sent again to a server that lost them. */
export const controlRecords = defineCollection({
    name: "communityRecords",
    schema: communityPartSchema.extend({
        seq: countSchema,
        signed: signedRecordSchema,
    }),
    key: ({ community, seq }) => `${community} ${seq}`,
    scope: communityOf,
    position: ({ seq }) => seq,
});

export const images = defineCollection({
    name: "communityImages",
    schema: communityPartSchema.extend({ sealed: imageSchema }),
    key: communityOf,
});
