import type { CommunityDetail } from "@ecmw/client/communities";

import type { CommunitiesState } from "./slice.ts";

interface State {
    communities: CommunitiesState;
}

export function selectCommunity(
    { communities }: State,
    communityId: null | string,
): CommunityDetail | undefined {
    return communities.list.find(({ id }) => id === communityId);
}

/** The one beside the rail. */
export function selectShownCommunity(
    state: State,
): CommunityDetail | undefined {
    const { list, shownId } = state.communities;
    return selectCommunity(state, shownId) ?? list[0];
}

export function selectCommunityOfChannel(
    { communities }: State,
    conversationId: string,
): CommunityDetail | undefined {
    return communities.list.find(({ channels }) =>
        channels.some((channel) => channel.conversationId === conversationId),
    );
}

/** What asks for attention: unread posts, or only mentions where it is muted. */
export function badgeOf({ channels, muted }: CommunityDetail): number {
    return channels.reduce(
        (sum, channel) =>
            sum +
            (muted || channel.muted
                ? channel.mentionCount
                : channel.unreadCount),
        0,
    );
}

export function selectCommunitiesBadge({ communities }: State): number {
    return communities.list.reduce((sum, each) => sum + badgeOf(each), 0);
}

/** Nothing more will arrive, and only what this device kept can be read. */
export function hasEnded({ status }: CommunityDetail): boolean {
    return ["deleted", "refused", "removed"].includes(status);
}

export function mayManage(community: CommunityDetail): boolean {
    return (
        community.isOwner && ["creating", "member"].includes(community.status)
    );
}
