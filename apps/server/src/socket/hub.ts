import type { WebSocket } from "@fastify/websocket";
import type { Socket } from "node:net";

import { EventEmitter } from "eventemitter3";

import { toHex, verify } from "@ecmw/crypto";
import {
    authFrame,
    type Clock,
    encode,
    fastest,
    type Frame,
    frameBatchSchema,
    type FrameSchema,
    MAX_REQUEST_VALUES,
    pingFrame,
    registerOnce,
    SECOND,
    SOCKET_LABEL,
    SocketClose,
    socketTranscript,
    TokenBucket,
    tryDecode,
} from "@ecmw/wire";

import type { IsOwnOrigin } from "../http/ownOrigins.ts";

import { logFault } from "../log.ts";
import { primitives, type RandomBytes } from "../primitives.ts";
import { BoundedSocket, MAX_AUTH_BYTES, newBacklogs } from "./boundedSocket.ts";
import { Connection, type DeviceIdentity } from "./connection.ts";

const SERVICE_RESTART = 1012;
export const FRAMES_PER_MINUTE = 60_000;
const AUTH_WITHIN = 10 * SECOND;
/** Clients ping after 15 s of silence, so a socket that is quiet for this long is dead. */
export const SILENCE_LIMIT = 120 * SECOND;

export type DeviceFinder = (
    mailbox: Uint8Array,
) => Promise<(DeviceIdentity & { transportKey: Uint8Array }) | undefined>;
type FrameHandler = (
    connection: Connection,
    frame: Frame,
) => Promise<void> | void;

