import { afterEach, beforeEach, expect, test } from "vitest";

import { passTime, until, World } from "@ecmw/testkit";
import { DAY, HOUR, MINUTE } from "@ecmw/wire";

import { createStore } from "../../index.ts";
import { messageKey, selectChatList } from "../index.ts";

let ann, bob, store, world;
beforeEach(async () => {
    world = await World.start();
    ann = await world.newPerson();
    bob = await world.newPerson({ name: "Bob" });
    await world.befriend(ann, bob);
    store = createStore(ann.client);
});
afterEach(() => world.close());

async function chatList() {
    await passTime(1000);
    return selectChatList(store.getState());
}

test("a message from a phone three hours slow brings its chat to the top", async () => {
    const date = world.now() - 3 * HOUR;
    const cem = await world.newPerson({ date, name: "Cem" });
    await world.befriend(ann, cem);
    await bob.account.chats.send(ann.chatKey, "First");
    await passTime(MINUTE);
    await cem.account.chats.send(ann.chatKey, "Second");
    expect(await chatList()).toMatchObject([
        { title: "Cem" },
        { title: "Bob" },
    ]);
});

test("a chat says what is waiting, and once deleted comes back only for a failure", async () => {
    const { chats, conversationDeleter, edits, retractions } = ann.account;
    const edited = await chats.send(bob.chatKey, "pay 100");
    const deleted = await chats.send(bob.chatKey, "oops");
    await world.settle();
    ann.link.outgoing = (frame) => (frame.type === "send" ? [] : [frame]);
    await edits.save(edited, "pay 10");
    await retractions.deleteForEveryone(deleted);
    await chats.send(bob.chatKey, "Hello?");
    expect((await chatList())[0].sendStates).toMatchObject({
        changes: { [messageKey(edited)]: [{ kind: "edit", state: "queued" }] },
        failed: 0,
        lostOnDelete: 2,
        queued: 3,
    });

    await conversationDeleter.delete(bob.chatKey);
    expect(await chatList()).toEqual([]);
    await passTime(2 * MINUTE);
    expect(await chatList()).toMatchObject([
        { sendStates: { failed: 1, sharingRetry: 1 } },
    ]);
    ann.link.outgoing = null;
    await chats.retryAll(bob.chatKey);
    await until(async () => (await bob.texts(ann)).includes(""));
    expect(await chatList()).toEqual([]);
});

test("a change that can never arrive does not keep a deleted chat in the list", async () => {
    bob.setOnline(false);
    await ann.account.timers.set(bob.chatKey, 300);
    await passTime(MINUTE);
    await world.advance(31 * DAY);
    await passTime(MINUTE);
    expect(await chatList()).toMatchObject([
        { sendStates: { failed: 1, lostOnDelete: 1 } },
    ]);
    await ann.account.conversationDeleter.delete(bob.chatKey);
    expect(await chatList()).toEqual([]);
});
