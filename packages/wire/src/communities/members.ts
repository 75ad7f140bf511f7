import { z } from "zod";

import { bytesOf, bytesUpTo } from "../codec.ts";
import { publicKeySchema, sequenceSchema, signatureSchema } from "./records.ts";

export const WRAP_BYTES = 48;

/** A signature on a member's key. `invite` is the signer: an open invite, or the owner or moderator who approved them. */
export const admissionSchema = z.object({
    epoch: sequenceSchema,
    invite: publicKeySchema,
    signature: signatureSchema,
});
export type Admission = z.infer<typeof admissionSchema>;

/** A member's name and chat key, encrypted under an epoch's key and signed by the member. */
export const memberCardSchema = z.object({
    epoch: sequenceSchema,
    revision: sequenceSchema,
    box: bytesUpTo(600),
    signature: signatureSchema,
});
export type MemberCard = z.infer<typeof memberCardSchema>;

/** The owner gets the pairwise key from this: the member's signed KEM ciphertext, or after a restore a copy that the owner sealed. */
export const greetingSchema = bytesUpTo(1200);

/** A path from a member's key to the roster root that the owner signed for an epoch. */
export const rosterProofSchema = z.object({
    epoch: sequenceSchema,
    index: sequenceSchema,
    path: bytesUpTo(32 * 20),
});

export const memberEntrySchema = z.object({
    key: publicKeySchema,
    admission: admissionSchema.nullable(),
    /** Null for a former member of whom only the key is left. */
    card: memberCardSchema.nullable(),
    proof: rosterProofSchema.nullable(),
    /** Whether the server counts them as a current member. */
    active: z.boolean(),
    /** Sent to the owner alone. */
    greeting: greetingSchema.nullable(),
    version: sequenceSchema,
    /** The hour, counted from 1970, at which their first day ends. */
    newUntil: sequenceSchema.optional(),
});
export type MemberEntry = z.infer<typeof memberEntrySchema>;

/** An epoch's key, encrypted under one pairwise key. */
export const wrapSchema = bytesOf(WRAP_BYTES);
