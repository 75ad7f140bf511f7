import { type Kysely, sql } from "kysely";

import type { Engine } from "../engine.ts";

/** This table settles, and so does every table whose rows are deleted with its rows. */
const ROOT = "accounts";

/** What the name of a table that settles is prefixed with, for each of the three that store it. */
export const Part = {
    /** Rows written since the last round. */
    fresh: "fresh_",
    /** Written only by a round. */
    settled: "settled_",
    /** The keys of settled rows that have been deleted or replaced since. */
    stale: "stale_",
} as const;

export interface Column {
    /** Its default, as SQL. */
    fallback: null | string;
    /** Whether an index other than the primary key starts with it. */
    isIndexed: number;
    isRequired: number;
    /** Its place in the primary key, from 1, or 0. */
    keyPlace: number;
    name: string;
    parent: null | string;
    parentColumn: null | string;
    table: string;
    type: string;
}

interface Reference {
    child: string;
    column: string;
    parent: string;
    parentColumn: string;
}

export interface Layout {
    children: Reference[];
    columns: Column[];
    key: string[];
    name: string;
    parents: Reference[];
}

const CATALOGUE = {
    postgres: sql<Column>`
        select relname as "table", attname as name, format_type(atttypid, atttypmod) as type,
            attnotnull::integer as "isRequired", pg_get_expr(adbin, adrelid) as fallback,
            coalesce(array_position(own.conkey, attnum), 0) as "keyPlace",
            exists (select from pg_index where indrelid = attrelid and indkey[0] = attnum and not indisprimary)::integer as "isIndexed",
            (select relname from pg_class where oid = link.confrelid) as parent,
            (select attname from pg_attribute where attrelid = link.confrelid and attnum = link.confkey[1]) as "parentColumn"
        from pg_class
        join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
        left join pg_attrdef on adrelid = attrelid and adnum = attnum
        left join pg_constraint own on own.conrelid = attrelid and own.contype = 'p'
        left join pg_constraint link on link.conrelid = attrelid and link.contype = 'f' and link.conkey[1] = attnum
        where relnamespace = current_schema()::regnamespace and relkind = 'r'
        order by relname, attnum`,
    sqlite: sql<Column>`
        select tables.name as "table", columns.name, columns.type,
            columns."notnull" as isRequired, columns.dflt_value as fallback, columns.pk as keyPlace,
            exists (
                select 1 from pragma_index_list(tables.name) as indexes, pragma_index_info(indexes.name) as parts
                where indexes.origin != 'pk' and parts.seqno = 0 and parts.name = columns.name
            ) as isIndexed,
            link."table" as parent, link."to" as parentColumn
        from sqlite_schema as tables
        join pragma_table_info(tables.name) as columns
        left join pragma_foreign_key_list(tables.name) as link on link."from" = columns.name
        where tables.type = 'table'
        order by tables.name, columns.cid`,
};

/** The tables that settle, parents first. They are found under `prefix`, which is empty before they are split. */
export async function readLayouts(
    db: Kysely<never>,
    engine: Engine["name"],
    prefix: string = Part.settled,
): Promise<Layout[]> {
    const { rows } = await CATALOGUE[engine].execute(db);
    const tables = Map.groupBy(
        rows.filter(({ table }) => table.startsWith(prefix)),
        ({ table }) => table.slice(prefix.length),
    );
    const references = [...tables].flatMap(([child, columns]) =>
        columns.flatMap(({ name: column, parent, parentColumn }) =>
            parent?.startsWith(prefix) && parentColumn
                ? {
                      child,
                      column,
                      parent: parent.slice(prefix.length),
                      parentColumn,
                  }
                : [],
        ),
    );
    const names = new Set(tables.has(ROOT) ? [ROOT] : []);
    // A set's iterator also visits what is added on the way, and adding anew puts a table after its last parent.
    for (const name of names)
        for (const { child, parent } of references) {
            if (parent !== name) continue;
            names.delete(child);
            names.add(child);
        }
    return [...names].map((name) => {
        const columns = tables.get(name) ?? [];
        return {
            children: references.filter(({ parent }) => parent === name),
            columns,
            key: columns
                .filter(({ keyPlace }) => keyPlace > 0)
                .sort((a, b) => a.keyPlace - b.keyPlace)
                .map((column) => column.name),
            name,
            parents: references.filter(
                ({ child, parent }) => child === name && names.has(parent),
            ),
        };
    });
}
