import { afterAll, describe, expect, it } from "vitest";

import { PASSCODE, until } from "@ecmw/testkit";
import { channelOf, post } from "@ecmw/testkit/communities";
import { newDatabase } from "@ecmw/testkit/servers";
import { DAY, HOUR } from "@ecmw/wire";
import {
    MAX_CHANNELS,
    MAX_COMMUNITIES,
    MAX_IMAGE_BYTES,
    POSTS_PER_PAGE,
} from "@ecmw/wire/communities";

import {
    collectionsHolding,
    found,
} from "../../conversations/__tests__/support.ts";
import { extrasOf, reactionKind } from "../../conversations/index.ts";
import { MISSING_POSTS } from "../posts/missingPosts.ts";
import {
    detailOf,
    eventually,
    hikers,
    scrollBack,
    stateOf,
} from "./support.ts";

const databases = new AsyncDisposableStack();
afterAll(() => databases.disposeAsync());
const scene = hikers(async () => ({
    database: databases.use(await newDatabase()).url,
}));

const bodiesOf = async (phone, conversationId) =>
    (await phone.messages(conversationId)).map(({ body }) => body);

async function newcomer() {
    const phone = await scene.world.newPerson();
    await phone.account.communities.join(scene.link);
    return phone;
}

describe("a channel", () => {
    it("carries replies, reactions, edits and deletions, also to a newcomer", async () => {
        const { olga, ann, bob, general } = scene;
        const question = await post(ann, general, "Wich hut?", [olga, bob]);
        const replyTo = { id: question.id, senderKey: ann.chatKey };
        await post(bob, general, { body: "The upper one", replyTo }, [ann]);
        const slip = await post(bob, general, "Wrong chat", [ann]);
        await ann.account.edits.save(question, "Which hut?");
        await olga.account.annotations.set(question, reactionKind, {
            emoji: "👍",
        });
        await bob.account.retractions.deleteForEveryone(slip);

        const expectAll = (phone, deleted) =>
            eventually(
                async () =>
                    (await phone.messages(general)).map((message) => [
                        message.body,
                        message.reactions?.map(({ emoji, senderKey }) => [
                            emoji,
                            senderKey,
                        ]),
                        extrasOf(message).replyTo,
                    ]),
                [
                    ["Which hut?", [["👍", olga.chatKey]], undefined],
                    ["The upper one", undefined, replyTo],
                    ...deleted,
                ],
            );
        for (const phone of [olga, ann, bob])
            await expectAll(phone, [["", undefined, undefined]]);
        const cem = await newcomer();
        // The server has erased the deleted post, so a newcomer sees no trace of it.
        await expectAll(cem, []);
        expect(await found(cem, "hut")).toEqual(["Which hut?"]);
    });

    it("carries a file, and the longest posts in a burst", async () => {
        const { ann, bob, general } = scene;
        const bytes = ann.primitives.randomBytes(60_000);
        const sent = await ann.account.files.send(general, {
            bytes,
            name: "route.gpx",
        });
        const message = await until(() => bob.account.history.get(sent));
        expect(
            Buffer.compare(await bob.account.files.read(message), bytes),
        ).toBe(0);

        const longest = "🥾".repeat(4000);
        const burst = await Promise.all(
            Array.from({ length: 20 }, () =>
                ann.account.chats.send(general, longest),
            ),
        );
        for (const each of burst)
            expect(
                (await until(() => bob.account.history.get(each))).body,
            ).toBe(longest);
    });

    it("lets posts disappear, shows a later newcomer none, and gives them the timer", async () => {
        const { world, olga, ann, bob, id, general } = scene;
        await olga.account.timers.set(general, 3600);
        await until(() => stateOf(ann, id).channels[0].timer);
        await post(ann, general, "Marmot", [olga, bob]);
        await world.advance(3 * HOUR);
        for (const phone of [olga, ann, bob]) {
            await eventually(() => phone.texts(general), []);
            expect(await collectionsHolding(phone, "marmot")).toEqual([]);
        }
        const cem = await newcomer();
        await scrollBack(cem, general);
        const hello = await post(cem, general, "Hello");
        expect(extrasOf(hello).lifetime).toBe(3600);
        expect(await cem.texts(general)).toEqual(["Hello"]);
    });

    it("keeps an answer behind its question when the asker's clock is ahead", async () => {
        const { olga, ann, bob, general } = scene;
        ann.clock.wrongBy = HOUR;
        await post(ann, general, "Question", [bob]);
        await post(bob, general, "Answer", [olga, ann]);
        for (const phone of [olga, ann, bob])
            await eventually(
                () => phone.texts(general),
                ["Question", "Answer"],
            );
    });
});

