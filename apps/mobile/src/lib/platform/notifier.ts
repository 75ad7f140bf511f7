import notifee, {
    AndroidImportance,
    AuthorizationStatus,
} from "@notifee/react-native";

import type { Notifier } from "@ecmw/store";

const CHANNEL = {
    id: "messages",
    importance: AndroidImportance.HIGH,
    name: "Messages",
};

async function show(title: string): Promise<void> {
    if (!(await mayNotify())) return;
    await notifee.displayNotification({
        // One id, so that a new notification replaces the last.
        id: CHANNEL.id,
        title,
        android: {
            channelId: await notifee.createChannel(CHANNEL),
            pressAction: { id: "default" },
        },
        ios: { sound: "default" },
    });
}

export const notifier: Notifier = { show: (text) => void show(text) };

export async function askToNotify(): Promise<boolean> {
    await notifee.requestPermission();
    return mayNotify();
}

export async function mayNotify(): Promise<boolean> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}
