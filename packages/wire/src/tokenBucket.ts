import { MINUTE } from "./time.ts";

/** Holds one period's allowance, and fills evenly. */
export class TokenBucket {
    readonly #allowance: number;
    #filledAt: number;
    readonly #period: number;
    #tokens: number;

    /** `now` is monotonic time, here and in `take`. */
    constructor(allowance: number, now: number, period = MINUTE) {
        this.#allowance = allowance;
        this.#filledAt = now;
        this.#period = period;
        this.#tokens = allowance;
    }

    take(count: number, now: number): boolean {
        const refill =
            ((now - this.#filledAt) * this.#allowance) / this.#period;
        this.#tokens = Math.min(this.#allowance, this.#tokens + refill);
        this.#filledAt = now;
        if (this.#tokens < count) return false;
        this.#tokens -= count;
        return true;
    }
}
