import { type ReactNode, useEffect, useState } from "react";

import { useAppSelector } from "@ecmw/store";

import { Notice } from "../../components";
import { useOutageReason } from "../../lib/network";
import { DeviceLimitNotice } from "./DeviceLimit";

/** Connecting takes a moment after every unlock, which is not worth a notice. */
const GRACE_MS = 2000;

export function ConnectionNotice(): ReactNode {
    const isOnline = useAppSelector(({ session }) => session.online);
    const isFull = useAppSelector(
        ({ settings }) => settings.enrolment === "full",
    );
    const isWaitingForRoom = useAppSelector(
        ({ settings }) => settings.isWaitingForRoom,
    );
    if (isFull) return <DeviceLimitNotice />;
    if (isWaitingForRoom)
        return (
            <Notice
                message="The server is short of storage, and cannot take this device yet. The app keeps trying, and then sends your messages."
                tone="warning"
            />
        );
    return !isOnline && <OfflineNotice />;
}

function OfflineNotice(): ReactNode {
    const outage = useOutageReason();
    const [isDue, setIsDue] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setIsDue(true), GRACE_MS);
        return () => clearTimeout(timer);
    }, []);
    return (
        isDue && (
            <Notice
                message={`${outage} Messages will be sent once you're connected.`}
                tone="offline"
            />
        )
    );
}
