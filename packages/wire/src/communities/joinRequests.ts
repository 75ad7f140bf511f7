import { z } from "zod";

import { bytesOf, bytesUpTo } from "../codec.ts";
import { WRAP_BYTES } from "./members.ts";
import {
    communityIdSchema,
    publicKeySchema,
    signatureSchema,
} from "./records.ts";

/** An X25519 key and an ML-KEM-768 key. */
export const hybridKeysSchema = z.object({
    exchangeKey: bytesOf(32),
    kemKey: bytesOf(1184),
});

/** What someone with an approval link leaves for the owner and the moderators. The keys are the joiner's. */
export const joinRequestSchema = hybridKeysSchema.extend({
    invite: publicKeySchema,
    inviteSignature: signatureSchema,
    /** Their name, chat key and note, encrypted for the owner and the moderators. */
    note: bytesUpTo(3400),
    signature: signatureSchema,
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

/** A hybrid ciphertext for the joiner's keys, and the epoch key under its secret. */
export const joinerWrapSchema = bytesOf(32 + 1088 + WRAP_BYTES);

/** The approver's admission of a joiner for the current epoch, and that epoch's key. */
export const approvalSchema = z.object({
    signature: signatureSchema,
    wrap: joinerWrapSchema,
});
export type Approval = z.infer<typeof approvalSchema>;

/** To the owner and the moderators: a join request has come or gone. */
export const joinRequestsFrame = z.object({
    type: z.literal("community.joinRequests"),
    community: communityIdSchema,
});
