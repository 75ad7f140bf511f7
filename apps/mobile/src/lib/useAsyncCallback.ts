import { useRef, useState } from "react";

import { haptics } from "./haptics";

export interface AsyncCallback<Args extends unknown[]> {
    /** Starts the work, unless it is already running and may not overlap. Never throws. */
    run: (...args: Args) => void;
    busy: boolean;
    /** Why the last run failed, in words for the screen. */
    error: string | undefined;
    clearError: () => void;
}

export function describeError(error: unknown): string {
    return error instanceof Error ? error.message : String(error);
}

/** Runs async work for a control, and tracks whether it is busy or has failed. */
export function useAsyncCallback<Args extends unknown[]>(
    work: (...args: Args) => unknown,
    { mayOverlap = false } = {},
): AsyncCallback<Args> {
    const [busy, setBusy] = useState(false);
    const [error, setError] = useState<string>();
    // `busy` updates only on the next render, which would let a double tap through.
    const running = useRef(0);

    async function run(args: Args): Promise<void> {
        if (running.current > 0 && !mayOverlap) return;
        running.current += 1;
        setBusy(true);
        setError(undefined);
        try {
            await work(...args);
        } catch (failure) {
            haptics.refused();
            setError(describeError(failure));
        } finally {
            running.current -= 1;
            setBusy(running.current > 0);
        }
    }

    return {
        run: (...args) => void run(args),
        busy,
        error,
        clearError: () => setError(undefined),
    };
}
