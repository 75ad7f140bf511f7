import { toHex } from "@ecmw/crypto";
import { type Frame, FrameWriter } from "@ecmw/wire";

import type { BoundedSocket } from "./boundedSocket.ts";

import { logFault } from "../log.ts";

const INTERNAL_ERROR = 1011;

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
    readonly #bounded: BoundedSocket;
    readonly #writer: FrameWriter;

    constructor(bounded: BoundedSocket, { account, mailbox }: DeviceIdentity) {
        this.account = account;
        this.accountId = toHex(account);
        this.mailbox = mailbox;
        this.mailboxId = toHex(mailbox);
        this.#bounded = bounded;
        this.#writer = new FrameWriter((message) => bounded.send(message));
    }

    /** What can wait in storage should then wait there, until the hub says "drain". */
    get isBackedUp(): boolean {
        return this.#bounded.isBackedUp;
    }

    get isOpen(): boolean {
        return this.#bounded.isOpen;
    }

    close(code: number): void {
        this.#writer.flush();
        this.#bounded.socket.close(code);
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
