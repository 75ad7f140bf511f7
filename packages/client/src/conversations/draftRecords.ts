import { z } from "zod";

import type { Transaction } from "../core/database/index.ts";

import { defineCollection } from "../core/database/index.ts";
import { attachmentOf } from "./attachments/attachment.ts";
import { fileParts, partKey } from "./attachments/records.ts";
import { targetSchema } from "./extras.ts";

const draftSchema = z.object({
    conversationId: z.string(),
    text: z.string(),
    /** The text that the person's other devices have. The reply and the file stay on this one. */
    shared: z.string(),
    replyTo: targetSchema.optional(),
    /** `data` is the attachment as a message carries it. Its parts are stored under the id that the message will have. */
    file: targetSchema
        .extend({ data: z.string(), note: z.string(), title: z.string() })
        .optional(),
});
type Draft = z.infer<typeof draftSchema>;

export const draftRecords = defineCollection({
    name: "drafts",
    schema: draftSchema,
    resident: true,
    key: ({ conversationId }) => conversationId,
});

/** Keeps no record of an empty draft. */
export function changeDraft(
    tx: Transaction,
    conversationId: string,
    change: Partial<Draft>,
): void {
    const before = tx.peek(draftRecords, conversationId) ?? {
        conversationId,
        shared: "",
        text: "",
    };
    const after = { ...before, ...change };
    if (after.text || after.shared || after.replyTo || after.file)
        tx.put(draftRecords, after);
    else if (tx.peek(draftRecords, conversationId))
        tx.delete(draftRecords, conversationId);
}

/** Takes the file off a draft, with its parts. */
export function discardDraftFile(
    tx: Transaction,
    conversationId: string,
): void {
    const file = tx.peek(draftRecords, conversationId)?.file;
    if (!file) return;
    for (const index of attachmentOf(file)?.blobNames.keys() ?? [])
        tx.delete(fileParts, partKey({ ...file, conversationId }, index));
    changeDraft(tx, conversationId, { file: undefined });
}

export function discardDraft(tx: Transaction, conversationId: string): void {
    discardDraftFile(tx, conversationId);
    changeDraft(tx, conversationId, {
        replyTo: undefined,
        shared: "",
        text: "",
    });
}
