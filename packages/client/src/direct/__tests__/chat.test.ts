import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { PASSCODE, until, World } from "@ecmw/testkit";
import { MINUTE, SECOND } from "@ecmw/wire";

import { profileKind } from "../../contacts/index.ts";
import { messages } from "../../conversations/index.ts";
import { NOT_JOINED } from "../index.ts";

let world, ann, bob;
beforeEach(async () => {
    world = await World.start();
    [ann, bob] = [
        await world.newPerson({ name: "Ann" }),
        await world.newPerson(),
    ];
});
afterEach(() => world.close());

const say = (from, to, text) => from.account.chats.send(to.chatKey, text);
const stored = (phone, message) => phone.account.history.get(message);
const reaches = (phone, message, state) =>
    until(async () => (await stored(phone, message)).state === state);
const unread = (phone, other) =>
    phone.account.history.conversation(other.chatKey).unreadCount;

describe("between contacts", () => {
    beforeEach(() => world.befriend(ann, bob, { shareAddress: true }));

    test("a message goes from queued to sent to delivered, and counts as unread until it is viewed", async () => {
        bob.setOnline(false);
        const message = await say(ann, bob, "Hello");
        expect(message.state).toBe("queued");
        await reaches(ann, message, "sent");
        bob.setOnline(true);
        await reaches(ann, message, "delivered");
        expect(await bob.texts(ann)).toEqual(["Hello"]);
        expect([unread(bob, ann), unread(ann, bob)]).toEqual([1, 0]);
        expect(bob.notifications).toEqual(["New message"]);

        await bob.account.history.view(ann.chatKey);
        await reaches(ann, await say(ann, bob, "Still there?"), "delivered");
        expect(unread(bob, ann)).toBe(0);
    });

    test("an answer follows its question although the asker's clock is ahead", async () => {
        ann.clock.wrongBy = 7 * MINUTE;
        await reaches(ann, await say(ann, bob, "Question"), "delivered");
        await reaches(bob, await say(bob, ann, "Answer"), "delivered");
        expect(await ann.texts(bob)).toEqual(["Question", "Answer"]);
        expect(await bob.texts(ann)).toEqual(["Question", "Answer"]);
    });

    test("lost acks and a restart still give one bubble", async () => {
        const sent = [];
        await world.settle();
        ann.link.outgoing = (frame) => (
            frame.type === "send" && sent.push(frame),
            [frame]
        );
        ann.link.incoming = (frame) =>
            ["ack", "deliver"].includes(frame.type) ? [] : [frame];
        const message = await say(ann, bob, "Once");
        await until(async () => (await bob.texts(ann)).length);
        await ann.clock.advance(30 * SECOND);
        await until(() => sent.length === 2);
        await bob.restart();
        ann.link.incoming = null;
        ann.link.cut();
        await reaches(ann, message, "delivered");
        await world.settle();

        expect(sent[1]).toEqual(sent[0]);
        expect(await bob.texts(ann)).toEqual(["Once"]);
        expect(unread(bob, ann)).toBe(1);
    });

    test("time offline uses up no retries", async () => {
        ann.setOnline(false);
        const queued = [
            await say(ann, bob, "1"),
            await say(ann, bob, "2"),
            await say(ann, bob, "3"),
        ];
        for (let step = 0; step < 20; step++)
            await ann.clock.advance(30 * SECOND);
        await ann.restart();
        expect((await ann.messages(bob)).map(({ state }) => state)).toEqual([
            "queued",
            "queued",
            "queued",
        ]);

        const order = [];
        const watching = bob.account.db.watch(messages, (changes) =>
            order.push(...changes.map(({ after }) => after.body)),
        );
        ann.link.setOnline(true);
        await ann.clock.advance(5 * SECOND);
        await reaches(ann, queued[2], "delivered");
        watching();
        expect(order).toEqual(["1", "2", "3"]);
    });

    test("three failed retries over two minutes fail a message, and Retry sends it", async () => {
        await world.settle();
        let [sends, pongs] = [0, 0];
        ann.link.outgoing = (frame) =>
            frame.type === "send" ? (sends++, []) : [frame];
        ann.link.incoming = (frame) => (
            (pongs += Number(frame.type === "pong")),
            [frame]
        );
        const message = await say(ann, bob, "Anyone?");
        for (let round = 1; round <= 4; round++) {
            await until(
                () => sends === round && pongs >= Math.floor(round / 2),
            );
            expect((await stored(ann, message)).state).toBe("queued");
            await ann.clock.advance(30 * SECOND);
        }
        await reaches(ann, message, "failed");
        expect(sends).toBe(4);

        ann.link.outgoing = null;
        await ann.account.chats.retry(message);
        await reaches(ann, message, "delivered");
        expect(await bob.texts(ann)).toEqual(["Anyone?"]);
    });

    test("a deleted message stays deleted, and one that had not left is never sent", async () => {
        await reaches(ann, await say(ann, bob, "Keep"), "delivered");
        await reaches(ann, await say(ann, bob, "Delete"), "delivered");
        await bob.account.chats.deleteLocally((await bob.messages(ann))[1]);
        ann.setOnline(false);
        await ann.account.chats.deleteLocally(await say(ann, bob, "Regret"));
        ann.setOnline(true);
        await reaches(ann, await say(ann, bob, "Later"), "delivered");
        await bob.restart();
        expect(await bob.texts(ann)).toEqual(["Keep", "Later"]);
        expect(await ann.texts(bob)).toEqual(["Keep", "Delete", "Later"]);
    });

    test("4,000 characters pass whole, and one more or none is refused", async () => {
        const longest = "😀".repeat(4000);
        await reaches(ann, await say(ann, bob, longest), "delivered");
        await expect(say(ann, bob, `${longest}!`)).rejects.toThrow(
            "4,000 characters",
        );
        await expect(say(ann, bob, " \n")).rejects.toThrow("Write a message");
        expect(await bob.texts(ann)).toEqual([longest]);
    });

    test("a kind from a later release is kept, with its fields and its fallback text", async () => {
        await reaches(
            ann,
            await say(ann, bob, {
                body: "A poll",
                data: '{"options":2}',
                kind: "poll",
            }),
            "delivered",
        );
        expect(await bob.messages(ann)).toMatchObject([
            { body: "A poll", data: '{"options":2}', kind: "poll" },
        ]);
    });

    test("a blocked contact's messages are dropped, and stay dropped after an unblock", async () => {
        await bob.account.contacts.setBlocked(ann.chatKey, true);
        const confirmed = [];
        bob.link.outgoing = (frame) => (
            frame.type === "confirm" && confirmed.push(frame),
            [frame]
        );
        await world.settle();
        const before = confirmed.length;
        const dropped = await say(ann, bob, "Dropped");
        await reaches(ann, dropped, "sent");
        await until(() => confirmed.length > before);
        await expect(say(bob, ann, "No")).rejects.toThrow("Unblock");
        await bob.account.contacts.setBlocked(ann.chatKey, false);
        await reaches(ann, await say(ann, bob, "After"), "delivered");
        await reaches(ann, await say(ann, bob, "And again"), "delivered");

        expect(await bob.texts(ann)).toEqual(["After", "And again"]);
        expect((await stored(ann, dropped)).state).toBe("sent");
    });

    test("a locked app rings for an accepted contact, not for a blocked one, and opens nothing", async () => {
        const [eve, bobKey] = [await world.newPerson(), bob.chatKey];
        await world.befriend(eve, bob);
        await world.settle();
        await bob.account.contacts.setBlocked(eve.chatKey, true);
        await bob.client.lock();
        const heard = [];
        bob.link.incoming = (frame) => (
            frame.type === "waiting" && heard.push(frame),
            [frame]
        );
        await eve.account.chats.send(bobKey, "Blocked");
        await until(() => heard.length === 1);
        expect(bob.notifications).toEqual([]);

        const message = await ann.account.chats.send(bobKey, "Wake up");
        await until(() => bob.notifications.length);
        await reaches(ann, message, "sent");
        await bob.client.unlock(PASSCODE);
        await reaches(ann, message, "delivered");
    });

    test("a new name and a withdrawn address reach the contact", async () => {
        expect(bob.account.contacts.profile(ann.chatKey)).toMatchObject({
            address: ann.account.self.address,
            name: "Ann",
        });
        await ann.account.settings.update({ displayName: " Ann\u202e  Lee " });
        await ann.account.contacts.setShareAddress(bob.chatKey, false);
        await world.settle();
        expect(bob.account.contacts.profile(ann.chatKey)).toMatchObject({
            address: null,
            name: "Ann Lee",
        });
        await bob.account.contacts.setNickname(ann.chatKey, "Sis");
        expect(bob.account.contacts.nameOf(ann.chatKey)).toBe("Sis");
    });

    test("someone else's address and its proof are not believed", async () => {
        const { address, addressProof } = bob.account.self;
        const wallet = {
            address,
            proof: Buffer.from(addressProof).toString("hex"),
        };
        await ann.account.db.transact((tx) =>
            ann.account.chats.sendControlMessage(tx, bob.chatKey, profileKind, {
                name: "Thief",
                pass: "00".repeat(16),
                wallet,
            }),
        );
        await world.settle();
        expect(bob.account.contacts.profile(ann.chatKey)).toMatchObject({
            address: null,
            name: "Thief",
        });
    });
});

