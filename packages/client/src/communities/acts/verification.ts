import { toHex } from "@ecmw/crypto";
import { type LoggedPost, objectionTo } from "@ecmw/wire/communities";

import type { CommunityScope } from "../formats/sealing.ts";
import type { VerifiedAct } from "../state/standingActs.ts";

import { openAct } from "../formats/act.ts";
import {
    type CommunityState,
    postRulesOf,
    segmentOf,
} from "../state/communityState.ts";
import { roleAt, roleOf } from "../state/roles.ts";

export function actDigest(
    { primitives }: CommunityScope,
    { act = new Uint8Array() }: LoggedPost,
): string {
    return toHex(primitives.sha256(act));
}

/**
 * An act counts if its author held the role for it at its place. The server may have inserted an unchained one later,
 * so the author of that must hold the role now as well, unless the owner's log has adopted it.
 */
export function verifyAct(
    scope: CommunityScope,
    state: CommunityState,
    post: LoggedPost,
    { chained }: { chained: boolean },
): null | VerifiedAct {
    const { seq, tag } = post;
    const segment = segmentOf(state, seq);
    const act = segment && openAct(scope, postRulesOf(state, segment), post);
    if (!act) return null;
    const { by, deed } = act;
    const { epoch } = segment;
    const digest = actDigest(scope, post);
    if (objectionTo(deed, by, (key) => roleAt(state, key, { epoch, seq })))
        return null;
    const isFixed = chained || state.adopted.includes(digest);
    if (!isFixed && objectionTo(deed, by, (key) => roleOf(state, key)))
        return null;
    return { ...act, digest, epoch, seq, tag };
}
