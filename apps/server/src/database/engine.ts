import type { Kysely } from "kysely";

export interface Listener {
    /** Notices may have been missed. */
    gap: () => void;
    notice: (bytes: Uint8Array) => void;
}

/** What the processes that share one database need from it. A SQLite file has one process, and needs none of it. */
interface Sharing {
    /** Holds the named lock while the task runs. */
    exclusively: <Result>(
        name: string,
        task: () => Promise<Result>,
    ) => Promise<Result>;
    /** Whether no query is under way and no notice is still to arrive. It costs a round trip. */
    isIdle: () => Promise<boolean>;
    /** Resolves once notices arrive. */
    listen: (listener: Listener) => Promise<void>;
    /** Holds the keys, or every key, until the transaction ends. */
    lock: (tx: Kysely<never>, keys: "all" | string[]) => Promise<void>;
    /** Sent when the transaction commits, to every process. */
    notify: (tx: Kysely<never>, notices: Uint8Array[]) => Promise<void>;
    /** Like `exclusively`, but does nothing if the lock is held. */
    unlessRunning: (name: string, task: () => Promise<void>) => Promise<void>;
}

export interface Engine {
    /** A SQLite file is tidied, which rewrites it, unless this says not to. */
    close: (how?: { tidy: boolean }) => Promise<void>;
    db: Kysely<never>;
    /** Empties a SQLite file's log now, if it can be. */
    emptyLog?: () => void;
    name: "postgres" | "sqlite";
    sharing?: Sharing;
}
