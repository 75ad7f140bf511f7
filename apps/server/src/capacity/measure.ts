import { sql } from "kysely";

import type { Engine } from "../database/engine.ts";

/** A table with a capacity of its own. */
export interface Apart {
    bytes: () => number;
    table: string;
}

/**
 * The bytes of every table and index, by the engine's own count of its pages. That reads no row, and covers all
 * processes. Null while PostgreSQL rewrites a table, which doubles it for a while.
 */
export async function measure(
    { db, name }: Pick<Engine, "db" | "name">,
    apart: Apart | undefined,
): Promise<null | number> {
    const query =
        name === "sqlite"
            ? sql<{ bytes: number }>`
                select (page_count - freelist_count) * page_size - ${apart?.bytes() ?? 0} as bytes
                from pragma_page_count, pragma_freelist_count, pragma_page_size`
            : sql<{ bytes: null | number }>`
                with tables as (
                    select oid from pg_class
                    where relnamespace = current_schema()::regnamespace and relkind = 'r'
                        and relname != ${apart?.table ?? ""}
                )
                select case when not exists (
                    select from pg_locks join tables on oid = relation
                    where mode in ('ExclusiveLock', 'AccessExclusiveLock') and locktype = 'relation'
                        and database = (select oid from pg_database where datname = current_database())
                ) then (select sum(pg_total_relation_size(oid)) from tables) end as bytes`;
    const { rows } = await query.execute(db);
    return rows[0]?.bytes ?? null;
}
