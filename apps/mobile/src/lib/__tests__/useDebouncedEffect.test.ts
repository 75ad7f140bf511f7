import { renderHook } from "@testing-library/react-native";

import { useDebouncedEffect } from "../useDebouncedEffect";

const DELAY_MS = 100;

let runs;
beforeEach(() => {
    jest.useFakeTimers();
    runs = [];
});
afterEach(() => jest.useRealTimers());

function mount(initialProps) {
    return renderHook(
        ({ key, label }) =>
            useDebouncedEffect(key, DELAY_MS, (signal) => {
                const run = { cleanUp: jest.fn(), key, label, signal };
                runs.push(run);
                return run.cleanUp;
            }),
        { initialProps },
    );
}

test("runs once, for the last key, when it has stopped changing", async () => {
    const { rerender } = await mount({ key: ["a"] });
    jest.advanceTimersByTime(DELAY_MS - 1);
    await rerender({ key: ["ab"] });
    jest.advanceTimersByTime(DELAY_MS - 1);
    expect(runs).toEqual([]);
    jest.advanceTimersByTime(10 * DELAY_MS);
    expect(runs).toMatchObject([{ key: ["ab"] }]);
});

test("a render with an equal key keeps the timer, and the latest effect runs", async () => {
    const { rerender } = await mount({ key: ["a", 1n], label: "first" });
    jest.advanceTimersByTime(DELAY_MS - 1);
    await rerender({ key: ["a", 1n], label: "second" });
    jest.advanceTimersByTime(1);
    expect(runs).toMatchObject([{ label: "second" }]);
});

test("a new key aborts and cleans up the last run at once", async () => {
    const { rerender } = await mount({ key: ["a,b", "c"] });
    jest.advanceTimersByTime(DELAY_MS);
    expect(runs[0].signal.aborted).toBe(false);
    await rerender({ key: ["a", "b,c"] });
    expect(runs[0].signal.aborted).toBe(true);
    expect(runs[0].cleanUp).toHaveBeenCalledTimes(1);
});

test("nothing runs without a key, or after an unmount", async () => {
    const { rerender, unmount } = await mount({ key: undefined });
    jest.advanceTimersByTime(DELAY_MS);
    await rerender({ key: ["a"] });
    await unmount();
    jest.advanceTimersByTime(DELAY_MS);
    expect(runs).toEqual([]);
});
