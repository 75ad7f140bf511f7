import { z } from "zod";

import { toHex } from "@ecmw/crypto";
import { deleteToken, postTag, statements } from "@ecmw/crypto/communities";
import { countSchema, encode, hexOf, tryDecode } from "@ecmw/wire";
import {
    ACTS_CHANNEL,
    channelIdSchema,
    type Deed,
    deedSchema,
    type NewPost,
    type SealedPost,
    signedActSchema,
} from "@ecmw/wire/communities";

import type { PostRules } from "./post.ts";

import {
    type CommunityScope,
    type MemberCredentials,
    openValue,
    sealValue,
} from "./sealing.ts";

/** The part of an act that only members can read. */
const actDetailsSchema = z.object({
    /** By the server's clock, as its author knew it. */
    at: countSchema,
    /** The post that it deletes, pins or unpins. */
    post: z.object({ channel: channelIdSchema, id: z.uuid() }).optional(),
    /** The hash of the pinned post's ciphertext, which vouches for it where the chain cannot. */
    digest: hexOf(32).optional(),
    /** The pinned post's latest edit at the time. */
    edit: z.uuid().optional(),
    /** It deletes all of the member's posts up to here. */
    purges: z.boolean().optional(),
});

export const actSchema = z.object({
    deed: deedSchema,
    details: actDetailsSchema,
});
export type Act = z.infer<typeof actSchema>;

/** The same `actId` gives the same tag, so an act that is sent twice is stored once. */
export function sealAct(
    credentials: MemberCredentials,
    { epochKey, head }: PostRules,
    actId: string,
    act: { deed: Deed; details: Act["details"] },
): NewPost & SealedPost {
    const { id, keys, primitives } = credentials;
    const { publicKey: by, secret } = keys.signing;
    const token = {
        isControl: true,
        token: deleteToken(primitives, id, actId),
    };
    const tag = postTag(primitives, by, token);
    const ciphertext = sealValue(
        credentials,
        epochKey,
        ["act", tag],
        act.details,
    );
    const deed = encode(act.deed);
    const fields = { deed, digest: primitives.sha256(ciphertext), head, tag };
    const signature = statements.act.sign(primitives, secret, id, fields);
    return {
        ...token,
        tag,
        channel: ACTS_CHANNEL,
        ciphertext,
        act: encode({ by, deed, signature }),
    };
}

/** Returns null unless the member whom it names signed it under these rules, and this release knows its deed. */
export function openAct(
    scope: CommunityScope,
    { epochKey, head }: PostRules,
    { act, ciphertext, tag }: SealedPost,
): null | (Act & { by: string }) {
    const { id, primitives } = scope;
    const signed = act && tryDecode(signedActSchema, act);
    const deed = signed && tryDecode(deedSchema, signed.deed);
    if (!signed || !deed) return null;
    const fields = {
        deed: signed.deed,
        digest: primitives.sha256(ciphertext),
        head,
        tag,
    };
    if (
        !statements.act.verify(
            primitives,
            signed.by,
            id,
            fields,
            signed.signature,
        )
    )
        return null;
    // The server has enforced the deed, so it counts whatever the details hold.
    const details = openValue(
        scope,
        epochKey,
        ["act", tag],
        actDetailsSchema,
        ciphertext,
    ) ?? { at: 0 };
    return { by: toHex(signed.by), deed, details };
}
