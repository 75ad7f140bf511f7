import { expect, test } from "vitest";

import { messageKey } from "../index.ts";
import { WINDOW_SIZE } from "../timeline.ts";
import { exchange, twoFriends } from "./support.ts";

const scene = twoFriends();

/** Bob's view of a chat in which Ann has sent the numbers from 0, all unread. */
async function counted(length) {
    const { ann, bob, world } = scene;
    const sent = await Promise.all(
        Array.from({ length }, (_, number) =>
            ann.account.chats.send(bob.chatKey, String(number)),
        ),
    );
    await world.settle();
    const timeline = bob.account.timeline(ann.chatKey);
    const keyOf = (number) =>
        messageKey({ ...sent[number], conversationId: ann.chatKey });
    return { keyOf, sent, timeline };
}

function numbersIn({ messages }) {
    const numbers = messages.map(({ body }) => Number(body));
    expect(numbers.length).toBeLessThanOrEqual(WINDOW_SIZE);
    expect(numbers).toEqual(numbers.map((_, index) => numbers[0] + index));
    return numbers;
}

test("it opens at the first unread, and slides over a long chat in both directions without a gap", async () => {
    const length = WINDOW_SIZE + 175;
    const { keyOf, timeline } = await counted(length);
    await timeline.open();
    expect(await timeline.view()).toMatchObject({
        firstUnread: keyOf(0),
        hasNewer: true,
        anchor: { key: keyOf(0) },
    });

    for (const [side, more] of [
        ["newer", "hasNewer"],
        ["older", "hasOlder"],
    ]) {
        const seen = new Set();
        for (;;) {
            const view = await timeline.view();
            for (const number of numbersIn(view)) seen.add(number);
            if (!view[more]) break;
            await timeline.extend(side);
        }
        expect(seen.size).toBe(length);
    }
});

test("away from the end, new messages are counted and what is being read stays", async () => {
    const { sent, timeline } = await counted(200);
    await timeline.open(sent[10]);
    const before = numbersIn(await timeline.view());
    await exchange(scene.ann, scene.bob, "200");
    const view = await timeline.view();
    expect([numbersIn(view), view.missed]).toEqual([before, 1]);

    await timeline.jump();
    const atEnd = await timeline.view();
    expect([numbersIn(atEnd).at(-1), atEnd.missed]).toEqual([200, 0]);
});

test("a quote reaches outside the window, and goes with its original", async () => {
    const { keyOf, sent, timeline } = await counted(120);
    await timeline.jump();
    await exchange(scene.ann, scene.bob, { body: "120", replyTo: sent[0] });
    const view = await timeline.view();
    expect(numbersIn(view)).not.toContain(0);
    const original = view.quoted[keyOf(0)];
    expect(original.body).toBe("0");

    await scene.bob.account.chats.deleteLocally(original);
    expect((await timeline.view()).quoted).toEqual({});
    expect(await timeline.jump(original)).toBe(false);
});
