import { sql } from "kysely";

import type { Migration, MigrationTools } from "../database/migrate.ts";

import { reads } from "../database/declaration.ts";

export interface BlobTables {
    blobs: {
        ciphertext: Uint8Array;
        delete_hash: null | Uint8Array;
        expires_day: number;
        expires_hour: null | number;
        name: Uint8Array;
        size: number;
    };
}

export const blobDeclarations = {
    blobs: {
        holds: "One encrypted part of a photo or file. Nothing in it names the sender, a reader or the file's other parts.",
        deleted:
            "After 30 days, or sooner when its message is deleted for everyone or its post disappears.",
        columns: {
            name: "The hash of the ciphertext, by which a reader asks for it.",
            expires_day: reads.day("The day on which it is deleted."),
            size: reads.size(
                "Its padded length, to keep within the server's capacity.",
            ),
            ciphertext:
                "The content, padded and encrypted under a key that only the conversation has.",
            delete_hash:
                "The hash of the token with which the sender deletes it. It differs for each part, and names nobody.",
            expires_hour: reads.hour(
                "For a disappearing post's file, the hour at which it is deleted.",
            ),
        },
    },
};

export const blobMigrations: Migration[] = [
    async ({ createTable }: MigrationTools): Promise<void> => {
        await createTable("blobs")
            .addColumn("name", "bytea", (column) => column.primaryKey())
            .addColumn("expires_day", "integer", (column) => column.notNull())
            .addColumn("size", "integer", (column) => column.notNull())
            .addColumn("ciphertext", "bytea", (column) => column.notNull())
            .execute();
    },
    async ({ db }: MigrationTools): Promise<void> => {
        const blobs = db.schema.alterTable("blobs");
        await blobs.addColumn("delete_hash", "bytea").execute();
        await blobs.addColumn("expires_hour", "integer").execute();
        await db.schema
            .createIndex("blobs_by_hour")
            .on("blobs")
            .column("expires_hour")
            .where(sql.ref("expires_hour"), "is not", null)
            .execute();
    },
];
