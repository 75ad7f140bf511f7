import { mutex } from "@ecmw/store";

import { clearNotifications, mayNotify } from "../platform/notifier";
import {
    currentLaunch,
    holdApp,
    runningStore,
    withRunningApp,
} from "../runningApp";
import { isInForeground, onAppStateChange } from "../useForeground";
import { setRegularChecks } from "./deadlines";
import { system } from "./system";

const inTurn = mutex();
let releaseApp: (() => void) | undefined;

function isListening(): boolean | undefined {
    return runningStore()?.getState().session.isListening;
}

/** Starts or stops the service and the regular checks, to match the account's setting and the system's permission. */
function matchSettings(): Promise<void> {
    return inTurn(async () => {
        const isWanted = (await mayNotify()) && isListening();
        // The client is not running, so the setting is unknown.
        if (isWanted === undefined) return;
        setRegularChecks(isWanted);
        if (await system.setStayingConnected?.(isWanted)) {
            releaseApp ??= holdApp();
        } else {
            releaseApp?.();
            releaseApp = undefined;
        }
    }).catch(console.error);
}

/** Keeps the phone listening for as long as the person wants notifications. */
export function followNotificationSettings(): void {
    let wasListening: boolean | undefined;
    function onChange(): void {
        if (isListening() === wasListening) return;
        wasListening = isListening();
        void matchSettings();
        // An erased phone must not go on showing that it had mail.
        if (wasListening === false) void clearNotifications(() => true);
    }
    let unsubscribe: (() => void) | undefined;
    currentLaunch.subscribe(() => {
        unsubscribe?.();
        unsubscribe = runningStore()?.subscribe(onChange);
        onChange();
    });
    // The permission is given and taken outside the app.
    onAppStateChange(() => void matchSettings());
}

/** For a wake-up, which may have started the process. It also brings back a service that Android has ended. */
export async function resumeListening(): Promise<void> {
    if (!(await mayNotify())) return matchSettings();
    // First, so that the checks go on even if this one fails.
    setRegularChecks(true);
    await withRunningApp(async ({ facades }) => {
        await matchSettings();
        if (!isInForeground()) await facades.client.checkForNews();
    });
}
