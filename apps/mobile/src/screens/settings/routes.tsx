import type { ReactNode } from "react";

import type { TabRoutes } from "../../navigation/types";

import { ChangePasscodeScreen } from "./ChangePasscodeScreen";
import { ExportPhraseScreen } from "./ExportPhraseScreen";
import { MakeRoomOffer } from "./MakeRoom";
import { useNotificationPermission } from "./NotificationsRow";
import { ServerScreen } from "./ServerScreen";
import { SettingsScreen } from "./SettingsScreen";

export interface SettingsParams {
    ChangePasscode: undefined;
    ExportPhrase: undefined;
    Server: undefined;
}

export const settingsRoutes: TabRoutes<SettingsParams> = {
    Tab: SettingsScreen,
    screens: {
        ChangePasscode: ChangePasscodeScreen,
        ExportPhrase: ExportPhraseScreen,
        Server: ServerScreen,
    },
    Overlay: OnArrival,
};

function OnArrival(): ReactNode {
    // Asked at Home, since most people never open Settings.
    useNotificationPermission();
    return <MakeRoomOffer />;
}
