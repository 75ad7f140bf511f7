import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { fromHex } from "@ecmw/crypto";
import { passTime, until, World } from "@ecmw/testkit";
import { BareSocket, mailFor } from "@ecmw/testkit/bare";
import { DAY, HOUR, SECOND } from "@ecmw/wire";
import { MAX_CIPHERTEXT_BYTES } from "@ecmw/wire/relay";

import { contactRecords } from "../records.ts";

let world, phone, tablet, cat, dan;
beforeEach(async () => {
    world = await World.start();
    phone = await world.newPerson({ name: "Ann" });
    [cat, dan] = [await world.newPerson(), await world.newPerson()];
    await world.befriend(phone, cat);
    await world.befriend(phone, dan);
    await phone.account.sync.now();
    tablet = await world.newPerson({ phrase: phone.phrase });
    await quiet();
});
afterEach(() => world.close());

const quiet = () => passTime(20 * SECOND);
const profileAt = (contact) => contact.account.contacts.profile(phone.chatKey);
const block = (device, contact, blocked = true) =>
    device.account.contacts.setBlocked(contact.chatKey, blocked);
const rename = (device, displayName) =>
    device.account.settings.update({ displayName });

/** Whether the server takes the pass that this contact holds. */
async function holdsPass(contact) {
    using socket = await BareSocket.anonymous(world.server.url);
    const pass = fromHex(profileAt(contact).pass);
    const mail = mailFor({ mailbox: phone.account.self.mailbox, pass }, 0);
    let arrived;
    phone.link.incoming = (frame) => {
        if (frame.id === mail.id) arrived = frame;
        return [frame];
    };
    await socket.ask(mail);
    return !(await until(() => arrived)).withoutPass;
}

const passHolders = async () => ({
    cat: await holdsPass(cat),
    dan: await holdsPass(dan),
});

describe("the pass", () => {
    test("a blocked contact fills only the strangers' quota, and a friend who was offline gets through", async () => {
        dan.setOnline(false);
        const waiting = await dan.account.chats.send(phone.chatKey, "Hello");
        await block(phone, cat);
        await quiet();
        phone.setOnline(false);

        using socket = await BareSocket.anonymous(world.server.url);
        const target = {
            mailbox: phone.account.self.mailbox,
            pass: fromHex(profileAt(cat).pass),
        };
        let stored = 0;
        for (const bytes of [MAX_CIPHERTEXT_BYTES, 200])
            while ((await socket.ask(mailFor(target, bytes))).type === "ack")
                stored += bytes;
        expect(stored).toBeLessThan(2 * 1024 * 1024);

        tablet.setOnline(false);
        dan.setOnline(true);
        await passTime(40 * SECOND);
        phone.setOnline(true);
        await until(async () => (await phone.texts(dan)).includes("Hello"));
        expect((await dan.account.history.get(waiting)).failure).toBeNull();
    });

    test("is taken from both when two devices each block one, one of them offline", async () => {
        const eve = await world.newPerson();
        await world.befriend(phone, eve);
        await quiet();
        tablet.setOnline(false);
        await block(tablet, dan);
        await block(phone, cat);
        await quiet();
        tablet.setOnline(true);
        await quiet();
        expect(await passHolders()).toEqual({ cat: false, dan: false });
        expect(await holdsPass(eve)).toBe(true);
    });

    test("stays replaced after a restore from the phrase, and comes back with an unblock", async () => {
        await block(phone, cat);
        await quiet();
        const restored = await world.newPerson({ phrase: phone.phrase });
        await quiet();
        expect(await passHolders()).toEqual({ cat: false, dan: true });
        await block(restored, cat, false);
        await quiet();
        expect(await passHolders()).toEqual({ cat: true, dan: true });
    });

    test("is taken from someone whom an earlier release blocked", async () => {
        const contact = phone.account.contacts.get(cat.chatKey);
        await phone.account.db.transact((tx) =>
            tx.put(contactRecords, { ...contact, blocked: true }),
        );
        await quiet();
        expect(await passHolders()).toEqual({ cat: false, dan: true });
    });

    test("reaches a contact who was away for longer than mail is kept, once they write", async () => {
        dan.setOnline(false);
        await block(phone, cat);
        await quiet();
        await world.advance(32 * DAY);
        await world.restartServer();
        await passTime(40 * SECOND);
        dan.setOnline(true);
        await dan.account.chats.send(phone.chatKey, "I'm back");
        await passTime(40 * SECOND);
        expect(await passHolders()).toEqual({ cat: false, dan: true });
    });

    test("blocking a stranger sends nothing", async () => {
        const stranger = await world.newPerson();
        await block(phone, stranger);
        expect(phone.account.messenger.outstanding).toBe(0);
    });
});

describe("a rename on two devices, one offline", () => {
    test.each([
        ["Zed", "Amy", HOUR],
        ["Amy", "Zed", HOUR],
        ["Zed", "Amy", -HOUR],
        ["Amy", "Zed", -HOUR],
        ["Zed", "Amy", 0],
        ["Amy", "Zed", 0],
    ])(
        "to %s and %s, %i ms apart, leaves contacts with the name that the devices show",
        async (online, offline, apart) => {
            tablet.setOnline(false);
            await (apart > 0 ? tablet : phone).clock.advance(Math.abs(apart));
            await Promise.all([rename(phone, online), rename(tablet, offline)]);
            await quiet();
            tablet.setOnline(true);
            await quiet();
            expect([
                phone.account.settings.values.displayName,
                tablet.account.settings.values.displayName,
                profileAt(cat).name,
                profileAt(dan).name,
            ]).toEqual(Array(4).fill(offline));
        },
    );
});

test("a later rename counts though its device is slow, and the other device does not repeat it", async () => {
    await phone.clock.advance(3 * HOUR);
    await rename(phone, "First");
    await quiet();
    const sent = [];
    phone.link.outgoing = (frame) => {
        if (frame.type === "send") sent.push(frame);
        return [frame];
    };
    await rename(tablet, "Second");
    await quiet();
    expect(profileAt(cat).name).toBe("Second");
    expect(sent).toEqual([]);
});
