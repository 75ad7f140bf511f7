import { EventEmitter } from "eventemitter3";
import { z } from "zod";

import { MINUTE, mutex, SECOND } from "@ecmw/wire";

import type { Clock, Keystore, Platform } from "../platform.ts";

const FREE_FAILURES = 4;
const SAVE_EVERY = 5 * SECOND;
const ENTRY = "lockout";

/** How much of a pause was left at one moment, by the phone's clock and the server's. */
const checkpointSchema = z.object({
    serverUrl: z.string(),
    serverTime: z.number(),
    phoneTime: z.number(),
    remainingMs: z.number(),
});

const storedSchema = z.object({
    format: z.literal(1),
    failures: z.int(),
    remainingMs: z.number(),
    checkpoint: checkpointSchema.optional(),
});

class WrongPasscodeError extends Error {
    override readonly name = "WrongPasscodeError";

    constructor(triesLeft: number) {
        super(
            triesLeft > 2
                ? "Wrong passcode."
                : `Wrong passcode. ${triesLeft === 1 ? "1 try" : "2 tries"} left before a pause.`,
        );
    }
}

class LockedOutError extends Error {
    override readonly name = "LockedOutError";

    constructor(remainingMs: number) {
        super(
            `Too many wrong passcodes. Try again in ${Math.ceil(remainingMs / SECOND)} s.`,
        );
    }
}

/** One counter for every passcode prompt. A pause runs down by monotonic time, so the phone's date alone cannot shorten it. */
export class Lockout extends EventEmitter<{ change: []; pause: [] }> {
    #cancelSave: (() => void) | undefined;
    #checkpoint: undefined | z.infer<typeof checkpointSchema>;
    readonly #clock: Clock;
    #endsAt = 0;
    #failures = 0;
    readonly #mutex = mutex();
    readonly #keystore: Keystore;

    constructor({ clock, keystore }: Pick<Platform, "clock" | "keystore">) {
        super();
        this.#clock = clock;
        this.#keystore = keystore;
    }

    get remainingMs(): number {
        return Math.max(0, this.#endsAt - this.#clock.monotonic());
    }

    /** `check` returns null for a wrong passcode. */
    attempt<Result>(check: () => Promise<null | Result>): Promise<Result> {
        return this.#mutex(async () => {
            this.refuseIfPaused();
            const failures = this.#failures + 1;
            const pause =
                failures > FREE_FAILURES
                    ? MINUTE * 2 ** (failures - FREE_FAILURES - 1)
                    : 0;
            this.#checkpoint = undefined;
            // Counted before the answer is known, so that killing the app saves no try.
            await this.#save(failures, pause);
            this.#failures = failures;
            const result = await check();
            if (result !== null) {
                await this.#clear();
                return result;
            }
            this.#pauseFor(pause);
            if (pause > 0) this.emit("pause");
            throw pause > 0
                ? new LockedOutError(pause)
                : new WrongPasscodeError(FREE_FAILURES + 1 - failures);
        });
    }

    /** Takes off the time that passed while the app was closed or asleep, as far as the phone's clock and the server's both show it. */
    async catchUp(
        serverUrl: string,
        readServerTime: () => Promise<null | number>,
    ): Promise<void> {
        const { remainingMs } = this;
        const failures = this.#failures;
        if (remainingMs === 0) return;
        const serverTime = await readServerTime();
        await this.#mutex(async () => {
            // The reply may belong to a pause that has ended since.
            if (
                serverTime === null ||
                failures !== this.#failures ||
                this.remainingMs === 0
            )
                return;
            const phoneTime = this.#clock.now();
            const since = this.#checkpoint;
            if (since?.serverUrl === serverUrl) {
                const passed = Math.min(
                    serverTime - since.serverTime,
                    phoneTime - since.phoneTime,
                );
                this.#pauseFor(
                    Math.min(this.remainingMs, since.remainingMs - passed),
                );
            } else {
                this.#checkpoint = {
                    serverUrl,
                    serverTime,
                    phoneTime,
                    remainingMs,
                };
            }
            await this.#save(failures, this.remainingMs);
        });
    }

    async load(): Promise<void> {
        const stored = await this.#keystore.get(ENTRY);
        if (stored === null) return;
        const { checkpoint, failures, remainingMs } = storedSchema.parse(
            JSON.parse(stored),
        );
        this.#checkpoint = checkpoint;
        this.#failures = failures;
        this.#pauseFor(remainingMs);
    }

    refuseIfPaused(): void {
        if (this.remainingMs > 0) throw new LockedOutError(this.remainingMs);
    }

    reset(): Promise<void> {
        return this.#mutex(() => this.#clear());
    }

    stop(): void {
        this.#cancelSave?.();
    }

    async #clear(): Promise<void> {
        await this.#keystore.delete(ENTRY);
        this.#failures = 0;
        this.#pauseFor(0);
    }

    #keepSaving(): void {
        this.#cancelSave?.();
        if (this.remainingMs === 0) return;
        this.#cancelSave = this.#clock.after(
            Math.min(SAVE_EVERY, Math.ceil(this.remainingMs)),
            () => {
                // A failed save only makes the pause longer after a restart.
                this.#mutex(() =>
                    this.#save(this.#failures, this.remainingMs),
                ).catch(() => undefined);
                this.#keepSaving();
            },
        );
    }

    #pauseFor(milliseconds: number): void {
        this.#endsAt = this.#clock.monotonic() + milliseconds;
        this.#keepSaving();
        this.emit("change");
    }

    #save(failures: number, remainingMs: number): Promise<void> {
        return this.#keystore.set(
            ENTRY,
            JSON.stringify({
                format: 1,
                failures,
                remainingMs,
                checkpoint: this.#checkpoint,
            }),
        );
    }
}
