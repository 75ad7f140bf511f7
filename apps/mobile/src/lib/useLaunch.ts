import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useReducer, useState } from "react";

import { type AppStore, launch, type RunningApp } from "@ecmw/store";

import { platform } from "./platform";
import { claimDatabase } from "./platform/claimDatabase";
import { readConfig } from "./platform/config";
import { describeError } from "./useAsyncCallback";

export type Launch =
    | { state: "failed"; message: string; retry: () => void }
    | { state: "openElsewhere" | "starting" }
    | { state: "running"; store: AppStore };

/** Android can mount the app again in the same process, and two clients must never share the database. */
let lastClosed: Promise<unknown> = Promise.resolve();

/** Opens the client and its store, and again whenever the server's address changes. */
export function useLaunch(): Launch {
    const [current, setCurrent] = useState<Launch>({ state: "starting" });
    const [attempt, relaunch] = useReducer((count: number) => count + 1, 0);

    useEffect(() => {
        async function start(): Promise<RunningApp> {
            setCurrent({ state: "starting" });
            const config = readConfig();
            await claimDatabase(() => setCurrent({ state: "openElsewhere" }));
            const app = await launch({
                config,
                platform,
                storage: AsyncStorage,
                onFault: console.error,
                onServerChanged: relaunch,
            });
            setCurrent({ state: "running", store: app.store });
            return app;
        }
        const started = lastClosed.then(start).catch((error: unknown) =>
            setCurrent({
                state: "failed",
                message: describeError(error),
                retry: relaunch,
            }),
        );
        return () => {
            lastClosed = started
                .then((app) => app?.close())
                .catch(console.error);
        };
    }, [attempt]);

    return current;
}