/** Ann posts this many texts, and Olga has them all. */
async function postMany(length) {
    const { olga, ann, general } = scene;
    const texts = Array.from({ length }, (_, index) => `Post ${index}`);
    for (const text of texts) await ann.account.chats.send(general, text);
    await eventually(() => olga.texts(general), texts);
    return texts;
}

describe("history", () => {
    it("comes a page at a time to a newcomer, and all at once to a member who was away", async () => {
        const { bob, id, general } = scene;
        bob.setOnline(false);
        const texts = await postMany(230);

        const cem = await newcomer();
        await eventually(
            () => cem.texts(general),
            texts.slice(-POSTS_PER_PAGE),
        );
        await scrollBack(cem, general);
        expect(await bodiesOf(cem, general)).toEqual(texts);
        expect(detailOf(cem, id).unreadCount).toBe(0);

        bob.setOnline(true);
        await eventually(() => bodiesOf(bob, general), texts);
        expect(detailOf(bob, id).unreadCount).toBe(230);
    });

    it("rings for news that arrives while old posts are being read, and not for those", async () => {
        const { world, olga, bob, general } = scene;
        const texts = await postMany(2 * POSTS_PER_PAGE);
        // Bob has read them, so his new device fetches only the newest page.
        await eventually(() => bob.texts(general), texts);
        await bob.account.history.markRead(general);
        await bob.account.sync.now();
        const tablet = await world.newPerson({ phrase: bob.phrase });
        await eventually(
            () => tablet.texts(general),
            texts.slice(-POSTS_PER_PAGE),
        );

        // The older page and the new post reach the phone in one message.
        const held = [];
        tablet.link.incoming = (frame) => (held.push(frame), []);
        const scrolling = scrollBack(tablet, general);
        await post(olga, general, "News");
        await until(() =>
            ["community.answer", "community.posted"].every((type) =>
                held.some((frame) => frame.type === type),
            ),
        );
        expect(tablet.notifications).toEqual([]);
        tablet.link.incoming = null;
        tablet.link.inject(...held);
        await scrolling;
        await eventually(() => bodiesOf(tablet, general), [...texts, "News"]);
        expect(tablet.notifications).toEqual(["New message"]);
    });

    it("marks the gap where posts expired during an absence", async () => {
        const { world, olga, ann, bob, general } = scene;
        await post(ann, general, "Seen", [bob]);
        bob.setOnline(false);
        await post(ann, general, "Missed", [olga]);
        await world.advance(29 * DAY);
        await post(ann, general, "Recent", [olga]);
        await world.advance(3 * DAY);
        // The server sweeps as it starts, and finishes that before it stops.
        await world.restartServer();
        await world.restartServer();

        bob.setOnline(true);
        await eventually(
            () => bodiesOf(bob, general),
            ["Seen", MISSING_POSTS, "Recent"],
        );
        expect(await bodiesOf(olga, general)).toEqual([
            "Seen",
            "Missed",
            "Recent",
        ]);
    });
});

