import type { MigrationTools } from "../../database/migrate.ts";

import { required } from "./firstTables.ts";

export async function addJoinRequests({
    createTable,
    db,
}: MigrationTools): Promise<void> {
    const invites = db.schema.alterTable("community_invites");
    await invites.addColumn("keyless_preview", "bytea").execute();
    await invites
        .addColumn("needs_approval", "integer", (column) =>
            column.notNull().defaultTo(0),
        )
        .execute();
    await createTable("community_join_requests")
        .addColumn("community", "text", (column) =>
            column.notNull().references("communities.id"),
        )
        .addColumn("member_key", "bytea", required)
        .addColumn("invite", "bytea", required)
        .addColumn("expires_day", "integer", required)
        .addColumn("request", "bytea")
        .addColumn("greeting", "bytea")
        .addPrimaryKeyConstraint("community_join_requests_key", [
            "community",
            "member_key",
        ])
        .execute();
}
