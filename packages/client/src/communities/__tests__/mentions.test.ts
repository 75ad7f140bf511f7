import { describe, expect, it } from "vitest";

import { until } from "@ecmw/testkit";
import { allMembers, appoint, post } from "@ecmw/testkit/communities";

import { findMentions } from "../posts/mentionText.ts";
import {
    craftPost,
    eventually,
    hikers,
    postLogProgressOf,
    slipIn,
} from "./support.ts";

const scene = hikers();

const channelAt = (phone) => phone.account.communities.channel(scene.general);
const mentionsAt = (...phones) =>
    phones.map((phone) => channelAt(phone).mentionCount);
const isHighlighted = async ({ account }, message) =>
    account.communities.mentionsMe(await account.history.get(message));

async function join(name) {
    const phone = await scene.world.newPerson({ name });
    await phone.account.communities.join(scene.link);
    await until(() => postLogProgressOf(phone, scene.id));
    return phone;
}

async function rename(phone, displayName) {
    await phone.account.settings.update({ displayName });
    await until(async () =>
        (await allMembers(scene.olga, scene.id)).some(
            ({ chatKey, name }) =>
                chatKey === phone.chatKey && name === displayName,
        ),
    );
}

async function edit(author, message, text, readers) {
    await author.account.edits.save(message, text);
    for (const { account } of [author, ...readers])
        await eventually(
            async () => (await account.history.get(message)).body,
            text,
        );
    await scene.world.settle();
}

describe("a mention", () => {
    it("takes the longest name, in any script", () => {
        const names = ["ben", "ben lee", "ben#abc", "田中", "小明", "zoe"];
        const named = (text) =>
            findMentions(text, (name) =>
                names.includes(name) ? [name] : undefined,
            ).map(({ tag }) => tag);
        expect(named("@Ben Lee, hi")).toEqual(["ben lee"]);
        expect(named("(@ben) @Ben Leeds @BEN")).toEqual(["ben"]);
        expect(named("@Ben#abc @Zoë's")).toEqual(["ben#abc", "zoe"]);
        expect(named("@田中さん 请问@小明")).toEqual(["田中", "小明"]);
        expect(named("ann@ben.test @Benny @Ben#xyz @ Ben")).toEqual([]);
    });

    it("names a key, so a shorter name, a rename and a namesake change nothing", async () => {
        const { olga, ann, bob, general } = scene;
        const lee = await join("Bob Lee");
        const message = await post(ann, general, "@Bob Lee, coming?", [
            bob,
            lee,
        ]);
        expect(mentionsAt(bob, lee)).toEqual([0, 1]);

        await rename(lee, "Robert");
        await rename(bob, "Bob Lee");
        await allMembers(ann, scene.id);
        await edit(ann, message, "@Bob Lee, are you coming?", [bob, lee]);
        expect(mentionsAt(bob, lee)).toEqual([0, 1]);
        for (const [phone, expected] of [
            [lee, true],
            [bob, false],
            [olga, false],
        ])
            expect(await isHighlighted(phone, message)).toBe(expected);
    });

    it("tells namesakes apart by what the picker writes", async () => {
        const { ann, bob, id, general } = scene;
        const other = await join("Bob");
        const { mention } = (await allMembers(ann, id)).find(
            ({ chatKey }) => chatKey === other.chatKey,
        );
        await post(ann, general, `${mention} hello`, [bob, other]);
        expect(mentionsAt(bob, other)).toEqual([0, 1]);
    });

    it("is not swallowed by a name that runs on into the sentence", async () => {
        const { olga, ann, bob, id, general } = scene;
        const viewOf = async ({ chatKey }) =>
            (await allMembers(olga, id)).find(
                (member) => member.chatKey === chatKey,
            );
        const mentionedBy = async (text) => {
            const message = await post(olga, general, text, [ann, bob]);
            return [
                await isHighlighted(ann, message),
                await isHighlighted(bob, message),
            ];
        };
        const { mention, tag } = await viewOf(bob);
        expect(mention).toBe("@Bob");
        for (const name of ["Bob can", `Bob#${tag} can`]) {
            await rename(ann, name);
            expect(await mentionedBy(`@Bob#${tag} can you?`)).toEqual([
                false,
                true,
            ]);
        }
        await rename(ann, "Bob can");
        expect((await viewOf(bob)).mention).toBe(`@Bob#${tag}`);

        await rename(ann, "everyone please");
        expect((await viewOf(bob)).mention).toBe("@Bob");
        expect(await mentionedBy("@everyone please read")).toEqual([
            true,
            true,
        ]);
        expect(await mentionedBy((await viewOf(ann)).mention)).toEqual([
            true,
            false,
        ]);
    });

    it("counts once when an edit adds it, and no longer when one removes it", async () => {
        const { world, ann, bob, general } = scene;
        const tablet = await world.newPerson({ phrase: bob.phrase });
        const message = await post(ann, general, "Who drives?", [bob, tablet]);
        await bob.account.history.markRead(general);
        for (const [text, count] of [
            ["@Bob drives", 1],
            ["@Bob, you drive", 1],
            ["I drive", 0],
            ["No, @Bob", 1],
        ]) {
            await edit(ann, message, text, [bob, tablet]);
            expect(mentionsAt(bob, tablet), text).toEqual([count, count]);
            expect(await isHighlighted(bob, message)).toBe(count === 1);
        }
        await bob.account.history.markRead(general);
        await eventually(() => mentionsAt(bob, tablet), [0, 0]);
        await edit(ann, message, "No, @Bob!", [bob, tablet]);
        expect(mentionsAt(bob, tablet)).toEqual([0, 0]);
    });

    it("goes by name in a post of release 0.1.0, where @everyone means nothing", async () => {
        const { olga, bob, id, general } = scene;
        const posts = ["@Bob Lee", "@everyone"].map((text) =>
            craftPost(olga, general, text),
        );
        await slipIn(bob, id, ...posts);
        expect(channelAt(bob)).toMatchObject({
            mentionCount: 1,
            unreadCount: 2,
        });
    });

    it("reaches everyone only from the owner or a moderator", async () => {
        const { olga, ann, bob, general } = scene;
        const plain = await post(ann, general, "@everyone buy boots", [
            olga,
            bob,
        ]);
        expect(mentionsAt(olga, bob)).toEqual([0, 0]);
        expect(await isHighlighted(bob, plain)).toBe(false);
        await post(olga, general, "@Everyone: the hut is open", [ann, bob]);
        expect(mentionsAt(olga, ann, bob)).toEqual([0, 1, 1]);
        await appoint(olga, scene.id, ann);
        await post(ann, general, "@everyone bring boots", [olga, bob]);
        expect(mentionsAt(olga, bob)).toEqual([1, 2]);
    });
});
