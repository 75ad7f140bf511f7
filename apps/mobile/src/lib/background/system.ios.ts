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

const inTurn = mutex();

export const system: BackgroundSystem = {
    shortestSleepMs: INTERVAL_MINUTES * MINUTE,

    onWakeup: (run) =>
        defineTask(TASK, () => run().then(() => BackgroundTaskResult.Success)),

    readReach: async () =>
        (await getStatusAsync()) === BackgroundTaskStatus.Available
            ? "sometimes"
            : "never",

    // iOS chooses the time, and repeats the task for as long as it is registered.
    requestWakeup: (delayMs) =>
        void inTurn(() =>
            delayMs === null
                ? unregisterTaskAsync(TASK)
                : registerTaskAsync(TASK, {
                      minimumInterval: INTERVAL_MINUTES,
                  }),
        ).catch(console.error),
};
