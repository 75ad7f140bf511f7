import { beforeEach, describe, expect, it } from "vitest";

import { PASSCODE, until } from "@ecmw/testkit";
import {
    allMembers,
    appoint,
    inviteLink,
    post,
} from "@ecmw/testkit/communities";
import { MINUTE } from "@ecmw/wire";
import { replaceCard } from "@ecmw/wire/communities";

import { collectionsHolding } from "../../conversations/__tests__/support.ts";
import { reactionKind } from "../../conversations/index.ts";
import { purges } from "../acts/records.ts";
import { signCard } from "../formats/memberCard.ts";
import {
    logOf,
    memberKeyOf,
    newcomer,
    servedPosts,
} from "./moderationSupport.ts";
import {
    credentialsOf,
    detailOf,
    eventually,
    hikers,
    namesIn,
    stateOf,
    untilSynced,
} from "./support.ts";

const scene = hikers();
beforeEach(() => appoint(scene.olga, scene.id, scene.ann));

describe("with the owner's app closed, a moderator", () => {
    it("suspends a spammer and deletes all their posts, and the owner's app completes it", async () => {
        const { world, olga, ann, bob, id, link, general } = scene;
        const cem = await newcomer(world, id, link);
        const welcome = await post(olga, general, "Welcome", [ann, bob, cem]);
        await olga.client.lock();
        await bob.account.annotations.set(welcome, reactionKind, {
            emoji: "👎",
        });
        for (let count = 1; count < 60; count++)
            await bob.account.chats.send(general, `Marmot ${count}`);
        await post(bob, general, "Marmot 60", [ann, cem]);

        await ann.account.moderation.suspend(id, memberKeyOf(bob, id), {
            deletesPosts: true,
        });
        for (const phone of [ann, cem]) {
            await eventually(() => phone.texts(general), ["Welcome"]);
            await eventually(
                async () =>
                    reactionKind.on(await phone.account.history.get(welcome)),
                [],
            );
            expect(await collectionsHolding(phone, "marmot")).toEqual([]);
            expect(await namesIn(phone, id)).not.toContain("Bob");
        }
        expect(detailOf(cem, id).unreadCount).toBe(1);
        // What is left is the welcome and the reaction, which no app shows.
        await eventually(async () => (await servedPosts(ann, id)).length, 2);
        expect(detailOf(ann, id).suspended).toEqual([memberKeyOf(bob, id)]);
        await eventually(
            () => bob.account.communities.channel(general).readOnlyReason,
            "A moderator has suspended you from this community.",
        );

        await olga.client.unlock(PASSCODE);
        await eventually(
            () => detailOf(olga, id).bans.map(({ name }) => name),
            ["Bob"],
        );
        await post(olga, general, "All clear", [ann, cem]);
        expect(await olga.texts(general)).toEqual(["Welcome", "All clear"]);
        expect(detailOf(ann, id).suspended).toEqual([]);
        await eventually(() => detailOf(bob, id).status, "removed");
        for (const phone of [olga, ann])
            expect(await logOf(phone, id)).toEqual(
                expect.arrayContaining([
                    "Olga remove Bob",
                    "Ann purge Bob",
                    "Ann suspend Bob",
                    "Olga appoint Ann",
                ]),
            );
        expect(await logOf(cem, id)).toEqual([]);
    });

    it("suspends two members, one of whom has left, and one rotation removes both", async () => {
        const { world, olga, ann, bob, id, link } = scene;
        const cem = await newcomer(world, id, link);
        const keys = [bob, cem].map((phone) => memberKeyOf(phone, id));
        await olga.client.lock();
        await cem.account.communities.leave(id);
        for (const key of keys) await ann.account.moderation.suspend(id, key);
        await expect(cem.account.communities.join(link)).rejects.toThrow(
            "suspended",
        );

        await olga.client.unlock(PASSCODE);
        await eventually(
            () => stateOf(ann, id).bans.map(({ epoch, key }) => [key, epoch]),
            keys.map((key) => [key, 1]),
        );
    });

    it("deletes a post, whose author has since made their card junk and is blocked", async () => {
        const { world, olga, ann, bob, id, link, general } = scene;
        const cem = await newcomer(world, id, link);
        await olga.client.lock();
        await ann.account.contacts.setBlocked(bob.chatKey, true);
        ann.setOnline(false);
        await post(bob, general, "Marmot", [cem]);
        const credentials = credentialsOf(bob, id);
        const card = signCard(
            credentials,
            { epoch: 0, epochKey: new Uint8Array(32) },
            { name: "", revision: 9 },
        );
        await bob.account.anonymous.call(replaceCard, {
            body: card,
            params: { id },
            member: credentials.keys.signing,
        });

        ann.setOnline(true);
        await eventually(() => ann.texts(general), ["Marmot"]);
        const [seen] = await ann.messages(general);
        expect(seen.senderKey).toBe(memberKeyOf(bob, id));
        await ann.account.moderation.deletePost(seen);
        for (const phone of [ann, bob, cem])
            await eventually(() => phone.texts(general), [""]);
        expect(await servedPosts(ann, id)).toEqual([]);
    });
});

