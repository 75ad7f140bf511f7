import { afterEach, beforeEach, expect, test } from "vitest";

import { until, World } from "@ecmw/testkit";

let world;
beforeEach(async () => {
    world = await World.start();
});
afterEach(() => world.close());

test("two people exchange messages, and receipts mark them delivered", async () => {
    const [ann, bob] = [
        await world.newPerson({ name: "Ann" }),
        await world.newPerson(),
    ];
    await world.befriend(ann, bob);
    const queued = await ann.account.chats.send(bob.chatKey, "Hello");
    expect(queued.state).toBe("queued");
    await until(async () => (await bob.texts(ann)).length === 1);
    await bob.account.chats.send(ann.chatKey, "Hi");
    await world.settle();

    expect(await ann.texts(bob)).toEqual(["Hello", "Hi"]);
    expect(await bob.texts(ann)).toEqual(["Hello", "Hi"]);
    expect((await ann.account.history.get(queued)).state).toBe("delivered");
    expect(bob.account.contacts.nameOf(ann.chatKey)).toBe("Ann");
    expect(bob.account.contacts.profile(ann.chatKey).address).toBe(
        ann.account.self.address,
    );
});
