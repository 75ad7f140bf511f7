import { expect, test } from "vitest";

import { messageKey } from "@ecmw/client/conversations";

import { buildRows, runBreaker, tallyReactions } from "../rows.ts";

test("rows start a day, a group and the unread part, and a slow clock brings no day back", () => {
    const messages = [
        ["ana", "01T10:00"],
        ["ana", "01T10:04"],
        ["ana", "01T10:20"],
        ["ana", "01T10:21"],
        ["ana", "02T09:00"],
        ["ben", "01T23:00"],
        ["ana", "02T09:01"],
    ].map(([senderKey, time]) => ({
        conversationId: "chat",
        id: time,
        senderKey,
        sentAt: Date.parse(`2030-01-${time}`),
    }));
    const rows = buildRows({
        firstUnread: messageKey(messages[3]),
        hasOlder: false,
        messages,
    });
    const where = (flag) =>
        rows.flatMap((row, index) => (row[flag] ? index : []));
    expect(where("startsDay")).toEqual([0, 4]);
    expect(where("startsUnread")).toEqual([3]);
    expect(where("startsGroup")).toEqual([0, 2, 3, 4, 5, 6]);
});

test("a long run names its author every few lines, at the same posts as pages come and go", () => {
    const posts = Array.from({ length: 30 }, (_, index) => ({
        body: index === 20 ? "long ".repeat(60) : "Hi",
        conversationId: "channel",
        id: index,
        kind: "text",
        senderKey: "ana",
        sentAt: 0,
    }));
    const breakRuns = runBreaker();
    const named = (messages) =>
        breakRuns(buildRows({ messages }))
            .filter(({ startsGroup }) => startsGroup)
            .map(({ message }) => message.id);
    expect(named(posts.slice(10))).toEqual([10, 14, 18, 21, 25, 29]);
    expect(named(posts)).toEqual([0, 4, 8, 10, 14, 18, 21, 25, 29]);
    expect(named(posts.slice(3))).toEqual([3, 4, 8, 10, 14, 18, 21, 25, 29]);
});

test("reactions are tallied, the most given first, without those taken back", () => {
    const reactions = ["🎉", "👍", null, "👍"].map((emoji, index) => ({
        clock: 1,
        emoji,
        senderKey: `${index}`,
    }));
    expect(tallyReactions({ reactions })).toEqual([
        { emoji: "👍", senderKeys: ["1", "3"] },
        { emoji: "🎉", senderKeys: ["0"] },
    ]);
});
