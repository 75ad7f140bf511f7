import { setImmediate as nextTurn } from "node:timers/promises";
import { z } from "zod";

import { toHex } from "@ecmw/crypto";
import { bytesOf, dayOf, SECOND } from "@ecmw/wire";
import {
    MAIL_DAYS,
    type RefuseFrame,
    RELAY_WINDOW,
    type SendFrame,
} from "@ecmw/wire/relay";

import type { Publish } from "../cluster/cluster.ts";
import type { ServerContext } from "../domain.ts";
import type { Connection } from "../socket/connection.ts";
import type { RelayTables } from "./tables.ts";

import { logFault } from "../log.ts";
import { type Applied, applyBatch, readMail } from "./mailboxes.ts";
import { Reader } from "./reader.ts";
import { chunksOf, type Place, type Statements } from "./statements.ts";

const SENDS_PER_COMMIT = 2048;
const CONFIRMERS_PER_COMMIT = 256;
const READERS_PER_TURN = 32;
const ROWS_PER_READ = 64;
/** What may wait in memory for a slow database, from all senders together. */
const MAX_WAITING_BYTES = 64 * 1024 * 1024;
const FRAME_OVERHEAD_BYTES = 1024;
/** A deletion waits this long to share a send's fsync, so that it does not delay the next send with its own. */
const DELETE_WITHIN = 20;
/** While sends keep arriving, a commit waits this long at most for more to share its fsync. */
const GATHER_WITHIN = 5;
const RETRY_DELETE_AFTER = SECOND;

const mailNotice = z.object({
    mailboxes: z.array(bytesOf(32)),
    origin: z.string(),
});

interface Send {
    frame: SendFrame;
    from: Reader;
    mailboxId: string;
}

const weightOf = ({ ciphertext }: SendFrame): number =>
    ciphertext.length + FRAME_OVERHEAD_BYTES;

function refuse(
    connection: Connection,
    id: string,
    code: RefuseFrame["code"],
): void {
    connection.send<RefuseFrame>({ type: "refuse", id, code });
}

/**
 * Stores and forwards envelopes. One loop does this process's reads and writes, so they never
 * race, and everything that arrived during one fsync shares the next.
 */
export class Relay {
    readonly #announce: Publish<RelayTables, z.infer<typeof mailNotice>>;
    #cancelWake: (() => void) | undefined;
    #closed = false;
    readonly #confirmers = new Set<Reader>();
    readonly #context: ServerContext<RelayTables>;
    #due = false;
    #loop: null | Promise<void> = null;
    readonly #origin: string;
    readonly #readers = new Map<string, Reader>();
    readonly #sends: Send[] = [];
    readonly #statements: Statements;
    readonly #toCatchUp = new Set<Reader>();
    #waitingBytes = 0;

    constructor(context: ServerContext<RelayTables>, statements: Statements) {
        this.#context = context;
        this.#origin = toHex(context.randomBytes(16));
        this.#statements = statements;
        this.#announce = context.cluster.topic(
            "mail",
            mailNotice,
            ({ mailboxes, origin }) => {
                if (origin === this.#origin) return;
                for (const mailbox of mailboxes) {
                    const reader = this.#readers.get(toHex(mailbox));
                    if (!reader) continue;
                    reader.behind = true;
                    this.#follow(reader);
                }
            },
        );
    }

    attach(connection: Connection): void {
        const reader = new Reader(connection);
        this.#readers.set(connection.mailboxId, reader);
        this.#follow(reader);
    }

    async close(): Promise<void> {
        this.#closed = true;
        this.#wake();
        await this.#loop;
    }

    confirm(connection: Connection, ids: string[]): void {
        const reader = this.#readers.get(connection.mailboxId);
        if (!reader) return;
        reader.confirm(ids);
        this.#confirmers.add(reader);
        if (reader.behind) this.#wake();
        else this.#wakeIn(DELETE_WITHIN);
    }

    detach(connection: Connection): void {
        this.#readers.delete(connection.mailboxId);
    }

    resume(connection: Connection): void {
        const reader = this.#readers.get(connection.mailboxId);
        if (reader) this.#follow(reader);
    }

    send(connection: Connection, frame: SendFrame): void {
        const from = this.#readers.get(connection.mailboxId);
        if (
            !from ||
            from.pendingSends >= RELAY_WINDOW ||
            this.#waitingBytes > MAX_WAITING_BYTES
        ) {
            refuse(connection, frame.id, "busy");
            return;
        }
        from.pendingSends += 1;
        this.#waitingBytes += weightOf(frame);
        this.#sends.push({ frame, from, mailboxId: toHex(frame.toHash) });
        this.#wake();
    }

