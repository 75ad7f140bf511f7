import type { Migration, MigrationTools } from "../database/migrate.ts";

export interface SyncTables {
    sync_blobs: { account: Uint8Array; blob: Uint8Array; tag: string };
}

export const syncDeclarations = {
    sync_blobs: {
        holds: "What your devices share, as one encrypted file.",
        deleted: "Replaced at every change, and deleted with the account.",
        columns: {
            account: "The identity that the file belongs to.",
            tag: "A hash of the file, so that two devices cannot overwrite each other's changes.",
            blob: "Your contacts, settings, read state, communities, tokens and bookmarks, padded and encrypted with a key that only your devices have.",
        },
    },
};

export const syncMigrations: Migration[] = [
    async ({ createTable }: MigrationTools): Promise<void> => {
        await createTable("sync_blobs")
            .addColumn("account", "bytea", (column) =>
                column
                    .primaryKey()
                    .references("accounts.account")
                    .onDelete("cascade"),
            )
            .addColumn("tag", "text", (column) => column.notNull())
            .addColumn("blob", "bytea", (column) => column.notNull())
            .execute();
    },
];
