import {
    type DeliverFrame,
    envelopeKinds,
    type MessageFrame,
    RELAY_WINDOW,
} from "@ecmw/wire/relay";

import type { DeviceConnection } from "../socket/connection.ts";
import type { EnvelopeRef } from "./statements.ts";

import { type EnvelopeRow, Lane } from "./tables.ts";

const WINDOW_BYTES = 4 * 1024 * 1024;

interface SentEnvelope extends EnvelopeRef {
    bytes: number;
    confirmed: boolean;
}

/** How far one socket has read its mailbox. The window keeps a slow device's mail on disk, not in memory. */
export class DeliveryWindow {
    /** Stored mail may be waiting after the cursor. */
    behind = true;
    readonly connection: DeviceConnection;

    #bytes = 0;
    #hasCaughtUp = false;
    /** Sent to the device and still stored, in order. */
    #sent: SentEnvelope[] = [];

    constructor(connection: DeviceConnection) {
        this.connection = connection;
    }

    get confirmed(): EnvelopeRef[] {
        return this.#sent.filter(({ confirmed }) => confirmed);
    }

    /** New mail goes after the last stored envelope, so whatever lies beyond this is unread. */
    get cursor(): number {
        return this.#sent.at(-1)?.seq ?? -1;
    }

    /** How many more envelopes the window takes. */
    get room(): number {
        return this.#bytes < WINDOW_BYTES && !this.connection.isBackedUp
            ? RELAY_WINDOW - this.#sent.length
            : 0;
    }

    /** A sender who lost an ack stores the same id again, so one id can have several places. */
    confirm(ids: string[]): void {
        const named = new Set(ids);
        for (const sent of this.#sent) sent.confirmed ||= named.has(sent.id);
    }

    forget(places: EnvelopeRef[]): void {
        const gone = new Set(places);
        this.#sent = this.#sent.filter((sent) => !gone.has(sent));
        this.#bytes = this.#sent.reduce((sum, { bytes }) => sum + bytes, 0);
    }

    /** Passes on an envelope that was just stored, if it is the next one and there is room. */
    offer(row: EnvelopeRow): void {
        if (row.seq <= this.cursor) this.rewind();
        else if (this.behind || this.room === 0 || row.seq > this.cursor + 1)
            this.behind = true;
        else this.push(row);
    }

    push({
        ciphertext,
        from_key: fromKey,
        id,
        kind,
        lane,
        seq,
    }: EnvelopeRow): void {
        const name = envelopeKinds[kind];
        const withoutPass = lane !== Lane.contact;
        const bytes = ciphertext.length;
        this.#bytes += bytes;
        this.#sent.push({
            bytes,
            confirmed: false,
            id,
            mailbox: this.connection.mailbox,
            seq,
        });
        const mail = {
            id,
            fromKey,
            ciphertext,
            ...(withoutPass && { withoutPass }),
        };
        this.connection.send<DeliverFrame | MessageFrame>(
            name === "receipt"
                ? { type: "deliver", ...mail }
                : { type: "message", ...mail, handshake: name === "handshake" },
        );
    }

    /** A read that began at this time found no more mail. The device is told the first time, and when it has asked. */
    reachedEnd(time: number): void {
        if (!this.#hasCaughtUp)
            this.connection.send({ type: "caught_up", time });
        this.#hasCaughtUp = true;
    }

    readAgain(): void {
        this.#hasCaughtUp = false;
        this.behind = true;
    }

    /** For when a sweep or the device's earlier socket deleted held mail, whose places may be in use again. */
    rewind(): void {
        this.forget(this.#sent);
        this.behind = true;
    }
}
