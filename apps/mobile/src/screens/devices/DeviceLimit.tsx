import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";

import { Button, Notice, Row, Section, Sheet, Text } from "../../components";
import { RemoveDeviceDialog } from "./RemoveDeviceDialog";
import { describePaired } from "./wording";

function useIsFull(): boolean {
    return useAppSelector((state) => state.settings.enrolment === "full");
}

/** Opens after each unlock, for as long as the device limit keeps this device from enrolling. */
export function DeviceLimitPrompt(): ReactNode {
    const [declined, setDeclined] = useState(false);
    return (
        useIsFull() &&
        !declined && <DeviceLimitSheet onClose={() => setDeclined(true)} />
    );
}

/** Reopens the sheet after "Not now". */
export function DeviceLimitNotice(): ReactNode {
    const [open, setOpen] = useState(false);
    return (
        useIsFull() && (
            <>
                <Notice
                    action={{ label: "Choose", onPress: () => setOpen(true) }}
                    message="This device cannot chat until you remove one of your other five."
                    tone="warning"
                />
                {open && <DeviceLimitSheet onClose={() => setOpen(false)} />}
            </>
        )
    );
}

function DeviceLimitSheet({ onClose }: { onClose: () => void }): ReactNode {
    const devices = useAppSelector((state) => state.devices.list);
    const [chosen, setChosen] = useState<(typeof devices)[number]>();

    if (chosen) {
        return (
            <RemoveDeviceDialog
                device={chosen}
                onClose={() => setChosen(undefined)}
            />
        );
    }
    return (
        <Sheet
            footer={<Button kind="quiet" label="Not now" onPress={onClose} />}
            onClose={onClose}
            title="You already have 5 devices"
            visible
        >
            <Text color="secondary">
                Remove one to chat on this device. Your wallet works either way.
            </Text>
            <Section>
                {devices.map((device) => (
                    <Row
                        icon="phone-portrait-outline"
                        key={device.id}
                        onPress={() => setChosen(device)}
                        subtitle={describePaired(device)}
                        title={device.title}
                    />
                ))}
            </Section>
        </Sheet>
    );
}
