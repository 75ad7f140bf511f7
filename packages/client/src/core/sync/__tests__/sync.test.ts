import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, expect, test } from "vitest";
import { z } from "zod";

import { derive, labelled, pad, sealBox, utf8 } from "@ecmw/crypto";
import { until, World } from "@ecmw/testkit";
import { encode } from "@ecmw/wire";
import { readSync, writeSync } from "@ecmw/wire/sync";

import { defineCollection } from "../../database/index.ts";

const noteSchema = z.object({ id: z.string(), text: z.string() });
const notes = defineCollection({
    name: "testNotes",
    schema: noteSchema,
    resident: true,
    key: ({ id }) => id,
});

let folder, world, phone, tablet;
beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), "ecmw-sync-"));
    world = await World.start({ database: join(folder, "server.db") });
    phone = await world.newPerson();
    tablet = await world.newPerson({ phrase: phone.phrase });
});
afterEach(async () => {
    await world.close();
    rmSync(folder, { recursive: true });
});

const put = (device, note, collection = notes) =>
    device.account.db.transact((tx) => tx.put(collection, note));
const drop = (device, id) =>
    device.account.db.transact((tx) => tx.delete(notes, id));
const served = () => phone.account.socket.call(readSync, { params: {} });

function shareNotes(...devices) {
    for (const device of devices) device.account.sync.register(notes);
}

async function syncInOrder(...devices) {
    for (const device of devices) await device.account.sync.now();
}

async function replaceBlob(blob) {
    await until(async () => {
        const body = { replaces: (await served()).tag, blob };
        return phone.account.socket.call(writeSync, { body }).then(
            () => true,
            () => false,
        );
    });
}

test("a change reaches the other device by itself", async () => {
    await phone.account.settings.update({ currency: "EUR" });
    await until(() => tablet.account.settings.values.currency === "EUR");
    await until(() =>
        phone.account.sync.lastSyncAt(tablet.account.self.device.id),
    );
});

test("one phone blocks C while the other, offline, renames D: both changes are on both", async () => {
    const [c, d] = [await world.newPerson(), await world.newPerson()];
    await world.befriend(phone, c);
    await world.befriend(phone, d);
    await syncInOrder(phone, tablet);

    tablet.setOnline(false);
    await phone.account.contacts.setBlocked(c.chatKey, true);
    await phone.account.sync.now();
    await tablet.account.contacts.setNickname(d.chatKey, "Dee");
    await tablet.account.contacts.setNickname(c.chatKey, "Cee");
    await tablet.restart();
    tablet.setOnline(true);

    await until(() => phone.account.contacts.get(d.chatKey).nickname);
    for (const { account } of [phone, tablet]) {
        expect(account.contacts.nameOf(d.chatKey)).toBe("Dee");
        expect(account.contacts.get(c.chatKey)).toMatchObject({
            blocked: true,
            nickname: "Cee",
        });
    }
});

test("a record made on both devices keeps what each one chose", async () => {
    const stranger = await world.newPerson();
    tablet.setOnline(false);
    await phone.account.contacts.setBlocked(stranger.chatKey, true);
    await phone.account.settings.update({
        currency: "EUR",
        notifications: false,
    });
    await phone.account.sync.now();
    await tablet.account.contacts.setNickname(stranger.chatKey, "Spam");
    await tablet.account.settings.update({ autoLockMinutes: 0 });
    tablet.setOnline(true);
    await syncInOrder(tablet, phone);

    for (const { account } of [phone, tablet]) {
        expect(account.contacts.get(stranger.chatKey)).toMatchObject({
            blocked: true,
            nickname: "Spam",
        });
        expect(account.settings.values).toMatchObject({
            autoLockMinutes: 0,
            currency: "EUR",
            notifications: false,
        });
    }
});

test("a deletion beats an offline edit, and the record can be added again", async () => {
    shareNotes(phone, tablet);
    await put(phone, { id: "a", text: "first" });
    await syncInOrder(phone, tablet);
    tablet.setOnline(false);
    await drop(phone, "a");
    await phone.account.sync.now();
    await put(tablet, { id: "a", text: "edited" });
    tablet.setOnline(true);
    await syncInOrder(tablet, phone);
    expect(phone.account.db.all(notes)).toEqual([]);
    expect(tablet.account.db.all(notes)).toEqual([]);

    await put(tablet, { id: "a", text: "again" });
    await syncInOrder(tablet, phone);
    expect(phone.account.db.all(notes)).toEqual([{ id: "a", text: "again" }]);
});

test("reading on one device clears the unread count on the other", async () => {
    const friend = await world.newPerson();
    await world.befriend(friend, phone);
    await friend.account.chats.send(phone.chatKey, "Hello");
    const unread = ({ account }) =>
        account.history.conversation(friend.chatKey)?.unreadCount;
    await until(() => unread(phone) === 1 && unread(tablet) === 1);
    await phone.account.history.markRead(friend.chatKey);
    await until(() => unread(tablet) === 0);
});

test("the phrase alone brings back contacts, their names and settings, but no stranger's profile", async () => {
    const friend = await world.newPerson({ name: "Friend" });
    const stranger = await world.newPerson({ name: "Stranger" });
    await world.befriend(phone, friend, { shareAddress: true });
    await stranger.account.contacts.add(phone.chatKey, { shareAddress: true });
    await stranger.account.chats.send(phone.chatKey, "Hello");
    await until(() => phone.account.contacts.profile(stranger.chatKey));
    await phone.account.settings.update({ displayName: "Me" });
    await world.settle();
    await phone.account.sync.now();
    for (const device of [phone, tablet, stranger]) device.setOnline(false);

    const { account } = await world.newPerson({ phrase: phone.phrase });
    await until(() => account.sync.lastSyncAt());
    expect(account.settings.values.displayName).toBe("Me");
    expect(account.contacts.relation(friend.chatKey)).toBe("accepted");
    expect(account.contacts.profile(friend.chatKey)).toMatchObject({
        name: "Friend",
        address: friend.account.self.address,
    });
    expect(account.contacts.profile(stranger.chatKey)).toBeUndefined();
});