    async #catchUp(reader: Reader): Promise<void> {
        const { connection } = reader;
        const limit = Math.min(reader.room, ROWS_PER_READ);
        if (limit === 0 || !connection.isOpen) return;
        // Cleared before the read, so that a notice that arrives during it is not lost.
        reader.behind = false;
        try {
            const rows = await readMail(
                this.#context.db,
                connection.mailbox,
                reader.cursor,
                limit,
            );
            for (const row of rows) reader.push(row);
            if (rows.length === limit) reader.behind = true;
            this.#follow(reader);
        } catch (error) {
            connection.fail("mailbox", error);
        }
    }

    async #commit(): Promise<void> {
        const sends = this.#sends.splice(0, SENDS_PER_COMMIT);
        const confirmed = new Map<Reader, Place[]>();
        for (const reader of takeFrom(
            this.#confirmers,
            CONFIRMERS_PER_COMMIT,
        )) {
            const places = reader.confirmed;
            if (places.length > 0) confirmed.set(reader, places);
        }
        if (this.#sends.length > 0 || this.#confirmers.size > 0) this.#wake();

        let applied = await this.#write(sends, confirmed);
        // A full disk may still take the deletions alone, and they are what makes room.
        if (sends.length > 0) applied ??= await this.#write([], confirmed);

        for (const [reader, places] of confirmed) {
            if (!applied) {
                this.#confirmers.add(reader);
                this.#wakeIn(RETRY_DELETE_AFTER);
                continue;
            }
            if (
                applied.removed.get(reader.connection.mailboxId) ===
                places.length
            )
                reader.forget(places);
            else reader.rewind();
            this.#follow(reader);
        }
        sends.forEach(({ frame, from, mailboxId }, index) => {
            from.pendingSends -= 1;
            this.#waitingBytes -= weightOf(frame);
            const outcome = applied?.outcomes[index] ?? {
                refused: "not_stored",
            };
            if ("refused" in outcome) {
                refuse(from.connection, frame.id, outcome.refused);
                return;
            }
            const reader = this.#readers.get(mailboxId);
            reader?.offer(outcome.stored);
            if (reader) this.#follow(reader);
            from.connection.send({ type: "ack", id: frame.id });
        });
    }

    #follow(reader: Reader): void {
        if (!reader.behind || reader.room === 0) return;
        this.#toCatchUp.add(reader);
        this.#wake();
    }

    /** Reads the sockets until a turn brings no send. A lone send waits for nothing. */
    async #gather(): Promise<void> {
        const { clock } = this.#context;
        const deadline = clock.monotonic() + GATHER_WITHIN;
        let count;
        do {
            count = this.#sends.length;
            await nextTurn();
        } while (this.#sends.length > count && clock.monotonic() < deadline);
    }

    async #run(): Promise<void> {
        while (this.#due) {
            await this.#gather();
            this.#due = false;
            this.#cancelWake?.();
            this.#cancelWake = undefined;
            await this.#commit();
            const readers = takeFrom(this.#toCatchUp, READERS_PER_TURN);
            await Promise.all(readers.map((reader) => this.#catchUp(reader)));
            if (this.#toCatchUp.size > 0) this.#wake();
        }
        this.#loop = null;
    }

    #wake(): void {
        this.#due = true;
        this.#loop ??= this.#run();
    }

    #wakeIn(milliseconds: number): void {
        if (!this.#closed)
            this.#cancelWake ??= this.#context.clock.after(milliseconds, () =>
                this.#wake(),
            );
    }

    /** Null if there was nothing to write, or the write failed. */
    async #write(
        sends: Send[],
        confirmed: Map<Reader, Place[]>,
    ): Promise<Applied | null> {
        const { cluster, now } = this.#context;
        const recipients = new Map(
            sends.map(({ frame, mailboxId }) => [mailboxId, frame.toHash]),
        );
        const touched = new Map(recipients);
        for (const { connection } of confirmed.keys())
            touched.set(connection.mailboxId, connection.mailbox);
        if (touched.size === 0) return null;
        try {
            return await cluster.transact([...touched.keys()], async (tx) => {
                if (cluster.isShared) {
                    for (const mailboxes of chunksOf([...recipients.values()]))
                        await this.#announce(
                            { mailboxes, origin: this.#origin },
                            tx,
                        );
                }
                return applyBatch(tx, this.#statements, {
                    expiresDay: dayOf(now()) + MAIL_DAYS,
                    mailboxes: [...touched.values()],
                    removals: [...confirmed.values()].flat(),
                    sends,
                });
            });
        } catch (error) {
            logFault("relay", error);
            return null;
        }
    }
}

function takeFrom<Item>(set: Set<Item>, count: number): Item[] {
    const taken: Item[] = [];
    for (const item of set) {
        if (taken.length === count) break;
        set.delete(item);
        taken.push(item);
    }
    return taken;
}
