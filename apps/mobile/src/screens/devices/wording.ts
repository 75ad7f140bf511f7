import { format } from "date-fns/format";

import type { Device } from "@ecmw/store/devices";

export function describePaired({ pairedAt }: { pairedAt: number }): string {
    return `Paired ${format(pairedAt, "PPp")}`;
}

export function describeLastSync({ lastSyncAt }: Device): string {
    return lastSyncAt === null
        ? "Not synced yet"
        : `Last sync ${format(lastSyncAt, "PPp")}`;
}
