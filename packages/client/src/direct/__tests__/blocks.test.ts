import * as fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { PASSCODE, passTime, randomUuid, until, World } from "@ecmw/testkit";
import { DAY, encode, HOUR, SECOND } from "@ecmw/wire";

import { timers } from "../../conversations/index.ts";
import { blockedMail } from "../blockRecords.ts";
import { HELD_BYTES } from "../blocks.ts";
import { seen } from "../seen.ts";

let world, phone, tablet, cat, annKey;
beforeEach(async () => {
    world = await World.start();
    phone = await world.newPerson();
    tablet = await world.newPerson({ phrase: phone.phrase });
    cat = await world.newPerson();
    annKey = phone.chatKey;
    await world.befriend(phone, cat);
    await quiet();
});
afterEach(() => world.close());

const quiet = () => passTime(10 * SECOND);
const then = async (step) => {
    const result = await step;
    await quiet();
    return result;
};
const write = (text) => then(cat.account.chats.send(annKey, text));
const setBlocked = (device, blocked) =>
    then(device.account.contacts.setBlocked(cat.chatKey, blocked));
const block = (device = phone) => setBlocked(device, true);
const unblock = (device = phone) => setBlocked(device, false);
const unlock = (device = tablet) => then(device.client.unlock(PASSCODE));
const setOnline = (device, online) => then(device.setOnline(online));

/** Sends content with a clock of the sender's choice, as an altered app could. */
const forge = (contents) =>
    cat.account.db.transact((tx) => {
        for (const fields of contents)
            cat.account.messenger.send(tx, annKey, {
                id: randomUuid(),
                kind: "text",
                sentAt: 0,
                data: null,
                ...fields,
            });
    });

/** Also once every later message has made the sender offer the others again. */
async function expectBothToShow(texts) {
    const shown = () => Promise.all([phone.texts(cat), tablet.texts(cat)]);
    expect(await shown()).toEqual([texts, texts]);
    if (phone.account.contacts.get(cat.chatKey).blocked) await unblock();
    await write("last");
    await then(world.advance(2 * HOUR));
    await passTime(30 * SECOND);
    const all = [...texts, "last"];
    expect(await shown()).toEqual([all, all]);
}

describe("every device keeps and drops the same messages", async () => {
    test("after an unblock while the tablet was locked", async () => {
        await block();
        await tablet.client.lock();
        await write("dropped");
        await unblock();
        await write("kept");
        await unlock();
        await expectBothToShow(["kept"]);
    });

    test("after a block while the tablet was locked", async () => {
        await tablet.client.lock();
        await write("kept");
        await block();
        await write("dropped");
        await unlock();
        await expectBothToShow(["kept"]);
    });

    test("after several blocks that the tablet never saw, from a phone that is hours slow", async () => {
        await tablet.client.lock();
        for (const { clock } of [phone, tablet]) await clock.advance(3 * HOUR);
        for (const round of [1, 2]) {
            await write(`kept ${round}`);
            await block();
            await write(`dropped ${round}`);
            await unblock();
        }
        await write("kept 3");
        await unlock();
        await expectBothToShow(["kept 1", "kept 2", "kept 3"]);
    });

    test("after a block made offline while the tablet was locked", async () => {
        await tablet.client.lock();
        await setOnline(phone, false);
        await block();
        await write("dropped");
        await setOnline(phone, true);
        await unlock();
        await expectBothToShow([]);
    });

    test("when the tablet showed a message before it heard of a block made offline", async () => {
        await setOnline(phone, false);
        await block();
        await write("already shown");
        await setOnline(phone, true);
        await write("dropped");
        await expectBothToShow(["already shown"]);
    });

    test("after an unblock made offline", async () => {
        await block();
        await setOnline(phone, false);
        await write("dropped");
        await unblock();
        await write("kept");
        await setOnline(phone, true);
        await expectBothToShow(["kept"]);
    });

    test("after an unblock made offline on a phone whose clock is ahead", async () => {
        phone.clock.wrongBy = 3 * HOUR;
        await block();
        await setOnline(phone, false);
        await write("dropped");
        await unblock();
        await write("kept");
        await setOnline(phone, true);
        await expectBothToShow(["kept"]);
    });

    test("after an unblock on a phone that was restored during the block", async () => {
        await block();
        await write("dropped");
        const restored = await then(world.newPerson({ phrase: phone.phrase }));
        await unblock(restored);
        await write("kept");
        await expectBothToShow(["kept"]);
    });

    const step = fc.tuple(
        fc.constantFrom("write", "write", "block", "lock"),
        fc.nat(1),
    );
    const stories = await fc.sample(
        fc.array(step, { minLength: 20, maxLength: 20 }),
        {
            numRuns: Math.ceil(3 * Number(process.env.FUZZ_SCALE ?? 1)),
            seed: Number(process.env.FUZZ_SEED ?? 1),
        },
    );
    test.each(stories.map((steps) => [steps]))(
        "in story %# of blocks and locks on either device",
        async (steps) => {
            const kept = [];
            let isBlocked = false;
            for (const [index, [action, which]] of steps.entries()) {
                const device = [phone, tablet][which];
                if (action === "write") {
                    await write(`${index}`);
                    if (!isBlocked) kept.push(`${index}`);
                } else if (action === "lock") await device.client.lock();
                else {
                    await unlock(device);
                    await setBlocked(device, (isBlocked = !isBlocked));
                }
            }
            for (const device of [phone, tablet]) await unlock(device);
            await expectBothToShow(kept);
        },
    );
});

