import { createSelector } from "@reduxjs/toolkit";

import type { CommunityDetail } from "@ecmw/client/communities";

import { typeOf } from "@ecmw/client/conversations";

import type { GroupRequestRow, GroupsState } from "../groups/slice.ts";
import type { Chat, ChatsState } from "./slice.ts";

import { badgeOf } from "../communities/selectors.ts";
import { selectGroups } from "../groups/selectors.ts";

const selectById = ({ chats }: { chats: ChatsState }): ChatsState["byId"] =>
    chats.byId;

const selectDirect = createSelector(selectById, (byId) =>
    Object.values(byId).filter(
        (chat): chat is Chat => !!chat && typeOf(chat.id) === "direct",
    ),
);

/** A row of the Chats list. A group is `unfetched` until this device has its conversation. */
export type ChatListRow = { at: number; key: string } & (
    | { chat: Chat }
    | { request: GroupRequestRow }
    | { unfetched: CommunityDetail }
);

const selectRequests = ({
    groups,
}: {
    groups: GroupsState;
}): GroupRequestRow[] => groups.requests;

const selectGroupChats = createSelector(
    [selectById, selectGroups],
    (byId, groups) =>
        groups.flatMap(({ channels: [channel], joinedAt, name }): Chat[] => {
            const chat = channel && byId[channel.conversationId];
            if (!chat) return [];
            return [
                { ...chat, activeAt: chat.activeAt ?? joinedAt, title: name },
            ];
        }),
);

const isListed = ({ activeAt, relation }: Chat): boolean =>
    activeAt !== null && relation !== "blocked";

/** Direct chats and groups, latest first. */
export const selectChatList = createSelector(
    [selectDirect, selectGroupChats],
    (direct, groups) =>
        [...direct, ...groups]
            .filter(isListed)
            .sort(
                (a, b) =>
                    (b.activeAt ?? 0) - (a.activeAt ?? 0) ||
                    (b.last?.sentAt ?? 0) - (a.last?.sentAt ?? 0),
            ),
);

export const selectChatRows = createSelector(
    [selectChatList, selectGroups, selectRequests],
    (chats, groups, requests): ChatListRow[] =>
        [
            ...requests.map((request) => ({
                at: request.receivedAt,
                key: request.key,
                request,
            })),
            ...groups
                .filter(
                    ({ channels, id }) =>
                        channels.length === 0 &&
                        !requests.some(({ groupId }) => groupId === id),
                )
                .map((unfetched) => ({
                    at: unfetched.joinedAt,
                    key: unfetched.id,
                    unfetched,
                })),
            ...chats.map((chat) => ({
                at: chat.activeAt ?? 0,
                chat,
                key: chat.id,
            })),
        ].sort((a, b) => b.at - a.at),
);

/** Muted chats do not count. A group counts as a channel does, and a group request counts until it is answered. */
export const selectUnreadTotal = createSelector(
    [selectDirect, selectGroups, selectRequests],
    (chats, groups, requests) =>
        chats
            .filter((chat) => isListed(chat) && !chat.muted)
            .reduce((sum, chat) => sum + chat.unreadCount, 0) +
        groups.reduce((sum, group) => sum + badgeOf(group), 0) +
        requests.filter(({ isAccepted, problem }) => !isAccepted && !problem)
            .length,
);

function byTitle(chats: Chat[], relation: Chat["relation"]): Chat[] {
    return chats
        .filter((chat) => chat.relation === relation)
        .sort((a, b) => a.title.localeCompare(b.title));
}

export const selectBlocked = createSelector(selectDirect, (chats) =>
    byTitle(chats, "blocked"),
);

export const selectContacts = createSelector(selectDirect, (chats) =>
    byTitle(chats, "accepted"),
);

/** Contacts whose conversation was deleted. The Chats list has no row for them. */
export const selectContactsWithoutChat = createSelector(selectDirect, (chats) =>
    byTitle(
        chats.filter(({ activeAt }) => activeAt === null),
        "accepted",
    ),
);

/** The chats, groups and channels that hold an unread message. */
export const selectUnreadIds = createSelector(selectById, (byId) =>
    Object.values(byId).flatMap((chat) => (chat?.unreadCount ? [chat.id] : [])),
);
