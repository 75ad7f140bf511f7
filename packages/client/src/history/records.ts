import { z } from "zod";

import { defineCollection } from "../database/index.ts";

/** The sender of lines that the app itself writes, such as "devices changed". No peer can have it. */
export const SYSTEM_SENDER = "system";

const messageSchema = z.object({
    id: z.string(),
    conversationId: z.string(),
    senderKey: z.string(),
    kind: z.string(),
    body: z.string(),
    data: z.string().nullable(),
    clock: z.int(),
    sentAt: z.number(),
    state: z.enum(["queued", "sent", "delivered", "failed"]),
    /** Why it failed. */
    failure: z.string().nullable(),
    /** A deleted message stays as an empty record, so that a second copy is not shown. */
    deleted: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;
export type MessageRef = Pick<Message, "conversationId" | "id" | "senderKey">;

export function messageKey({
    conversationId,
    id,
    senderKey,
}: MessageRef): string {
    return `${id} ${senderKey} ${conversationId}`;
}

/** Oldest first, and the same on every device. */
export function compareMessages(
    a: Pick<Message, "clock" | "id">,
    b: Pick<Message, "clock" | "id">,
): number {
    return a.clock - b.clock || Number(a.id > b.id) - Number(a.id < b.id);
}

export const messages = defineCollection({
    name: "messages",
    schema: messageSchema,
    key: messageKey,
    scope: ({ conversationId, deleted }) => (deleted ? "" : conversationId),
    position: ({ clock }) => clock,
});

const conversationSchema = z.object({
    /** The peer's chat key for a direct chat. Any other id is a channel's. */
    id: z.string(),
    clock: z.int(),
    createdAt: z.number(),
    /** The newest message, with its body cut to a preview. */
    last: messageSchema
        .pick({
            body: true,
            clock: true,
            id: true,
            kind: true,
            senderKey: true,
            sentAt: true,
        })
        .nullable(),
    unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationType = "channel" | "direct";

export function typeOf(conversationId: string): ConversationType {
    return conversationId.startsWith("0x") ? "direct" : "channel";
}

export const conversations = defineCollection({
    name: "conversations",
    schema: conversationSchema,
    resident: true,
    key: ({ id }) => id,
});

/** How far the person has read, and on which device. */
export const readMarks = defineCollection({
    name: "readMarks",
    schema: z.object({
        conversationId: z.string(),
        clock: z.int(),
        deviceId: z.string(),
    }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});
