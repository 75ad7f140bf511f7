import { setTimeout as sleep } from "node:timers/promises";

/** Waits for a condition that background work will bring about, and gives its value. */
export async function until<Value>(
    read: () => false | Promise<false | Value> | Value,
    timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
    // Made here, so that its stack names the line that waited.
    const timedOut = new Error(
        `Still not true after ${timeoutMs} ms: ${String(read)}`,
    );
    const end = performance.now() + timeoutMs;
    while (performance.now() < end) {
        const value = await read();
        if (value) return value;
        await sleep(2);
    }
    throw timedOut;
}
