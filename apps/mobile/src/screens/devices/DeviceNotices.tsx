import type { ReactNode } from "react";

import { HistoryCopyNotices } from "./HistoryCopyNotices";
import { UnconfirmedDevicesNotice } from "./UnconfirmedDevices";

/** What the account's devices need from the person. Shown above the Chats list. */
export function DeviceNotices(): ReactNode {
    return (
        <>
            <HistoryCopyNotices />
            <UnconfirmedDevicesNotice />
        </>
    );
}
