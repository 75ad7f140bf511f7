import { describe, expect, it } from "vitest";

import { channelOf, post } from "@ecmw/testkit/communities";
import { MINUTE } from "@ecmw/wire";
import { POSTS_PER_PAGE } from "@ecmw/wire/communities";

import {
    approveAndSetUp,
    compareDigits,
    copyReaches,
} from "../../devices/pairing/__tests__/support.ts";
import { detailOf, eventually, hikers, postLogProgressOf } from "./support.ts";

const scene = hikers();

const channelAt = (phone, conversationId = scene.general) =>
    phone.account.communities.channel(conversationId);

describe("a restored device", () => {
    async function postMany(conversationId, count) {
        const { olga, bob } = scene;
        for (let index = 1; index < count; index++)
            await olga.account.chats.send(conversationId, `Post ${index}`);
        await post(olga, conversationId, "The last", [bob]);
    }

    it("counts what is unread behind other channels' posts, and fetches no further", async () => {
        const { world, olga, ann, bob, id, general } = scene;
        await olga.account.communities.addChannel(id, { name: "trails" });
        await olga.account.communities.addChannel(id, { name: "quiet" });
        const trails = await channelOf(bob, id, "trails");
        const quiet = await channelOf(bob, id, "quiet");
        await world.advance(MINUTE);
        await post(olga, quiet, "@Bob, long ago", [bob]);
        await postMany(trails, POSTS_PER_PAGE + 20);
        for (const read of [quiet, trails])
            await bob.account.history.markRead(read);
        await post(ann, general, "@Bob, the keys?", [bob]);
        await postMany(trails, 121);
        await bob.account.sync.now();

        const restored = await world.newPerson({ phrase: bob.phrase });
        const counts = (phone) =>
            detailOf(phone, id)?.channels.map(
                (each) => `${each.unreadCount} @${each.mentionCount}`,
            );
        expect(counts(bob)).toEqual(["1 @1", "121 @0", "0 @0"]);
        await eventually(() => counts(restored), counts(bob));
        await world.settle();
        expect(postLogProgressOf(restored, id).spans).toMatchObject([
            { kind: "older", top: 43 },
        ]);

        expect(restored.notifications).toEqual([]);

        // An opened channel with nothing to show is filled, also if that has to wait for the network.
        restored.setOnline(false);
        await restored.account.chats
            .driverOf(quiet)
            .backfill(quiet, { older: false });
        expect(channelAt(restored, quiet).lacksPosts).toBe(true);
        restored.setOnline(true);
        await eventually(() => restored.texts(quiet), ["@Bob, long ago"]);
        expect(channelAt(restored, quiet).lacksPosts).toBe(false);
        expect(counts(restored)).toEqual(counts(bob));
    });
});

it("gives a newly paired device the same counts, with its copy of the history", async () => {
    const { world, ann, bob, general } = scene;
    await post(ann, general, "@Bob, read", [bob]);
    await bob.account.history.markRead(general);
    for (const text of ["@Bob, unread", "Also unread"])
        await post(ann, general, text, [bob]);
    const fresh = await world.newPhone();
    await approveAndSetUp(await compareDigits(bob, fresh));
    await copyReaches(fresh, "done");
    await channelOf(fresh, scene.id);
    await world.settle();
    expect(channelAt(fresh)).toMatchObject({ mentionCount: 1, unreadCount: 2 });
});

describe("a channel's notifications", () => {
    it("follow its level, or else its community's mute, on every device", async () => {
        const { world, ann, bob, id, general } = scene;
        const { communities, mutes, notificationLevels } = bob.account;
        async function notified() {
            const rung = [];
            for (const text of ["Hello", "Hello @Bob"]) {
                const before = bob.notifications.length;
                await post(ann, general, text, [bob]);
                await world.advance(MINUTE);
                rung.push(bob.notifications.length > before);
            }
            return rung;
        }
        expect(await notified()).toEqual([true, true]);
        await communities.setMuted(id, true);
        expect(channelAt(bob)).toMatchObject({
            hasOwnLevel: false,
            level: "none",
            muted: true,
        });
        expect(await notified()).toEqual([false, false]);
        await notificationLevels.set(general, "all");
        expect(await notified()).toEqual([true, true]);
        await notificationLevels.set(general, "mentions");
        expect(await notified()).toEqual([false, true]);
        expect(detailOf(bob, id)).toMatchObject({
            mentionCount: 4,
            unreadCount: 0,
        });

        await bob.account.sync.now();
        const tablet = await world.newPerson({ phrase: bob.phrase });
        await eventually(() => channelAt(tablet)?.level, "mentions");
        await communities.setMuted(id, false);
        await mutes.set(general, true);
        expect(await notified()).toEqual([false, false]);
        await eventually(() => channelAt(tablet).level, "none");
        await notificationLevels.set(general, null);
        await eventually(() => channelAt(tablet).level, "all");
    });
});
