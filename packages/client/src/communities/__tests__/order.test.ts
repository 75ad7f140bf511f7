import { describe, expect, it } from "vitest";

import { until } from "@ecmw/testkit";
import { post, removeFrom } from "@ecmw/testkit/communities";
import { DAY, MINUTE } from "@ecmw/wire";

import { found } from "../../conversations/__tests__/support.ts";
import {
    conversations,
    FIRST_PLACE,
    moveMessage,
    placeOfPost,
    reactionKind,
    readMarks,
    timers,
} from "../../conversations/index.ts";
import { postLogProgress, queuedPosts } from "../posts/records.ts";
import { splitConversationId } from "../state/conversationIds.ts";
import {
    contentOf,
    eventually,
    hikers,
    postLogProgressOf,
    reconnect,
    scrollBack,
} from "./support.ts";

const scene = hikers();
const HUGE = Number.MAX_SAFE_INTEGER;

/** Sends contents as a changed app could, with any clocks. */
async function sendRaw(phone, contents) {
    const { db } = phone.account;
    const ids = splitConversationId(scene.general);
    await db.transact((tx) => {
        for (const content of contents)
            tx.put(queuedPosts, { ...ids, content });
    });
    await reconnect(phone);
    await until(() => db.all(queuedPosts).length === 0);
}

const reactionTo = ({ id, senderKey }, emoji, clock) =>
    contentOf(null, {
        ...reactionKind.kind.write({ to: { id, senderKey }, emoji }),
        clock,
    });

describe("a member's clocks", () => {
    it("leave one order for those who read live, after an absence, as a newcomer or after a restore", async () => {
        const { world, olga, ann, bob, id, general, link } = scene;
        const first = await post(olga, general, "First", [ann, bob]);
        ann.setOnline(false);
        await sendRaw(
            bob,
            Array.from({ length: 300 }, (_, index) =>
                contentOf(null, { kind: "unseen", clock: HUGE - index }),
            ),
        );
        await sendRaw(bob, [contentOf("Stay last", { clock: HUGE })]);
        await until(async () => (await olga.texts(general)).length === 2);
        await post(olga, general, { body: "Reply", replyTo: first });
        await sendRaw(bob, [contentOf("Buried", { clock: 0, sentAt: 0 })]);
        const cem = await world.newPerson();
        await cem.account.communities.join(link);
        await until(() => postLogProgressOf(cem, id));
        await removeFrom(olga, id, bob);
        await post(olga, general, "After the ban");

        ann.setOnline(true);
        const restored = await world.newPerson({ phrase: ann.phrase });
        await until(() => postLogProgressOf(restored, id));
        for (const phone of [cem, restored]) await scrollBack(phone, general);
        for (const phone of [olga, ann, cem, restored])
            await eventually(
                () => phone.texts(general),
                ["First", "Stay last", "Reply", "Buried", "After the ban"],
            );
    });

    it("make no later post count as read, and block no timer, edit or reaction", async () => {
        const { world, olga, ann, bob, general } = scene;
        const tablet = await world.newPerson({ phrase: ann.phrase });
        const question = await post(olga, general, "Wich?", [ann, bob, tablet]);
        await sendRaw(bob, [
            contentOf("Last", { clock: HUGE }),
            reactionTo(question, "👎", HUGE),
        ]);
        for (const phone of [olga, ann])
            await until(
                async () =>
                    (await phone.account.history.get(question)).reactions,
            );
        await ann.account.history.markRead(general);
        await eventually(
            () => tablet.account.history.conversation(general).unreadCount,
            0,
        );

        await post(olga, general, "News", [tablet]);
        expect(tablet.account.history.conversation(general).unreadCount).toBe(
            1,
        );
        for (const emoji of ["👍", "🎉"])
            await olga.account.annotations.set(question, reactionKind, {
                emoji,
            });
        for (const text of ["Which", "Which?"])
            await olga.account.edits.save(question, text);
        for (const seconds of [3600, 86_400])
            await olga.account.timers.set(general, seconds);
        for (const { account } of [olga, ann, tablet])
            await eventually(async () => {
                const { body, reactions } = await account.history.get(question);
                return [
                    body,
                    reactions.map(({ emoji }) => emoji).sort(),
                    account.db.peek(timers, general)?.seconds,
                    account.history.conversation(general).clock <
                        placeOfPost(20),
                ];
            }, ["Which?", ["🎉", "👎"], 86_400, true]);
    });
});

it("puts a post that was written offline where the others see it, and still finds it", async () => {
    const { olga, ann, bob, general } = scene;
    ann.setOnline(false);
    for (const text of ["Tunnel", "Still here"])
        await ann.account.chats.send(general, text);
    await post(bob, general, "Meanwhile", [olga]);
    ann.setOnline(true);
    for (const phone of [olga, ann, bob])
        await eventually(
            () => phone.texts(general),
            ["Meanwhile", "Tunnel", "Still here"],
        );
    expect(await found(ann, "tunnel")).toEqual(["Tunnel"]);
    expect(ann.account.history.conversation(general).last.body).toBe(
        "Still here",
    );
});

describe("clocks that release 0.1.0 stored scrambled", () => {
    const SCRAMBLED = 2 ** 48;

    /** Leaves the channel as that release would after reading it newest first, read up to `lastRead`. */
    async function scramble(phone, lastRead) {
        const { id, general } = scene;
        const { db, self } = phone.account;
        phone.setOnline(false);
        const stored = (await phone.messages(general)).reverse();
        await db.transact(async (tx) => {
            for (const [index, message] of stored.entries())
                await moveMessage(db, tx, message, SCRAMBLED + index);
            const conversation = tx.peek(conversations, general);
            tx.put(conversations, { ...conversation, clock: SCRAMBLED + 99 });
            const clock =
                SCRAMBLED + stored.findIndex(({ body }) => body === lastRead);
            tx.put(readMarks, {
                conversationId: general,
                clock,
                deviceId: self.device.id,
            });
            tx.delete(readMarks, id);
            const { hasPlaces, ...progress } = tx.peek(postLogProgress, id);
            tx.put(postLogProgress, progress);
        });
    }

    it("are mended by their dates at once, and by the log once it can be read", async () => {
        const { world, olga, ann, bob, general } = scene;
        for (const text of ["Expired", "Also expired"]) {
            await post(olga, general, text, [ann]);
            await world.advance(MINUTE);
        }
        await world.advance(32 * DAY);
        bob.clock.wrongBy = -60 * MINUTE;
        await post(olga, general, "Question", [ann, bob]);
        await post(bob, general, "Answer", [ann]);
        await ann.account.history.markRead(general);
        await scramble(ann, "Expired");
        expect((await ann.texts(general))[0]).toBe("Answer");

        await ann.restart();
        await eventually(
            () => ann.texts(general),
            ["Expired", "Also expired", "Answer", "Question"],
        );
        const { db, history } = ann.account;
        await until(() => db.peek(readMarks, general).clock <= world.now());
        expect(history.conversation(general).clock).toBeLessThanOrEqual(
            world.now(),
        );

        ann.setOnline(true);
        await eventually(
            () => ann.texts(general),
            ["Expired", "Also expired", "Question", "Answer"],
        );
        expect(db.peek(readMarks, general).clock).toBe(placeOfPost(4));
        expect(history.conversation(general)).toMatchObject({
            clock: placeOfPost(4),
            last: { body: "Answer" },
            unreadCount: 0,
        });
        expect(await found(ann, "expired")).toHaveLength(2);
        expect((await ann.messages(general))[1].clock).toBeLessThan(
            FIRST_PLACE,
        );
    });
});
