import { toHex } from "@ecmw/crypto";
import {
    type Frame,
    FrameWriter,
    type SocketCarrier,
    socketTranscript,
} from "@ecmw/wire";

import type { IsOwnOrigin } from "../http/ownOrigins.ts";
import type { BoundedSocket } from "./boundedSocket.ts";

import { networkOf } from "../http/rateLimiter.ts";
import { wrongServer } from "../http/signatures.ts";
import { logFault } from "../log.ts";

const INTERNAL_ERROR = 1011;

export interface DeviceIdentity {
    account: Uint8Array;
    mailbox: Uint8Array;
}

/** An account's socket, once a device has signed in on it. */
export type DeviceConnection = Connection &
    DeviceIdentity & { accountId: string; mailboxId: string };

interface Opening {
    carrier: SocketCarrier;
    ip: string;
    isOwn: IsOwnOrigin;
    nonce: Uint8Array;
}

/** An app's socket, of either carrier. */
export class Connection {
    readonly carrier: SocketCarrier;
    readonly id: string;
    /** For rate limits alone. */
    readonly ip: string;
    readonly #bounded: BoundedSocket;
    #closeCode: number | undefined;
    readonly #isOwn: IsOwnOrigin;
    readonly #nonce: Uint8Array;
    #working = 0;
    readonly #writer: FrameWriter;

    constructor(
        bounded: BoundedSocket,
        { carrier, ip, isOwn, nonce }: Opening,
    ) {
        this.carrier = carrier;
        this.id = toHex(nonce);
        this.ip = ip;
        this.#bounded = bounded;
        this.#isOwn = isOwn;
        this.#nonce = nonce;
        this.#writer = new FrameWriter((message) => bounded.send(message));
    }

    /** What can wait in storage should then wait there, until the hub says "drain". */
    get isBackedUp(): boolean {
        return this.#bounded.isBackedUp;
    }

    get isOpen(): boolean {
        return this.#closeCode === undefined && this.#bounded.isOpen;
    }

    get network(): string {
        return networkOf(this.ip);
    }

    /** What a signature must cover to count on this socket. It refuses one that was meant for another server. */
    challengeFor(origin: string): Uint8Array {
        if (!this.#isOwn(origin)) throw wrongServer();
        return socketTranscript(origin, this.#nonce);
    }

    /** Takes no more frames, but answers those at work first: a call may be what closes it. */
    close(code: number): void {
        this.#closeCode ??= code;
        if (this.#working > 0) return;
        this.#writer.flush();
        this.#bounded.socket.close(this.#closeCode);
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

    /** Nothing more is read from the socket until the work is done, so it cannot pile up queries. */
    waitFor(work: Promise<void>): void {
        const { socket } = this.#bounded;
        if (this.#working++ === 0) socket.pause();
        void work
            .catch((error: unknown) => this.fail("socket", error))
            .then(() => {
                if (--this.#working > 0) return;
                socket.resume();
                if (this.#closeCode !== undefined) this.close(this.#closeCode);
            });
    }
}
