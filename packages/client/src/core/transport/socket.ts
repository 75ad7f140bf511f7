import { EventEmitter } from "eventemitter3";

import { type Primitives, sign } from "@ecmw/crypto";
import {
    type AuthFrame,
    challengeFrame,
    type Frame,
    frameBatchSchema,
    type FrameSchema,
    FrameWriter,
    HOUR,
    PROTOCOL_FIELD,
    PROTOCOL_VERSION,
    readyFrame,
    registerOnce,
    SECOND,
    SOCKET_LABEL,
    SOCKET_PATH,
    SocketClose,
    socketTranscript,
    tryDecode,
} from "@ecmw/wire";

import type { LinkSocket, TransportPlatform } from "../platform.ts";

import { OfflineError } from "../errors.ts";
import { backoff } from "../tasks/index.ts";

const PING_EVERY = 15 * SECOND;
const ANSWER_WITHIN = 10 * SECOND;
/** Short enough that a queued message leaves within 10 s of the network's return. */
const LONGEST_PAUSE = 5 * SECOND;
/** After these, trying again at once would not help. */
const PAUSE_AFTER: Partial<Record<number, number>> = {
    // Only a server that is rolled back would answer otherwise.
    [SocketClose.appTooOld]: HOUR,
    // Two copies of one device would knock each other off without a pause.
    [SocketClose.replaced]: LONGEST_PAUSE,
};

export interface SocketCredentials {
    mailbox: Uint8Array;
    transportSecret: Uint8Array;
}

export function answerChallenge(
    primitives: Primitives,
    serverUrl: string,
    { mailbox, transportSecret }: SocketCredentials,
    nonce: Uint8Array,
): AuthFrame {
    const { origin } = new URL(serverUrl);
    const signed = socketTranscript(origin, nonce);
    const signature = sign(primitives, transportSecret, SOCKET_LABEL, signed);
    return { type: "auth", origin, mailbox, signature };
}

/** The device's one socket. It signs in, notices a dead connection, and reconnects until it is stopped. */
export class Socket extends EventEmitter<{ close: [code: number]; ready: [] }> {
    #cancelTimer: (() => void) | undefined;
    #failures = 0;
    readonly #handlers = new Map<string, (frame: Frame) => void>();
    #heard = false;
    #isTooOld = false;
    #connection: null | { socket: LinkSocket; writer: FrameWriter } = null;
    readonly #platform: TransportPlatform;
    #ready = false;
    #stopped = false;
    readonly #url: string;

    constructor(
        platform: TransportPlatform,
        serverUrl: string,
        credentials: SocketCredentials,
    ) {
        super();
        this.#platform = platform;
        this.#url = `${serverUrl.replace(/^http/, "ws")}${SOCKET_PATH}?${PROTOCOL_FIELD}=${PROTOCOL_VERSION}`;
        this.onFrame(challengeFrame, ({ nonce }) => {
            this.#isTooOld = false;
            this.#connection?.writer.push(
                answerChallenge(
                    platform.primitives,
                    serverUrl,
                    credentials,
                    nonce,
                ),
            );
        });
        this.onFrame(readyFrame, () => {
            if (this.#ready) return;
            this.#ready = true;
            this.#failures = 0;
            this.#setTimer(PING_EVERY, () => this.check());
            this.emit("ready");
        });
    }

    get isReady(): boolean {
        return this.#ready;
    }

    /** Whether the server's last word was that this app is too old. */
    get isTooOld(): boolean {
        return this.#isTooOld;
    }

    /** Connects now if the socket is down, and otherwise makes sure that it is alive. */
    check(): void {
        if (!this.#connection) {
            this.#connect();
            return;
        }
        if (!this.#ready) return;
        this.#heard = false;
        this.send({ type: "ping" });
        this.#setTimer(ANSWER_WITHIN, () =>
            this.#heard
                ? this.#setTimer(PING_EVERY, () => this.check())
                : this.drop(),
        );
    }

    /** Gives up the current connection, for when the system says that the network has gone. */
    drop(code = 0): void {
        if (!this.#connection) return;
        const { socket } = this.#connection;
        this.#connection = null;
        this.#ready = false;
        socket.close();
        this.#isTooOld ||= code === SocketClose.appTooOld;
        const pause =
            PAUSE_AFTER[code] ??
            backoff(this.#platform.primitives, this.#failures++, LONGEST_PAUSE);
        this.#setTimer(pause, () => this.#connect());
        this.emit("close", code);
    }

    /** One handler for each type. A frame that does not fit the schema is ignored. */
    onFrame<Parsed extends Frame>(
        schema: FrameSchema<Parsed>,
        handle: (frame: Parsed) => void,
    ): void {
        registerOnce(this.#handlers, schema.shape.type.value, (frame) => {
            const parsed = schema.safeParse(frame);
            if (parsed.success) handle(parsed.data);
        });
    }

    /** The error for a question that this socket cannot get answered. */
    outage(): OfflineError {
        return new OfflineError(
            this.#platform.link.hasNetwork(),
            this.#isTooOld,
        );
    }

    /** The frame is dropped unless the socket is ready. Whoever needs an answer sends again on "ready". */
    // eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- it lets a frame's own fields through
    send<Sent extends Frame>(frame: Sent): void {
        if (this.#ready) this.#connection?.writer.push(frame);
    }

    stop(): void {
        this.#stopped = true;
        this.removeAllListeners();
        this.#connection?.writer.flush();
        this.drop();
        this.#cancelTimer?.();
    }

    #connect(): void {
        if (this.#stopped) return;
        const isCurrent = (): boolean => this.#connection?.socket === socket;
        const socket = this.#platform.link.openSocket(this.#url, {
            close: (code) => {
                if (isCurrent()) this.drop(code);
            },
            message: (bytes) => {
                this.#heard ||= isCurrent();
                for (const frame of tryDecode(frameBatchSchema, bytes) ?? []) {
                    if (isCurrent()) this.#handlers.get(frame.type)?.(frame);
                }
            },
        });
        const writer = new FrameWriter((message) => {
            if (isCurrent()) socket.send(message);
        });
        this.#connection = { socket, writer };
        this.#setTimer(ANSWER_WITHIN, () => this.drop());
    }

    #setTimer(milliseconds: number, run: () => void): void {
        this.#cancelTimer?.();
        this.#cancelTimer = this.#platform.clock.after(milliseconds, run);
    }
}
