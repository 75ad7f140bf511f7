import type { ColumnDefinitionBuilder, CreateTableBuilder } from "kysely";

import type { MigrationTools } from "../../database/migrate.ts";

export const required = (
    column: ColumnDefinitionBuilder,
): ColumnDefinitionBuilder => column.notNull();

export async function createFirstTables({
    createTable,
    db,
}: MigrationTools): Promise<void> {
    const createPart = (name: string): CreateTableBuilder<string, string> =>
        createTable(name).addColumn("community", "text", (column) =>
            column.notNull().references("communities.id"),
        );
    await createTable("communities")
        .addColumn("id", "text", (column) => column.primaryKey())
        .addColumn("owner_key", "bytea", required)
        .addColumn("control_seq", "integer", required)
        .addColumn("control_hash", "bytea", required)
        .addColumn("epoch", "integer", required)
        .addColumn("layout", "bytea", required)
        .addColumn("post_seq", "integer", required)
        .addColumn("post_hash", "bytea", required)
        .addColumn("roster_size", "integer", required)
        .addColumn("roster_version", "integer", required)
        .addColumn("roster_sum", "integer", required)
        .addColumn("roster_root", "bytea")
        .addColumn("key_stale", "integer", required)
        .addColumn("held_until", "bigint", required)
        .addColumn("damaged", "integer", required)
        .addColumn("closure", "bytea")
        .execute();
    await createPart("community_records")
        .addColumn("seq", "integer", required)
        .addColumn("body", "bytea", required)
        .addColumn("signature", "bytea", required)
        .addPrimaryKeyConstraint("community_records_key", ["community", "seq"])
        .execute();
    await createPart("community_members")
        .addColumn("member_key", "bytea", required)
        .addColumn("state", "integer", required)
        .addColumn("version", "integer", required)
        .addColumn("removed_at", "integer")
        .addColumn("expires_day", "integer")
        .addColumn("wrap", "bytea")
        .addColumn("admission", "bytea")
        .addColumn("card", "bytea")
        .addColumn("last_proof", "bytea")
        .addColumn("greeting", "bytea")
        .addPrimaryKeyConstraint("community_members_key", [
            "community",
            "member_key",
        ])
        .execute();
    await createPart("community_rosters")
        .addColumn("epoch", "integer", required)
        .addColumn("member_keys", "bytea", required)
        .addColumn("wraps", "bytea", required)
        .addPrimaryKeyConstraint("community_rosters_key", ["community"])
        .execute();
    await createPart("community_invites")
        .addColumn("key", "bytea", required)
        .addColumn("expires_at", "bigint")
        .addColumn("max_uses", "integer")
        .addColumn("uses", "integer", required)
        .addColumn("revoked", "integer", required)
        .addColumn("preview", "bytea")
        .addPrimaryKeyConstraint("community_invites_key", ["community", "key"])
        .execute();
    await createPart("community_posts")
        .addColumn("seq", "integer", required)
        .addColumn("expires_day", "integer", required)
        .addColumn("previous", "bytea", required)
        .addColumn("tag", "text", required)
        .addColumn("channel", "text", required)
        .addColumn("digest", "bytea", required)
        .addColumn("ciphertext", "bytea")
        .addPrimaryKeyConstraint("community_posts_key", ["community", "seq"])
        .execute();
    await createPart("community_images")
        .addColumn("hash", "bytea", required)
        .addColumn("image", "bytea", required)
        .addPrimaryKeyConstraint("community_images_key", ["community"])
        .execute();
    const indexes = [
        ["community_members", "by_state", ["community", "state", "member_key"]],
        ["community_members", "by_version", ["community", "version"]],
        ["community_members", "by_expiry", ["expires_day"]],
        ["community_posts", "by_tag", ["community", "tag"]],
        ["community_posts", "by_expiry", ["expires_day"]],
    ] as const;
    for (const [table, name, columns] of indexes)
        await db.schema
            .createIndex(`${table}_${name}`)
            .on(table)
            .columns([...columns])
            .execute();
}
