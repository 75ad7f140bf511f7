import type { Kysely } from "kysely";

import { DAY, HOUR, MINUTE } from "@ecmw/wire";
import { isSettled, type OrderProgress } from "@ecmw/wire/chain";

import type { OrderRow, OrderTables } from "./tables.ts";

const UNPAID_LIFETIME = HOUR;
const UNREAD_LIFETIME = 30 * DAY;
const OPEN = ["created", "charging", "paid"] as const;

export function progressOf({ status, tx_hash }: OrderRow): OrderProgress {
    return {
        status: status === "charging" ? "created" : status,
        txHash: tx_hash,
    };
}

/** The order tables. */
export class OrderBook {
    readonly #db: Kysely<OrderTables>;
    readonly #now: () => number;

    constructor(db: Kysely<OrderTables>, now: () => number) {
        this.#db = db;
        this.#now = now;
    }

    /** How long the order has had its status, to the minute and never too long. */
    ageOf(order: OrderRow): number {
        return this.#now() - (order.since_minute + 1) * MINUTE;
    }

    find(id: string): Promise<OrderRow | undefined> {
        return this.#db
            .selectFrom("orders")
            .selectAll()
            .where("id", "=", id)
            .executeTakeFirst();
    }

    open(): Promise<OrderRow[]> {
        return this.#db
            .selectFrom("orders")
            .selectAll()
            .where("status", "in", OPEN)
            .execute();
    }

    async add(
        order: Omit<
            OrderRow,
            "nonce_used_block" | "since_minute" | "transfer" | "tx_hash"
        >,
    ): Promise<void> {
        await this.#db
            .insertInto("orders")
            .values({ ...order, since_minute: this.#minuteAt(0) })
            .execute();
    }

    /** Applies only if nobody has moved the order or signed for it since it was read. */
    async change(
        order: OrderRow,
        changes: Partial<OrderRow>,
    ): Promise<OrderRow> {
        const settles = isSettled(progressOf({ ...order, ...changes }));
        return this.#db.transaction().execute(async (tx) => {
            if (settles)
                await tx
                    .deleteFrom("order_deposits")
                    .where("order_id", "=", order.id)
                    .execute();
            return tx
                .updateTable("orders")
                .set({
                    ...changes,
                    ...(changes.status && { since_minute: this.#minuteAt(0) }),
                    ...(settles && {
                        address: "",
                        card_token: "",
                        transfer: null,
                    }),
                })
                .where("id", "=", order.id)
                .where("status", "=", order.status)
                .where(
                    "transfer",
                    order.transfer === null ? "is" : "=",
                    order.transfer,
                )
                .returningAll()
                .executeTakeFirstOrThrow();
        });
    }

    async depositsOf(orderId: string): Promise<string[]> {
        const rows = await this.#db
            .selectFrom("order_deposits")
            .select("hash")
            .where("order_id", "=", orderId)
            .execute();
        return rows.map(({ hash }) => hash);
    }

    /** False if the transaction already pays for an order. */
    async addDeposit(orderId: string, hash: string): Promise<boolean> {
        const { numInsertedOrUpdatedRows } = await this.#db
            .insertInto("order_deposits")
            .values({ hash, order_id: orderId })
            .onConflict((conflict) => conflict.doNothing())
            .executeTakeFirst();
        return numInsertedOrUpdatedRows === 1n;
    }

    async forget(id: string): Promise<void> {
        await this.#db
            .deleteFrom("orders")
            .where("id", "=", id)
            .where("status", "not in", OPEN)
            .execute();
    }

    /** An order that has been paid is never dropped before it settles. */
    async dropAbandoned(): Promise<void> {
        await this.#db
            .deleteFrom("orders")
            .where("status", "=", "created")
            .where("since_minute", "<", this.#minuteAt(UNPAID_LIFETIME))
            .where(
                "id",
                "not in",
                this.#db.selectFrom("order_deposits").select("order_id"),
            )
            .execute();
        await this.#db
            .deleteFrom("orders")
            .where("status", "not in", ["charging", "paid"])
            .where("since_minute", "<", this.#minuteAt(UNREAD_LIFETIME))
            .execute();
    }

    #minuteAt(ago: number): number {
        return Math.floor((this.#now() - ago) / MINUTE);
    }
}
