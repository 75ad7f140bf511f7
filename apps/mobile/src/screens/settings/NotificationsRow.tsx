import { type ReactNode, useEffect, useState } from "react";
import { Linking, Platform } from "react-native";

import { useAccount, useAppSelector } from "@ecmw/store";

import { Notice, SwitchRow } from "../../components";
import { askToNotify, mayNotify } from "../../lib/platform/notifier";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useForeground } from "../../lib/useForeground";

const OPEN_SETTINGS =
    Platform.OS === "web"
        ? undefined
        : { label: "Allow", onPress: () => void Linking.openSettings() };

/** Requests the permission whenever notifications are on. The system prompts the person only once. */
export function useNotificationPermission(): void {
    const wanted = useAppSelector((state) => state.settings.notifications);
    useEffect(() => {
        if (wanted) void askToNotify();
    }, [wanted]);
}

export function NotificationsRow(): ReactNode {
    const { settings } = useAccount();
    const wanted = useAppSelector((state) => state.settings.notifications);
    const [blocked, setBlocked] = useState(false);
    const save = useAsyncCallback(async (notifications: boolean) => {
        await settings.update({ notifications });
        if (notifications) setBlocked(!(await askToNotify()));
    });
    // The person may come back from the system's settings.
    const foreground = useForeground();
    useEffect(
        () => void mayNotify().then((allowed) => setBlocked(!allowed)),
        [foreground],
    );

    return (
        <>
            <SwitchRow
                icon="notifications-outline"
                onChange={save.run}
                subtitle="Never the sender or text"
                title="Notifications"
                value={wanted}
            />
            {wanted && blocked && (
                <Notice
                    action={OPEN_SETTINGS}
                    message="Notifications are not allowed on this device, so messages arrive silently."
                />
            )}
            <Notice message={save.error} tone="error" />
        </>
    );
}
