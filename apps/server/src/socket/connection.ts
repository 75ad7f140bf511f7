import { setImmediate as nextTurn } from "node:timers/promises";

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
const FRAMES_AT_ONCE = 16;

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
    /** Set while frames are at work, with those that wait behind them. */
    #work: undefined | { waiting: Frame[] };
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
        if (this.#work) return;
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

    /** Handles frames in order, a few at a time. Nothing more is read until they are done, so a socket cannot pile up work. */
    take(
        frames: Frame[],
        handle: (frame: Frame) => Promise<void> | void,
    ): void {
        if (this.#work) {
            this.#work.waiting.push(...frames);
            return;
        }
        this.#work = { waiting: frames };
        const startNext = (): Promise<void>[] => this.#start(frames, handle);
        const running = startNext();
        if (running.length === 0) {
            this.#endWork();
            return;
        }
        this.#bounded.socket.pause();
        void this.#finish(running, startNext);
    }

    #endWork(): void {
        this.#work = undefined;
        if (this.#closeCode !== undefined) this.close(this.#closeCode);
    }

    async #finish(
        first: Promise<void>[],
        startMore: () => Promise<void>[],
    ): Promise<void> {
        for (let running = first; running.length > 0; running = startMore()) {
            await Promise.all(running);
            // Other sockets get their turn.
            if (this.#work?.waiting.length) await nextTurn();
        }
        this.#bounded.socket.resume();
        this.#endWork();
    }

    /** Returns the work that the next frames have started. */
    #start(
        waiting: Frame[],
        handle: (frame: Frame) => Promise<void> | void,
    ): Promise<void>[] {
        const fail = (error: unknown): void => this.fail("socket", error);
        const running: Promise<void>[] = [];
        while (running.length < FRAMES_AT_ONCE && this.isOpen) {
            const frame = waiting.shift();
            if (!frame) break;
            try {
                const work = handle(frame);
                if (work) running.push(work.catch(fail));
            } catch (error) {
                fail(error);
            }
        }
        return running;
    }
}
