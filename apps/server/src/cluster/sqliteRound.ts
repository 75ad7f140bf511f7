import { type Kysely, sql } from "kysely";
import { setImmediate } from "node:timers/promises";

import type { Cluster } from "../database/cluster.ts";

import { type Layout, Part } from "../database/settling/layouts.ts";
import { phrasesOf } from "../database/settling/phrases.ts";
import { runAll, settleTable } from "../database/settling/settle.ts";
import { SMALL_TABLE_BYTES } from "./rounds.ts";

type Db = Kysely<never>;

interface Deps {
    cluster: Pick<Cluster<never>, "emptyLog">;
    db: Db;
}

/** The log needs room for all that one transaction deletes. */
const ROWS_AT_ONCE = 16;

async function isTrue(db: Db, condition: string): Promise<boolean> {
    const { rows } = await sql.raw(`select 1 where ${condition}`).execute(db);
    return rows.length > 0;
}

async function settleIfChanged(tx: Db, layout: Layout): Promise<void> {
    const { fresh, settled, stale } = phrasesOf(layout);
    const isChanged = `exists (select 1 from ${fresh}) or exists (select 1 from ${stale})`;
    if (!(await isTrue(tx, isChanged))) return;
    await settleTable(tx, "sqlite", layout);
    const isLarge = `exists (
        select 1 from dbstat where name = '${Part.settled}${layout.name}'
        limit 1 offset ${SMALL_TABLE_BYTES} / (select page_size from pragma_page_size))`;
    if (await isTrue(tx, isLarge)) return;
    // In key order, the rows would take back the pages that they have just freed.
    await runAll(tx, [
        `create temp table shuffled as select * from ${settled} order by random()`,
        `delete from ${settled}`,
        `insert into ${settled} select * from shuffled`,
        "drop table shuffled",
    ]);
}

/** One transaction. The scrubber then wipes the freed pages' last copies and the log, as after any other. */
function settleAll({ cluster, db }: Deps, layouts: Layout[]): Promise<void> {
    return db.connection().execute(async (connection) => {
        cluster.emptyLog();
        // Emptying a parent must not take its children along.
        await sql`pragma foreign_keys = off`.execute(connection);
        try {
            await connection.transaction().execute(async (tx) => {
                for (const layout of layouts) await settleIfChanged(tx, layout);
            });
        } finally {
            await sql`pragma foreign_keys = on`.execute(connection);
        }
    });
}

/** No view shows these rows. Their keys stay in the stale table, which only a whole round empties. */
async function deleteStaleRows(
    { cluster, db }: Deps,
    layout: Layout,
): Promise<void> {
    const { key, settled, stale } = phrasesOf(layout);
    const { rows } = await sql
        .raw<object>(
            `select ${key} from ${stale} join ${settled} using (${key}) order by ${key}`,
        )
        .execute(db);
    for (let at = 0; at < rows.length; at += ROWS_AT_ONCE) {
        await db.connection().execute(async (connection) => {
            cluster.emptyLog();
            await connection.transaction().execute(async (tx) => {
                for (const row of rows.slice(at, at + ROWS_AT_ONCE))
                    await sql`delete from ${sql.raw(settled)} where (${sql.raw(key)}) = (${sql.join(Object.values(row))})`.execute(
                        tx,
                    );
            });
        });
        // Requests are served in between.
        await setImmediate();
    }
}

/** A round needs room before it frees any. So when it fails, as on a full disk, room is made for a second try. */
export async function sqliteRound(
    deps: Deps,
    layouts: Layout[],
): Promise<void> {
    try {
        await settleAll(deps, layouts);
    } catch {
        for (const layout of layouts)
            if (layout.children.length === 0)
                await deleteStaleRows(deps, layout);
        await settleAll(deps, layouts);
    }
}
