import type { Kysely } from "kysely";

import {
    BYTES_SHOWN,
    ROWS_SHOWN,
    type StoredCell,
    type StoredTable,
} from "@ecmw/wire/privacy";

import { columnsOf, type TableDeclaration } from "../database/declaration.ts";

type Value = null | number | string | Uint8Array;
export type AnyTables = Record<string, Record<string, Value>>;

/** A row is somebody's by the first of these columns that it has, so a new table is disclosed without being listed. */
const OWNER_COLUMNS = [
    { column: "account", tiedTo: "account" },
    { column: "mailbox", tiedTo: "account" },
    { column: "member_key", tiedTo: "member" },
] as const;

type OwnerColumn = (typeof OWNER_COLUMNS)[number];
export type OwnerKeys = Partial<Record<OwnerColumn["column"], Uint8Array[]>>;

function ownerOf({ columns }: TableDeclaration): OwnerColumn | undefined {
    return OWNER_COLUMNS.find(({ column }) => column in columns);
}

function cellOf(value: undefined | Value): StoredCell {
    return value instanceof Uint8Array
        ? { length: value.length, start: value.subarray(0, BYTES_SHOWN) }
        : (value ?? null);
}

async function rowsOf(
    db: Kysely<AnyTables>,
    name: string,
    declaration: TableDeclaration,
    keys: OwnerKeys,
): Promise<Pick<StoredTable, "count" | "rows">> {
    const column = ownerOf(declaration)?.column;
    const owned = column && keys[column];
    if (!owned?.length || !column) return { count: 0, rows: [] };
    const theirs = db.selectFrom(name).where(column, "in", owned);
    const { count } = await theirs
        .select(({ fn }) => fn.countAll<number>().as("count"))
        .executeTakeFirstOrThrow();
    const rows = await theirs.selectAll().limit(ROWS_SHOWN).execute();
    const columns = Object.keys(declaration.columns);
    return {
        count,
        rows: rows.map((row) => columns.map((each) => cellOf(row[each]))),
    };
}

/** Every declared table, with the rows that belong to these keys. */
export function disclose(
    db: Kysely<AnyTables>,
    tables: Record<string, TableDeclaration>,
    keys: OwnerKeys,
): Promise<StoredTable[]> {
    return Promise.all(
        Object.entries(tables).map(async ([name, declaration]) => ({
            name,
            holds: declaration.holds,
            deleted: declaration.deleted,
            tiedTo: ownerOf(declaration)?.tiedTo ?? "nobody",
            columns: columnsOf(declaration),
            ...(await rowsOf(db, name, declaration, keys)),
        })),
    );
}
