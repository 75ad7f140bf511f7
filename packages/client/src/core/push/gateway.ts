import { SECOND } from "@ecmw/wire";

import type { Platform } from "../platform.ts";

const QUIET_FOR = 2 * SECOND;

/** Tells a device that mail is waiting. It is given a mailbox's hash and an opaque target, and never a sender or any content. */
export interface PushGateway {
    notify(hash: string, target?: string): void;
    register(token: string): void;
}

/** Raises notifications on this device while the app runs. Its token is the mailbox's hash. */
export class LocalPushGateway implements PushGateway {
    readonly #platform: Pick<Platform, "clock" | "notifier">;
    #quietUntil = 0;
    #token: null | string = null;

    constructor(platform: Pick<Platform, "clock" | "notifier">) {
        this.#platform = platform;
    }

    notify(hash: string, target?: string): void {
        const now = this.#platform.clock.monotonic();
        // A backlog rings once.
        if (hash !== this.#token || now < this.#quietUntil) return;
        this.#quietUntil = now + QUIET_FOR;
        this.#platform.notifier.show("New message", target);
    }

    register(token: string): void {
        this.#token = token;
    }
}
