import { describe, expect, it } from "vitest";

import { until } from "@ecmw/testkit";
import { appoint, inviteLink, post } from "@ecmw/testkit/communities";
import { DAY, HOUR, MINUTE } from "@ecmw/wire";

import { collectionsHolding } from "../../conversations/__tests__/support.ts";
import { undelivered } from "../../conversations/index.ts";
import { splitConversationId } from "../state/conversationIds.ts";
import { newcomer, pinnedTexts, servedPosts } from "./moderationSupport.ts";
import {
    eventually,
    hikers,
    reconnect,
    scrollBack,
    untilSynced,
} from "./support.ts";

const scene = hikers();

/** The server drops a socket that has been silent for so long, so every phone connects again. */
async function sleep(time) {
    await scene.world.advance(time);
    await Promise.all(scene.world.phones.map(reconnect));
}

describe("the server keeps nothing of", () => {
    it("a post that its author deleted, or an edit's earlier texts", async () => {
        const { world, ann, bob, id, link, general } = scene;
        const edited = await post(bob, general, "Marmot one", [ann]);
        const deleted = await post(bob, general, "Marmot gone", [ann]);
        await post(ann, general, "Last", [bob]);
        for (const text of ["Marmot two", "Third"]) {
            await bob.account.edits.save(edited, text);
            await until(async () => (await ann.texts(general))[0] === text);
        }
        await bob.account.retractions.deleteForEveryone(deleted);
        await eventually(() => ann.texts(general), ["Third", "", "Last"]);
        // The last edit, the other post, and the deletion itself.
        expect(await servedPosts(ann, id)).toHaveLength(3);

        const cem = await newcomer(world, id, link);
        await eventually(() => cem.texts(general), ["Third", "Last"]);
        expect((await cem.messages(general))[0].edit).toBeDefined();
        expect(await collectionsHolding(cem, "marmot")).toEqual([]);
    });

    it("a disappearing post after the hour, and a newcomer is not shown it meanwhile", async () => {
        const { world, olga, ann, id, link, general } = scene;
        await sleep(HOUR - (world.now() % HOUR) + MINUTE);
        await post(ann, general, "Stays");
        await olga.account.timers.set(general, 30);
        await post(olga, general, "Marmot", [ann]);
        const { length } = await servedPosts(ann, id);

        await sleep(30 * MINUTE);
        const cem = await newcomer(world, id, link);
        await until(async () => (await cem.texts(general)).includes("Stays"));
        expect(await collectionsHolding(cem, "marmot")).toEqual([]);
        await sleep(35 * MINUTE);
        await eventually(
            async () => (await servedPosts(ann, id)).length,
            length - 1,
        );
    });
});

it("deletes one's own post in a channel that has become the owner's, and shows the edit as refused", async () => {
    const { olga, ann, bob, id, general } = scene;
    const edited = await post(bob, general, "Pay 100", [ann]);
    const deleted = await post(bob, general, "Marmot", [ann]);
    bob.setOnline(false);
    await bob.account.edits.save(edited, "Pay 10");
    await bob.account.retractions.deleteForEveryone(deleted);
    await olga.account.communities.editChannel(
        id,
        splitConversationId(general).channel,
        { ownerOnly: true },
    );
    await untilSynced(olga, id, ann);

    bob.setOnline(true);
    await eventually(() => ann.texts(general), ["Pay 100", ""]);
    await eventually(
        () =>
            bob.account.db
                .all(undelivered)
                .map(({ failure, state }) => [state, failure]),
        [["failed", "Only the owner can post in this channel."]],
    );
    await bob.account.retractions.deleteForEveryone(edited);
    await eventually(() => ann.texts(general), ["", ""]);
});

describe("a pinned post", () => {
    it("outlasts the 30 days and its author's leaving, for a newcomer and the owner's restored phone", async () => {
        const { world, olga, ann, bob, id, general } = scene;
        await appoint(olga, id, ann);
        const rules = await post(bob, general, "Be kind", [ann]);
        await post(bob, general, "Not pinned", [ann]);
        await bob.account.edits.save(rules, "Be very kind");
        await until(
            async () => (await ann.texts(general))[0] === "Be very kind",
        );
        await ann.account.moderation.pin(rules);
        await eventually(() => pinnedTexts(olga, general), ["Be very kind"]);
        await bob.account.communities.leave(id);
        await sleep(33 * DAY);
        await eventually(async () => (await servedPosts(ann, id)).length, 1);

        const cem = await newcomer(world, id, await inviteLink(olga, id));
        const restored = await world.newPerson({ phrase: olga.phrase });
        for (const phone of [cem, restored]) {
            await eventually(
                () => pinnedTexts(phone, general),
                ["Be very kind"],
            );
            await scrollBack(phone, general);
            expect(await phone.texts(general)).not.toContain("Not pinned");
            expect(
                phone.account.communities.author(general, bob.chatKey).name,
            ).toBe("Bob");
        }

        await ann.account.moderation.unpin(rules);
        await eventually(() => pinnedTexts(cem, general), []);
        await sleep(2 * HOUR);
        await eventually(() => servedPosts(ann, id), []);
    });

    it("is unpinned by its deletion, and cannot be a disappearing one or a member's doing", async () => {
        const { olga, ann, bob, general } = scene;
        const said = await post(bob, general, "Meet at 9", [olga, ann]);
        await expect(ann.account.moderation.pin(said)).rejects.toThrow(
            "Only the owner or a moderator",
        );
        await olga.account.moderation.pin(said);
        await eventually(() => pinnedTexts(ann, general), ["Meet at 9"]);
        await bob.account.retractions.deleteForEveryone(said);
        await eventually(() => pinnedTexts(ann, general), []);

        await olga.account.timers.set(general, 3600);
        await expect(
            olga.account.moderation.pin(await post(olga, general, "Brief")),
        ).rejects.toThrow("disappearing");
    });
});

it("unpins a post that a member edits, and keeps the pin on the owner's", async () => {
    const { world, olga, ann, bob, id, link, general } = scene;
    const posts = [
        await post(bob, general, "Tip", [olga]),
        await post(olga, general, "Rules"),
    ];
    for (const each of posts) await olga.account.moderation.pin(each);
    await eventually(() => pinnedTexts(ann, general), ["Rules", "Tip"]);
    await bob.account.edits.save(posts[0], "Scam");
    await olga.account.edits.save(posts[1], "New rules");
    await eventually(() => ann.texts(general), ["Scam", "New rules"]);
    const cem = await newcomer(world, id, link);
    for (const phone of [ann, cem])
        await eventually(() => pinnedTexts(phone, general), ["New rules"]);
});
