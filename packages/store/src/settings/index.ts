import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { EnrolmentState } from "@ecmw/client/identity";

import { DEFAULT_SETTINGS, type SettingValues } from "@ecmw/client/settings";

import { command, type Connect } from "../command.ts";

interface SettingsState extends SettingValues {
    chatKey: string;
    enrolment: EnrolmentState;
}

const initialState: SettingsState = {
    ...DEFAULT_SETTINGS,
    chatKey: "",
    enrolment: "pending",
};

const slice = createSlice({
    name: "settings",
    initialState,
    reducers: {
        changed: (
            state,
            { payload }: PayloadAction<Partial<SettingsState>>,
        ) => ({ ...state, ...payload }),
    },
});

export const reducers = { settings: slice.reducer };

export const connect: Connect = ({ enrolment, self, settings }, dispatch) => {
    function show(): void {
        dispatch(
            slice.actions.changed({
                ...settings.values,
                chatKey: self.chatKey,
                enrolment: enrolment.state,
            }),
        );
    }
    const stopWatching = settings.watch(show);
    enrolment.on("change", show);
    show();
    return () => {
        stopWatching();
        enrolment.off("change", show);
    };
};

export const updateSettings = command(
    ({ account }, change: Partial<SettingValues>) =>
        account.settings.update(change),
);
