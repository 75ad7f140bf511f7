import { VERSIONS_PER_DAY } from "@ecmw/wire/identity";

import type { Migration, MigrationTools } from "../database/migrate.ts";

import { reads } from "../database/declaration.ts";

export interface IdentityTables {
    accounts: {
        account: Uint8Array;
        device_list: Uint8Array;
        list_version: number;
        pass_hash: Uint8Array;
    };
    devices: {
        account: Uint8Array;
        mailbox: Uint8Array;
        signed_prekey: null | Uint8Array;
        transport_key: Uint8Array;
    };
    prekeys: { id: string; mailbox: Uint8Array; prekey: Uint8Array };
}

export const identityDeclarations = {
    accounts: {
        holds: "One identity.",
        deleted: "When you delete your account.",
        columns: {
            account:
                "A hash of your chat key, so that people who know the key can find your devices.",
            device_list:
                "Your devices' public keys, signed by you, so that senders can encrypt to them. Device names in it are encrypted. Your chat key can be worked out from the signature.",
            list_version: reads.day(
                "The list's version, so that mail for an outdated list is refused. It shows the day of the last change.",
                VERSIONS_PER_DAY,
            ),
            pass_hash:
                "A hash of the one pass that all your contacts share, so that strangers cannot fill your mailbox. It changes when you block or unblock a contact.",
        },
    },
    devices: {
        holds: "One of your devices.",
        deleted: "When the device is removed, or with the account.",
        columns: {
            mailbox: "A hash that names the device's mailbox.",
            account:
                "The identity that the device belongs to, to check a send against its device list.",
            transport_key:
                "The public key with which the device signs in to fetch its mail.",
            signed_prekey:
                "A public key that lets people start a chat while the device is offline.",
        },
    },
    prekeys: {
        holds: "One single-use public key for starting a chat.",
        deleted: "When it is handed out or replaced, or with the device.",
        columns: {
            mailbox: "The device that made the key.",
            id: "A random name for the key.",
            prekey: "The public key and the device's signature on it.",
        },
    },
};

export const identityMigrations: Migration[] = [
    async ({ createTable, db }: MigrationTools): Promise<void> => {
        await createTable("accounts")
            .addColumn("account", "bytea", (column) => column.primaryKey())
            .addColumn("device_list", "bytea", (column) => column.notNull())
            .addColumn("list_version", "bigint", (column) => column.notNull())
            .addColumn("pass_hash", "bytea", (column) => column.notNull())
            .execute();
        await createTable("devices")
            .addColumn("mailbox", "bytea", (column) => column.primaryKey())
            .addColumn("account", "bytea", (column) =>
                column
                    .notNull()
                    .references("accounts.account")
                    .onDelete("cascade"),
            )
            .addColumn("transport_key", "bytea", (column) => column.notNull())
            .addColumn("signed_prekey", "bytea")
            .execute();
        await db.schema
            .createIndex("devices_by_account")
            .on("devices")
            .column("account")
            .execute();
        await createTable("prekeys")
            .addColumn("mailbox", "bytea", (column) =>
                column
                    .notNull()
                    .references("devices.mailbox")
                    .onDelete("cascade"),
            )
            .addColumn("id", "text", (column) => column.notNull())
            .addColumn("prekey", "bytea", (column) => column.notNull())
            .addPrimaryKeyConstraint("prekeys_key", ["mailbox", "id"])
            .execute();
    },
];
