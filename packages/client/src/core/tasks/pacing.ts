import { type Primitives, readUint32 } from "@ecmw/crypto";

import type { Clock } from "../platform.ts";

const SLICE_MS = 40;

export type Randomness = Pick<Primitives, "randomBytes">;

/** Returns a function to await in a long loop. It yields to the screen whenever the loop has held the thread for a while. */
export function pacer(clock: Clock): () => Promise<void> {
    let since = clock.monotonic();
    return async () => {
        if (clock.monotonic() - since < SLICE_MS) return;
        await clock.sleep(0);
        since = clock.monotonic();
    };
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
