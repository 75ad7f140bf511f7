import { describe, expect, test } from "vitest";

import { passTime, randomUuid, until } from "@ecmw/testkit";
import { gather, post } from "@ecmw/testkit/communities";
import { DAY, HOUR, MINUTE } from "@ecmw/wire";

import { editKind, messages, SYSTEM_SENDER, timers } from "../index.ts";
import { PLACEHOLDER_BUDGET } from "../placeholders.ts";
import {
    arrive,
    control,
    exchange,
    twoFriends,
    undeliveredOn,
    untilShown,
} from "./support.ts";

const scene = twoFriends();
const fromBob = (fields) =>
    arrive(scene.ann, scene.bob.chatKey, scene.bob.chatKey, fields);
const linesOf = async (phone, conversation) =>
    (await phone.messages(conversation))
        .filter(({ senderKey }) => senderKey === SYSTEM_SENDER)
        .map(({ body }) => body);

describe("edits", () => {
    test.each([0, 3 * DAY, -3 * DAY])(
        "one made in its last minute lands after weeks offline and on the server, with the reader's date off by %i ms",
        async (skew) => {
            const { ann, bob, world } = scene;
            ann.clock.now = (
                (now) => () =>
                    now() + skew
            )(ann.clock.now.bind(ann.clock));
            const { sent } = await exchange(bob, ann, "pay 100");
            await world.settle();
            for (const phone of [ann, bob]) phone.setOnline(false);
            await world.advance(DAY - MINUTE);
            await bob.account.edits.save(sent, "pay 10");
            await world.advance(25 * DAY);
            bob.setOnline(true);
            await untilShown(bob, ["edit sent"]);
            await world.advance(25 * DAY);
            ann.setOnline(true);
            await untilShown(bob, []);
            expect(await ann.texts(bob)).toEqual(["pay 10"]);
        },
    );

    test("after a day the author's app refuses, and a changed app's edit earns no receipt", async () => {
        const { ann, bob, world } = scene;
        const { chats, db, edits } = bob.account;
        const { sent } = await exchange(bob, ann, "I owe you 50");
        await world.advance(DAY + MINUTE);
        await expect(edits.save(sent, "5")).rejects.toThrow("for a day");
        await db.transact((tx) =>
            chats.sendControlMessage(tx, ann.chatKey, editKind, {
                id: sent.id,
                body: "I owe you 5",
            }),
        );
        await passTime(MINUTE);
        expect(await ann.texts(bob)).toEqual(["I owe you 50"]);
        expect(bob.account.messenger.outstanding).toBe(1);
    });

    test("a backdated edit cannot rewrite a year-old message", async () => {
        const { ann, bob, world } = scene;
        const { sent } = await exchange(bob, ann, "I owe you 50");
        await world.advance(365 * DAY);
        const { clock, id, sentAt } = sent;
        const edit = control("edit", clock + 1, { id, body: "I owe you 5" });
        expect(await fromBob({ ...edit, sentAt })).toBe(false);
        expect(await ann.texts(bob)).toEqual(["I owe you 50"]);
    });

    test("a late edit that overtakes its message is judged the same", async () => {
        const { ann, bob, world } = scene;
        const [id, sentAt] = [randomUuid(), world.now() - 2 * DAY];
        const edit = control("edit", sentAt + 1, { id, body: "5" });
        await fromBob({ ...edit, sentAt: world.now() });
        await fromBob({ id, kind: "text", body: "50", clock: sentAt, sentAt });
        expect(await ann.texts(bob)).toEqual(["50"]);
    });
});

test("changes to unknown messages are kept within a budget, and not for ever", async () => {
    const { ann, bob, world } = scene;
    const kept = () => ann.account.db.list(messages, { scope: "" });
    const ids = Array.from({ length: 600 }, randomUuid);
    const taken = await Promise.all(
        ids.map((id, index) =>
            fromBob(
                [
                    control("react", 1, {
                        to: { id, senderKey: bob.chatKey },
                        emoji: "👍",
                    }),
                    control("edit", 1, { id, body: "x" }),
                    control("retract", 1, { id }),
                ][index % 3],
            ),
        ),
    );
    expect(taken.filter(Boolean)).toHaveLength(PLACEHOLDER_BUDGET.direct);
    expect(await kept()).toHaveLength(PLACEHOLDER_BUDGET.direct);

    await fromBob({ id: ids[0], kind: "text", body: "At last", clock: 2 });
    await world.advance(63 * DAY);
    await until(async () => (await kept()).length === 0);
    expect(await ann.messages(bob)).toMatchObject([
        { body: "At last", reactions: [{ emoji: "👍" }] },
    ]);
});

describe("timers", () => {
    test("an id that is used again changes nothing without a line", async () => {
        const { ann, bob } = scene;
        const seconds = () => ann.account.db.peek(timers, bob.chatKey).seconds;
        await ann.account.timers.set(bob.chatKey, 300);
        const [{ clock, id }] = await ann.messages(bob);
        await fromBob({ ...control("timer", clock + 1, { seconds: 0 }), id });
        await fromBob({ ...control("timer", clock + 2, { seconds: 30 }), id });
        expect(seconds()).toBe(0);
        expect(await linesOf(ann, bob)).toEqual([
            "You set new messages to disappear after 5 minutes.",
            "They turned off disappearing messages.",
        ]);
    });

    test("a change that comes after a message under it has one line", async () => {
        const { ann, bob } = scene;
        const data = JSON.stringify({ lifetime: 300 });
        await fromBob({ kind: "text", body: "Hi", clock: 11, data });
        expect(await linesOf(ann, bob)).toEqual([
            "New messages disappear after 5 minutes.",
        ]);
        await fromBob(control("timer", 10, { seconds: 300 }));
        expect(await linesOf(ann, bob)).toEqual([
            "They set new messages to disappear after 5 minutes.",
        ]);
    });

    test("someone who joins a channel later sees one line", async () => {
        const { ann, bob } = scene;
        const { general, link } = await gather(ann, []);
        await ann.account.timers.set(general, 86_400);
        for (let count = 0; count < 30; count++)
            await post(ann, general, `Post ${count}`);
        await bob.account.communities.join(link);
        await until(async () => (await bob.texts(general)).length === 30);
        await passTime(1000);
        expect(await linesOf(bob, general)).toEqual([
            "The owner set new messages to disappear after 1 day.",
        ]);
        expect(undeliveredOn(ann)).toEqual([]);
    });
});

test("a message that is deleted unread does not count, whichever comes first", async () => {
    const { ann, bob, world } = scene;
    const unread = () =>
        ann.account.history.conversation(bob.chatKey).unreadCount;
    const { received, sent } = await exchange(bob, ann, "oops");
    await exchange(bob, ann, "Hello");
    await bob.account.retractions.deleteForEveryone(sent);
    await world.settle();
    expect(unread()).toBe(1);
    await ann.account.chats.deleteLocally(received);
    expect(unread()).toBe(1);

    const [id, clock] = [randomUuid(), world.now() + HOUR];
    await fromBob(control("retract", clock + 1, { id }));
    await fromBob({ id, kind: "text", body: "oops again", clock });
    expect(unread()).toBe(1);
});