describe("between strangers", () => {
    test("a first message is a silent request, and the sender learns nothing until it is accepted", async () => {
        await ann.account.contacts.add(` ${bob.chatKey}\n`, {
            shareAddress: true,
        });
        await reaches(ann, await say(ann, bob, "It's Ann"), "delivered");
        expect(bob.account.contacts.relation(ann.chatKey)).toBe("stranger");
        expect(bob.notifications).toEqual([]);
        expect(ann.account.contacts.profile(bob.chatKey)).toBeUndefined();
        await expect(say(bob, ann, "Hi")).rejects.toThrow("Accept");

        await bob.account.contacts.add(ann.chatKey, { shareAddress: false });
        await reaches(bob, await say(bob, ann, "Hi"), "delivered");
        expect(ann.account.contacts.profile(bob.chatKey).address).toBeNull();
    });

    test("two first messages that cross both arrive", async () => {
        const handshakes = [];
        for (const phone of [ann, bob])
            phone.link.incoming = (frame) =>
                frame.type === "message"
                    ? (frame.handshake && handshakes.push(frame), [])
                    : [frame];
        await Promise.all([
            ann.account.contacts.add(bob.chatKey, { shareAddress: false }),
            bob.account.contacts.add(ann.chatKey, { shareAddress: false }),
        ]);
        await Promise.all([
            say(ann, bob, "From Ann"),
            say(bob, ann, "From Bob"),
        ]);
        await until(() => handshakes.length === 2);
        for (const phone of [ann, bob]) {
            phone.link.incoming = null;
            phone.link.cut();
        }
        await world.settle();
        expect((await ann.texts(bob)).toSorted()).toEqual([
            "From Ann",
            "From Bob",
        ]);
        expect(await bob.texts(ann)).toEqual(await ann.texts(bob));
    });

    test("a key that has not joined fails with that reason, and Retry works once it has", async () => {
        const late = await world.newPhone();
        late.setOnline(false);
        await late.setUp();
        await ann.account.contacts.add(late.chatKey, { shareAddress: true });
        const message = await say(ann, late, "Early");
        await reaches(ann, message, "failed");
        expect((await stored(ann, message)).failure).toBe(NOT_JOINED);

        late.setOnline(true);
        await late.online();
        await ann.account.chats.retry(message);
        await world.settle();
        expect(await late.texts(ann)).toEqual(["Early"]);
        expect(late.account.contacts.nameOf(ann.chatKey)).toBe("Ann");
    });

    test("running out of one-time prekeys stops nobody", async () => {
        bob.setOnline(false);
        const senders = await Promise.all(
            Array.from({ length: 22 }, () => world.newPerson()),
        );
        for (const sender of senders) {
            await sender.account.contacts.add(bob.chatKey, {
                shareAddress: false,
            });
            await reaches(sender, await say(sender, bob, "Hi"), "sent");
        }
        bob.setOnline(true);
        await world.settle();
        expect(bob.account.history.conversations()).toHaveLength(22);
    });

    test("one's own key is no contact", async () => {
        await expect(
            ann.account.contacts.add(ann.chatKey, { shareAddress: false }),
        ).rejects.toThrow("your own");
    });
});
