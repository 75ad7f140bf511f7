import { useEffect, useSyncExternalStore } from "react";

import { lock } from "@ecmw/store/session";

import {
    currentLaunch,
    holdApp,
    type Launch,
    runningStore,
} from "./runningApp";

/** Holds the app while its screens exist. Android can end them and make new ones in the same process. */
export function useLaunch(): Launch {
    useEffect(() => {
        const release = holdApp();
        return () => {
            release();
            // The service may keep the client running, but auto-lock has gone with the screens.
            runningStore()?.dispatch(lock("idle")).catch(console.error);
        };
    }, []);
    return useSyncExternalStore(currentLaunch.subscribe, currentLaunch.get);
}
