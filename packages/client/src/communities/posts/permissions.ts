import { communityRefusal } from "@ecmw/wire/communities";

import type { CommunityStore } from "../state/store.ts";

export const REMOVED = "You were removed from this community.";

/** Why this person cannot post in the channel, or null if they can. */
export function readOnlyReason(
    { isOwner, membership, state }: CommunityStore,
    channelId: string,
): null | string {
    const channel = state?.channels.find(({ id }) => id === channelId);
    if (membership.state === "removed") return REMOVED;
    if (membership.state === "deleted")
        return communityRefusal("community_deleted").message;
    if (!channel) return communityRefusal("no_channel").message;
    return channel.ownerOnly && !isOwner
        ? communityRefusal("owner_only").message
        : null;
}
