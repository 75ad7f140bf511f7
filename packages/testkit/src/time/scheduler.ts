import type { Clock } from "@ecmw/wire";

import type { TimeSource } from "./clock.ts";

import { nothingInFlight, watchTraffic } from "./inFlight.ts";

/** Noon, so that a test crosses midnight only when it means to. */
export const START_DATE = Date.UTC(2026, 5, 15, 12);

interface Timer {
    dueAt: number;
    run: () => void;
}

/**
 * Test time, and the order in which things happen in it. It runs one event at a time, and starts
 * the next only when nothing is in flight. Time moves only when all is idle, and only for someone who waits:
 * a test in `until`, or a call that is in a `sleep`.
 */
class Scheduler implements TimeSource {
    #arrivals: { channel: number; run: () => void }[] = [];
    readonly #events: (() => void)[] = [];
    readonly #idleWaiters: (() => void)[] = [];
    #isRunning = false;
    #pauses = 0;
    #sleepers = 0;
    #time = 0;
    /** Soonest first, and in the order in which they were set. */
    #timers: Timer[] = [];

    /** Whether anything runs on test time. If nothing does, there is nothing to wait for or to skip. */
    get isInUse(): boolean {
        return this.#isRunning || this.#timers.length > 0;
    }

    after(milliseconds: number, run: () => void): () => void {
        const dueAt = this.#time + Math.max(0, Math.ceil(milliseconds));
        const timer = { dueAt, run };
        const before = this.#timers.findLastIndex((set) => set.dueAt <= dueAt);
        this.#timers.splice(before + 1, 0, timer);
        if (dueAt === this.#time) this.#wake();
        return () => {
            this.#timers = this.#timers.filter((set) => set !== timer);
        };
    }

    /** Queues what came from the network. The system reports sockets in any order, so arrivals are sorted by channel. */
    arrive(channel: number, run: () => void): void {
        this.#arrivals.push({ channel, run });
        this.#wake();
    }

    enqueue(run: () => void): void {
        this.#events.push(run);
        this.#wake();
    }

    /** Resolves once nothing more can happen until time passes or the test acts. */
    idle(): Promise<void> {
        return new Promise((resolve) => {
            this.#idleWaiters.push(resolve);
            this.#wake();
        });
    }

    monotonic(): number {
        return this.#time;
    }

    now(): number {
        return START_DATE + this.#time;
    }

    /** Keeps sleepers from moving time during a wait that the scheduler cannot see. */
    async pauseDuring(work: () => Promise<void>): Promise<void> {
        this.#pauses += 1;
        try {
            await work();
        } finally {
            this.#pauses -= 1;
            if (this.#sleepers > 0) this.#wake();
        }
    }

    /** Lets time move until the promise has settled, even if no test is in `until`. */
    async sleepUntil(timer: Promise<void>): Promise<void> {
        this.#sleepers += 1;
        this.#wake();
        await timer;
        this.#sleepers -= 1;
    }

    sleep(milliseconds: number): Promise<void> {
        return this.sleepUntil(
            new Promise((resolve) => this.after(milliseconds, resolve)),
        );
    }

    /** Once idle, moves time on to the next timer. Resolves to false if none is due by `latest`. */
    async skipToNextTimer(latest: number): Promise<boolean> {
        await this.idle();
        const [next] = this.#timers;
        if (!next || next.dueAt > latest) return false;
        this.#time = next.dueAt;
        this.#wake();
        return true;
    }

    #next(): (() => void) | undefined {
        const arrivals = this.#arrivals.sort((a, b) => a.channel - b.channel);
        this.#arrivals = [];
        for (const { run } of arrivals) this.#events.push(run);
        if (this.#events.length > 0) return this.#events.shift();
        const [timer] = this.#timers;
        const isDue = timer?.dueAt === this.#time;
        if (!isDue && this.#idleWaiters.length > 0)
            return this.#idleWaiters.shift();
        if (!timer || !(isDue || (this.#sleepers > 0 && this.#pauses === 0)))
            return undefined;
        this.#time = timer.dueAt;
        return this.#timers.shift()?.run;
    }

    async #run(): Promise<void> {
        try {
            for (;;) {
                await nothingInFlight();
                const run = this.#next();
                if (!run) return;
                run();
            }
        } finally {
            this.#isRunning = false;
        }
    }

    #wake(): void {
        if (this.#isRunning) return;
        this.#isRunning = true;
        watchTraffic();
        void this.#run();
    }
}

/** There is one for the process, because what is in flight can be seen only for the process as a whole. */
export const scheduler = new Scheduler();

/** For the gateway to a local chain, which keeps the real date. Its timeouts run on test time. */
export const chainClock: Clock = {
    after: (milliseconds, run) => scheduler.after(milliseconds, run),
    monotonic: () => scheduler.monotonic(),
    now: () => Date.now(),
    sleep: (milliseconds) => scheduler.sleep(milliseconds),
};
