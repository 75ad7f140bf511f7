import { expect, onTestFinished, test } from "vitest";

import { PASSCODE, passTime, randomBytes, until } from "@ecmw/testkit";
import { gather } from "@ecmw/testkit/communities";
import { DAY, MINUTE } from "@ecmw/wire";

import { definedCollections, ONLY } from "../../core/database/index.ts";
import { forgetPrefetch } from "../attachments/prefetchQueue.ts";
import { attachmentOf, fileParts, partKey, PREFETCH_BYTES } from "../index.ts";
import { tabletOf, twoFriends } from "./support.ts";

const scene = twoFriends();
const SMALL = 1000;
/** Three parts. */
const LARGE = 1_200_000;

/** Gives the message as the receiver has it, once all is quiet. */
async function sendFile(from, to, size, conversationId = to.chatKey) {
    const file = { bytes: randomBytes(size), name: "a.bin" };
    const sent = await from.account.files.send(conversationId, file);
    const ref =
        conversationId === to.chatKey
            ? { ...sent, conversationId: from.chatKey }
            : sent;
    const received = await until(() => to.account.history.get(ref));
    await passTime(1000);
    return received;
}

async function partsOn({ account }, message) {
    const keys = attachmentOf(message).blobNames.map((_, index) =>
        partKey(message, index),
    );
    return (await account.db.getMany(fileParts, keys)).length;
}

async function joinWifi(phone) {
    phone.link.isOnWifi = true;
    phone.client.networkChanged(true);
    await passTime(1000);
}

function lower(limits, name, bytes) {
    const before = limits[name];
    limits[name] = bytes;
    onTestFinished(() => void (limits[name] = before));
}

test("a small file is fetched at once and a large one on Wi-Fi, and both outlive the server's copy", async () => {
    const { ann, bob, world } = scene;
    const large = await sendFile(bob, ann, LARGE);
    const small = await sendFile(bob, ann, SMALL);
    expect([await partsOn(ann, small), await partsOn(ann, large)]).toEqual([
        1, 0,
    ]);
    await joinWifi(ann);
    ann.link.isOnWifi = false;
    const missed = await sendFile(bob, ann, LARGE);
    expect(await ann.account.files.isDropped(missed)).toBe(false);

    await world.advance(32 * DAY);
    await passTime(MINUTE);
    const { files } = ann.account;
    expect(await files.read(small)).toHaveLength(SMALL);
    expect(await files.read(large)).toHaveLength(LARGE);
    expect(await files.isDropped(large)).toBe(false);
    expect(await files.isDropped(missed)).toBe(true);
    await expect(files.read(missed)).rejects.toThrow("no longer on the server");
});

test("nothing of a stranger's, a blocked contact's or a channel member's is fetched", async () => {
    const { ann, bob, world } = scene;
    const { general } = await gather(bob, [ann]);
    const posted = await sendFile(bob, ann, SMALL, general);
    const blocked = await sendFile(bob, ann, LARGE);
    await ann.account.contacts.setBlocked(bob.chatKey, true);
    const cem = await world.newPerson();
    await cem.account.contacts.add(ann.chatKey, { shareAddress: false });
    const request = await sendFile(cem, ann, SMALL);
    await joinWifi(ann);
    for (const message of [posted, blocked, request])
        expect(await partsOn(ann, message)).toBe(0);

    await ann.account.contacts.add(cem.chatKey, { shareAddress: false });
    await until(async () => (await partsOn(ann, request)) === 1);
});

test("one's own files reach one's other devices", async () => {
    const { ann, bob, world } = scene;
    const tablet = await tabletOf(world, ann);
    await joinWifi(tablet);
    const sent = await sendFile(ann, tablet, LARGE, bob.chatKey);
    expect(await partsOn(tablet, sent)).toBe(3);
});

test("it goes on after a restart from the part where it stopped, one request at a time", async () => {
    const { ann, bob } = scene;
    const files = [
        await sendFile(bob, ann, LARGE),
        await sendFile(bob, ann, LARGE),
    ];
    const fetched = [];
    let [allowed, open, mostOpen] = [2, 0, 0];
    ann.link.intercept = async (request, forward) => {
        if (!request.url.includes("/blobs/")) return forward(request);
        if (fetched.length === allowed) return "unreachable";
        fetched.push(request.url);
        mostOpen = Math.max(mostOpen, ++open);
        return forward(request).finally(() => open--);
    };
    await joinWifi(ann);
    expect(await partsOn(ann, files[0])).toBe(2);
    allowed = Infinity;
    await ann.restart();
    await until(async () => (await partsOn(ann, files[1])) === 3);
    expect([fetched.length, new Set(fetched).size, mostOpen]).toEqual([
        6, 6, 1,
    ]);
});

test("a contact's unopened files stay within a budget, which opening or deleting one frees", async () => {
    const { ann, bob } = scene;
    lower(PREFETCH_BYTES.stored, "contact", 2_000_000);
    await joinWifi(ann);
    const files = [];
    for (let count = 0; count < 3; count++)
        files.push(await sendFile(bob, ann, LARGE));
    const held = async () => {
        await passTime(1000);
        return Promise.all(files.map((file) => partsOn(ann, file)));
    };
    expect(await held()).toEqual([3, 0, 0]);
    await ann.account.files.read(files[0]);
    expect(await held()).toEqual([3, 3, 0]);
    await ann.account.chats.deleteLocally(files[1]);
    expect(await held()).toEqual([3, 0, 3]);
});

test("sending and retracting files cannot use more than a day's mobile data", async () => {
    const { ann, bob, world } = scene;
    lower(PREFETCH_BYTES.daily, "metered", 600_000);
    const first = await sendFile(bob, ann, 500_000);
    await bob.account.retractions.deleteForEveryone({
        ...first,
        conversationId: ann.chatKey,
    });
    const second = await sendFile(bob, ann, 500_000);
    expect(await partsOn(ann, second)).toBe(0);
    await world.advance(DAY);
    await until(async () => (await partsOn(ann, second)) === 1);
});

test("a file that arrived late and was dropped since says so, and holds up no other", async () => {
    const { ann, bob, world } = scene;
    const annKey = ann.chatKey;
    await ann.client.lock();
    const file = { bytes: randomBytes(LARGE), name: "a.bin" };
    const sent = await bob.account.files.send(annKey, file);
    await until(
        async () => (await bob.account.history.get(sent)).state === "sent",
    );
    await world.advance(20 * DAY);
    await ann.client.unlock(PASSCODE);
    const old = await until(() =>
        ann.account.history.get({ ...sent, conversationId: bob.chatKey }),
    );
    await world.advance(12 * DAY);
    const fresh = await sendFile(bob, ann, LARGE);
    await joinWifi(ann);
    expect(await ann.account.files.isDropped(old)).toBe(true);
    expect(await partsOn(ann, fresh)).toBe(3);
});

test("files that were waiting before the update are fetched too", async () => {
    const { ann, bob } = scene;
    const file = await sendFile(bob, ann, LARGE);
    const marker = definedCollections().find(
        ({ name }) => name === "prefetchesIndexed",
    );
    await ann.account.db.transact(async (tx) => {
        await forgetPrefetch(tx, file);
        tx.delete(marker, ONLY);
    });
    ann.link.isOnWifi = true;
    await ann.restart();
    await until(async () => (await partsOn(ann, file)) === 3);
});
