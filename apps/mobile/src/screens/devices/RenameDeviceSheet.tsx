import { type ReactNode, useState } from "react";

import type { Device } from "@ecmw/store/devices";

import { useAccount } from "@ecmw/store";

import { Button, Field, Sheet } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";

interface Props {
    device: Device;
    onClose: () => void;
}

export function RenameDeviceSheet({ device, onClose }: Props): ReactNode {
    const { enrolment } = useAccount();
    const [name, setName] = useState(device.name);
    const { busy, error, run } = useAsyncCallback(() =>
        enrolment.rename(device.id, name).then(onClose),
    );
    return (
        <Sheet
            footer={<Button busy={busy} label="Save" onPress={run} />}
            onClose={onClose}
            title="Rename device"
            visible
        >
            <Field
                autoFocus
                error={error}
                hint="Only your own devices see it."
                label="Name"
                onChangeText={setName}
                onSubmitEditing={run}
                value={name}
            />
        </Sheet>
    );
}
