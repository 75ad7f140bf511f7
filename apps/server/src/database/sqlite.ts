import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import { mkdirSync } from "node:fs";
import { dirname } from "node:path";

import type { Clock } from "@ecmw/wire";

import type { Engine } from "./engine.ts";

import { Scrubber } from "./scrubber.ts";

export class InUseError extends Error {
    override readonly name = "InUseError";

    constructor() {
        super(
            "Another server is using this SQLite database. Stop it, or use PostgreSQL to run several.",
        );
    }
}

/** SQLite's lock is the operating system's, so a crash leaves no stale lock behind. */
export function lockFile(file: string): Disposable {
    const lock = new Sqlite(file, { timeout: 0 });
    try {
        lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
    } catch (error) {
        lock.close();
        throw (error as { code?: string }).code === "SQLITE_BUSY"
            ? new InUseError()
            : error;
    }
    return { [Symbol.dispose]: () => lock.close() };
}

export function openSqlite(file: string, clock: Clock): Engine {
    mkdirSync(dirname(file), { recursive: true });
    using opened = new DisposableStack();
    // Notices and spent nonces live in this process's memory, so a second process would get them wrong.
    if (file !== ":memory:") opened.use(lockFile(`${file}.lock`));
    const sqlite = opened.adopt(new Sqlite(file), (open) => open.close());
    sqlite.pragma("journal_mode = WAL");
    // An ack promises that the envelope survives a power cut.
    sqlite.pragma("synchronous = FULL");
    sqlite.pragma("temp_store = MEMORY");
    sqlite.pragma("foreign_keys = ON");
    const scrubber = sqlite.memory ? undefined : new Scrubber(sqlite, clock);
    const statements = new LRUCache<string, Sqlite.Statement>({
        max: 512,
        memoMethod: (sql) => sqlite.prepare(sql),
    });
    const db = new Kysely<never>({
        dialect: new SqliteDialect({
            database: {
                close: () => undefined,
                prepare: (sql) => statements.memo(sql),
            },
        }),
    });
    const resources = opened.move();
    return {
        async close(how) {
            await db.destroy();
            scrubber?.close(how?.tidy);
            resources.dispose();
        },
        db,
        emptyLog: () => scrubber?.scrub(),
        name: "sqlite",
    };
}
