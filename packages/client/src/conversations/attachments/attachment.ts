import { base64 } from "@scure/base";
import { z } from "zod";

import { concatBytes, fromHex, orNull, toHex } from "@ecmw/crypto";
import { hexOf } from "@ecmw/wire";
import { FILE_PART_BYTES, MAX_FILE_BYTES } from "@ecmw/wire/blobs";

import type { Message } from "../records.ts";

import { cleanName } from "../../core/names.ts";
import { addData, readData } from "../kind.ts";

const NAME_BYTES = 32;
const LONGEST_FILE_NAME = 120;
const side = z.int().positive().max(16_384);

/** A message of any kind can carry one file. These fields then stand beside its kind's own. */
const attachmentSchema = z.object({
    name: z.string().max(2 * LONGEST_FILE_NAME),
    size: z.int().nonnegative().max(MAX_FILE_BYTES),
    key: hexOf(32),
    /** The names of its parts on the server, concatenated. */
    blobs: z.base64(),
    /** Only for a JPEG that the app itself made. */
    photo: z.object({ width: side, height: side }).optional(),
});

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

export function withAttachment(
    data: null | string,
    { blobNames, key, name, photo, size }: Attachment,
): string {
    const blobs = base64.encode(concatBytes(...blobNames));
    return addData(data, { name, size, key: toHex(key), blobs, photo });
}

export function attachmentOf(
    message: Pick<Message, "data">,
): Attachment | null {
    const file = readData(attachmentSchema, message);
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
