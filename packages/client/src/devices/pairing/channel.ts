import type { z } from "zod";

import type { PairingSession } from "@ecmw/crypto/pairing";

import { encode, MINUTE, SECOND, tryDecode } from "@ecmw/wire";
import {
    endPairing,
    PAIRING_TURN_LIFETIME,
    type PairingEnding,
    pairingRefusal,
    readPairing,
    writePairing,
} from "@ecmw/wire/pairing";

import type { Clock } from "../../core/platform.ts";
import type { AccountSocket } from "../../core/transport/index.ts";

import { isTransient } from "../../core/tasks/index.ts";

const SHORTEST_PAUSE = 25;
const LONGEST_PAUSE = 750;
const RETRY_FOR = MINUTE;
const TRANSFER_TIMEOUT = 30 * SECOND;

/** The two devices' channel through the server. They take turns to write, and each polls for the other's turn. */
export class PairingChannel {
    readonly #name: string;
    readonly #clock: Clock;
    #ending: null | PairingEnding = null;
    readonly #socket: AccountSocket;
    #turn = 0;

    constructor(socket: AccountSocket, clock: Clock, name: string) {
        this.#name = name;
        this.#clock = clock;
        this.#socket = socket;
    }

    /** The number of the last message that was sent or received. */
    get turn(): number {
        return this.#turn;
    }

    /** Stops this side's waiting, tells the other side why, and returns the reason as an error. */
    end(ending: PairingEnding): Error {
        if (this.#ending === null) {
            this.#ending = ending;
            // If the server cannot be told, the pairing runs out there by itself.
            this.#socket
                .call(endPairing, {
                    params: { channel: this.#name, ending },
                })
                .catch(() => undefined);
        }
        return pairingRefusal(ending);
    }

    /** The deadline is kept here, because a dishonest server would not keep it. */
    async receive(
        within = PAIRING_TURN_LIFETIME,
        otherwise: PairingEnding = "timed_out",
    ): Promise<Uint8Array> {
        const message = await this.#poll(within, otherwise, (next) => next);
        this.#turn += 1;
        return message;
    }

    async send(message: Uint8Array): Promise<void> {
        const body = { turn: this.#turn + 1, message };
        const write = (): Promise<undefined> =>
            this.#socket.call(writePairing, {
                body,
                params: { channel: this.#name },
                timeoutMs: TRANSFER_TIMEOUT,
            });
        // Someone who has just entered a code should hear at once that they are offline.
        await (body.turn === 1 ? write() : this.withRetries(write));
        this.#turn = body.turn;
    }

    /** Waits for something on this device, and rejects if the other device gives up first. */
    waitFor<Value>(read: () => null | Value): Promise<Value> {
        return this.#poll(PAIRING_TURN_LIFETIME, "timed_out", read);
    }

    /** Tries again through a short loss of signal. */
    async withRetries<Result>(call: () => Promise<Result>): Promise<Result> {
        const giveUpAt = this.#clock.monotonic() + RETRY_FOR;
        for (;;) {
            this.#throwIfEnded();
            try {
                return await call();
            } catch (error) {
                if (!isTransient(error) || this.#clock.monotonic() > giveUpAt)
                    throw error;
            }
            await this.#clock.sleep(LONGEST_PAUSE);
        }
    }

    async #poll<Value>(
        within: number,
        otherwise: PairingEnding,
        read: (next: null | Uint8Array) => null | Value,
    ): Promise<Value> {
        const deadline = this.#clock.monotonic() + within;
        const params = { channel: this.#name, turn: String(this.#turn + 1) };
        for (let pause = SHORTEST_PAUSE; ; pause *= 1.5) {
            const { message } = await this.withRetries(() =>
                this.#socket.call(readPairing, {
                    params,
                    timeoutMs: TRANSFER_TIMEOUT,
                }),
            );
            this.#throwIfEnded();
            if (this.#clock.monotonic() > deadline) throw this.end(otherwise);
            const value = read(message);
            if (value !== null) return value;
            await this.#clock.sleep(Math.min(pause, LONGEST_PAUSE));
        }
    }

    #throwIfEnded(): void {
        if (this.#ending) throw pairingRefusal(this.#ending);
    }
}

/** The channel once both devices hold the session's keys. */
export class SealedChannel {
    readonly channel: PairingChannel;
    readonly #session: PairingSession;

    constructor(channel: PairingChannel, session: PairingSession) {
        this.channel = channel;
        this.#session = session;
    }

    async receive<Schema extends z.ZodType>(
        schema: Schema,
    ): Promise<z.output<Schema>> {
        const box = await this.channel.receive();
        const bytes = this.#session.open(this.channel.turn, box);
        if (!bytes) throw this.channel.end("mismatch");
        const value = tryDecode(schema, bytes);
        if (value === null) throw this.channel.end("versions");
        return value;
    }

    send<Schema extends z.ZodType>(
        schema: Schema,
        value: z.input<Schema>,
    ): Promise<void> {
        return this.channel.send(
            this.#session.seal(
                this.channel.turn + 1,
                encode(schema.parse(value)),
            ),
        );
    }
}
