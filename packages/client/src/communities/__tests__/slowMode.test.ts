import { describe, expect, it } from "vitest";

import { passTime, until } from "@ecmw/testkit";
import { appoint, channelOf, post } from "@ecmw/testkit/communities";
import { MINUTE, SECOND } from "@ecmw/wire";

import { splitConversationId } from "../state/conversationIds.ts";
import {
    craftAct,
    memberKeyOf,
    newcomer,
    refusalOf,
    servedPosts,
} from "./moderationSupport.ts";
import {
    channelViewOf,
    numbered,
    sendAll,
    sendStateOf,
    slow,
} from "./paceSupport.ts";
import { askAs, craftPost, eventually, hikers, lieTo } from "./support.ts";

const scene = hikers();

const publishesIn = (asked) =>
    [...asked.values()].filter(({ query }) => query === "publish").length;

describe("slow mode", () => {
    it("is a moderator's to set, is logged, outlasts them and reaches a newcomer", async () => {
        const { world, olga, ann, bob, id, link, general } = scene;
        await appoint(olga, id, ann);
        await slow(ann, general, 300, [olga, bob]);
        for (const text of ["One", "Two"]) await post(ann, general, text);
        expect((await olga.account.moderation.log(id)).lines[0]).toMatchObject({
            by: { name: "Ann" },
            channelName: "general",
            seconds: 300,
            what: "slow",
        });

        await expect(bob.account.moderation.slow(general, 0)).rejects.toThrow(
            /owner or a moderator/,
        );
        const { channel } = splitConversationId(general);
        const off = craftAct(bob, id, { type: "slow", channel, seconds: 0 });
        expect((await refusalOf(bob, id, off)).code).toBe("not_moderator");

        await olga.account.moderation.dismiss(id, memberKeyOf(ann, id));
        const cem = await newcomer(world, id, link);
        await until(() => channelViewOf(cem, general)?.pace === 300);
    });

    it("sends early posts by themselves, in order, with a request for each", async () => {
        const { olga, ann, bob, general } = scene;
        await slow(olga, general, 60, [bob]);
        const asked = lieTo(bob, {});
        const sent = await sendAll(bob, general, numbered(5));
        await passTime(55 * SECOND);
        expect(await ann.texts(general)).toEqual(["Post 1"]);
        expect(
            channelViewOf(bob, general).nextPostAt - bob.clock.monotonic(),
        ).toBeCloseTo(5 * SECOND, -3);

        await passTime(2 * MINUTE + 10 * SECOND);
        expect(await ann.texts(general)).toEqual(numbered(4));
        expect(await sendStateOf(bob, sent[4])).toBe("queued");
        await passTime(MINUTE);
        expect(await ann.texts(general)).toEqual(numbered(5));
        expect(publishesIn(asked)).toBe(5);
    });

    it("holds up no other channel, edit or deletion, and lets go once it is off", async () => {
        const { olga, ann, bob, id, general } = scene;
        await olga.account.communities.addChannel(id, { name: "gear" });
        const gear = await channelOf(bob, id, "gear");
        const old = await post(bob, general, "Old", [ann]);
        await slow(olga, general, 3600, [bob]);
        const first = await post(bob, general, "First", [ann]);
        const [forMe, forAll, edited] = await sendAll(bob, general, [
            "Cancelled",
            "Deleted",
            "Wiats",
        ]);
        await post(bob, gear, "Elsewhere", [ann]);
        await bob.account.edits.save(edited, "Waits");
        await bob.account.edits.save(first, "Edited");
        await bob.account.retractions.deleteForEveryone(old);
        await eventually(() => ann.texts(general), ["", "Edited"]);

        await bob.account.chats.deleteLocally(forMe);
        await bob.account.retractions.deleteForEveryone(forAll);
        await slow(olga, general, 0, [bob]);
        await eventually(() => ann.texts(general), ["", "Edited", "Waits"]);
        // Two edits, the other channel's post and two deletions.
        expect(await servedPosts(ann, id)).toHaveLength(5);
    });

    it("cannot be got round by a batch, or by calling a post an edit, and lets a repeat be", async () => {
        const { olga, ann, bob, id, general } = scene;
        await slow(olga, general, 30, [bob]);
        const [one, two, three] = numbered(3).map((text) =>
            craftPost(bob, general, text),
        );
        const { body } = await askAs(bob, id, "publish", {
            posts: [one, two, one, { ...three, replaces: true }],
        });
        expect(body).toEqual({
            early: [1, 3],
            waits: { [one.channel]: 30 * SECOND },
        });
        expect(await servedPosts(ann, id)).toHaveLength(1);
    });

    it("does not spin for a server that says to wait no time", async () => {
        const { bob, general } = scene;
        const asked = lieTo(bob, {
            answers: { publish: () => ({ early: [0, 7], waits: {} }) },
            frames: () => [],
        });
        await bob.account.chats.send(general, "Hello");
        await passTime(5 * SECOND);
        expect(publishesIn(asked)).toBeGreaterThan(1);
        expect(publishesIn(asked)).toBeLessThanOrEqual(6);
    });
});
