import type { ReactNode } from "react";

import { UnconfirmedDevicesNotice } from "./UnconfirmedDevices";

/** What the account's devices need from the person. Shown above the Chats list. */
export function DeviceNotices(): ReactNode {
    return <UnconfirmedDevicesNotice />;
}
