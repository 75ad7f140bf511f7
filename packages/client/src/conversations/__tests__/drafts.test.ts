import { expect, test } from "vitest";

import { PASSCODE, randomBytes, until } from "@ecmw/testkit";
import { MINUTE } from "@ecmw/wire";
import { FILE_PART_BYTES } from "@ecmw/wire/blobs";

import { draftRecords, extrasOf, fileParts } from "../index.ts";
import { collectionsHolding, exchange, twoFriends } from "./support.ts";

const scene = twoFriends();
const fileOf = (length) => ({
    bytes: randomBytes(length),
    name: "map.bin",
    note: "Sent as it is",
    title: "map.bin",
});
const partsOn = async ({ account }) =>
    (await account.db.list(fileParts)).length;

test("a draft's file and reply outlast a restart, and go out with its text", async () => {
    const { ann, bob } = scene;
    const { received } = await exchange(bob, ann, "Where?");
    const file = fileOf(FILE_PART_BYTES + 5);
    await ann.account.drafts.setReply(bob.chatKey, received);
    await ann.account.drafts.attach(bob.chatKey, fileOf(3 * FILE_PART_BYTES));
    await ann.account.drafts.attach(bob.chatKey, file);
    await ann.account.drafts.save(bob.chatKey, "Here");
    await ann.restart();
    expect(
        Buffer.compare(
            await ann.account.drafts.readFile(bob.chatKey),
            file.bytes,
        ),
    ).toBe(0);

    const sent = await ann.account.drafts.send(bob.chatKey, "Here");
    expect(ann.account.db.peek(draftRecords, bob.chatKey)).toBeUndefined();
    expect(await partsOn(ann)).toBe(2);
    const arrived = await until(() =>
        bob.account.history.get({ ...sent, conversationId: ann.chatKey }),
    );
    expect(extrasOf(arrived).replyTo.id).toBe(received.id);
    expect(
        Buffer.compare(await bob.account.files.read(arrived), file.bytes),
    ).toBe(0);
});

test("a refused send leaves the draft whole", async () => {
    const { ann, bob } = scene;
    await ann.account.drafts.attach(bob.chatKey, fileOf(5));
    await expect(
        ann.account.drafts.send(bob.chatKey, "a".repeat(4001)),
    ).rejects.toThrow("4,000");
    expect(await ann.account.drafts.readFile(bob.chatKey)).toHaveLength(5);
});

test.each([
    ["Remove attachment", ({ drafts }, id) => drafts.detach(id)],
    [
        "Delete conversation",
        ({ conversationDeleter }, id) => conversationDeleter.delete(id),
    ],
])("%s leaves nothing of a draft's file", async (_, remove) => {
    const { ann, bob } = scene;
    await ann.account.drafts.attach(bob.chatKey, fileOf(5));
    await remove(ann.account, bob.chatKey);
    expect([
        await partsOn(ann),
        await collectionsHolding(ann, "map.bin"),
    ]).toEqual([0, []]);
});

test("a message whose time ran out during a lock is gone before the app opens", async () => {
    const { ann, bob, world } = scene;
    const bobKey = bob.chatKey;
    await ann.account.timers.set(bobKey, 30);
    await world.settle();
    await exchange(bob, ann, "Secret");
    await ann.client.lock();
    await world.advance(MINUTE);
    let preview;
    ann.client.once(
        "status",
        () => (preview = ann.account.history.conversation(bobKey).last.body),
    );
    await ann.client.unlock(PASSCODE);
    expect(preview).toMatch(/disappear/i);
});
