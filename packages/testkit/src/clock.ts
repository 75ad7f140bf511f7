import type { Clock } from "@ecmw/client";

interface Timer {
    dueAt: number;
    real: NodeJS.Timeout;
    run: () => void;
}

/** Real time that a test can also jump forward. */
export class TestClock implements Clock {
    /** How far the date is set wrong. Monotonic time ignores it. */
    wrongBy = 0;
    #jumped = 0;
    readonly #timers = new Set<Timer>();

    /** Jumps first, then fires each timer that is due, once. */
    advance(milliseconds: number): void {
        this.#jumped += milliseconds;
        for (const timer of [...this.#timers].sort(
            (a, b) => a.dueAt - b.dueAt,
        )) {
            if (!this.#timers.has(timer)) continue;
            clearTimeout(timer.real);
            const left = timer.dueAt - this.monotonic();
            if (left <= 0) this.#fire(timer);
            else timer.real = setTimeout(() => this.#fire(timer), left);
        }
    }

    after(milliseconds: number, run: () => void): () => void {
        const timer: Timer = {
            dueAt: this.monotonic() + milliseconds,
            real: setTimeout(() => this.#fire(timer), milliseconds),
            run,
        };
        this.#timers.add(timer);
        return () => {
            clearTimeout(timer.real);
            this.#timers.delete(timer);
        };
    }

    monotonic(): number {
        return performance.now() + this.#jumped;
    }

    now(): number {
        return Date.now() + Math.round(this.#jumped) + this.wrongBy;
    }

    /** Time that passes while the thread is busy, so no timer fires. */
    spend(milliseconds: number): void {
        this.#jumped += milliseconds;
    }

    #fire(timer: Timer): void {
        this.#timers.delete(timer);
        timer.run();
    }
}
