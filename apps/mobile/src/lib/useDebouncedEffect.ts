import { useEffect, useEffectEvent } from "react";

/**
 * Runs `effect` once `key` has stayed the same for `delayMs`, and never while it is undefined. Its values are compared as text.
 * When the key changes or the component unmounts, the signal aborts and the function that `effect` returned is called.
 */
export function useDebouncedEffect(
    key: readonly unknown[] | undefined,
    delayMs: number,
    effect: (signal: AbortSignal) => (() => void) | undefined,
): void {
    const keyText = key && JSON.stringify(key.map(String));
    const run = useEffectEvent(effect);
    useEffect(() => {
        if (keyText === undefined) return;
        const controller = new AbortController();
        let cleanUp: (() => void) | undefined;
        const timer = setTimeout(() => {
            cleanUp = run(controller.signal);
        }, delayMs);
        return () => {
            clearTimeout(timer);
            controller.abort();
            cleanUp?.();
        };
    }, [delayMs, keyText]);
}
