// A Vitest setup file. A test's seed is its name, so it draws the same bytes when it runs alone.
import { configureGlobal } from "fast-check";
import { beforeEach } from "vitest";

import { SEED, seedRandomness } from "./random.ts";

const timesNamed = new Map<string, number>();

configureGlobal({ seed: SEED });
seedRandomness(`${SEED} before the first test`);
beforeEach(({ task: { fullTestName } }) => {
    // Tests may share a name and a chain, and must not then share wallets.
    const times = (timesNamed.get(fullTestName) ?? 0) + 1;
    timesNamed.set(fullTestName, times);
    seedRandomness(`${SEED} ${fullTestName} ${times}`);
});
