import { z } from "zod";

import {
    labelled,
    type Part,
    type Primitives,
    signAsIdentity,
    uint32,
    verifyIdentity,
} from "@ecmw/crypto";
import {
    type InviteKeys,
    type MemberKeys,
    openAs,
    postTag,
    sealAs,
    type SealedKind,
    statements,
} from "@ecmw/crypto/communities";
import { bytesOf, bytesUpTo, countSchema, encode, tryDecode } from "@ecmw/wire";
import {
    type Card,
    channelIdSchema,
    type ControlRecord,
    hashSchema,
    MAX_POST_BYTES,
    publicKeySchema,
    type SealedPost,
    sequenceSchema,
    signatureSchema,
    type SignedRecord,
} from "@ecmw/wire/communities";

import type { Self } from "../identity/index.ts";

import { targetSchema } from "../conversations/extras.ts";
import { type Content, contentSchema } from "../conversations/index.ts";

const TIE_LABEL = "community membership";

/** The community that something is sealed and signed for. */
export interface Scope {
    id: string;
    primitives: Primitives;
}

export interface Signer extends Scope {
    keys: MemberKeys;
    self: Pick<Self, "chat" | "chatKey">;
}

/** The rules that a post is made under. */
export interface PostRules {
    epoch: number;
    epochKey: Uint8Array;
    /** The hash of the newest control record. */
    head: Uint8Array;
}

export const timerSchema = z.tuple([countSchema, countSchema]);
export const identitySchema = z.object({
    chatKey: targetSchema.shape.senderKey.nullable(),
    name: z.string(),
});
export const erasedSchema = targetSchema.extend({ channel: channelIdSchema });
export const imageRefSchema = z.object({ hash: hashSchema, key: bytesOf(32) });
export type ImageRef = z.infer<typeof imageRefSchema>;

const noteSchema = z.object({
    /** By the owner's clock. It decides between two histories after a restore from a backup. */
    signedAt: countSchema,
    profile: z
        .object({
            name: z.string(),
            description: z.string(),
            imageKey: bytesOf(32).nullable(),
            /** In the layout's order: a name, and a timer's seconds and clock. */
            channels: z.array(z.tuple([z.string(), timerSchema.nullable()])),
        })
        .optional(),
    previousKey: bytesOf(32).optional(),
    banned: identitySchema.optional(),
    repair: z.boolean().optional(),
    erased: erasedSchema.optional(),
});
/** The encrypted part of a control record. */
export type Note = z.infer<typeof noteSchema>;

const claimSchema = z.object({
    name: z.string(),
    chatKey: bytesOf(65),
    tie: signatureSchema,
});
/** What a card says. The tie is the chat key's signature on the member's key. */
export type Claim = z.infer<typeof claimSchema>;

const postSchema = z.object({
    author: publicKeySchema,
    /** Of the author's card, so that readers learn of a new name. */
    revision: sequenceSchema,
    content: bytesUpTo(MAX_POST_BYTES),
    signature: signatureSchema,
});

const previewSchema = z.object({
    name: z.string(),
    description: z.string(),
    image: imageRefSchema.nullable(),
    expiresAt: countSchema.nullable(),
    epoch: sequenceSchema,
    epochKey: bytesOf(32),
});
export type Preview = z.infer<typeof previewSchema>;
const signedPreviewSchema = z.tuple([bytesUpTo(2048), signatureSchema]);

function seal(
    { id, primitives }: Scope,
    key: Uint8Array,
    [kind, ...place]: [SealedKind, ...Part[]],
    value: unknown,
): Uint8Array {
    return sealAs(primitives, key, kind, [id, ...place], encode(value));
}

function open<Value>(
    { id, primitives }: Scope,
    key: Uint8Array | undefined,
    [kind, ...place]: [SealedKind, ...Part[]],
    schema: z.ZodType<Value>,
    box: Uint8Array,
): null | Value {
    const bytes = key && openAs(primitives, key, kind, [id, ...place], box);
    return bytes ? tryDecode(schema, bytes) : null;
}

