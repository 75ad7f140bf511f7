import { AsyncLocalStorage } from "node:async_hooks";
import pLimit, { type LimitFunction } from "p-limit";

const currentNetwork = new AsyncLocalStorage<string>();

/** Whatever `task` puts into a `FairQueue`, however deep down, counts for this network address. */
export function onBehalfOf<Result>(
    network: string,
    task: () => Result,
): Result {
    return currentNetwork.run(network, task);
}

/** Runs a few tasks at a time, and keeps half of the places from any one network address. */
export class FairQueue {
    readonly #byNetwork = new Map<
        string,
        { queue: LimitFunction; tasks: number }
    >();
    readonly #shared: LimitFunction;

    constructor(places: number) {
        this.#shared = pLimit(places);
    }

    /** How many wait ahead of a task that is added now. */
    get waiting(): number {
        const network = currentNetwork.getStore();
        const own =
            network === undefined ? undefined : this.#byNetwork.get(network);
        return this.#shared.pendingCount + (own?.queue.pendingCount ?? 0);
    }

    async run<Result>(task: () => Promise<Result>): Promise<Result> {
        const network = currentNetwork.getStore();
        if (network === undefined) return this.#shared(task);
        const own = this.#byNetwork.get(network) ?? {
            queue: pLimit(Math.ceil(this.#shared.concurrency / 2)),
            tasks: 0,
        };
        this.#byNetwork.set(network, own);
        own.tasks += 1;
        try {
            return await own.queue(() => this.#shared(task));
        } finally {
            if (--own.tasks === 0) this.#byNetwork.delete(network);
        }
    }
}
