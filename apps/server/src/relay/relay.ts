import { setImmediate as nextTurn } from "node:timers/promises";
import { z } from "zod";

import { toHex } from "@ecmw/crypto";
import { bytesOf, dayOf, SECOND, SERVER_FULL } from "@ecmw/wire";
import {
    MAIL_DAYS,
    type RefuseFrame,
    RELAY_WINDOW,
    type SendFrame,
} from "@ecmw/wire/relay";

import type { Publish } from "../database/cluster.ts";
import type { ServerContext } from "../domain.ts";
import type { Connection, DeviceConnection } from "../socket/connection.ts";
import type { Listeners } from "./listeners.ts";
import type { RelayTables } from "./tables.ts";

import { logFault } from "../log.ts";
import { DeliveryWindow } from "./deliveryWindow.ts";
import { type AppliedBatch, applyBatch, readMail } from "./mailboxes.ts";
import {
    chunksOf,
    type EnvelopeRef,
    type RelayStatements,
} from "./statements.ts";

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

interface PendingSend {
    frame: SendFrame;
    from: Connection;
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

type Deps = Pick<
    ServerContext<RelayTables>,
    "capacity" | "clock" | "cluster" | "db" | "now" | "randomBytes"
> & { listeners: Pick<Listeners, "notify"> };

/**
 * Stores and forwards envelopes. One loop does this process's reads and writes, so they never
 * race, and everything that arrived during one fsync shares the next.
 */
export class Relay {
    readonly #announce: Publish<RelayTables, z.infer<typeof mailNotice>>;
    #cancelWake: (() => void) | undefined;
    #closed = false;
    readonly #confirmers = new Set<DeliveryWindow>();
    readonly #deps: Deps;
    #due = false;
    #loop: null | Promise<void> = null;
    readonly #origin: string;
    /** How many of each socket's sends wait for a commit. */
    readonly #pendingSends = new WeakMap<Connection, number>();
    readonly #windows = new Map<string, DeliveryWindow>();
    readonly #sends: PendingSend[] = [];
    readonly #statements: RelayStatements;
    readonly #toCatchUp = new Set<DeliveryWindow>();
    #waitingBytes = 0;

    constructor(deps: Deps, statements: RelayStatements) {
        this.#deps = deps;
        this.#origin = toHex(deps.randomBytes(16));
        this.#statements = statements;
        this.#announce = deps.cluster.topic(
            "mail",
            mailNotice,
            ({ mailboxes, origin }) => {
                if (origin === this.#origin) return;
                for (const mailbox of mailboxes) {
                    deps.listeners.notify(toHex(mailbox));
                    const window = this.#windows.get(toHex(mailbox));
                    if (!window) continue;
                    window.behind = true;
                    this.#follow(window);
                }
            },
        );
    }

    attach(connection: DeviceConnection): void {
        const window = new DeliveryWindow(connection);
        this.#windows.set(connection.mailboxId, window);
        this.#follow(window);
    }

    async close(): Promise<void> {
        this.#closed = true;
        this.#wake();
        await this.#loop;
    }

    confirm(connection: DeviceConnection, ids: string[]): void {
        const window = this.#windows.get(connection.mailboxId);
        if (!window) return;
        window.confirm(ids);
        this.#confirmers.add(window);
        if (window.behind) this.#wake();
        else this.#wakeIn(DELETE_WITHIN);
    }

    detach(connection: DeviceConnection): void {
        this.#windows.delete(connection.mailboxId);
    }

    readAgain(connection: DeviceConnection): void {
        this.#windows.get(connection.mailboxId)?.readAgain();
        this.resume(connection);
    }

    resume(connection: DeviceConnection): void {
        const window = this.#windows.get(connection.mailboxId);
        if (window) this.#follow(window);
    }

