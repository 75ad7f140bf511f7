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
     * - `again`: read again after a server restore.
     * - `backlog`: from before this device joined. After its first page it becomes `older`.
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
});
export type PostLogProgress = z.infer<typeof progressSchema>;

export const postLogProgress = defineCollection({
    name: "communityFeeds",
    schema: progressSchema,
    resident: true,
    key: communityOf,
});

const ownPostSchema = communityPartSchema.extend({
    channel: channelIdSchema,
    content: contentSchema,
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

/** The clocks of a channel's unread posts that mention this person. */
export const unreadMentions = defineCollection({
    name: "communityMentions",
    schema: z.object({ conversationId: z.string(), clocks: z.array(z.int()) }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});
