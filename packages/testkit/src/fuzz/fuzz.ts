import * as fc from "fast-check";

import { SEED, seedRandomness } from "../random.ts";

const SCALE = Number(process.env["FUZZ_SCALE"] ?? 1);
/** Processor time, which a busy machine does not stretch as it does the clock's. */
const MAX_CPU_MS = 2000;
const MAX_GROWTH_MB = 200;

/** Fails work that costs this process far more than any honest input does. */
export async function cheaply<Result>(
    work: () => Promise<Result> | Result,
): Promise<Result> {
    const before = process.threadCpuUsage();
    const { maxRSS } = process.resourceUsage();
    const result = await work();
    const cpuMs = process.threadCpuUsage(before).user / 1000;
    const grownMb = (process.resourceUsage().maxRSS - maxRSS) / 1024;
    if (cpuMs > MAX_CPU_MS || grownMb > MAX_GROWTH_MB)
        throw new Error(
            `One input took ${Math.round(cpuMs)} ms and ${Math.round(grownMb)} MB.`,
        );
    return result;
}

/** Tries seeded inputs. It does not shrink a failing one, since earlier inputs have changed the state by then. */
export function fuzz<Input>(
    runs: number,
    inputs: fc.Arbitrary<Input>,
    check: (input: Input) => unknown,
): Promise<void> {
    return fc.assert(
        fc.property(inputs, async (input) => {
            await cheaply(() => check(input));
        }),
        {
            endOnFailure: true,
            numRuns: Math.ceil(runs * SCALE),
            seed: SEED,
            plugins: [fc.unbiased()],
        },
    );
}

/** That many seeds from `FUZZ_SEED` on, times `FUZZ_SCALE`. */
export function seedsToRun(count: number): number[] {
    const length = Math.ceil(count * SCALE);
    return Array.from({ length }, (_, index) => SEED + index);
}

/** Runs a simulation whose randomness follows from the seed alone. It must start its own `World`. */
export async function withSeed<Result>(
    seed: number,
    simulate: () => Promise<Result>,
): Promise<Result> {
    seedRandomness(seed);
    try {
        return await simulate();
    } catch (error) {
        if (error instanceof Error)
            error.message += `\nReplay it with FUZZ_SEED=${seed}.`;
        throw error;
    }
}

/** Returns the result, or undefined for a refusal of one of the named kinds. Any other error is a crash. */
export async function unlessRefused<Result>(
    names: string[],
    work: () => Promise<Result> | Result,
): Promise<Result | undefined> {
    try {
        return await work();
    } catch (error) {
        if (error instanceof Error && names.includes(error.constructor.name))
            return undefined;
        throw error;
    }
}
