import { format } from "date-fns/format";

import type { Device, HistoryCopy } from "@ecmw/store/devices";

import { bidiIsolate } from "../../lib/format";

export function describePaired({ pairedAt }: { pairedAt: number }): string {
    return `Paired ${format(pairedAt, "PPp")}`;
}

export function describeLastSync({ lastSyncAt }: Device): string {
    return lastSyncAt === null
        ? "Not synced yet"
        : `Last sync ${format(lastSyncAt, "PPp")}`;
}

export function shareCopied({ copied, total }: HistoryCopy): number {
    return copied / Math.max(total, 1);
}

export function describeCopy(copy: HistoryCopy): string {
    const { deviceName, direction, reason, step } = copy;
    const other = deviceName
        ? `“${bidiIsolate(deviceName)}”`
        : "your other device";
    const way = `${direction === "in" ? "from" : "to"} ${other}`;
    const percent = `${Math.floor(shareCopied(copy) * 100)}%`;
    switch (step) {
        case "offered":
            return `Your chats will be copied ${way} once it is set up.`;
        case "copying":
            return `${percent} of your messages and files copied. Keep the app open on both devices.`;
        case "waiting":
            return `Copying your chats ${way} is paused at ${percent}. ${reason ?? "It goes on when both devices are unlocked and online."}`;
        case "failed":
            return `Copying your chats ${way} ended at ${percent}. ${reason ?? ""} The rest stays on the old device.`;
        case "done":
            return `Your chats were copied ${way}.`;
    }
}