test("the server holds padded ciphertext", async () => {
    await phone.account.settings.update({ displayName: "Rosalind" });
    await phone.account.sync.now();
    const { blob } = await served();
    expect(blob.length).toBe(8192 + 29);
    expect(Buffer.from(blob).includes("Rosalind")).toBe(false);
});

test("a server restored from a backup undoes nothing, and gets the newer state back", async () => {
    shareNotes(phone, tablet);
    await put(phone, { id: "kept", text: "old" });
    await put(phone, { id: "deleted", text: "old" });
    await syncInOrder(phone, tablet);
    const [live, backup] = ["server.db", "backup.db"].map((name) =>
        join(folder, name),
    );
    await world.restartServer(() => copyFileSync(live, backup));
    await put(phone, { id: "kept", text: "new" });
    await drop(phone, "deleted");
    await until(() => tablet.account.db.peek(notes, "kept").text === "new");

    await world.restartServer(() => copyFileSync(backup, live));
    const restored = await world.newPerson({ phrase: phone.phrase });
    shareNotes(restored);
    await restored.account.sync.now();
    await until(() => restored.account.db.peek(notes, "kept")?.text === "new");
    for (const { account } of [phone, restored])
        expect(account.db.all(notes)).toEqual([{ id: "kept", text: "new" }]);
});

test("a blob that does not open changes nothing and is replaced", async () => {
    await phone.account.settings.update({ currency: "CHF" });
    await syncInOrder(phone, tablet);
    await replaceBlob(utf8("not a blob"));
    await phone.account.sync.now();
    expect(phone.account.settings.values.currency).toBe("CHF");
    const restored = await world.newPerson({ phrase: phone.phrase });
    await until(() => restored.account.settings.values.currency === "CHF");
});

test("a blob in a newer format is left alone", async () => {
    const { account, primitives } = phone;
    const { self, settings, sync } = account;
    const newer = sealBox(
        primitives,
        derive(primitives, self.accountSecret, "sync"),
        pad(encode({ format: 2 })),
        labelled("sync blob"),
    );
    await replaceBlob(newer);
    await settings.update({ currency: "GBP" });
    await sync.now();
    expect(sync.problem).toBe("outdated");
    expect((await served()).blob).toEqual(newer);
    expect(settings.values.currency).toBe("GBP");
});

test("a device passes on collections that it does not know, and applies them once it does", async () => {
    shareNotes(phone);
    await put(phone, { id: "a", text: "from a newer release" });
    await phone.account.sync.now();
    phone.setOnline(false);
    await tablet.account.settings.update({ currency: "EUR" });
    await tablet.account.sync.now();
    expect(tablet.account.db.all(notes)).toEqual([]);

    const restored = await world.newPerson({ phrase: phone.phrase });
    shareNotes(tablet, restored);
    await syncInOrder(tablet, restored);
    for (const { account } of [tablet, restored])
        expect(account.db.peek(notes, "a").text).toBe("from a newer release");
});

test("an older release keeps the fields that a newer one added", async () => {
    const pinned = { ...notes, schema: noteSchema.extend({ pin: z.int() }) };
    phone.account.sync.register(pinned);
    shareNotes(tablet);
    await put(phone, { id: "a", text: "first", pin: 3 }, pinned);
    await syncInOrder(phone, tablet);
    await put(tablet, { id: "a", text: "second" });
    await syncInOrder(tablet, phone);
    expect(phone.account.db.all(pinned)).toEqual([
        { id: "a", text: "second", pin: 3 },
    ]);
});

test("a newer release migrates old entries, and an older one leaves migrated entries alone", async () => {
    const titled = {
        ...notes,
        schema: z.object({ id: z.string(), title: z.string() }),
        migrations: [({ id, text }) => ({ id, title: text })],
    };
    phone.account.sync.register(titled);
    shareNotes(tablet);
    await put(tablet, { id: "a", text: "old shape" });
    await syncInOrder(tablet, phone);
    expect(phone.account.db.peek(titled, "a").title).toBe("old shape");

    await put(phone, { id: "a", title: "new shape" }, titled);
    await syncInOrder(phone, tablet, phone);
    expect(phone.account.db.peek(titled, "a").title).toBe("new shape");
    expect(tablet.account.db.peek(notes, "a").text).toBe("old shape");
});

test("more than the server takes is reported, loses nothing, and syncs once it fits", async () => {
    shareNotes(phone, tablet);
    for (const id of "abcde")
        await put(phone, { id, text: id.repeat(1024 * 1024) });
    await phone.account.sync.now();
    expect(phone.account.sync.problem).toBe("too_large");
    expect(phone.account.db.all(notes)).toHaveLength(5);

    for (const id of "abcd") await drop(phone, id);
    await syncInOrder(phone, tablet);
    expect(phone.account.sync.problem).toBeNull();
    expect(tablet.account.db.all(notes).map(({ id }) => id)).toEqual(["e"]);
});

test("a write that did not see the newest blob is refused", async () => {
    await phone.account.settings.update({ currency: "EUR" });
    await phone.account.sync.now();
    for (const replaces of [null, "00".repeat(32)]) {
        await expect(
            phone.account.socket.call(writeSync, {
                body: { replaces, blob: utf8("stale") },
            }),
        ).rejects.toMatchObject({ code: "sync_changed", status: 409 });
    }
});
