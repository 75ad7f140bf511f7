import { z } from "zod";

import { type InviteKeys, statements } from "@ecmw/crypto/communities";
import { bytesOf, bytesUpTo, countSchema, encode, tryDecode } from "@ecmw/wire";
import {
    hybridKeysSchema,
    sequenceSchema,
    signatureSchema,
} from "@ecmw/wire/communities";

import { imageRefSchema } from "./image.ts";
import {
    type CommunityScope,
    type MemberCredentials,
    openValue,
    sealValue,
} from "./sealing.ts";

const profileSchema = z.object({
    name: z.string(),
    description: z.string(),
    image: imageRefSchema.nullable(),
    expiresAt: countSchema.nullable(),
    isGroup: z.boolean().optional(),
});
const previewSchema = z.union([
    profileSchema.extend({ epoch: sequenceSchema, epochKey: bytesOf(32) }),
    /** For a link that needs approval. The joiner's note is encrypted to these keys. */
    profileSchema.extend({ noteKeys: hybridKeysSchema }),
]);
export type PreviewContent = z.infer<typeof previewSchema>;
const signedPreviewSchema = z.tuple([bytesUpTo(4096), signatureSchema]);

export function sealPreview(
    credentials: MemberCredentials,
    invite: InviteKeys,
    preview: PreviewContent,
): Uint8Array {
    const { id, keys, primitives } = credentials;
    const fields = { body: encode(preview), invite: invite.signing.publicKey };
    return sealValue(
        credentials,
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
    scope: CommunityScope,
    { previewKey, signing }: InviteKeys,
    ownerKey: Uint8Array,
    box: Uint8Array,
): null | PreviewContent {
    const { id, primitives } = scope;
    const signed = openValue(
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
