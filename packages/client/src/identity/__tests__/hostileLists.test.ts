import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { passHash } from "@ecmw/crypto";
import { PASSCODE, randomBytes, until, World } from "@ecmw/testkit";
import { signList } from "@ecmw/testkit/bare";
import { newDatabase } from "@ecmw/testkit/servers";
import { encode, MINUTE } from "@ecmw/wire";
import {
    deviceListSchema,
    maxListVersion,
    publishIdentity,
} from "@ecmw/wire/identity";

import { openDatabase } from "../../../../../apps/server/src/database/open.ts";
import { deviceLists } from "../index.ts";

const CHANGED = "This person's devices changed.";

let database, world, ann, bob, annKey;
beforeEach(async () => {
    database = await newDatabase();
    world = await World.start({ database: database.url });
    [ann, bob] = [await world.newPerson(), await world.newPerson()];
    annKey = ann.chatKey;
    await world.befriend(ann, bob);
    await world.settle();
});
afterEach(async () => {
    await world.close();
    await database[Symbol.asyncDispose]();
});

const idOf = (phone) => phone.account.self.device.id;
const listOn = (phone) => phone.account.directory.get(annKey);
const idsOn = (phone) =>
    listOn(phone)
        .devices.map(({ id }) => id)
        .sort();
const restore = () => world.newPerson({ phrase: ann.phrase });
const reaches = async (phone, text) => {
    await bob.account.chats.send(annKey, text);
    await until(async () => (await phone.texts(bob)).includes(text));
};

/** The list that the phone knows, changed by someone who has the account's key. */
function forge(phone, changes) {
    const list = { ...deviceListSchema.parse(listOn(phone)), ...changes };
    const signed = signList(phone.account.self.chat, encode(list));
    return { ...list, chatKey: annKey, signed };
}

function publish(phone, { signed }) {
    const { socket, self } = phone.account;
    return socket.call(publishIdentity, {
        body: {
            list: signed,
            replaces: listOn(phone).version,
            passHash: passHash(phone.primitives, self.pass),
            prekeys: null,
        },
    });
}

/** Puts a list into the server's database, past its checks. */
function plant(account, { signed, version }) {
    return world.restartServer(async () => {
        const { close, db } = await openDatabase(database.url);
        await db
            .updateTable("accounts")
            .set({ device_list: encode(signed), list_version: version })
            .where("account", "=", account)
            .execute();
        await close();
    });
}

describe("a list version of 2^53 − 1", () => {
    const version = Number.MAX_SAFE_INTEGER;

    test("is refused by the server and by apps", async () => {
        const list = forge(ann, { version });
        await expect(publish(ann, list)).rejects.toMatchObject({
            code: "bad_list",
        });
        const { db, directory } = bob.account;
        expect(
            await db.transact((tx) =>
                directory.verifyAndKeep(tx, annKey, list.signed),
            ),
        ).toBeNull();
        expect(listOn(bob).version).toBe(listOn(ann).version);
    });

    test.each([
        ["took it", true],
        ["never saw it", false],
    ])(
        "that the server holds gives way to a restore, also for a contact who %s",
        async (_, tookIt) => {
            await ann.account.enrolment.rename(idOf(ann), "Renamed today");
            await bob.account.directory.fetch(annKey);
            const list = forge(ann, { version });
            const { account } = ann.account.self;
            if (tookIt)
                await bob.account.db.transact((tx) =>
                    tx.put(deviceLists, list),
                );
            await ann.relaunch();
            await plant(account, list);

            const fresh = await restore();
            await reaches(fresh, "Unstuck");
            expect(idsOn(bob)).toHaveLength(2);
        },
    );

    test("is mended by a device that took it", async () => {
        const list = forge(ann, { version });
        await ann.account.db.transact((tx) => tx.put(deviceLists, list));
        await plant(ann.account.self.account, list);
        await until(() => listOn(ann).version > 0);
        await reaches(ann, "Unstuck");
    });
});

test("the highest version that the server takes holds up the next list for minutes only", async () => {
    await publish(ann, forge(ann, { version: maxListVersion(world.now()) }));
    await world.advance(6 * MINUTE);
    const fresh = await restore();
    await reaches(fresh, "Still possible");
    await fresh.client.deleteAccount(PASSCODE);
});

