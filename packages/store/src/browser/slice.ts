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

export interface BrowserState {
    /** Undefined until the account's are loaded, which is not the same as having none. */
    bookmarks: Bookmark[] | undefined;
    sites: SitePermission[];
    requests: SiteRequest[];
    visit: undefined | Visit;
    /** Why the last address was not opened. */
    addressProblem: string | undefined;
}

const initialState: BrowserState = {
    bookmarks: undefined,
    sites: [],
    requests: [],
    visit: undefined,
    addressProblem: undefined,
};

export const browser = createSlice({
    name: "browser",
    initialState,
    reducers: {
        changed: (
            state,
            { payload }: PayloadAction<Partial<BrowserState>>,
        ) => ({ ...state, ...payload }),
    },
});
