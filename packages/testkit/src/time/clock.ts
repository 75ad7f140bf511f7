import type { Clock } from "@ecmw/wire";

export interface TimeSource extends Clock {
    /** Resolves once nothing is in flight. */
    idle(): Promise<void>;
    /** Keeps time moving until a timer has fired. Real time needs no such help. */
    sleepUntil?(timer: Promise<void>): Promise<void>;
}

interface Timer {
    cancel?: () => void;
    dueAt: number;
    run: () => void;
}

/** One phone's or server's clock. It follows test time or real time, and can also jump. */
export class TestClock implements Clock {
    /** How far the date is set wrong. Monotonic time ignores it. */
    wrongBy = 0;
    readonly #base: TimeSource;
    readonly #dateAheadBy: number;
    #jumped = 0;
    readonly #startedAt: number;
    readonly #timers = new Set<Timer>();

    constructor(base: TimeSource, date?: number) {
        this.#base = base;
        this.#dateAheadBy = date === undefined ? 0 : date - base.now();
        this.#startedAt = base.monotonic();
    }

    /** Waits for what is in flight, jumps, and waits for the work that the jump starts. */
    async advance(milliseconds: number): Promise<void> {
        await this.#base.idle();
        this.jump(milliseconds);
        await this.#base.idle();
    }

    after(milliseconds: number, run: () => void): () => void {
        const timer: Timer = { dueAt: this.monotonic() + milliseconds, run };
        this.#timers.add(timer);
        this.#arm(timer);
        return () => {
            timer.cancel?.();
            this.#timers.delete(timer);
        };
    }

    /** As in a sleep: time passes at once, under any request in flight, and then each due timer fires once. */
    jump(milliseconds: number): void {
        this.#jumped += milliseconds;
        const timers = [...this.#timers].sort((a, b) => a.dueAt - b.dueAt);
        for (const timer of timers) this.#arm(timer);
    }

    monotonic(): number {
        return this.#base.monotonic() - this.#startedAt + this.#jumped;
    }

    now(): number {
        const aheadBy = this.#dateAheadBy + Math.round(this.#jumped);
        return this.#base.now() + aheadBy + this.wrongBy;
    }

    sleep(milliseconds: number): Promise<void> {
        const timer = new Promise<void>((resolve) =>
            this.after(milliseconds, resolve),
        );
        return this.#base.sleepUntil?.(timer) ?? timer;
    }

    /** Time that passes while the thread is busy, so no timer fires. */
    spend(milliseconds: number): void {
        this.#jumped += milliseconds;
    }

    #arm(timer: Timer): void {
        timer.cancel?.();
        const left = Math.max(0, timer.dueAt - this.monotonic());
        timer.cancel = this.#base.after(left, () => {
            this.#timers.delete(timer);
            timer.run();
        });
    }
}
