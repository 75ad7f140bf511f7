import { type Kysely, sql } from "kysely";

import { SetupError } from "../setupError.ts";

/** Without these the log would keep, for hours or for good, who wrote right after whom. */
export async function requireWipeableLog<Tables>(
    db: Kysely<Tables>,
): Promise<void> {
    const { rows } = await sql<{ remedy: string }>`
        select remedy from (values
            (pg_has_role('pg_checkpoint', 'usage'),
                format('grant pg_checkpoint to %I;', current_user)),
            (has_function_privilege('pg_switch_wal()', 'execute') and has_function_privilege('pg_ls_waldir()', 'execute'),
                format('grant execute on function pg_switch_wal(), pg_ls_waldir() to %I;', current_user)),
            (current_setting('wal_recycle') = 'off',
                'alter system set wal_recycle = off; select pg_reload_conf();'),
            (current_setting('wal_keep_size') = '0',
                'alter system set wal_keep_size = 0; select pg_reload_conf();')
        ) as needs (is_met, remedy) where not is_met`.execute(db);
    if (rows.length > 0)
        throw new SetupError(
            [
                "PostgreSQL's log shows who writes to whom, and the server cannot wipe it. As a superuser in this database, run:",
                ...rows.map(({ remedy }) => remedy),
            ].join("\n"),
        );
}

/** A checkpoint deletes the write-ahead log's closed files, and closing one fills the rest of it with zeros. */
export async function wipeLog<Tables>(db: Kysely<Tables>): Promise<void> {
    // Files from before wal_recycle was turned off wait their turn, with old rows still in them.
    const { rows: waiting } = await sql`
        select from pg_ls_waldir()
        where name ~ '^[0-9A-F]{24}$' and name > pg_walfile_name(pg_current_wal_lsn())`.execute(
        db,
    );
    for (let left = waiting.length; left >= 0; left--) {
        // A file in which nothing was committed stays open.
        await sql`select pg_current_xact_id()`.execute(db);
        await sql`select pg_switch_wal()`.execute(db);
    }
    await sql`checkpoint`.execute(db);
}
