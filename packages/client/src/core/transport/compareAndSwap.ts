import { isRefusal } from "@ecmw/wire";

interface Conflicts {
    /** How many times to try in all. */
    attempts: number;
    /** The refusals that mean "someone else wrote first". */
    codes: string[];
    /** What to throw after the last attempt, in place of its refusal. */
    exhausted?: (lastRefusal: unknown) => Error;
}

/** Repeats a read-then-write against the server for as long as another writer gets in between. */
export async function compareAndSwap<Result>(
    { attempts, codes, exhausted }: Conflicts,
    attempt: (isRetry: boolean) => Promise<Result>,
): Promise<Result> {
    for (let count = 1; ; count++) {
        try {
            return await attempt(count > 1);
        } catch (error) {
            if (!codes.some((code) => isRefusal(error, code))) throw error;
            if (count === attempts) throw exhausted?.(error) ?? error;
        }
    }
}
