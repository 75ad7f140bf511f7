import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface SessionState {
    status: "damaged" | "empty" | "loading" | "locked" | "unlocked";
    /** When the passcode lockout ends, for the countdown. The vault is what enforces it. */
    lockoutEndsAt: number | undefined;
    online: boolean;
}

const initialState: SessionState = {
    status: "loading",
    lockoutEndsAt: undefined,
    online: false,
};

export const session = createSlice({
    name: "session",
    initialState,
    reducers: {
        changed: (
            state,
            { payload }: PayloadAction<Partial<SessionState>>,
        ) => ({ ...state, ...payload }),
    },
});
