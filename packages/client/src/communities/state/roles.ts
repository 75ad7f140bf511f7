import type { Role } from "@ecmw/wire/communities";

import { toHex } from "@ecmw/crypto";

import type { CommunityState } from "./communityState.ts";

/** Where an entry stands in the post log. */
export interface Place {
    epoch: number;
    seq: number;
}

/** The member keys of the present moderators, the longest-serving first. */
export function moderatorsOf({ terms }: CommunityState): string[] {
    return terms
        .filter(({ endEpoch }) => endEpoch === null)
        .map(({ key }) => key);
}

export function roleAt(
    { ownerKey, terms }: CommunityState,
    key: string,
    { epoch, seq }: Place,
): Role {
    const isModerator = terms.some(
        (term) =>
            term.key === key &&
            term.afterPost < seq &&
            term.epoch <= epoch &&
            epoch < (term.endEpoch ?? Infinity),
    );
    if (isModerator) return "moderator";
    return key === toHex(ownerKey) ? "owner" : "member";
}

export function roleOf(state: CommunityState, key: string): Role {
    return roleAt(state, key, { epoch: state.epoch, seq: Infinity });
}

/** Only a rotation unmakes a moderator, so whoever held a role in an epoch held it at the epoch's end. */
export function wasStaffIn(
    state: CommunityState,
    key: string,
    epoch: number,
): boolean {
    return roleAt(state, key, { epoch, seq: Infinity }) !== "member";
}
