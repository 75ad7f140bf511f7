import { z } from "zod";

import { contentSchema } from "../conversations/index.ts";
import { defineCollection } from "../core/database/index.ts";

const spanSchema = z.object({
    /** When the block was made. */
    at: z.number(),
    /** The clock of their last message that any of our devices has kept. */
    after: z.int(),
    /** Null while they are blocked. */
    upTo: z.int().nullable(),
});
export type BlockSpan = z.infer<typeof spanSchema>;

/** The stretches of a conversation's clock in which someone's messages are dropped, oldest first. It is synced. */
export const blockSpans = defineCollection({
    name: "blockSpans",
    schema: z.object({ chatKey: z.string(), spans: z.array(spanSchema) }),
    resident: true,
    key: ({ chatKey }) => chatKey,
});

const heldSchema = z.array(
    z.object({ content: contentSchema, heldAt: z.number() }),
);
export type Held = z.infer<typeof heldSchema>;

const blockedMailSchema = z.object({
    chatKey: z.string(),
    /** Control messages, which take effect at the unblock. */
    controls: heldSchema,
    /** Messages that another of our devices may have shown before it heard of the block. */
    disputed: heldSchema,
    /** The highest clock that has come from them. */
    newest: z.int(),
    /** The span's `after` when this device last finished reading its mailbox. Nothing up to it is let in any more. */
    settled: z.int().nullable(),
});
export type BlockedMail = z.infer<typeof blockedMailSchema>;

/** What this device has of someone while they are blocked. None of it is shown. */
export const blockedMail = defineCollection({
    name: "blockedMail",
    schema: blockedMailSchema,
    key: ({ chatKey }) => chatKey,
});
