import { declaredTables } from "@ecmw/server";

import { type AuditedDatabase, declaredName } from "../stage/databases.ts";

/** Compares the database's own catalogue with the declaration that the privacy page is made from. */
export async function misdeclaredColumns({
    catalogue,
    query,
}: AuditedDatabase): Promise<string[]> {
    const stored = (
        await query<{ column: string; table: string }>(catalogue)
    ).map(({ column, table }) => `${declaredName(table)}.${column}`);
    const declared = Object.entries(declaredTables).flatMap(
        ([table, { columns }]) =>
            Object.keys(columns).map((column) => `${table}.${column}`),
    );
    return [
        ...stored
            .filter((name) => !declared.includes(name))
            .map((name) => `${name} is not declared`),
        ...declared
            .filter((name) => !stored.includes(name))
            .map((name) => `${name} is not stored`),
    ];
}
