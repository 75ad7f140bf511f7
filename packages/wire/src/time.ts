export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Whole days since 1970: the finest time that the server writes down for mail. */
export function dayOf(time: number): number {
    return Math.floor(time / DAY);
}
