import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";
import { type Device, MAX_DEVICES } from "@ecmw/store/devices";

import type { ScreenProps } from "../../navigation/types";

import {
    Button,
    EmptyState,
    IconButton,
    Notice,
    Screen,
    Section,
    Text,
} from "../../components";
import { useOutageReason } from "../../lib/network";
import { CopyChatsSection } from "./CopyChatsSection";
import { DeviceLimitNotice } from "./DeviceLimit";
import { DeviceRow } from "./DeviceRow";
import { RemoveDeviceDialog } from "./RemoveDeviceDialog";
import { RenameDeviceSheet } from "./RenameDeviceSheet";

const SYNC_PROBLEMS = {
    outdated:
        "Another of your devices runs a newer version. Update the app to keep this one in step.",
    server_full:
        "The server is short of storage, so changes stay on this device until it has room.",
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
    const outage = useOutageReason();
    const devices = useAppSelector((state) => state.devices.list);
    const online = useAppSelector((state) => state.session.online);
    const [removing, setRemoving] = useState<Device>();
    const [renaming, setRenaming] = useState<Device>();
    const current = devices.find(({ isCurrent }) => isCurrent);
    const others = devices.filter(({ isCurrent }) => !isCurrent);
    const isFull = devices.length >= MAX_DEVICES;
    const renameButton = (device: Device): ReactNode => (
        <IconButton
            icon="pencil-outline"
            label={`Rename ${device.title}`}
            onPress={() => setRenaming(device)}
        />
    );

    return (
        <Screen
            banner={!online && <Notice message={outage} tone="offline" />}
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
                    <DeviceRow device={current}>
                        {renameButton(current)}
                    </DeviceRow>
                </Section>
            )}
            {others.length > 0 && (
                <Section title="Other devices">
                    {others.map((device) => (
                        <DeviceRow device={device} key={device.id}>
                            {renameButton(device)}
                            <IconButton
                                color="danger"
                                icon="trash-outline"
                                label={`Remove ${device.title}`}
                                onPress={() => setRemoving(device)}
                            />
                        </DeviceRow>
                    ))}
                </Section>
            )}
            {others.length > 0 && <CopyChatsSection others={others} />}
            {renaming && (
                <RenameDeviceSheet
                    device={renaming}
                    onClose={() => setRenaming(undefined)}
                />
            )}
            {removing && (
                <RemoveDeviceDialog
                    device={removing}
                    onClose={() => setRemoving(undefined)}
                />
            )}
        </Screen>
    );
}
