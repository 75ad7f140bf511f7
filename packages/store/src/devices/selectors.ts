import type { SettingValues } from "@ecmw/client/settings";

import type { DevicesState } from "./slice.ts";

const COPY_MINUTES = 30;

/** A lock would abort a history transfer for good, so auto-lock waits longer during one. */
export function selectAutoLockMinutes({
    devices,
    settings,
}: {
    devices: DevicesState;
    settings: SettingValues;
}): number {
    const isCopying =
        devices.pairing.step === "history" ||
        devices.historyImport?.step === "copying";
    return Math.max(settings.autoLockMinutes, isCopying ? COPY_MINUTES : 0);
}
