import { z } from "zod";

import { defineCollection } from "../core/database/index.ts";
import { mentionsSchema } from "./content.ts";

/** The sender of lines that the app itself writes, such as "devices changed". No peer can have it. */
export const SYSTEM_SENDER = "system";

export const RETRACTED_KIND = "retracted";

const messageSchema = z.object({
    id: z.string(),
    conversationId: z.string(),
    senderKey: z.string(),
    kind: z.string(),
    body: z.string(),
    data: z.string().nullable(),
    clock: z.int(),
    sentAt: z.number(),
    /** When it reached this device, by its own clock. One written here has none. */
    arrivedAt: z.number().optional(),
    state: z.enum(["queued", "sent", "delivered", "failed"]),
    /** Why it failed. */
    failure: z.string().nullable(),
    /** A deleted message stays as an empty record, so that a second copy is not shown. */
    deleted: z.boolean(),
    /** True of a placeholder, which holds the edits and annotations that arrived before their message. */
    awaited: z.boolean().optional(),
    /** The edit that gave it its present body. */
    edit: z.object({ id: z.string(), clock: z.int() }).optional(),
    /** Those of its present body. */
    mentions: mentionsSchema.optional(),
    /** When it disappears, by this device's clock. */
    expiresAt: z.int().optional(),
    /** Where this device's search index has it. */
    searchPage: z.int().optional(),
});
export type Message = z.infer<typeof messageSchema>;
export type MessageRef = Pick<Message, "conversationId" | "id" | "senderKey">;

export interface StoredAnnotation {
    clock: number;
    place?: number;
    senderKey: string;
}

/** Checked in place: a poll's list is saved once for each vote, and a schema would copy every entry each time. */
const annotationsSchema = z.custom<StoredAnnotation[]>(
    (list) =>
        Array.isArray(list) &&
        list.every(
            (one: null | Partial<StoredAnnotation>) =>
                typeof one?.senderKey === "string" &&
                Number.isSafeInteger(one.clock),
        ),
);

/** Every other field of a stored message is a list of annotations, as `Annotations` keeps them. */
export function annotationsOf(
    message: Message,
): Partial<Record<string, StoredAnnotation[]>> {
    return Object.fromEntries<unknown>(
        Object.entries(message).filter(([name]) => !isMessageField(name)),
    ) as ReturnType<typeof annotationsOf>;
}

export function isMessageField(name: string): boolean {
    return name in messageSchema.shape;
}

export function messageKey({
    conversationId,
    id,
    senderKey,
}: MessageRef): string {
    return `${id} ${senderKey} ${conversationId}`;
}

/** All that is remembered of a deleted message. */
export function tombstone({
    conversationId,
    id,
    senderKey,
}: MessageRef): Message {
    return {
        id,
        conversationId,
        senderKey,
        kind: "",
        body: "",
        data: null,
        clock: 0,
        sentAt: 0,
        state: "delivered",
        failure: null,
        deleted: true,
    };
}

/** What stays in the place of a message that its author deleted for everyone. */
export function retracted(message: Message): Message {
    // Parsing drops the annotations.
    const { edit, mentions, ...rest } = messageSchema.parse(message);
    const state = message.state === "delivered" ? "delivered" : "sent";
    return { ...rest, kind: RETRACTED_KIND, body: "", data: null, state };
}

/** False of this person's own messages and of the app's own lines. */
export function isFromOthers(
    { senderKey }: Pick<Message, "senderKey">,
    ownKey: string,
): boolean {
    return senderKey !== ownKey && senderKey !== SYSTEM_SENDER;
}

/** Whether there is anything in it for this person to read. */
export function isReadable(
    message: Pick<Message, "kind" | "senderKey">,
    ownKey: string,
): boolean {
    return isFromOthers(message, ownKey) && message.kind !== RETRACTED_KIND;
}

/** Oldest first, and the same on every device. */
export function compareMessages(
    a: Pick<Message, "clock" | "id">,
    b: Pick<Message, "clock" | "id">,
): number {
    return a.clock - b.clock || Number(a.id > b.id) - Number(a.id < b.id);
}

/** The scope of a conversation's tombstones. A channel has its own, so that deleting the channel can find them. */
export function tombstonesOf(conversationId: string): string {
    return typeOf(conversationId) === "channel" ? `-${conversationId}` : "";
}

export const messages = defineCollection<Message>({
    name: "messages",
    schema: messageSchema.catchall(annotationsSchema),
    key: messageKey,
    scope: ({ conversationId, deleted }) =>
        deleted ? tombstonesOf(conversationId) : conversationId,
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
    /** When its latest message arrived or was written here. No sender's clock decides it. */
    activeAt: z.number().optional(),
    /** Deleted, and so out of the list until someone writes in it. */
    hidden: z.boolean().optional(),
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

const readMarkSchema = z.object({
    conversationId: z.string(),
    clock: z.int(),
    deviceId: z.string(),
    /** How far it was ever moved back. Sync adds this to the clock, so that such a move is not undone. */
    rewound: z.int().optional(),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

/** How far the person has read, and on which device. */
export const readMarks = defineCollection({
    name: "readMarks",
    schema: readMarkSchema,
    resident: true,
    key: ({ conversationId }) => conversationId,
});

/** How long a conversation's new messages last. Zero is for ever. */
export const timers = defineCollection({
    name: "timers",
    schema: z.object({
        conversationId: z.string(),
        seconds: z.int(),
        clock: z.int(),
    }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});

/** Disappearing messages, soonest first. */
export const expiries = defineCollection({
    name: "expiries",
    schema: messageSchema
        .pick({ conversationId: true, id: true, senderKey: true })
        .extend({ at: z.int() }),
    key: messageKey,
    position: ({ at }) => at,
});

const PREVIEW_CHARACTERS = 120;

export function previewOf({
    body,
    clock,
    id,
    kind,
    senderKey,
    sentAt,
}: Message): Conversation["last"] {
    const preview =
        body.length > PREVIEW_CHARACTERS
            ? Array.from(body).slice(0, PREVIEW_CHARACTERS).join("")
            : body;
    return { id, senderKey, kind, body: preview, clock, sentAt };
}
