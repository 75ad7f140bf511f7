import Sqlite from "better-sqlite3";
import { globSync, statSync, truncateSync } from "node:fs";
import path from "node:path";

import { until } from "@ecmw/testkit";
import { Postgres, queryPostgres } from "@ecmw/testkit/servers";
import { DAY, dayOf } from "@ecmw/wire";

import type { Place } from "../search.ts";

import { filesIn } from "../evidence.ts";

/** The server's database as an outsider reaches it, with no help from the server's code. */
export interface AuditedDatabase extends AsyncDisposable {
    /** SQL that gives every stored `table` and `column`. */
    catalogue: string;
    /** Those outside the server's own folder. */
    files: () => Place[];
    /** How far the date must move before deleted rows are due to leave the files. */
    lingerMs: number;
    query: <Row extends object>(text: string) => Promise<Row[]>;
    /** Waits for the server's own chore, and does none of it. */
    scrubbed: (now: number) => Promise<unknown>;
    url: string;
}

export function sqliteIn(home: string): AuditedDatabase {
    const file = path.join(home, "server.sqlite");
    return {
        catalogue: `select tables.name as "table", columns.name as "column"
            from sqlite_schema as tables, pragma_table_xinfo(tables.name) as columns
            where tables.type = 'table'`,
        files: () => [],
        lingerMs: 0,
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
            from information_schema.columns
            where table_schema not in ('information_schema', 'pg_catalog')`,
        // The files at the top are its settings, which name loopback.
        files: () => filesIn("PostgreSQL's", postgres.folder, "*/**/*"),
        lingerMs: DAY,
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
        url: postgres.url.replace("//ecmw@", "//server@"),
        [Symbol.asyncDispose]: () => postgres[Symbol.asyncDispose](),
    };
}
