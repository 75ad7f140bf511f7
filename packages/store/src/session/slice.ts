import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ClientStatus, DeletionProgress, VaultState } from "@ecmw/client";

/** All that the screens know while the app is locked. */
export interface SessionState {
    status: ClientStatus;
    biometric: boolean;
    deletion: DeletionProgress | null;
    /** The last lock came from "Lock app", not from a start or from time passing. */
    lockedByHand: boolean;
    /** When the passcode lockout ends, on the monotonic clock. The vault is what enforces it. */
    lockoutEndsAt: number | undefined;
    /** There is something to stay connected for in the background. */
    isListening: boolean;
    /** The server refuses this release of the app. */
    isTooOld: boolean;
    online: boolean;
    /** Whether the phrase can replace a forgotten passcode and keep the chats. */
    isRecoverable: boolean;
    vault: VaultState;
    serverUrl: string;
}

const initialState: SessionState = {
    status: "loading",
    biometric: false,
    deletion: null,
    lockedByHand: false,
    lockoutEndsAt: undefined,
    isListening: false,
    isTooOld: false,
    online: false,
    isRecoverable: false,
    vault: "empty",
    serverUrl: "",
};

export const sessionSlice = createSlice({
    name: "session",
    initialState,
    reducers: {
        changed: (
            state,
            { payload }: PayloadAction<Partial<SessionState>>,
        ) => ({ ...state, ...payload }),
    },
});
