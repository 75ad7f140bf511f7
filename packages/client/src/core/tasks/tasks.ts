import { MINUTE, Refusal } from "@ecmw/wire";

import type { Clock } from "../platform.ts";

import { OfflineError } from "../errors.ts";
import { backoff, type Randomness } from "./pacing.ts";
import { Wakeups } from "./wakeups.ts";

export interface Job {
    /** Runs the job soon, or once more after the run in progress. */
    wake: () => void;
}

/** Whether trying again later may succeed. */
export function isTransient(error: unknown): boolean {
    return (
        error instanceof OfflineError ||
        (error instanceof Refusal &&
            (error.status === 429 || error.status >= 500))
    );
}

/** The background work of one unlocked account. All of it ends when the app locks. */
export class Tasks {
    readonly #backingOff = new Set<Job>();
    readonly #cleanups = new Set<() => void>();
    readonly #clock: Clock;
    readonly #onFault: (error: unknown) => void;
    readonly #random: Randomness;
    readonly #retryListeners: (() => void)[] = [];
    #stopped = false;
    readonly #wakeups: Wakeups;

    constructor(
        clock: Clock,
        random: Randomness,
        onFault: (error: unknown) => void,
        wakeups = new Wakeups(clock),
    ) {
        this.#clock = clock;
        this.#onFault = onFault;
        this.#random = random;
        this.#wakeups = wakeups;
    }

    get isInFront(): boolean {
        return this.#wakeups.isInFront;
    }

    get stopped(): boolean {
        return this.#stopped;
    }

    /** Returns a function that cancels the timer. */
    after(milliseconds: number, run: () => void): () => void {
        return this.#timer(
            (fire) => this.#clock.after(milliseconds, fire),
            run,
        );
    }

    /** Like `after`, for a write that waits only to share a commit. In the background it does not wait. */
    gather(milliseconds: number, run: () => void): () => void {
        return this.#timer(
            (fire) => this.#wakeups.gather(milliseconds, fire),
            run,
        );
    }

    /** Work that never overlaps itself. If it throws it runs again, with backoff or on reconnecting. */
    job(work: () => Promise<void>): Job {
        let cancelRetry = (): void => undefined;
        let due = false;
        let failures = 0;
        let running = false;
        const loop = async (): Promise<void> => {
            while (due && !this.#stopped) {
                due = false;
                cancelRetry();
                this.#backingOff.delete(job);
                try {
                    await work();
                    failures = 0;
                } catch (error) {
                    this.report(error);
                    this.#backingOff.add(job);
                    cancelRetry = this.later(
                        backoff(this.#random, failures, MINUTE),
                        job.wake,
                        failures++,
                    );
                }
            }
            running = false;
        };
        const job: Job = {
            wake() {
                due = true;
                if (running) return;
                running = true;
                void Promise.resolve().then(loop);
            },
        };
        return job;
    }

    /** Like `after`, but in the background it waits for the app's next wake-up. A retry passes how many failed before it. */
    later(milliseconds: number, run: () => void, retries?: number): () => void {
        return this.#timer(
            (fire) => this.#wakeups.after(milliseconds, fire, retries),
            run,
        );
    }

    /** For work that keeps a backoff of its own. */
    onRetryNow(listener: () => void): void {
        this.#retryListeners.push(listener);
    }

    onStop(cleanup: () => void): void {
        this.#cleanups.add(cleanup);
    }

    /** A job that runs soon, and again an interval after each run. */
    repeat(intervalMs: number, work: () => Promise<void>): Job {
        let cancel = (): void => undefined;
        const job = this.job(async () => {
            cancel();
            await work();
            cancel = this.later(intervalMs, job.wake);
        });
        job.wake();
        return job;
    }

    /** Passes on an error that nobody awaits, unless it only means "offline" or "locked". */
    report(error: unknown): void {
        if (!this.#stopped && !isTransient(error)) this.#onFault(error);
    }

    /** Cuts the jobs' backoffs short, for when a socket has connected. */
    retryJobs(): void {
        for (const job of this.#backingOff) job.wake();
    }

    /** Cuts every backoff short, for when the network or the person has returned. */
    retryNow(): void {
        this.retryJobs();
        for (const listener of this.#retryListeners) listener();
    }

    /** Runs work once, in a microtask, and reports its error. */
    run(work: () => unknown): void {
        Promise.resolve()
            .then(work)
            .catch((error: unknown) => this.report(error));
    }

    stop(): void {
        this.#stopped = true;
        for (const cleanup of this.#cleanups) cleanup();
        this.#cleanups.clear();
    }

    #timer(
        start: (fire: () => void) => () => void,
        run: () => void,
    ): () => void {
        if (this.#stopped) return () => undefined;
        const clear = start(() => {
            this.#cleanups.delete(clear);
            run();
        });
        this.#cleanups.add(clear);
        return () => {
            this.#cleanups.delete(clear);
            clear();
        };
    }
}
