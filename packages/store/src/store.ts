import { configureStore, type Reducer, type Store } from "@reduxjs/toolkit";

import type { Client } from "@ecmw/client";

import type { AppDispatch } from "./command.ts";

import { connects, rootReducer, type RootState } from "./reducer.ts";
import { followClient } from "./session/follow.ts";

export type AppStore = Omit<Store<RootState>, "dispatch"> & {
    dispatch: AppDispatch;
};

export function createStore(
    client: Client,
    reducer: Reducer<RootState> = rootReducer,
): AppStore {
    const store = configureStore({
        reducer,
        // The debugging aids would log or export decrypted state.
        devTools: false,
        middleware: (defaults) =>
            defaults({
                immutableCheck: false,
                serializableCheck: false,
                thunk: { extraArgument: client },
            }),
    });
    followClient(client, store.dispatch, connects);
    return store;
}
