import { afterEach, beforeEach, expect, test } from "vitest";

import { PASSCODE, until, World } from "@ecmw/testkit";

import { StillListedError } from "../index.ts";

let world, ann, bob;
beforeEach(async () => {
    world = await World.start();
    ann = await world.newPerson({ deviceName: "Phone" });
    bob = await world.newPerson();
    await world.befriend(ann, bob);
    await world.settle();
});
afterEach(() => world.close());

const idOf = (phone) => phone.account.self.device.id;
const restore = (deviceName = "Phone") =>
    world.newPerson({ deviceName, phrase: ann.phrase });
const titlesOn = (phone) =>
    phone.account.devices.list.map(({ title }) => title);
const askedOn = (phone) =>
    phone.account.devices.list
        .filter(({ isUnconfirmed }) => isUnconfirmed)
        .map(({ id }) => id);

test("a restore asks of each earlier device, across restarts, until it is confirmed or removed", async () => {
    const tablet = await restore("Tablet");
    const fresh = await restore("Fresh");
    const [lost, kept] = [idOf(ann), idOf(tablet)];
    expect(askedOn(ann)).toEqual([]);
    await fresh.restart();
    expect(askedOn(fresh).sort()).toEqual([lost, kept].sort());

    await fresh.account.devices.confirm(kept);
    await fresh.account.enrolment.remove(lost, PASSCODE);
    expect(askedOn(fresh)).toEqual([]);
    expect(titlesOn(fresh)).toEqual(["Fresh", "Tablet"]);
});

test("removing a device takes the passcode", async () => {
    const second = await restore();
    for (const passcode of ["000000", ""])
        await expect(
            second.account.enrolment.remove(idOf(ann), passcode),
        ).rejects.toThrow(/passcode/i);
    expect(
        (await bob.account.directory.fetch(ann.chatKey)).devices,
    ).toHaveLength(2);
});

test("devices of one name are told apart, and a new name reaches the others but no contact's chat", async () => {
    const second = await restore();
    await until(() => titlesOn(ann).length === 2);
    expect(new Set(titlesOn(ann)).size).toBe(2);
    expect(titlesOn(second).reverse()).toEqual(titlesOn(ann));
    await bob.account.directory.fetch(ann.chatKey);
    const lines = await bob.messages(ann);

    const { enrolment } = second.account;
    await expect(enrolment.rename(idOf(ann), " \u200b")).rejects.toThrow(
        "a name",
    );
    await expect(enrolment.rename(idOf(ann), "x".repeat(41))).rejects.toThrow(
        "40",
    );
    const name = "𠮷".repeat(40);
    await enrolment.rename(idOf(ann), ` ${name}\n`);
    await until(() => titlesOn(ann)[0] === name);
    expect(titlesOn(second)).toEqual(["Phone", name]);
    await bob.account.directory.fetch(ann.chatKey);
    expect(await bob.messages(ann)).toEqual(lines);
});

test("an erased device leaves the list", async () => {
    const second = await restore("Second");
    const shown = [];
    ann.client.on("status", () => shown.push(ann.client.status));
    await expect(ann.client.eraseDevice("000000")).rejects.toThrow(/passcode/);
    await ann.client.eraseDevice(PASSCODE);
    expect(shown).toEqual(["loading", "empty"]);
    await until(() => titlesOn(second).join() === "Second");
});

test("after the last device is erased a message fails at once, and reaches a restored phone on Retry", async () => {
    const { chatKey } = ann;
    await ann.client.eraseDevice(PASSCODE);
    const message = await bob.account.chats.send(chatKey, "Anyone?");
    await until(
        async () =>
            (await bob.account.history.get(message)).failure ===
            "This person has no device now",
    );

    const fresh = await restore("Fresh");
    expect(titlesOn(fresh)).toEqual(["Fresh"]);
    await bob.account.chats.retry(message);
    await until(async () => (await fresh.texts(bob)).join() === "Anyone?");
});

test("offline, a device is erased only if it may stay on the list", async () => {
    ann.setOnline(false);
    await expect(ann.client.eraseDevice(PASSCODE)).rejects.toThrow(
        StillListedError,
    );
    expect(ann.client.status).toBe("unlocked");
    await ann.client.eraseDevice(PASSCODE, { evenIfListed: true });
    expect(ann.client.status).toBe("empty");
    expect(askedOn(await restore())).toHaveLength(1);
});
