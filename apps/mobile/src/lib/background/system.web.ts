import type { BackgroundSystem } from "./types";

/** A hidden tab's timers are slowed but still fire, and a closed tab cannot be woken. */
export const system: BackgroundSystem = {
    shortestSleepMs: 0,
    onWakeup: () => undefined,
    readReach: () => Promise.resolve("whileTabIsOpen"),
    requestWakeup: () => undefined,
};
