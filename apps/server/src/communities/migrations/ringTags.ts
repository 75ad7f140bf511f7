import type { MigrationTools } from "../../database/migrate.ts";

export async function addRingTags({ db }: MigrationTools): Promise<void> {
    await db.schema
        .alterTable("community_posts")
        .addColumn("ring", "bytea")
        .execute();
}
