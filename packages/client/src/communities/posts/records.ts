import { z } from "zod";

import { countSchema } from "@ecmw/wire";
import {
    channelIdSchema,
    cursorSchema,
    hashSchema,
} from "@ecmw/wire/communities";

import { contentSchema } from "../../conversations/index.ts";
import { defineCollection } from "../../core/database/index.ts";
import { communityOf, communityPartSchema } from "../state/records.ts";

const postRangeSchema = z.object({
    /**
     * - `news`: posted since this device last looked. Only these notify.
     * - `again`: read again after a server restore, or to place what release 0.1.0 stored.
     * - `backlog`: from before this device first looked. It becomes `older` once it reaches what the person has read.
     * - `older`: fetched only when someone scrolls back.
     */
    kind: z.enum(["news", "again", "backlog", "older"]),
    top: countSchema,
    /** The trusted hash of post number `top`, or null if the chain down to it is broken. */
    hash: hashSchema.nullable(),
    /** The last post below the range. */
    floor: cursorSchema,
    /** The time at which to show a marker if posts turn out to be missing. */
    since: countSchema,
});
/** A run of posts that is yet to be fetched. */
export type PostRange = z.infer<typeof postRangeSchema>;

const progressSchema = communityPartSchema.extend({
    newest: cursorSchema,
    heardAt: countSchema,
    /** Newest first. */
    spans: z.array(postRangeSchema),
    /** Changes whenever the server is found restored, and again once it is repaired. */
    restores: countSchema,
    /** Absent while this device has posts that release 0.1.0 ordered by their authors' clocks, and no range to place them. */
    hasPlaces: z.literal(true).optional(),
    /** Set once those of their clocks that are far from their dates have been replaced. */
    isMended: z.literal(true).optional(),
});
export type PostLogProgress = z.infer<typeof progressSchema>;

export const postLogProgress = defineCollection({
    name: "communityFeeds",
    schema: progressSchema,
    resident: true,
    key: communityOf,
});

/** Whether the server may have posts that this device has not fetched. */
export function lacksPosts(progress: PostLogProgress | undefined): boolean {
    return progress?.spans.length !== 0;
}

export function lacksNews({ spans }: PostLogProgress): boolean {
    return spans.some(({ kind }) => kind === "news");
}

const ownPostSchema = communityPartSchema.extend({
    channel: channelIdSchema,
    content: contentSchema,
    /** It is sent again after a server restore, and must not ring twice. */
    isRepeat: z.boolean().optional(),
});
export type OwnPost = z.infer<typeof ownPostSchema>;

/** Not sealed yet, since the epoch may change before they are sent. */
export const queuedPosts = defineCollection({
    name: "communityQueuedPosts",
    schema: ownPostSchema,
    resident: true,
    key: ({ content }) => content.id,
    position: ({ content }) => content.clock,
});

/** Kept for as long as the server keeps posts, to be sent again if it loses them. */
export const sentPosts = defineCollection({
    name: "communitySentPosts",
    schema: ownPostSchema,
    key: ({ content }) => content.id,
    scope: communityOf,
    position: ({ content }) => content.sentAt,
});

/** A channel's unread mentions of this person. */
export const unreadMentions = defineCollection({
    name: "communityMentions",
    schema: z.object({
        conversationId: z.string(),
        /** Those that release 0.1.0 counted, until the log is read again. */
        clocks: z.array(z.int()),
        /** Each message's key, and the place of the post or edit that brought the mention. */
        posts: z
            .array(z.object({ key: z.string(), place: z.int() }))
            .optional(),
    }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});
