import { z } from "zod";

import { bytesUpTo, DAY } from "@ecmw/wire";
import { MAX_BLOB_BYTES } from "@ecmw/wire/blobs";

import type { Transaction } from "../../core/database/index.ts";

import { defineCollection } from "../../core/database/index.ts";
import { messageKey, type MessageRef, messages } from "../records.ts";
import { attachmentOf } from "./attachment.ts";

export function partKey(ref: MessageRef, index: number): string {
    return `${index} ${messageKey(ref)}`;
}

/** Sealed parts, as the server holds them. They are deleted with their message. */
export const fileParts = defineCollection({
    name: "fileParts",
    schema: z.object({ key: z.string(), blob: bytesUpTo(MAX_BLOB_BYTES) }),
    key: ({ key }) => key,
});

const uploadSchema = z.object({
    conversationId: z.string(),
    id: z.string(),
    senderKey: z.string(),
    sentAt: z.number(),
    partsSent: z.int(),
    /** Waits for Retry. */
    failed: z.boolean(),
});
export type Upload = z.infer<typeof uploadSchema>;

/** Files whose message is held back until the server has every part. */
export const uploads = defineCollection({
    name: "uploads",
    schema: uploadSchema,
    resident: true,
    key: messageKey,
    position: ({ sentAt }) => sentAt,
});

/** Returns false if the message has no upload to finish. */
export function resumeUpload(
    tx: Transaction,
    ref: MessageRef,
    now: number,
): boolean {
    const upload = tx.peek(uploads, messageKey(ref));
    if (!upload) return false;
    // Parts from another day would leave the server sooner than the rest.
    const partsSent = now - upload.sentAt > DAY ? 0 : upload.partsSent;
    tx.put(uploads, { ...upload, failed: false, partsSent });
    return true;
}

/** Saves a part that has just arrived. Returns false if its message was deleted or disappeared meanwhile. */
export async function saveFilePart(
    tx: Transaction,
    ref: MessageRef,
    index: number,
    blob: Uint8Array,
): Promise<boolean> {
    const message = await tx.get(messages, messageKey(ref));
    if (!message || !attachmentOf(message)) return false;
    tx.put(fileParts, { key: partKey(ref, index), blob });
    return true;
}
