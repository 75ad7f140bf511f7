import { base64 } from "@scure/base";
import { z } from "zod";

import { fromHex, orNull } from "@ecmw/crypto";
import { bytesUpTo, hexOf } from "@ecmw/wire";
import {
    FILE_PART_BYTES,
    MAX_BLOB_BYTES,
    MAX_FILE_BYTES,
} from "@ecmw/wire/blobs";

import { defineCollection } from "../../core/database/index.ts";
import { cleanName } from "../../core/names.ts";
import { defineKind } from "../content.ts";
import { type Message, messageKey, type MessageRef } from "../records.ts";

const NAME_BYTES = 32;
const LONGEST_FILE_NAME = 120;
const side = z.int().positive().max(16_384);

/** The message's body is the caption, or the file's name when there is none. */
export const fileKind = defineKind(
    "file",
    z.object({
        name: z.string().max(2 * LONGEST_FILE_NAME),
        size: z.int().nonnegative().max(MAX_FILE_BYTES),
        key: hexOf(32),
        /** The names of its parts on the server, end to end. */
        blobs: z.base64(),
        /** Only for a JPEG that the app itself made. */
        photo: z.object({ width: side, height: side }).optional(),
    }),
);

export interface Attachment {
    blobNames: Uint8Array[];
    key: Uint8Array;
    name: string;
    photo: undefined | { height: number; width: number };
    size: number;
}

export function partCount(size: number): number {
    return Math.max(1, Math.ceil(size / FILE_PART_BYTES));
}

/** No folders, nothing hidden and no reversed text. A long name loses its middle, and keeps its extension. */
export function safeFileName(given: string): string {
    const name = Array.from(
        cleanName(given, Infinity)
            .replace(/[/\\:*?"<>|]/g, "_")
            .replace(/^[. ]+/, ""),
    );
    if (name.length > LONGEST_FILE_NAME)
        name.splice(100, name.length - LONGEST_FILE_NAME + 1, "…");
    return name.join("") || "file";
}

export function attachmentOf(
    message: Pick<Message, "data" | "kind">,
): Attachment | null {
    const file = fileKind.read(message);
    const names = file && orNull(() => base64.decode(file.blobs));
    if (!file || names?.length !== partCount(file.size) * NAME_BYTES)
        return null;
    return {
        blobNames: Array.from({ length: partCount(file.size) }, (_, index) =>
            names.subarray(index * NAME_BYTES, (index + 1) * NAME_BYTES),
        ),
        key: fromHex(file.key),
        name: safeFileName(file.name),
        photo: file.photo,
        size: file.size,
    };
}

export function partKey(ref: MessageRef, index: number): string {
    return `${index} ${messageKey(ref)}`;
}

/** A part as the server holds it. It goes when its message does. */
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
