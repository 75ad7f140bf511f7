import { SECOND } from "@ecmw/wire";

import type { Platform } from "../platform.ts";

const QUIET_FOR = 2 * SECOND;
/** How many conversations ring at once. One notification with no target stands for the rest. */
const MOST_TARGETS = 3;

/** Tells a device that mail is waiting. It is given a mailbox's hash and an opaque target, and never a sender or any content. */
export interface PushGateway {
    notify(hash: string, target?: string): void;
    register(token: string): void;
}

/** Raises notifications on this device while the app runs. Its token is the mailbox's hash. */
export class LocalPushGateway implements PushGateway {
    readonly #platform: Pick<Platform, "clock" | "notifier">;
    /** When each target's quiet began. Monotonic time stops while the phone sleeps, and the date can be set. */
    readonly #quiet = new Map<
        string | undefined,
        { date: number; monotonic: number }
    >();
    #token: null | string = null;

    constructor(platform: Pick<Platform, "clock" | "notifier">) {
        this.#platform = platform;
    }

    notify(hash: string, target?: string): void {
        const { notifier } = this.#platform;
        if (hash !== this.#token || !this.#beginQuiet(target)) return;
        if (target === undefined || this.#quiet.size <= MOST_TARGETS)
            notifier.show("New message", target);
        else this.notify(hash);
    }

    register(token: string): void {
        this.#token = token;
    }

    /** False if the target is still quiet, so that a backlog in one conversation rings once. */
    #beginQuiet(target: string | undefined): boolean {
        const { clock } = this.#platform;
        const [date, monotonic] = [clock.now(), clock.monotonic()];
        for (const [each, since] of this.#quiet)
            if (
                Math.abs(date - since.date) >= QUIET_FOR ||
                monotonic - since.monotonic >= QUIET_FOR
            )
                this.#quiet.delete(each);
        if (this.#quiet.has(target)) return false;
        this.#quiet.set(target, { date, monotonic });
        return true;
    }
}
