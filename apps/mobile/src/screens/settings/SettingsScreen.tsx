import type { ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import { lock } from "@ecmw/store/session";

import { Row, Screen, Section } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { BackupSettingsRow } from "../backup/BackupSettingsRow";
import { BrowserSettingsRows } from "../browser/routes";
import { DeviceLimitNotice } from "../devices/DeviceLimit";
import { DevicesSettingsRows } from "../devices/routes";
import { PrivacySettingsRows } from "../privacy/routes";
import { CurrencySettingsRow } from "../wallet/CurrencySettingsRow";
import { WalletServerRow } from "../wallet/server/WalletServerRow";
import { AutoLockRow, BiometricRow } from "./LockRows";
import { NotificationsRow } from "./NotificationsRow";
import { ProfileRow } from "./ProfileRow";

export function SettingsScreen(): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const serverUrl = useAppSelector((state) => state.session.serverUrl);
    return (
        <Screen title="Settings">
            <DeviceLimitNotice />
            <ProfileRow />
            <Section title="Account">
                <CurrencySettingsRow />
                <Row
                    icon="bookmark-outline"
                    onPress={() => navigation.navigate("SavedAddresses")}
                    title="Saved addresses"
                />
                <DevicesSettingsRows />
                <BrowserSettingsRows />
                <NotificationsRow />
            </Section>
            <Section title="Security">
                <Row
                    icon="lock-closed-outline"
                    onPress={() => void dispatch(lock("by hand"))}
                    title="Lock app"
                    trailing={null}
                />
                <BiometricRow />
                <AutoLockRow />
                <Row
                    icon="keypad-outline"
                    onPress={() => navigation.navigate("ChangePasscode")}
                    title="Change passcode"
                />
                <Row
                    icon="key-outline"
                    onPress={() => navigation.navigate("ExportPhrase")}
                    title="Export recovery phrase"
                />
            </Section>
            <Section title="Your data">
                <BackupSettingsRow />
                <PrivacySettingsRows />
                <Row
                    icon="server-outline"
                    onPress={() => navigation.navigate("Server")}
                    subtitle={new URL(serverUrl).host}
                    title="Server"
                />
                <WalletServerRow />
            </Section>
        </Screen>
    );
}
