import type { ReactNode } from "react";

import type { Progress } from "@ecmw/store/devices";

import { LoadingState } from "../../components";

export function HistoryProgress({ copied, total }: Progress): ReactNode {
    const counted = `${copied.toLocaleString()} of ${total.toLocaleString()} messages copied.`;
    return (
        <LoadingState
            label={`${total > 0 ? counted : "Copying your messages."} Keep the app open on both devices.`}
            progress={copied / Math.max(total, 1)}
        />
    );
}
