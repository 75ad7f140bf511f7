import { type Kysely, sql } from "kysely";

import { type Layout, Part } from "../database/settling/layouts.ts";
import { phrasesOf } from "../database/settling/phrases.ts";
import { runAll, settleTable } from "../database/settling/settle.ts";
import { SMALL_TABLE_BYTES } from "./rounds.ts";

type Db = Kysely<never>;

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
export function sqliteRound(db: Db, layouts: Layout[]): Promise<void> {
    return db.connection().execute(async (connection) => {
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
