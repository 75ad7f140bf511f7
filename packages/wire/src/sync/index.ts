import { z } from "zod";

import { bytesOf, bytesUpTo, hexOf } from "../codec.ts";
import { defineRoute } from "../route.ts";

export const MAX_SYNC_BYTES = 4 * 1024 * 1024;

/** The SHA-256 of a blob. A counter would tell the server how busy an account has been. */
const tagSchema = hexOf(32);
const blobSchema = bytesUpTo(MAX_SYNC_BYTES);

export const readSync = defineRoute({
    auth: "identity",
    carrier: "account",
    method: "GET",
    path: "/sync",
    params: z.object({ known: tagSchema.optional() }),
    reply: z.object({
        tag: tagSchema.nullable(),
        /** Left out when the tag is the known one. */
        blob: blobSchema.nullable(),
    }),
});

/** Compare-and-swap: refused with "sync_changed" unless the server still holds `replaces`. */
export const writeSync = defineRoute({
    auth: "identity",
    carrier: "account",
    method: "PUT",
    path: "/sync",
    maxBodyBytes: MAX_SYNC_BYTES + 1024,
    perMinute: 300,
    body: z.object({
        replaces: tagSchema.nullable(),
        blob: blobSchema,
        /** Replaces the account's pass, if the swap succeeds. */
        passHash: bytesOf(32).optional(),
    }),
});

/** Tells an account's devices that the blob has changed. */
export const syncFrame = z.object({ type: z.literal("sync"), tag: tagSchema });
export type SyncFrame = z.infer<typeof syncFrame>;
