import { createSelector } from "@reduxjs/toolkit";

import {
    type CommunityDetail,
    imitatedRole,
    type MemberView,
} from "@ecmw/client/communities";

import type { CommunitiesState } from "./slice.ts";

interface State {
    communities: CommunitiesState;
}

/** Those of the Communities tab. Groups show in Chats. */
export const selectCommunities = createSelector(
    ({ communities }: State) => communities.list,
    (list) => list.filter(({ isGroup }) => !isGroup),
);

export function selectCommunity(
    { communities }: State,
    communityId: null | string,
): CommunityDetail | undefined {
    return communities.list.find(({ id }) => id === communityId);
}

/** The community that is open beside the rail: the one last chosen, or else the first. */
export function selectChosenCommunity(
    state: State,
): CommunityDetail | undefined {
    const list = selectCommunities(state);
    return list.find(({ id }) => id === state.communities.chosenId) ?? list[0];
}

export function selectCommunityOfChannel(
    { communities }: State,
    conversationId: string,
): CommunityDetail | undefined {
    return communities.list.find(({ channels }) =>
        channels.some((channel) => channel.conversationId === conversationId),
    );
}

/** The first community whose owner or moderator this stranger could be taken for, and is not. */
export function findImitated(
    list: CommunityDetail[],
    chatKey: string,
    name: string,
): undefined | { community: string; role: MemberView["role"] } {
    for (const community of list) {
        const { staff } = community;
        const own = staff.find((each) => each.chatKey === chatKey);
        const role = imitatedRole({ name, role: own?.role ?? "member" }, staff);
        if (role) return { community: community.name, role };
    }
    return undefined;
}

/** Counts unread posts, or only mentions in a channel that does not notify of all. */
export function badgeOf({ channels }: CommunityDetail): number {
    return channels.reduce(
        (sum, channel) =>
            sum +
            (channel.level !== "all"
                ? channel.mentionCount
                : channel.unreadCount),
        0,
    );
}

export function selectCommunitiesBadge(state: State): number {
    return selectCommunities(state).reduce(
        (sum, each) => sum + badgeOf(each),
        0,
    );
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
