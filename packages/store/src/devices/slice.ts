import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { SyncProblem } from "@ecmw/client/core/sync";
import type {
    BackupState,
    Device,
    HistoryCopy,
    HostState,
    Newcomer,
} from "@ecmw/client/devices";

export interface DevicesState {
    backup: BackupState;
    copies: HistoryCopy[];
    list: Device[];
    newcomers: Newcomer[];
    /** The latest pairing that this device started. */
    pairing: HostState;
    syncProblem: null | SyncProblem;
}

const initialState: DevicesState = {
    backup: { lastMadeAt: null, outcome: null, progress: null },
    copies: [],
    list: [],
    newcomers: [],
    pairing: { step: "opening" },
    syncProblem: null,
};

export const devicesSlice = createSlice({
    name: "devices",
    initialState,
    reducers: {
        changed: (_, { payload }: PayloadAction<DevicesState>) => payload,
    },
});
