import { z } from "zod";

import { bytesOf, bytesUpTo, countSchema, hexOf } from "../codec.ts";
import { MAX_ACT_BYTES } from "./acts.ts";
import {
    MAX_POST_BYTES,
    POST_RING_BYTES,
    TOKENS_PER_ERASURE,
} from "./limits.ts";
import {
    channelIdSchema,
    hashSchema,
    postTagSchema,
    sequenceSchema,
} from "./records.ts";

const tokenSchema = hexOf(16);

/** The author is inside the ciphertext. */
const sealedPostSchema = z.object({
    tag: postTagSchema,
    channel: channelIdSchema,
    ciphertext: bytesUpTo(MAX_POST_BYTES),
    /** Makes it a moderator's act: an encoded `signedActSchema`. */
    act: bytesUpTo(MAX_ACT_BYTES).optional(),
});
export type SealedPost = z.infer<typeof sealedPostSchema>;

/** Posts for the server to erase: the sender's own, or those of the member whom an act is against. */
export const erasureSchema = z.object({
    tokens: z.array(tokenSchema).max(TOKENS_PER_ERASURE),
    /** For posts of 0.1.0, whose tags prove no author. They count only from the owner. */
    tags: z.array(postTagSchema).max(2 * TOKENS_PER_ERASURE),
});
export type Erasure = z.infer<typeof erasureSchema>;

/** A post as its author sends it. Apps skip one whose `isControl` is not true to its content, since the tag then differs. */
export const newPostSchema = sealedPostSchema.omit({ tag: true }).extend({
    token: tokenSchema,
    /** A reaction, a vote, a deletion or an act: nothing that shows as a post. */
    isControl: z.boolean(),
    /** An edit, which takes the place of the post with the same token. */
    replaces: z.boolean().optional(),
    /** For a disappearing post: the hour, counted from 1970, at which the server erases it. */
    expiresHour: countSchema.max(2 ** 31 - 1).optional(),
    erases: erasureSchema.optional(),
    /** What tells a locked app whether to ring. The server stores random bytes for anything but a new message. */
    ring: bytesOf(POST_RING_BYTES).optional(),
});
export type NewPost = z.infer<typeof newPostSchema>;

export const loggedPostSchema = sealedPostSchema.extend({
    seq: sequenceSchema,
    previous: hashSchema,
    /** Set once the post is deleted: the hash of the ciphertext that is gone, which keeps the chain whole. */
    erased: hashSchema.nullable(),
    /** For an edit: the number of the first post that it replaces. */
    firstSeq: sequenceSchema.optional(),
});
export type LoggedPost = z.infer<typeof loggedPostSchema>;
