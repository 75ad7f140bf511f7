import { MINUTE } from "@ecmw/store";

import { system } from "./system";

/** A phone's timers stand still while it sleeps, so only a wake-up can keep its connection alive. */
const CHECK_EVERY = 8 * MINUTE;

interface Deadline {
    dueAt: number;
    meet: () => Promise<void>;
}

const deadlines = new Set<Deadline>();
let wantsChecks = false;

function requestNextWakeup(): void {
    const delays = [...deadlines].map(({ dueAt }) => dueAt - Date.now());
    if (wantsChecks) delays.push(CHECK_EVERY);
    system.requestWakeup(
        delays.length > 0 ? Math.max(0, Math.min(...delays)) : null,
    );
}

/**
 * A timer that also holds in the background, where the system wakes the app for it. If the system cannot do that
 * in time, it runs early, before the app sleeps. Returns a function that cancels it.
 */
export function setDeadline(
    delayMs: number,
    run: () => Promise<unknown>,
): () => void {
    const deadline: Deadline = {
        dueAt: Date.now() + delayMs,
        async meet() {
            cancel();
            await run().catch(console.error);
        },
    };
    const timer = setTimeout(() => void deadline.meet(), delayMs);
    function cancel(): void {
        clearTimeout(timer);
        if (deadlines.delete(deadline)) requestNextWakeup();
    }
    deadlines.add(deadline);
    requestNextWakeup();
    return cancel;
}

/** Runs what is due by `aheadMs` from now, and asks to be woken for the rest. */
export async function meetDeadlines(aheadMs = 0): Promise<void> {
    const due = [...deadlines].filter(
        ({ dueAt }) => dueAt <= Date.now() + aheadMs,
    );
    await Promise.all(due.map(({ meet }) => meet()));
    if (deadlines.size > 0 || wantsChecks) requestNextWakeup();
}

/** Whether the system should also wake the app regularly. */
export function setRegularChecks(isWanted: boolean): void {
    wantsChecks = isWanted;
    requestNextWakeup();
}
