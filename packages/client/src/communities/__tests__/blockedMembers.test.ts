import { describe, expect, it } from "vitest";

import { appoint, post } from "@ecmw/testkit/communities";

import { PAGE_SIZE, reactionKind } from "../../conversations/index.ts";
import { detailOf, eventually, hikers, lieTo } from "./support.ts";

const scene = hikers();

const setBlocked = (phone, other, blocked) =>
    phone.account.contacts.setBlocked(other.account.self.chatKey, blocked);

function countsOf(phone) {
    const { mentionCount, unreadCount } = detailOf(phone, scene.id);
    return { mentionCount, unreadCount };
}

async function opened(phone) {
    const timeline = phone.account.timeline(scene.general);
    await timeline.open();
    return timeline;
}

const bodiesIn = async (timeline) =>
    (await timeline.view()).messages.map(({ body }) => body);

describe("blocking a member", () => {
    it("hides their posts, reactions, quotes and mentions, and unblocking brings all back", async () => {
        const { olga, ann, bob, general } = scene;
        const hello = await post(olga, general, "Hello", [ann, bob]);
        await bob.account.annotations.set(hello, reactionKind, { emoji: "👎" });
        const { id, senderKey } = await post(bob, general, "Hey @Ann", [
            olga,
            ann,
        ]);
        await olga.account.chats.send(general, {
            body: "Calm down",
            replyTo: { id, senderKey },
        });
        await eventually(() => countsOf(ann), {
            mentionCount: 1,
            unreadCount: 3,
        });

        await setBlocked(ann, bob, true);
        await eventually(() => countsOf(ann), {
            mentionCount: 0,
            unreadCount: 2,
        });
        expect(ann.account.history.conversation(senderKey)).toBeUndefined();
        await post(bob, general, "Still here", [olga]);
        await post(olga, general, "Bye", [ann]);
        expect(await ann.texts(general)).not.toContain("Still here");
        const timeline = await opened(ann);
        const { messages, quoted } = await timeline.view();
        expect(await bodiesIn(timeline)).toEqual(["Hello", "Calm down", "Bye"]);
        expect(reactionKind.on(messages[0])).toEqual([]);
        expect(quoted).toEqual({});

        await setBlocked(ann, bob, false);
        await eventually(
            () => bodiesIn(timeline),
            ["Hello", "Hey @Ann", "Calm down", "Still here", "Bye"],
        );
        expect(
            reactionKind.on((await timeline.view()).messages[0]),
        ).toHaveLength(1);
    });

    it("shows what lies behind a page of their posts, and reads nothing again if none was skipped", async () => {
        const { olga, ann, bob, general } = scene;
        await post(olga, general, "Hello", [ann, bob]);
        for (let count = 0; count < PAGE_SIZE; count++)
            await bob.account.chats.send(general, "Spam");
        await post(bob, general, "Last", [ann]);
        await ann.account.history.markRead(general);
        const preview = () =>
            ann.account.history.conversation(general).last.body;

        await setBlocked(ann, bob, true);
        await eventually(preview, "Hello");
        expect(await bodiesIn(await opened(ann))).toEqual(["Hello"]);

        const asked = lieTo(ann, {});
        await setBlocked(ann, bob, false);
        await eventually(preview, "Last");
        await post(olga, general, "Bye", [ann]);
        expect([...asked.values()].map(({ query }) => query)).not.toContain(
            "posts",
        );
    });

    it("stops no act of theirs, and hides nothing from someone who is made a moderator", async () => {
        const { olga, ann, bob, id, general } = scene;
        const mistake = await post(ann, general, "Mistake", [olga, bob]);
        await setBlocked(ann, olga, true);
        await post(olga, general, "Careful", [bob]);
        await olga.account.moderation.deletePost(mistake);
        await eventually(
            async () => (await ann.account.history.get(mistake)).kind,
            "retracted",
        );
        expect(await ann.texts(general)).not.toContain("Careful");

        await appoint(olga, id, ann);
        const timeline = await opened(ann);
        await eventually(
            async () => (await bodiesIn(timeline)).at(-1),
            "Careful",
        );
        await post(olga, general, "Thanks @Ann", [ann]);
        expect(countsOf(ann).mentionCount).toBe(0);
    });
});
