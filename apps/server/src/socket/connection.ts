import { toHex } from "@ecmw/crypto";
import { type Frame, FrameWriter } from "@ecmw/wire";

import type { Line } from "./line.ts";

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
    readonly #line: Line;
    readonly #writer: FrameWriter;

    constructor(line: Line, { account, mailbox }: DeviceIdentity) {
        this.account = account;
        this.accountId = toHex(account);
        this.mailbox = mailbox;
        this.mailboxId = toHex(mailbox);
        this.#line = line;
        this.#writer = new FrameWriter((message) => line.send(message));
    }

    /** What can wait in storage should then wait there, until the hub says "drain". */
    get isBackedUp(): boolean {
        return this.#line.isBackedUp;
    }

    get isOpen(): boolean {
        return this.#line.isOpen;
    }

    close(code: number): void {
        this.#writer.flush();
        this.#line.socket.close(code);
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
