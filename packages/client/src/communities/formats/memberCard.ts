import { z } from "zod";

import { labelled, signAsIdentity, verifyIdentity } from "@ecmw/crypto";
import { statements } from "@ecmw/crypto/communities";
import { bytesOf } from "@ecmw/wire";
import { type MemberCard, signatureSchema } from "@ecmw/wire/communities";

import {
    type CommunityScope,
    type EpochKey,
    type MemberCredentials,
    openValue,
    sealValue,
} from "./sealing.ts";

const TIE_LABEL = "community membership";

export const cardContentSchema = z.object({
    name: z.string(),
    chatKey: bytesOf(65),
    tie: signatureSchema,
});
/** The encrypted part of a card. `tie` is the chat key's signature on the member key. */
export type CardContent = z.infer<typeof cardContentSchema>;

export function cardContentOf(
    { id, keys, primitives, self }: MemberCredentials,
    name: string,
): CardContent {
    const member = labelled(id, keys.signing.publicKey);
    return {
        name,
        chatKey: self.chat.publicKey,
        tie: signAsIdentity(primitives, self.chat.secret, TIE_LABEL, member),
    };
}

export function signCard(
    credentials: MemberCredentials,
    { epoch, epochKey }: EpochKey,
    { name, revision }: { name: string; revision: number },
): MemberCard {
    const { id, keys, primitives } = credentials;
    const { publicKey, secret } = keys.signing;
    const content = cardContentOf(credentials, name);
    const box = sealValue(credentials, epochKey, ["card", publicKey], content);
    const card = { epoch, revision, box };
    const signature = statements.card.sign(primitives, secret, id, card);
    return { ...card, signature };
}

/** Only decrypts. The caller verifies the card's signature and calls `provesChatKey`. */
export function openCard(
    scope: CommunityScope,
    epochKey: Uint8Array | undefined,
    member: Uint8Array,
    card: MemberCard,
): CardContent | null {
    return openValue(
        scope,
        epochKey,
        ["card", member],
        cardContentSchema,
        card.box,
    );
}

/** Whether the card's chat key signed this member key. */
export function provesChatKey(
    { id, primitives }: CommunityScope,
    member: Uint8Array,
    { chatKey, tie }: CardContent,
): boolean {
    const message = labelled(id, member);
    return verifyIdentity(primitives, chatKey, TIE_LABEL, message, tie);
}
