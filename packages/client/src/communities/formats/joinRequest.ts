import { z } from "zod";

import type { KeyPair } from "@ecmw/crypto";
import type { JoinRequest } from "@ecmw/wire/communities";

import {
    hybridPublicKeys,
    type HybridPublicKeys,
    isSignedJoinRequest,
    openNote,
    sealNote,
    statements,
} from "@ecmw/crypto/communities";
import { encode, tryDecode } from "@ecmw/wire";

import type { CommunityScope, MemberCredentials } from "./sealing.ts";

import {
    cardContentOf,
    cardContentSchema,
    provesChatKey,
} from "./memberCard.ts";

const noteContentSchema = cardContentSchema.extend({ note: z.string() });
type NoteContent = z.infer<typeof noteContentSchema>;

export function signJoinRequest(
    credentials: MemberCredentials,
    { invite, noteKeys }: { invite: KeyPair; noteKeys: HybridPublicKeys },
    { name, note }: Pick<NoteContent, "name" | "note">,
): JoinRequest {
    const { id, keys, primitives } = credentials;
    const { publicKey: member, secret } = keys.signing;
    const content: NoteContent = { ...cardContentOf(credentials, name), note };
    const fields = {
        ...hybridPublicKeys(primitives, keys.root),
        note: sealNote(
            primitives,
            { community: id, member },
            noteKeys,
            encode(content),
        ),
    };
    return {
        ...fields,
        invite: invite.publicKey,
        inviteSignature: statements.linkHolder.sign(
            primitives,
            invite.secret,
            id,
            member,
        ),
        signature: statements.joinRequest.sign(primitives, secret, id, fields),
    };
}

/** Returns null unless the member key signed the request, and the chat key in its note signed that member key. */
export function openJoinRequest(
    scope: CommunityScope,
    noteSecret: Uint8Array,
    member: Uint8Array,
    request: JoinRequest,
): NoteContent | null {
    const { id: community, primitives } = scope;
    const joiner = { community, member };
    if (!isSignedJoinRequest(primitives, joiner, request)) return null;
    const bytes = openNote(primitives, joiner, noteSecret, request.note);
    const content = bytes && tryDecode(noteContentSchema, bytes);
    return content && provesChatKey(scope, member, content) ? content : null;
}
