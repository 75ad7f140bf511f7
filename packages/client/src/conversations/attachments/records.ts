import { z } from "zod";

import { bytesUpTo, DAY } from "@ecmw/wire";
import { BLOB_DAYS, MAX_BLOB_BYTES } from "@ecmw/wire/blobs";

import type { Transaction } from "../../core/database/index.ts";

import { defineCollection } from "../../core/database/index.ts";
import { InputError } from "../../core/errors.ts";
import {
    type Message,
    messageKey,
    type MessageRef,
    messages,
} from "../records.ts";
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

export function putFileParts(
    tx: Transaction,
    ref: MessageRef,
    blobs: Uint8Array[],
): void {
    for (const [index, blob] of blobs.entries())
        tx.put(fileParts, { key: partKey(ref, index), blob });
}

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

/** For a message that is sent again. Resolves to false if it needs no upload first. */
export async function resumeUpload(
    tx: Transaction,
    message: Message,
    now: number,
): Promise<boolean> {
    const upload = tx.peek(uploads, messageKey(message));
    // Parts from another day would leave the server sooner than the message.
    const isStale = now - message.sentAt > DAY;
    if (upload && !isStale) {
        tx.put(uploads, { ...upload, failed: false });
        return true;
    }
    const attachment = attachmentOf(message);
    if (!attachment || !isStale) return false;
    // Parts are saved in order, so a device that has the last has them all.
    const lastPart = partKey(message, attachment.blobNames.length - 1);
    if (await tx.get(fileParts, lastPart)) {
        tx.put(uploads, { ...message, failed: false, partsSent: 0 });
        return true;
    }
    if (now - message.sentAt < BLOB_DAYS * DAY) return false;
    throw new InputError(
        "This device does not have the file. Retry on the one that sent it, or delete it here.",
    );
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
