import { mkdtempDisposableSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "vitest";

import { PASSCODE, until, untilPasses } from "@ecmw/testkit";
import { HOUR, MINUTE } from "@ecmw/wire";

import { collectionsHolding, exchange, twoFriends } from "./support.ts";

const scene = twoFriends();
const showsOnly = (phone, other, texts) =>
    untilPasses(async () => expect(await phone.texts(other)).toEqual(texts));

test("messages sent under a timer leave both phones, and others stay", async () => {
    const { ann, bob, world } = scene;
    await exchange(ann, bob, "before");
    await ann.account.timers.set(bob.chatKey, 300);
    await world.settle();
    await exchange(bob, ann, "fleeting");
    await bob.account.timers.set(ann.chatKey, 0);
    await exchange(bob, ann, "after");
    await world.settle();

    await world.advance(4 * MINUTE);
    expect(await ann.texts(bob)).toEqual(["before", "fleeting", "after"]);
    await world.advance(MINUTE + 1000);
    await showsOnly(ann, bob, ["before", "after"]);
    await showsOnly(bob, ann, ["before", "after"]);
    for (const phone of [ann, bob])
        expect(await collectionsHolding(phone, "fleeting")).toEqual([]);
    expect((await bob.messages(ann)).map(({ body }) => body)).toEqual([
        "before",
        "They set new messages to disappear after 5 minutes.",
        "You turned off disappearing messages.",
        "after",
    ]);
});

test("its sealed row leaves the database file and its log", async () => {
    const { ann, world } = scene;
    using folder = mkdtempDisposableSync(join(tmpdir(), "ecmw-"));
    const file = join(folder.path, "app.sqlite");
    const cat = await world.newPerson({ file });
    await world.befriend(ann, cat);
    await ann.account.timers.set(cat.chatKey, 60);
    await exchange(ann, cat, "fleeting");
    await world.settle();
    const rows = cat.sqlite
        .prepare(
            "select value from records where collection in ('messages', 'openSearchPage') and length(value) > 0",
        )
        .pluck()
        .all();
    const onDisk = () => {
        const bytes = Buffer.concat([
            readFileSync(file),
            readFileSync(`${file}-wal`),
        ]);
        return rows.filter((row) => bytes.includes(row.subarray(0, 40))).length;
    };
    // The note about the timer, the message and the index.
    expect(onDisk()).toBe(3);

    await world.advance(2 * MINUTE);
    await until(() => onDisk() === 1);
});

test("one that came due while the app was locked goes at the unlock", async () => {
    const { ann, bob, world } = scene;
    await ann.account.timers.set(bob.chatKey, 60);
    await exchange(ann, bob, "fleeting");
    await bob.relaunch();
    await world.advance(HOUR);
    await bob.client.unlock(PASSCODE);
    await showsOnly(bob, ann, []);
});

test("time offline, on either side, loses no message", async () => {
    const { ann, bob, world } = scene;
    await ann.account.timers.set(bob.chatKey, 60);
    await world.settle();
    ann.setOnline(false);
    bob.setOnline(false);
    const sent = await ann.account.chats.send(bob.chatKey, "patient");
    await world.advance(HOUR);
    await until(
        async () =>
            (await ann.account.history.get(sent)).expiresAt > world.now(),
    );
    ann.setOnline(true);
    await until(
        async () => (await ann.account.history.get(sent)).state === "sent",
    );
    await world.advance(HOUR);
    await showsOnly(ann, bob, []);
    bob.setOnline(true);
    await showsOnly(bob, ann, ["patient"]);
});
