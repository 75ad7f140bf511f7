import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { type Device, MAX_DEVICES } from "@ecmw/store/devices";

import type { ScreenProps } from "../../navigation/types";

import {
    Button,
    ConfirmDialog,
    EmptyState,
    IconButton,
    Notice,
    Row,
    Screen,
    Section,
    Text,
} from "../../components";
import { DeviceLimitNotice } from "./DeviceLimit";
import { describeLastSync, describePaired } from "./wording";

const SYNC_PROBLEMS = {
    outdated:
        "Another of your devices runs a newer version. Update the app to keep this one in step.",
    too_large:
        "There is too much to sync, so changes stay on this device. Remove some contacts or bookmarks.",
};

export function SyncProblemNotice(): ReactNode {
    const problem = useAppSelector((state) => state.devices.syncProblem);
    return (
        <Notice message={problem && SYNC_PROBLEMS[problem]} tone="warning" />
    );
}

export function DevicesScreen({
    navigation,
}: ScreenProps<"Devices">): ReactNode {
    const { enrolment } = useAccount();
    const devices = useAppSelector((state) => state.devices.list);
    const online = useAppSelector((state) => state.session.online);
    const [removing, setRemoving] = useState<Device>();
    const current = devices.find(({ isCurrent }) => isCurrent);
    const others = devices.filter(({ isCurrent }) => !isCurrent);
    const isFull = devices.length >= MAX_DEVICES;

    return (
        <Screen
            banner={
                !online && <Notice message="You're offline." tone="offline" />
            }
            footer={
                <>
                    {isFull && (
                        <Text centered variant="caption">
                            An account holds {MAX_DEVICES} devices. Remove one
                            to pair another.
                        </Text>
                    )}
                    <Button
                        disabled={isFull}
                        icon="qr-code-outline"
                        label="Pair new device"
                        onPress={() => navigation.navigate("PairNewDevice")}
                    />
                </>
            }
            title="Paired devices"
        >
            <DeviceLimitNotice />
            <SyncProblemNotice />
            {devices.length === 0 && (
                <EmptyState
                    icon="phone-portrait-outline"
                    message="This device is listed once it has reached the server."
                />
            )}
            {current && (
                <Section
                    note={
                        others.length === 0
                            ? "Pair another to have your chats, communities, wallet and settings on both."
                            : undefined
                    }
                    title="This device"
                >
                    <DeviceRow device={current} />
                </Section>
            )}
            {others.length > 0 && (
                <Section title="Other devices">
                    {others.map((device) => (
                        <DeviceRow device={device} key={device.id}>
                            <IconButton
                                color="danger"
                                icon="trash-outline"
                                label={`Remove ${device.name}`}
                                onPress={() => setRemoving(device)}
                            />
                        </DeviceRow>
                    ))}
                </Section>
            )}
            {removing && (
                <ConfirmDialog
                    confirmLabel="Remove device"
                    danger
                    message="It gets no new messages. When it is next unlocked online, it erases its chats and keeps only the encrypted recovery phrase, so no funds are lost."
                    onClose={() => setRemoving(undefined)}
                    onConfirm={() => enrolment.remove(removing.id)}
                    title={`Remove ${removing.name}?`}
                    visible
                >
                    <Notice
                        message="Whoever can unlock that device can enrol it again and spend your funds. If someone else has your passcode or phrase, create a new identity and move your funds to it."
                        tone="warning"
                    />
                </ConfirmDialog>
            )}
        </Screen>
    );
}

function DeviceRow({
    device,
    children,
}: {
    device: Device;
    children?: ReactNode;
}): ReactNode {
    return (
        <Row
            icon="phone-portrait-outline"
            subtitle={`${describePaired(device)}\n${describeLastSync(device)}`}
            testID="device-row"
            title={device.name}
            trailing={children}
        />
    );
}
