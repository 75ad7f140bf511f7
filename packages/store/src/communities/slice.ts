import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { CommunityDetail } from "@ecmw/client/communities";

export interface CommunitiesState {
    /** Oldest first. */
    list: CommunityDetail[];
    /** JPEGs, by community. */
    images: Partial<Record<string, Uint8Array>>;
    /** The one that was last chosen in the rail. */
    shownId: null | string;
}

const initialState: CommunitiesState = { list: [], images: {}, shownId: null };

const slice = createSlice({
    name: "communities",
    initialState,
    reducers: {
        communitiesChanged: (
            state,
            { payload }: PayloadAction<Partial<CommunitiesState>>,
        ) => ({ ...state, ...payload }),
        showCommunity: (state, { payload }: PayloadAction<string>) => ({
            ...state,
            shownId: payload,
        }),
    },
});

export const { communitiesChanged, showCommunity } = slice.actions;

export const reducers = { communities: slice.reducer };
