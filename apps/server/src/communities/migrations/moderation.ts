import { sql } from "kysely";

import type { MigrationTools } from "../../database/migrate.ts";

import { required } from "./firstTables.ts";

export async function addModeration({
    createTable,
    db,
}: MigrationTools): Promise<void> {
    const columns = [
        ["communities", "moderators", "bytea"],
        ["communities", "last_act", "integer"],
        ["community_posts", "act", "bytea"],
        ["community_posts", "expires_hour", "integer"],
        ["community_posts", "first_seq", "integer"],
    ] as const;
    for (const [table, name, type] of columns)
        await db.schema.alterTable(table).addColumn(name, type).execute();
    await db.schema
        .createIndex("community_posts_by_hour")
        .on("community_posts")
        .column("expires_hour")
        .where(sql.ref("expires_hour"), "is not", null)
        .execute();
    await createTable("community_acts")
        .addColumn("community", "text", (column) =>
            column.notNull().references("communities.id"),
        )
        .addColumn("subject", "text", required)
        .addColumn("seq", "integer", required)
        .addColumn("tag", "text")
        .addColumn("member_key", "bytea")
        .addPrimaryKeyConstraint("community_acts_key", ["community", "subject"])
        .execute();
    for (const column of ["seq", "tag", "member_key"])
        await db.schema
            .createIndex(`community_acts_by_${column}`)
            .on("community_acts")
            .columns(["community", column])
            .execute();
}
