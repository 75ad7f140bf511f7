import { z } from "zod";

import type { Transaction } from "../core/database/index.ts";

import { defineCollection } from "../core/database/index.ts";
import { attachmentOf } from "./attachments/attachment.ts";
import { fileParts } from "./attachments/records.ts";
import { targetSchema } from "./extras.ts";

const draftSchema = z.object({
    conversationId: z.string(),
    text: z.string(),
    /** The text that the person's other devices have. The reply and the file stay on this one. */
    shared: z.string(),
    replyTo: targetSchema.optional(),
    /** `data` is the attachment as a message carries it. The rest is how the composer describes it. */
    file: z
        .object({ data: z.string(), note: z.string(), title: z.string() })
        .optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export const draftRecords = defineCollection({
    name: "drafts",
    schema: draftSchema,
    resident: true,
    key: ({ conversationId }) => conversationId,
});

/** Where `fileParts` has each part of a draft's file. */
export function draftPartKeys({
    conversationId,
    file,
}: Pick<Draft, "conversationId" | "file">): string[] {
    const names = (file && attachmentOf(file)?.blobNames) ?? [];
    return names.map((_, index) => `${index} draft ${conversationId}`);
}

/** Keeps no record of an empty draft, and no parts of a file that was taken off. */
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
    if (after.file !== before.file)
        for (const key of draftPartKeys(before)) tx.delete(fileParts, key);
    if (after.text || after.shared || after.replyTo || after.file)
        tx.put(draftRecords, after);
    else if (tx.peek(draftRecords, conversationId))
        tx.delete(draftRecords, conversationId);
}

export function discardDraft(tx: Transaction, conversationId: string): void {
    changeDraft(tx, conversationId, {
        file: undefined,
        replyTo: undefined,
        shared: "",
        text: "",
    });
}
