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
import type { Http } from "../../core/transport/index.ts";

import { isTransient, sleep } from "../../core/tasks/index.ts";

const SHORTEST_PAUSE = 25;
const LONGEST_PAUSE = 750;
const OFFLINE_PATIENCE = MINUTE;
const TRANSFER_TIMEOUT = 30 * SECOND;

/** The two devices' way through the server. They speak in turn, and each waits by polling. */
export class Line {
    readonly #channel: string;
    readonly #clock: Clock;
    #ending: null | PairingEnding = null;
    readonly #http: Http;
    #turn = 0;

    constructor(http: Http, clock: Clock, channel: string) {
        this.#channel = channel;
        this.#clock = clock;
        this.#http = http;
    }

    /** The number of the last message that was sent or received. */
    get turn(): number {
        return this.#turn;
    }

    /** Stops this side's waiting, tells the other side why, and gives the reason as an error. */
    end(ending: PairingEnding): Error {
        if (this.#ending === null) {
            this.#ending = ending;
            // If the server cannot be told, the pairing runs out there by itself.
            this.#http
                .call(endPairing, {
                    params: { channel: this.#channel, ending },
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
            this.#http.call(writePairing, {
                body,
                params: { channel: this.#channel },
                timeoutMs: TRANSFER_TIMEOUT,
            });
        // Someone who has just entered a code should hear at once that they are offline.
        await (body.turn === 1 ? write() : this.patiently(write));
        this.#turn = body.turn;
    }

    /** Waits for something on this device, and rejects if the other device gives up first. */
    waitFor<Value>(read: () => null | Value): Promise<Value> {
        return this.#poll(PAIRING_TURN_LIFETIME, "timed_out", read);
    }

    /** Tries again through a short loss of signal. */
    async patiently<Result>(call: () => Promise<Result>): Promise<Result> {
        const giveUpAt = this.#clock.monotonic() + OFFLINE_PATIENCE;
        for (;;) {
            this.#throwIfEnded();
            try {
                return await call();
            } catch (error) {
                if (!isTransient(error) || this.#clock.monotonic() > giveUpAt)
                    throw error;
            }
            await sleep(this.#clock, LONGEST_PAUSE);
        }
    }

    async #poll<Value>(
        within: number,
        otherwise: PairingEnding,
        read: (next: null | Uint8Array) => null | Value,
    ): Promise<Value> {
        const deadline = this.#clock.monotonic() + within;
        const params = { channel: this.#channel, turn: String(this.#turn + 1) };
        for (let pause = SHORTEST_PAUSE; ; pause *= 1.5) {
            const { message } = await this.patiently(() =>
                this.#http.call(readPairing, {
                    params,
                    timeoutMs: TRANSFER_TIMEOUT,
                }),
            );
            this.#throwIfEnded();
            if (this.#clock.monotonic() > deadline) throw this.end(otherwise);
            const value = read(message);
            if (value !== null) return value;
            await sleep(this.#clock, Math.min(pause, LONGEST_PAUSE));
        }
    }

    #throwIfEnded(): void {
        if (this.#ending) throw pairingRefusal(this.#ending);
    }
}

/** The line once both devices hold the session's keys. */
export class SealedLine {
    readonly line: Line;
    readonly #session: PairingSession;

    constructor(line: Line, session: PairingSession) {
        this.line = line;
        this.#session = session;
    }

    async receive<Schema extends z.ZodType>(
        schema: Schema,
    ): Promise<z.output<Schema>> {
        const box = await this.line.receive();
        const bytes = this.#session.open(this.line.turn, box);
        if (!bytes) throw this.line.end("mismatch");
        const value = tryDecode(schema, bytes);
        if (value === null) throw this.line.end("versions");
        return value;
    }

    send<Schema extends z.ZodType>(
        schema: Schema,
        value: z.input<Schema>,
    ): Promise<void> {
        return this.line.send(
            this.#session.seal(this.line.turn + 1, encode(schema.parse(value))),
        );
    }
}
