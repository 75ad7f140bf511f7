import type { Kysely } from "kysely";

import { setImmediate as nextTurn } from "node:timers/promises";

import { toHex } from "@ecmw/crypto";
import { dayOf } from "@ecmw/wire";
import {
    MAIL_DAYS,
    type RefuseFrame,
    RELAY_WINDOW,
    type SendFrame,
} from "@ecmw/wire/relay";

import type { Connection } from "../socket/connection.ts";
import type { RelayTables } from "./tables.ts";

import { logFault } from "../log.ts";
import { type Held, Mailboxes, type Outcome } from "./mailboxes.ts";
import { Reader } from "./reader.ts";

const SENDS_PER_COMMIT = 2048;
const ROWS_PER_READ = 256;

/**
 * Stores and forwards envelopes. One loop does all of its database work, so reads never race
 * writes, and everything that arrived during one fsync shares the next.
 */
export class Relay {
    #confirmed = new Map<Reader, Held[]>();
    readonly #db: Kysely<RelayTables>;
    #loop: null | Promise<void> = null;
    readonly #mailboxes = new Mailboxes();
    readonly #now: () => number;
    readonly #readers = new Map<string, Reader>();
    readonly #sends: { frame: SendFrame; from: Reader }[] = [];
    #sweepDue = false;
    readonly #toCatchUp = new Set<Reader>();

    constructor(db: Kysely<RelayTables>, now: () => number) {
        this.#db = db;
        this.#now = now;
    }

    attach(connection: Connection): void {
        const reader = new Reader(connection);
        this.#readers.set(connection.mailboxId, reader);
        this.#toCatchUp.add(reader);
        this.#wake();
    }

    confirm(connection: Connection, ids: string[]): void {
        const reader = this.#readers.get(connection.mailboxId);
        const held = reader?.confirm(ids) ?? [];
        if (!reader || held.length === 0) return;
        this.#confirmed.set(reader, [
            ...(this.#confirmed.get(reader) ?? []),
            ...held,
        ]);
        if (reader.behind) this.#toCatchUp.add(reader);
        this.#wake();
    }

    detach(connection: Connection): void {
        this.#readers.delete(connection.mailboxId);
    }

    async idle(): Promise<void> {
        await this.#loop;
    }

    send(connection: Connection, frame: SendFrame): void {
        const from = this.#readers.get(connection.mailboxId);
        if (!from || from.pendingSends >= RELAY_WINDOW) {
            connection.send<RefuseFrame>({
                type: "refuse",
                id: frame.id,
                code: "busy",
            });
            return;
        }
        from.pendingSends += 1;
        this.#sends.push({ frame, from });
        this.#wake();
    }

    async sweep(): Promise<void> {
        this.#sweepDue = true;
        this.#wake();
        await this.idle();
    }

    async #catchUp(reader: Reader): Promise<void> {
        while (reader.behind && reader.hasRoom && reader.connection.isOpen) {
            const rows = await this.#mailboxes.read(
                this.#db,
                reader.connection.mailbox,
                reader.cursor,
                ROWS_PER_READ,
            );
            reader.behind =
                !rows.every((row) => reader.push(row)) ||
                rows.length === ROWS_PER_READ;
        }
    }

    async #commit(): Promise<void> {
        const sends = this.#sends.splice(0, SENDS_PER_COMMIT);
        const confirmed = this.#confirmed;
        this.#confirmed = new Map();
        if (sends.length === 0 && confirmed.size === 0) return;
        const outcomes = await this.#write(
            sends.map(({ frame }) => frame),
            confirmed,
        );
        sends.forEach(({ frame: { id, toHash }, from }, index) => {
            from.pendingSends -= 1;
            const outcome = outcomes[index] ?? { refused: "not_stored" };
            if ("refused" in outcome) {
                from.connection.send<RefuseFrame>({
                    type: "refuse",
                    id,
                    code: outcome.refused,
                });
                return;
            }
            const reader = this.#readers.get(toHex(toHash));
            if (reader && !reader.behind) reader.push(outcome.stored);
            from.connection.send({ type: "ack", id });
        });
    }

    async #run(): Promise<void> {
        do {
            await nextTurn();
            await this.#commit();
            if (this.#sweepDue)
                await this.#sweep().catch((error: unknown) =>
                    logFault("sweep", error),
                );
            for (const reader of this.#toCatchUp) {
                this.#toCatchUp.delete(reader);
                await this.#catchUp(reader).catch((error: unknown) => {
                    logFault("mailbox", error);
                    reader.connection.close(1011);
                });
            }
        } while (
            this.#sends.length > 0 ||
            this.#confirmed.size > 0 ||
            this.#sweepDue
        );
        this.#loop = null;
    }

    async #sweep(): Promise<void> {
        this.#sweepDue = false;
        await this.#db
            .deleteFrom("envelopes")
            .where("expires_day", "<", dayOf(this.#now()))
            .execute();
        this.#mailboxes.forgetTallies();
    }

    #wake(): void {
        this.#loop ??= this.#run();
    }

    /** No outcomes means that nothing was stored. */
    async #write(
        frames: SendFrame[],
        confirmed: Map<Reader, Held[]>,
    ): Promise<Outcome[]> {
        try {
            return await this.#db.transaction().execute(async (tx) => {
                for (const [{ connection }, held] of confirmed) {
                    const emptied = await this.#mailboxes.remove(
                        tx,
                        connection.mailbox,
                        held,
                    );
                    const reader = this.#readers.get(connection.mailboxId);
                    if (emptied && reader) reader.cursor = -1;
                }
                if (frames.length === 0) return [];
                const lastRead = (mailboxId: string): number =>
                    this.#readers.get(mailboxId)?.cursor ?? -1;
                return await this.#mailboxes.store(
                    tx,
                    frames,
                    dayOf(this.#now()) + MAIL_DAYS,
                    lastRead,
                );
            });
        } catch (error) {
            logFault("relay", error);
            this.#mailboxes.forgetTallies();
            return [];
        }
    }
}
