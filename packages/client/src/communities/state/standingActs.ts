import { z } from "zod";

import { countSchema, hexOf } from "@ecmw/wire";
import { communityIdSchema, postTagSchema } from "@ecmw/wire/communities";

import { defineCollection } from "../../core/database/index.ts";
import { actSchema } from "../formats/act.ts";

const verifiedActSchema = actSchema.extend({
    by: hexOf(32),
    /** The hash of its signed part, by which the owner's log adopts it. */
    digest: hexOf(32),
    epoch: countSchema,
    seq: countSchema,
    tag: postTagSchema,
});
/** An act whose author held the role for it. */
export type VerifiedAct = z.infer<typeof verifiedActSchema>;

/** The newest act on each subject, such as a pin or a suspension. */
export const standingActs = defineCollection({
    name: "communityStandingActs",
    schema: z.object({
        community: communityIdSchema,
        /** The server's `lastAct` when they were last fetched whole. */
        lastAct: countSchema,
        bySubject: z.record(z.string(), verifiedActSchema),
    }),
    resident: true,
    key: ({ community }) => community,
});
