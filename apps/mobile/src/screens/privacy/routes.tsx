import type { ReactNode } from "react";

import type { PrivacyParams } from "../../navigation/params";
import type { DomainRoutes } from "../../navigation/types";

import { Row } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { EraseDeviceScreen } from "./EraseDeviceScreen";
import { PrivacyScreen } from "./PrivacyScreen";
import { ServerDataScreen } from "./ServerDataScreen";
import { ServerTableScreen } from "./ServerTableScreen";

export const privacyRoutes: DomainRoutes<PrivacyParams> = {
    screens: {
        DeleteAccount: DeleteAccountScreen,
        EraseDevice: EraseDeviceScreen,
        Privacy: PrivacyScreen,
        ServerData: ServerDataScreen,
        ServerTable: ServerTableScreen,
    },
};

/** Shown in Settings. */
export function PrivacySettingsRows(): ReactNode {
    const navigation = useAppNavigation();
    return (
        <Row
            icon="shield-checkmark-outline"
            onPress={() => navigation.navigate("Privacy")}
            title="Privacy"
        />
    );
}
