import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { StoredTable } from "@ecmw/client/privacy";

interface PrivacyState {
    hosts: { count: number; host: string }[];
    /** Null until the server has answered. */
    tables: null | StoredTable[];
}

const initialState: PrivacyState = { hosts: [], tables: null };

export const privacySlice = createSlice({
    name: "privacy",
    initialState,
    reducers: {
        hostsCounted(state, { payload }: PayloadAction<PrivacyState["hosts"]>) {
            state.hosts = payload;
        },
        tablesChanged(
            state,
            { payload }: PayloadAction<PrivacyState["tables"]>,
        ) {
            state.tables = payload;
        },
    },
});
