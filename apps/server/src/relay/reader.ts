import {
    type DeliverFrame,
    envelopeKinds,
    type MessageFrame,
    RELAY_WINDOW,
} from "@ecmw/wire/relay";

import type { Connection } from "../socket/connection.ts";
import type { Held } from "./mailboxes.ts";
import type { EnvelopeRow } from "./tables.ts";

const WINDOW_BYTES = 2 * 1024 * 1024;

/** How far one socket has read its mailbox. The window keeps a slow reader's mail on disk, not in memory. */
export class Reader {
    /** Stored mail may be waiting after the cursor. */
    behind = true;
    readonly connection: Connection;
    cursor = -1;
    /** Its own sends that wait for a commit. */
    pendingSends = 0;
    #bytes = 0;
    #count = 0;
    /** A sender who lost an ack stores the same id again, so one id can have several places. */
    readonly #unconfirmed = new Map<string, (Held & { bytes: number })[]>();

    constructor(connection: Connection) {
        this.connection = connection;
    }

    get hasRoom(): boolean {
        return this.#count < RELAY_WINDOW && this.#bytes < WINDOW_BYTES;
    }

    confirm(ids: string[]): Held[] {
        return ids.flatMap((id) => {
            const held = this.#unconfirmed.get(id) ?? [];
            this.#unconfirmed.delete(id);
            this.#count -= held.length;
            for (const { bytes } of held) this.#bytes -= bytes;
            return held;
        });
    }

    /** Returns false, and falls behind, when the window is full. */
    push({
        ciphertext,
        from_key: fromKey,
        id,
        kind,
        seq,
    }: EnvelopeRow): boolean {
        if (!this.hasRoom) {
            this.behind = true;
            return false;
        }
        this.cursor = seq;
        this.#count += 1;
        this.#bytes += ciphertext.length;
        this.#unconfirmed.set(id, [
            ...(this.#unconfirmed.get(id) ?? []),
            { bytes: ciphertext.length, id, seq },
        ]);
        const envelope = { id, fromKey, ciphertext };
        this.connection.send<DeliverFrame | MessageFrame>(
            envelopeKinds[kind] === "receipt"
                ? { type: "deliver", ...envelope }
                : {
                      type: "message",
                      ...envelope,
                      handshake: envelopeKinds[kind] === "handshake",
                  },
        );
        return true;
    }
}