it("shows a moderator the posts of someone whom they have blocked", async () => {
    const { ann, bob, general } = scene;
    await ann.account.contacts.setBlocked(bob.chatKey, true);
    await post(bob, general, "Marmot", [ann]);
    expect(await ann.texts(general)).toEqual(["Marmot"]);
});

it("keeps a suspension waiting while offline, and shows nothing as done", async () => {
    const { olga, ann, bob, id, general } = scene;
    await post(bob, general, "Marmot", [ann]);
    ann.setOnline(false);
    expect(
        await ann.account.moderation.suspend(id, memberKeyOf(bob, id), {
            deletesPosts: true,
        }),
    ).toBe("queued");
    await ann.restart();
    expect(detailOf(ann, id).writes).toMatchObject([
        { label: "Suspend Bob and delete their posts", refusal: null },
    ]);
    expect(await ann.texts(general)).toEqual(["Marmot"]);

    await olga.account.moderation.dismiss(id, memberKeyOf(ann, id));
    ann.setOnline(true);
    await eventually(
        () => detailOf(ann, id).writes.map(({ refusal }) => refusal),
        ["Only the owner or a moderator can do that."],
    );
    expect(await ann.texts(general)).toEqual(["Marmot"]);
});

it("lets someone whose posts were all deleted start afresh after an unban, also for a device that reads of it late", async () => {
    const { world, olga, ann, bob, id, general } = scene;
    const key = memberKeyOf(bob, id);
    const first = await post(olga, general, "First", [ann, bob]);
    const second = await post(olga, general, "Second", [ann, bob]);
    await bob.account.annotations.set(first, reactionKind, { emoji: "👎" });
    await post(bob, general, "Marmot", [olga, ann]);
    ann.setOnline(false);
    await olga.account.communities.removeMember(id, key, {
        deletesPosts: true,
    });
    await until(() => detailOf(bob, id).notice);
    await olga.account.communities.unban(id, key);
    await world.advance(MINUTE);
    await bob.account.communities.join(await inviteLink(olga, id));
    await bob.account.annotations.set(second, reactionKind, { emoji: "👍" });
    await post(bob, general, "Sorry", [olga]);

    ann.setOnline(true);
    for (const phone of [olga, ann]) {
        await eventually(
            () => phone.texts(general),
            ["First", "Second", "Sorry"],
        );
        await until(() => phone.account.db.all(purges)[0].isDone);
        const reactions = (await phone.messages(general)).flatMap((message) =>
            reactionKind.on(message),
        );
        expect(reactions).toMatchObject([{ emoji: "👍" }]);
    }
    expect(stateOf(olga, id).bans).toMatchObject([{ lifted: true }]);
});

it("gives the role to the key, on a restored phone too, until the owner takes it back or its holder leaves", async () => {
    const { world, olga, ann, bob, id } = scene;
    await appoint(olga, id, bob);
    const restored = await world.newPerson({ phrase: ann.phrase });
    await eventually(() => detailOf(restored, id)?.role, "moderator");

    await olga.account.moderation.dismiss(id, memberKeyOf(ann, id));
    await untilSynced(olga, id, ann, bob);
    expect(
        (await allMembers(bob, id))
            .map(({ name, role }) => `${name} ${role}`)
            .sort(),
    ).toEqual(["Ann member", "Bob moderator", "Olga owner"]);
    await bob.account.communities.leave(id);
    await eventually(
        () => detailOf(ann, id).staff.map(({ name }) => name),
        ["Olga"],
    );
});
