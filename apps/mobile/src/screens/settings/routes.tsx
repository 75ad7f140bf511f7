import type { ReactNode } from "react";

import type { SettingsParams } from "../../navigation/params";
import type { TabRoutes } from "../../navigation/types";

import { BackupScreen } from "../backup/BackupScreen";
import { DeviceLimitPrompt } from "../devices/DeviceLimit";
import { ChangePasscodeScreen } from "./ChangePasscodeScreen";
import { ExportPhraseScreen } from "./ExportPhraseScreen";
import { useNotificationPermission } from "./NotificationsRow";
import { ServerScreen } from "./ServerScreen";
import { SettingsScreen } from "./SettingsScreen";

export const settingsRoutes: TabRoutes<SettingsParams> = {
    Tab: SettingsScreen,
    screens: {
        Backup: BackupScreen,
        ChangePasscode: ChangePasscodeScreen,
        ExportPhrase: ExportPhraseScreen,
        Server: ServerScreen,
    },
    Overlay: StartupPrompts,
};

function StartupPrompts(): ReactNode {
    // Asked at Home, since most people never open Settings.
    useNotificationPermission();
    return <DeviceLimitPrompt />;
}
