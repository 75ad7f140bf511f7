import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { EnrolmentState, OwnDevice } from "@ecmw/client/identity";

import { DEFAULT_SETTINGS, type SettingValues } from "@ecmw/client/settings";

import { command, type Connect } from "../command.ts";

interface SettingsState extends SettingValues {
    chatKey: string;
    enrolment: EnrolmentState;
    /** The devices to choose one from, while `enrolment` is "full". */
    occupants: OwnDevice[];
}

const initialState: SettingsState = {
    ...DEFAULT_SETTINGS,
    chatKey: "",
    enrolment: "pending",
    occupants: [],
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
                occupants: enrolment.state === "full" ? enrolment.devices : [],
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

export const evictDevice = command(({ account }, deviceId: string) =>
    account.enrolment.remove(deviceId),
);
