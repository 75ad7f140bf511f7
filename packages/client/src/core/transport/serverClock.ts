import type { Clock } from "../platform.ts";

/** The server's clock as of its last reply, for deadlines that a phone's wrong clock must not move. */
export class ServerClock {
    #aheadBy = 0;
    readonly #clock: Pick<Clock, "now">;

    constructor(clock: Pick<Clock, "now">) {
        this.#clock = clock;
    }

    /** The server wrote its time between our sending and our reading, which may be days apart if the app slept. */
    learn(serverTime: number, sentAt: number): void {
        this.#aheadBy = Math.max(
            serverTime - this.#clock.now(),
            Math.min(this.#aheadBy, serverTime - sentAt),
        );
    }

    now(): number {
        return Math.round(this.#clock.now() + this.#aheadBy);
    }
}
