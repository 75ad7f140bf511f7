import { z } from "zod";

import { countSchema } from "../codec.ts";
import { POSTS_PER_PAGE } from "./limits.ts";
import { channelIdSchema } from "./records.ts";

const LONGEST_PACE = 3600;

/** The seconds between one member's posts that slow mode can ask for. Zero turns it off. */
export const PACES = [0, 10, 30, 60, 300, LONGEST_PACE] as const;
export const paceSchema = z.literal(PACES);
export type Pace = z.infer<typeof paceSchema>;

/** On their first day a member may post this many at once, and then one in every `FIRST_DAY_SECONDS`. */
export const FIRST_DAY_BURST = 5;
export const FIRST_DAY_SECONDS = 30;

/** What the server tells a sender who has to wait. */
export const slowdownSchema = z.object({
    /** The indexes of the batch's posts that came too early. It stored the others. */
    early: z.array(countSchema).max(POSTS_PER_PAGE),
    /** The milliseconds until the sender may post again, for each channel where that is not now. */
    waits: z.record(channelIdSchema, countSchema.max(LONGEST_PACE * 1000)),
});
export type Slowdown = z.infer<typeof slowdownSchema>;