/** Authenticates sockets, and hands each frame to the domain that asked for its type. */
export class SocketHub extends EventEmitter<{
    close: [Connection];
    drain: [Connection];
    open: [Connection];
}> {
    readonly #backlogs = newBacklogs();
    readonly #byAccount = new Map<string, Connection[]>();
    readonly #byMailbox = new Map<string, Connection>();
    readonly #clock: Clock;
    readonly #findDevice: DeviceFinder;
    readonly #handlers = new Map<string, FrameHandler>();
    readonly #isOwn: IsOwnOrigin;
    readonly #framesPerMinute: number;
    readonly #randomBytes: RandomBytes;

    constructor({
        clock,
        findDevice,
        isOwn,
        randomBytes,
        rateScale,
    }: {
        clock: Clock;
        findDevice: DeviceFinder;
        isOwn: IsOwnOrigin;
        randomBytes: RandomBytes;
        rateScale: number;
    }) {
        super();
        this.#clock = clock;
        this.#randomBytes = randomBytes;
        this.#framesPerMinute = FRAMES_PER_MINUTE * rateScale;
        this.#findDevice = findDevice;
        this.#isOwn = isOwn;
        this.onFrame(pingFrame, (connection) =>
            connection.send({ type: "pong" }),
        );
    }

    get frameTypes(): string[] {
        return [...this.#handlers.keys()];
    }

    get size(): number {
        return this.#byMailbox.size;
    }

    accept(socket: WebSocket, stream: Socket): void {
        const bounded = new BoundedSocket(socket, stream, this.#backlogs);
        const clock = this.#clock;
        const nonce = this.#randomBytes(16);
        let connection: Connection | undefined;
        let heardAt = clock.monotonic();
        const allowance = new TokenBucket(this.#framesPerMinute, heardAt);
        let challenged = false;
        let cancelDeadline = clock.after(AUTH_WITHIN, () => socket.terminate());
        // A message only notes the time, which is cheaper than setting a new timer.
        const checkSilence = (): void => {
            const left = heardAt + SILENCE_LIMIT - clock.monotonic();
            if (left > 0) cancelDeadline = clock.after(left, checkSilence);
            else socket.terminate();
        };
        socket.on("close", () => {
            cancelDeadline();
            if (connection) this.#remove(connection);
        });
        socket.on("message", (data: Buffer) => {
            if (!bounded.isOpen) return;
            heardAt = clock.monotonic();
            const frames =
                connection || data.length <= MAX_AUTH_BYTES
                    ? tryDecode(frameBatchSchema, data, MAX_REQUEST_VALUES)
                    : null;
            if (!frames) {
                socket.close(SocketClose.malformed);
                return;
            }
            if (connection) {
                if (allowance.take(Math.max(1, frames.length), heardAt))
                    this.#dispatch(socket, connection, frames);
                else connection.close(SocketClose.tooFast);
            } else if (challenged) {
                socket.close(SocketClose.unauthorized);
            } else {
                challenged = true;
                this.#authenticate(socket, nonce, frames[0])
                    .then((device) => {
                        if (!device || !bounded.isOpen) return;
                        cancelDeadline();
                        checkSilence();
                        connection = this.#add(bounded, device);
                    })
                    .catch((error: unknown) => {
                        logFault("socket", error);
                        socket.terminate();
                    });
            }
        });
        socket.send(encode([{ type: "challenge", format: 1, nonce }]));
    }

    /** Tells every client to connect again. */
    closeAll(): void {
        for (const connection of this.#byMailbox.values())
            connection.close(SERVICE_RESTART);
    }

    ofAccount(account: Uint8Array): readonly Connection[] {
        return this.#byAccount.get(toHex(account)) ?? [];
    }

    ofMailbox(mailboxId: string): Connection | undefined {
        return this.#byMailbox.get(mailboxId);
    }

    /** A frame that does not fit its schema closes the socket. One of an unknown type is ignored. */
    onFrame<Parsed extends Frame>(
        schema: FrameSchema<Parsed>,
        handle: (connection: Connection, frame: Parsed) => Promise<void> | void,
    ): void {
        registerOnce(
            this.#handlers,
            schema.shape.type.value,
            (connection, frame) => {
                const parsed = fastest(schema).safeParse(frame);
                if (parsed.success) return handle(connection, parsed.data);
                connection.close(SocketClose.malformed);
            },
        );
    }

    #add(bounded: BoundedSocket, device: DeviceIdentity): Connection {
        const connection = new Connection(bounded, device);
        bounded.isSignedIn = true;
        bounded.onDrain = () => this.emit("drain", connection);
        const previous = this.#byMailbox.get(connection.mailboxId);
        if (previous) {
            previous.close(SocketClose.replaced);
            this.#remove(previous);
        }
        this.#byMailbox.set(connection.mailboxId, connection);
        this.#byAccount.set(connection.accountId, [
            ...this.ofAccount(connection.account),
            connection,
        ]);
        connection.send({ type: "ready" });
        this.emit("open", connection);
        return connection;
    }

    async #authenticate(
        socket: WebSocket,
        nonce: Uint8Array,
        frame: unknown,
    ): Promise<DeviceIdentity | undefined> {
        const { data: auth } = authFrame.safeParse(frame);
        if (auth && !this.#isOwn(auth.origin)) {
            socket.close(SocketClose.wrongServer);
            return undefined;
        }
        const device = auth && (await this.#findDevice(auth.mailbox));
        if (
            device &&
            verify(
                primitives,
                device.transportKey,
                SOCKET_LABEL,
                socketTranscript(auth.origin, nonce),
                auth.signature,
            )
        )
            return device;
        socket.close(
            auth && !device
                ? SocketClose.unknownDevice
                : SocketClose.unauthorized,
        );
        return undefined;
    }

    /** Nothing more is read from the socket while its handlers are at work, so it cannot pile up queries. */
    #dispatch(
        socket: WebSocket,
        connection: Connection,
        frames: Frame[],
    ): void {
        const working: Promise<void>[] = [];
        const fail = (error: unknown): void => connection.fail("socket", error);
        try {
            for (const frame of frames) {
                if (!connection.isOpen) break;
                const work = this.#handlers.get(frame.type)?.(
                    connection,
                    frame,
                );
                if (work) working.push(work.catch(fail));
            }
        } catch (error) {
            fail(error);
        }
        if (working.length === 0) return;
        socket.pause();
        void Promise.all(working).then(() => socket.resume());
    }

    #remove(connection: Connection): void {
        if (this.#byMailbox.get(connection.mailboxId) !== connection) return;
        this.#byMailbox.delete(connection.mailboxId);
        const others = this.ofAccount(connection.account).filter(
            (other) => other !== connection,
        );
        if (others.length > 0)
            this.#byAccount.set(connection.accountId, others);
        else this.#byAccount.delete(connection.accountId);
        this.emit("close", connection);
    }
}
