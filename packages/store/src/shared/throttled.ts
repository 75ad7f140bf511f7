import type { Tasks } from "@ecmw/client/core/tasks";

const INTERVAL_MS = 80;

/** Runs `work` at once on the first call, and then at most once an interval, so that a backlog causes few renders. */
export function throttled(
    tasks: Tasks,
    work: () => Promise<void> | void,
): () => void {
    return tasks.job(async () => {
        await work();
        await new Promise<void>((resolve) => tasks.after(INTERVAL_MS, resolve));
    }).wake;
}
