import { z } from "zod";

import { bytesUpTo, hexOf } from "../codec.ts";
import { defineRoute } from "../route.ts";

const MIB = 1024 * 1024;

export const MAX_FILE_BYTES = 25 * MIB;
/** A file travels in parts of this size, which leaves one byte of a 512 KiB bucket for padding. */
export const FILE_PART_BYTES = MIB / 2 - 1;
export const MAX_BLOB_BYTES = MIB / 2 + 64;
export const BLOB_DAYS = 30;
export const DAILY_UPLOAD_BYTES = 250 * MIB;

/** The server names a blob by its hash, so a repeated upload is harmless and no name can be taken. */
export const putBlob = defineRoute({
    method: "POST",
    path: "/blobs",
    auth: "identity",
    body: z.object({ ciphertext: bytesUpTo(MAX_BLOB_BYTES) }),
    maxBodyBytes: MAX_BLOB_BYTES + 64,
});

/** Unsigned, so that the server is not told who reads a file. */
export const getBlob = defineRoute({
    method: "GET",
    path: "/blobs/:name",
    auth: "none",
    params: z.object({ name: hexOf(32) }),
    reply: z.object({ ciphertext: bytesUpTo(MAX_BLOB_BYTES) }),
    perMinute: 1200,
});
