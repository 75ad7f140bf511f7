import type { WebSocket } from "@fastify/websocket";

import { toHex } from "@ecmw/crypto";
import { type Frame, FrameWriter } from "@ecmw/wire";

import { logFault } from "../log.ts";

const INTERNAL_ERROR = 1011;
/** A reader this far behind is cut off. It loses nothing: it catches up from storage. */
export const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;

export interface DeviceIdentity {
    account: Uint8Array;
    mailbox: Uint8Array;
}

/** An authenticated device's socket. */
export class Connection {
    readonly account: Uint8Array;
    readonly accountId: string;
    readonly mailbox: Uint8Array;
    readonly mailboxId: string;
    readonly #socket: WebSocket;
    readonly #writer: FrameWriter;

    constructor(socket: WebSocket, { account, mailbox }: DeviceIdentity) {
        this.account = account;
        this.accountId = toHex(account);
        this.mailbox = mailbox;
        this.mailboxId = toHex(mailbox);
        this.#socket = socket;
        this.#writer = new FrameWriter((message) => {
            if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
            else if (this.isOpen) socket.send(message);
        });
    }

    get isOpen(): boolean {
        return this.#socket.readyState === this.#socket.OPEN;
    }

    close(code: number): void {
        this.#writer.flush();
        this.#socket.close(code);
    }

    /** The client connects again and starts over from storage. */
    fail(place: string, error: unknown): void {
        logFault(place, error);
        this.close(INTERNAL_ERROR);
    }

    // The type parameter lets a frame's own fields through.
    // eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters
    send<Sent extends Frame>(frame: Sent | Uint8Array): void {
        this.#writer.push(frame);
    }
}
