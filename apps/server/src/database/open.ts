import { type Clock, systemClock } from "@ecmw/wire";

import type { Engine } from "./engine.ts";

import { SetupError } from "../setupError.ts";
import { migrate, type Migration } from "./migrate.ts";
import { openPostgres } from "./postgres.ts";
import { requireWipeableLog } from "./postgresLog.ts";
import { openSqlite } from "./sqlite.ts";

export function isPostgresUrl(database: string): boolean {
    return /^postgres(ql)?:\/\//.test(database);
}

export function openDatabase(
    database: string,
    clock: Clock = systemClock,
): Engine {
    return isPostgresUrl(database)
        ? openPostgres(database, clock)
        : openSqlite(database, clock);
}

/** A database that cannot be brought up to date is left as it was found. */
export async function openUpToDate(
    database: string,
    domains: { migrations: Migration[]; name: string }[],
    clock: Clock = systemClock,
): Promise<Engine> {
    let engine: Engine | undefined;
    try {
        engine = openDatabase(database, clock);
        // Once it is migrated, the older server could not start either.
        if (engine.name === "postgres") await requireWipeableLog(engine.db);
        await migrate(engine, domains);
        return engine;
    } catch (cause) {
        await engine?.close({ tidy: false });
        // A name with several addresses fails once for each.
        const { message } = (
            cause instanceof AggregateError ? cause.errors[0] : cause
        ) as Error;
        throw new SetupError(`Cannot use the database: ${message}`, { cause });
    }
}
