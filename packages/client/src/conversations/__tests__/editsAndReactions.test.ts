import * as fc from "fast-check";
import { expect, test } from "vitest";

import { randomUuid, until } from "@ecmw/testkit";

import { extrasOf, reactionKind } from "../index.ts";
import {
    arrive,
    collectionsHolding,
    control,
    exchange,
    found,
    twoFriends,
} from "./support.ts";

const scene = twoFriends();

test("an edit, a reaction and a reply reach the other person and a second device", async () => {
    const { ann, bob, world } = scene;
    const tablet = await world.newPerson({ phrase: ann.phrase });
    await until(
        () => ann.account.directory.get(ann.chatKey).devices.length === 2,
    );
    const { received, sent } = await exchange(ann, bob, "See you at 7");
    await ann.account.edits.save(sent, "See you at 8");
    await bob.account.annotations.set(received, reactionKind, { emoji: "👍🏽" });
    const reply = await exchange(bob, ann, { body: "Fine", replyTo: received });
    await world.settle();

    for (const [phone, ref] of [
        [ann, sent],
        [tablet, sent],
        [bob, received],
    ]) {
        expect(await phone.account.history.get(ref)).toMatchObject({
            body: "See you at 8",
            reactions: [{ emoji: "👍🏽", senderKey: bob.chatKey }],
        });
        expect(await collectionsHolding(phone, "at 7")).toEqual([]);
    }
    expect(extrasOf(reply.received)).toEqual({
        replyTo: { id: sent.id, senderKey: ann.chatKey },
    });
    expect(bob.account.history.conversation(ann.chatKey).unreadCount).toBe(1);
});

test("the longest edit fits, whatever its characters", async () => {
    const { ann, bob, world } = scene;
    const { received, sent } = await exchange(ann, bob, "Short");
    for (const body of ["😀".repeat(4000), "\u0001".repeat(4000)]) {
        await ann.account.edits.save(sent, body);
        await world.settle();
        expect((await bob.account.history.get(received)).body).toBe(body);
    }
    await expect(
        ann.account.edits.save(sent, "a".repeat(4001)),
    ).rejects.toThrow("4,000");
});

test("deleting for everyone leaves a marker and no text on either phone", async () => {
    const { ann, bob, world } = scene;
    const { received, sent } = await exchange(ann, bob, "the gate code");
    expect(await collectionsHolding(bob, "gate code")).toContain("messages");
    await ann.account.retractions.deleteForEveryone(sent);
    await world.settle();

    expect((await bob.account.history.get(received)).kind).toBe("retracted");
    for (const phone of [ann, bob])
        expect(await collectionsHolding(phone, "gate code")).toEqual([]);
});

test("only the author can edit or delete, even with a changed app", async () => {
    const { ann, bob } = scene;
    const { received, sent } = await exchange(ann, bob, "I owe you 5");
    await expect(bob.account.edits.save(received, "50")).rejects.toThrow(
        "author",
    );
    const { id, clock } = sent;
    const target = { id, senderKey: ann.chatKey };
    await arrive(
        ann,
        bob.chatKey,
        bob.chatKey,
        control("edit", clock + 1, { ...target, body: "I owe you 50" }),
    );
    await arrive(
        ann,
        bob.chatKey,
        bob.chatKey,
        control("retract", clock + 2, target),
    );
    await arrive(
        ann,
        bob.chatKey,
        bob.chatKey,
        control("react", clock + 3, { to: target, emoji: "Paid" }),
    );

    expect(await ann.texts(bob)).toEqual(["I owe you 5"]);
    expect((await ann.account.history.get(sent)).reactions).toBeUndefined();
});

test("a stored reaction that this release cannot read hides no other, and is kept", async () => {
    const { ann, bob } = scene;
    const { sent } = await exchange(ann, bob, "Hello");
    const { annotations, db, history } = ann.account;
    const unreadable = { senderKey: bob.chatKey, emoji: "new", clock: 1 };
    await db.transact((tx) =>
        history.update(tx, sent, (message) => ({
            ...message,
            reactions: [unreadable],
        })),
    );
    await annotations.set(sent, reactionKind, { emoji: "👍" });
    const stored = await history.get(sent);
    expect(reactionKind.on(stored)).toMatchObject([{ emoji: "👍" }]);
    expect(stored.reactions).toContainEqual(unreadable);
});

test("a reaction that is not one emoji is refused in words", async () => {
    const { ann, bob } = scene;
    const { received } = await exchange(ann, bob, "Hello");
    await expect(
        bob.account.annotations.set(received, reactionKind, { emoji: "Paid" }),
    ).rejects.toThrow("A reaction is one emoji.");
});

test("any order of arrival, with repeats, gives the same message", async () => {
    const { ann, bob } = scene;
    const orders = fc.shuffledSubarray([0, 0, 1, 2, 2, 3, 4, 5], {
        minLength: 8,
    });
    await fc.assert(
        fc.asyncProperty(orders, fc.boolean(), async (order, retract) => {
            const id = randomUuid();
            const to = { id, senderKey: ann.chatKey };
            const steps = [
                { id, kind: "text", clock: 10, body: `first ${id}` },
                control("edit", 11, { id, body: `second ${id}` }),
                control("edit", 12, { id, body: `third ${id}` }),
                control("react", 13, { to, emoji: "👍" }),
                control("react", 14, { to, emoji: "❤️" }),
                control(retract ? "retract" : "unknown", 15, { id }),
            ];
            for (const index of order)
                await arrive(bob, ann.chatKey, ann.chatKey, steps[index]);

            const message = await bob.account.history.get({
                ...to,
                conversationId: ann.chatKey,
            });
            expect(message.deleted).toBe(false);
            expect(message.body).toBe(retract ? "" : `third ${id}`);
            expect(message.reactions?.map(({ emoji }) => emoji)).toEqual(
                retract ? undefined : ["❤️"],
            );
            expect(await found(bob, id)).toEqual(
                retract ? [] : [`third ${id}`],
            );
        }),
        { numRuns: 60, seed: 8 },
    );
});
