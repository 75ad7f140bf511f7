import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import { mkdirSync } from "node:fs";
import { dirname } from "node:path";

import type { Engine } from "./engine.ts";

export function openSqlite(file: string): Engine {
    mkdirSync(dirname(file), { recursive: true });
    const sqlite = new Sqlite(file);
    sqlite.pragma("journal_mode = WAL");
    // An ack promises that the envelope survives a power cut.
    sqlite.pragma("synchronous = FULL");
    sqlite.pragma("secure_delete = ON");
    sqlite.pragma("temp_store = MEMORY");
    sqlite.pragma("foreign_keys = ON");
    const statements = new LRUCache<string, Sqlite.Statement>({
        max: 512,
        memoMethod: (sql) => sqlite.prepare(sql),
    });
    const db = new Kysely<never>({
        dialect: new SqliteDialect({
            database: {
                close: () => sqlite.close(),
                prepare: (sql) => statements.memo(sql),
            },
        }),
    });
    return { close: () => db.destroy(), db, name: "sqlite" };
}
