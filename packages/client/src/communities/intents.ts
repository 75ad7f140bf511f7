import { z } from "zod";

import { bytesOf, countSchema, hexOf } from "@ecmw/wire";
import {
    channelIdSchema,
    imageSchema,
    postTagSchema,
} from "@ecmw/wire/communities";

import { erasedSchema, identitySchema, timerSchema } from "./formats.ts";

const decisionSchema = z.discriminatedUnion("type", [
    z.object({
        type: z.literal("edit"),
        name: z.string().optional(),
        description: z.string().optional(),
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
    }),
    z.object({ type: z.literal("revoke"), key: hexOf(32) }),
    identitySchema.extend({ type: z.literal("remove"), key: hexOf(32) }),
    /** A new key, after a leave, a spent invite or a restore from a backup. */
    z.object({
        type: z.literal("renew"),
        /** An epoch that must end even if the server sees no reason. */
        retire: countSchema.optional(),
    }),
    z.object({ type: z.literal("unban"), key: hexOf(32) }),
    z.object({
        type: z.literal("erase"),
        post: erasedSchema,
        tags: z.array(postTagSchema),
    }),
]);
/** What the owner wants. It becomes a record only as it is sent, on top of whatever the log holds by then. */
export type Decision = z.infer<typeof decisionSchema>;

export const intentSchema = z.discriminatedUnion("type", [
    decisionSchema,
    z.object({ type: z.literal("create") }),
    z.object({ type: z.literal("join"), secret: bytesOf(32) }),
    /** The owner leaves only by deleting the community. */
    z.object({ type: z.literal("leave"), deletes: z.boolean() }),
]);
export type Intent = z.infer<typeof intentSchema>;
