import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { GroupRequestView, InviteeView } from "@ecmw/client/groups";

export interface GroupRequestRow extends GroupRequestView {
    inviterName: string;
}

/** The groups themselves are in the communities' list. */
export interface GroupsState {
    invitees: InviteeView[];
    /** The name of whoever wrote each group's last post, by conversation. */
    lastAuthors: Partial<Record<string, string>>;
    requests: GroupRequestRow[];
}

const initialState: GroupsState = {
    invitees: [],
    lastAuthors: {},
    requests: [],
};

export const groupsSlice = createSlice({
    name: "groups",
    initialState,
    reducers: {
        groupsChanged: (_, { payload }: PayloadAction<GroupsState>) => payload,
    },
});

export const { groupsChanged } = groupsSlice.actions;
