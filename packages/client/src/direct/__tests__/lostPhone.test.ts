import { expect, test } from "vitest";

import { passTime, until } from "@ecmw/testkit";
import { DAY, HOUR, MINUTE, SECOND } from "@ecmw/wire";

import {
    exchange,
    tabletOf,
    twoFriends,
    undeliveredOn,
    untilShown,
} from "../../conversations/__tests__/support.ts";
import { undelivered, undeliveredKey } from "../../conversations/index.ts";
import { definedCollections, ONLY } from "../../core/database/index.ts";

const scene = twoFriends();
const SENT = "message sent";
const NEW_DEVICE = "message failed: They have a new device";
const NOT_DELIVERED = "message failed: Not delivered";

/** Bob writes while Ann's phone is away. */
async function writeUnheard(...texts) {
    const { ann, bob } = scene;
    await ann.account.sync.now();
    ann.setOnline(false);
    const sent = [];
    for (const text of texts)
        sent.push(await bob.account.chats.send(ann.chatKey, text));
    await untilShown(
        bob,
        texts.map(() => SENT),
    );
    return sent;
}
const restore = () => scene.world.newPerson({ phrase: scene.ann.phrase });

test("the sender finds out about a restore by itself, and nothing goes before the one Retry", async () => {
    const { ann, bob } = scene;
    const { sent } = await exchange(bob, ann, "Arrived");
    await untilShown(bob, []);
    await writeUnheard("One", "Two");
    const restored = await restore();
    await untilShown(bob, [NEW_DEVICE, NEW_DEVICE]);
    await exchange(bob, restored, "Three");
    await passTime(2 * HOUR);
    expect(await restored.texts(bob)).toEqual(["Three"]);
    expect((await bob.account.history.get(sent)).state).toBe("delivered");

    await bob.account.chats.retryAll(ann.chatKey);
    await untilShown(bob, []);
    expect(await restored.texts(bob)).toEqual(["One", "Two", "Three"]);
});

test("days later it takes an hour at most, or seconds in the open chat, and asks seldom", async () => {
    const { ann, bob, world } = scene;
    await writeUnheard("One");
    let lookUps = 0;
    bob.link.intercept = (request, forward) => {
        lookUps += Number(/identity\/\w+$/.test(request.url));
        return forward(request);
    };
    await passTime(HOUR);
    expect(lookUps).toBeLessThan(25);
    await world.advance(3 * DAY);
    await passTime(MINUTE);
    await restore();
    await bob.account.history.view(ann.chatKey);
    await untilShown(bob, [NEW_DEVICE], 20 * SECOND);
});

test("it is the same after Erase this device, and for a change", async () => {
    const { ann, bob } = scene;
    const annKey = ann.chatKey;
    await ann.account.sync.now();
    await ann.client.erase();
    await bob.account.chats.send(annKey, "One");
    await bob.account.timers.set(annKey, 300);
    await untilShown(bob, [SENT, "timer sent"]);
    await ann.setUp(ann.phrase);
    await untilShown(bob, [NEW_DEVICE, "timer failed: They have a new device"]);
    await bob.account.chats.retryAll(annKey);
    await untilShown(bob, []);
    expect(await ann.texts(bob)).toEqual(["One"]);
});

test("if the old phone was only away, its receipt ends the failure", async () => {
    const { ann, bob } = scene;
    await writeUnheard("One");
    const tablet = await restore();
    await untilShown(bob, [NEW_DEVICE]);
    ann.setOnline(true);
    await untilShown(bob, []);
    expect(await tablet.texts(bob)).toEqual([]);
});

test("the sender's other device shows the same, and either can retry", async () => {
    const { ann, bob, world } = scene;
    const tablet = await tabletOf(world, bob);
    await writeUnheard("One");
    const restored = await restore();
    await untilShown(tablet, [NEW_DEVICE]);

    restored.setOnline(false);
    await tablet.account.chats.retryAll(ann.chatKey);
    await passTime(MINUTE);
    for (const phone of [bob, tablet])
        expect(undeliveredOn(phone)).toEqual([SENT]);
    restored.setOnline(true);
    for (const phone of [bob, tablet]) await untilShown(phone, []);
    expect(await restored.texts(bob)).toEqual(["One"]);
});

test("after 30 days it is not delivered, also where the sending device is gone, and Retry brings its file too", async () => {
    const { ann, bob, world } = scene;
    const tablet = await tabletOf(world, bob);
    await writeUnheard("One");
    const bytes = Uint8Array.of(1, 2, 3);
    const file = await bob.account.files.send(ann.chatKey, {
        bytes,
        name: "a",
    });
    await untilShown(tablet, [SENT, SENT]);
    bob.setOnline(false);
    await world.advance(29 * DAY);
    await passTime(MINUTE);
    expect(undeliveredOn(tablet)).toEqual([SENT, SENT]);
    await world.advance(3 * DAY);
    await untilShown(tablet, [NOT_DELIVERED, NOT_DELIVERED]);

    for (const phone of [ann, bob]) phone.setOnline(true);
    await untilShown(bob, [NOT_DELIVERED, NOT_DELIVERED], MINUTE);
    await passTime(MINUTE);
    await bob.account.chats.retry(file);
    await untilShown(tablet, [NOT_DELIVERED]);
    const received = await ann.account.history.get({
        ...file,
        conversationId: bob.chatKey,
    });
    expect(await ann.account.files.read(received)).toEqual(bytes);
});

test("a disappearing message that failed this way still disappears", async () => {
    const { ann, bob, world } = scene;
    await bob.account.timers.set(ann.chatKey, 300);
    await world.settle();
    await writeUnheard("Secret");
    await restore();
    await untilShown(bob, [NEW_DEVICE]);
    await passTime(6 * MINUTE);
    expect(await bob.texts(ann)).toEqual([]);
    expect(undeliveredOn(bob)).toEqual([]);
});

test("what release 0.1.0 left as sent is found", async () => {
    const { bob, world } = scene;
    const [sent] = await writeUnheard("One");
    const [marker, outbox] = ["undeliveredIndexed", "letters"].map((name) =>
        definedCollections().find((each) => each.name === name),
    );
    const { db } = bob.account;
    await db.transact((tx) => {
        tx.delete(undelivered, undeliveredKey(sent));
        tx.delete(marker, ONLY);
        for (const key of [...tx.keys(outbox)]) tx.delete(outbox, key);
    });
    await world.advance(100 * DAY);
    await bob.restart();
    await until(
        async () => (await bob.account.history.get(sent)).state === "failed",
    );
    expect(undeliveredOn(bob)).toEqual([NOT_DELIVERED]);
});
