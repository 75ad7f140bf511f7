import type { ReactNode } from "react";

import type { Device } from "@ecmw/store/devices";

import { Row } from "../../components";
import { describeLastSync, describePaired } from "./wording";

interface Props {
    device: Device;
    children?: ReactNode;
}

export function DeviceRow({ device, children }: Props): ReactNode {
    return (
        <Row
            icon="phone-portrait-outline"
            subtitle={`${describePaired(device)}\n${describeLastSync(device)}`}
            testID="device-row"
            title={device.title}
            trailing={children}
        />
    );
}
