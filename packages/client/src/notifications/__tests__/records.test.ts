import { afterEach, beforeEach, expect, test } from "vitest";

import { toHex } from "@ecmw/crypto";
import { PASSCODE, passTime, type Phone, until, World } from "@ecmw/testkit";
import { gather } from "@ecmw/testkit/communities";
import { SECOND } from "@ecmw/wire";
import { MAX_CHANNELS, MAX_COMMUNITIES } from "@ecmw/wire/communities";

import { contactRecords } from "../../contacts/index.ts";
import { TRIALS_WITHOUT_PASS } from "../mailListener.ts";
import { extract, kill, rungBy } from "./support.ts";

let world: World;
let ann: Phone;
let bob: Phone;

beforeEach(async () => {
    world = await World.start();
    [ann, bob] = [await world.newPerson(), await world.newPerson()];
    await world.befriend(ann, bob);
    await passTime(3 * SECOND);
});
afterEach(() => world.close());

function doorbellRows({ sqlite }: Phone): unknown[] {
    return sqlite
        .prepare("select name from meta where name like 'doorbell%'")
        .all();
}

test("the entry opens no key of the account and no name, and 2,000 contacts leave it small and give a stranger little to burn", async () => {
    const { id } = await gather(ann, [bob]);
    const { contacts, communities, db, self } = bob.account;
    await contacts.setBlocked(ann.chatKey, true);
    await db.transact((tx) => {
        const contact = tx.peek(contactRecords, ann.chatKey);
        for (let count = 0; count < 2000; count++)
            tx.put(contactRecords, {
                ...contact,
                blocked: false,
                publicKey: `0x04${toHex(bob.primitives.randomBytes(64))}`,
            });
    });
    const { keys, store } = {
        ...communities.parts.registry.get(id).credentials,
        store: communities.parts.registry.get(id).store,
    };
    const secrets = [
        self.accountSecret,
        self.chat.secret,
        self.chat.publicKey,
        self.device.transport.secret,
        self.device.signing.secret,
        keys.root,
        keys.signing.secret,
        store.state.epochs[0].key,
    ].map(toHex);
    await bob.client.lock();

    const extracted = (await extract(bob)).keys;
    expect(extracted.contacts).toHaveLength(2000);
    expect(extracted.communities).toMatchObject([{ id }]);
    const text = JSON.stringify(extracted, (_, value) =>
        value instanceof Uint8Array ? toHex(value) : value,
    );
    expect(
        [...secrets, ann.chatKey.slice(2), "Hikers"].filter((each) =>
            text.includes(each),
        ),
    ).toEqual([]);
    expect(bob.keystore.get("doorbell")).toHaveLength(64);

    await world.idle();
    const { hmacSha256 } = bob.primitives;
    let trials = 0;
    bob.primitives.hmacSha256 = (key, bytes) => (
        trials++,
        hmacSha256(key, bytes)
    );
    const junk = Array.from({ length: 200 }, (_, seq) => ({
        type: "waiting",
        id: toHex(bob.primitives.randomBytes(8)),
        seq,
        fromKey: bob.primitives.randomBytes(32),
        withoutPass: true,
    }));
    bob.link.inject(...junk);
    await passTime(SECOND);
    bob.primitives.hmacSha256 = hmacSha256;
    expect(trials).toBe(TRIALS_WITHOUT_PASS);
});

test("the record holds 2,000 contacts beside the most communities and channels", async () => {
    await gather(ann, [bob]);
    await bob.client.lock();
    const store = await extract(bob);
    const { communities, contacts } = store.keys;
    const [community] = communities;
    const channels = Array(MAX_CHANNELS).fill(community.channels[0]);
    await store.saveKeys({
        ...store.keys,
        communities: Array(MAX_COMMUNITIES).fill({ ...community, channels }),
        contacts: Array(2000).fill(contacts[0]),
    });
    expect((await extract(bob)).keys).toEqual(store.keys);
    const size = bob.sqlite
        .prepare("select length(value) from meta where name = 'doorbell keys'")
        .pluck()
        .get();
    expect(size).toBeLessThan(1_000_000);
});

test.each([
    [
        "notifications are turned off",
        () => bob.account.settings.update({ notifications: false }),
    ],
    ["the device is erased", () => bob.client.erase()],
    [
        "another device removes it",
        async () => {
            const { id } = bob.account.self.device;
            const tablet = await world.newPerson({ phrase: bob.phrase });
            await tablet.account.enrolment.remove(id, PASSCODE);
            await until(() => bob.client.status === "removed");
        },
    ],
])("the entry and its records go when %s", async (_, act) => {
    expect(doorbellRows(bob)).toHaveLength(2);
    await act();
    await passTime(3 * SECOND);
    expect([
        bob.keystore.has("doorbell"),
        doorbellRows(bob),
        bob.client.isListening,
    ]).toEqual([false, [], false]);
    await kill(bob);
    expect(bob.client.isListening).toBe(false);
});

test("it rings while the phone's own lock keeps the vault unreadable, and the vault opens when the app comes to the front", async () => {
    const bobKey = bob.chatKey;
    const events: boolean[] = [];
    bob.client.on("listening", () => events.push(bob.client.isListening));
    await bob.client.lock();
    await bob.client.unlock(PASSCODE);
    expect(events).toEqual([]);

    const read = bob.keystore.get.bind(bob.keystore);
    bob.keystore.get = (name) => {
        if (name !== "doorbell")
            throw new Error("User interaction is not allowed.");
        return read(name);
    };
    await bob.relaunch();
    expect(bob.client.status).toBe("damaged");
    expect(
        await rungBy(bob, () => ann.account.chats.send(bobKey, "Hello")),
    ).toHaveLength(1);
    bob.keystore.get = read;
    expect(await rungBy(bob, () => bob.client.setForeground(true))).toEqual([]);
    expect(bob.client.status).toBe("locked");
});
