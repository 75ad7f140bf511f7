import { afterAll, beforeAll, expect, test } from "vitest";

import { networkLink } from "@ecmw/client/core/transport";
import { PASSCODE, randomBytes, until, World } from "@ecmw/testkit";
import { enrolBare } from "@ecmw/testkit/bare";
import { gather, post, removeFrom } from "@ecmw/testkit/communities";
import { TEST_POSTGRES } from "@ecmw/testkit/servers";
import { HOUR, isRefusal, MINUTE, SERVER_FULL } from "@ecmw/wire";
import { deleteIdentity } from "@ecmw/wire/privacy";
import { writeSync } from "@ecmw/wire/sync";

const KIB = 1024;
/** Over 8 KiB as it travels. */
const LONG = "語".repeat(4000);

let ann, bob, cem, flooders, hikers, world;

const from = (address) => ({
    ...networkLink,
    request: (request) =>
        networkLink.request({
            ...request,
            headers: { ...request.headers, "x-forwarded-for": address },
        }),
});

/** Stores a sync blob under a new identity. False if either is refused for lack of room. */
async function storeFrom(address, bytes) {
    try {
        const [{ http }] = await enrolBare(world.server.url, 1, from(address));
        flooders.push(http);
        await http.call(writeSync, {
            body: { blob: randomBytes(bytes), replaces: null },
        });
        return true;
    } catch (error) {
        if (isRefusal(error, SERVER_FULL)) return false;
        throw error;
    }
}

/** Returns the bytes that the address could store. */
async function takeAll(address, largest) {
    let taken = 0;
    for (let bytes = largest; bytes >= 9 * KIB; bytes /= 2)
        while (await storeFrom(address, bytes)) taken += bytes;
    return taken;
}

beforeAll(async () => {
    world = await World.start({
        date: Date.now(),
        recordBytes: 8 * KIB * KIB,
        trustedProxies: ["127.0.0.1"],
    });
    [ann, bob, cem] = [
        await world.newPerson(),
        await world.newPerson(),
        await world.newPerson(),
    ];
    await world.befriend(ann, bob);
    hikers = await gather(ann, [bob, cem]);
    flooders = [];
});
afterAll(() => world.close());

const failureOf = (phone, message) =>
    until(
        async () => (await phone.account.history.get(message)).failure,
        5 * MINUTE,
    );

// The tests follow one flood from its start to its end.
test("one address cannot fill the server, however many identities it makes", async () => {
    await takeAll("10.0.0.1", 576 * KIB);
    await world.advance(MINUTE);
    await post(ann, hikers.general, LONG, [bob]);
    await world.newPerson();
});

test("many addresses stop what is large or new, which says why", async () => {
    for (let n = 1, largest = 576 * KIB; largest >= 9 * KIB; n++) {
        while (largest >= 9 * KIB && !(await storeFrom(`10.${n}.0.1`, largest)))
            largest /= 2;
        expect(n).toBeLessThan(100);
    }
    await world.advance(MINUTE);

    const long = await ann.account.chats.send(
        hikers.general,
        `${LONG.slice(1)}!`,
    );
    expect(await failureOf(ann, long)).toMatch("short of storage");
    const direct = await ann.account.chats.send(bob.chatKey, LONG);
    expect(await failureOf(ann, direct)).toBe("The server is short of storage");
    await expect(
        bob.account.communities.create({
            image: randomBytes(50 * KIB),
            name: "Cooks",
        }),
    ).rejects.toThrow("short of storage");

    for (let n = 0; n < 150; n++)
        await bob.account.browser.bookmarks.add(
            `https://${n}.example/${"a".repeat(200)}`,
            "A site",
        );
    await until(() => bob.account.sync.problem === SERVER_FULL);
    const newcomer = await world.newPhone();
    await newcomer.setUp();
    await until(() => newcomer.account.enrolment.isWaitingForRoom);
});

test("short messages, a removal and a deletion still go through", async () => {
    await bob.account.chats.send(ann.chatKey, "Still here");
    await until(async () => (await ann.texts(bob)).includes("Still here"));
    const short = await post(ann, hikers.general, "Short", [bob]);
    await ann.account.retractions.deleteForEveryone(short);
    await until(
        async () => !(await bob.texts(hikers.general)).includes("Short"),
    );

    await removeFrom(ann, hikers.id, cem);
    await until(
        () => cem.account.communities.detail(hikers.id).status === "removed",
    );
    await cem.client.deleteAccount(PASSCODE);
    expect(cem.client.status).toBe("empty");
});

test("once there is room, what was refused goes through", async () => {
    for (const http of flooders)
        await http.call(deleteIdentity, { body: { notices: [] } });
    // PostgreSQL frees the pages in its daily rewrite.
    await world.advance(TEST_POSTGRES ? 25 * HOUR : MINUTE);
    await world.advance(2 * MINUTE);
    await world.phones.at(-1).online();
    await until(() => bob.account.sync.problem === null);
    for (const conversation of [bob.chatKey, hikers.general])
        for (const message of await ann.messages(conversation))
            if (message.state === "failed")
                await ann.account.chats.retry(message);
    await until(async () => (await bob.texts(ann)).includes(LONG));
    await until(async () =>
        (await bob.texts(hikers.general)).includes(`${LONG.slice(1)}!`),
    );
});
