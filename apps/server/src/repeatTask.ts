import { logFault } from "./log.ts";

/** Runs now, and again an interval after each run ends. The result stops it, after a run in progress. */
export function repeatTask(
    intervalMs: number,
    task: () => Promise<void>,
): () => Promise<void> {
    let timer: NodeJS.Timeout | undefined;
    let running: Promise<void>;
    const run = (): void => {
        running = task()
            .catch((error: unknown) => logFault("background task", error))
            .then(() => {
                timer = setTimeout(run, intervalMs);
            });
    };
    run();
    return async () => {
        await running;
        clearTimeout(timer);
    };
}
