import { z } from "zod";

import { bytesUpTo } from "../codec.ts";
import { MAX_POST_BYTES } from "./limits.ts";
import {
    channelIdSchema,
    hashSchema,
    postTagSchema,
    sequenceSchema,
} from "./records.ts";

/** The author is inside the ciphertext. */
export const sealedPostSchema = z.object({
    tag: postTagSchema,
    channel: channelIdSchema,
    ciphertext: bytesUpTo(MAX_POST_BYTES),
});
export type SealedPost = z.infer<typeof sealedPostSchema>;

export const loggedPostSchema = sealedPostSchema.extend({
    seq: sequenceSchema,
    previous: hashSchema,
    /** Set once the post is deleted: the hash of the ciphertext that is gone, which keeps the chain whole. */
    erased: hashSchema.nullable(),
});
export type LoggedPost = z.infer<typeof loggedPostSchema>;
