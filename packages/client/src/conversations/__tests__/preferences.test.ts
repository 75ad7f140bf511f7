import { expect, test } from "vitest";

import { until } from "@ecmw/testkit";

import { draftRecords, timers } from "../index.ts";
import { collectionsHolding, exchange, twoFriends } from "./support.ts";

const scene = twoFriends();

async function secondDevice(phone) {
    const tablet = await scene.world.newPerson({ phrase: phone.phrase });
    await until(
        () => phone.account.directory.get(phone.chatKey).devices.length === 2,
    );
    return tablet;
}

test("a muted chat counts its messages but does not ring", async () => {
    const { ann, bob } = scene;
    await bob.account.mutes.set(ann.chatKey, true);
    await exchange(ann, bob, "One");
    expect(bob.account.history.conversation(ann.chatKey).unreadCount).toBe(1);
    expect(bob.notifications).toEqual([]);

    await bob.account.mutes.set(ann.chatKey, false);
    await exchange(ann, bob, "Two");
    expect(bob.notifications).toEqual(["New message"]);
});

test("a draft survives a restart, reaches another device, and never replaces what is being typed", async () => {
    const { ann, bob, world } = scene;
    const tablet = await secondDevice(ann);
    const draft = (phone) =>
        phone.account.db.peek(draftRecords, bob.chatKey)?.text;
    const save = (phone, text, share) =>
        phone.account.drafts.save(bob.chatKey, text, { share });

    await save(ann, "Dear Bob", true);
    await ann.restart();
    expect(draft(ann)).toBe("Dear Bob");
    await until(() => draft(tablet) === "Dear Bob");
    await save(ann, "", true);
    await until(() => draft(tablet) === undefined);

    await save(tablet, "Still typing", false);
    await save(ann, "Other words", true);
    await world.settle();
    expect(draft(tablet)).toBe("Still typing");
    expect(await collectionsHolding(bob, "other words")).toEqual([]);
});

test("deleting a conversation empties it on one's own devices alone, until a new message", async () => {
    const { ann, bob, world } = scene;
    const tablet = await secondDevice(ann);
    await exchange(ann, bob, "old news");
    await exchange(bob, ann, "more old news");
    await world.settle();
    expect(await tablet.texts(bob)).toHaveLength(2);

    await ann.account.conversationDeleter.delete(bob.chatKey);
    for (const phone of [ann, tablet]) {
        await until(
            () => phone.account.history.conversation(bob.chatKey).hidden,
        );
        expect(await collectionsHolding(phone, "old news")).toEqual([]);
    }
    expect(await bob.texts(ann)).toHaveLength(2);

    await exchange(bob, ann, "Hello again");
    expect(
        ann.account.history.conversation(bob.chatKey).hidden,
    ).toBeUndefined();
    expect(await ann.texts(bob)).toEqual(["Hello again"]);
});

test("a mute and a timer reach a device that is added later", async () => {
    const { ann, bob } = scene;
    await ann.account.mutes.set(bob.chatKey, true);
    await ann.account.timers.set(bob.chatKey, 3600);
    const { account } = await secondDevice(ann);
    await until(() => account.mutes.has(bob.chatKey));
    await until(() => account.db.peek(timers, bob.chatKey));
    const sent = await account.chats.send(bob.chatKey, "Hello");
    expect(sent.expiresAt - sent.sentAt).toBe(3_600_000);
});
