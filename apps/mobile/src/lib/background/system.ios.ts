import { requireNativeModule } from "expo";
import {
    BackgroundTaskResult,
    BackgroundTaskStatus,
    getStatusAsync,
    registerTaskAsync,
    unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { MINUTE, mutex } from "@ecmw/store";

import type { BackgroundSystem } from "./types";

const TASK = "wakeup";
const INTERVAL_MINUTES = 15;

/** modules/wakeups. */
const wakeups = requireNativeModule<{ canRefresh: () => Promise<boolean> }>(
    "Wakeups",
);

const inTurn = mutex();

export const system: BackgroundSystem = {
    shortestSleepMs: INTERVAL_MINUTES * MINUTE,

    onWakeup: (run) =>
        defineTask(TASK, () => run().then(() => BackgroundTaskResult.Success)),

    // Expo's status only tells a device from the simulator.
    readReach: async () =>
        (await getStatusAsync()) === BackgroundTaskStatus.Available &&
        (await wakeups.canRefresh())
            ? "sometimes"
            : "never",

    // iOS chooses the time, and repeats the task while it is registered. A process that it starts for the task runs no JavaScript.
    requestWakeup: (delayMs) =>
        void inTurn(() =>
            delayMs === null
                ? unregisterTaskAsync(TASK)
                : registerTaskAsync(TASK, {
                      minimumInterval: INTERVAL_MINUTES,
                  }),
        ).catch(console.error),
};
