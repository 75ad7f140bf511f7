import { SECOND } from "@ecmw/wire";

import type { Clock } from "../../core/platform.ts";
import type { Job, Tasks } from "../../core/tasks/index.ts";
import type { ExportCursor } from "../historyRecords.ts";
import type { CopySide } from "./sides.ts";

import { isTransient } from "../../core/tasks/index.ts";

const SHORTEST_PAUSE = 25;
const LONGEST_PAUSE = 750;
/** After this long without a word the copy counts as waiting, and looks only this often. */
const QUIET_AFTER = 10 * SECOND;

interface Deps {
    clock: Clock;
    /** The saved cursor, or undefined while the copy cannot run. */
    cursor: () => ExportCursor | null | undefined;
    onChange: () => void;
    side: CopySide;
    tasks: Tasks;
}

/** Repeats one side's steps: fast while the other device answers, and slowly while it is away or a step fails. */
export class CopyRunner {
    isWaiting = false;
    #cancel = (): void => undefined;
    readonly #deps: Deps;
    #failure: Error | null = null;
    #heardAt = 0;
    readonly #job: Job;
    #pause = SHORTEST_PAUSE;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.#job = deps.tasks.job(() => this.#step());
        this.hurry();
    }

    /** What keeps the copy from going on, other than the other device's silence. */
    get problem(): null | string {
        return this.#failure?.message ?? null;
    }

    /** The other device is likely to answer now. */
    hurry(): void {
        this.#heardAt = this.#deps.clock.monotonic();
        this.#pause = SHORTEST_PAUSE;
        this.#job.wake();
    }

    async #step(): Promise<void> {
        const { clock, cursor, onChange, side, tasks } = this.#deps;
        this.#cancel();
        const from = cursor();
        if (from === undefined) return;
        let hasMoved = false;
        let failure: Error | null = null;
        try {
            hasMoved = await side.step(from);
        } catch (error) {
            failure = error as Error;
            side.reset();
        }
        if (hasMoved) this.hurry();
        const isWaiting = clock.monotonic() - this.#heardAt > QUIET_AFTER;
        if (isWaiting && !this.isWaiting) side.reset();
        // A page that cannot be saved is asked for again, so only progress shows that such a problem has passed.
        const hasPassed = hasMoved || isTransient(this.#failure);
        const before = this.problem;
        this.#failure = failure ?? (hasPassed ? null : this.#failure);
        if (isWaiting !== this.isWaiting || before !== this.problem) {
            this.isWaiting = isWaiting;
            onChange();
        }
        this.#cancel = tasks.after(
            isWaiting ? QUIET_AFTER : this.#pause,
            this.#job.wake,
        );
        this.#pause = Math.min(this.#pause * 1.5, LONGEST_PAUSE);
    }
}
