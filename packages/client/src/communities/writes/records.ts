import { z } from "zod";

import { countSchema } from "@ecmw/wire";

import { defineCollection } from "../../core/database/index.ts";
import { communityPartSchema } from "../state/records.ts";
import { writeRequestSchema } from "./requests.ts";

const writeSchema = communityPartSchema.extend({
    id: z.string(),
    order: countSchema,
    intent: writeRequestSchema,
    label: z.string(),
    /** It repeats a removal or rotation that a restored server lost. If refused it stays queued, and no post is sent. */
    mustLand: z.boolean(),
    refusal: z.string().nullable(),
});
export type QueuedWrite = z.infer<typeof writeSchema>;

export const queuedWrites = defineCollection({
    name: "communityWrites",
    schema: writeSchema,
    resident: true,
    key: ({ id }) => id,
    position: ({ order }) => order,
});
