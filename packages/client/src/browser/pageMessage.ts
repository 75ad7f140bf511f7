import { z } from "zod";

/** Room for the largest transaction that a node takes, written in hex. */
export const MAX_MESSAGE_LENGTH = 300_000;

const envelope = z.object({
    ecmw: z.literal(1),
    /** Random for each document, so that a reloaded page counts as a new one. */
    page: z.string().max(64),
});

const pageMessageSchema = z.discriminatedUnion("type", [
    envelope.extend({
        type: z.literal("hello"),
        url: z.string(),
        title: z.string(),
        /** The URL took the place of the last one in the page's history. */
        replaces: z.boolean().optional(),
    }),
    /** Only for the web build's history. A page can send it at will, so it is no proof of a touch. */
    envelope.extend({ type: z.literal("used") }),
    envelope.extend({ type: z.literal("bye") }),
    envelope.extend({
        type: z.literal("request"),
        id: z.int(),
        method: z.string().max(100),
        params: z.unknown().optional(),
    }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;

/** Returns undefined for anything that the provider script did not post. */
export function readPageMessage(data: unknown): PageMessage | undefined {
    if (typeof data !== "string" || data.length > MAX_MESSAGE_LENGTH)
        return undefined;
    try {
        return pageMessageSchema.safeParse(JSON.parse(data)).data;
    } catch {
        return undefined;
    }
}
