import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";

const KILOBYTE = 1024;

function daysAgo(time: number): number {
    return differenceInCalendarDays(Date.now(), time);
}

export function formatTime(time: number): string {
    return format(time, "HH:mm");
}

export function formatDay(time: number): string {
    return (
        ["Today", "Yesterday"][daysAgo(time)] ??
        format(time, isThisYear(time) ? "EEE, MMM d" : "MMM d, yyyy")
    );
}

/** As short as tells it apart, for a list. */
export function formatRecency(time: number): string {
    const days = daysAgo(time);
    if (days <= 0) return formatTime(time);
    if (days < 7) return format(time, "EEE");
    return format(time, isThisYear(time) ? "MMM d" : "MMM yyyy");
}

export function formatSize(bytes: number): string {
    if (bytes < KILOBYTE) return `${bytes} B`;
    const kilobytes = Math.round(bytes / KILOBYTE);
    return kilobytes < KILOBYTE
        ? `${kilobytes} kB`
        : `${(kilobytes / KILOBYTE).toFixed(1)} MB`;
}

/** Keeps a right-to-left name from reordering the words around it. */
export function bidiIsolate(name: string): string {
    return /[\u0590-\u08ff]/.test(name) ? `\u2068${name}\u2069` : name;
}
