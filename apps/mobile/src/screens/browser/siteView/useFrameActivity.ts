import { use, useEffect, useEffectEvent } from "react";

import { RecordActivity } from "../../lock/AutoLock";

/** Well within the few seconds for which an activation lasts. */
const CHECK_EVERY_MS = 500;

/**
 * Holds off auto-lock while the person uses the web build's frame, whose events never reach the app.
 * The browser marks every page above a frame as active after a real tap or key, and no script can do that.
 */
export function useFrameActivity(): void {
    const recordActivity = use(RecordActivity);
    const check = useEffectEvent(() => {
        if (navigator.userActivation.isActive) recordActivity();
    });
    useEffect(() => {
        const timer = setInterval(() => check(), CHECK_EVERY_MS);
        return () => clearInterval(timer);
    }, []);
}
