import type { SettingValues } from "@ecmw/client/settings";

import type { DevicesState } from "./slice.ts";

const COPY_MINUTES = 30;

/** A lock pauses a copy of the history and ends a backup, so auto-lock waits longer during one. */
export function selectAutoLockMinutes({
    devices,
    settings,
}: {
    devices: DevicesState;
    settings: SettingValues;
}): number {
    const isCopying =
        devices.backup.progress !== null ||
        devices.copies.some(({ step }) => step === "copying");
    return Math.max(settings.autoLockMinutes, isCopying ? COPY_MINUTES : 0);
}
