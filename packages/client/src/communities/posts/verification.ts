import type { Cursor, LoggedPost, Role } from "@ecmw/wire/communities";

import { equalBytes, type Primitives, toHex } from "@ecmw/crypto";
import { postHash } from "@ecmw/crypto/communities";

import type { Content } from "../../conversations/index.ts";
import type { CommunityScope } from "../formats/sealing.ts";

import { openPost } from "../formats/post.ts";
import { type CommunityState, postRulesOf } from "../state/communityState.ts";
import { roleAt } from "../state/roles.ts";

/** A post with a valid signature, whose author has yet to be verified as a member. */
export interface SignedPost {
    author: string;
    channel: string;
    content: Content;
    /** The epoch in which the author must have been a member. */
    epoch: number;
    revision: number;
    /** The author's, at the post's place. */
    role: Role;
    seq: number;
    tag: string;
}

/**
 * Whether a post is in the chain that the owner signed: each control record names the last post before it,
 * which fixes all earlier ones. `trusted` is the cursor that the post above this one named.
 * Nothing is signed yet about a post after the newest record, so it counts as chained.
 */
export function isChained(
    primitives: Primitives,
    { eras: segments }: CommunityState,
    post: LoggedPost,
    trusted: Cursor | null,
): boolean {
    if (post.seq > (segments.at(-1)?.after.seq ?? 0)) return true;
    const named = segments.findLast(
        ({ after }) => after.seq <= post.seq,
    )?.after;
    const expected = named?.seq === post.seq ? named : trusted;
    return (
        expected?.seq === post.seq &&
        equalBytes(expected.hash, postHash(primitives, post))
    );
}

/**
 * Decrypts a post and verifies its signature against the rules of its segment.
 * The server may have inserted an unchained post later, so that one must also pass the current rules.
 */
export function verifyPost(
    scope: CommunityScope,
    state: CommunityState,
    post: LoggedPost,
    { chained }: { chained: boolean },
): null | SignedPost {
    const { channel, erased, seq, tag } = post;
    const segment = state.eras.findLast(({ after }) => after.seq < seq);
    const enforced = chained ? segment : state.eras.at(-1);
    if (!segment || !enforced || erased) return null;
    const opened = openPost(scope, postRulesOf(state, segment), post);
    if (!opened) return null;
    const isOwnerOnly = [segment, enforced].some(({ ownerOnly }) =>
        ownerOnly.includes(channel),
    );
    if (isOwnerOnly && !equalBytes(opened.author, state.ownerKey)) return null;
    const author = toHex(opened.author);
    return {
        ...opened,
        author,
        role: roleAt(state, author, { epoch: enforced.epoch, seq }),
        seq,
        channel,
        epoch: enforced.epoch,
        tag,
    };
}
