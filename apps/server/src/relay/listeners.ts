import type { Kysely } from "kysely";

import { setImmediate as nextTurn } from "node:timers/promises";

import { toHex } from "@ecmw/crypto";
import { SocketClose } from "@ecmw/wire";
import {
    envelopeKinds,
    type MailCursor,
    RELAY_WINDOW,
    type WaitingFrame,
} from "@ecmw/wire/relay";

import type { Connection } from "../socket/connection.ts";

import { readMail } from "./mailboxes.ts";
import { type EnvelopeRow, Lane, type RelayTables } from "./tables.ts";

const ROWS_PER_READ = 256;

interface Listener {
    after: MailCursor | null;
    connection: Connection;
    hasCaughtUp: boolean;
    /** Stored mail may be waiting after the cursor. */
    isBehind: boolean;
    isReading: boolean;
    mailbox: Uint8Array;
    /** It has to try each envelope against all its keys, so strangers get only so many. */
    strangersLeft: number;
}

/** Tells locked apps which messages wait for them, and never their ciphertext. A mailbox has one listener, its latest. */
export class Listeners {
    readonly #byConnection = new Map<Connection, Listener>();
    readonly #byMailbox = new Map<string, Listener>();
    readonly #db: Kysely<RelayTables>;
    readonly #now: () => number;

    constructor(db: Kysely<RelayTables>, now: () => number) {
        this.#db = db;
        this.#now = now;
    }

    add(
        connection: Connection,
        mailbox: Uint8Array,
        after: MailCursor | null,
    ): void {
        const mailboxId = toHex(mailbox);
        const previous = this.#byMailbox.get(mailboxId)?.connection;
        if (previous) {
            previous.close(SocketClose.replaced);
            this.remove(previous);
        }
        const listener = {
            after,
            connection,
            hasCaughtUp: false,
            isBehind: true,
            isReading: false,
            mailbox,
            strangersLeft: RELAY_WINDOW,
        };
        this.#byConnection.set(connection, listener);
        this.#byMailbox.set(mailboxId, listener);
        connection.send({ type: "ready" });
        void this.#follow(listener);
    }

    /** Call it once new mail is committed. */
    notify(mailboxId: string): void {
        const listener = this.#byMailbox.get(mailboxId);
        if (!listener) return;
        listener.isBehind = true;
        void this.#follow(listener);
    }

    remove(connection: Connection): void {
        const listener = this.#byConnection.get(connection);
        this.#byConnection.delete(connection);
        if (listener) this.#byMailbox.delete(toHex(listener.mailbox));
    }

    resume(connection: Connection): void {
        const listener = this.#byConnection.get(connection);
        if (listener) void this.#follow(listener);
    }

    #announce(
        listener: Listener,
        { from_key: fromKey, id, kind, lane, seq }: EnvelopeRow,
    ): void {
        listener.after = { id, seq };
        const withoutPass = lane !== Lane.contact;
        if (
            envelopeKinds[kind] !== "message" ||
            (withoutPass && listener.strangersLeft-- <= 0)
        )
            return;
        listener.connection.send<WaitingFrame>({
            type: "waiting",
            fromKey,
            id,
            seq,
            ...(withoutPass && { withoutPass }),
        });
    }

    async #follow(listener: Listener): Promise<void> {
        const { connection } = listener;
        if (listener.isReading) return;
        listener.isReading = true;
        try {
            while (
                listener.isBehind &&
                connection.isOpen &&
                !connection.isBackedUp
            ) {
                // Cleared before the read, so that a notice that arrives during it is not lost.
                listener.isBehind = false;
                if (await this.#readPage(listener)) continue;
                listener.isBehind = true;
                await nextTurn();
            }
        } catch (error) {
            if (connection.isOpen) connection.fail("mailbox", error);
        }
        listener.isReading = false;
    }

    /** Returns whether it reached the end. */
    async #readPage(listener: Listener): Promise<boolean> {
        const { after, connection, mailbox } = listener;
        const time = Math.floor(this.#now());
        const rows = await readMail(
            this.#db,
            mailbox,
            (after?.seq ?? 0) - 1,
            ROWS_PER_READ,
            { withCiphertext: false },
        );
        // The cursor's envelope is gone, so its number may be in use again.
        if (after && (rows[0]?.id !== after.id || rows[0].seq !== after.seq)) {
            listener.after = null;
            return false;
        }
        for (const row of rows.slice(after ? 1 : 0))
            this.#announce(listener, row);
        if (rows.length === ROWS_PER_READ) return false;
        if (!listener.hasCaughtUp) connection.send({ type: "caught_up", time });
        listener.hasCaughtUp = true;
        return true;
    }
}
