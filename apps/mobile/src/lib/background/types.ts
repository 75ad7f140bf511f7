/** How news reaches this device once the app has left the screen. */
export type Reach =
    "always" | "batteryLimited" | "never" | "sometimes" | "whileTabIsOpen";

/** What an operating system offers to an app that is off screen. */
export interface BackgroundSystem {
    /** The system wakes a sleeping app no sooner than this. */
    shortestSleepMs: number;
    /** Call it while the bundle loads, since the system may have started the app for a wake-up alone. */
    onWakeup: (run: () => Promise<void>) => void;
    openBatterySettings?: () => Promise<void>;
    readReach: () => Promise<Reach>;
    /** Replaces the last request. Null cancels it. The system may be late. */
    requestWakeup: (delayMs: null | number) => void;
    /** Resolves to whether the system now keeps the app running. */
    setStayingConnected?: (isWanted: boolean) => Promise<boolean>;
}
