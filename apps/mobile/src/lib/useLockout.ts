import { systemClock, useAppSelector } from "@ecmw/store";

import { useCountdown } from "./useCountdown";

/** Whole seconds until a passcode may be tried again. */
export function useLockout(): number {
    const endsAt = useAppSelector((state) => state.session.lockoutEndsAt);
    return useCountdown(endsAt, systemClock.monotonic());
}
