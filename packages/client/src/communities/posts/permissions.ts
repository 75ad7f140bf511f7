import { communityRefusal, may } from "@ecmw/wire/communities";

import type { CommunityStore } from "../state/store.ts";

export const REMOVED = "You were removed from this community.";

/** Why this person cannot post in the channel, or null if they can. Anyone may react, vote and delete in an announcement channel. */
export function readOnlyReason(
    { membership, role, state }: CommunityStore,
    channelId: string,
    { isControl = false } = {},
): null | string {
    const channel = state?.channels.find(({ id }) => id === channelId);
    if (membership.state === "removed") return REMOVED;
    if (membership.state === "deleted")
        return communityRefusal("community_deleted").message;
    if (membership.isSuspended) return communityRefusal("suspended").message;
    if (!channel) return communityRefusal("no_channel").message;
    return channel.ownerOnly && !isControl && !may(role, "announce")
        ? communityRefusal("owner_only").message
        : null;
}
