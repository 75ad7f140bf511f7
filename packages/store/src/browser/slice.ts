import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type {
    Bookmark,
    SitePermission,
    SiteRequest,
} from "@ecmw/client/browser";

/** A page that the user asked for. Asking for the same one again makes a new visit. */
export interface Visit {
    id: number;
    url: string;
}

interface BrowserState {
    /** Undefined until they are loaded, which differs from an empty list. */
    bookmarks: Bookmark[] | undefined;
    sites: SitePermission[];
    metaMaskSites: string[];
    requests: SiteRequest[];
    visit: undefined | Visit;
    /** Why the last address was not opened. */
    addressProblem: string | undefined;
}

const initialState: BrowserState = {
    bookmarks: undefined,
    sites: [],
    metaMaskSites: [],
    requests: [],
    visit: undefined,
    addressProblem: undefined,
};

export const browserSlice = createSlice({
    name: "browser",
    initialState,
    reducers: {
        changed: (
            state,
            { payload }: PayloadAction<Partial<BrowserState>>,
        ) => ({ ...state, ...payload }),
        siteOpened(state, { payload: url }: PayloadAction<string>) {
            state.visit = { id: (state.visit?.id ?? 0) + 1, url };
            state.addressProblem = undefined;
        },
        closeSite(state) {
            state.visit = undefined;
            state.addressProblem = undefined;
        },
        clearAddressProblem(state) {
            state.addressProblem = undefined;
        },
    },
});
