import { expect, test } from "vitest";

import { Refusal } from "@ecmw/wire";

import { compareAndSwap } from "../index.ts";

const conflicts = { attempts: 3, codes: ["moved", "differs"] };

/** An attempt that is refused with each code in turn, and then succeeds. */
function refusedWith(...codes) {
    const retries = [];
    const attempt = (isRetry) => {
        const code = codes[retries.push(isRetry) - 1];
        return code
            ? Promise.reject(new Refusal(409, code, code))
            : Promise.resolve("written");
    };
    return { attempt, retries };
}

test("a writer that loses a race tries again", async () => {
    const { attempt, retries } = refusedWith("moved", "differs");
    expect(await compareAndSwap(conflicts, attempt)).toBe("written");
    expect(retries).toEqual([false, true, true]);
});

test("any other refusal ends it at once", async () => {
    const { attempt, retries } = refusedWith("not_owner");
    await expect(compareAndSwap(conflicts, attempt)).rejects.toThrow(
        "not_owner",
    );
    expect(retries).toHaveLength(1);
});

test.each([
    [undefined, "differs"],
    [() => new Error("Busy"), "Busy"],
])("it gives up after its attempts", async (exhausted, message) => {
    const { attempt, retries } = refusedWith("moved", "moved", "differs");
    await expect(
        compareAndSwap({ ...conflicts, exhausted }, attempt),
    ).rejects.toThrow(message);
    expect(retries).toHaveLength(3);
});
