import { createSelector } from "@reduxjs/toolkit";

import type { CommunityDetail } from "@ecmw/client/communities";

import type { CommunitiesState } from "../communities/slice.ts";

interface State {
    communities: CommunitiesState;
}

export const selectGroups = createSelector(
    ({ communities }: State) => communities.list,
    (list) => list.filter(({ isGroup }) => isGroup),
);

/** Takes the id of a group's conversation, or the group's own while it has none yet. */
export function selectGroup(
    state: State,
    id: string,
): CommunityDetail | undefined {
    return selectGroups(state).find(
        (group) => group.id === id || group.channels[0]?.conversationId === id,
    );
}
