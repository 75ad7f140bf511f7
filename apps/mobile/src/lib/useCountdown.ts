import { useEffect, useReducer } from "react";

/** Whole seconds left until `endsAt` (milliseconds, on the clock that `now` was read from), kept current. */
export function useCountdown(
    endsAt: number | undefined,
    now = Date.now(),
): number {
    const [ticks, tick] = useReducer((count: number) => count + 1, 0);
    const remaining = Math.max(0, (endsAt ?? 0) - now);

    useEffect(() => {
        if (remaining === 0) return;
        const timer = setTimeout(tick, remaining % 1000 || 1000);
        return () => clearTimeout(timer);
    }, [remaining, ticks]);

    return Math.ceil(remaining / 1000);
}

/** 60 reads "60 s", 120 reads "2:00" and 3840 reads "1:04:00". */
export function formatCountdown(seconds: number): string {
    if (seconds <= 60) return `${seconds} s`;
    const pad = (part: number): string => String(part).padStart(2, "0");
    const hours = Math.floor(seconds / 3600);
    const minutes = Math.floor(seconds / 60) % 60;
    return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}
