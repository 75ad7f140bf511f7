import { type ReactNode, useState } from "react";

import type { Device } from "@ecmw/store/devices";

import { useAccount, useAppSelector } from "@ecmw/store";

import { PasscodePrompt, Row, Section } from "../../components";
import { bidiIsolate } from "../../lib/format";
import { describeCopy } from "./wording";

/** Starts a copy of this device's chats to one of the others, and shows how it goes. */
export function CopyChatsSection({ others }: { others: Device[] }): ReactNode {
    const { copyOffers } = useAccount();
    const copies = useAppSelector((state) => state.devices.copies);
    const [target, setTarget] = useState<Device>();
    const progressOf = ({ id }: Device): string | undefined => {
        const copy = copies.find(
            ({ deviceId, direction }) => direction === "out" && deviceId === id,
        );
        return copy && describeCopy(copy);
    };
    return (
        <>
            <Section
                note="For a device that was restored from the phrase, or whose copy was stopped."
                title="Copy your chats"
            >
                {others.map((device) => (
                    <Row
                        icon="copy-outline"
                        key={device.id}
                        onPress={() => setTarget(device)}
                        subtitle={progressOf(device)}
                        title={`Copy to ${bidiIsolate(device.title)}`}
                    />
                ))}
            </Section>
            {target && (
                <PasscodePrompt
                    message="It gets the direct messages and files that are on this device. Enter your passcode only if it is yours."
                    onClose={() => setTarget(undefined)}
                    onSubmit={(passcode) =>
                        copyOffers.send(target.id, passcode)
                    }
                    title={`Copy your chats to ${bidiIsolate(target.title)}?`}
                    visible
                />
            )}
        </>
    );
}
