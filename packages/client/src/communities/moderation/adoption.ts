import { fromHex, toHex } from "@ecmw/crypto";
import { BANS_PER_ROTATION, rulesOf } from "@ecmw/wire/communities";

import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityState } from "../state/communityState.ts";
import type { CommunityStore } from "../state/store.ts";

import { moderatorsOf } from "../state/roles.ts";

export type NewBan = Pick<
    CommunityState["bans"][number],
    "chatKey" | "key" | "name" | "suspendedAt"
>;

/** The owner's own removal, if there is one, and then the suspensions that wait. */
export async function bansDue(
    { members, store }: { members: VerifiedMembers; store: CommunityStore },
    removed: NewBan | undefined,
): Promise<NewBan[]> {
    const keys = [
        ...new Set([
            ...(removed ? [removed.key] : []),
            ...store.suspendedKeys(),
        ]),
    ].slice(0, BANS_PER_ROTATION);
    await members.verifyUnknown(keys);
    return keys.map((key) => {
        const { chatKey = null, name = "" } =
            members.get(key) ?? (key === removed?.key ? removed : {});
        const suspendedAt = store.suspensionOf(key)?.seq;
        return {
            chatKey,
            key,
            name,
            ...(suspendedAt !== undefined && { suspendedAt }),
        };
    });
}

/**
 * For a rotation that ends a moderator's term: the digests of the former moderators' acts that stay in force.
 * A device that fetches them later could not otherwise tell them from ones that were dated back.
 */
export function actsToAdopt(
    store: CommunityStore,
    state: CommunityState,
    staying: string[],
    bans: NewBan[],
): Uint8Array[] | undefined {
    if (staying.length === moderatorsOf(state).length) return undefined;
    const staff = [toHex(state.ownerKey), ...staying];
    const orphans = Object.values(store.standing).flatMap((act) => {
        if (!act || staff.includes(act.by) || rulesOf(act.deed).undoes)
            return [];
        const { deed } = act;
        const isCompleted =
            deed.type === "suspend" &&
            (!store.suspensionOf(deed.member) ||
                bans.some(({ key }) => key === deed.member));
        return isCompleted ? [] : [fromHex(act.digest)];
    });
    return orphans;
}
