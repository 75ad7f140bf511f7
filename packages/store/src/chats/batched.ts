import type { Account } from "@ecmw/client";

const REST_MS = 80;

/** Shows a change at once, and those that follow it together, so that a backlog causes few renders. */
export function batched(
    { tasks }: Account,
    show: () => Promise<void> | void,
): () => void {
    return tasks.job(async () => {
        await show();
        await new Promise<void>((rested) => tasks.after(REST_MS, rested));
    }).wake;
}
