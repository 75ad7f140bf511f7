import type { Link, LinkRequest, LinkSocket, SocketEvents } from "@ecmw/client";

import { networkLink } from "@ecmw/client/core/transport";
import {
    decode,
    encode,
    type Frame,
    frameBatchSchema,
    PROTOCOL_FIELD,
} from "@ecmw/wire";

import { CallTap, type Intercept, isCallFrame } from "./callTap.ts";

export type AnyFrame = Frame & Record<string, unknown>;
/** Returns the frames that pass in a frame's place: none to lose it, two to repeat it, others to forge. */
export type FrameFilter = (frame: AnyFrame) => AnyFrame[];
type LinkResult = ReturnType<Link["request"]>;

const ABNORMAL_CLOSE = 1006;

/** The frames that go on. Calls are the tap's, and the filter sees only the others. */
function passing(
    bytes: Uint8Array,
    isTapped: (frame: AnyFrame) => boolean,
    filter: FrameFilter | null,
): Uint8Array<ArrayBuffer> {
    return encode(
        decode(frameBatchSchema, bytes).flatMap((frame) => {
            if (isCallFrame(frame)) return isTapped(frame) ? [] : [frame];
            return filter ? filter(frame) : [frame];
        }),
    );
}

/** The real network, with a switch and taps on it. */
export class TestLink implements Link {
    /** Socket bytes in both directions. */
    bytes = 0;
    /** Those of them that went to the server. */
    bytesSent = 0;
    incoming: FrameFilter | null = null;
    /** Stands between the client and the server on every call, over HTTP or on a socket. */
    intercept: Intercept | null = null;
    isOnWifi = false;
    /** Its sockets stay open, and nothing from the server arrives on them. */
    isSilent = false;
    outgoing: FrameFilter | null = null;
    /** Stated in place of the app's own protocol version. */
    protocol: null | number = null;
    readonly #network: Link;
    #online = true;
    readonly #sockets = new Map<LinkSocket, SocketEvents>();

    constructor(network: Link = networkLink) {
        this.#network = network;
    }

    /** Breaks every open socket, as a lost signal does. */
    cut(): void {
        for (const socket of this.#sockets.keys()) this.#cut(socket);
    }

    hasNetwork(): boolean {
        return this.#online;
    }

    /** Hands frames to the client as if the server had sent them. */
    inject(...frames: AnyFrame[]): void {
        for (const events of this.#sockets.values())
            events.message(encode(frames));
    }

    isUnmetered(): boolean {
        return this.isOnWifi;
    }

    openSocket(url: string, events: SocketEvents): LinkSocket {
        if (!this.#online) {
            setImmediate(() => events.close(ABNORMAL_CLOSE));
            return { close: () => undefined, send: () => undefined };
        }
        const stated = new URL(url);
        if (this.protocol !== null)
            stated.searchParams.set(PROTOCOL_FIELD, String(this.protocol));
        const tap = new CallTap({
            cut: () => this.#cut(socket),
            origin: stated.origin.replace(/^ws/, "http"),
            toClient: (frame) =>
                queueMicrotask(() => events.message(encode([frame]))),
            toServer: (frame) => {
                if (this.#sockets.has(socket)) socket.send(encode([frame]));
                else queueMicrotask(() => tap.close());
            },
        });
        const close = (code: number): void => {
            events.close(code);
            tap.close();
        };
        const socket = this.#network.openSocket(stated.href, {
            close: (code) => {
                if (this.#sockets.delete(socket)) close(code);
            },
            message: (bytes) => {
                if (this.isSilent) return;
                this.bytes += bytes.length;
                events.message(
                    this.incoming || !tap.isIdle
                        ? passing(
                              bytes,
                              (frame) => tap.fromServer(frame),
                              this.incoming,
                          )
                        : bytes,
                );
            },
        });
        this.#sockets.set(socket, { ...events, close });
        return {
            close: () => socket.close(),
            send: (bytes) => {
                const { intercept, outgoing } = this;
                this.bytes += bytes.length;
                this.bytesSent += bytes.length;
                socket.send(
                    outgoing || intercept || !tap.isIdle
                        ? passing(
                              bytes,
                              (frame) => tap.fromClient(frame, intercept),
                              outgoing,
                          )
                        : bytes,
                );
            },
        };
    }

    async request(request: LinkRequest): LinkResult {
        if (!this.#online) return "unreachable";
        if (this.protocol !== null)
            request.headers[PROTOCOL_FIELD] = String(this.protocol);
        const forward = (passed: LinkRequest): LinkResult =>
            this.#network.request(passed);
        return this.intercept
            ? this.intercept(request, forward)
            : forward(request);
    }

    setOnline(online: boolean): void {
        this.#online = online;
        if (!online) this.cut();
    }

    #cut(socket: LinkSocket): void {
        const events = this.#sockets.get(socket);
        if (!this.#sockets.delete(socket)) return;
        socket.close();
        events?.close(ABNORMAL_CLOSE);
    }
}
