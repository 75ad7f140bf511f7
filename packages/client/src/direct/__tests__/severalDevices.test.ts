import { describe, expect, test } from "vitest";

import { equalBytes } from "@ecmw/crypto";
import { PASSCODE, passTime, until } from "@ecmw/testkit";
import { DAY, HOUR, MINUTE, SECOND } from "@ecmw/wire";

import {
    exchange,
    tabletOf,
    twoFriends,
    undeliveredOn,
    untilShown,
} from "../../conversations/__tests__/support.ts";
import {
    fileParts,
    partKey,
    reactionKind,
    timers,
} from "../../conversations/index.ts";
import {
    approveAndSetUp,
    compareDigits,
    copyReaches,
} from "../../devices/pairing/__tests__/support.ts";

const scene = twoFriends();
const quiet = () => passTime(10 * SECOND);

async function pairWith(old) {
    const fresh = await scene.world.newPhone();
    await approveAndSetUp(await compareDigits(old, fresh));
    await copyReaches(fresh, "done");
    await quiet();
    return fresh;
}

test("a new device replaces a timer, an edit and a reaction from a clock that is ahead", async () => {
    const { ann, bob } = scene;
    const { received, sent } = await exchange(ann, bob, "One");
    ann.clock.wrongBy = 3 * HOUR;
    const change = {
        timer: ({ account }, text) =>
            account.timers.set(bob.chatKey, text.length * 3600),
        edit: ({ account }, text) => account.edits.save(sent, text),
        react: ({ account }, _, emoji) =>
            account.annotations.set(sent, reactionKind, { emoji }),
    };
    await change.timer(ann, "Two");
    await quiet();
    const restored = await tabletOf(scene.world, ann);
    await change.timer(restored, "Three");
    for (const kind of ["edit", "react"]) {
        ann.clock.wrongBy += HOUR;
        await change[kind](ann, "Two", "👍");
        await change[kind](await pairWith(ann), "Three", "🎉");
    }
    await quiet();
    expect(bob.account.db.peek(timers, ann.chatKey).seconds).toBe(5 * 3600);
    expect(await bob.account.history.get(received)).toMatchObject({
        body: "Three",
        reactions: [{ emoji: "🎉" }],
    });
});

test("a paired device shows an edit as waiting until it arrives", async () => {
    const { ann, bob } = scene;
    const { sent } = await exchange(ann, bob, "Pay 100");
    bob.setOnline(false);
    await ann.account.edits.save(sent, "Pay 10");
    const tablet = await pairWith(ann);
    expect(undeliveredOn(tablet)).toEqual(["edit sent"]);
    bob.setOnline(true);
    await untilShown(tablet, []);
});

test("a paired device follows an edit that had not left the other one", async () => {
    const { ann, bob } = scene;
    const { sent } = await exchange(ann, bob, "Pay 100");
    await quiet();
    bob.setOnline(false);
    const { mailbox } = bob.account.self;
    ann.link.outgoing = (frame) =>
        frame.type === "send" && equalBytes(frame.toHash, mailbox)
            ? []
            : [frame];
    await ann.account.edits.save(sent, "Pay 10");
    const tablet = await pairWith(ann);
    expect(undeliveredOn(tablet)).toEqual([
        "edit failed: Still waiting on your other device",
    ]);
    ann.link.outgoing = null;
    await untilShown(tablet, ["edit sent"], 2 * MINUTE);
});

describe("a new name reaches a contact", () => {
    async function renameUnheard() {
        const { ann, bob } = scene;
        await bob.account.sync.now();
        bob.setOnline(false);
        await ann.account.settings.update({ displayName: "Anna" });
        await quiet();
    }
    const learns = (phone) =>
        until(
            () => phone.account.contacts.nameOf(scene.ann.chatKey) === "Anna",
        );

    test("who lost the phone for which it waited", async () => {
        await renameUnheard();
        const restored = await scene.world.newPerson({
            phrase: scene.bob.phrase,
        });
        await restored.account.sync.now();
        await exchange(restored, scene.ann, "New phone");
        await learns(restored);
    });

    test("who was away for longer than the server keeps it", async () => {
        const { ann, bob, world } = scene;
        await renameUnheard();
        await world.advance(32 * DAY);
        await passTime(10 * MINUTE);
        bob.setOnline(true);
        await exchange(bob, ann, "Back");
        await learns(bob);
    });
});

