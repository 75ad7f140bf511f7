import { type Kysely, sql } from "kysely";

/**
 * PostgreSQL keeps used write-ahead log files for reuse, with their rows still in them, which on a quiet
 * server is for ever. Closing a file early fills the rest of it with zeros, so this closes each in turn.
 */
export async function overwriteLog<Tables>(db: Kysely<Tables>): Promise<void> {
    async function closeFile(): Promise<void> {
        // A file in which nothing was committed stays open.
        await sql`select pg_current_xact_id()`.execute(db);
        await sql`select pg_switch_wal()`.execute(db);
    }
    await closeFile();
    await sql`checkpoint`.execute(db);
    const { rows } = await sql`select name from pg_ls_waldir()`.execute(db);
    for (let left = rows.length; left > 0; left--) await closeFile();
}