    send(from: Connection, frame: SendFrame): void {
        const pending = this.#pendingSends.get(from) ?? 0;
        if (pending >= RELAY_WINDOW || this.#waitingBytes > MAX_WAITING_BYTES) {
            refuse(from, frame.id, "busy");
            return;
        }
        const isNew = frame.pass === null && frame.kind !== "receipt";
        const write = {
            bytes: frame.ciphertext.length,
            ...(isNew && { tier: "growth" as const }),
        };
        if (this.#deps.capacity.take(from.ip, write)) {
            refuse(from, frame.id, SERVER_FULL);
            return;
        }
        this.#pendingSends.set(from, pending + 1);
        this.#waitingBytes += weightOf(frame);
        this.#sends.push({ frame, from, mailboxId: toHex(frame.toHash) });
        this.#wake();
    }

    async #catchUp(window: DeliveryWindow): Promise<void> {
        const { connection } = window;
        const limit = Math.min(window.room, ROWS_PER_READ);
        if (limit === 0 || !connection.isOpen) return;
        // Cleared before the read, so that a notice that arrives during it is not lost.
        window.behind = false;
        const begunAt = Math.floor(this.#deps.now());
        try {
            const rows = await readMail(
                this.#deps.db,
                connection.mailbox,
                window.cursor,
                limit,
                { withCiphertext: true },
            );
            for (const row of rows) window.push(row);
            if (rows.length === limit) window.behind = true;
            else window.reachedEnd(begunAt);
            this.#follow(window);
        } catch (error) {
            connection.fail("mailbox", error);
        }
    }

    async #commit(): Promise<void> {
        const sends = this.#sends.splice(0, SENDS_PER_COMMIT);
        const confirmed = new Map<DeliveryWindow, EnvelopeRef[]>();
        for (const window of takeFrom(
            this.#confirmers,
            CONFIRMERS_PER_COMMIT,
        )) {
            const places = window.confirmed;
            if (places.length > 0) confirmed.set(window, places);
        }
        if (this.#sends.length > 0 || this.#confirmers.size > 0) this.#wake();

        let applied = await this.#write(sends, confirmed);
        // A full disk may still take the deletions alone, and they are what makes room.
        if (sends.length > 0) applied ??= await this.#write([], confirmed);

        for (const [window, places] of confirmed) {
            if (!applied) {
                this.#confirmers.add(window);
                this.#wakeIn(RETRY_DELETE_AFTER);
                continue;
            }
            if (
                applied.removed.get(window.connection.mailboxId) ===
                places.length
            )
                window.forget(places);
            else window.rewind();
            this.#follow(window);
        }
        sends.forEach(({ frame, from }, index) => {
            this.#pendingSends.set(
                from,
                (this.#pendingSends.get(from) ?? 1) - 1,
            );
            this.#waitingBytes -= weightOf(frame);
            const outcome = applied?.outcomes[index] ?? {
                refused: "not_stored",
            };
            if ("refused" in outcome) refuse(from, frame.id, outcome.refused);
            else from.send({ type: "ack", id: frame.id });
        });
        // The answers leave first, or their timing would tell a stranger that the recipient is online.
        await Promise.resolve();
        sends.forEach(({ mailboxId }, index) => {
            const outcome = applied?.outcomes[index];
            const window = this.#windows.get(mailboxId);
            if (!outcome || "refused" in outcome) return;
            this.#deps.listeners.notify(mailboxId);
            if (!window) return;
            window.offer(outcome.stored);
            this.#follow(window);
        });
    }

    #follow(window: DeliveryWindow): void {
        if (!window.behind || window.room === 0) return;
        this.#toCatchUp.add(window);
        this.#wake();
    }

    /** Reads the sockets until a turn of the event loop brings no send. A lone send waits for nothing. */
    async #gather(): Promise<void> {
        const { clock } = this.#deps;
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
            const windows = takeFrom(this.#toCatchUp, READERS_PER_TURN);
            await Promise.all(windows.map((window) => this.#catchUp(window)));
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
            this.#cancelWake ??= this.#deps.clock.after(milliseconds, () =>
                this.#wake(),
            );
    }

    /** Null if there was nothing to write, or the write failed. */
    async #write(
        sends: PendingSend[],
        confirmed: Map<DeliveryWindow, EnvelopeRef[]>,
    ): Promise<AppliedBatch | null> {
        const { cluster, now } = this.#deps;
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
