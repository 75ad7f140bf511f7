import { type Kysely, sql } from "kysely";

import type { ClaimTables } from "./claims.ts";

type Db = Kysely<ClaimTables>;

export interface StoredTable {
    /** Its bytea and text columns. */
    columns: string[];
    name: string;
    primaryKey: string;
}

/** Whoever waits for a table makes everyone behind them wait, so a rewrite gives way to a long backup. */
const GIVE_WAY = sql`set local lock_timeout = '5s'`;

/** Only the named ones, since the database may also hold another program's. */
export async function storedTables(
    db: Db,
    names: string[],
): Promise<StoredTable[]> {
    const { rows } = await sql<StoredTable>`
        select tables.relname as name, keys.relname as "primaryKey", array(
            select attname::text from pg_attribute
            where attrelid = tables.oid and atttypid in ('bytea'::regtype, 'text'::regtype)
        ) as columns
        from pg_class tables
        join pg_index on indrelid = tables.oid and indisprimary
        join pg_class keys on keys.oid = indexrelid
        where tables.relnamespace = current_schema()::regnamespace and tables.relname = any(${names})
        order by name`.execute(db);
    return rows;
}

/** Copies the rows that a transaction can still see, in key order, to a new file. */
export async function clusterTable(
    tx: Db,
    { name, primaryKey }: StoredTable,
): Promise<void> {
    await sql`cluster ${sql.id(name)} using ${sql.id(primaryKey)}`.execute(tx);
}

/**
 * PostgreSQL leaves deleted rows in a table's file, keeps rows in the order of their arrival, and
 * stamps each with its transaction. The update gives all rows one stamp, and CLUSTER then copies
 * only those, in key order, to a new file. ALTER TABLE would do with one pass, but a backup that
 * began during it would see the table empty.
 */
export async function rewriteTable(db: Db, stored: StoredTable): Promise<void> {
    const { columns, name } = stored;
    const table = sql.id(name);
    const same = columns.map(
        (column) => sql`${sql.id(column)} = ${sql.id(column)} || ''`,
    );
    // The planner's statistics would keep samples of the values.
    const unsampled = columns.map(
        (column) => sql`alter ${sql.id(column)} set statistics 0`,
    );
    await db.transaction().execute(async (tx) => {
        await GIVE_WAY.execute(tx);
        await sql`lock table ${table} in exclusive mode`.execute(tx);
        await sql`alter table ${table} ${sql.join(unsampled)}`.execute(tx);
        await sql`update ${table} set ${sql.join(same)}`.execute(tx);
    });
    await db.transaction().execute(async (tx) => {
        await GIVE_WAY.execute(tx);
        await clusterTable(tx, stored);
    });
}
