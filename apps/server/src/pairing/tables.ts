import type { CopyPart, PairingEnding } from "@ecmw/wire/pairing";

import type { Migration, MigrationTools } from "../database/migrate.ts";

import { reads } from "../database/declaration.ts";

export interface PairingTables {
    history_copies: {
        account: Uint8Array;
        channel: string;
        expires_at: number;
        message: Uint8Array;
        part: CopyPart;
    };
    pairings: {
        account: Uint8Array;
        channel: string;
        ending: null | PairingEnding;
        expires_at: number;
        message: null | Uint8Array;
        turn: number;
    };
}

export const pairingDeclarations = {
    pairings: {
        holds: "One pairing of a new device, while it is going on.",
        deleted:
            "Within 15 minutes of the pairing's last step, or with the account.",
        columns: {
            account:
                "The identity that is adding a device, so that it has one pairing at a time.",
            channel:
                "A one-way hash of the pairing code, by which the two devices find each other.",
            turn: reads.count(
                "message",
                "How many messages have passed, so that a code works only once.",
            ),
            message:
                "The latest message between the two devices, encrypted. It is erased when the pairing ends.",
            expires_at: reads.time(
                "When the code or the current step runs out.",
            ),
            ending: reads.words<PairingEnding>(
                {
                    cancelled: "It was cancelled",
                    expired: "The code ran out",
                    finished: "It succeeded",
                    full: "The account has five devices",
                    mismatch: "The keys did not match",
                    timed_out: "A step took too long",
                    versions: "The apps' versions differ",
                },
                "Why the pairing ended, so that the other device can say so.",
            ),
        },
    },
    history_copies: {
        holds: "The latest step of copying your chats to a newly paired device.",
        deleted: "Within 15 minutes of that step, or with the account.",
        columns: {
            channel:
                "A name that only the two devices can work out, by which they find each other.",
            account:
                "The identity whose devices these are, so that it has only a few copies at a time.",
            part: reads.words<CopyPart>(
                {
                    page: "The old device's answer",
                    request: "The new device's request",
                },
                "Whether it is the new device's request or the old device's answer.",
            ),
            message:
                "The request, or one page of messages or part of a file, encrypted.",
            expires_at: reads.time("When it is deleted."),
        },
    },
};

export const pairingMigrations: Migration[] = [
    async ({ createTable, db }: MigrationTools): Promise<void> => {
        await createTable("pairings")
            .addColumn("account", "bytea", (column) =>
                column
                    .primaryKey()
                    .references("accounts.account")
                    .onDelete("cascade"),
            )
            .addColumn("channel", "text", (column) => column.notNull())
            .addColumn("turn", "integer", (column) => column.notNull())
            .addColumn("expires_at", "bigint", (column) => column.notNull())
            .addColumn("ending", "text")
            .addColumn("message", "bytea")
            .execute();
        await db.schema
            .createIndex("pairings_by_channel")
            .unique()
            .on("pairings")
            .column("channel")
            .execute();
    },
    async ({ createTable, db }: MigrationTools): Promise<void> => {
        await createTable("history_copies")
            .addColumn("channel", "text", (column) => column.primaryKey())
            .addColumn("account", "bytea", (column) =>
                column
                    .notNull()
                    .references("accounts.account")
                    .onDelete("cascade"),
            )
            .addColumn("part", "text", (column) => column.notNull())
            .addColumn("expires_at", "bigint", (column) => column.notNull())
            .addColumn("message", "bytea", (column) => column.notNull())
            .execute();
        await db.schema
            .createIndex("history_copies_by_account")
            .on("history_copies")
            .column("account")
            .execute();
    },
];
