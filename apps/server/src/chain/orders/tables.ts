import type { OrderProgress, OrderTerms } from "@ecmw/wire/chain";

import type { Migration, MigrationTools } from "../../database/migrate.ts";

import { reads } from "../../database/declaration.ts";

export interface OrderRow {
    id: string;
    side: OrderTerms["side"];
    /** "charging" is "created" while the charge is in progress. "returning" is a "paid" sale whose asset goes back. */
    status: "charging" | "returning" | OrderProgress["status"];
    since_minute: number;
    asset: string;
    amount: string;
    fiat_minor: number;
    fiat_currency: string;
    address: string;
    card_token: string;
    deposit_nonce: null | number;
    transfer: null | string;
    nonce_used_block: null | number;
    tx_hash: null | string;
}

export interface OrderTables {
    orders: OrderRow;
    order_deposits: { hash: string; order_id: string };
    order_outcomes: { id_hash: Uint8Array; day: number; sealed: Uint8Array };
}

export const orderDeclarations = {
    orders: {
        holds: "One open card order, to buy or to sell. Nothing ties it to a chat key.",
        deleted:
            "When it settles. An order that nobody pays goes after an hour, or after 30 days if a seller's transaction never arrives.",
        columns: {
            id: "A random name, with which the app asks how the order stands.",
            side: "Whether it buys or sells.",
            status: "How far it has come.",
            since_minute: reads.minute(
                "The minute of its last step, for the 24-hour refund and for deletion.",
            ),
            asset: "What is bought or sold.",
            amount: "How much of it.",
            fiat_minor: reads.count("cent", "The price."),
            fiat_currency: "The currency of the price.",
            address: "The wallet to deliver or refund to.",
            card_token:
                "The card processor's stand-in for the card, never its number.",
            deposit_nonce: reads.numbered(
                "Nonce",
                "The nonce of the seller's transaction, which shows when it has been cancelled.",
            ),
            transfer:
                "The server's signed transfer, kept so that a crash cannot make it pay twice.",
            nonce_used_block: reads.numbered(
                "Block",
                "The block by which another transaction had taken the place of either.",
            ),
            tx_hash:
                "The transaction that carries the asset, for the app to show.",
        },
    },
    order_outcomes: {
        holds: "How one card order ended, in a form that only its owner's app can read.",
        deleted: "When the app has read it, or after 30 days.",
        columns: {
            id_hash:
                "A hash of the order's random name, which the server no longer has.",
            day: reads.day("The day on which it ended, for deletion."),
            sealed: "The outcome and its transaction, encrypted under that name.",
        },
    },
    order_deposits: {
        holds: "One transaction with which a seller pays in.",
        deleted: "When its order settles.",
        columns: {
            hash: "The transaction, so that it can pay for one order only.",
            order_id: "The order that it pays for.",
        },
    },
};

export const orderMigrations: Migration[] = [
    async ({ createTable }: MigrationTools): Promise<void> => {
        await createTable("orders")
            .addColumn("id", "text", (column) => column.primaryKey())
            .addColumn("side", "text", (column) => column.notNull())
            .addColumn("status", "text", (column) => column.notNull())
            .addColumn("since_minute", "integer", (column) => column.notNull())
            .addColumn("asset", "text", (column) => column.notNull())
            .addColumn("amount", "text", (column) => column.notNull())
            .addColumn("fiat_minor", "integer", (column) => column.notNull())
            .addColumn("fiat_currency", "text", (column) => column.notNull())
            .addColumn("address", "text", (column) => column.notNull())
            .addColumn("card_token", "text", (column) => column.notNull())
            .addColumn("deposit_nonce", "integer")
            .addColumn("transfer", "text")
            .addColumn("nonce_used_block", "integer")
            .addColumn("tx_hash", "text")
            .execute();
        await createTable("order_deposits")
            .addColumn("hash", "text", (column) => column.primaryKey())
            .addColumn("order_id", "text", (column) =>
                column.notNull().references("orders.id").onDelete("cascade"),
            )
            .execute();
    },
    async ({ createTable }: MigrationTools): Promise<void> => {
        await createTable("order_outcomes")
            .addColumn("id_hash", "bytea", (column) => column.primaryKey())
            .addColumn("day", "integer", (column) => column.notNull())
            .addColumn("sealed", "bytea", (column) => column.notNull())
            .execute();
    },
];
