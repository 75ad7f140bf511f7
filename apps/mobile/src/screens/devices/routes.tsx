import type { ReactNode } from "react";

import type { DomainRoutes } from "../../navigation/types";

import { Row, Screen } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";

export interface DevicesParams {
    Devices: undefined;
}

export const devicesRoutes: DomainRoutes<DevicesParams> = {
    screens: { Devices: () => <Screen title="Paired devices">{null}</Screen> },
};

/** Shown in Settings. */
export function DevicesSettingsRows(): ReactNode {
    const navigation = useAppNavigation();
    return (
        <Row
            icon="phone-portrait-outline"
            onPress={() => navigation.navigate("Devices")}
            title="Paired devices"
        />
    );
}

/** Opened by "Pair with another device" on Welcome. */
export function PairWithDeviceScreen(): ReactNode {
    return (
        <Screen grid title="Pair with another device">
            {null}
        </Screen>
    );
}
