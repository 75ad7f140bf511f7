import { expect, it } from "vitest";

import { DAY } from "@ecmw/wire";

import { PostedBytes } from "../communities/postedBytes.ts";

const keyOf = (fill) => new Uint8Array(32).fill(fill);
const countsIn = (posted, community) =>
    posted.mostIn(community).map(({ bytes, key }) => [key[0], bytes]);

it("adds up each member's bytes, and forgets them when the day ends", () => {
    let now = DAY - 1;
    const posted = new PostedBytes(() => now);
    for (let member = 1; member <= 25; member++)
        posted.add("a", keyOf(member), member);
    posted.add("a", keyOf(1), 100);
    expect(countsIn(posted, "a")).toHaveLength(20);
    expect(countsIn(posted, "a").slice(0, 2)).toEqual([
        [1, 101],
        [25, 25],
    ]);
    now = DAY;
    expect(countsIn(posted, "a")).toEqual([]);
});

it("makes room by forgetting the quietest member, and the longest idle community", () => {
    const posted = new PostedBytes(() => 0, { all: 3, each: 2 });
    posted.add("a", keyOf(1), 900);
    posted.add("a", keyOf(2), 5);
    posted.add("a", keyOf(3), 7);
    expect(countsIn(posted, "a")).toEqual([
        [1, 900],
        [3, 7],
    ]);
    posted.add("b", keyOf(4), 1);
    posted.add("b", keyOf(5), 2);
    expect(countsIn(posted, "a")).toEqual([]);
    expect(countsIn(posted, "b")).toHaveLength(2);
});
