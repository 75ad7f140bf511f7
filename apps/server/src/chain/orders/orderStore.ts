import type { Kysely } from "kysely";

import { DAY, dayOf, HOUR, MINUTE } from "@ecmw/wire";
import { isSettled, type OrderProgress } from "@ecmw/wire/chain";

import type { OrderRow, OrderTables } from "./tables.ts";

import { hashOfId, openOutcome, sealOutcome } from "./outcome.ts";

const UNPAID_LIFETIME = HOUR;
const UNREAD_LIFETIME = 30 * DAY;

function progressOf({ status, tx_hash }: OrderRow): OrderProgress {
    if (status === "charging") return { status: "created", txHash: tx_hash };
    return {
        status: status === "returning" ? "paid" : status,
        txHash: tx_hash,
    };
}

/** The order tables. */
export class OrderStore {
    readonly #db: Kysely<OrderTables>;
    readonly #now: () => number;

    constructor(db: Kysely<OrderTables>, now: () => number) {
        this.#db = db;
        this.#now = now;
    }

    /** How long the order has had its status, rounded down to the minute. */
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

    listOpen(): Promise<OrderRow[]> {
        return this.#db.selectFrom("orders").selectAll().execute();
    }

    async add(
        order: Omit<
            OrderRow,
            | "deposit_nonce"
            | "nonce_used_block"
            | "since_minute"
            | "transfer"
            | "tx_hash"
        >,
    ): Promise<void> {
        await this.#db
            .insertInto("orders")
            .values({ ...order, since_minute: this.#minuteAt(0) })
            .execute();
    }

    /** Throws if the order's status or transfer has changed since it was read. */
    async update(
        order: OrderRow,
        changes: Partial<OrderRow>,
    ): Promise<OrderRow> {
        const changed = {
            ...order,
            ...changes,
            ...(changes.status && { since_minute: this.#minuteAt(0) }),
        };
        await this.#db.transaction().execute(async (tx) => {
            await tx
                .updateTable("orders")
                .set(changed)
                .where("id", "=", order.id)
                .where("status", "=", order.status)
                .where(
                    "transfer",
                    order.transfer === null ? "is" : "=",
                    order.transfer,
                )
                .returning("id")
                .executeTakeFirstOrThrow();
            const progress = progressOf(changed);
            if (!isSettled(progress)) return;
            await tx.deleteFrom("orders").where("id", "=", order.id).execute();
            await tx
                .insertInto("order_outcomes")
                .values({
                    id_hash: hashOfId(order.id),
                    day: dayOf(this.#now()),
                    sealed: sealOutcome(order.id, progress),
                })
                .execute();
        });
        return changed;
    }

    /** Null if there is no such order any more. */
    async progress(id: string): Promise<null | OrderProgress> {
        const order = await this.find(id);
        if (order) return progressOf(order);
        const outcome = await this.#db
            .selectFrom("order_outcomes")
            .select("sealed")
            .where("id_hash", "=", hashOfId(id))
            .executeTakeFirst();
        return outcome ? openOutcome(id, outcome.sealed) : null;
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
            .deleteFrom("order_outcomes")
            .where("id_hash", "=", hashOfId(id))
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
            .where("status", "=", "created")
            .where("since_minute", "<", this.#minuteAt(UNREAD_LIFETIME))
            .execute();
        await this.#db
            .deleteFrom("order_outcomes")
            .where("day", "<", dayOf(this.#now() - UNREAD_LIFETIME))
            .execute();
    }

    #minuteAt(ago: number): number {
        return Math.floor((this.#now() - ago) / MINUTE);
    }
}
