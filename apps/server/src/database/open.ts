import type { Engine } from "./engine.ts";

import { openPostgres } from "./postgres.ts";
import { openSqlite } from "./sqlite.ts";

export function isPostgresUrl(database: string): boolean {
    return /^postgres(ql)?:\/\//.test(database);
}

export function openDatabase(database: string): Engine {
    return isPostgresUrl(database)
        ? openPostgres(database)
        : openSqlite(database);
}
