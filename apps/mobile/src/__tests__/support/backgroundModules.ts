// Stand-ins for what runs the app in the background, written from Notifee's, Expo's and React Native's source.
import { AppState, Platform } from "react-native";

import { phone } from "./phone";

/** What the system and the libraries remember. Each test gets a new one. */
export const os = newOs();

export function resetOs() {
    Object.assign(os, newOs());
}

function newOs() {
    return {
        /** Android: the date of the app's alarm. */
        alarmAt: null,
        /** Android: whether the app may start a foreground service from the background, as it may just after boot. */
        isExempt: false,
        isBatteryOptimised: true,
        isChannelBlocked: false,
        /** Android: the notification of the running foreground service. */
        service: null,
        /** Android's running headless tasks, or the background time that iOS has granted. */
        tasks: new Set(),
        /** iOS: the Background App Refresh setting. */
        isRefreshOn: true,
        /** iOS: whether the background task is registered. */
        isTaskRegistered: false,
        /** The notifications that show now, by id. `phone.notifications` has every one that rang. */
        tray: new Map(),
        initialTap: null,
        /** What the running process has registered. */
        handlers: {},
    };
}

export const isInFront = () => AppState.currentState !== "background";

/** A task that rejects is never reported as finished. */
export async function runTask(name, work) {
    const task = { name };
    os.tasks.add(task);
    await work();
    os.tasks.delete(task);
}

export const wakeups = {
    canRefresh: async () => os.isRefreshOn,
    setAlarm(delayMs) {
        os.alarmAt = delayMs === null ? null : Date.now() + delayMs;
    },
};

export const taskManager = {
    defineTask: (_, run) => void (os.handlers.wakeup = run),
};

export const backgroundTask = {
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    BackgroundTaskStatus: { Restricted: 1, Available: 2 },
    getStatusAsync: async () => 2,
    registerTaskAsync: async () => void (os.isTaskRegistered = true),
    unregisterTaskAsync: async () => void (os.isTaskRegistered = false),
};

function startService(notification) {
    if (!isInFront() && !os.isExempt && os.isBatteryOptimised)
        throw new Error("startForegroundService() not allowed");
    if (!os.service)
        setImmediate(() => void runTask("service", os.handlers.service));
    os.service = notification;
}

const permission = async () => ({
    authorizationStatus: phone.notificationsAllowed ? 1 : 0,
});

export const notifee = {
    __esModule: true,
    AndroidImportance: { LOW: 2, HIGH: 4 },
    AndroidVisibility: { SECRET: -1 },
    AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
    EventType: { DISMISSED: 0, PRESS: 1, DELIVERED: 3 },
    default: {
        createChannel: async ({ id }) => id,
        getNotificationSettings: permission,
        requestPermission: permission,
        isChannelBlocked: async () =>
            Platform.OS === "android" && os.isChannelBlocked,
        isBatteryOptimizationEnabled: async () => os.isBatteryOptimised,
        openBatteryOptimizationSettings: jest.fn(async () => undefined),

        async displayNotification(notification) {
            if (notification.android?.asForegroundService)
                return startService(notification);
            phone.notifications.push(notification);
            os.tray.set(notification.id, notification);
        },
        getDisplayedNotifications: async () =>
            [...os.tray.values(), ...(os.service ? [os.service] : [])].map(
                (notification) => ({ id: notification.id, notification }),
            ),
        async cancelDisplayedNotifications(ids) {
            for (const id of ids) os.tray.delete(id);
        },

        getInitialNotification: async () => os.initialTap,
        onBackgroundEvent: (run) => void (os.handlers.backgroundEvent = run),
        onForegroundEvent: (run) => void (os.handlers.foregroundEvent = run),
        registerForegroundService: (run) => void (os.handlers.service = run),
        // It leaves the service's task running.
        stopForegroundService: async () => void (os.service = null),
    },
};
