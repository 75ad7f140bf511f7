import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Device } from "@ecmw/store/devices";

import { useAccount, useAppSelector } from "@ecmw/store";

import { Button, Notice, Sheet, Text } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { space } from "../../theme";
import { DeviceRow } from "./DeviceRow";
import { RemoveDeviceDialog } from "./RemoveDeviceDialog";

/** After a restore, asks which of the account's devices the person still has. It stays until each has an answer. */
export function UnconfirmedDevicesNotice(): ReactNode {
    const list = useAppSelector((state) => state.devices.list);
    const [isOpen, setIsOpen] = useState(false);
    const unconfirmed = list.filter(({ isUnconfirmed }) => isUnconfirmed);
    // Until this device is listed, the device limit asks its own question.
    const isListed = list.some(({ isCurrent }) => isCurrent);
    if (!isListed || unconfirmed.length === 0) return null;
    return (
        <>
            <Notice
                action={{ label: "Check", onPress: () => setIsOpen(true) }}
                message={`Do you still have your other ${unconfirmed.length === 1 ? "device" : "devices"}? A lost one gets your messages until you remove it.`}
                tone="warning"
            />
            {isOpen && (
                <UnconfirmedDevicesSheet
                    onClose={() => setIsOpen(false)}
                    unconfirmed={unconfirmed}
                />
            )}
        </>
    );
}

function UnconfirmedDevicesSheet({
    onClose,
    unconfirmed,
}: {
    onClose: () => void;
    unconfirmed: Device[];
}): ReactNode {
    const { devices } = useAccount();
    const [lost, setLost] = useState<Device>();
    const keep = useAsyncCallback((id: string) => devices.confirm(id));
    if (lost)
        return (
            <RemoveDeviceDialog
                device={lost}
                onClose={() => setLost(undefined)}
            />
        );
    return (
        <Sheet
            footer={<Button kind="quiet" label="Not now" onPress={onClose} />}
            onClose={onClose}
            title="Which devices do you still have?"
            visible
        >
            <Text color="secondary">
                These were on your account before you restored it here.
            </Text>
            {unconfirmed.map((device) => (
                <View
                    aria-label={device.title}
                    key={device.id}
                    role="group"
                    style={styles.question}
                >
                    <DeviceRow device={device} />
                    <Button
                        compact
                        kind="secondary"
                        label="I still have it"
                        onPress={() => keep.run(device.id)}
                    />
                    <Button
                        compact
                        kind="danger"
                        label="I no longer have it"
                        onPress={() => setLost(device)}
                    />
                </View>
            ))}
            <Notice message={keep.error} tone="error" />
        </Sheet>
    );
}

const styles = StyleSheet.create({ question: { gap: space.sm } });
