import notifee, {
    AndroidImportance,
    AuthorizationStatus,
    type Event,
    EventType,
    type Notification,
} from "@notifee/react-native";
import { Platform } from "react-native";

import type { Notifier } from "@ecmw/store";

import { ANDROID_LOOK } from "./notificationLook";

const CHANNEL = {
    id: "messages",
    importance: AndroidImportance.HIGH,
    name: "Messages",
};

function targetOf(notification: Notification | undefined): string | undefined {
    const target = notification?.data?.["target"];
    return typeof target === "string" ? target : undefined;
}

async function show(title: string, target: string | undefined): Promise<void> {
    if (!(await mayNotify())) return;
    await notifee.displayNotification({
        // One for each conversation, so that a new one replaces the last.
        id: `${CHANNEL.id} ${target ?? title}`,
        title,
        data: target ? { target } : {},
        android: {
            ...ANDROID_LOOK,
            channelId: await notifee.createChannel(CHANNEL),
            showTimestamp: true,
        },
        ios: { sound: "default" },
    });
}

export const notifier: Notifier = {
    show: (text, target) => void show(text, target).catch(console.error),
};

export async function askToNotify(): Promise<boolean> {
    await notifee.requestPermission();
    return mayNotify();
}

export async function mayNotify(): Promise<boolean> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
        authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
        !(await notifee.isChannelBlocked(CHANNEL.id))
    );
}

export async function clearNotifications(
    isOutdated: (target: string | undefined) => boolean,
): Promise<void> {
    const shown = await notifee.getDisplayedNotifications();
    const ids = shown.flatMap(({ notification }) =>
        notification.id?.startsWith(CHANNEL.id) &&
        isOutdated(targetOf(notification))
            ? [notification.id]
            : [],
    );
    if (ids.length > 0) await notifee.cancelDisplayedNotifications(ids);
}

/** Also reports the tap that started the app. Call it once, while the bundle loads. */
export function onNotificationTap(
    open: (target: string) => Promise<void>,
): void {
    async function onEvent({ detail, type }: Event): Promise<void> {
        const target = targetOf(detail.notification);
        if (type === EventType.PRESS && target) await open(target);
    }
    notifee.onBackgroundEvent(onEvent);
    notifee.onForegroundEvent((event) => void onEvent(event));
    // iOS keeps the first tap until someone listens, and Android does not.
    if (Platform.OS !== "android") return;
    void notifee.getInitialNotification().then(async (detail) => {
        // Without an action it is an old tap, which Notifee has read again from a restored activity.
        if (detail?.pressAction)
            await onEvent({ detail, type: EventType.PRESS });
    });
}
