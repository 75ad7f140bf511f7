import { expect, test } from "vitest";

import { release } from "../release.ts";

const LARGE = 512 * 1024;

test("frees a large buffer, also when asked twice", () => {
    const bytes = new Uint8Array(LARGE);
    release(bytes);
    release(bytes);
    expect(bytes.buffer.detached).toBe(true);
});

test("leaves a buffer that others may share", () => {
    const [small, large] = [new Uint8Array(8192), new Uint8Array(LARGE)];
    release(small);
    release(large.subarray(1));
    expect([small.length, large.length]).toEqual([8192, LARGE]);
});
