import { configureStore, type Reducer, type Store } from "@reduxjs/toolkit";

import type { Client } from "@ecmw/client";

import type { AppDispatch } from "./shared/command.ts";

import { mirrorBrowser } from "./browser/mirror.ts";
import { mirrorChats } from "./chats/mirror.ts";
import { mirrorCommunities } from "./communities/mirror.ts";
import { mirrorDevices } from "./devices/mirror.ts";
import { createFacades, type Facades } from "./facade/facade.ts";
import { mirrorGroups } from "./groups/mirror.ts";
import { rootReducer, type RootState } from "./reducer.ts";
import { mirrorClient } from "./session/mirror.ts";
import { mirrorSettings } from "./settings/mirror.ts";
import { mirrorWallet } from "./wallet/mirror.ts";

const MIRRORS = [
    mirrorSettings,
    mirrorChats,
    mirrorCommunities,
    mirrorGroups,
    mirrorWallet,
    mirrorBrowser,
    mirrorDevices,
];

export type AppStore = Store<RootState> & {
    dispatch: AppDispatch;
    facades: Facades;
};

export function createStore(
    client: Client,
    reducer: Reducer<RootState> = rootReducer,
): AppStore {
    const store = configureStore({
        reducer,
        // Redux's development tools and checks would log or export decrypted state.
        devTools: false,
        middleware: (defaults) =>
            defaults({
                immutableCheck: false,
                serializableCheck: false,
                thunk: { extraArgument: client },
            }),
    });
    mirrorClient(client, store.dispatch, MIRRORS);
    return { ...store, facades: createFacades(client) };
}
