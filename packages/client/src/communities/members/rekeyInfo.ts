import type { MemberEntry } from "@ecmw/wire/communities";

import { answerGreeting } from "@ecmw/crypto/communities";

import type { MemberCredentials } from "../formats/sealing.ts";
import type { RekeyInfo } from "./records.ts";

import { admittedIn } from "../state/admissions.ts";
import { type CommunityState, listedIn } from "../state/communityState.ts";

/** Does all of the owner's public-key work for a member as their join arrives, so that a rotation needs none. */
export function rekeyInfoOf(
    owner: Omit<MemberCredentials, "self">,
    state: CommunityState,
    entry: MemberEntry,
    before: null | RekeyInfo | undefined,
): RekeyInfo {
    const { id, keys, primitives } = owner;
    const { active, admission, card, greeting, key } = entry;
    const { epoch } = state;
    const isListed = listedIn(owner, state, entry) === epoch;
    const isProven = isListed || admittedIn(owner, state, entry) === epoch;
    const belongs = active && (isProven || before?.counted === true);
    const pairwiseKey =
        before?.pairwiseKey ??
        (belongs && greeting
            ? answerGreeting(primitives, id, keys, key, greeting)
            : null);
    return {
        pairwiseKey,
        counted: belongs && pairwiseKey !== null,
        provenIn: isProven ? epoch : (before?.provenIn ?? -1),
        listedIn: isListed ? epoch : (before?.listedIn ?? -1),
        admission,
        card,
    };
}
