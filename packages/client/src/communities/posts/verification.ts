import { equalBytes, type Primitives, toHex } from "@ecmw/crypto";
import { postHash, postTag } from "@ecmw/crypto/communities";
import {
    type Cursor,
    type LoggedPost,
    may,
    type Role,
} from "@ecmw/wire/communities";

import type { CommunityScope } from "../formats/sealing.ts";

import { TEXT_KIND } from "../../conversations/index.ts";
import {
    editIn,
    isControl,
    openPost,
    type PostContent,
    tokenOf,
} from "../formats/post.ts";
import {
    type CommunityState,
    postRulesOf,
    segmentOf,
} from "../state/communityState.ts";
import { roleAt } from "../state/roles.ts";

/** A post with a valid signature, whose author has yet to be verified as a member. */
export interface SignedPost {
    author: string;
    channel: string;
    content: PostContent;
    /** The number of the entry that brought it. `seq` is lower for a post that an edit has replaced. */
    entrySeq: number;
    /** The epoch in which the author must have been a member. */
    epoch: number;
    /** For an edit, the number that its post first had. */
    firstSeq: number | undefined;
    /** Whether its tag is the one by which it can be deleted. That of a post of 0.1.0 is not. */
    hasOwnTag: boolean;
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
    const { channel, erased, firstSeq, seq, tag } = post;
    const segment = segmentOf(state, seq);
    const enforced = chained ? segment : state.eras.at(-1);
    if (!segment || !enforced || erased) return null;
    const opened = openPost(scope, postRulesOf(state, segment), post);
    if (!opened) return null;
    const { content, revision } = opened;
    const { epoch } = enforced;
    const author = toHex(opened.author);
    const role = roleAt(state, author, { epoch, seq });
    const isOwnerOnly = [segment, enforced].some(({ ownerOnly }) =>
        ownerOnly.includes(channel),
    );
    if (isOwnerOnly && !isControl(content) && !may(role, "announce"))
        return null;
    const hasOwnTag =
        tag ===
        postTag(scope.primitives, opened.author, tokenOf(scope, content));
    return {
        author,
        channel,
        content,
        entrySeq: seq,
        epoch,
        firstSeq,
        hasOwnTag,
        revision,
        role,
        seq,
        tag,
    };
}

/** An edit has replaced its post on the server, so it stands for both. Returns them newest first. */
export function withOriginal(post: SignedPost): SignedPost[] {
    const { content, firstSeq, seq } = post;
    const edit = editIn(content);

    if (!edit || !content.original) return [post];
    const original = {
        ...content,
        ...content.original,
        ...edit,
        kind: TEXT_KIND,
    };
    return [
        post,
        { ...post, content: original, seq: Math.min(firstSeq ?? seq, seq) },
    ];
}
