import type { WebSocket } from "@fastify/websocket";
import type { Socket } from "node:net";

import { EventEmitter } from "eventemitter3";

import {
    authFrame,
    type Clock,
    type DeviceFrame,
    fastest,
    type Frame,
    frameBatchSchema,
    type FrameSchema,
    MAX_REQUEST_VALUES,
    MINUTE,
    pingFrame,
    registerOnce,
    type SocketCarrier,
    SocketClose,
    TokenBucket,
    tryDecode,
} from "@ecmw/wire";

import type { IsOwnOrigin } from "../http/ownOrigins.ts";
import type { RandomBytes } from "../primitives.ts";

import { networkOf } from "../http/rateLimiter.ts";
import { BoundedSocket, newBacklogs } from "./boundedSocket.ts";
import { Connection, type DeviceConnection } from "./connection.ts";
import { type DeviceFinder, SignedInDevices } from "./signIn.ts";

const SERVICE_RESTART = 1012;
/** For each socket. */
export const FRAMES_PER_MINUTE = 60_000;
/** For each network address: 500 people with two devices, each with two sockets, and as many again that have died unnoticed. */
export const SOCKETS_PER_ADDRESS = 4000;
/** All the sockets of one network address share this many sockets' frames. */
export const BUSY_SOCKETS_PER_ADDRESS = 10;
/** An app in the background pings every nine minutes, so a socket that is quiet for this long is dead. */
export const SILENCE_LIMIT = 20 * MINUTE;

interface Connections {
    account: DeviceConnection;
    anonymous: Connection;
}

type FrameHandler<On extends Connection, Parsed extends Frame> = (
    connection: On,
    frame: Parsed,
) => Promise<void> | void;

interface Deps {
    clock: Clock;
    findDevice: DeviceFinder;
    isOwn: IsOwnOrigin;
    randomBytes: RandomBytes;
    rateScale: number;
}

/** Takes both kinds of socket, and hands each frame to the domain that asked for its type. */
export class SocketHub extends EventEmitter<{
    close: [Connection];
    drain: [Connection];
}> {
    readonly devices: SignedInDevices;
    /** The frames that domains take, by type. */
    readonly frames = new Map<string, SocketCarrier>();
    readonly #backlogs = newBacklogs();
    readonly #byAddress = new Map<
        string,
        { allowance: TokenBucket; sockets: number }
    >();
    readonly #connections = new Set<Connection>();
    readonly #deps: Deps;
    readonly #handlers = new Map<string, FrameHandler<Connection, Frame>>();

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        this.devices = new SignedInDevices(deps.findDevice);
        this.onAnySocket(pingFrame, (connection) =>
            connection.send({ type: "pong" }),
        );
        this.onAnySocket(authFrame, (connection, frame) =>
            this.devices.signIn(connection, frame),
        );
    }

    get size(): number {
        return this.#connections.size;
    }

    accept(
        socket: WebSocket,
        stream: Socket,
        carrier: SocketCarrier,
        ip: string,
    ): void {
        const network = networkOf(ip);
        const { clock, isOwn, randomBytes, rateScale } = this.#deps;
        const bounded = new BoundedSocket(socket, stream, this.#backlogs);
        let heardAt = clock.monotonic();
        const perMinute = FRAMES_PER_MINUTE * rateScale;
        const address = this.#byAddress.get(network) ?? {
            allowance: new TokenBucket(
                perMinute * BUSY_SOCKETS_PER_ADDRESS,
                heardAt,
            ),
            sockets: 0,
        };
        if (address.sockets >= SOCKETS_PER_ADDRESS * rateScale) {
            socket.close(SocketClose.tooFast);
            return;
        }
        address.sockets += 1;
        this.#byAddress.set(network, address);

        const nonce = randomBytes(16);
        const connection = new Connection(bounded, {
            carrier,
            ip,
            isOwn,
            nonce,
        });
        this.#connections.add(connection);
        const allowance = new TokenBucket(perMinute, heardAt);
        // A message only notes the time, which is cheaper than setting a new timer.
        const checkSilence = (): void => {
            const left = heardAt + SILENCE_LIMIT - clock.monotonic();
            if (left > 0) cancelDeadline = clock.after(left, checkSilence);
            else socket.terminate();
        };
        let cancelDeadline = clock.after(SILENCE_LIMIT, checkSilence);
        bounded.onDrain = () => {
            if (this.devices.has(connection))
                this.devices.emit("drain", connection);
            else this.emit("drain", connection);
        };
        socket.on("close", () => {
            cancelDeadline();
            if (--address.sockets === 0) this.#byAddress.delete(network);
            this.#connections.delete(connection);
            this.devices.remove(connection);
            this.emit("close", connection);
        });
        socket.on("message", (data: Buffer) => {
            if (!connection.isOpen) return;
            heardAt = clock.monotonic();
            const frames = tryDecode(
                frameBatchSchema,
                data,
                MAX_REQUEST_VALUES,
            );
            if (!frames) {
                connection.close(SocketClose.malformed);
                return;
            }
            const cost = Math.max(1, frames.length);
            if (
                allowance.take(cost, heardAt) &&
                address.allowance.take(cost, heardAt)
            )
                connection.take(frames, (frame) =>
                    this.#handlers.get(frame.type)?.(connection, frame),
                );
            else connection.close(SocketClose.tooFast);
        });
        connection.send({ type: "challenge", format: 1, nonce });
    }

    /** Tells every client to connect again. */
    closeAll(): void {
        for (const connection of this.#connections)
            connection.close(SERVICE_RESTART);
    }

    /** For the socket's own frames. One that does not fit its schema closes the socket, and one of an unknown type is ignored. */
    onAnySocket<Parsed extends Frame>(
        schema: FrameSchema<Parsed>,
        handle: FrameHandler<Connection, Parsed>,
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

    /** For a domain's frame. It is taken only from its carrier, and on the account's socket only after signing in. */
    onFrame<Parsed extends Frame, By extends SocketCarrier>(
        schema: DeviceFrame<Parsed, By>,
        handle: FrameHandler<Connections[By], Parsed>,
    ): void {
        const { carrier } = schema;
        this.frames.set(schema.shape.type.value, carrier);
        this.onAnySocket(schema, (connection, frame) => {
            if (connection.carrier !== carrier) {
                connection.close(SocketClose.wrongCarrier);
                return;
            }
            if (carrier === "account" && !this.devices.has(connection)) {
                connection.close(SocketClose.unauthorized);
                return;
            }
            return handle(connection as Connections[By], frame);
        });
    }
}
