import { describe, expect, it } from "vitest";

import { until } from "@ecmw/testkit";
import { channelOf, post } from "@ecmw/testkit/communities";

import {
    changesOn,
    composePoll,
    placeOfPost,
    pollClosingKind,
    tallyPoll,
    voteKind,
} from "../../conversations/index.ts";
import { contentOf, eventually, hikers, scrollBack } from "./support.ts";

const SLEEP = {
    isMultiple: false,
    options: ["Hut", "Tent", "Cave"],
    question: "Where do we sleep?",
};
const keyOf = (number) => `0x04${number.toString(16).padStart(128, "0")}`;

describe("a poll as typed", () => {
    it("is tidied, and reads as plain text", () => {
        const typed = { ...SLEEP, options: [" Hut", "", "Big\n• tent"] };
        expect(composePoll(typed).body).toBe(
            "Where do we sleep?\n• Hut\n• Big • tent",
        );
    });

    it.each([
        [{ question: " \u200b" }, "Write a question"],
        [{ question: "?".repeat(201) }, "200 characters"],
        [{ options: ["Hut", " "] }, "2 to 10 options"],
        [{ options: [..."abcdefghijk"] }, "2 to 10 options"],
        [{ options: ["Hut", "x".repeat(101)] }, "100 characters"],
        [{ options: ["Hut", "hut "] }, "the same"],
    ])("is refused with %j", (fields, reason) => {
        expect(() => composePoll({ ...SLEEP, ...fields })).toThrow(reason);
    });

    it("is no poll with one option, or a thousand", () => {
        for (const count of [1, 1000])
            expect(
                tallyPoll({
                    ...composePoll(SLEEP),
                    body: `Q${"\n• a".repeat(count)}`,
                }),
            ).toBeNull();
    });
});

describe("in a channel", () => {
    const scene = hikers();
    const resultOf = async (phone, poll) =>
        tallyPoll(await phone.account.history.get(poll));
    const vote = (phone, poll, ...options) =>
        phone.account.annotations.set(poll, voteKind, { options });

    /** Hands Ann control messages as her community would, once it has verified their posts. */
    function receive({ conversationId, id, senderKey: author }, entries) {
        const { chats, db } = scene.ann.account;
        return db.transact(async (tx) => {
            for (const [seq, senderKey, options] of entries) {
                const { kind } = options ? voteKind : pollClosingKind;
                const fields = kind.write({
                    options,
                    to: { id, senderKey: author },
                });
                const content = contentOf(null, { ...fields, clock: 1 });
                await chats.receive(tx, {
                    content,
                    conversationId,
                    place: placeOfPost(seq),
                    senderKey,
                });
            }
        });
    }

    it("takes, changes and withdraws votes, and ignores one that arrives after the closing", async () => {
        const { world, olga, ann, bob, id, general, link } = scene;
        const poll = await post(olga, general, composePoll(SLEEP), [ann, bob]);
        const voters = (phone) => async () =>
            (await resultOf(phone, poll)).voters;
        await vote(ann, poll, 0);
        await vote(bob, poll, 0);
        await until(async () => (await resultOf(olga, poll)).voterCount === 2);
        await vote(ann, poll);
        await vote(bob, poll, 1);
        const final = [[], [bob.chatKey], []];
        await eventually(voters(olga), final);

        bob.setOnline(false);
        await vote(bob, poll, 2);
        expect(changesOn(bob.account.db, poll)).toMatchObject([
            { state: "queued" },
        ]);
        await olga.account.annotations.set(poll, pollClosingKind, {});
        await until(async () => (await resultOf(ann, poll)).state === "closed");
        bob.setOnline(true);
        await post(bob, general, "Too late?", [olga, ann]);

        const cem = await world.newPerson();
        await cem.account.communities.join(link);
        await scrollBack(cem, await channelOf(cem, id));
        for (const phone of [olga, ann, bob, cem])
            await eventually(() => resultOf(phone, poll), {
                ...SLEEP,
                state: "closed",
                voterCount: 1,
                voters: final,
            });
    });

    it("takes members' votes in an announcement channel", async () => {
        const { olga, ann, id } = scene;
        await olga.account.communities.addChannel(id, {
            name: "news",
            ownerOnly: true,
        });
        const news = await channelOf(ann, id, "news");
        const poll = await post(
            olga,
            news,
            composePoll({ ...SLEEP, isMultiple: true }),
            [ann],
        );
        await vote(ann, poll, 0, 2);
        await eventually(
            async () => (await resultOf(olga, poll)).voters,
            [[ann.chatKey], [], [ann.chatKey]],
        );
    });

    it("builds each of several quick votes on the one before", async () => {
        const { olga, ann, general } = scene;
        const typed = composePoll({ ...SLEEP, isMultiple: true });
        const poll = await post(olga, general, typed, [ann]);
        await Promise.all(
            [0, 1, 2].map((index) =>
                ann.account.annotations.set(poll, voteKind, (own) => ({
                    options: [...(own?.options ?? []), index],
                })),
            ),
        );
        await eventually(
            async () => (await resultOf(olga, poll)).voters,
            [[ann.chatKey], [ann.chatKey], [ann.chatKey]],
        );
    });

    it("counts nothing hostile, in any order of arrival", async () => {
        const { olga, ann, general } = scene;
        const entries = [
            [10, keyOf(1), [0]],
            [11, keyOf(2), [7]],
            [12, keyOf(3), [0, 1]],
            [13, keyOf(4), Array(500).fill(0)],
            [14, keyOf(5), [1, 1]],
            [15, keyOf(5)],
            [16, keyOf(6), [2]],
            [20, olga.chatKey],
            ...Array.from({ length: 60 }, (_, index) => [
                21 + index,
                keyOf(1),
                [1],
            ]),
            [90, keyOf(7), [1]],
            [91, olga.chatKey],
        ];
        for (const order of [entries, entries.toReversed()]) {
            const poll = await post(olga, general, composePoll(SLEEP), [ann]);
            await receive(poll, order);
            expect(await resultOf(ann, poll)).toMatchObject({
                state: "closed",
                voterCount: 3,
                voters: [[keyOf(1)], [keyOf(5)], [keyOf(6)]],
            });
        }
    });

    it("counts 2,000 votes that arrive before their poll", async () => {
        const { olga, ann, general } = scene;
        const content = contentOf("", composePoll(SLEEP));
        const poll = {
            conversationId: general,
            id: content.id,
            senderKey: olga.chatKey,
        };
        const votes = Array.from({ length: 2000 }, (_, index) => [
            2001 - index,
            keyOf(index),
            [index % 2],
        ]);
        while (votes.length > 0) await receive(poll, votes.splice(0, 25));
        const { chats, db } = ann.account;
        await db.transact((tx) =>
            chats.receive(tx, { ...poll, content, place: placeOfPost(1) }),
        );
        const { voters } = await resultOf(ann, poll);
        expect(voters.map(({ length }) => length)).toEqual([1000, 1000, 0]);
    });
});
