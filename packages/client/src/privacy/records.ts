import { z } from "zod";

import { countSchema, hexOf } from "@ecmw/wire";
import { communityIdSchema } from "@ecmw/wire/communities";

import { defineCollection, ONLY } from "../core/database/index.ts";

const deletionSchema = z.object({
    isAccountDeleted: z.boolean(),
    memberships: z.array(
        z.object({
            id: communityIdSchema,
            salt: hexOf(16),
            joinedAt: countSchema,
            isEnded: z.boolean(),
        }),
    ),
});
export type DeletionRecord = z.infer<typeof deletionSchema>;

/** How far the account's deletion has come. The vault holds the mark that it has begun. */
export const deletionRecord = defineCollection({
    name: "accountDeletion",
    schema: deletionSchema,
    resident: true,
    key: () => ONLY,
});