describe.each(["ann", "bob"])(
    "a first message to Ann from a device of %s that was then removed",
    (name) => {
        /** Gives the tablet's texts when the mail reaches it this long after the news of the removal. */
        async function textsAfter(delay) {
            const { ann, bob, world } = scene;
            const tablet = await tabletOf(world, ann);
            await bob.account.sync.now();
            await tablet.account.directory.fetch(bob.chatKey);
            await tablet.client.lock();
            const lost = await world.newPerson({ phrase: scene[name].phrase });
            await lost.account.sync.now();
            await lost.account.chats.send(
                (name === "ann" ? bob : ann).chatKey,
                "Last words",
            );
            await quiet();
            lost.setOnline(false);
            await scene[name].account.enrolment.remove(
                lost.account.self.device.id,
                PASSCODE,
            );

            const mail = [];
            tablet.link.incoming = (frame) =>
                frame.type === "message" && mail.push(frame) ? [] : [frame];
            await tablet.client.unlock(PASSCODE);
            await tablet.account.directory.fetch(bob.chatKey);
            await passTime(delay);
            tablet.link.inject(...mail);
            await quiet();
            return tablet.texts(bob);
        }

        test("is read by a tablet that hears of the removal just before", async () => {
            expect(await textsAfter(SECOND)).toEqual(["Last words"]);
        });

        test("is refused later", async () => {
            expect(await textsAfter(11 * MINUTE)).toEqual([]);
        });
    },
);

describe("deleting a conversation spares, on every device, a message that the person has not seen", () => {
    async function expectSpared(steps) {
        const { ann, bob, world } = scene;
        const tablet = await tabletOf(world, ann);
        await exchange(bob, ann, "Seen");
        await steps({
            async deleteConversation() {
                await ann.account.chats.send(bob.chatKey, "Goodbye");
                await ann.account.conversationDeleter.delete(bob.chatKey);
                await quiet();
            },
            async write() {
                await bob.account.chats.send(ann.chatKey, "Unseen");
                await quiet();
            },
            tablet,
        });
        await quiet();
        for (const phone of [ann, tablet])
            expect(await phone.texts(bob)).toEqual(["Unseen"]);
    }

    test("because the deleting phone was offline", () =>
        expectSpared(async ({ deleteConversation, write }) => {
            scene.ann.setOnline(false);
            await write();
            await deleteConversation();
            scene.ann.setOnline(true);
        }));

    test("because it waited on the tablet, which was offline", () =>
        expectSpared(async ({ deleteConversation, tablet }) => {
            await quiet();
            tablet.setOnline(false);
            await tablet.account.chats.send(scene.bob.chatKey, "Unseen");
            await deleteConversation();
            tablet.setOnline(true);
        }));

    test("because its sender was, while the tablet was locked", () =>
        expectSpared(async ({ deleteConversation, tablet, write }) => {
            await tablet.client.lock();
            scene.bob.setOnline(false);
            await write();
            await deleteConversation();
            scene.bob.setOnline(true);
            await quiet();
            await tablet.client.unlock(PASSCODE);
        }));
});

test("a file that cannot be retried holds up no other message", async () => {
    const { ann, bob, world } = scene;
    await ann.account.sync.now();
    ann.setOnline(false);
    const bytes = Uint8Array.of(1);
    const file = await bob.account.files.send(ann.chatKey, {
        bytes,
        name: "a",
    });
    await bob.account.chats.send(ann.chatKey, "One");
    await quiet();
    const restored = await world.newPerson({ phrase: ann.phrase });
    const failed = "message failed: They have a new device";
    await untilShown(bob, [failed, failed]);
    await bob.account.db.transact((tx) =>
        tx.delete(fileParts, partKey(file, 0)),
    );
    await world.advance(31 * DAY);

    await expect(bob.account.chats.retryAll(ann.chatKey)).rejects.toThrow(
        "does not have the file",
    );
    await untilShown(bob, [failed]);
    expect(await restored.texts(bob)).toEqual(["One"]);
});
