export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The only source of time for the client and the server, so that a test can supply its own. */
export interface Clock {
    /** Returns a function that cancels the timer. */
    after(milliseconds: number, run: () => void): () => void;
    /** Milliseconds from an arbitrary start. Setting the date does not change them. */
    monotonic(): number;
    /** The date, in milliseconds since 1970. */
    now(): number;
    /** For a pause in the middle of a call that someone may be awaiting. */
    sleep(milliseconds: number): Promise<void>;
}

export const systemClock: Clock = {
    after(milliseconds, run) {
        const timer = setTimeout(run, milliseconds);
        return () => clearTimeout(timer);
    },
    monotonic: () => performance.now(),
    now: () => Date.now(),
    sleep: (milliseconds) =>
        new Promise((resolve) => setTimeout(resolve, milliseconds)),
};

/** Whole days since 1970: the finest time that the server writes down for mail. */
export function dayOf(time: number): number {
    return Math.floor(time / DAY);
}
