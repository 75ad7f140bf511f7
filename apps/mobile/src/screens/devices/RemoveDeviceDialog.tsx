import type { ReactNode } from "react";

import type { Device } from "@ecmw/store/devices";

import { useAccount } from "@ecmw/store";

import { Notice, PasscodeDialog } from "../../components";
import { bidiIsolate } from "../../lib/format";

interface Props {
    device: Device;
    onClose: () => void;
}

export function RemoveDeviceDialog({ device, onClose }: Props): ReactNode {
    const { enrolment } = useAccount();
    return (
        <PasscodeDialog
            confirmLabel="Remove device"
            message="It gets no new messages. When it is next unlocked online, it erases its chats and keeps only the encrypted recovery phrase, so no funds are lost."
            onClose={onClose}
            onConfirm={(passcode) => enrolment.remove(device.id, passcode)}
            title={`Remove ${bidiIsolate(device.title)}?`}
        >
            <Notice
                message="Whoever can unlock that device can enrol it again and spend your funds. If someone else has your passcode or phrase, create a new identity and move your funds to it."
                tone="warning"
            />
        </PasscodeDialog>
    );
}
