import { type Kysely, sql } from "kysely";

import type { Cluster } from "../database/cluster.ts";

import { type Layout, Part } from "../database/settling/layouts.ts";
import { settleTable } from "../database/settling/settle.ts";
import {
    claim,
    type ClaimTables,
    isClaimed,
    NEVER,
    release,
} from "./claims.ts";
import { clusterTable, rewriteTable, storedTables } from "./rewrite.ts";
import { SMALL_TABLE_BYTES } from "./rounds.ts";

type Db = Kysely<ClaimTables>;

interface Deps {
    cluster: Cluster<ClaimTables>;
    db: Db;
    /** Wipes the notices and the log. */
    wipeTraces: () => Promise<void>;
}

/** It outlasts a crash between the settling and the wiping. */
const wipeDue = (table: string): string => `wipe ${table}`;

const newParts = ({ name }: Layout): string[] => [
    Part.fresh + name,
    Part.stale + name,
];

/** With their deleted rows, which an empty table may still hold. */
async function bytesIn(db: Db, tables: string[]): Promise<number> {
    const { rows } = await sql<{ bytes: number }>`
        select sum(pg_relation_size(oid) + coalesce(pg_relation_size(reltoastrelid), 0)) as bytes
        from pg_class where oid = any(${tables}::regclass[])`.execute(db);
    return rows[0]?.bytes ?? 0;
}

/** A transaction that has these tables to itself, but for readers. */
function withWritersHeld(
    { cluster, db }: Deps,
    tables: string[],
    work: (tx: Db) => Promise<void>,
): Promise<void> {
    const names = sql.join(tables.map((name) => sql.id(name)));
    return db.transaction().execute(async (tx) => {
        // A frozen process can hold a key for much longer, and everyone would queue behind this.
        await sql`set local lock_timeout = '5s'`.execute(tx);
        // Autovacuum takes a second to step aside, for which the writers need not wait.
        await sql`lock table ${names} in share update exclusive mode`.execute(
            tx,
        );
        await cluster.holdEveryKey(tx);
        // What holds a table for longer now is a backup, and the next look tries again.
        await sql`set local lock_timeout = '750ms'`.execute(tx);
        await sql`lock table ${names} in exclusive mode`.execute(tx);
        await work(tx);
    });
}

async function settle(tx: Db, layouts: Layout[]): Promise<void> {
    for (const layout of layouts) {
        if ((await bytesIn(tx, newParts(layout))) === 0) continue;
        await settleTable(tx as unknown as Kysely<never>, "postgres", layout);
        await claim(tx, wipeDue(layout.name), NEVER);
        // The check of a foreign key stamps the parent's row too.
        for (const { parent } of layout.parents)
            await claim(tx, wipeDue(parent), NEVER);
    }
}

async function wipe(deps: Deps, layout: Layout): Promise<void> {
    const { db } = deps;
    // TRUNCATE would be quicker, but a backup that began just before the round would then miss these rows.
    for (const table of await storedTables(db, newParts(layout))) {
        if ((await bytesIn(db, [table.name])) === 0) continue;
        await withWritersHeld(deps, [table.name], (tx) =>
            clusterTable(tx, table),
        );
    }
    for (const table of await storedTables(db, [Part.settled + layout.name])) {
        if ((await bytesIn(db, [table.name])) <= SMALL_TABLE_BYTES)
            await rewriteTable(db, table);
        // Otherwise a changed page's first reader would tidy it, and stamp it with the log's position at that time.
        await sql`vacuum (index_cleanup off, truncate off) ${sql.id(table.name)}`.execute(
            db,
        );
    }
}

/** Settles in one transaction, and then replaces the files in which the rows first lay. */
export async function postgresRound(
    deps: Deps,
    layouts: Layout[],
): Promise<void> {
    const { db, wipeTraces } = deps;
    if ((await bytesIn(db, layouts.flatMap(newParts))) > 0)
        await withWritersHeld(
            deps,
            layouts.map(({ name }) => name),
            (tx) => settle(tx, layouts),
        );
    const due: string[] = [];
    for (const layout of layouts) {
        if (!(await isClaimed(db, wipeDue(layout.name)))) continue;
        await wipe(deps, layout);
        due.push(wipeDue(layout.name));
    }
    if (due.length === 0) return;
    await wipeTraces();
    await release(db, due);
}
