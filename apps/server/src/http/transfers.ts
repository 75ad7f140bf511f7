import type { FastifyReply } from "fastify";
import type { Socket } from "node:net";

import { Refusal } from "@ecmw/wire";

import { networkOf } from "./rateLimiter.ts";

const MIB = 1024 * 1024;
export const TRANSFER_BYTES_PER_ADDRESS = 32 * MIB;
const TRANSFER_BYTES_PER_PROCESS = 256 * MIB;
/** Up to this size a transfer passes a full process, so that other people's files hold up no message. */
export const SMALL_TRANSFER_BYTES = 64 * 1024;

/** Bounds the memory that bodies and replies take while a slow peer sends or reads them. */
export class Transfers {
    readonly #byAddress = new Map<string, number>();
    readonly #bySocket = new WeakMap<Socket, Set<() => void>>();
    readonly #perAddress: number;
    #total = 0;

    constructor(rateScale: number) {
        this.#perAddress = TRANSFER_BYTES_PER_ADDRESS * rateScale;
    }

    /** Counts the bytes until the reply has left or the connection has ended. */
    hold(reply: FastifyReply, bytes: number): void {
        const { ip, socket } = reply.request;
        if (bytes === 0 || socket.destroyed) return;
        const address = networkOf(ip);
        if ((this.#byAddress.get(address) ?? 0) + bytes > this.#perAddress)
            throw new Refusal(
                429,
                "too_fast",
                "Your network has too many transfers under way. Try again in a moment.",
            );
        if (
            bytes > SMALL_TRANSFER_BYTES &&
            this.#total + bytes > TRANSFER_BYTES_PER_PROCESS
        )
            throw new Refusal(
                503,
                "busy",
                "The server has too many transfers under way. Try again in a moment.",
            );

        const releases = this.#releasesOf(socket);
        const release = (): void => {
            if (releases.delete(release)) this.#count(address, -bytes);
        };
        releases.add(release);
        reply.raw.once("close", release);
        this.#count(address, bytes);
    }

    #count(address: string, bytes: number): void {
        const held = (this.#byAddress.get(address) ?? 0) + bytes;
        if (held > 0) this.#byAddress.set(address, held);
        else this.#byAddress.delete(address);
        this.#total += bytes;
    }

    /** A pipelined reply that still waits its turn is never told that its connection has ended. */
    #releasesOf(socket: Socket): Set<() => void> {
        const known = this.#bySocket.get(socket);
        if (known) return known;
        const releases = new Set<() => void>();
        this.#bySocket.set(socket, releases);
        socket.once("close", () => {
            for (const release of releases) release();
        });
        return releases;
    }
}
