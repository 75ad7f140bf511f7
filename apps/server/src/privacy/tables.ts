import type { Migration, MigrationTools } from "../database/migrate.ts";
import type { IdentityTables } from "../identity/tables.ts";

import { reads } from "../database/declaration.ts";

export interface PrivacyTables extends IdentityTables {
    deletion_notices: {
        expires_day: number;
        name: Uint8Array;
        notice: Uint8Array;
    };
}

export const privacyDeclarations = {
    deletion_notices: {
        holds: "A random-looking value that tells one device that its account was deleted. Without the account's secrets, nobody can tell whose it was.",
        deleted: "The day after that device reads it, or after a year.",
        columns: {
            name: "The hash of the notice, by which the device asks for it.",
            notice: "Proof for the device that the account's owner deleted it, and that the server did not just lose it.",
            expires_day: reads.day("The day on which it is deleted."),
        },
    },
};

export const privacyMigrations: Migration[] = [
    async ({ createTable }: MigrationTools): Promise<void> => {
        await createTable("deletion_notices")
            .addColumn("name", "bytea", (column) => column.primaryKey())
            .addColumn("notice", "bytea", (column) => column.notNull())
            .addColumn("expires_day", "integer", (column) => column.notNull())
            .execute();
    },
];
