import { combineReducers, type UnknownAction } from "@reduxjs/toolkit";

import { browserSlice } from "./browser/slice.ts";
import { chatsSlice } from "./chats/slice.ts";
import { communitiesSlice } from "./communities/slice.ts";
import { devicesSlice } from "./devices/slice.ts";
import { groupsSlice } from "./groups/slice.ts";
import { privacySlice } from "./privacy/slice.ts";
import { preferencesSlice } from "./session/preferences.ts";
import { sessionSlice } from "./session/slice.ts";
import { settingsSlice } from "./settings/slice.ts";
import { walletSlice } from "./wallet/slice.ts";

const combined = combineReducers({
    session: sessionSlice.reducer,
    preferences: preferencesSlice.reducer,
    browser: browserSlice.reducer,
    chats: chatsSlice.reducer,
    communities: communitiesSlice.reducer,
    devices: devicesSlice.reducer,
    groups: groupsSlice.reducer,
    privacy: privacySlice.reducer,
    settings: settingsSlice.reducer,
    wallet: walletSlice.reducer,
});

export type RootState = ReturnType<typeof combined>;

const blank = combined(undefined, { type: "blank" });

/** While the app is not unlocked, every slice of the account stays blank, even if a late reply arrives for it. */
export function rootReducer(
    state: RootState | undefined,
    action: UnknownAction,
): RootState {
    const next = combined(state, action);
    return next.session.status === "unlocked"
        ? next
        : { ...blank, preferences: next.preferences, session: next.session };
}
