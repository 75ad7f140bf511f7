import { describeCell } from "../cells";

const DAY = 86_400_000;
const day = { type: "day", stepMs: DAY };
const states = { type: "words", words: { 0: "A member" } };

test.each([
    [20_828, day, "Jan 10, 2027"],
    [20_828 * 256 + 255, { type: "day", stepMs: DAY / 256 }, "Jan 10, 2027"],
    [
        new Date(2027, 0, 10, 8, 7).getTime(),
        { type: "time", stepMs: 1 },
        "Jan 10, 2027, 08:07",
    ],
    [2 ** 53, day, "Not a date"],
    [0, states, "A member"],
    ["constructor", states, "Unknown (constructor)"],
    [2048, { type: "size" }, "2 kB"],
    [1, { type: "count", unit: "message" }, "1 message"],
    [3, { type: "numbered", label: "Place" }, "Place 3"],
    [null, day, "Empty"],
    [{ length: 300, start: Uint8Array.of(1, 171) }, undefined, "01ab… (300 B)"],
])("a stored %j reads in words", (cell, reading, words) => {
    expect(describeCell(cell, reading)).toBe(words);
});
