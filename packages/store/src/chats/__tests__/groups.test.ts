import { afterEach, beforeEach, expect, test } from "vitest";

import { passTime, until, World } from "@ecmw/testkit";
import { post } from "@ecmw/testkit/communities";

import {
    selectChosenCommunity,
    selectCommunitiesBadge,
} from "../../communities/index.ts";
import { createStore } from "../../index.ts";
import { selectChatRows, selectUnreadTotal } from "../index.ts";

let world;
beforeEach(async () => {
    world = await World.start();
});
afterEach(() => world.close());

test("a group and its request show and count in Chats, and never in Communities", async () => {
    const ann = await world.newPerson({ name: "Ann" });
    const bob = await world.newPerson({ name: "Bob" });
    await world.befriend(ann, bob);
    const store = createStore(bob.client);
    const read = async (select) => {
        await passTime(1000);
        return select(store.getState());
    };
    const { conversationId, id } = await ann.account.groups.create("Us", [
        bob.chatKey,
    ]);
    const { key } = await until(() => bob.account.groups.requests()[0]);
    expect(await read(selectChatRows)).toMatchObject([
        { request: { inviterName: "Ann", name: "Us" } },
        { chat: { title: "Ann", unreadCount: 0 } },
    ]);
    expect(await read(selectUnreadTotal)).toBe(1);

    await bob.account.groups.accept(key);
    await passTime(1000);
    await post(ann, conversationId, "One", [bob]);
    await post(ann, conversationId, "Two", [bob]);
    await ann.account.groups.rename(id, "We");
    expect(await read(selectChatRows)).toMatchObject([
        { chat: { last: { body: "Two" }, title: "We", unreadCount: 2 } },
        { chat: { title: "Ann" } },
    ]);
    expect(await read(selectUnreadTotal)).toBe(2);
    expect(await read(selectCommunitiesBadge)).toBe(0);
    expect(await read(selectChosenCommunity)).toBeUndefined();

    await bob.account.mutes.set(conversationId, true);
    await bob.restart();
    const restarted = createStore(bob.client);
    await passTime(1000);
    expect(selectUnreadTotal(restarted.getState())).toBe(0);
    expect(restarted.getState().groups.lastAuthors).toEqual({
        [conversationId]: "Ann",
    });
});
