import { EventEmitter } from "eventemitter3";

import { MINUTE } from "@ecmw/wire";

import type { Clock } from "../../core/platform.ts";
import type { Tasks } from "../../core/tasks/index.ts";

import { backoff, type Job, type Randomness } from "../../core/tasks/index.ts";
import { isFinal, isRejection } from "./refusals.ts";

/** How often a failing job may be woken ahead of its backoff. The server can cause wake-ups, so there is a limit. */
const EARLY_TRIES = 10;
const LONGEST_BACKOFF = MINUTE;

interface Deps {
    /** False while offline, and once the community is being erased. */
    canRun: () => boolean;
    clock: Clock;
    random: Randomness;
    tasks: Tasks;
}

interface Failure {
    /** By the monotonic clock. */
    at: number;
    /** The reason, if the run ended with a final refusal. */
    refusal: null | string;
}

class CommunityJob {
    /** Null unless the last run failed. */
    failure: Failure | null = null;
    #backoffs = 0;
    #cancelBackoff = (): void => undefined;
    readonly #deps: Deps;
    #earlyTries = 0;
    #hasWork = false;
    #mayRetry = false;
    readonly #onRefusalChange: () => void;
    readonly #runner: Job;

    constructor(
        deps: Deps,
        work: () => Promise<void>,
        onRefusalChange: () => void,
    ) {
        this.#deps = deps;
        this.#onRefusalChange = onRefusalChange;
        this.#runner = deps.tasks.job(async () => {
            if (!this.#shouldRun() || !deps.canRun()) return;
            await work().then(
                () => this.forgetFailure(),
                (error: unknown) => this.#fail(error),
            );
        });
    }

    forgetFailure(): void {
        this.#backoffs = 0;
        this.#earlyTries = 0;
        this.#setFailure(null);
    }

    /** Runs the job again if its last run failed, or if the run in progress does. */
    retry(): void {
        this.#mayRetry = true;
        this.#runner.wake();
    }

    wake(): void {
        this.#hasWork = true;
        this.#runner.wake();
    }

    #fail(error: unknown): void {
        const { clock, random, tasks } = this.#deps;
        const refusal = isFinal(error) ? error.message : null;
        this.#setFailure({ at: clock.monotonic(), refusal });
        if (refusal !== null) return;
        if (!isRejection(error)) tasks.report(error);
        const pause = backoff(random, this.#backoffs, LONGEST_BACKOFF);
        this.#cancelBackoff = tasks.later(
            pause,
            () => {
                this.#backoffs++;
                this.retry();
            },
            this.#backoffs,
        );
    }

    #setFailure(failure: Failure | null): void {
        const before = this.failure?.refusal ?? null;
        this.#cancelBackoff();
        this.failure = failure;
        if ((failure?.refusal ?? null) !== before) this.#onRefusalChange();
    }

    /** Consumes the pending `wake` and `retry`, and returns whether they lead to a run. */
    #shouldRun(): boolean {
        const [hasWork, mayRetry] = [this.#hasWork, this.#mayRetry];
        this.#hasWork = false;
        this.#mayRetry = false;
        if (!this.failure) return hasWork;
        if (mayRetry) return true;
        const waited = this.#deps.clock.monotonic() - this.failure.at;
        return (
            hasWork &&
            (waited >= LONGEST_BACKOFF || this.#earlyTries++ < EARLY_TRIES)
        );
    }
}

/**
 * One community's background jobs. After an outage or a passing refusal, a job runs again with backoff.
 * After a final refusal it has no timer: it waits until something changes, and `refusal` says why.
 */
export class CommunityJobs extends EventEmitter<{ refusal: [] }> {
    readonly #deps: Deps;
    readonly #jobs: CommunityJob[] = [];

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
    }

    /** The server's reason for a job that has stopped, or null if none has. */
    get refusal(): null | string {
        const stopped = this.#jobs.find(({ failure }) => failure?.refusal);
        return stopped?.failure?.refusal ?? null;
    }

    /** Returns the function that wakes the job. */
    add(work: () => Promise<void>): () => void {
        const job = new CommunityJob(this.#deps, work, () =>
            this.emit("refusal"),
        );
        this.#jobs.push(job);
        return () => job.wake();
    }

    /** Runs every job afresh, for a new connection or a changed membership. */
    restart(): void {
        for (const job of this.#jobs) job.forgetFailure();
        this.wakeAll();
    }

    /** Gives each failed job another try. A frame from the server must never lead to this, or the server could make the app spin. */
    retryFailed(): void {
        for (const job of this.#jobs) job.retry();
    }

    wakeAll(): void {
        for (const job of this.#jobs) job.wake();
    }
}