export function signRecord(
    signer: Signer,
    epochKey: Uint8Array,
    fields: Omit<ControlRecord, "community" | "format" | "sealed">,
    note: Note,
): SignedRecord {
    const { id, keys, primitives } = signer;
    const sealed = seal(signer, epochKey, ["record", uint32(fields.seq)], note);
    const body = encode({ format: 1, community: id, ...fields, sealed });
    const { secret } = keys.signing;
    return {
        body,
        signature: statements.record.sign(primitives, secret, id, body),
    };
}

export function openNote(
    scope: Scope,
    epochKey: Uint8Array,
    { sealed, seq }: ControlRecord,
): Note | null {
    return open(scope, epochKey, ["record", uint32(seq)], noteSchema, sealed);
}

export function signCard(
    signer: Signer,
    { epoch, epochKey }: Omit<PostRules, "head">,
    { name, revision }: { name: string; revision: number },
): Card {
    const { id, keys, primitives, self } = signer;
    const { publicKey, secret } = keys.signing;
    const member = labelled(id, publicKey);
    const claim: Claim = {
        name,
        chatKey: self.chat.publicKey,
        tie: signAsIdentity(primitives, self.chat.secret, TIE_LABEL, member),
    };
    const box = seal(signer, epochKey, ["card", publicKey], claim);
    const card = { epoch, revision, box };
    const signature = statements.card.sign(primitives, secret, id, card);
    return { ...card, signature };
}

/** Checks no signature. */
export function openCard(
    scope: Scope,
    epochKey: Uint8Array | undefined,
    member: Uint8Array,
    card: Card,
): Claim | null {
    return open(scope, epochKey, ["card", member], claimSchema, card.box);
}

export function isTied(
    { id, primitives }: Scope,
    member: Uint8Array,
    { chatKey, tie }: Claim,
): boolean {
    const message = labelled(id, member);
    return verifyIdentity(primitives, chatKey, TIE_LABEL, message, tie);
}

export function sealPost(
    signer: Signer,
    rules: PostRules,
    { channel, content }: { channel: string; content: Content },
    revision: number,
): SealedPost {
    const { id, keys, primitives, self } = signer;
    const { publicKey, secret } = keys.signing;
    const tag = postTag(primitives, id, self.chatKey, content.id);
    const fields = { ...rules, channel, content: encode(content) };
    const ciphertext = seal(signer, rules.epochKey, ["post", channel, tag], {
        author: publicKey,
        revision,
        content: fields.content,
        signature: statements.post.sign(primitives, secret, id, fields),
    });
    return { tag, channel, ciphertext };
}

/** Null unless the key that it names signed it, for this channel and under these rules. */
export function openPost(
    scope: Scope,
    rules: PostRules,
    { channel, ciphertext, tag }: SealedPost,
): null | { author: Uint8Array; content: Content; revision: number } {
    const { id, primitives } = scope;
    const { epochKey } = rules;
    const post = open(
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

export function sealPreview(
    signer: Signer,
    invite: InviteKeys,
    preview: Preview,
): Uint8Array {
    const { id, keys, primitives } = signer;
    const fields = { body: encode(preview), invite: invite.signing.publicKey };
    return seal(
        signer,
        invite.previewKey,
        ["preview"],
        [
            fields.body,
            statements.preview.sign(
                primitives,
                keys.signing.secret,
                id,
                fields,
            ),
        ],
    );
}

export function openPreview(
    scope: Scope,
    { previewKey, signing }: InviteKeys,
    ownerKey: Uint8Array,
    box: Uint8Array,
): null | Preview {
    const { id, primitives } = scope;
    const signed = open(
        scope,
        previewKey,
        ["preview"],
        signedPreviewSchema,
        box,
    );
    if (!signed) return null;
    const [body, signature] = signed;
    const fields = { body, invite: signing.publicKey };
    return statements.preview.verify(
        primitives,
        ownerKey,
        id,
        fields,
        signature,
    )
        ? tryDecode(previewSchema, body)
        : null;
}
