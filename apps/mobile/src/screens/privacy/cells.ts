import { format } from "date-fns/format";

import type { Reading, StoredCell } from "@ecmw/store/privacy";

import { countOf } from "../../lib/countOf";
import { formatSize } from "../../lib/format";

const DAY_PATTERN = "MMM d, yyyy";

function describeBytes(start: Uint8Array, length: number): string {
    const hex = Array.from(start, (byte) =>
        byte.toString(16).padStart(2, "0"),
    ).join("");
    return length > start.length ? `${hex}… (${formatSize(length)})` : hex;
}

function describeDate(date: Date, type: "day" | "time"): string {
    if (Number.isNaN(date.getTime())) return "Not a date";
    if (type === "time") return format(date, `${DAY_PATTERN}, HH:mm`);
    // The server's days are UTC's, so the phone's time zone must not move them.
    return format(
        new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()),
        DAY_PATTERN,
    );
}

/** A stored value as a person reads it. */
export function describeCell(cell: StoredCell, reading?: Reading): string {
    if (cell === null) return "Empty";
    if (typeof cell === "object") return describeBytes(cell.start, cell.length);
    if (!reading) return String(cell);
    const value = Number(cell);
    switch (reading.type) {
        case "count":
            return countOf(value, reading.unit);
        case "day":
        case "time":
            return describeDate(new Date(value * reading.stepMs), reading.type);
        case "numbered":
            return `${reading.label} ${value}`;
        case "size":
            return formatSize(value);
        case "words":
            return (
                new Map(Object.entries(reading.words)).get(String(cell)) ??
                `Unknown (${cell})`
            );
    }
}
