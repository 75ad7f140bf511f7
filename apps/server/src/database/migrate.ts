import { type CreateTableBuilder, type Kysely, sql } from "kysely";

import type { Engine } from "./engine.ts";

import { mergeTables, splitTables } from "./settling/views.ts";

export interface MigrationTools {
    /**
     * Every table needs a primary key: rows are kept in its order, never in the order of arrival.
     * Use the column types "bytea", "text", "integer" and "bigint", which PostgreSQL shares.
     */
    createTable: (name: string) => CreateTableBuilder<string>;
    db: Kysely<never>;
}

export type Migration = (tools: MigrationTools) => Promise<void>;

interface VersionTables {
    schema_versions: { domain: string; version: number };
}

class NewerDatabaseError extends Error {
    override readonly name = "NewerDatabaseError";

    constructor() {
        super(
            "This database was written by a newer server. Upgrade the server; nothing was changed.",
        );
    }
}

/** Brings every domain up to date, all or nothing. */
export async function migrate(
    engine: Engine,
    domains: { migrations: Migration[]; name: string }[],
): Promise<void> {
    await engine.db.transaction().execute(async (db) => {
        await engine.sharing?.lock(db, ["migrations"]);
        const createTable = (name: string): CreateTableBuilder<string> =>
            engine.name === "sqlite"
                ? db.schema.createTable(name).modifyEnd(sql`without rowid`)
                : db.schema.createTable(name);
        await createTable("schema_versions")
            .ifNotExists()
            .addColumn("domain", "text", (column) => column.primaryKey())
            .addColumn("version", "integer", (column) => column.notNull())
            .execute();
        const versions = db as unknown as Kysely<VersionTables>;
        const stored = await versions
            .selectFrom("schema_versions")
            .selectAll()
            .execute();
        for (const { domain, version } of stored) {
            const known =
                domains.find(({ name }) => name === domain)?.migrations
                    .length ?? 0;
            if (version > known) throw new NewerDatabaseError();
        }
        for (const { migrations, name } of domains) {
            const due = migrations.slice(
                stored.find(({ domain }) => domain === name)?.version ?? 0,
            );
            if (due.length === 0) continue;
            await mergeTables(db, engine.name);
            for (const migration of due) await migration({ createTable, db });
            const version = migrations.length;
            await versions
                .insertInto("schema_versions")
                .values({ domain: name, version })
                .onConflict((conflict) =>
                    conflict.column("domain").doUpdateSet({ version }),
                )
                .execute();
        }
        await splitTables(db, engine.name);
    });
}
