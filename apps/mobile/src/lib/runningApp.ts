import AsyncStorage from "@react-native-async-storage/async-storage";

import { type AppStore, launch, mutex } from "@ecmw/store";

import { hasNetwork, onNetworkChange } from "./network";
import { observable } from "./observable";
import { platform } from "./platform";
import { claimDatabase } from "./platform/claimDatabase";
import { readConfig } from "./platform/config";
import { describeError } from "./useAsyncCallback";
import { isInForeground, onAppStateChange } from "./useForeground";

export type Launch =
    | { state: "failed"; message: string; retry: () => void }
    | { state: "openElsewhere" | "starting" }
    | { state: "running"; store: AppStore };

/** The process's one client and store. The screens, the service and background tasks share them. */
export const currentLaunch = observable<Launch>({ state: "starting" });

/** Two clients must never share the database, so one has closed before the next opens. */
const inTurn = mutex();
let holders = 0;
let latestAttempt = 0;
let stop: (() => Promise<void>) | undefined;

async function start(show: (next: Launch) => void): Promise<void> {
    const config = readConfig();
    await claimDatabase(() => show({ state: "openElsewhere" }));
    const { close, store } = await launch({
        config,
        platform,
        storage: AsyncStorage,
        onFault: console.error,
        onServerChanged: relaunch,
    });
    const { networkChanged, setForeground } = store.facades.client;
    const unsubscribes = [
        onAppStateChange(() => setForeground(isInForeground())),
        onNetworkChange(() => networkChanged(hasNetwork())),
    ];
    if (!isInForeground()) setForeground(false);
    stop = () =>
        close().finally(() => {
            for (const unsubscribe of unsubscribes) unsubscribe();
        });
    show({ state: "running", store });
}

/** Closes the client, and opens another if anyone holds the app. */
function relaunch(): void {
    const attempt = ++latestAttempt;
    const show = (next: Launch): void => {
        if (attempt === latestAttempt) currentLaunch.set(next);
    };
    show({ state: "starting" });
    inTurn(async () => {
        await stop?.().catch(console.error);
        stop = undefined;
        if (holders > 0 && attempt === latestAttempt) await start(show);
    }).catch((error: unknown) =>
        show({
            state: "failed",
            message: describeError(error),
            retry: relaunch,
        }),
    );
}

/** The client runs for as long as anyone holds it. Returns a function that lets go. */
export function holdApp(): () => void {
    if (holders++ === 0) relaunch();
    return () => {
        if (--holders === 0) relaunch();
    };
}

/** Undefined while the client is closed, is starting or has failed to. */
export function runningStore(): AppStore | undefined {
    const current = currentLaunch.get();
    return current.state === "running" ? current.store : undefined;
}

const settled = (): Promise<void> => inTurn(() => Promise.resolve());

/** Holds the app during the work, which is skipped if the app cannot start. If nobody else holds it, it has closed by the end. */
export async function withRunningApp(
    work: (store: AppStore) => Promise<void>,
): Promise<void> {
    const release = holdApp();
    try {
        await settled();
        const store = runningStore();
        if (store) await work(store);
    } finally {
        release();
        await settled();
    }
}
