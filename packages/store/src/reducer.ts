import { combineReducers, type UnknownAction } from "@reduxjs/toolkit";

import type { Connect } from "./command.ts";

import * as browser from "./browser/index.ts";
import * as chats from "./chats/index.ts";
import * as communities from "./communities/index.ts";
import * as devices from "./devices/index.ts";
import * as privacy from "./privacy/index.ts";
import { preferences } from "./session/preferences.ts";
import { session } from "./session/slice.ts";
import * as settings from "./settings/index.ts";
import * as wallet from "./wallet/index.ts";

const combined = combineReducers({
    session: session.reducer,
    preferences: preferences.reducer,
    ...settings.reducers,
    ...chats.reducers,
    ...communities.reducers,
    ...wallet.reducers,
    ...browser.reducers,
    ...devices.reducers,
    ...privacy.reducers,
});

export const connects: Connect[] = [
    settings,
    chats,
    communities,
    wallet,
    browser,
    devices,
].map(({ connect }) => connect);

export type RootState = ReturnType<typeof combined>;

const blank = combined(undefined, { type: "blank" });

/** While the app is not unlocked, every domain stays blank, even if a late reply arrives for it. */
export function rootReducer(
    state: RootState | undefined,
    action: UnknownAction,
): RootState {
    const next = combined(state, action);
    return next.session.status === "unlocked"
        ? next
        : { ...blank, preferences: next.preferences, session: next.session };
}
