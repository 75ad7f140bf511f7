import type { ReactNode } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";

import { Button, Notice, Row, Section, Sheet, Text } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { describePaired } from "./wording";

/** Announces each device that joined the account, unless this one paired it. */
export function NewDeviceSheet(): ReactNode {
    const { devices } = useAccount();
    const navigation = useAppNavigation();
    const { newcomers: all, pairing } = useAppSelector(
        (state) => state.devices,
    );
    // A device that this one is pairing joins the list before the pairing learns its id.
    const newcomers = all.filter(
        ({ name }) =>
            pairing.step !== "approved" || name !== pairing.deviceName,
    );
    const dismiss = useAsyncCallback(() =>
        devices.acknowledge(newcomers.map(({ id }) => id)),
    );
    return (
        <Sheet
            footer={
                <>
                    <Button label="That was me" onPress={dismiss.run} />
                    <Button
                        kind="secondary"
                        label="Review devices"
                        onPress={() => {
                            dismiss.run();
                            navigation.navigate("Devices");
                        }}
                    />
                </>
            }
            onClose={dismiss.run}
            title="A new device joined your account"
            visible={newcomers.length > 0}
        >
            <Section>
                {newcomers.map((device) => (
                    <Row
                        icon="phone-portrait-outline"
                        key={device.id}
                        subtitle={
                            device.rekeyed
                                ? "Something tried to take its place with new keys, which were not accepted."
                                : describePaired(device)
                        }
                        title={device.name}
                    />
                ))}
            </Section>
            <Text color="secondary">
                If that was not you, someone has your recovery phrase. Create a
                new identity and move your funds to it.
            </Text>
            <Notice message={dismiss.error} tone="error" />
        </Sheet>
    );
}
