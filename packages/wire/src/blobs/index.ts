import { z } from "zod";

import { bytesOf, bytesUpTo, countSchema, hexOf } from "../codec.ts";
import { defineRoute } from "../route.ts";

const MIB = 1024 * 1024;

export const MAX_FILE_BYTES = 25 * MIB;
/** A file travels in parts of this size, which leaves one byte of a 512 KiB bucket for padding. */
export const FILE_PART_BYTES = MIB / 2 - 1;
export const MAX_BLOB_BYTES = MIB / 2 + 64;
const MAX_FILE_PARTS = Math.ceil(MAX_FILE_BYTES / FILE_PART_BYTES);
export const BLOB_DAYS = 30;

/**
 * Unsigned, so that the server is not told who sends a file.
 * It names a blob by its hash, so a repeated upload is harmless and no name can be taken.
 */
export const putBlob = defineRoute({
    method: "POST",
    path: "/blobs",
    auth: "none",
    carrier: "http",
    body: z.object({
        ciphertext: bytesUpTo(MAX_BLOB_BYTES),
        /** The hash of the token that deletes it. Only the first upload's counts. */
        deleteHash: bytesOf(32),
    }),
    maxBodyBytes: MAX_BLOB_BYTES + 128,
    perMinute: 3000,
});

/** Unsigned, so that the server is not told who reads a file. */
export const getBlob = defineRoute({
    method: "GET",
    path: "/blobs/:name",
    auth: "none",
    carrier: "http",
    params: z.object({ name: hexOf(32) }),
    reply: z.object({ ciphertext: bytesUpTo(MAX_BLOB_BYTES) }),
    perMinute: 6000,
});

/** Unsigned, since a token is proof enough. The reply is the same whether or not it fits, or the blob is there. */
export const deleteBlobs = defineRoute({
    method: "POST",
    path: "/blobs/delete",
    auth: "none",
    carrier: "http",
    body: z.object({
        parts: z
            .array(z.object({ name: bytesOf(32), token: bytesOf(32) }))
            .min(1)
            .max(MAX_FILE_PARTS),
        /** For a disappearing post: the hour, counted from 1970, until which they stay. */
        expiresHour: countSchema.max(2 ** 31 - 1).optional(),
    }),
});
