import { z } from "zod";

import { bytesOf, countSchema, hexOf } from "@ecmw/wire";
import {
    channelIdSchema,
    erasureSchema,
    imageSchema,
    postTagSchema,
} from "@ecmw/wire/communities";

import { actSchema } from "../formats/act.ts";
import {
    erasedSchema,
    identitySchema,
    timerSchema,
} from "../formats/controlRecord.ts";

const ownerCommandSchema = z.discriminatedUnion("type", [
    z.object({
        type: z.literal("edit"),
        name: z.string().optional(),
        description: z.string().optional(),
        rules: z.string().optional(),
        slowsFirstDay: z.boolean().optional(),
        image: z.object({ key: bytesOf(32), sealed: imageSchema }).nullish(),
    }),
    z.object({
        type: z.literal("addChannel"),
        id: channelIdSchema,
        name: z.string(),
        ownerOnly: z.boolean(),
    }),
    z.object({
        type: z.literal("editChannel"),
        id: channelIdSchema,
        name: z.string().optional(),
        ownerOnly: z.boolean().optional(),
        timer: timerSchema.optional(),
    }),
    z.object({ type: z.literal("deleteChannel"), id: channelIdSchema }),
    z.object({
        type: z.literal("invite"),
        salt: hexOf(16),
        lifetime: countSchema.nullable(),
        maxUses: countSchema.nullable(),
        needsApproval: z.boolean().optional(),
    }),
    z.object({ type: z.literal("revoke"), key: hexOf(32) }),
    identitySchema.extend({ type: z.literal("remove"), key: hexOf(32) }),
    /** Rotates the key after a leave, a spent invite or a server restore. */
    z.object({
        type: z.literal("renew"),
        /** An epoch that must end even if the server sees no reason. */
        retire: countSchema.optional(),
    }),
    z.object({ type: z.literal("unban"), key: hexOf(32) }),
    z.object({ type: z.literal("appoint"), key: hexOf(32) }),
    z.object({ type: z.literal("dismiss"), key: hexOf(32) }),
    /** Only 0.1.0 queued these. */
    z.object({
        type: z.literal("erase"),
        post: erasedSchema,
        tags: z.array(postTagSchema),
    }),
]);
/** A change that the owner asks for. It becomes a control record only when it is sent, since the log may grow meanwhile. */
export type OwnerCommand = z.infer<typeof ownerCommandSchema>;

/** An act of the owner or a moderator. It is signed only when it is sent, since the signature names the newest record. */
export const actRequestSchema = actSchema.extend({
    type: z.literal("act"),
    id: z.uuid(),
    /** The epoch in which it was asked for. */
    epoch: countSchema,
    erases: erasureSchema.optional(),
});
export type ActRequest = z.infer<typeof actRequestSchema>;

export const writeRequestSchema = z.discriminatedUnion("type", [
    ownerCommandSchema,
    actRequestSchema,
    z.object({ type: z.literal("create") }),
    z.object({
        type: z.literal("join"),
        secret: bytesOf(32),
        note: z.string().default(""),
    }),
    /** The owner leaves only by deleting the community. */
    z.object({ type: z.literal("leave"), deletes: z.boolean() }),
]);
export type WriteRequest = z.infer<typeof writeRequestSchema>;
