import { afterEach, beforeEach, expect, test } from "vitest";

import { PASSCODE, until, World } from "@ecmw/testkit";
import { DAY, encode } from "@ecmw/wire";

import { MAX_RETIRED_PREKEYS, prekeySecrets } from "../index.ts";

let world, ann, bob;
beforeEach(async () => {
    world = await World.start();
    [ann, bob] = [
        await world.newPerson({ deviceName: "First" }),
        await world.newPerson(),
    ];
    await world.befriend(ann, bob);
    await world.settle();
});
afterEach(() => world.close());

const idOf = (phone) => phone.account.self.device.id;
const reaches = (phone, message, state) =>
    until(
        async () => (await phone.account.history.get(message)).state === state,
    );

test("a restore gives the same keys and a second device, which the contact is told of and writes to", async () => {
    const second = await world.newPerson({
        deviceName: "Second",
        phrase: ann.phrase,
    });
    expect([second.chatKey, second.account.self.address]).toEqual([
        ann.chatKey,
        ann.account.self.address,
    ]);
    expect(second.account.enrolment.devices).toMatchObject([
        { isCurrent: false, name: "First" },
        { isCurrent: true, name: "Second" },
    ]);
    await until(() => ann.account.enrolment.devices.length === 2);
    await bob.account.chats.send(ann.chatKey, "To both");
    await world.settle();
    await ann.account.chats.send(bob.chatKey, "From the first");
    await world.settle();

    expect(await second.messages(bob)).toMatchObject([
        { body: "To both" },
        { body: "From the first", state: "delivered" },
    ]);
    expect((await bob.messages(ann)).map(({ body }) => body)).toContain(
        "This person's devices changed.",
    );
});

test("a sixth device gets in once another device has freed a place", async () => {
    const others = [];
    while (others.length < 4)
        others.push(await world.newPerson({ phrase: ann.phrase }));
    const sixth = await world.newPhone();
    await sixth.setUp(ann.phrase);
    await until(() => sixth.account.enrolment.state === "full");
    await ann.account.enrolment.remove(idOf(others[0]), PASSCODE);
    await sixth.online();
    expect(sixth.account.enrolment.devices).toHaveLength(5);
});

test("a sixth device waits until one is evicted, and the evicted one keeps only its seed", async () => {
    for (let count = 2; count <= 5; count++)
        await world.newPerson({ phrase: ann.phrase });
    const [sixth, annKey] = [await world.newPhone(), ann.chatKey];
    await sixth.setUp(ann.phrase);
    await until(() => sixth.account.enrolment.state === "full");
    await sixth.account.enrolment.remove(idOf(ann), PASSCODE);
    await sixth.online();
    await until(() => ann.client.status === "removed");

    expect(sixth.account.enrolment.devices).toHaveLength(5);
    expect(
        ann.sqlite.prepare("select count(*) as count from records").get().count,
    ).toBe(0);
    expect((await ann.client.vault.revealPhrase(PASSCODE)).phrase).toBe(
        ann.phrase,
    );
    await ann.relaunch();
    expect(ann.client.status).toBe("removed");
    await ann.client.rejoin(PASSCODE);
    expect(ann.chatKey).toBe(annKey);
});

test("a message that waited for an evicted device fails, and goes to the new one only on Retry", async () => {
    ann.setOnline(false);
    const message = await bob.account.chats.send(
        ann.chatKey,
        "For the old phone",
    );
    await reaches(bob, message, "sent");
    const fresh = await world.newPerson({ phrase: ann.phrase });
    await fresh.account.enrolment.remove(idOf(ann), PASSCODE);
    await reaches(
        bob,
        await bob.account.chats.send(ann.chatKey, "For the new phone"),
        "delivered",
    );
    await reaches(bob, message, "failed");
    expect(await fresh.texts(bob)).toEqual(["For the new phone"]);

    await bob.account.chats.retry(message);
    await reaches(bob, message, "delivered");
});

test("a list built on an old one that the server showed erases nobody's chats", async () => {
    const oldList = ann.account.directory.get(ann.chatKey);
    const second = await world.newPerson({ phrase: ann.phrase });
    const third = await world.newPhone();
    third.setOnline(false);
    await third.setUp(ann.phrase);
    third.clock.wrongBy = 2 * DAY;
    let forked;
    third.link.intercept = async (request) => {
        if (request.method === "POST") forked = request;
        return {
            body: encode(
                request.method === "GET"
                    ? { list: oldList.signed, notice: null }
                    : undefined,
            ),
            serverTime: 0,
            status: 200,
        };
    };
    third.setOnline(true);
    await until(() => forked && third.account.enrolment.state === "enrolled");
    third.setOnline(false);

    const { db, directory } = second.account;
    await db.transact((tx) =>
        directory.verifyAndKeep(
            tx,
            ann.chatKey,
            third.account.directory.get(ann.chatKey).signed,
        ),
    );
    await until(() => second.account.enrolment.devices.length === 3);
    expect(second.client.status).toBe("unlocked");
});

test("an older device list is not taken back", async () => {
    const older = ann.account.directory.get(ann.chatKey);
    await world.newPerson({ phrase: ann.phrase });
    const newer = await bob.account.directory.fetch(ann.chatKey);
    await bob.account.db.transact((tx) =>
        bob.account.directory.verifyAndKeep(tx, ann.chatKey, older.signed),
    );
    expect(bob.account.directory.get(ann.chatKey).version).toBe(newer.version);
});

test("however fast prekeys are used up, only so many old ones are kept", async () => {
    const { db, prekeys } = bob.account;
    const [sample] = db.all(prekeySecrets);
    await db.transact((tx) => {
        for (let age = 1; age <= 2 * MAX_RETIRED_PREKEYS; age++) {
            const createdAt = sample.createdAt - age;
            tx.put(prekeySecrets, {
                ...sample,
                id: `${age}`,
                createdAt,
                retiredAt: createdAt,
            });
        }
    });
    await prekeys.acknowledge(await prekeys.renew());
    const retired = db
        .all(prekeySecrets)
        .filter(({ retiredAt }) => retiredAt !== null);
    expect(retired).toHaveLength(MAX_RETIRED_PREKEYS);
    expect(retired.map(({ id }) => id)).toContain(sample.id);
});

test("a phone whose date is a year wrong still joins and writes", async () => {
    const cat = await world.newPhone();
    cat.clock.wrongBy = -365 * DAY;
    await cat.setUp();
    await cat.account.contacts.add(bob.chatKey, { shareAddress: false });
    await reaches(
        cat,
        await cat.account.chats.send(bob.chatKey, "From last year"),
        "delivered",
    );
    expect(await bob.texts(cat)).toEqual(["From last year"]);
});
