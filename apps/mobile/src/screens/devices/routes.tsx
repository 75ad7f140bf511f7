import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";
import { MAX_DEVICES } from "@ecmw/store/devices";

import type { DevicesParams } from "../../navigation/params";
import type { DomainRoutes } from "../../navigation/types";

import { Row } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { DevicesScreen, SyncProblemNotice } from "./DevicesScreen";
import { HistoryImportSheet } from "./HistoryImportSheet";
import { NewDeviceSheet } from "./NewDeviceSheet";
import { PairNewDeviceScreen } from "./PairNewDeviceScreen";

export const devicesRoutes: DomainRoutes<DevicesParams> = {
    screens: { Devices: DevicesScreen, PairNewDevice: PairNewDeviceScreen },
    Overlay: () => (
        <>
            <HistoryImportSheet />
            <NewDeviceSheet />
        </>
    ),
};

/** Shown in Settings. */
export function DevicesSettingsRows(): ReactNode {
    const navigation = useAppNavigation();
    const count = useAppSelector((state) => state.devices.list.length);
    return (
        <>
            <Row
                icon="phone-portrait-outline"
                onPress={() => navigation.navigate("Devices")}
                title="Paired devices"
                value={count > 1 ? `${count} of ${MAX_DEVICES}` : undefined}
            />
            <SyncProblemNotice />
        </>
    );
}
