import type { Clock } from "../platform.ts";

/**
 * A clock on which `sleep(0)`, the pacer's turn for the screen, needs no timer once the app has left the screen.
 * A phone may hold every timer until the app returns, and whatever awaited one would be lost with the process.
 */
export class ForegroundClock implements Clock {
    readonly #base: Clock;
    #isInFront = true;
    readonly #yielding = new Set<() => void>();

    constructor(base: Clock) {
        this.#base = base;
    }

    after(milliseconds: number, run: () => void): () => void {
        return this.#base.after(milliseconds, run);
    }

    monotonic(): number {
        return this.#base.monotonic();
    }

    now(): number {
        return this.#base.now();
    }

    setForeground(isInFront: boolean): void {
        this.#isInFront = isInFront;
        if (!isInFront) for (const resume of this.#yielding) resume();
    }

    sleep(milliseconds: number): Promise<void> {
        if (milliseconds > 0) return this.#base.sleep(milliseconds);
        if (!this.#isInFront) return Promise.resolve();
        return new Promise((resolve) => {
            const resume = (): void => {
                this.#yielding.delete(resume);
                resolve();
            };
            this.#yielding.add(resume);
            void this.#base.sleep(0).then(resume);
        });
    }
}
