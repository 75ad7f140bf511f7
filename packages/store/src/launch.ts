import type { Reducer } from "@reduxjs/toolkit";

import {
    getStoredState,
    type Persistor,
    persistReducer,
    persistStore,
    type Storage,
} from "redux-persist";
import { z } from "zod";

import { Client, type ClientConfig, type Platform } from "@ecmw/client";

import { rootReducer, type RootState } from "./reducer.ts";
import { preferencesSchema, preferencesSlice } from "./session/preferences.ts";
import { type AppStore, createStore } from "./store.ts";

const savedSchema = z.object({ preferences: preferencesSchema });

export interface LaunchOptions {
    /** A server that the person chose replaces the one here. */
    config: ClientConfig;
    platform: Platform;
    /** Not encrypted, so it gets the preferences and nothing else. */
    storage: Storage;
    /** An error in background work. */
    onFault: (error: unknown) => void;
    /** A client keeps one server for life, so the caller closes this app and launches another. */
    onServerChanged: () => void;
}

export interface RunningApp {
    store: AppStore;
    close: () => Promise<void>;
}

export async function launch({
    config,
    platform,
    storage,
    onFault,
    onServerChanged,
}: LaunchOptions): Promise<RunningApp> {
    const persistence = {
        key: "ecmw",
        storage,
        timeout: 0,
        version: 1,
        whitelist: ["preferences"],
    };
    const saved = savedSchema.safeParse(await getStoredState(persistence)).data;
    const serverUrl = saved?.preferences.serverUrl ?? config.serverUrl;

    const client = new Client(platform, { ...config, serverUrl }).on(
        "fault",
        onFault,
    );
    const store = createStore(
        client,
        persistReducer(
            persistence,
            rootReducer,
        ) as unknown as Reducer<RootState>,
    );
    const persistor = await new Promise<Persistor>((rehydrated) => {
        const made = persistStore(store, null, () => rehydrated(made));
    });
    async function close(): Promise<void> {
        await client.close();
        await persistor.flush();
    }
    try {
        await client.open();
    } catch (error) {
        await close();
        throw error;
    }

    // An erased device must not tell which server it used.
    client.on("status", () => {
        if (client.status === "empty")
            store.dispatch(preferencesSlice.actions.serverChosen(null));
    });
    const stopWatching = store.subscribe(() => {
        if (
            (store.getState().preferences.serverUrl ?? config.serverUrl) ===
            serverUrl
        )
            return;
        stopWatching();
        onServerChanged();
    });
    return { store, close };
}
