import { createSelector } from "@reduxjs/toolkit";

import { typeOf } from "@ecmw/client/conversations";

import type { Chat, ChatsState } from "./slice.ts";

const selectDirect = createSelector(
    ({ chats }: { chats: ChatsState }) => chats.byId,
    (byId) =>
        Object.values(byId).filter(
            (chat): chat is Chat => !!chat && typeOf(chat.id) === "direct",
        ),
);

/** The Chats list, latest first. */
export const selectChatList = createSelector(selectDirect, (chats) =>
    chats
        .filter((chat) => chat.activeAt !== null && chat.relation !== "blocked")
        .sort(
            (a, b) =>
                (b.activeAt ?? 0) - (a.activeAt ?? 0) ||
                (b.last?.sentAt ?? 0) - (a.last?.sentAt ?? 0),
        ),
);

/** Muted chats do not count. */
export const selectUnreadTotal = createSelector(selectChatList, (chats) =>
    chats.reduce((sum, chat) => sum + (chat.muted ? 0 : chat.unreadCount), 0),
);

function byTitle(chats: Chat[], relation: Chat["relation"]): Chat[] {
    return chats
        .filter((chat) => chat.relation === relation)
        .sort((a, b) => a.title.localeCompare(b.title));
}

export const selectBlocked = createSelector(selectDirect, (chats) =>
    byTitle(chats, "blocked"),
);

/** Contacts whose conversation was deleted. The Chats list has no row for them. */
export const selectContactsWithoutChat = createSelector(selectDirect, (chats) =>
    byTitle(
        chats.filter(({ activeAt }) => activeAt === null),
        "accepted",
    ),
);
