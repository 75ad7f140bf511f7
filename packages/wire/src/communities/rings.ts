import { z } from "zod";

import { bytesOf, countSchema } from "../codec.ts";
import { POST_RING_BYTES, RINGS_PER_ANSWER } from "./limits.ts";
import {
    channelIdSchema,
    communityIdSchema,
    postTagSchema,
    sequenceSchema,
} from "./records.ts";

/** All that a locked app is told of posts. */
export const ringsSchema = z.object({
    /** The community's present epoch. */
    epoch: countSchema,
    /** The number of its newest post. */
    last: sequenceSchema,
    /** Oldest first. */
    rings: z
        .array(
            z.object({
                channel: channelIdSchema,
                ring: bytesOf(POST_RING_BYTES),
                seq: sequenceSchema,
                tag: postTagSchema,
            }),
        )
        .max(RINGS_PER_ANSWER),
});
export type Rings = z.infer<typeof ringsSchema>;

/** New messages, for a socket that listens. */
export const ringsFrame = ringsSchema.extend({
    type: z.literal("community.rings"),
    community: communityIdSchema,
});