describe("unread counts", () => {
    it("add up by channel and community, leave out what is muted, and keep mentions", async () => {
        const { olga, ann, id, general } = scene;
        await olga.account.communities.addChannel(id, { name: "trails" });
        const trails = await channelOf(ann, id, "trails");
        const counts = () => {
            const detail = detailOf(ann, id);
            return [detail, ...detail.channels].map(
                (each) => `${each.unreadCount} @${each.mentionCount}`,
            );
        };
        for (const text of ["@Anna", "mail@ann.example", "@Ann#0000000000"])
            await post(olga, general, text, [ann]);
        await post(olga, trails, "Coming, @ann?", [ann]);
        expect(counts()).toEqual(["4 @1", "3 @0", "1 @1"]);

        await ann.account.mutes.set(trails, true);
        await ann.restart();
        expect(counts()).toEqual(["3 @1", "3 @0", "1 @1"]);
        await ann.account.history.markRead(trails);
        expect(counts()).toEqual(["3 @0", "3 @0", "0 @0"]);
    });

    it("and mutes follow the account to its other device", async () => {
        const { world, olga, ann, id, general } = scene;
        await ann.account.sync.now();
        const tablet = await world.newPerson({ phrase: ann.phrase });
        await channelOf(tablet, id);
        await post(olga, general, "Hello @Ann", [ann, tablet]);
        expect(detailOf(tablet, id)).toMatchObject({
            unreadCount: 1,
            mentionCount: 1,
        });

        await ann.account.history.markRead(general);
        await ann.account.communities.setMuted(id, true);
        await ann.account.sync.now();
        await until(() => detailOf(tablet, id).muted);
        await eventually(() => detailOf(tablet, id).unreadCount, 0);
        expect(detailOf(tablet, id).mentionCount).toBe(0);
    });
});

describe("the image", () => {
    it("outlasts the posts, and can be replaced and removed", async () => {
        const { world, olga, ann, id } = scene;
        const {
            account: { communities },
            primitives,
        } = olga;
        const shown = async () => {
            const bytes = await ann.account.communities.image(id);
            return bytes && primitives.sha256(bytes);
        };
        const image = new Uint8Array(MAX_IMAGE_BYTES).fill(7);
        await communities.edit(id, { image });
        await world.advance(400 * DAY);
        await world.restartServer();
        await eventually(shown, primitives.sha256(image));

        await communities.edit(id, { image: image.subarray(1) });
        await eventually(shown, primitives.sha256(image.subarray(1)));
        await communities.edit(id, { image: null });
        await eventually(shown, null);
        await expect(
            communities.edit(id, {
                image: new Uint8Array(MAX_IMAGE_BYTES + 1),
            }),
        ).rejects.toThrow("200 kB at most");
    });
});

describe("the limits", () => {
    it("leave room for every channel with the longest names, and refuse one more", async () => {
        const { olga, id } = scene;
        const { communities } = olga.account;
        const [general] = detailOf(olga, id).channels;
        await expect(
            communities.deleteChannel(id, general.id, PASSCODE),
        ).rejects.toThrow("at least one channel");
        await communities.edit(id, {
            name: "🥾".repeat(30),
            description: "🥾".repeat(140),
            image: Uint8Array.of(1),
        });
        for (let count = 1; count < MAX_CHANNELS; count++)
            await communities.addChannel(id, {
                name: String.fromCodePoint(0x1f600 + count).repeat(30),
            });
        await expect(
            communities.addChannel(id, { name: "more" }),
        ).rejects.toThrow("50 channels");
        expect(detailOf(await newcomer(), id).channels).toHaveLength(
            MAX_CHANNELS,
        );
    });

    it("refuse one community too many", async () => {
        const { communities } = scene.ann.account;
        scene.ann.setOnline(false);
        for (let count = 1; count < MAX_COMMUNITIES; count++)
            await communities.create({ name: `Club ${count}` });
        await expect(communities.create({ name: "More" })).rejects.toThrow(
            "Leave one first",
        );
    });
});
