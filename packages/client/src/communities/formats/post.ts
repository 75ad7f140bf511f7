import { z } from "zod";

import { deleteToken, postTag, statements } from "@ecmw/crypto/communities";
import { bytesUpTo, countSchema, encode, tryDecode } from "@ecmw/wire";
import {
    MAX_POST_BYTES,
    type NewPost,
    publicKeySchema,
    type SealedPost,
    sequenceSchema,
    signatureSchema,
} from "@ecmw/wire/communities";

import {
    type Content,
    contentSchema,
    editKind,
} from "../../conversations/index.ts";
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

const postContentSchema = contentSchema.extend({
    /** With an edit: the rest of the text that it replaces, for readers who never saw that. */
    original: contentSchema
        .pick({ clock: true, data: true, sentAt: true })
        .optional(),
    /** When a disappearing post's time is up, by the server's clock. */
    endsAt: countSchema.optional(),
});
export type PostContent = z.infer<typeof postContentSchema>;

/** Nothing that shows as a post, or changes the text of one. */
export function isControl(content: Content): boolean {
    return content.body === null && content.kind !== editKind.name;
}

/** Content with a body is a message, whatever its kind says. */
export function editIn(content: Content): ReturnType<typeof editKind.read> {
    return content.body === null ? editKind.read(content) : null;
}

/** What the server makes a post's tag from. An edit has the tag of the post that it replaces. */
export function tokenOf(
    { id, primitives }: CommunityScope,
    content: Content,
): Pick<NewPost, "isControl" | "token"> {
    const edit = editIn(content);
    return {
        isControl: isControl(content),
        token: deleteToken(primitives, id, (edit ?? content).id),
    };
}

export function sealPost(
    credentials: MemberCredentials,
    rules: PostRules,
    { channel, content }: { channel: string; content: PostContent },
    revision: number,
): NewPost & SealedPost {
    const { id, keys, primitives } = credentials;
    const { publicKey, secret } = keys.signing;
    const token = tokenOf(credentials, content);
    const tag = postTag(primitives, publicKey, token);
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
    return { ...token, tag, channel, ciphertext };
}

/** Returns null unless the author that it names signed it, for this channel and these rules. */
export function openPost(
    scope: CommunityScope,
    rules: PostRules,
    { channel, ciphertext, tag }: SealedPost,
): null | { author: Uint8Array; content: PostContent; revision: number } {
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
    const content = tryDecode(postContentSchema, post.content);
    return content && { author, content, revision };
}
