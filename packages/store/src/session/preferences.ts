import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

/** The only state that is stored outside the vault, because it is needed before any unlock. */
export const preferencesSchema = z.object({
    /** Null until someone replaces the address that the app was built with. */
    serverUrl: z.string().nullable().default(null),
});

export const preferencesSlice = createSlice({
    name: "preferences",
    initialState: preferencesSchema.parse({}),
    reducers: {
        serverChosen: (state, { payload }: PayloadAction<null | string>) => ({
            ...state,
            serverUrl: payload,
        }),
    },
});