test("a blocked person gets nothing in by giving it an early clock", async () => {
    await write("kept");
    await block();
    await then(forge([{ body: "backdated", clock: 1 }]));
    await tablet.restart();
    await then(forge([{ body: "backdated", clock: 2 }]));
    expect(await phone.texts(cat)).toEqual(["kept"]);
    expect(await tablet.texts(cat)).toEqual(["kept"]);
});

test("a timer, a deletion and a new name wait for the unblock, however late, and the blocked hear nothing", async () => {
    const regret = await write("regret");
    await block();
    const heard = [];
    cat.link.incoming = (frame) => {
        if (frame.ciphertext) heard.push(frame);
        return [frame];
    };
    await cat.account.retractions.deleteForEveryone(regret);
    await cat.account.timers.set(annKey, 3600);
    await cat.account.settings.update({ displayName: "Catherine" });
    await write("dropped");
    await then(world.advance(40 * DAY));
    const state = async ({ account }) => ({
        kind: (
            await account.history.get({
                ...regret,
                conversationId: cat.chatKey,
            })
        ).kind,
        name: account.contacts.profile(cat.chatKey).name,
        timer: account.db.peek(timers, cat.chatKey)?.seconds,
    });
    expect(heard).toEqual([]);
    expect(await state(phone)).toEqual({ kind: "text", name: "" });

    cat.setOnline(false);
    await unblock();
    for (const device of [phone, tablet]) {
        expect(await state(device)).toEqual({
            kind: "retracted",
            name: "Catherine",
            timer: 3600,
        });
        expect(await device.texts(cat)).toEqual([""]);
        expect(await device.account.db.list(blockedMail)).toEqual([]);
    }
});

test("a blocked person's changing devices add one line to the chat", async () => {
    await block();
    for (let count = 0; count < 3; count++) {
        const device = await then(world.newPerson({ phrase: cat.phrase }));
        await then(device.account.chats.send(annKey, "dropped"));
    }
    expect(phone.account.directory.get(cat.chatKey).devices).toHaveLength(4);
    expect(await phone.messages(cat)).toMatchObject([
        { body: "This person's devices changed." },
    ]);
});

test("what a blocked person can make a device store is bounded", async () => {
    await block();
    tablet.setOnline(false);
    const { db } = phone.account;
    const remembered = await db.list(seen);
    const long = "x".repeat(4000);
    await forge(
        Array.from({ length: 200 }, (_, index) => ({
            clock: world.now() + index,
            ...(index % 2 ? { body: long } : { body: null, data: long }),
        })),
    );
    await quiet();
    const { length } = encode(await until(() => db.list(blockedMail)));
    expect(length).toBeGreaterThan(HELD_BYTES);
    expect(length).toBeLessThan(2 * HELD_BYTES);
    expect(await db.list(seen)).toEqual(remembered);
});
