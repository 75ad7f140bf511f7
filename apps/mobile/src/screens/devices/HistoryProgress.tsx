import type { ReactNode } from "react";

import type { TransferProgress } from "@ecmw/store/devices";

import { LoadingState } from "../../components";

export function HistoryProgress({
    copied,
    total,
}: TransferProgress): ReactNode {
    const progress = copied / Math.max(total, 1);
    return (
        <LoadingState
            label={`${Math.floor(progress * 100)}% of your messages and files copied. Keep the app open on both devices.`}
            progress={progress}
        />
    );
}
