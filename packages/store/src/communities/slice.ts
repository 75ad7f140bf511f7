import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { CommunityDetail } from "@ecmw/client/communities";

export interface CommunitiesState {
    /** Oldest first. */
    list: CommunityDetail[];
    /** JPEGs, by community. */
    images: Partial<Record<string, Uint8Array>>;
    /** The community that was last chosen in the rail. */
    chosenId: null | string;
}

const initialState: CommunitiesState = { list: [], images: {}, chosenId: null };

export const communitiesSlice = createSlice({
    name: "communities",
    initialState,
    reducers: {
        communitiesChanged: (
            state,
            { payload }: PayloadAction<Partial<CommunitiesState>>,
        ) => ({ ...state, ...payload }),
        chooseCommunity: (state, { payload }: PayloadAction<string>) => ({
            ...state,
            chosenId: payload,
        }),
    },
});

export const { communitiesChanged, chooseCommunity } = communitiesSlice.actions;
