import { z } from "zod";

import { countSchema, hexOf } from "@ecmw/wire";
import { channelIdSchema } from "@ecmw/wire/communities";

import { defineCollection } from "../../core/database/index.ts";
import { communityOf, communityPartSchema } from "../state/records.ts";
import { actRequestSchema } from "../writes/requests.ts";

const purgeSchema = communityPartSchema.extend({
    member: hexOf(32),
    /** The act's place and time, up to which the member's posts go. */
    seq: countSchema,
    at: countSchema,
    /** This account asked for it, and so tells the server which posts they are. */
    isOwn: z.boolean(),
    /** Whether this device has been through its history. */
    isDone: z.boolean(),
});
/** The deletion of all of one member's posts. */
export type Purge = z.infer<typeof purgeSchema>;

export const purgeKey = ({
    community,
    member,
}: Pick<Purge, "community" | "member">): string => `${community} ${member}`;

export const purges = defineCollection({
    name: "communityPurges",
    schema: purgeSchema,
    resident: true,
    key: purgeKey,
});

/** Kept for as long as the server keeps posts, to be issued again if it loses them. */
export const sentActs = defineCollection({
    name: "communitySentActs",
    schema: communityPartSchema.extend({
        label: z.string(),
        request: actRequestSchema,
        at: countSchema,
    }),
    key: ({ request }) => request.id,
    scope: communityOf,
    position: ({ at }) => at,
});

const logEntrySchema = communityPartSchema.extend({
    id: z.string(),
    /** Twice the place in the post log, and one more for a control record, which comes after its last post. */
    order: countSchema,
    at: countSchema,
    by: hexOf(32),
    /** A deed's or an action's type, or "purge", "dismiss" or "remove". */
    what: z.string(),
    member: hexOf(32).optional(),
    channel: channelIdSchema.optional(),
    seconds: countSchema.optional(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

/** Who did what. Only the owner's and the moderators' devices keep it. */
export const logEntries = defineCollection({
    name: "communityLogEntries",
    schema: logEntrySchema,
    key: ({ community, id }) => `${community} ${id}`,
    scope: communityOf,
    position: ({ order }) => order,
});
