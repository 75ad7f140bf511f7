import { equalBytes } from "@ecmw/crypto";

import { type CommunityState, postRulesOf } from "../state/communityState.ts";

/** The bans in force in `before` that `after` neither has nor has lifted since. */
export const lostBans = (
    before: CommunityState,
    after: CommunityState,
): CommunityState["bans"] =>
    before.bans.filter(
        (ban) =>
            !ban.lifted &&
            !after.bans.some(
                ({ epoch, key, lifted }) =>
                    key === ban.key && (!lifted || epoch >= ban.epoch),
            ),
    );

/** Whether `after` still uses an epoch key that `before` had replaced. */
export const usesRetiredKey = (
    before: CommunityState,
    after: CommunityState,
): boolean =>
    before.epochs
        .slice(0, -1)
        .some(({ key }) => equalBytes(key, postRulesOf(after).epochKey));

/**
 * The log forks when one of the owner's devices writes to a restored server before the lost records are back.
 * The branch signed last wins, so the server cannot undo records by serving one that once lost a race.
 * A member also waits until that branch has every ban of theirs and a fresh key, which `repeatLostRemovals` brings about.
 */
export function mayReplaceBranch(
    before: CommunityState,
    after: CommunityState,
    { isOwner }: { isOwner: boolean },
): boolean {
    if (after.signedAt <= before.signedAt) return false;
    return (
        isOwner ||
        (!usesRetiredKey(before, after) && lostBans(before, after).length === 0)
    );
}
