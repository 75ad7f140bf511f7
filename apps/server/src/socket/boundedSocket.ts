import type { WebSocket } from "@fastify/websocket";
import type { Socket } from "node:net";

import { LRUCache } from "lru-cache";

import { SOCKET_BATCH_BYTES } from "@ecmw/wire";

/** A reader this far behind is cut off. It loses nothing: it catches up from storage. */
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
/** For all sockets together. Beyond it, the one that has stood still for longest is cut off. */
export const MAX_TOTAL_BACKLOG_BYTES = 128 * 1024 * 1024;
/** What a waiting buffer costs beside its bytes, so that tiny ones are not free. */
const BUFFER_OVERHEAD_BYTES = 256;

export type Backlogs = LRUCache<BoundedSocket, number>;

export function newBacklogs(): Backlogs {
    return new LRUCache({
        disposeAfter(_, bounded, reason) {
            if (reason === "evict") bounded.socket.terminate();
        },
        maxSize: MAX_TOTAL_BACKLOG_BYTES,
        sizeCalculation: (bytes) => bytes,
    });
}

/** A socket whose memory is bounded: what its peer has not read, and a message that its peer has not finished. */
export class BoundedSocket {
    /** Called when a socket that was backed up has room again. */
    onDrain: (() => void) | undefined;
    readonly socket: WebSocket;
    readonly #backlogs: Backlogs;
    readonly #stream: Socket;
    #unfinished = 0;
    #unsent = 0;

    constructor(socket: WebSocket, stream: Socket, backlogs: Backlogs) {
        this.socket = socket;
        this.#backlogs = backlogs;
        this.#stream = stream;
        let finishedOne = false;
        socket.on("message", () => (finishedOne = true));
        // ws listened first, so by now it has emitted the messages that this chunk finishes.
        stream.on("data", ({ length }: Buffer) => {
            this.#unfinished = finishedOne
                ? 0
                : this.#unfinished + length + BUFFER_OVERHEAD_BYTES;
            finishedOne = false;
            this.#updateBacklog();
        });
        socket.on("error", () => socket.terminate());
        socket.on("close", () => backlogs.delete(this));
    }

    get isBackedUp(): boolean {
        return this.#unsent > SOCKET_BATCH_BYTES;
    }

    get isOpen(): boolean {
        return this.socket.readyState === this.socket.OPEN;
    }

    send(message: Uint8Array): void {
        if (!this.isOpen) return;
        let cost = 0;
        this.socket.send(message, () => {
            if (cost === 0) return;
            const wasBackedUp = this.isBackedUp;
            this.#unsent -= cost;
            this.#updateBacklog();
            if (wasBackedUp !== this.isBackedUp) this.onDrain?.();
        });
        // Most often the kernel has taken all of it already.
        if (this.socket.bufferedAmount === 0) return;
        cost = message.length + BUFFER_OVERHEAD_BYTES;
        this.#unsent += cost;
        this.#updateBacklog();
    }

    #updateBacklog(): void {
        const bytes = this.#unfinished + this.#unsent;
        if (bytes > MAX_BUFFERED_BYTES) this.socket.terminate();
        if (bytes === 0 || this.#stream.destroyed) this.#backlogs.delete(this);
        else this.#backlogs.set(this, bytes);
    }
}
