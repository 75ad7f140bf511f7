import { z } from "zod";

import { postTag, statements } from "@ecmw/crypto/communities";
import { bytesUpTo, encode, tryDecode } from "@ecmw/wire";
import {
    MAX_POST_BYTES,
    publicKeySchema,
    type SealedPost,
    sequenceSchema,
    signatureSchema,
} from "@ecmw/wire/communities";

import { type Content, contentSchema } from "../../conversations/index.ts";
import {
    type CommunityScope,
    type EpochKey,
    type MemberCredentials,
    openValue,
    sealValue,
} from "./sealing.ts";

/** What a post's signature binds it to. */
export interface PostRules extends EpochKey {
    /** The hash of the newest control record. */
    head: Uint8Array;
}

const postSchema = z.object({
    author: publicKeySchema,
    /** The revision of the author's card, so that readers learn of a new name. */
    revision: sequenceSchema,
    content: bytesUpTo(MAX_POST_BYTES),
    signature: signatureSchema,
});

export function sealPost(
    credentials: MemberCredentials,
    rules: PostRules,
    { channel, content }: { channel: string; content: Content },
    revision: number,
): SealedPost {
    const { id, keys, primitives, self } = credentials;
    const { publicKey, secret } = keys.signing;
    const tag = postTag(primitives, id, self.chatKey, content.id);
    const fields = { ...rules, channel, content: encode(content) };
    const ciphertext = sealValue(
        credentials,
        rules.epochKey,
        ["post", channel, tag],
        {
            author: publicKey,
            revision,
            content: fields.content,
            signature: statements.post.sign(primitives, secret, id, fields),
        },
    );
    return { tag, channel, ciphertext };
}

/** Returns null unless the author that it names signed it, for this channel and these rules. */
export function openPost(
    scope: CommunityScope,
    rules: PostRules,
    { channel, ciphertext, tag }: SealedPost,
): null | { author: Uint8Array; content: Content; revision: number } {
    const { id, primitives } = scope;
    const { epochKey } = rules;
    const post = openValue(
        scope,
        epochKey,
        ["post", channel, tag],
        postSchema,
        ciphertext,
    );
    if (!post) return null;
    const { author, revision, signature } = post;
    const fields = { ...rules, channel, content: post.content };
    if (!statements.post.verify(primitives, author, id, fields, signature))
        return null;
    const content = tryDecode(contentSchema, post.content);
    return content && { author, content, revision };
}
