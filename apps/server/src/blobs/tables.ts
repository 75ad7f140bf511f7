import type { Migration, MigrationTools } from "../database/migrate.ts";

export interface BlobTables {
    blobs: {
        ciphertext: Uint8Array;
        expires_day: number;
        name: Uint8Array;
        size: number;
    };
}

export const blobDeclarations = {
    blobs: {
        holds: "One encrypted part of a photo or file. Nothing in it names the sender, a reader or the file's other parts.",
        deleted: "After 30 days.",
        columns: {
            name: "The hash of the ciphertext, by which a reader asks for it.",
            expires_day: "The day on which it is deleted.",
            size: "Its padded length, to keep within the server's capacity.",
            ciphertext:
                "The content, padded and encrypted under a key that only the conversation has.",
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
];
