import { sql } from "kysely";

import type { MigrationTools } from "../../database/migrate.ts";

export async function addPace({ db }: MigrationTools): Promise<void> {
    await db.schema
        .alterTable("community_acts")
        .addColumn("seconds", "integer")
        .execute();
    await db.schema
        .alterTable("community_members")
        .addColumn("new_until", "integer")
        .execute();
    await db.schema
        .createIndex("community_members_by_first_day")
        .on("community_members")
        .column("new_until")
        .where(sql.ref("new_until"), "is not", null)
        .execute();
}
