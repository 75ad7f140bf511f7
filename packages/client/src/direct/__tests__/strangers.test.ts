import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { z } from "zod";

import { PASSCODE, until, World } from "@ecmw/testkit";
import { HOUR, MINUTE } from "@ecmw/wire";

import { defineKind } from "../../conversations/index.ts";
import { deviceLists } from "../../identity/index.ts";
import { MAX_WAITING_RECEIPTS } from "../payloadHandler.ts";
import { peerSessions } from "../sessions.ts";
import { MAX_STRANGER_DEVICES } from "../strangers.ts";

let world, ann, bob, sentByBob, confirmedByBob;
beforeEach(async () => {
    world = await World.start();
    [ann, bob] = [await world.newPerson(), await world.newPerson()];
    [sentByBob, confirmedByBob] = [[], []];
    bob.link.outgoing = (frame) => {
        if (frame.type === "send") sentByBob.push(frame);
        if (frame.type === "confirm") confirmedByBob.push(...frame.ids);
        return [frame];
    };
});
afterEach(() => world.close());

const add = (from, to) =>
    from.account.contacts.add(to.chatKey, { shareAddress: false });
const stateOf = async (message) =>
    (await ann.account.history.get(message)).state;

describe("someone who has shown no message", () => {
    const ping = defineKind("ping", z.object({}));
    let pings;
    beforeEach(async () => {
        pings = 0;
        bob.account.chats.onControlMessage(ping, () => void (pings += 1));
        await add(ann, bob);
        await ann.account.db.transact((tx) =>
            ann.account.chats.sendControlMessage(tx, bob.chatKey, ping, {}),
        );
        // The handshake, the profile and the control message.
        await until(() => confirmedByBob.length === 3);
    });

    test("gets no sign that the device is online, and their control messages do nothing", () => {
        expect(bob.account.messenger.outstanding).toBe(0);
        expect(sentByBob).toEqual([]);
        expect(pings).toBe(0);
    });

    test("gets every receipt once their request shows", async () => {
        await ann.account.chats.send(bob.chatKey, "Hello");
        await world.settle();
        expect(pings).toBe(1);
    });
});

test("a blocked person cannot draw an answer with an envelope that does not open", async () => {
    await world.befriend(ann, bob);
    await world.settle();
    await bob.account.contacts.setBlocked(ann.chatKey, true);
    sentByBob.length = 0;
    let damaged;
    ann.link.outgoing = (frame) => {
        if (frame.type !== "send") return [frame];
        ann.link.outgoing = null;
        const { ciphertext } = frame;
        return [
            { ...frame, ciphertext: ciphertext.with(100, ~ciphertext[100]) },
        ];
    };
    bob.link.incoming = (frame) => {
        if (frame.type === "message") damaged = frame.id;
        return [frame];
    };
    await ann.account.chats.send(bob.chatKey, "Are you there?");
    await until(() => confirmedByBob.includes(damaged));
    expect(bob.account.messenger.outstanding).toBe(0);
    expect(sentByBob).toEqual([]);
});

test("an account that keeps replacing its devices has sessions for ten at most", async () => {
    await world.befriend(ann, bob);
    // The first device may be removed before it has synced the contact by itself.
    await ann.account.sync.now();
    for (let count = 0; count < 12; count++) {
        const next = await world.newPerson({ phrase: ann.phrase });
        await next.account.enrolment.remove(
            ann.account.self.device.id,
            PASSCODE,
        );
        ann = next;
        await until(() => ann.account.contacts.get(bob.chatKey));
        await ann.account.chats.send(bob.chatKey, `${count}`);
        await until(async () => (await bob.texts(ann)).includes(`${count}`));
    }
    expect(bob.account.db.all(peerSessions)).toHaveLength(10);
});

test("receipts do not pile up for someone whose mailbox takes none", async () => {
    await world.befriend(ann, bob);
    await world.settle();
    bob.link.outgoing = (frame) => (frame.type === "send" ? [] : [frame]);
    for (let count = 0; count < MAX_WAITING_RECEIPTS + 10; count++) {
        await ann.account.chats.send(bob.chatKey, "Again");
        await world.idle();
    }
    expect(await bob.texts(ann)).toHaveLength(MAX_WAITING_RECEIPTS + 10);
    expect(bob.account.messenger.outstanding).toBe(MAX_WAITING_RECEIPTS);
});

describe("with every place for strangers taken", () => {
    let cat;
    const sessions = () => bob.account.db.all(peerSessions);
    const fill = async ({ asRequests }) => {
        cat = await world.newPerson();
        await add(cat, bob);
        await until(() => confirmedByBob.length === 2);
        const [real] = sessions();
        await bob.account.db.transact((tx) => {
            for (let count = 1; count < MAX_STRANGER_DEVICES; count++)
                tx.put(peerSessions, {
                    ...real,
                    chatKey: `0x${count}`,
                    withheld: [],
                });
            for (const { chatKey } of asRequests ? tx.all(peerSessions) : [])
                bob.account.history.ensureConversation(tx, chatKey);
        });
        await add(ann, bob);
        return ann.account.chats.send(bob.chatKey, "Hello");
    };

    test("one who has shown nothing is forgotten, to make room", async () => {
        const message = await fill({ asRequests: false });
        await until(async () => (await stateOf(message)) === "delivered");
        expect(sessions()).toHaveLength(MAX_STRANGER_DEVICES);
        expect(bob.account.contacts.profile(cat.chatKey)).toBeUndefined();
        expect(bob.account.db.peek(deviceLists, cat.chatKey)).toBeUndefined();
    });

    test("by requests, the next arrives after one of them is dealt with", async () => {
        const message = await fill({ asRequests: true });
        await until(() => confirmedByBob.length === 3);
        await until(async () => (await stateOf(message)) === "sent");
        expect(await bob.texts(ann)).toEqual([]);
        await bob.account.contacts.setBlocked(cat.chatKey, true);
        await ann.clock.advance(HOUR + MINUTE);
        await until(async () => (await stateOf(message)) === "delivered");
        expect(sessions()).toHaveLength(MAX_STRANGER_DEVICES);
    });
});
