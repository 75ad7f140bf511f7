import { describe, expect, test } from "vitest";

import { passTime, until } from "@ecmw/testkit";
import { gather, post, removeFrom } from "@ecmw/testkit/communities";
import { MINUTE } from "@ecmw/wire";

import { reactionKind, timers, undelivered } from "../index.ts";
import {
    collectionsHolding,
    exchange,
    tabletOf,
    twoFriends,
    undeliveredOn,
    untilShown,
} from "./support.ts";

const scene = twoFriends();
const NO_ANSWER = "The server did not answer";
const dropSends = (frame) => (frame.type === "send" ? [] : [frame]);

/** One change of each kind, in the order of KINDS. */
async function changeAll({ account }, edited, deleted) {
    await account.edits.save(edited, "pay 10");
    await account.annotations.set(edited, reactionKind, { emoji: "👍" });
    await account.retractions.deleteForEveryone(deleted);
    await account.timers.set(edited.conversationId, 300);
}
const KINDS = ["edit", "react", "retract", "timer"];
const all = (state) => KINDS.map((kind) => `${kind} ${state}`);

async function twoDelivered() {
    const { ann, bob, world } = scene;
    const first = await exchange(ann, bob, "pay 100");
    const second = await exchange(ann, bob, "oops");
    await world.settle();
    return [first.sent, second.sent];
}

describe("in a chat", () => {
    test("every change is queued, then sent on both devices, and done at its receipt", async () => {
        const { ann, bob, world } = scene;
        const tablet = await tabletOf(world, ann);
        const sent = await twoDelivered();
        ann.setOnline(false);
        bob.setOnline(false);
        await changeAll(ann, ...sent);
        await ann.restart();
        await passTime(10 * MINUTE);
        expect(undeliveredOn(ann)).toEqual(all("queued"));

        ann.setOnline(true);
        for (const phone of [ann, tablet]) await untilShown(phone, all("sent"));
        bob.setOnline(true);
        for (const phone of [ann, tablet]) await untilShown(phone, []);
        expect(await bob.texts(ann)).toEqual(["pay 10", ""]);
    });

    test("changes that the server does not take fail, and Retry sends those of one message", async () => {
        const { ann, bob } = scene;
        const sent = await twoDelivered();
        ann.link.outgoing = dropSends;
        await changeAll(ann, ...sent);
        await untilShown(ann, all(`failed: ${NO_ANSWER}`), 3 * MINUTE);

        ann.link.outgoing = null;
        await ann.account.chats.retry(sent[0]);
        await untilShown(ann, all(`failed: ${NO_ANSWER}`).slice(2));
        expect(await bob.texts(ann)).toEqual(["pay 10", "oops"]);
        // A deletion does not wait for Retry.
        await untilShown(ann, [], 2 * MINUTE);
        expect(await bob.texts(ann)).toEqual(["pay 10", ""]);
    });

    test("a newer edit takes the place of one that has not left", async () => {
        const { ann } = scene;
        const [sent] = await twoDelivered();
        ann.setOnline(false);
        await ann.account.edits.save(sent, "pay 55");
        await ann.account.edits.save(sent, "pay 10");
        expect(undeliveredOn(ann)).toEqual(["edit queued"]);
        expect(await collectionsHolding(ann, "pay 55")).toEqual([]);
    });

    test("deleting the conversation erases unsent text, and still sends a deletion and a timer", async () => {
        const { ann, bob } = scene;
        const sent = await twoDelivered();
        ann.setOnline(false);
        await changeAll(ann, ...sent);
        await ann.account.chats.send(bob.chatKey, "pay later");
        await ann.account.conversationDeleter.delete(bob.chatKey);
        expect(await collectionsHolding(ann, "pay ")).toEqual([]);
        expect(ann.account.db.all(undelivered)).toMatchObject([
            { shownOn: null },
            { shownOn: null },
        ]);

        ann.setOnline(true);
        await untilShown(ann, []);
        expect(await bob.texts(ann)).toEqual(["pay 100", ""]);
        expect(bob.account.db.peek(timers, ann.chatKey).seconds).toBe(300);
    });

    test("a deletion on another device spares what never left this one", async () => {
        const { ann, bob, world } = scene;
        const tablet = await tabletOf(world, ann);
        ann.link.outgoing = dropSends;
        await ann.account.chats.send(bob.chatKey, "unsent");
        await untilShown(ann, [`message failed: ${NO_ANSWER}`], 3 * MINUTE);
        ann.link.outgoing = null;
        await exchange(ann, bob, "seen on the tablet");
        await until(async () => (await tablet.texts(bob)).length === 1);
        await tablet.account.conversationDeleter.delete(bob.chatKey);
        await until(async () => (await ann.texts(bob)).length === 1);
        expect(await ann.texts(bob)).toEqual(["unsent"]);
    });

    test("another device hears of the receipt for a message that this one has deleted", async () => {
        const { ann, bob, world } = scene;
        const tablet = await tabletOf(world, ann);
        bob.setOnline(false);
        const sent = await ann.account.chats.send(bob.chatKey, "gate code");
        await untilShown(tablet, ["message sent"]);
        await ann.account.chats.deleteLocally(sent);
        expect(await collectionsHolding(ann, "gate code")).toEqual([]);
        bob.setOnline(true);
        await untilShown(tablet, []);
    });

    test("an upload is queued until its message has left", async () => {
        const { ann, bob } = scene;
        ann.setOnline(false);
        const file = { bytes: new Uint8Array(10), name: "a.bin" };
        await ann.account.files.send(bob.chatKey, file);
        expect(undeliveredOn(ann)).toEqual(["message queued"]);
        ann.setOnline(true);
        await untilShown(ann, []);
    });
});

describe("in a channel", () => {
    test("every change is queued until the server has it", async () => {
        const { ann, bob } = scene;
        const { general } = await gather(ann, [bob]);
        const edited = await post(ann, general, "pay 100", [bob]);
        const deleted = await post(ann, general, "oops", [bob]);
        ann.setOnline(false);
        await changeAll(ann, edited, deleted);
        expect(undeliveredOn(ann)).toEqual(all("queued"));
        ann.setOnline(true);
        await untilShown(ann, []);
        await until(
            async () => (await bob.texts(general)).join() === "pay 10,",
        );
    });

    test("an edit that meets its author's removal fails, and Retry lands it once they are back", async () => {
        const { ann, bob } = scene;
        const { communities } = ann.account;
        const { general, id } = await gather(ann, [bob]);
        const sent = await post(bob, general, "pay 100", [ann]);
        bob.setOnline(false);
        await bob.account.edits.save(sent, "pay 10");
        await removeFrom(ann, id, bob);
        bob.setOnline(true);
        const removed = "You were removed from this community.";
        await untilShown(bob, [`edit failed: ${removed}`]);
        await expect(bob.account.chats.retry(sent)).rejects.toThrow(removed);
        expect(undeliveredOn(bob)).toEqual([`edit failed: ${removed}`]);

        await communities.unban(id, communities.detail(id).bans[0].key);
        const { link } = await communities.createInvite(id);
        await bob.account.communities.join(link);
        await bob.account.chats.retry(sent);
        await untilShown(bob, []);
        await until(async () => (await ann.texts(general)).includes("pay 10"));
    });
});