test("new keys under a known device id are announced and not trusted, and the device takes its place back", async () => {
    const second = await restore();
    await reaches(second, "Before");
    await ann.account.devices.acknowledge([idOf(second)]);
    const genuine = listOn(second).devices;
    const [victim] = genuine;
    await ann.relaunch();
    const keys = {
        exchangeKey: randomBytes(32),
        transportKey: randomBytes(32),
    };
    await publish(
        second,
        forge(second, {
            devices: genuine.with(0, { ...victim, ...keys }),
            version: listOn(second).version + 1,
        }),
    );

    const lines = async () =>
        (await bob.messages(annKey)).filter(({ body }) => body === CHANGED)
            .length;
    const before = await lines();
    await bob.account.directory.fetch(annKey);
    expect(await lines()).toBe(before + 1);
    expect(listOn(bob).devices).toEqual(genuine);
    const announced = [{ id: victim.id, rekeyed: true }];
    await until(() => second.account.devices.newcomers.length > 0);
    expect(second.account.devices.newcomers).toMatchObject(announced);

    await ann.client.unlock(PASSCODE);
    await ann.online();
    expect(ann.account.devices.newcomers).toMatchObject(announced);
    await reaches(ann, "After");
    expect(await lines()).toBe(before + 1);
});

test("a server that shows a restoring phone an old list brings no removed phone back", async () => {
    const second = await restore();
    const [stolen, kept, old] = [idOf(ann), idOf(second), listOn(second)];
    const { account } = ann.account.self;
    await ann.relaunch();
    await second.account.enrolment.remove(stolen, PASSCODE);
    await reaches(second, "After the removal");
    await second.relaunch();
    await plant(account, old);
    await world.advance(24 * 60 * MINUTE);

    const fresh = await restore();
    expect(idsOn(fresh)).toContain(stolen);
    await reaches(fresh, "After the restore");
    const rightful = [kept, idOf(fresh)].sort();
    expect(idsOn(bob)).toEqual(rightful);

    await second.client.unlock(PASSCODE);
    await until(() => !idsOn(fresh).includes(stolen));
    const { devices } = await bob.account.directory.read(annKey);
    expect(devices.map(({ id }) => id).sort()).toEqual(rightful);
});

test("a removal counts even when its list comes after a newer one", async () => {
    const second = await restore();
    const fork = forge(second, { version: listOn(second).version + 5 });
    const { db, directory } = bob.account;
    await db.transact((tx) => directory.verifyAndKeep(tx, annKey, fork.signed));
    await second.account.enrolment.remove(idOf(ann), PASSCODE);
    await directory.fetch(annKey);
    expect(idsOn(bob)).toEqual([idOf(second)]);
});

describe("a phone that restores from an old list, and so signs a lower version than contacts hold,", () => {
    let fresh, old;
    beforeEach(async () => {
        old = listOn(ann);
        for (const name of ["One", "Two", "Three"])
            await ann.account.enrolment.rename(idOf(ann), name);
        await bob.account.directory.fetch(annKey);
        // The restored phone has its contacts only from the sync.
        await ann.account.sync.now();
        const { account } = ann.account.self;
        await ann.relaunch();
        await plant(account, old);
        fresh = await restore();
        expect(listOn(fresh).version).toBeLessThan(listOn(bob).version);
    });

    test("is heard", async () => {
        await fresh.account.chats.send(bob.chatKey, "It's me");
        await until(async () => (await bob.texts(annKey)).includes("It's me"));
        await reaches(fresh, "Welcome back");
    });

    test("is written to, and the list before it does not count again", async () => {
        const { db, directory } = bob.account;
        await directory.fetch(annKey);
        await db.transact((tx) =>
            directory.verifyAndKeep(tx, annKey, old.signed),
        );
        expect(idsOn(bob)).toEqual(idsOn(fresh));
        await reaches(fresh, "Found you");
    });
});

test("the list of a deleted account brings no device into the one that follows it", async () => {
    await ann.account.enrolment.rename(idOf(ann), "Renamed today");
    const { signed } = listOn(ann);
    await ann.client.deleteAccount(PASSCODE);
    const fresh = await restore();
    const { db, directory } = bob.account;
    await directory.fetch(annKey);
    await db.transact((tx) => directory.verifyAndKeep(tx, annKey, signed));
    expect(idsOn(bob)).toEqual([idOf(fresh)]);
});

test("a device that joins while this one is off the list is announced", async () => {
    const { devices, version } = listOn(ann);
    const intruder = { ...devices[0], id: "ab".repeat(16) };
    const lists = [[], [intruder]].map((devices, index) =>
        forge(ann, { devices, version: version + 1 + index }),
    );
    const { db, directory } = ann.account;
    ann.setOnline(false);
    for (const list of lists)
        await db.transact((tx) => directory.keep(tx, list));
    ann.setOnline(true);
    await ann.online();
    expect(ann.account.devices.newcomers).toMatchObject([{ id: intruder.id }]);
});
