import { MINUTE, SECOND } from "@ecmw/wire";

import type { Clock } from "../platform.ts";

/** How often an idle app in the background wakes the phone. */
const WAKE_EVERY = 9 * MINUTE;
/** Android's alarm is set for eight minutes, and may be six late. */
const NEXT_CHECK_WITHIN = 15 * MINUTE;
/** The beats for the first retries. Each divides the next, so that sockets and jobs retry together. */
const RETRY_BEATS = [0, 5 * SECOND, 45 * SECOND, 135 * SECOND];

interface Timer {
    beat: number;
    cancel?: () => void;
    dueAt: number;
    run: () => void;
}

/** Timers for work that can wait. In front they fire on time, and in the background all together, on a slow beat. */
export class Wakeups {
    #checkedAt = -Infinity;
    readonly #clock: Clock;
    #isInFront = true;
    readonly #gathering = new Set<() => void>();
    readonly #timers = new Set<Timer>();

    constructor(clock: Clock) {
        this.#clock = clock;
    }

    /** Whether the system wakes the app to check its sockets, so that they need no pings of their own. */
    get isCheckedBySystem(): boolean {
        const elapsed = Math.abs(this.#clock.now() - this.#checkedAt);
        return !this.#isInFront && elapsed < NEXT_CHECK_WITHIN;
    }

    get isInFront(): boolean {
        return this.#isInFront;
    }

    /** For a retry, pass how many failed before: the first few wait less. Returns a function that cancels the timer. */
    after(
        milliseconds: number,
        run: () => void,
        retries = Infinity,
    ): () => void {
        const timer: Timer = {
            beat: RETRY_BEATS[retries] ?? WAKE_EVERY,
            dueAt: this.#clock.monotonic() + milliseconds,
            run,
        };
        this.#timers.add(timer);
        this.#arm(timer, milliseconds);
        return () => {
            this.#timers.delete(timer);
            timer.cancel?.();
        };
    }

    /** A short wait for writes to gather. It ends when the app leaves the screen, where a timer may be held. */
    gather(milliseconds: number, run: () => void): () => void {
        const cancel = (): void => {
            this.#gathering.delete(end);
            clear();
        };
        const end = (): void => {
            if (!this.#gathering.has(end)) return;
            cancel();
            run();
        };
        const clear = this.#clock.after(milliseconds, end);
        this.#gathering.add(end);
        if (!this.#isInFront) void Promise.resolve().then(end);
        return cancel;
    }

    noteSystemCheck(): void {
        this.#checkedAt = this.#clock.now();
    }

    setForeground(isInFront: boolean): void {
        if (isInFront === this.#isInFront) return;
        this.#isInFront = isInFront;
        for (const end of [...this.#gathering]) end();
        const now = this.#clock.monotonic();
        for (const timer of this.#timers)
            this.#arm(timer, Math.max(0, timer.dueAt - now));
    }

    #arm(timer: Timer, left: number): void {
        const { beat, dueAt } = timer;
        const delay = this.#isInFront || beat === 0 ? 0 : beat - (dueAt % beat);
        timer.cancel?.();
        timer.cancel = this.#clock.after(left + delay, () => {
            this.#timers.delete(timer);
            timer.run();
        });
    }
}
