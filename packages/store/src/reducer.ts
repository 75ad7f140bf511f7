import { combineReducers, type UnknownAction } from "@reduxjs/toolkit";

import * as browser from "./browser/index.ts";
import * as chats from "./chats/index.ts";
import * as communities from "./communities/index.ts";
import * as devices from "./devices/index.ts";
import * as privacy from "./privacy/index.ts";
import { session } from "./session/slice.ts";
import * as wallet from "./wallet/index.ts";

const combined = combineReducers({
    session: session.reducer,
    ...chats.reducers,
    ...communities.reducers,
    ...wallet.reducers,
    ...browser.reducers,
    ...devices.reducers,
    ...privacy.reducers,
});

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
        : { ...blank, session: next.session };
}
