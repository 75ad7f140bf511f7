import Sqlite from "better-sqlite3";
import { globSync, statSync, truncateSync } from "node:fs";
import path from "node:path";

import { until } from "@ecmw/testkit";
import { Postgres, queryPostgres } from "@ecmw/testkit/servers";
import { DAY, dayOf, MINUTE } from "@ecmw/wire";

import type { Marks, Trail } from "../disk/trails.ts";
import type { Place } from "../search.ts";

import { postgresTrails } from "../disk/postgres.ts";
import { sqliteTrails } from "../disk/sqlite.ts";
import { filesIn } from "../evidence.ts";

/** The declared table that a stored one is, or is a part of. */
export const declaredName = (table: string): string =>
    table.replace(/^(fresh|settled|stale)_/, "");

/** The server's database as an outsider reaches it, with no help from the server's code. */
export interface AuditedDatabase extends AsyncDisposable {
    /** SQL that gives every stored `table` and `column`. */
    catalogue: string;
    /** Those outside the server's own folder. */
    files: () => Place[];
    /** How far the date must move before deleted rows are due to leave the files. */
    lingerMs: number;
    /** SQL that gives so many bytes that do not compress. */
    noise: (bytes: number) => string;
    query: <Row extends object>(text: string) => Promise<Row[]>;
    /** Waits for the server's own chore, and does none of it. */
    scrubbed: (now: number) => Promise<unknown>;
    /** Every order in which its files, as they are now, put these people. */
    trails: (marks: Marks) => Map<string, Trail>;
    url: string;
}

export function sqliteIn(home: string): AuditedDatabase {
    const file = path.join(home, "server.sqlite");
    return {
        catalogue: `select tables.name as "table", columns.name as "column"
            from sqlite_schema as tables, pragma_table_xinfo(tables.name) as columns
            where tables.type = 'table'`,
        files: () => [],
        lingerMs: 15 * MINUTE,
        noise: (bytes) => `randomblob(${bytes})`,
        query<Row extends object>(text: string) {
            const sqlite = new Sqlite(file);
            try {
                const statement = sqlite.prepare<[], Row>(text);
                if (!statement.reader) statement.run();
                return Promise.resolve(statement.reader ? statement.all() : []);
            } finally {
                sqlite.close();
            }
        },
        scrubbed: () => until(() => statSync(`${file}-wal`).size === 0),
        trails: (marks) => sqliteTrails(file, marks),
        url: file,
        [Symbol.asyncDispose]: () => Promise.resolve(),
    };
}

/** With PostgreSQL's default log settings, and a role that has only the rights that the docs ask for. */
export async function startPostgres(): Promise<AuditedDatabase> {
    const postgres = await Postgres.start({
        fsync: "off",
        logging_collector: "on",
    });
    const query: AuditedDatabase["query"] = (text) =>
        queryPostgres(postgres.url, text);
    await query(`create role server login in role pg_checkpoint;
        grant create on schema public to server;
        grant execute on function pg_switch_wal, pg_ls_waldir to server;
        alter role server set log_error_verbosity = terse`);
    // Its first lines name the address that it listens on.
    for (const log of globSync(path.join(postgres.folder, "log", "*")))
        truncateSync(log);
    return {
        catalogue: `select table_name as "table", column_name as "column"
            from information_schema.columns natural join information_schema.tables
            where table_schema not in ('information_schema', 'pg_catalog') and table_type = 'BASE TABLE'`,
        // The files at the top are its settings, which name loopback.
        files: () => filesIn("PostgreSQL's", postgres.folder, "*/**/*"),
        lingerMs: DAY,
        noise: (bytes) =>
            `(select string_agg(sha256(int4send(n)), '') from generate_series(1, ${bytes} / 32) as n)`,
        query,
        scrubbed: (now) =>
            until(
                async () =>
                    (
                        await query(
                            `select from claims where name = 'overwrite log ${dayOf(now)}'`,
                        )
                    ).length,
                120_000,
            ),
        trails: (marks) => postgresTrails(postgres.folder, marks),
        url: postgres.url.replace("//ecmw@", "//server@"),
        [Symbol.asyncDispose]: () => postgres[Symbol.asyncDispose](),
    };
}
