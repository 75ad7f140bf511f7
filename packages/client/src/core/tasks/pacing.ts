import { type Primitives, readUint32 } from "@ecmw/crypto";

import type { Clock } from "../platform.ts";

/** About a frame. One turn can run the end of one loop and the start of the next, each with a slice of its own. */
const SLICE_MS = 15;
/** Without a JIT, making a promise costs more than the body of many a loop. */
const NO_PAUSE = Promise.resolve();

export type Randomness = Pick<Primitives, "randomBytes">;

/** Returns a function to await in a long loop. It yields to the screen whenever the loop has held the thread for a while. */
export function pacer(clock: Clock): () => Promise<void> {
    let since = clock.monotonic();
    const pause = async (): Promise<void> => {
        await clock.sleep(0);
        since = clock.monotonic();
    };
    return () => (clock.monotonic() - since < SLICE_MS ? NO_PAUSE : pause());
}

/** Doubles with each failure, with jitter so that phones do not all return at once. */
export function backoff(
    random: Randomness,
    failures: number,
    longestMs: number,
): number {
    const jitter = readUint32(random.randomBytes(4), 0) / 2 ** 32;
    return Math.min(longestMs, 250 * 2 ** failures) * (0.5 + jitter / 2);
}
