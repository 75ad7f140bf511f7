import { systemClock } from "@ecmw/wire";

import { scheduler } from "./scheduler.ts";

/**
 * Waits for a condition that background work will bring about, and gives its value.
 * On test time it looks whenever all is idle, and skips from one timer to the next in between.
 * While nothing runs on test time, it polls in real time.
 */
export async function until<Value>(
    read: () => false | Promise<false | Value> | Value,
    timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
    // Made here, so that its stack names the line that waited.
    const timedOut = new Error(
        `Still not true after ${timeoutMs} ms: ${String(read)}`,
    );
    const isOnTestTime = scheduler.isInUse;
    const clock = isOnTestTime ? scheduler : systemClock;
    const latest = clock.monotonic() + timeoutMs;
    const wait = async (): Promise<boolean> => {
        if (isOnTestTime) return scheduler.skipToNextTimer(latest);
        await clock.sleep(2);
        return clock.monotonic() < latest;
    };
    // So that what a test does after a wait is later than what it did before.
    if (isOnTestTime) await clock.sleep(1);
    do {
        if (isOnTestTime) await scheduler.idle();
        const value = await read();
        if (value) return value;
    } while (await wait());
    throw timedOut;
}

/** Like `until`, for a function that asserts: it waits until that no longer throws, and else throws its last error. */
export async function untilPasses<Value>(
    check: () => Promise<Value> | Value,
    timeoutMs?: number,
): Promise<Value> {
    let failure: unknown;
    const attempt = async (): Promise<[Value] | false> => {
        try {
            return [await check()];
        } catch (error) {
            failure = error;
            return false;
        }
    };
    const [value] = await until(attempt, timeoutMs).catch(() => {
        throw failure;
    });
    return value;
}

/** Lets test time run, with every timer firing when it is due. */
export async function passTime(milliseconds: number): Promise<void> {
    await scheduler.sleep(milliseconds);
    await scheduler.idle();
}

/** Awaits something that needs a timer to fire, such as an event that follows a receipt. */
export async function whileTimePasses<Value>(
    work: Promise<Value>,
): Promise<Value> {
    let hasEnded = false;
    const end = (): void => void (hasEnded = true);
    work.then(end, end);
    await until(() => hasEnded);
    return work;
}
