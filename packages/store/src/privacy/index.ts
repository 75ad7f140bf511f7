import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type StoredTable } from "@ecmw/client/privacy";

import { command } from "../command.ts";

export { describeCell, type StoredTable } from "@ecmw/client/privacy";

interface PrivacyState {
    hosts: { count: number; host: string }[];
    /** Null until the server has answered. */
    tables: null | StoredTable[];
}

const initialState: PrivacyState = { hosts: [], tables: null };

const slice = createSlice({
    name: "privacy",
    initialState,
    reducers: {
        hostsCounted(state, { payload }: PayloadAction<PrivacyState["hosts"]>) {
            state.hosts = payload;
        },
        disclosed(state, { payload }: PayloadAction<PrivacyState["tables"]>) {
            state.tables = payload;
        },
    },
});

export const reducers = { privacy: slice.reducer };

export const countContactedHosts = command(({ client, dispatch }) => {
    dispatch(
        slice.actions.hostsCounted(
            [...client.contactedHosts].map(([host, count]) => ({
                count,
                host,
            })),
        ),
    );
});

/** An earlier answer is dropped first, so that what shows is never out of date unnoticed. */
export const fetchServerTables = command(async ({ account, dispatch }) => {
    dispatch(slice.actions.disclosed(null));
    dispatch(slice.actions.disclosed(await account.privacy.serverTables()));
});

export const deleteMyAccount = command(({ client }, passcode: string) =>
    client.deleteAccount(passcode),
);
