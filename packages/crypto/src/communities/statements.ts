import type { Primitives } from "../primitives/types.ts";

import { uint32 } from "../bytes.ts";
import { labelled, type LabelPart } from "../label.ts";
import { sign, verify } from "../signatures.ts";

export interface Statement<Fields> {
    sign(
        primitives: Primitives,
        secret: Uint8Array,
        community: string,
        fields: Fields,
    ): Uint8Array;
    verify(
        primitives: Primitives,
        key: Uint8Array,
        community: string,
        fields: Fields,
        signature: Uint8Array,
    ): boolean;
}

/** A kind of Ed25519 signature. It covers the community's id, so it is valid in no other. */
function statement<Fields>(
    name: string,
    partsOf: (fields: Fields) => LabelPart[],
): Statement<Fields> {
    const label = `community ${name}`;
    const message = (community: string, fields: Fields): Uint8Array =>
        labelled(community, ...partsOf(fields));
    return {
        sign: (primitives, secret, community, fields) =>
            sign(primitives, secret, label, message(community, fields)),
        verify: (primitives, key, community, fields, signature) =>
            verify(
                primitives,
                key,
                label,
                message(community, fields),
                signature,
            ),
    };
}

/** Everything that is signed in a community, and by whom. */
export const statements = {
    /** By the owner or a moderator. The head is the hash of the newest control record, and the digest that of the sealed details. */
    act: statement<{
        deed: Uint8Array;
        digest: Uint8Array;
        head: Uint8Array;
        tag: string;
    }>("act", ({ deed, digest, head, tag }) => [head, tag, deed, digest]),
    /** By an open invite, or by the owner or moderator who approved the member. */
    admission: statement<{ epoch: number; member: Uint8Array }>(
        "admission",
        ({ epoch, member }) => [uint32(epoch), member],
    ),
    /** By the member. */
    card: statement<{ box: Uint8Array; epoch: number; revision: number }>(
        "card",
        ({ box, epoch, revision }) => [uint32(epoch), uint32(revision), box],
    ),
    /** By the owner, to delete the community. It is final, so it needs no place in the log. */
    closure: statement<null>("closure", () => []),
    /** By the member, so that the server cannot put its own KEM ciphertext in their place. */
    greeting: statement<Uint8Array>("greeting", (ciphertext) => [ciphertext]),
    /** By the joiner, so that the server cannot put its own KEM key in their place. */
    joinRequest: statement<{
        exchangeKey: Uint8Array;
        kemKey: Uint8Array;
        note: Uint8Array;
    }>("join request", ({ exchangeKey, kemKey, note }) => [
        exchangeKey,
        kemKey,
        note,
    ]),
    /** By an invite, over the key of a joiner who holds its link. Unlike an admission, it lets nobody in. */
    linkHolder: statement<Uint8Array>("link holder", (member) => [member]),
    /** By a listen key, over the socket's challenge. */
    listen: statement<Uint8Array>("listen", (challenge) => [challenge]),
    /** By the member, over a key that may hear ring tags in their name, and do nothing else. */
    listenKey: statement<Uint8Array>("listen key", (key) => [key]),
    /** By the author. The head is the hash of the newest control record. */
    post: statement<{
        channel: string;
        content: Uint8Array;
        epoch: number;
        head: Uint8Array;
    }>("post", ({ channel, content, epoch, head }) => [
        channel,
        uint32(epoch),
        head,
        content,
    ]),
    /** By the owner, so that another holder of the link cannot forge a preview. */
    preview: statement<{ body: Uint8Array; invite: Uint8Array }>(
        "preview",
        ({ body, invite }) => [invite, body],
    ),
    /** By the owner. */
    record: statement<Uint8Array>("record", (body) => [body]),
    /** By the member, over a socket's challenge: it is valid on that socket alone. */
    watch: statement<Uint8Array>("watch", (challenge) => [challenge]),
};
