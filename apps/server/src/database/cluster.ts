import type { Kysely } from "kysely";

import { z } from "zod";

import { decode, encode, mutex, type Mutex, registerOnce } from "@ecmw/wire";

import type { Engine } from "./engine.ts";

import { logFault } from "../log.ts";

/** PostgreSQL carries 8,000 bytes of text. SQLite keeps the same limit, so that code tested on one runs on both. */
const MAX_NOTICE_BYTES = 5900;

const noticeSchema = z.tuple([z.string(), z.unknown()]);

/** With a transaction from `transact`, it is sent if and when that commits. */
export type Publish<Tables, Value> = (
    value: Value,
    tx?: Kysely<Tables>,
) => Promise<void>;

/** Lets a domain be written once for one process on SQLite and for several on PostgreSQL. */
export class Cluster<Tables> {
    readonly #engine: Engine;
    readonly #handlers = new Map<string, (value: unknown) => Promise<void>>();
    readonly #mutexes = new Map<string, Mutex>();
    readonly #unsent = new WeakMap<object, Uint8Array[]>();

    constructor(engine: Engine) {
        this.#engine = engine;
    }

    /** Whether other processes may be using the database. */
    get isShared(): boolean {
        return this.#engine.sharing !== undefined;
    }

    /** Tasks with one name run one at a time, across all processes. Use a few fixed names. */
    withMutex<Result>(
        name: string,
        task: () => Promise<Result>,
    ): Promise<Result> {
        const { sharing } = this.#engine;
        const queue = this.#mutexes.get(name) ?? mutex();
        this.#mutexes.set(name, queue);
        return queue(() =>
            sharing ? sharing.exclusively(name, task) : task(),
        );
    }

    async listen(gap: () => void): Promise<void> {
        await this.#engine.sharing?.listen({
            gap,
            notice: (bytes) => this.#deliver(bytes),
        });
    }

    /** The handler runs in every process, the publisher's included, in the order of the commits. */
    topic<Value>(
        name: string,
        schema: z.ZodType<Value>,
        handle: (value: Value) => Promise<void> | void,
    ): Publish<Tables, Value> {
        registerOnce(this.#handlers, name, async (value) =>
            handle(schema.parse(value)),
        );
        return async (value, tx) => {
            const notice = encode([name, value]);
            if (notice.length > MAX_NOTICE_BYTES)
                throw new RangeError(
                    `A notice has at most ${MAX_NOTICE_BYTES} bytes.`,
                );
            if (tx) {
                const unsent = this.#unsent.get(tx);
                if (!unsent)
                    throw new TypeError(
                        "The transaction must come from cluster.transact.",
                    );
                unsent.push(notice);
            } else if (this.#engine.sharing) {
                await this.#engine.sharing.notify(this.#engine.db, [notice]);
            } else {
                this.#deliver(notice);
            }
        };
    }

    /** A transaction that runs alone among those that share a key with it, so it can read, decide and then write. */
    async transact<Result>(
        keys: string | string[],
        work: (tx: Kysely<Tables>) => Promise<Result>,
    ): Promise<Result> {
        const { db, sharing } = this.#engine;
        const notices: Uint8Array[] = [];
        const result = await db.transaction().execute(async (tx) => {
            this.#unsent.set(tx, notices);
            await sharing?.lock(tx, [keys].flat());
            const value = await work(tx as unknown as Kysely<Tables>);
            if (notices.length > 0) await sharing?.notify(tx, notices);
            return value;
        });
        if (!sharing) for (const notice of notices) this.#deliver(notice);
        return result;
    }

    /** Gives back the disk space of SQLite's log. No transaction may be open. */
    emptyLog(): void {
        this.#engine.emptyLog?.();
    }

    /** Waits for every `transact` that has a key, and keeps new ones waiting until this transaction ends. */
    async holdEveryKey(tx: Kysely<Tables>): Promise<void> {
        await this.#engine.sharing?.lock(tx as unknown as Kysely<never>, "all");
    }

    /** Skips a task that another process is running. Waiting would hold a snapshot, which keeps deleted rows in the files. */
    unlessRunning(name: string, task: () => Promise<void>): Promise<void> {
        return this.#engine.sharing?.unlessRunning(name, task) ?? task();
    }

    #deliver(bytes: Uint8Array): void {
        const run = async (): Promise<void> => {
            const [name, value] = decode(noticeSchema, bytes);
            await this.#handlers.get(name)?.(value);
        };
        run().catch((error: unknown) => logFault("notice", error));
    }
}
