import { act, renderHook } from "@testing-library/react-native";

import { useAsyncCallback } from "../useAsyncCallback";

it.each([
    [false, [["first"]]],
    [true, [["first"], ["second"]]],
])("with mayOverlap %s, two quick taps run %j", async (mayOverlap, calls) => {
    const work = jest.fn(() => Promise.resolve());
    const { result } = await renderHook(() =>
        useAsyncCallback(work, { mayOverlap }),
    );
    await act(async () => {
        result.current.run("first");
        result.current.run("second");
        await Promise.resolve();
    });
    expect(work.mock.calls).toEqual(calls);
    expect(result.current.busy).toBe(false);
});
