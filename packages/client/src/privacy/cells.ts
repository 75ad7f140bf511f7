import type { StoredCell } from "@ecmw/wire/privacy";

import { toHex } from "@ecmw/crypto";
import { DAY } from "@ecmw/wire";

/** A stored value as a person can read it. */
export function describeCell(column: string, cell: StoredCell): string {
    if (cell === null) return "empty";
    if (typeof cell === "object") {
        const { length, start } = cell;
        return length > start.length
            ? `${toHex(start)}… (${length} bytes)`
            : toHex(start);
    }
    const date = new Date(Number(cell) * DAY);
    return column.endsWith("_day") && !Number.isNaN(date.getTime())
        ? date.toISOString().slice(0, 10)
        : String(cell);
}
