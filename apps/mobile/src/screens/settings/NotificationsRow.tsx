import { type ReactNode, useEffect, useState } from "react";
import { Linking, Platform } from "react-native";

import { useAccount, useAppSelector } from "@ecmw/store";

import type { Reach } from "../../lib/background/types";

import { Notice, Row, SwitchRow } from "../../components";
import { system } from "../../lib/background/system";
import { askToNotify, mayNotify } from "../../lib/platform/notifier";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useForeground } from "../../lib/useForeground";

const OPEN_SETTINGS =
    Platform.OS === "web"
        ? undefined
        : { label: "Allow", onPress: () => void Linking.openSettings() };

const STAYS_CONNECTED =
    "This phone stays connected to your server, also after a restart.";

const REACHES: Record<Reach, string> = {
    always: STAYS_CONNECTED,
    batteryLimited: STAYS_CONNECTED,
    never: "This phone cannot check for messages while Background App Refresh is off. They wait on your server until you open the app.",
    sometimes:
        "iOS decides when the app may check for messages. That can take hours. Once you or iOS close the app, or the phone restarts, it is silent until you open it.",
    whileTabIsOpen:
        "A browser notifies only while this tab is open. Messages wait on your server.",
};

/** Requests the permission whenever notifications are on. The system prompts the person only once. */
export function useNotificationPermission(): void {
    const wanted = useAppSelector((state) => state.settings.notifications);
    useEffect(() => {
        if (wanted) void askToNotify();
    }, [wanted]);
}

async function readAbility(): Promise<"blocked" | Reach> {
    return (await mayNotify()) ? system.readReach() : "blocked";
}

export function NotificationsRow(): ReactNode {
    const { settings } = useAccount();
    const wanted = useAppSelector((state) => state.settings.notifications);
    const [ability, setAbility] = useState<"blocked" | Reach>();
    const save = useAsyncCallback(async (notifications: boolean) => {
        await settings.update({ notifications });
        if (notifications) await askToNotify();
        setAbility(await readAbility());
    });
    // The person may come back from the system's settings.
    const foreground = useForeground();
    useEffect(() => void readAbility().then(setAbility), [foreground]);

    return (
        <>
            <SwitchRow
                icon="notifications-outline"
                onChange={save.run}
                subtitle="Never the sender or text"
                title="Notifications"
                value={wanted}
            />
            {wanted && ability && <Ability ability={ability} />}
            <Notice message={save.error} tone="error" />
        </>
    );
}

function Ability({ ability }: { ability: "blocked" | Reach }): ReactNode {
    if (ability === "blocked")
        return (
            <Notice
                action={OPEN_SETTINGS}
                message="Notifications are not allowed on this device, so messages arrive silently."
            />
        );
    return (
        <>
            <Row
                icon="moon-outline"
                subtitle={REACHES[ability]}
                title="When the app is closed"
            />
            {ability === "batteryLimited" && (
                <Notice
                    action={{
                        label: "Battery settings",
                        onPress: () => void system.openBatterySettings?.(),
                    }}
                    message="Android may end the connection to save battery. Find ECMW under all apps, and choose Unrestricted or Don't optimize."
                    tone="warning"
                />
            )}
        </>
    );
}
