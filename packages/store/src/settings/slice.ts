import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { EnrolmentState } from "@ecmw/client/identity";

import { DEFAULT_SETTINGS, type SettingValues } from "@ecmw/client/settings";

interface SettingsState extends SettingValues {
    chatKey: string;
    enrolment: EnrolmentState;
    isWaitingForRoom: boolean;
}

const initialState: SettingsState = {
    ...DEFAULT_SETTINGS,
    chatKey: "",
    enrolment: "pending",
    isWaitingForRoom: false,
};

export const settingsSlice = createSlice({
    name: "settings",
    initialState,
    reducers: {
        changed: (
            state,
            { payload }: PayloadAction<Partial<SettingsState>>,
        ) => ({ ...state, ...payload }),
    },
});
