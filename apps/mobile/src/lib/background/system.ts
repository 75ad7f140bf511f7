// Android. The other platforms have twins.
import notifee, {
    AndroidImportance,
    AndroidVisibility,
} from "@notifee/react-native";
import { requireNativeModule } from "expo";
import { AppRegistry } from "react-native";

import type { BackgroundSystem } from "./types";

import { ANDROID_LOOK } from "../platform/notificationLook";

/** modules/wakeups. It starts the "wakeup" task at the alarm, at boot, after an update and when the app leaves the screen. */
const wakeups = requireNativeModule<{
    setAlarm: (delayMs: null | number) => void;
}>("Wakeups");

const CHANNEL = {
    badge: false,
    id: "connection",
    importance: AndroidImportance.LOW,
    name: "Background connection",
};

/** Timers fire in the background only until the service's task has ended. */
let service: undefined | { end: () => void; ended: Promise<void> };

async function startService(): Promise<void> {
    let end = (): void => undefined;
    const ended = new Promise<void>((resolve) => (end = resolve));
    service = { end, ended };
    try {
        await notifee.displayNotification({
            id: CHANNEL.id,
            title: "Waiting for messages",
            android: {
                ...ANDROID_LOOK,
                asForegroundService: true,
                autoCancel: false,
                channelId: await notifee.createChannel(CHANNEL),
                ongoing: true,
                visibility: AndroidVisibility.SECRET,
            },
        });
    } catch {
        // Android 12 and later refuse in the background, except at boot, after an update, or with unrestricted battery use.
        service = undefined;
    }
}

export const system: BackgroundSystem = {
    shortestSleepMs: 0,

    onWakeup(run) {
        AppRegistry.registerHeadlessTask("wakeup", () => run);
        notifee.registerForegroundService(
            () => service?.ended ?? Promise.resolve(),
        );
    },

    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),

    readReach: async () =>
        (await notifee.isBatteryOptimizationEnabled())
            ? "batteryLimited"
            : "always",

    requestWakeup: (delayMs) => wakeups.setAlarm(delayMs),

    async setStayingConnected(isWanted) {
        if (isWanted && !service) await startService();
        if (!isWanted && service) {
            // Ending the task leaves the service running, and stopping the service leaves the task.
            service.end();
            service = undefined;
            await notifee.stopForegroundService();
        }
        return service !== undefined;
    },
};
