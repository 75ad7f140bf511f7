import { sql } from "kysely";

import type { Migration, MigrationTools } from "../database/migrate.ts";
import type { IdentityTables } from "../identity/tables.ts";

import { reads } from "../database/declaration.ts";

/** Which of a mailbox's quotas an envelope counts against. */
export const Lane = { contact: 0, stranger: 1, handshake: 2 } as const;
export type LaneNumber = (typeof Lane)[keyof typeof Lane];

export interface EnvelopeRow {
    ciphertext: Uint8Array;
    expires_day: number;
    from_key: Uint8Array;
    id: string;
    kind: number;
    lane: LaneNumber;
    mailbox: Uint8Array;
    seq: number;
}

export interface MailboxUseRow {
    contact_bytes: number;
    handshake_bytes: number;
    mailbox: Uint8Array;
    stranger_bytes: number;
}

export interface RelayTables extends IdentityTables {
    envelopes: EnvelopeRow;
    mailbox_use: MailboxUseRow;
}

export const relayDeclarations = {
    envelopes: {
        holds: "One encrypted envelope that waits for a device. Nothing in it names the sender.",
        deleted:
            "When the device has saved it, after 30 days, or with the device.",
        columns: {
            mailbox: "The device that it is for.",
            seq: reads.numbered(
                "Place",
                "Its place in that mailbox alone, to deliver in order. The count starts again when the mailbox empties.",
            ),
            id: "A random name, with which the device confirms it.",
            kind: reads.words(
                { 0: "A message", 1: "The start of a session", 2: "A receipt" },
                "Whether it is a message, the start of a session or a receipt, which the device opens differently.",
            ),
            lane: reads.words<LaneNumber>(
                {
                    [Lane.contact]: "Contacts",
                    [Lane.handshake]: "New sessions",
                    [Lane.stranger]: "Strangers",
                },
                "Which quota it counts against: contacts', strangers' or new sessions'.",
            ),
            from_key:
                "A one-time value by which only the recipient can recognise the session.",
            ciphertext: "The content, padded and encrypted end to end.",
            expires_day: reads.day(
                "The day on which it is deleted if nobody fetches it.",
            ),
        },
    },
    mailbox_use: {
        holds: "How much waits in one mailbox. It only adds up the envelopes.",
        deleted: "As soon as the mailbox is empty.",
        columns: {
            mailbox: "The device that the mail is for.",
            contact_bytes: reads.size(
                "The size of the mail from contacts, to keep to its quota.",
            ),
            stranger_bytes: reads.size(
                "The size of the mail from strangers, to keep to its quota.",
            ),
            handshake_bytes: reads.size(
                "The size of strangers' new sessions, to keep to its quota.",
            ),
        },
    },
};

export const relayMigrations: Migration[] = [
    async ({ createTable }: MigrationTools): Promise<void> => {
        await createTable("envelopes")
            .addColumn("mailbox", "bytea", (column) =>
                column
                    .notNull()
                    .references("devices.mailbox")
                    .onDelete("cascade"),
            )
            .addColumn("seq", "integer", (column) => column.notNull())
            .addColumn("id", "text", (column) => column.notNull())
            .addColumn("kind", "integer", (column) => column.notNull())
            .addColumn("lane", "integer", (column) => column.notNull())
            .addColumn("from_key", "bytea", (column) => column.notNull())
            .addColumn("ciphertext", "bytea", (column) => column.notNull())
            .addColumn("expires_day", "integer", (column) => column.notNull())
            .addPrimaryKeyConstraint("envelopes_key", ["mailbox", "seq"])
            .execute();
    },
    async ({ createTable, db }: MigrationTools): Promise<void> => {
        await createTable("mailbox_use")
            .addColumn("mailbox", "bytea", (column) =>
                column
                    .primaryKey()
                    .references("devices.mailbox")
                    .onDelete("cascade"),
            )
            .addColumn("contact_bytes", "integer", (column) => column.notNull())
            .addColumn("stranger_bytes", "integer", (column) =>
                column.notNull(),
            )
            .addColumn("handshake_bytes", "integer", (column) =>
                column.notNull(),
            )
            .execute();
        const lanes = [0, 1, 2].map(
            (lane) =>
                sql`sum(case when lane = ${sql.lit(lane)} then length(ciphertext) + 100 else 0 end)`,
        );
        await sql`insert into mailbox_use select mailbox, ${sql.join(lanes)} from envelopes group by mailbox`.execute(
            db,
        );
    },
];
