import type { Clock } from "@ecmw/wire";

import { logFault } from "./log.ts";

/** Runs now, and again an interval after each run ends. The result stops it, after a run in progress. */
export function repeatTask(
    clock: Clock,
    intervalMs: number,
    task: () => Promise<void>,
): () => Promise<void> {
    let cancel: (() => void) | undefined;
    let running: Promise<void>;
    const run = (): void => {
        running = task()
            .catch((error: unknown) => logFault("background task", error))
            .then(() => {
                cancel = clock.after(intervalMs, run);
            });
    };
    run();
    return async () => {
        await running;
        cancel?.();
    };
}
