import { EventEmitter } from "eventemitter3";

import type { AccountSocket } from "./accountSocket.ts";
import type { AnonymousSocket } from "./anonymousSocket.ts";

/**
 * Whether both of an account's sockets are up. What goes to other people waits for that, so that a device that was
 * removed learns of it before it writes to anyone.
 */
export class Connectivity extends EventEmitter<{ close: []; ready: [] }> {
    readonly #sockets: [AccountSocket, AnonymousSocket];

    constructor(...sockets: [AccountSocket, AnonymousSocket]) {
        super();
        this.#sockets = sockets;
        for (const socket of sockets) {
            socket.on("close", () => this.emit("close"));
            socket.on("ready", () => this.isReady && this.emit("ready"));
        }
    }

    get isReady(): boolean {
        return this.#sockets.every(({ isReady }) => isReady);
    }

    /** Makes sure that both are up, or drops them when the network has gone. */
    setOnline(isOnline: boolean): void {
        for (const socket of this.#sockets)
            if (isOnline) socket.check();
            else socket.drop();
    }

    stop(): void {
        for (const socket of this.#sockets) socket.stop();
    }
}
